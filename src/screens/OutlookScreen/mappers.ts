import type {ChartSlots} from '@components/organisms/charts/ChartFrame';
import {getFirstDay, listMonths, type Day} from '@domain/calendar';
import type {ForecastBasis} from '@domain/forecast/baseRate';
import type {Formatter} from '@i18n/formatter';
import type {TFunction} from 'i18next';
import type {Outlook} from './selectors';

const MID_MONTH_OFFSET = 14;
/** Keeps each readout's tap area wide enough. */
const MIN_READOUT_DISTANCE_DAYS = 16;

/** One slot a day, with a readout for today, the run-out day and the middle of the other months. */
export function mapCurveSlots(
  {curve, forecast, bagGrams, today}: Outlook,
  t: TFunction<'forecast'>,
  formatter: Formatter,
): ChartSlots {
  const {firstDay, lastDay} = curve.range;
  const months = listMonths(curve.range);
  const keyDays = [today, forecast.runOutDay ?? lastDay];
  const midMonthDays = months
    .map(month => getFirstDay(month) + MID_MONTH_OFFSET)
    .filter(day =>
      keyDays.every(
        keyDay => Math.abs(day - keyDay) >= MIN_READOUT_DISTANCE_DAYS,
      ),
    );
  const readoutDays = new Set<Day>([...keyDays, ...midMonthDays]);

  return {
    slotCount: lastDay - firstDay + 1,
    defaultSlotIndex: today - firstDay,
    labels: months.map(month => ({
      slotIndex: getFirstDay(month) + MID_MONTH_OFFSET - firstDay,
      text: formatter.formatMonth(month, 'short'),
      narrowText: formatter.formatMonth(month, 'narrow'),
    })),
    readouts: [...curve.past, ...curve.likely.filter(({day}) => day > today)]
      .filter(({day}) => readoutDays.has(day))
      .map(({day, grams}) => {
        const isProjected = day > today;
        const bags = isProjected
          ? Math.round(grams / bagGrams)
          : grams / bagGrams;
        const text = formatter.formatBags(bags);
        return {
          slotIndex: day - firstDay,
          title: formatter.formatRelativeDay(day, today),
          values: [isProjected ? t('curve.about', {bags: text}) : text],
        };
      }),
  };
}

export function mapBasisLines(
  {recentDayCount, earlierSeasonCount, usesPartialSeason}: ForecastBasis,
  t: TFunction<'forecast'>,
  formatter: Formatter,
): string[] {
  return [
    recentDayCount > 0 &&
      t('basis.recent', {days: formatter.formatDayCount(recentDayCount)}),
    earlierSeasonCount > 0 &&
      t('basis.earlierSeasons', {count: earlierSeasonCount}),
    usesPartialSeason && t('basis.partialSeason'),
    t('basis.curve'),
  ].filter(line => line !== false);
}
