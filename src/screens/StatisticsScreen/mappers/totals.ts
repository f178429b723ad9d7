import type {Figure} from '@components/molecules/FigureRow';
import type {Explanation} from '@components/organisms/ExplanationSheet';
import {containsDay} from '@domain/calendar';
import {formatYears} from '@domain/season';
import type {Statistics} from '@domain/statistics/statistics';
import {
  getCentsPerBag,
  getCentsPerKg,
  type Spending,
} from '@domain/statistics/totals';
import type {Quantity} from '@domain/stock';
import {formatPricePerUnit, formatQuantity, type Wording} from './wording';

interface ExplainedFigure extends Figure {
  explanation: Explanation;
}

interface SpendingSummary {
  caption?: string;
  figures: ExplainedFigure[];
  note?: string;
}

function getBurnedLabel({period, today}: Statistics, {t}: Wording): string {
  if (!period) {
    return t('totals.burnedInTotal');
  }
  if (period.kind === 'gap') {
    return t('totals.burnedOffSeason');
  }
  return containsDay(period, today)
    ? t('totals.burnedThisSeason')
    : t('totals.burnedInSeason', {years: formatYears(period)});
}

/** Returns what was burned, or for a gap that has only purchases, what was bought. */
export function mapMainQuantity(
  statistics: Statistics,
  wording: Wording,
): Quantity & {label: string} {
  const {
    period,
    totals: {burned, purchased},
  } = statistics;
  return period?.kind === 'gap' && burned.bags === 0 && purchased.bags > 0
    ? {...purchased, label: wording.t('totals.boughtOffSeason')}
    : {...burned, label: getBurnedLabel(statistics, wording)};
}

function explainFigure(
  figure: Figure,
  {
    title = figure.label,
    ...explanation
  }: Pick<Explanation, 'lines' | 'footnote'> & {title?: string},
): ExplainedFigure {
  return {...figure, explanation: {...explanation, title, result: figure}};
}

/** Returns the cost, the average bag price and the cost per unit of weight. */
function mapSpendingFigures(
  purchased: Spending,
  texts: {costLabel: string; costNote: string; averageNote: string},
  wording: Wording,
): ExplainedFigure[] {
  const {t, formatter} = wording;
  const unit = formatter.weightUnit;
  const cost = {
    label: texts.costLabel,
    value: formatter.formatMoney(purchased.cents),
  };
  const label = t('totals.bought');
  return [
    explainFigure(cost, {
      lines: [{label, value: formatQuantity(purchased, wording)}],
      footnote: texts.costNote,
    }),
    explainFigure(
      {
        label: t('totals.averageBag'),
        value: formatter.formatMoney(getCentsPerBag(purchased)),
      },
      {
        title: t('totals.averageBagTitle'),
        lines: [cost, {label, value: formatter.formatBags(purchased.bags)}],
        footnote: texts.averageNote,
      },
    ),
    explainFigure(
      {
        label: t('totals.perUnit', {unit}),
        value: formatter.formatUnitPrice(getCentsPerKg(purchased)),
      },
      {
        title: t('totals.perUnitTitle', {unit}),
        lines: [cost, {label, value: formatter.formatWeight(purchased.grams)}],
        footnote: texts.averageNote,
      },
    ),
  ];
}

/** A season whose bags were all bought in the gap before it has no prices of its own, and shows the gap's. */
export function mapSpending(
  {totals: {purchased}, preSeasonPurchased}: Statistics,
  wording: Wording,
): SpendingSummary {
  const {t, formatter} = wording;
  const texts = {
    costLabel: t('totals.totalCost'),
    costNote: t('totals.totalCostNote'),
    averageNote: t('totals.averageNote'),
  };
  if (!preSeasonPurchased) {
    return {figures: mapSpendingFigures(purchased, texts, wording)};
  }
  const amount = formatter.formatRoundedMoney(preSeasonPurchased.cents);
  const preSeasonNote = t('totals.preSeasonNote', {amount});
  if (purchased.bags > 0) {
    const costNote = `${texts.costNote} ${preSeasonNote}`;
    return {
      figures: mapSpendingFigures(purchased, {...texts, costNote}, wording),
      note: t('totals.excludesPreSeason', {amount}),
    };
  }
  return {
    caption: t('totals.boughtPreSeason'),
    figures: mapSpendingFigures(
      preSeasonPurchased,
      {
        costLabel: t('budget.spent'),
        costNote: preSeasonNote,
        averageNote: preSeasonNote,
      },
      wording,
    ),
    note: t('totals.totalCostInSeason', {
      amount: formatter.formatMoney(purchased.cents),
    }),
  };
}

export function mapBurnedCost(
  {totals: {burned}, burnedCostCents: cents}: Statistics,
  wording: Wording,
): ExplainedFigure {
  const {t, formatter} = wording;
  const centsPerKg =
    cents === null ? null : getCentsPerKg({cents, grams: burned.grams});
  return explainFigure(
    {label: t('totals.burnedCost'), value: formatter.formatMoney(cents)},
    {
      lines: [
        {label: t('totals.burned'), value: formatQuantity(burned, wording)},
        {
          label: t('totals.burnedPrice'),
          value: formatPricePerUnit(centsPerKg, wording),
        },
      ],
      footnote: t('totals.burnedCostNote'),
    },
  );
}
