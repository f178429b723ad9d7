import {
  getLocalDate,
  getMonth,
  getMonthOfYear,
  getYear,
  type Day,
  type Month,
} from '@domain/calendar';
import type {Language} from '@domain/records';
import moment from 'moment';
import 'moment/locale/de';
import 'moment/locale/es';
import 'moment/locale/fr';
import 'moment/locale/it';
import {getDatePatterns} from './datePatterns';
import {i18n} from './i18n';
import {MISSING_VALUE} from './numberFormatter';

// Importing a locale also makes it moment's global one.
moment.locale('en');

/** "Wed 3 Feb", "3 Feb" and "3 February". */
export type DayStyle = 'short' | 'dayMonth' | 'long';

/** "F", "Feb" and "February" are capitalized labels; `inSentence` keeps the language's own case ("février"). */
export type MonthStyle = 'narrow' | 'short' | 'long' | 'inSentence';

export interface DateFormatter {
  /** Adds the year when it is not the year of `today`. `style` defaults to `short`. */
  formatDay(day: Day | null, today: Day, style?: DayStyle): string;
  /** "3 Feb 2027". `style` defaults to `dayMonth`. */
  formatDayWithYear(day: Day, style?: DayStyle): string;
  /** "Today", "Yesterday", "Tomorrow", or the `short` style. */
  formatRelativeDay(day: Day, today: Day): string;
  /** "18:05" or "6:05 PM", for milliseconds since the Unix epoch. */
  formatTime(time: number): string;
  formatMonth(month: Month, style: MonthStyle): string;
  /** "Feb 2027" */
  formatMonthWithYear(month: Month, style: MonthStyle): string;
  /** `monthOfYear` is 1 for January. */
  formatMonthOfYear(monthOfYear: number, style: MonthStyle): string;
}

const RELATIVE_DAY_KEYS = new Map<number, 'yesterday' | 'today' | 'tomorrow'>([
  [-1, 'yesterday'],
  [0, 'today'],
  [1, 'tomorrow'],
]);

export function createDateFormatter(
  language: Language,
  region: string | undefined,
  uses24HourClock: boolean,
): DateFormatter {
  const t = i18n.getFixedT(language);
  const patterns = getDatePatterns(language, region);
  const monthNames = moment.localeData(language).months();
  const shortMonthNames = moment.localeData(language).monthsShort();

  function applyPattern(day: Day, pattern: string): string {
    return moment(getLocalDate(day, 12)).locale(language).format(pattern);
  }

  function formatDayWithYear(day: Day, style: DayStyle = 'dayMonth'): string {
    return applyPattern(day, patterns[`${style}WithYear`]);
  }

  function formatDay(
    day: Day | null,
    today: Day,
    style: DayStyle = 'short',
  ): string {
    if (day === null) {
      return MISSING_VALUE;
    }
    return getYear(getMonth(day)) === getYear(getMonth(today))
      ? applyPattern(day, patterns[style])
      : formatDayWithYear(day, style);
  }

  function formatMonthOfYear(monthOfYear: number, style: MonthStyle): string {
    const names = style === 'short' ? shortMonthNames : monthNames;
    const name = names[monthOfYear - 1] ?? '';
    if (style === 'inSentence') {
      return name;
    }
    const initial = name.charAt(0).toUpperCase();
    return style === 'narrow'
      ? initial
      : initial + name.slice(1).replace('.', '');
  }

  function formatMonth(month: Month, style: MonthStyle): string {
    return formatMonthOfYear(getMonthOfYear(month), style);
  }

  return {
    formatDay,
    formatDayWithYear,
    formatRelativeDay(day, today) {
      const key = RELATIVE_DAY_KEYS.get(day - today);
      return key ? t(`dates.${key}`) : formatDay(day, today);
    },
    formatTime: time =>
      moment(time)
        .locale(language)
        .format(uses24HourClock ? 'HH:mm' : 'h:mm A'),
    formatMonth,
    formatMonthWithYear: (month, style) =>
      `${formatMonth(month, style)} ${getYear(month)}`,
    formatMonthOfYear,
  };
}
