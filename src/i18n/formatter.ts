import type {Language, WeightUnit} from '@domain/records';
import {formatYears, type Period} from '@domain/season';
import {fromGrams} from '@domain/units';
import {createDateFormatter, type DateFormatter} from './dateFormatter';
import {i18n} from './i18n';
import {parseRegion, resolveLocale} from './languages';
import {
  createNumberFormatter,
  MISSING_VALUE,
  type NumberFormatter,
  type NumberOptions,
} from './numberFormatter';

export interface FormatterSettings {
  language: Language;
  /** BCP 47 tags in the user's order of preference. */
  deviceLanguageTags: string[];
  uses24HourClock: boolean;
  /** ISO 4217 code. */
  currency: string;
  weightUnit: WeightUnit;
}

export interface Formatter extends NumberFormatter, DateFormatter {
  language: Language;
  /** BCP 47 tag: the language, with the phone's region if the phone uses that language. */
  locale: string;
  currency: string;
  weightUnit: WeightUnit;
  /** "1 bag", "0.5 bag", "−2 bags"; with `isSigned`, "+60 bags". */
  formatBags(bags: number | null, options?: NumberOptions): string;
  /** "bag" or "bags". */
  formatBagUnit(bags: number): string;
  /** "23 days" */
  formatDayCount(dayCount: number): string;
  /** "97.5 kg" */
  formatWeight(grams: number | null, options?: NumberOptions): string;
  /** "97.5", in `weightUnit`. */
  formatWeightValue(grams: number | null, options?: NumberOptions): string;
  /** "€0.455": the price of one `weightUnit`. */
  formatUnitPrice(centsPerKg: number | null): string;
  /** "2026–27", "Off season 2026", or "All time" for null. */
  formatPeriod(period: Period | null): string;
  /** As `formatPeriod`, but a season is "Season 2026–27". */
  formatPeriodTitle(period: Period | null): string;
}

/** Languages that write "0.5 bag", although their plural rules select the plural. */
const SINGULAR_FRACTION_LANGUAGES: Language[] = ['en', 'de'];

/** Joins with a no-break space, so that a line never ends between `value` and `unit`. */
function appendUnit(value: string, unit: string): string {
  return `${value}\u00A0${unit}`;
}

export function createFormatter(settings: FormatterSettings): Formatter {
  const {language, deviceLanguageTags, currency, weightUnit} = settings;
  const t = i18n.getFixedT(language);
  const locale = resolveLocale(language, deviceLanguageTags);
  const region = [locale, ...deviceLanguageTags].map(parseRegion).find(Boolean);
  const numbers = createNumberFormatter(locale, currency);

  function formatBagUnit(bags: number): string {
    const count = Math.abs(bags);
    const isSingularFraction =
      count > 0 && count < 1 && SINGULAR_FRACTION_LANGUAGES.includes(language);
    return t('units.bag', {count: isSingularFraction ? 1 : count});
  }

  function formatWeightValue(
    grams: number | null,
    options?: NumberOptions,
  ): string {
    return numbers.formatNumber(
      grams === null ? null : fromGrams(grams, weightUnit),
      options,
    );
  }

  function formatPeriodTitle(period: Period | null): string {
    if (!period) {
      return t('periods.allTime');
    }
    const key = period.kind === 'season' ? 'seasonYears' : 'offSeasonYears';
    return t(`periods.${key}`, {years: formatYears(period)});
  }

  return {
    ...numbers,
    ...createDateFormatter(language, region, settings.uses24HourClock),
    language,
    locale,
    currency,
    weightUnit,
    formatBags: (bags, options) =>
      bags === null
        ? MISSING_VALUE
        : appendUnit(numbers.formatNumber(bags, options), formatBagUnit(bags)),
    formatBagUnit,
    formatDayCount: count =>
      appendUnit(numbers.formatNumber(count), t('units.day', {count})),
    formatWeight: (grams, options) =>
      grams === null
        ? MISSING_VALUE
        : appendUnit(formatWeightValue(grams, options), weightUnit),
    formatWeightValue,
    formatUnitPrice: centsPerKg =>
      numbers.formatPreciseMoney(
        centsPerKg === null ? null : centsPerKg / fromGrams(1000, weightUnit),
      ),
    formatPeriod: period =>
      period?.kind === 'season'
        ? formatYears(period)
        : formatPeriodTitle(period),
    formatPeriodTitle,
  };
}
