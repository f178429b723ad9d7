import type {Entry} from '@domain/records';
import {useFormatter} from '@i18n/FormatterContext';
import {useServices} from '@services/ServicesContext';
import {selectSuggestedHolding} from '@store/entrySelectors';
import {useAppSelector} from '@store/hooks';
import {mapEntryToValues, type EntryValues} from './entryValues';

/** Returns the values of `entry`, or else one bag taken now from stock. */
export function useInitialValues(
  entry: Entry | undefined,
  locationId?: string,
): EntryValues {
  const formatter = useFormatter();
  const {clock} = useServices();
  const holding = useAppSelector(state =>
    selectSuggestedHolding(state, locationId),
  );
  return entry
    ? mapEntryToValues(entry, formatter)
    : {...holding, bags: '1', time: clock.getTime(), note: ''};
}
