import {MONTHS_PER_YEAR, type Day, type DayRange} from '../calendar';
import type {Pace} from '../runOut';
import {getPeriod, getSeason, type Period, type SeasonMonths} from '../season';
import {
  calculateBudget,
  getHeatingYear,
  type Budget,
  type BudgetSettings,
} from './budget';
import {calculateConsumptionCost} from './consumptionCost';
import {analyzePrices, type PriceAnalysis} from './priceAnalysis';
import {
  calculateMonthlyTotals,
  calculateTotals,
  type Ledger,
  type MonthlyTotals,
  type Spending,
  type Totals,
} from './totals';
import {
  compareToPreviousSeason,
  listSeasonCurves,
  type SeasonComparison,
  type SeasonCurve,
} from './yearOverYear';

const PEAK_MONTH_COUNT = 3;

/** The totals of a season and of the gap before it. */
export interface SeasonTotals extends Totals {
  season: Period;
}

export interface Statistics {
  /** Null for all time. */
  period: Period | null;
  today: Day;
  totals: Totals;
  /** The purchases of the gap before `period`. Null if there are none, or if `period` is not a season. */
  preSeasonPurchased: Spending | null;
  /** Null if there are no purchases to take a price from. */
  burnedCostCents: number | null;
  monthlyTotals: MonthlyTotals[];
  /** Null unless the range is longer than twelve months. */
  seasonTotals: SeasonTotals[] | null;
  peakMonths: MonthlyTotals[];
  comparison: SeasonComparison | null;
  seasonCurves: SeasonCurve[];
  budget: Budget;
  /** Covers all purchases, whatever the period. */
  prices: PriceAnalysis;
}

/** Returns the range that covers `today` and every entry of `ledger`. */
function getLedgerRange(ledger: Ledger, today: Day): DayRange {
  const days = [ledger.purchases, ledger.consumptions].flatMap(entries => [
    entries[0]?.day ?? today,
    entries.at(-1)?.day ?? today,
  ]);
  return {
    firstDay: Math.min(today, ...days),
    lastDay: Math.max(today, ...days),
  };
}

function listSeasonTotals(
  ledger: Ledger,
  range: DayRange,
  months: SeasonMonths,
): SeasonTotals[] {
  const firstYear = getPeriod(range.firstDay, months).seasonYear;
  const lastYear = getPeriod(range.lastDay, months).seasonYear;
  return Array.from({length: lastYear - firstYear + 1}, (_, index) => ({
    season: getSeason(firstYear + index, months),
    ...calculateTotals(ledger, getHeatingYear(firstYear + index, months)),
  }));
}

/** A tie goes to the more recent month. */
function findPeakMonths(monthlyTotals: MonthlyTotals[]): MonthlyTotals[] {
  return monthlyTotals
    .filter(({burned}) => burned.grams > 0)
    .sort(
      (first, second) =>
        second.burned.grams - first.burned.grams || second.month - first.month,
    )
    .slice(0, PEAK_MONTH_COUNT);
}

/** Calculates everything that the Statistics tab shows for `period`, or for all time if it is null. */
export function calculateStatistics(
  ledger: Ledger,
  settings: BudgetSettings,
  pace: Pace,
  period: Period | null,
): Statistics {
  const {today} = pace;
  const range = period ?? getLedgerRange(ledger, today);
  // A gap has the year of the next season: its budget is that season's, and its curves end with the previous one.
  const {seasonYear, kind} = period ?? pace.period;
  const lastCurveYear = kind === 'gap' ? seasonYear - 1 : seasonYear;
  const monthlyTotals = calculateMonthlyTotals(ledger, range);
  const budget = calculateBudget(ledger.purchases, seasonYear, settings, pace);
  const gapPurchased = calculateTotals(ledger, budget.gap).purchased;
  return {
    period,
    today,
    totals: calculateTotals(ledger, range),
    preSeasonPurchased:
      period?.kind === 'season' && gapPurchased.bags > 0 ? gapPurchased : null,
    burnedCostCents: calculateConsumptionCost(ledger, range),
    monthlyTotals,
    seasonTotals:
      monthlyTotals.length > MONTHS_PER_YEAR
        ? listSeasonTotals(ledger, range, settings)
        : null,
    peakMonths: findPeakMonths(monthlyTotals),
    comparison:
      period?.kind === 'season'
        ? compareToPreviousSeason(ledger, seasonYear, settings, today)
        : null,
    seasonCurves: listSeasonCurves(ledger, lastCurveYear, settings, today),
    budget,
    prices: analyzePrices(ledger.purchases, settings),
  };
}
