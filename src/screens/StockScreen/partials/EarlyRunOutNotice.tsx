import {Notice} from '@components/molecules/Notice';
import type {Day} from '@domain/calendar';
import type {EarlyRunOut} from '@domain/forecast/paceComparison';
import {useFormatter} from '@i18n/FormatterContext';
import type {ReactElement} from 'react';
import {useTranslation} from 'react-i18next';

export function EarlyRunOutNotice({
  day,
  isColderAhead,
  today,
}: EarlyRunOut & {today: Day}): ReactElement {
  const {t} = useTranslation('forecast');
  const formatter = useFormatter();
  return (
    <Notice
      tone="warning"
      icon="snowflake"
      message={t(isColderAhead ? 'earlyRunOut.colder' : 'earlyRunOut.usual', {
        day: formatter.formatDay(day, today, 'dayMonth'),
      })}
    />
  );
}
