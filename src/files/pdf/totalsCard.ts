import {calculateConsumptionCost} from '@domain/statistics/consumptionCost';
import {
  calculateTotals,
  getCentsPerBag,
  getCentsPerKg,
} from '@domain/statistics/totals';
import {LIGHT_COLORS as COLORS} from '@theme/colors';
import {formatRange} from '../formatRange';
import {CONTENT_WIDTH, MARGIN, type TextStyle} from './layout';
import type {ReportContext} from './report';

interface Figure {
  label: string;
  value: string;
}

const HEIGHT = 160;
const PADDING = 22;
const LEFT = MARGIN + PADDING;
const WIDTH = CONTENT_WIDTH - 2 * PADDING;
const COLUMN_GAP = 10;
/** `heroOverlay` on `hero`. */
const DIVIDER_COLOR = '#373F67';

const STYLES = {
  overline: {weight: 'bold', size: 9, color: COLORS.accent},
  display: {weight: 'bold', size: 28, color: COLORS.onHero},
  figure: {weight: 'bold', size: 13, color: COLORS.onHero},
  label: {weight: 'regular', size: 8.5, color: COLORS.heroSecondaryText},
} satisfies Record<string, TextStyle>;

function listFigures({content, formatter, t}: ReportContext): {
  consumption: Figure[];
  purchases: Figure[];
} {
  const {ledger, range} = content;
  const {burned, purchased} = calculateTotals(ledger, range);
  return {
    consumption: [
      {
        label: `${t('report.totals.burned')} · ${formatter.formatBags(burned.bags)}`,
        value: formatter.formatWeight(burned.grams),
      },
      {
        label: t('report.totals.burnedCost'),
        value: formatter.formatMoney(calculateConsumptionCost(ledger, range)),
      },
    ],
    purchases: [
      {
        label: `${t('report.totals.purchased')} · ${formatter.formatBags(purchased.bags)}`,
        value: formatter.formatWeight(purchased.grams),
      },
      {
        label: t('report.totals.cost'),
        value: formatter.formatMoney(purchased.cents),
      },
      {
        label: t('report.totals.bagPrice'),
        value: formatter.formatMoney(getCentsPerBag(purchased)),
      },
      {
        label: t('report.totals.unitPrice', {unit: formatter.weightUnit}),
        value: formatter.formatUnitPrice(getCentsPerKg(purchased)),
      },
    ],
  };
}

function drawFigures(
  {canvas}: ReportContext,
  figures: Figure[],
  valueStyle: TextStyle,
  labelBaseline: number,
): void {
  const columnWidth = WIDTH / figures.length;
  figures.forEach(({label, value}, index) => {
    const x = LEFT + index * columnWidth;
    const maxWidth = columnWidth - COLUMN_GAP;
    const valueBaseline = labelBaseline + valueStyle.size + 3;
    canvas.drawText(label, STYLES.label, {x, y: labelBaseline, maxWidth});
    canvas.drawText(value, valueStyle, {x, y: valueBaseline, maxWidth});
  });
}

/** Returns the card's bottom. */
export function drawTotalsCard(context: ReportContext, top: number): number {
  const {canvas, content, formatter} = context;
  const figures = listFigures(context);
  const box = {x: MARGIN, y: top, width: CONTENT_WIDTH, height: HEIGHT};
  canvas.drawBox(box, COLORS.hero, 16);
  canvas.drawText(content.rangeTitle.toUpperCase(), STYLES.overline, {
    x: LEFT,
    y: top + 28,
  });
  canvas.drawText(formatRange(content.range, formatter), STYLES.label, {
    x: LEFT + WIDTH,
    y: top + 28,
    alignment: 'right',
  });
  drawFigures(context, figures.consumption, STYLES.display, top + 54);
  canvas.drawHorizontalLine(
    {x: LEFT, y: top + 102, width: WIDTH},
    DIVIDER_COLOR,
  );
  drawFigures(context, figures.purchases, STYLES.figure, top + 122);
  return top + HEIGHT;
}
