import {useFormatter} from '@i18n/FormatterContext';
import type {HouseholdParamList} from '@navigation/routes';
import {useServices} from '@services/ServicesContext';
import {useAppSelector} from '@store/hooks';
import {
  selectActiveLocations,
  selectDefaultBagType,
  selectPurchases,
} from '@store/householdSelectors';
import {useTranslation} from 'react-i18next';
import {useEditedEntry} from '../shared/entryForm/useEditedEntry';
import {useEntryForm, type EntryForm} from '../shared/entryForm/useEntryForm';
import {mapPurchaseToValues, type PurchaseValues} from './mappers';
import {usePurchaseSchema} from './usePurchaseSchema';

type PurchaseParams = NonNullable<HouseholdParamList['PurchaseForm']>;

/** A new purchase repeats the last one's location, bag type and number of bags, unless `params` has others. */
function useNewPurchaseValues(params: PurchaseParams): PurchaseValues {
  const {clock} = useServices();
  const lastPurchase = useAppSelector(selectPurchases).at(-1);
  const locations = useAppSelector(selectActiveLocations);
  const location =
    locations.find(({id}) => id === params.locationId) ??
    locations.find(({id}) => id === lastPurchase?.locationId) ??
    locations[0];
  return {
    bags: String(params.bags ?? lastPurchase?.bags ?? ''),
    time: clock.getTime(),
    locationId: location?.id ?? '',
    bagTypeId: useAppSelector(selectDefaultBagType)?.id ?? '',
    note: '',
    price: '',
    priceBasis: 'total',
    exactTotal: null,
    supplier: '',
  };
}

export function usePurchaseFormScreen(
  params: PurchaseParams = {},
): EntryForm<PurchaseValues> {
  const {t} = useTranslation('entries');
  const formatter = useFormatter();
  const {entry, isDeleted} = useEditedEntry('purchase', params.entryId);
  const newValues = useNewPurchaseValues(params);
  return useEntryForm<PurchaseValues>({
    entry,
    isDeleted,
    defaultValues: entry ? mapPurchaseToValues(entry, formatter) : newValues,
    schema: usePurchaseSchema(),
    savedMessage: t('purchase.saved'),
  });
}
