import type {BarChartData} from '@components/organisms/charts/BarChart';
import type {AxisLabel} from '@components/organisms/charts/plot';
import {getMonth} from '@domain/calendar';
import {formatYears} from '@domain/season';
import type {Statistics} from '@domain/statistics/statistics';
import type {Totals} from '@domain/statistics/totals';
import {fromGrams} from '@domain/units';
import {formatQuantity, mapMonthLabels, type Wording} from './wording';

/** The month or season of one bar. */
interface Slot extends Totals {
  title: string;
  isRunning: boolean;
}

/** A long range has one slot a season, because its months would be too narrow to read or tap. */
function listSlots(
  {monthlyTotals, seasonTotals, budget, today}: Statistics,
  wording: Wording,
): {slots: Slot[]; labels: AxisLabel[]} {
  if (seasonTotals) {
    const slots = seasonTotals.map(totals => ({
      ...totals,
      title: formatYears(totals.season),
      isRunning: totals.season.seasonYear === budget.season.seasonYear,
    }));
    const labels = slots.map(({title}, slotIndex) => ({
      slotIndex,
      text: title,
      narrowText: title.includes('–') ? title.slice(2) : title,
    }));
    return {slots, labels};
  }
  return {
    slots: monthlyTotals.map(totals => ({
      ...totals,
      title: wording.formatter.formatMonth(totals.month, 'long'),
      isRunning: totals.month === getMonth(today),
    })),
    labels: mapMonthLabels(
      monthlyTotals.map(({month}) => month),
      wording,
    ),
  };
}

function mapBarChart(
  statistics: Statistics,
  wording: Wording,
  mapSlot: (slot: Slot) => {value: number; title: string; text: string},
): BarChartData {
  const {slots, labels} = listSlots(statistics, wording);
  const bars = slots.map(mapSlot);
  const values = bars.map(({value}) => value);
  const runningIndex = slots.findIndex(({isRunning}) => isRunning);
  return {
    values,
    labels,
    readouts: bars.map(({title, text}, slotIndex) => ({
      slotIndex,
      title,
      values: [text],
    })),
    defaultSlotIndex: values[runningIndex]
      ? runningIndex
      : values.lastIndexOf(Math.max(...values)),
  };
}

export function mapConsumptionChart(
  statistics: Statistics,
  wording: Wording,
): BarChartData {
  const {t, formatter} = wording;
  return mapBarChart(statistics, wording, ({burned, title, isRunning}) => ({
    value: fromGrams(burned.grams, formatter.weightUnit),
    title: isRunning ? t('soFar', {period: title}) : title,
    text: formatQuantity(burned, wording),
  }));
}

export function mapPurchasesChart(
  statistics: Statistics,
  wording: Wording,
): BarChartData {
  const {formatBags, formatMoney} = wording.formatter;
  return mapBarChart(statistics, wording, ({purchased, title}) => ({
    value: purchased.bags,
    title,
    text: `${formatBags(purchased.bags)} · ${formatMoney(purchased.cents)}`,
  }));
}
