import {DateRow} from '@components/organisms/DateRow';
import {getLocalDate} from '@domain/calendar';
import {EARLIEST_ENTRY_DAY, MAX_DAYS_AHEAD} from '@domain/limits';
import {useAppSelector} from '@store/hooks';
import {selectToday} from '@store/householdSelectors';
import type {ReactElement} from 'react';
import {useController} from 'react-hook-form';
import {useTranslation} from 'react-i18next';
import type {EntryValues} from './entryValues';

export function TimeRow({mode}: {mode: 'date' | 'datetime'}): ReactElement {
  const {t} = useTranslation('entries');
  const today = useAppSelector(selectToday);
  const {field, fieldState} = useController<EntryValues, 'time'>({
    name: 'time',
  });
  const firstRefusedDate = getLocalDate(today + MAX_DAYS_AHEAD + 1);
  return (
    <DateRow
      label={t(mode === 'date' ? 'fields.date' : 'fields.when')}
      mode={mode}
      today={today}
      value={new Date(field.value)}
      minimumDate={getLocalDate(EARLIEST_ENTRY_DAY)}
      maximumDate={new Date(firstRefusedDate.getTime() - 1)}
      onChange={date => field.onChange(date.getTime())}
      error={fieldState.error?.message}
    />
  );
}
