import {getFirstDay, getMonth, type Day, type DayRange} from '../calendar';
import {sliceEntries} from '../entries';
import type {Entry} from '../records';
import {calculateStock} from '../stock';
import type {Forecast} from './forecast';

export interface CurvePoint {
  day: Day;
  /** Never below zero. */
  grams: number;
}

export interface StockCurve {
  /** The season, or off season from this month to the end of the next season. */
  range: DayRange;
  /** Ends today. */
  past: CurvePoint[];
  /** These three start today, and end with the season or on the day that stock runs out. */
  likely: CurvePoint[];
  mild: CurvePoint[];
  cold: CurvePoint[];
}

/** Works back from the current stock. An entry dated tomorrow counts for today, as it does in stock. */
function tracePastStock(
  entries: readonly Entry[],
  stockGrams: number,
  {firstDay, lastDay: today}: DayRange,
): CurvePoint[] {
  const points: CurvePoint[] = [];
  let grams = stockGrams;
  for (let day = today; day >= firstDay; day--) {
    points.push({day, grams: Math.max(grams, 0)});
    const lastDay = day === today ? Infinity : day;
    grams -= calculateStock(
      sliceEntries(entries, {firstDay: day, lastDay}),
    ).grams;
  }
  return points.reverse();
}

function projectStock(
  {range, cumulativeDemandGrams}: Forecast,
  demandScale: number,
  start: CurvePoint,
): CurvePoint[] {
  const points = [start];
  for (const [index, demandGrams] of cumulativeDemandGrams.entries()) {
    const grams = start.grams - demandScale * demandGrams;
    points.push({day: range.firstDay + index, grams: Math.max(grams, 0)});
    if (grams < 0) {
      break;
    }
  }
  return points;
}

export function calculateStockCurve(
  entries: readonly Entry[],
  stockGrams: number,
  forecast: Forecast,
  today: Day,
): StockCurve {
  const {season, spread} = forecast;
  const firstDay = Math.min(season.firstDay, getFirstDay(getMonth(today)));
  const firstLoggedDay = Math.min(entries[0]?.day ?? today, today);
  const start = {day: today, grams: Math.max(stockGrams, 0)};
  return {
    range: {firstDay, lastDay: season.lastDay},
    past: tracePastStock(entries, stockGrams, {
      firstDay: Math.max(firstDay, firstLoggedDay),
      lastDay: today,
    }),
    likely: projectStock(forecast, 1, start),
    mild: projectStock(forecast, 1 - spread, start),
    cold: projectStock(forecast, 1 + spread, start),
  };
}
