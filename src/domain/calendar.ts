/** A calendar date as days since 1970-01-01. It has no time zone, so subtraction counts calendar days. */
export type Day = number;

/** A calendar month as `year * 12 + (month of year - 1)`. */
export type Month = number;

/** Both ends are inclusive. */
export interface DayRange {
  firstDay: Day;
  lastDay: Day;
}

export const MONTHS_PER_YEAR = 12;
export const MONTHS_OF_YEAR = [1, 2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12];
const MILLISECONDS_PER_MINUTE = 60_000;
const MILLISECONDS_PER_DAY = 86_400_000;

/** Returns the day on which the instant `time` falls in the phone's time zone. */
export function getLocalDay(time: number): Day {
  const offset = new Date(time).getTimezoneOffset() * MILLISECONDS_PER_MINUTE;
  return Math.floor((time - offset) / MILLISECONDS_PER_DAY);
}

/** Returns the instant at `hour` o'clock on `day` in the phone's time zone. */
export function getLocalDate(day: Day, hour = 0): Date {
  return new Date(1970, 0, 1 + day, hour);
}

/** Parses a `YYYY-MM-DD` date. */
export function parseIsoDate(isoDate: string): Day {
  return Date.parse(isoDate) / MILLISECONDS_PER_DAY;
}

/** Formats `day` as `YYYY-MM-DD`. */
export function formatIsoDate(day: Day): string {
  return new Date(day * MILLISECONDS_PER_DAY).toISOString().slice(0, 10);
}

/** `monthOfYear` is 1 for January. */
export function createMonth(year: number, monthOfYear: number): Month {
  return year * MONTHS_PER_YEAR + monthOfYear - 1;
}

export function getMonth(day: Day): Month {
  const date = new Date(day * MILLISECONDS_PER_DAY);
  return createMonth(date.getUTCFullYear(), date.getUTCMonth() + 1);
}

export function getYear(month: Month): number {
  return Math.floor(month / MONTHS_PER_YEAR);
}

/** Returns 1 for January. */
export function getMonthOfYear(month: Month): number {
  return (month % MONTHS_PER_YEAR) + 1;
}

export function getFirstDay(month: Month): Day {
  return (
    Date.UTC(getYear(month), getMonthOfYear(month) - 1) / MILLISECONDS_PER_DAY
  );
}

export function getLastDay(month: Month): Day {
  return getFirstDay(month + 1) - 1;
}

export function containsDay(range: DayRange, day: Day): boolean {
  return day >= range.firstDay && day <= range.lastDay;
}

/** Lists every month that `range` touches, oldest first. */
export function listMonths(range: DayRange): Month[] {
  const firstMonth = getMonth(range.firstDay);
  const monthCount = getMonth(range.lastDay) - firstMonth + 1;
  return Array.from({length: monthCount}, (_, index) => firstMonth + index);
}
