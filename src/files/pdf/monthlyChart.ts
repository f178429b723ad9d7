import {createAxisScale, type AxisScale} from '@domain/axisScale';
import {
  getMonthOfYear,
  getYear,
  MONTHS_PER_YEAR,
  type Month,
} from '@domain/calendar';
import {calculateMonthlyTotals} from '@domain/statistics/totals';
import {fromGrams} from '@domain/units';
import {LIGHT_COLORS as COLORS} from '@theme/colors';
import {
  CONTENT_RIGHT,
  CONTENT_WIDTH,
  MARGIN,
  TEXT_STYLES,
  type Box,
} from './layout';
import type {ReportContext} from './report';

const AXIS_WIDTH = 36;
const PLOT_OFFSET = 34;
const PLOT_HEIGHT = 110;
const LABEL_HEIGHT = 24;
const MAX_BAR_WIDTH = 44;
const BAR_WIDTH_RATIO = 0.68;
const MIN_BAR_HEIGHT = 1;

/** The width that one month, or one year, needs for each kind of label. */
const MIN_WIDTHS = {value: 24, shortMonth: 24, narrowMonth: 9, year: 24};

function drawValueAxis(
  {canvas, formatter}: ReportContext,
  plot: Box,
  scale: AxisScale,
): void {
  for (const tick of scale.ticks) {
    const y = plot.y + plot.height * (1 - tick / scale.max);
    canvas.drawHorizontalLine(
      {...plot, y},
      tick === 0 ? COLORS.border : COLORS.divider,
    );
    canvas.drawText(formatter.formatNumber(tick), TEXT_STYLES.caption, {
      x: plot.x - 6,
      y: y + 2.5,
      alignment: 'right',
      maxWidth: AXIS_WIDTH - 6,
    });
  }
}

function drawBar(
  {canvas, formatter}: ReportContext,
  slot: Box,
  grams: number,
  scale: AxisScale,
): void {
  const ratio = fromGrams(grams, formatter.weightUnit) / scale.max;
  const height = Math.max(slot.height * ratio, MIN_BAR_HEIGHT);
  const width = Math.min(slot.width * BAR_WIDTH_RATIO, MAX_BAR_WIDTH);
  const center = slot.x + slot.width / 2;
  const y = slot.y + slot.height - height;
  const bar = {x: center - width / 2, y, width, height};
  canvas.drawBox(bar, COLORS.consumption, Math.min(width / 4, 5));
  if (slot.width >= MIN_WIDTHS.value) {
    // Covers a grid line that would cross the label.
    canvas.drawBox({...bar, y: y - 12, height: 10}, COLORS.surface, 1);
    canvas.drawText(formatter.formatWeightValue(grams), TEXT_STYLES.strong, {
      x: center,
      y: y - 4,
      alignment: 'center',
      maxWidth: slot.width - 2,
    });
  }
}

/** Names the month if there is room, and the year under its first month. */
function drawMonthLabel(
  {canvas, formatter}: ReportContext,
  slot: Box,
  month: Month,
  isFirst: boolean,
): void {
  const bottom = slot.y + slot.height;
  const x = slot.x + slot.width / 2;
  const hasMonthName = slot.width >= MIN_WIDTHS.narrowMonth;
  if (hasMonthName) {
    const style = slot.width >= MIN_WIDTHS.shortMonth ? 'short' : 'narrow';
    canvas.drawText(formatter.formatMonth(month, style), TEXT_STYLES.body, {
      x,
      y: bottom + 13,
      alignment: 'center',
    });
  }
  const year = getYear(month);
  const monthIndex = getMonthOfYear(month) - 1;
  const yearStep = Math.ceil(MIN_WIDTHS.year / (slot.width * MONTHS_PER_YEAR));
  const widthUntilJanuary = (MONTHS_PER_YEAR - monthIndex) * slot.width;
  const hasYear =
    monthIndex === 0
      ? year % yearStep === 0
      : isFirst && hasMonthName && widthUntilJanuary >= MIN_WIDTHS.year;
  if (!hasYear) {
    return;
  }
  if (!hasMonthName) {
    const tick = {x: x - 0.25, y: bottom, width: 0.5, height: 4};
    canvas.drawBox(tick, COLORS.secondaryText, 0.25);
  }
  canvas.drawText(String(year), TEXT_STYLES.caption, {
    x,
    y: bottom + (hasMonthName ? LABEL_HEIGHT : 13),
    alignment: 'center',
  });
}

/** Returns the chart's bottom. */
export function drawMonthlyChart(context: ReportContext, top: number): number {
  const {canvas, content, formatter, t} = context;
  const months = calculateMonthlyTotals(content.ledger, content.range);
  const y = top + TEXT_STYLES.section.size;
  canvas.drawText(t('report.chart.title'), TEXT_STYLES.section, {x: MARGIN, y});
  const weights = months.map(({burned}) =>
    fromGrams(burned.grams, formatter.weightUnit),
  );
  if (weights.every(weight => weight === 0)) {
    const position = {x: MARGIN, y: y + 18};
    canvas.drawText(t('report.chart.empty'), TEXT_STYLES.secondary, position);
    return position.y;
  }
  canvas.drawText(formatter.weightUnit, TEXT_STYLES.secondary, {
    x: CONTENT_RIGHT,
    y,
    alignment: 'right',
  });
  const plot = {
    x: MARGIN + AXIS_WIDTH,
    y: top + PLOT_OFFSET,
    width: CONTENT_WIDTH - AXIS_WIDTH,
    height: PLOT_HEIGHT,
  };
  const scale = createAxisScale(weights);
  drawValueAxis(context, plot, scale);
  const width = plot.width / months.length;
  months.forEach(({month, burned}, index) => {
    const slot = {...plot, x: plot.x + index * width, width};
    if (burned.grams > 0) {
      drawBar(context, slot, burned.grams, scale);
    }
    drawMonthLabel(context, slot, month, index === 0);
  });
  return plot.y + plot.height + LABEL_HEIGHT;
}
