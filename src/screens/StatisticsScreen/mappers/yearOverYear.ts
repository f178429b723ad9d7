import type {Figure} from '@components/molecules/FigureRow';
import type {Readout} from '@components/organisms/charts/ChartFrame';
import type {LegendItem} from '@components/organisms/charts/ChartLegend';
import type {Line, LineChartData} from '@components/organisms/charts/LineChart';
import {SEASON_LINE_STYLES} from '@components/organisms/charts/lineStyles';
import {getMonth, type Month} from '@domain/calendar';
import {formatYears} from '@domain/season';
import type {Statistics} from '@domain/statistics/statistics';
import type {
  RangeConsumption,
  SeasonComparison,
  SeasonCurve,
} from '@domain/statistics/yearOverYear';
import {fromGrams} from '@domain/units';
import {
  describeChange,
  mapMonthLabels,
  type Insight,
  type Wording,
} from './wording';

export function mapComparisonInsight(
  {isToDate, current, previous, changeRatio}: SeasonComparison,
  wording: Wording,
): Insight {
  const {t, formatter} = wording;
  const change = describeChange(changeRatio, wording);
  const scope = isToDate ? 'toDate' : 'wholeSeason';

  function mapRange({firstDay, lastDay, grams}: RangeConsumption): Figure {
    return {
      label: [firstDay, lastDay]
        .map(day => formatter.formatDayWithYear(day))
        .join(' – '),
      value: formatter.formatWeight(grams),
    };
  }

  return {
    message: t(`comparison.${scope}.${change.direction}`, {
      percent: change.percent,
    }),
    tone: 'consumption',
    icon: change.icon,
    explanation: {
      title: t('comparison.title'),
      lines: [mapRange(current), mapRange(previous)],
      result: {
        label: t('comparison.difference'),
        detail: formatter.formatWeight(current.grams - previous.grams, {
          isSigned: true,
        }),
        value: change.signedPercent,
      },
      footnote: t('comparison.note'),
    },
  };
}

function mapPoints(
  {months}: SeasonCurve,
  runningMonth: Month,
  {formatter}: Wording,
): Pick<Line, 'points' | 'runningPoint'> {
  const points = months.flatMap(({month, grams}, slotIndex) =>
    grams === null
      ? []
      : {month, slotIndex, value: fromGrams(grams, formatter.weightUnit)},
  );
  return {
    points: points.filter(({month}) => month !== runningMonth),
    runningPoint: points.find(({month}) => month === runningMonth),
  };
}

/** Lists each season's value for one month of the season. */
function mapReadoutValues(
  {seasonCurves, today}: Statistics,
  slotIndex: number,
  {t, formatter}: Wording,
): string[] {
  return seasonCurves.flatMap(({season, months}) => {
    const slot = months[slotIndex];
    if (!slot || slot.grams === null) {
      return [];
    }
    const years = formatYears(season);
    const label =
      slot.month === getMonth(today) ? t('soFar', {period: years}) : years;
    return `${label} · ${formatter.formatWeight(slot.grams)}`;
  });
}

/** `seasonCurves` must not be empty. */
export function mapYearOverYearChart(
  statistics: Statistics,
  wording: Wording,
): {chart: LineChartData; legendItems: LegendItem[]} {
  const {t, formatter} = wording;
  const {seasonCurves, today} = statistics;
  const runningMonth = getMonth(today);
  const months = seasonCurves[0]?.months.map(({month}) => month) ?? [];
  const lines = SEASON_LINE_STYLES.flatMap((lineStyle, index) => {
    const curve = seasonCurves[index];
    return curve
      ? {
          ...lineStyle,
          ...mapPoints(curve, runningMonth, wording),
          label: formatYears(curve.season),
        }
      : [];
  });
  const runningLegendItems = lines
    .filter(({runningPoint}) => runningPoint)
    .map(({color}) => ({
      color,
      isHollow: true,
      label: t('soFar', {period: formatter.formatMonth(runningMonth, 'long')}),
    }));
  const readouts = months
    .map((month, slotIndex): Readout => ({
      slotIndex,
      title: formatter.formatMonth(month, 'long'),
      values: mapReadoutValues(statistics, slotIndex, wording),
    }))
    .filter(({values}) => values.length > 0);
  return {
    chart: {
      lines,
      slotCount: months.length,
      labels: mapMonthLabels(months, wording),
      readouts,
    },
    legendItems: [...lines, ...runningLegendItems],
  };
}
