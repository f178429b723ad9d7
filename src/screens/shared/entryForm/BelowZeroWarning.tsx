import {Notice} from '@components/molecules/Notice';
import {getLocalDay} from '@domain/calendar';
import type {NumberLimits} from '@domain/limits';
import {findLowestStock} from '@domain/lowestStock';
import type {Entry} from '@domain/records';
import {useFormatter} from '@i18n/FormatterContext';
import {useAppSelector} from '@store/hooks';
import {selectEntries, selectToday} from '@store/householdSelectors';
import {useMemo, type ReactElement} from 'react';
import {useWatch} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {EntryValues} from './entryValues';
import {useHoldingName} from './useHoldingName';
import {useParsedBags} from './useParsedBags';

interface BelowZeroWarningProps {
  limits: NumberLimits;
  entry: Entry | undefined;
}

/** Warns when the form takes more bags than its location holds on its date or a later one. */
export function BelowZeroWarning({
  limits,
  entry,
}: BelowZeroWarningProps): ReactElement | null {
  const {t} = useTranslation('entries');
  const formatter = useFormatter();
  const getHoldingName = useHoldingName();
  const today = useAppSelector(selectToday);
  const entries = useAppSelector(selectEntries);
  const bags = useParsedBags(limits);
  const [locationId, bagTypeId, time] = useWatch<
    EntryValues,
    ['locationId', 'bagTypeId', 'time']
  >({name: ['locationId', 'bagTypeId', 'time']});
  const lowest = useMemo(
    () =>
      findLowestStock(
        entries.filter(({id}) => id !== entry?.id),
        {locationId, bagTypeId},
        getLocalDay(time),
      ),
    [entries, entry, locationId, bagTypeId, time],
  );

  if (bags === null || bags <= lowest.bags) {
    return null;
  }
  const location = getHoldingName({locationId, bagTypeId});
  const message =
    lowest.isCurrent && !entry
      ? t('belowZero.current', {
          location,
          bags: formatter.formatBags(lowest.bags),
          result: formatter.formatNumber(lowest.bags - bags),
        })
      : t('belowZero.dated', {
          location,
          result: formatter.formatBags(lowest.bags - bags),
          date: formatter.formatDay(lowest.day, today, 'long'),
        });
  return <Notice isAlert tone="warning" message={message} />;
}
