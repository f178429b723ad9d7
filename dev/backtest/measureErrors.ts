import {createMonth, getFirstDay, type Day} from '@domain/calendar';
import {calculateDailyRate, getGramsPerDay} from '@domain/dailyRate';
import {calculateForecast} from '@domain/forecast/forecast';
import type {Consumption} from '@domain/records';
import {DEFAULT_SEASON_MONTHS, type Period} from '@domain/season';
import {fromGrams, toGrams} from '@domain/units';
import {
  listCompleteSeasons,
  logSeason,
  sumKg,
  type LoggingHabit,
  type Series,
} from './series';

const STOCK_DURATIONS_DAYS = [30, 60, 90];
const NOVEMBER = 11;

/** Absolute errors of the daily rate and of the forecast for the same question. */
export interface ErrorPair {
  dailyRate: number;
  forecast: number;
}

export interface Sample {
  remainingKg: ErrorPair;
  runOutDays: ErrorPair[];
  isWithinRange: boolean;
}

/** The 1st and 15th of each month from November to March. */
function listForecastDays(season: Period): Day[] {
  const november = createMonth(season.seasonYear, NOVEMBER);
  return [0, 1, 2, 3, 4]
    .map(offset => getFirstDay(november + offset))
    .flatMap(day => [day, day + 14]);
}

/** Returns null unless both methods give an answer. */
function measureDay(
  series: Series,
  consumptions: readonly Consumption[],
  season: Period,
  today: Day,
): Sample | null {
  const log = consumptions.filter(({day}) => day < today);
  const rate = calculateDailyRate(log, today);
  const forecast = calculateForecast(log, 0, DEFAULT_SEASON_MONTHS, today);
  if (!rate || !forecast) {
    return null;
  }
  const {lastDay} = season;
  const actualKg = sumKg(series, today, lastDay);
  const forecastKg = fromGrams(forecast.remainingDemandGrams);
  const dailyRateKg = fromGrams(getGramsPerDay(rate)) * (lastDay - today + 1);

  const runOutDays = STOCK_DURATIONS_DAYS.map(dayCount => {
    const actualDay = Math.min(today + dayCount, lastDay);
    const grams = toGrams(sumKg(series, today, actualDay - 1));
    const dailyRateDay = today + Math.floor(grams / getGramsPerDay(rate));
    const forecastDay = calculateForecast(
      log,
      grams,
      DEFAULT_SEASON_MONTHS,
      today,
    )?.runOutDay;
    return {
      dailyRate: Math.abs(Math.min(dailyRateDay, lastDay) - actualDay),
      forecast: Math.abs((forecastDay ?? lastDay) - actualDay),
    };
  });
  return {
    remainingKg: {
      dailyRate: Math.abs(dailyRateKg - actualKg),
      forecast: Math.abs(forecastKg - actualKg),
    },
    runOutDays,
    isWithinRange: Math.abs(actualKg / forecastKg - 1) <= forecast.spread,
  };
}

/** Forecasts each season that has `history.min` earlier ones, from a log of at most `history.max` of them. */
export function measureErrors(
  series: Series,
  habit: LoggingHabit,
  history: {min: number; max: number},
): Sample[] {
  const seasons = listCompleteSeasons(series);
  const logs = seasons.map(season => logSeason(series, season, habit));
  return seasons.flatMap((season, index) => {
    if (index < history.min) {
      return [];
    }
    const log = logs.slice(Math.max(0, index - history.max), index + 1).flat();
    return listForecastDays(season).flatMap(
      day => measureDay(series, log, season, day) ?? [],
    );
  });
}
