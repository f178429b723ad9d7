import {formatIsoDate, getLocalDay} from '@domain/calendar';
import {MAX_LENGTHS, NUMBER_LIMITS} from '@domain/limits';
import {getTotalCents} from '@domain/priceInput';
import {fromCents, toCents} from '@domain/units';
import {useFieldSchemas} from '@hooks/useFieldSchemas';
import {useFormatter} from '@i18n/FormatterContext';
import {useTranslation} from 'react-i18next';
import {z} from 'zod';
import type {EnteredFields} from '../shared/entryForm/useEntryForm';
import {useEntrySchemas} from '../shared/entryForm/useEntrySchemas';
import type {PurchaseValues} from './mappers';

const MAX_TOTAL_CENTS = toCents(NUMBER_LIMITS.totalPrice.max);

export function usePurchaseSchema(): z.ZodType<EnteredFields, PurchaseValues> {
  const {t} = useTranslation('entries');
  const formatter = useFormatter();
  const schemas = useFieldSchemas();
  return z
    .object({
      ...useEntrySchemas(),
      bags: schemas.createBagsSchema(NUMBER_LIMITS.purchaseBags),
      price: schemas.createPriceSchema(NUMBER_LIMITS.totalPrice),
      priceBasis: z.enum(['total', 'perBag']),
      exactTotal: z.object({bags: z.number(), cents: z.number()}).nullable(),
      supplier: schemas.createOptionalTextSchema(MAX_LENGTHS.supplier),
    })
    .transform((values, context): EnteredFields => {
      const {time, price, priceBasis, exactTotal, ...fields} = values;
      const totalCents = getTotalCents(values, values.bags);
      if (totalCents > MAX_TOTAL_CENTS) {
        const max = formatter.formatRoundedMoney(MAX_TOTAL_CENTS);
        context.addIssue({
          code: 'custom',
          path: ['price'],
          message: t('price.totalTooLarge', {max}),
        });
      }
      return {
        ...fields,
        kind: 'purchase',
        date: formatIsoDate(getLocalDay(time)),
        totalPrice: fromCents(totalCents),
      };
    });
}
