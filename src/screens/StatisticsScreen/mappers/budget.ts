import type {Figure} from '@components/molecules/FigureRow';
import type {Explanation} from '@components/organisms/ExplanationSheet';
import type {
  Budget,
  CostProjection,
  SeasonSpending,
} from '@domain/statistics/budget';
import {fromCents, toCents} from '@domain/units';
import type {Tone} from '@theme/tones';
import {formatPricePerUnit, type Insight, type Wording} from './wording';

function roundToWholeAmount(cents: number): number {
  return toCents(Math.round(fromCents(cents)));
}

function mapSpendingLines(
  {spentCents, preSeasonCents}: SeasonSpending,
  {t}: Wording,
  formatAmount: (cents: number) => string,
): Figure[] {
  return [
    {label: t('budget.spentBeforeSeason'), value: formatAmount(preSeasonCents)},
    {
      label: t('budget.spentInSeason'),
      value: formatAmount(spentCents - preSeasonCents),
    },
  ];
}

/** The rows beside the gauge, in whole amounts. Differences are taken after rounding, so that the rows add up. */
export function mapBudgetRows(budget: Budget, wording: Wording): Figure[] {
  const {t, formatter} = wording;
  const {formatRoundedMoney} = formatter;
  const {projection} = budget;
  if (projection.status !== 'projected') {
    const spending = {
      spentCents: roundToWholeAmount(budget.spentCents),
      preSeasonCents: roundToWholeAmount(budget.preSeasonCents),
    };
    return [
      ...mapSpendingLines(spending, wording, formatRoundedMoney),
      {label: t('budget.spent'), value: formatRoundedMoney(budget.spentCents)},
    ];
  }
  const projectedCents = roundToWholeAmount(projection.projectedCents);
  const expectedCents = roundToWholeAmount(projection.expectedCents);
  return [
    {label: t('budget.projected'), value: formatRoundedMoney(projectedCents)},
    {
      label: t('budget.stored'),
      value: formatRoundedMoney(expectedCents - projectedCents),
    },
    {label: t('budget.expected'), value: formatRoundedMoney(expectedCents)},
  ];
}

function explainProjection(
  spentCents: number,
  projection: CostProjection,
  wording: Wording,
): Explanation {
  const {t, formatter} = wording;
  const {formatMoney, formatWeight} = formatter;
  const price = formatPricePerUnit(projection.centsPerKg, wording);
  return {
    title: t('budget.expected'),
    lines: [
      {label: t('budget.spentSoFar'), value: formatMoney(spentCents)},
      {
        label: t('budget.restOfSeason'),
        detail: t('budget.restOfSeasonDetail', {
          weight: formatWeight(projection.gramsPerDay),
          days: formatter.formatDayCount(projection.remainingDays),
          price,
        }),
        value: `+${formatMoney(projection.remainingCents)}`,
      },
      {
        label: t('budget.projected'),
        value: formatMoney(projection.projectedCents),
      },
      {
        label: t('budget.stored'),
        detail: `${formatWeight(projection.storedGrams)} × ${price}`,
        value: formatMoney(-projection.storedCents),
      },
    ],
    result: {
      label: t('budget.expected'),
      value: formatMoney(projection.expectedCents),
    },
    footnote: t('budget.projectionNote'),
  };
}

export function explainBudget(budget: Budget, wording: Wording): Explanation {
  const {t, formatter} = wording;
  const {projection, spentCents} = budget;
  if (projection.status === 'projected') {
    return explainProjection(spentCents, projection, wording);
  }
  return {
    title: t('budget.title'),
    lines: mapSpendingLines(budget, wording, formatter.formatMoney),
    result: {
      label: t('budget.spent'),
      value: formatter.formatMoney(spentCents),
    },
    footnote: t('budget.spentNote'),
  };
}

/** Judges the expected spending, or without a projection the spending so far. Returns null without a budget. */
export function mapBudgetInsight(
  budget: Budget,
  wording: Wording,
): Insight | null {
  const {t, formatter} = wording;
  const {budgetCents, spentCents, projection} = budget;
  if (budgetCents === null) {
    return null;
  }
  const isProjected = projection.status === 'projected';
  const excessCents = roundToWholeAmount(
    (isProjected ? projection.expectedCents : spentCents) - budgetCents,
  );
  const inexactVerdict = excessCents > 0 ? 'over' : 'under';
  const verdict = excessCents === 0 ? 'exact' : inexactVerdict;
  const overTone: Tone = spentCents > budgetCents ? 'danger' : 'warning';
  return {
    message: t(
      `budget.${isProjected ? 'projectedVerdict' : 'spentVerdict'}.${verdict}`,
      {amount: formatter.formatRoundedMoney(Math.abs(excessCents))},
    ),
    tone: verdict === 'over' ? overTone : 'success',
    explanation: explainBudget(budget, wording),
  };
}
