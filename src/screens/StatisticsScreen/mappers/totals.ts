import type {Figure} from '@components/molecules/FigureRow';
import type {Explanation} from '@components/organisms/ExplanationSheet';
import {containsDay} from '@domain/calendar';
import {formatYears} from '@domain/season';
import type {Statistics} from '@domain/statistics/statistics';
import {getCentsPerBag, getCentsPerKg} from '@domain/statistics/totals';
import {formatPricePerUnit, formatQuantity, type Wording} from './wording';

export interface ExplainedFigure extends Figure {
  explanation: Explanation;
}

export function mapOverline({period, today}: Statistics, {t}: Wording): string {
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

/** Returns the spending that the selected season's totals leave out and its budget includes. */
export function getPreSeasonCents({period, budget}: Statistics): number {
  return period?.kind === 'season' ? budget.preSeasonCents : 0;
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

/** Returns the total cost, the average bag price and the cost per unit of weight. */
export function mapSpendingFigures(
  statistics: Statistics,
  wording: Wording,
): ExplainedFigure[] {
  const {t, formatter} = wording;
  const {purchased} = statistics.totals;
  const unit = formatter.weightUnit;
  const preSeasonCents = getPreSeasonCents(statistics);
  const totalCost = {
    label: t('totals.totalCost'),
    value: formatter.formatMoney(purchased.cents),
  };
  const label = t('totals.bought');

  function addPreSeasonNote(note: string): string {
    const amount = formatter.formatMoney(preSeasonCents);
    return preSeasonCents > 0
      ? `${note} ${t('totals.preSeasonNote', {amount})}`
      : note;
  }

  return [
    explainFigure(totalCost, {
      lines: [{label, value: formatQuantity(purchased, wording)}],
      footnote: addPreSeasonNote(t('totals.totalCostNote')),
    }),
    explainFigure(
      {
        label: t('totals.averageBag'),
        value: formatter.formatMoney(getCentsPerBag(purchased)),
      },
      {
        title: t('totals.averageBagTitle'),
        lines: [
          totalCost,
          {label, value: formatter.formatBags(purchased.bags)},
        ],
        footnote: addPreSeasonNote(t('totals.averageNote')),
      },
    ),
    explainFigure(
      {
        label: t('totals.perUnit', {unit}),
        value: formatter.formatUnitPrice(getCentsPerKg(purchased)),
      },
      {
        title: t('totals.perUnitTitle', {unit}),
        lines: [
          totalCost,
          {label, value: formatter.formatWeight(purchased.grams)},
        ],
        footnote: addPreSeasonNote(t('totals.averageNote')),
      },
    ),
  ];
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
