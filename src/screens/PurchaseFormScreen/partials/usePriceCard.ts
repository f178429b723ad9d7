import {NUMBER_LIMITS} from '@domain/limits';
import {getTotalCents, type PriceBasis} from '@domain/priceInput';
import {findLatestPricedPurchase} from '@domain/prices';
import {fromCents, toCents} from '@domain/units';
import {useFieldSchemas} from '@hooks/useFieldSchemas';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {selectPurchases} from '@store/householdSelectors';
import {
  useController,
  useFormContext,
  useWatch,
  type RefCallBack,
} from 'react-hook-form';
import {useParsedBags} from '../../shared/entryForm/useParsedBags';
import {PRICE_DECIMAL_COUNT, type PurchaseValues} from '../mappers';

interface PriceCardModel {
  inputRef: RefCallBack;
  text: string;
  error: string | undefined;
  priceBasis: PriceBasis;
  /** Null while the bags or the price are invalid. */
  centsByBasis: Record<PriceBasis, number> | null;
  /** For the selected bag type. */
  lastCentsPerBag: number | null;
  changeText: (text: string) => void;
  changeBasis: (priceBasis: PriceBasis) => void;
}

export function usePriceCard(): PriceCardModel {
  const formatter = useFormatter();
  const {createPriceSchema} = useFieldSchemas();
  const {control, setValue} = useFormContext<PurchaseValues>();
  const {field, fieldState} = useController({control, name: 'price'});
  const [priceBasis, exactTotal, bagTypeId] = useWatch({
    control,
    name: ['priceBasis', 'exactTotal', 'bagTypeId'],
  });
  const lastPurchase = findLatestPricedPurchase(
    useAppSelector(selectPurchases).filter(
      purchase => purchase.bagTypeId === bagTypeId,
    ),
  );
  const bags = useParsedBags(NUMBER_LIMITS.purchaseBags);
  const price = createPriceSchema(NUMBER_LIMITS.totalPrice).safeParse(
    field.value,
  ).data;
  const total =
    bags === null || price === undefined
      ? null
      : {bags, cents: getTotalCents({price, priceBasis, exactTotal}, bags)};
  const centsByBasis = total && {
    total: total.cents,
    perBag: Math.round(total.cents / total.bags),
  };

  return {
    inputRef: field.ref,
    text: field.value,
    error: fieldState.error?.message,
    priceBasis,
    centsByBasis,
    lastCentsPerBag:
      lastPurchase && toCents(lastPurchase.totalPrice) / lastPurchase.bags,
    changeText(text) {
      setValue('exactTotal', null);
      field.onChange(text);
    },
    changeBasis(newBasis) {
      if (newBasis === priceBasis) {
        return;
      }
      setValue('priceBasis', newBasis);
      setValue('exactTotal', newBasis === 'perBag' ? total : null);
      if (centsByBasis) {
        const newPrice = fromCents(centsByBasis[newBasis]);
        field.onChange(
          formatter.formatEditableNumber(newPrice, PRICE_DECIMAL_COUNT),
        );
      }
    },
  };
}
