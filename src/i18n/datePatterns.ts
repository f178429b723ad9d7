import type {Language} from '@domain/records';

/** moment patterns, each with its English result. */
export interface DatePatterns {
  /** "Wed 3 Feb" */
  short: string;
  /** "Wed 3 Feb 2027" */
  shortWithYear: string;
  /** "3 Feb" */
  dayMonth: string;
  /** "3 Feb 2027" */
  dayMonthWithYear: string;
  /** "3 February" */
  long: string;
  /** "3 February 2027" */
  longWithYear: string;
}

const DAY_FIRST: DatePatterns = {
  short: 'ddd D MMM',
  shortWithYear: 'ddd D MMM YYYY',
  dayMonth: 'D MMM',
  dayMonthWithYear: 'D MMM YYYY',
  long: 'D MMMM',
  longWithYear: 'D MMMM YYYY',
};

const MONTH_FIRST: DatePatterns = {
  short: 'ddd, MMM D',
  shortWithYear: 'ddd, MMM D, YYYY',
  dayMonth: 'MMM D',
  dayMonthWithYear: 'MMM D, YYYY',
  long: 'MMMM D',
  longWithYear: 'MMMM D, YYYY',
};

const MONTH_FIRST_REGIONS = ['US', 'CA', 'PH'];

const PATTERNS_BY_LANGUAGE: Record<Language, DatePatterns> = {
  en: DAY_FIRST,
  fr: DAY_FIRST,
  it: DAY_FIRST,
  de: {
    short: 'ddd, D. MMM',
    shortWithYear: 'ddd, D. MMM YYYY',
    dayMonth: 'D. MMM',
    dayMonthWithYear: 'D. MMM YYYY',
    long: 'D. MMMM',
    longWithYear: 'D. MMMM YYYY',
  },
  es: {
    ...DAY_FIRST,
    long: 'D [de] MMMM',
    longWithYear: 'D [de] MMMM [de] YYYY',
  },
};

export function getDatePatterns(language: Language, region = ''): DatePatterns {
  return language === 'en' && MONTH_FIRST_REGIONS.includes(region)
    ? MONTH_FIRST
    : PATTERNS_BY_LANGUAGE[language];
}
