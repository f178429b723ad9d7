import type {LineChartData} from '@components/organisms/charts/LineChart';
import type {AxisLabel} from '@components/organisms/charts/plot';
import {
  getMonthOfYear,
  getYear,
  MONTHS_PER_YEAR,
  type Month,
} from '@domain/calendar';
import {formatYears} from '@domain/season';
import type {
  CheapestMonth,
  MonthlyPrice,
  PriceChange,
} from '@domain/statistics/priceAnalysis';
import {fromCents, fromGrams, toGrams} from '@domain/units';
import {
  describeChange,
  formatPricePerUnit,
  mapMonthLabels,
  type Insight,
  type Wording,
} from './wording';

/** A longer axis is labelled with years, at each January. */
const MAX_MONTH_LABEL_COUNT = 2 * MONTHS_PER_YEAR;

function mapTimeLabels(months: Month[], wording: Wording): AxisLabel[] {
  if (months.length <= MONTHS_PER_YEAR) {
    return mapMonthLabels(months, wording);
  }
  if (months.length <= MAX_MONTH_LABEL_COUNT) {
    return months.map((month, slotIndex) => ({
      slotIndex,
      text: wording.formatter.formatMonthWithYear(month, 'short'),
    }));
  }
  return months.flatMap((month, slotIndex) =>
    getMonthOfYear(month) === 1 ? {slotIndex, text: `${getYear(month)}`} : [],
  );
}

/** Each month from the first purchase to the last has a slot, so that slopes are proportional to time. */
export function mapPriceChart(
  trend: readonly MonthlyPrice[],
  wording: Wording,
): LineChartData {
  const {formatter} = wording;
  const firstMonth = trend[0]?.month ?? 0;
  const slotCount = (trend.at(-1)?.month ?? firstMonth) - firstMonth + 1;
  const unitsPerKg = fromGrams(toGrams(1), formatter.weightUnit);
  return {
    slotCount,
    lines: [
      {
        color: 'purchaseChart',
        points: trend.map(({month, centsPerKg}) => ({
          slotIndex: month - firstMonth,
          value: fromCents(centsPerKg) / unitsPerKg,
        })),
      },
    ],
    scaleOptions: {includesZero: false, minStep: fromCents(1)},
    labels: mapTimeLabels(
      Array.from({length: slotCount}, (_, index) => firstMonth + index),
      wording,
    ),
    readouts: trend.map(({month, centsPerKg}) => ({
      slotIndex: month - firstMonth,
      title: formatter.formatMonthWithYear(month, 'long'),
      values: [formatPricePerUnit(centsPerKg, wording)],
    })),
    defaultSlotIndex: slotCount - 1,
  };
}

export function mapPriceChangeInsight(
  {latest, earlierCentsPerKg, changeRatio}: PriceChange,
  wording: Wording,
): Insight {
  const {t, formatter} = wording;
  const change = describeChange(changeRatio, wording);
  return {
    message: t(`prices.change.${change.direction}`, {percent: change.percent}),
    tone: 'purchase',
    icon: change.icon,
    explanation: {
      title: t('prices.changeTitle'),
      lines: [
        {
          label: formatter.formatMonthWithYear(latest.month, 'long'),
          value: formatter.formatUnitPrice(latest.centsPerKg),
        },
        {
          label: t('prices.earlierPurchases'),
          value: formatter.formatUnitPrice(earlierCentsPerKg),
        },
      ],
      result: {label: t('comparison.difference'), value: change.signedPercent},
      footnote: t('prices.note', {unit: formatter.weightUnit}),
    },
  };
}

export function mapCheapestMonthInsight(
  {monthOfYear, savingRatio, samples}: CheapestMonth,
  {t, formatter}: Wording,
): Insight {
  const percent = formatter.formatPercent(savingRatio);
  return {
    message: t('cheapestMonth.insight', {
      month: formatter.formatMonthOfYear(monthOfYear, 'long'),
      percent,
    }),
    tone: 'success',
    icon: 'tag-outline',
    explanation: {
      title: t('cheapestMonth.title'),
      lines: samples.map(({season, price, otherCentsPerKg}) => ({
        label: formatter.formatMonthWithYear(price.month, 'long'),
        detail: t('cheapestMonth.otherMonths', {
          years: formatYears(season),
          price: formatter.formatUnitPrice(otherCentsPerKg),
        }),
        value: formatter.formatUnitPrice(price.centsPerKg),
      })),
      result: {label: t('cheapestMonth.saving'), value: percent},
      footnote: t('prices.note', {unit: formatter.weightUnit}),
    },
  };
}

/** "€ per kg" */
export function formatPriceUnit({t, formatter}: Wording): string {
  return t('pricePerUnit', {
    price: formatter.currencySymbol,
    unit: formatter.weightUnit,
  });
}
