import {showToast, showUndoToast} from '@components/organisms/toast/showToast';
import {getBagWeightKg} from '@domain/catalog';
import type {HoldingKey} from '@domain/stock';
import {createCountEntries, findNextHolding} from '@domain/stockCount';
import {useDiscardGuard, type DiscardGuard} from '@hooks/useDiscardGuard';
import {useFormatter} from '@i18n/FormatterContext';
import {useServices} from '@services/ServicesContext';
import {useAppDispatch, useAppSelector} from '@store/hooks';
import {
  selectActiveBagTypes,
  selectActiveLocations,
  selectBagTypes,
} from '@store/householdSelectors';
import {deleteRecords, saveRecords} from '@store/recordThunks';
import {selectStock} from '@store/stockSelectors';
import {useState} from 'react';
import {useTranslation} from 'react-i18next';
import {useHoldingName} from '../shared/entryForm/useHoldingName';
import {
  UNTOUCHED_VALUES,
  useCountForm,
  type CountForm,
  type ValidCount,
} from './useCountForm';

interface CountStockModel {
  count: CountForm;
  dialogProps: DiscardGuard['dialogProps'];
  saveCount: () => void;
  /** The next location or bag type to count, once this one has been typed. */
  next: {name: string; saveAndContinue: () => void} | null;
}

/** Opening stock can be anywhere. A later count visits only what the records say is in stock. */
function useCountableHoldings(isOpeningStock: boolean): HoldingKey[] {
  const locations = useAppSelector(selectActiveLocations);
  const bagTypes = useAppSelector(selectActiveBagTypes);
  const {holdings} = useAppSelector(selectStock);
  return isOpeningStock
    ? locations.flatMap(({id: locationId}) =>
        bagTypes.map(({id: bagTypeId}) => ({locationId, bagTypeId})),
      )
    : holdings
        .filter(({bags}) => bags !== 0)
        .map(({locationId, bagTypeId}) => ({locationId, bagTypeId}));
}

export function useCountStockScreen(
  locationId: string | undefined,
  isOpeningStock: boolean,
): CountStockModel {
  const {t} = useTranslation('entries');
  const {clock} = useServices();
  const formatter = useFormatter();
  const dispatch = useAppDispatch();
  const bagTypes = useAppSelector(selectBagTypes);
  const getHoldingName = useHoldingName();
  const count = useCountForm(locationId, isOpeningStock);
  const {dialogProps, runAndLeave} = useDiscardGuard(count.hasChanges);
  const [countedHoldings, setCountedHoldings] = useState<HoldingKey[]>([]);
  const nextHolding = findNextHolding(useCountableHoldings(isOpeningStock), [
    ...countedHoldings,
    count.holding,
  ]);

  function storeCount({bags, isBurned, note}: ValidCount): void {
    const drafts = createCountEntries(
      {
        ...count.holding,
        weightKgPerBag: getBagWeightKg(bagTypes, count.holding.bagTypeId),
        difference: bags - count.recordedBags,
        firstBurnDay: isBurned ? count.firstBurnDay : null,
        note,
      },
      clock.getTime(),
    );
    if (drafts.length === 0) {
      showToast(t('count.unchanged'));
      return;
    }
    const ids = dispatch(saveRecords(drafts)).map(record => record.id);
    const message = t('count.saved', {
      location: getHoldingName(count.holding),
      bags: formatter.formatBags(bags),
    });
    showUndoToast(message, () => dispatch(deleteRecords(ids)));
  }

  return {
    count,
    dialogProps,
    saveCount: count.form.handleSubmit(values =>
      runAndLeave(() => storeCount(values)),
    ),
    next:
      nextHolding && count.hasChanges
        ? {
            name: getHoldingName(nextHolding),
            saveAndContinue: count.form.handleSubmit(values => {
              storeCount(values);
              setCountedHoldings([...countedHoldings, count.holding]);
              count.form.reset({...nextHolding, ...UNTOUCHED_VALUES});
            }),
          }
        : null,
  };
}
