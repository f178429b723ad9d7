import type {DayRange} from '../calendar';
import {sliceEntries} from '../entries';
import {findLatestPricedPurchase, getCostCents} from '../prices';
import type {ProfileFields, Purchase} from '../records';
import type {Pace} from '../runOut';
import {
  getGapBefore,
  getSeason,
  type Period,
  type SeasonMonths,
} from '../season';
import {toCents, toGrams} from '../units';
import {sumPurchases} from './totals';

export type BudgetSettings = SeasonMonths & Pick<ProfileFields, 'annualBudget'>;

export interface SeasonSpending {
  /** The purchases of the season and of the gap before it. */
  spentCents: number;
  /** The part of `spentCents` that is in the gap. */
  preSeasonCents: number;
}

export interface CostProjection {
  status: 'projected';
  gramsPerDay: number;
  remainingDays: number;
  remainingGrams: number;
  /** The part of `remainingGrams` that stock covers. */
  storedGrams: number;
  /** The latest price. */
  centsPerKg: number;
  remainingCents: number;
  projectedCents: number;
  storedCents: number;
  expectedCents: number;
}

export type Projection =
  | CostProjection
  | {status: 'finished' | 'notStarted' | 'noDailyRate' | 'noPrice'};

export interface Budget extends SeasonSpending {
  /** The gap before `season`. */
  gap: Period;
  season: Period;
  /** Null if no budget is set. */
  budgetCents: number | null;
  projection: Projection;
}

/** Returns the season that starts in `seasonYear` together with the gap before it. */
export function getHeatingYear(
  seasonYear: number,
  months: SeasonMonths,
): DayRange {
  return {
    firstDay: getGapBefore(seasonYear, months).firstDay,
    lastDay: getSeason(seasonYear, months).lastDay,
  };
}

/** The budget is annual, so a winter's supply that is bought in summer counts towards it. */
export function calculateSeasonSpending(
  purchases: readonly Purchase[],
  seasonYear: number,
  months: SeasonMonths,
): SeasonSpending {
  function sumCents(range: DayRange): number {
    return sumPurchases(sliceEntries(purchases, range)).cents;
  }
  return {
    spentCents: sumCents(getHeatingYear(seasonYear, months)),
    preSeasonCents: sumCents(getGapBefore(seasonYear, months)),
  };
}

function projectCost(
  season: Period,
  spentCents: number,
  {today, dailyRate, stockGrams}: Pace,
  latestPurchase: Purchase | null,
): Projection {
  if (today > season.lastDay) {
    return {status: 'finished'};
  }
  if (today < season.firstDay) {
    return {status: 'notStarted'};
  }
  if (!dailyRate) {
    return {status: 'noDailyRate'};
  }
  if (!latestPurchase) {
    return {status: 'noPrice'};
  }
  const remainingDays = season.lastDay - today;
  const remainingGrams = (dailyRate.grams * remainingDays) / dailyRate.dayCount;
  const storedGrams = Math.min(Math.max(stockGrams, 0), remainingGrams);
  const remainingCents = getCostCents(remainingGrams, latestPurchase);
  return {
    status: 'projected',
    gramsPerDay: dailyRate.grams / dailyRate.dayCount,
    remainingDays,
    remainingGrams,
    storedGrams,
    centsPerKg: getCostCents(toGrams(1), latestPurchase),
    remainingCents,
    projectedCents: spentCents + remainingCents,
    storedCents: getCostCents(storedGrams, latestPurchase),
    expectedCents:
      spentCents + getCostCents(remainingGrams - storedGrams, latestPurchase),
  };
}

export function calculateBudget(
  purchases: readonly Purchase[],
  seasonYear: number,
  settings: BudgetSettings,
  pace: Pace,
): Budget {
  const season = getSeason(seasonYear, settings);
  const spending = calculateSeasonSpending(purchases, seasonYear, settings);
  return {
    ...spending,
    gap: getGapBefore(seasonYear, settings),
    season,
    budgetCents: settings.annualBudget ? toCents(settings.annualBudget) : null,
    projection: projectCost(
      season,
      spending.spentCents,
      pace,
      findLatestPricedPurchase(purchases),
    ),
  };
}
