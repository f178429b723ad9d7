import type {Day} from '../calendar';
import {MIN_CONSUMPTION_COUNT, RATE_WINDOW_DAYS} from '../dailyRate';
import type {Consumption} from '../records';
import {getSeason, type SeasonMonths} from '../season';
import {
  readSeasonLog,
  sumUsages,
  type SeasonLog,
  type Usage,
} from './seasonLog';

/** Older winters describe a different house, stove or household. */
const MAX_EARLIER_SEASONS = 5;
/** Earlier winters count as half a season of evidence, so that one cold month moves the forecast without ruling it. */
const EARLIER_SEASONS_WEIGHT = 0.5;
/** The first and last month together are about 14% of a season, and a mild year may need no heating in them. */
const MIN_LOGGED_SHARE = 0.85;
/** A week covers the weekly rhythm of a household. */
const MIN_LOGGED_DAYS = 7;
/** A few days of autumn or a month of summer say too little about winter. */
const MIN_FACTOR_SUM = 5;

/** What a forecast is based on. */
export interface ForecastBasis {
  /** The logged days of the current season that count. */
  recentDayCount: number;
  /** Fully logged earlier seasons. */
  earlierSeasonCount: number;
  /** True if there was nothing but part of an earlier season. */
  usesPartialSeason: boolean;
}

export interface BaseRate {
  /** Grams burned on a day whose seasonal factor is 1. */
  grams: number;
  basis: ForecastBasis;
}

/** Returns the logs of the seasons before `seasonYear`, newest first, until enough are fully logged. */
function readEarlierLogs(
  consumptions: readonly Consumption[],
  seasonYear: number,
  months: SeasonMonths,
): SeasonLog[] {
  const firstLoggedDay = consumptions[0]?.day ?? Infinity;
  const logs: SeasonLog[] = [];
  let fullyLoggedCount = 0;
  let season = getSeason(seasonYear - 1, months);
  while (
    season.lastDay >= firstLoggedDay &&
    fullyLoggedCount < MAX_EARLIER_SEASONS
  ) {
    const log = readSeasonLog(consumptions, season, season.lastDay);
    logs.push(log);
    fullyLoggedCount += isFullyLogged(log) ? 1 : 0;
    season = getSeason(season.seasonYear - 1, months);
  }
  return logs;
}

function isFullyLogged(log: SeasonLog): boolean {
  return sumUsages(log.intervals).factorSum >= MIN_LOGGED_SHARE * log.factorSum;
}

function isSufficient(usage: Usage): boolean {
  return usage.dayCount >= MIN_LOGGED_DAYS && usage.factorSum >= MIN_FACTOR_SUM;
}

/** Sums the latest intervals until they span the rate window. */
function getRecentUsage(log: SeasonLog): Usage {
  let usage = sumUsages([]);
  for (const interval of [...log.intervals].reverse()) {
    if (usage.dayCount >= RATE_WINDOW_DAYS && isSufficient(usage)) {
      break;
    }
    usage = sumUsages([usage, interval]);
  }
  return usage;
}

/** Returns null with too little data. */
export function estimateBaseRate(
  consumptions: readonly Consumption[],
  seasonYear: number,
  months: SeasonMonths,
  today: Day,
): BaseRate | null {
  if (consumptions.length < MIN_CONSUMPTION_COUNT) {
    return null;
  }
  const log = readSeasonLog(consumptions, getSeason(seasonYear, months), today);
  const recent = getRecentUsage(log);
  const earlierLogs = readEarlierLogs(consumptions, seasonYear, months);
  const fullLogs = earlierLogs.filter(isFullyLogged);
  const basis = {
    recentDayCount: recent.dayCount,
    earlierSeasonCount: fullLogs.length,
    usesPartialSeason: false,
  };

  if (fullLogs.length > 0) {
    const meanSeasonGrams =
      fullLogs.reduce((sum, {totalGrams}) => sum + totalGrams, 0) /
      fullLogs.length;
    const grams =
      (recent.grams + EARLIER_SEASONS_WEIGHT * meanSeasonGrams) /
      (recent.factorSum + EARLIER_SEASONS_WEIGHT * log.factorSum);
    return {grams, basis};
  }
  if (isSufficient(recent)) {
    return {grams: recent.grams / recent.factorSum, basis};
  }
  const partial = sumUsages(earlierLogs.flatMap(({intervals}) => intervals));
  return isSufficient(partial)
    ? {
        grams: partial.grams / partial.factorSum,
        basis: {...basis, recentDayCount: 0, usesPartialSeason: true},
      }
    : null;
}
