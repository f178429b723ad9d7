import {readFileSync} from 'node:fs';
import {buildConsumption, STANDARD_BAG} from '@dev/testing/recordBuilders';
import {getLastDay, getMonth, parseIsoDate, type Day} from '@domain/calendar';
import type {Consumption} from '@domain/records';
import {DEFAULT_SEASON_MONTHS, getPeriod, type Period} from '@domain/season';
import Papa from 'papaparse';
import {z} from 'zod';

/** Kilograms burned on each day. */
export type Series = Map<Day, number>;

/** For each logging habit, whether the household writes an entry on `day`. */
export const LOGGING_HABITS = {
  daily: (): boolean => true,
  weekly: (day: Day): boolean => day % 7 === 0,
  monthly: (day: Day): boolean => day === getLastDay(getMonth(day)),
};
export type LoggingHabit = keyof typeof LOGGING_HABITS;

const rowsSchema = z.array(
  z.object({date: z.iso.date(), kg: z.number().nonnegative()}),
);

export function readSeries(filePath: string): Series {
  const {data} = Papa.parse(readFileSync(filePath, 'utf8'), {
    header: true,
    dynamicTyping: {kg: true},
    skipEmptyLines: true,
  });
  const {data: rows, error} = rowsSchema.safeParse(data);
  if (error) {
    throw new Error(
      `${filePath} must have the columns date (YYYY-MM-DD) and kg: ${error.issues[0]?.path.join('.')}`,
    );
  }
  return new Map(rows.map(({date, kg}) => [parseIsoDate(date), kg]));
}

/** Lists the October to April seasons whose first and last day are in `series`. */
export function listCompleteSeasons(series: Series): Period[] {
  return [...series.keys()]
    .sort((first, second) => first - second)
    .flatMap(day => {
      const period = getPeriod(day, DEFAULT_SEASON_MONTHS);
      const isSeasonStart = period.kind === 'season' && period.firstDay === day;
      return isSeasonStart && series.has(period.lastDay) ? [period] : [];
    });
}

/** Turns a season's daily kilograms into entries of whole bags. */
export function logSeason(
  series: Series,
  season: Period,
  habit: LoggingHabit,
): Consumption[] {
  const consumptions: Consumption[] = [];
  let unloggedKg = 0;
  for (let day = season.firstDay; day <= season.lastDay; day++) {
    unloggedKg += series.get(day) ?? 0;
    const bags = Math.floor(unloggedKg / STANDARD_BAG.weightKg);
    if (bags > 0 && (LOGGING_HABITS[habit](day) || day === season.lastDay)) {
      consumptions.push(buildConsumption(day, {bags}));
      unloggedKg -= bags * STANDARD_BAG.weightKg;
    }
  }
  return consumptions;
}

export function sumKg(series: Series, firstDay: Day, lastDay: Day): number {
  let sum = 0;
  for (let day = firstDay; day <= lastDay; day++) {
    sum += series.get(day) ?? 0;
  }
  return sum;
}
