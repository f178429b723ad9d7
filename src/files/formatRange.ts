import type {DayRange} from '@domain/calendar';
import type {Formatter} from '@i18n/formatter';

/** "1 Oct 2026 – 30 Apr 2027", or one date for a single day. */
export function formatRange(
  {firstDay, lastDay}: DayRange,
  formatter: Formatter,
): string {
  const firstDate = formatter.formatDayWithYear(firstDay);
  return firstDay === lastDay
    ? firstDate
    : `${firstDate} – ${formatter.formatDayWithYear(lastDay)}`;
}
