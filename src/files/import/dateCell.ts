import {createMonth, getFirstDay, type Day} from '@domain/calendar';
import {foldText} from './foldText';
import type {DateOrder} from './types';

export interface TimeOfDay {
  secondsSinceMidnight: number;
  /** Null for local time. */
  utcOffsetMinutes: number | null;
}

/** The day that a date means in each order, or null where that day does not exist. */
export type DateReadings = Record<DateOrder, Day | null>;

const MONTH_PREFIXES = [
  /^(jan|gen|ene)/,
  /^(feb|fev)/,
  /^(mar|maer|mrz)/,
  /^(apr|avr|abr)/,
  /^ma[iyg]/,
  /^(jun|juin|giu)/,
  /^(jul|juil|lug)/,
  /^(aug|aou|ago)/,
  /^(sep|set)/,
  /^(oct|okt|ott)/,
  /^nov/,
  /^(dec|dez|dic)/,
];

/** Spreadsheets count days from 1899-12-30. */
const UNIX_EPOCH_SERIAL = 25_569;
const SERIAL_DATE = /^([34]\d{4})([.,]\d+)?$/;
const COMPACT_DATE = /^(20\d\d)(\d\d)(\d\d)$/;
/** A weekday or "at" may surround the digits. */
const NUMERIC_DATE =
  /^\D*(\d{4}|\d\d?)[-/. ] ?(\d\d?)[-/. ] ?(\d{4}|\d\d?)\D*$/;
const NUMERIC_MONTH = /^(20\d\d)[-/](\d\d?)$|^(\d\d?)[-/.](20\d\d)$/;
const TIME =
  /(\d{1,2})(?::|\s?h\s?)(\d\d)(?::(\d\d)(?:[.,]\d+)?)?\s*(?:([ap])\.?\s?m\.?|uhr)?\s*(z|utc|[+-]\d\d:?\d\d)?$/i;

function createDay(year: number, month: number, day: number): Day | null {
  const century = year < 70 ? 2000 : 1900;
  const calendarMonth = createMonth(year < 100 ? century + year : year, month);
  const result = getFirstDay(calendarMonth) + day - 1;
  const exists =
    month >= 1 &&
    month <= 12 &&
    day >= 1 &&
    result < getFirstDay(calendarMonth + 1);
  return exists ? result : null;
}

function createEqualReadings(day: Day | null): DateReadings {
  return {dayFirst: day, monthFirst: day};
}

function readThreeNumbers(numbers: number[]): DateReadings {
  const [first = 0, second = 0, third = 0] = numbers;
  return first > 999
    ? createEqualReadings(createDay(first, second, third))
    : {
        dayFirst: createDay(third, second, first),
        monthFirst: createDay(third, first, second),
      };
}

/** Takes the last match, because "mar" before a date is Tuesday in three languages. */
function findMonthOfYear(words: string[]): number | undefined {
  return words
    .map(word => MONTH_PREFIXES.findIndex(prefix => prefix.test(word)) + 1)
    .filter(month => month > 0)
    .at(-1);
}

function readSpelledDate(text: string): DateReadings | null {
  const month = findMonthOfYear(foldText(text).match(/[a-z]+/g) ?? []);
  const numbers = (text.match(/\d+/g) ?? []).map(Number);
  const year = numbers.find(number => number > 999) ?? numbers[1];
  if (!month || year === undefined || numbers.length > 2) {
    return null;
  }
  const [day = 1] = numbers.filter(
    (_, index) => index !== numbers.indexOf(year),
  );
  return createEqualReadings(createDay(year, month, day));
}

/** Parses a date that has no time. A month alone means its first day. */
export function parseDate(text: string): DateReadings | null {
  const numbers = NUMERIC_DATE.exec(text) ?? COMPACT_DATE.exec(text);
  if (numbers) {
    return readThreeNumbers(numbers.slice(1).map(Number));
  }
  const month = NUMERIC_MONTH.exec(text);
  if (month) {
    return createEqualReadings(
      createDay(Number(month[1] ?? month[4]), Number(month[2] ?? month[3]), 1),
    );
  }
  const serial = SERIAL_DATE.exec(text)?.[1];
  return serial
    ? createEqualReadings(Number(serial) - UNIX_EPOCH_SERIAL)
    : readSpelledDate(text);
}

/** Splits "2026-10-31T08:00" into its date and time. The time is empty if there is none. */
export function splitDateTime(cell: string): [date: string, time: string] {
  const index = /[:h]/.test(cell) ? cell.search(TIME) : -1;
  return index < 0
    ? [cell, '']
    : [cell.slice(0, index).replace(/[T\s,]+$/, ''), cell.slice(index)];
}

export function isDate(cell: string): boolean {
  return parseDate(splitDateTime(cell)[0]) !== null;
}

function parseUtcOffset(zone: string): number {
  const digits = zone.replace(/\D/g, '');
  const minutes = Number(digits.slice(0, 2)) * 60 + Number(digits.slice(2));
  return zone.startsWith('-') ? -minutes : minutes;
}

export function parseTime(text: string): TimeOfDay | null {
  const match = TIME.exec(text.replace(/^(\d\d?) ?h$/i, '$1:00'));
  if (!match || match.index > 0) {
    return null;
  }
  const [, hours, minutes, seconds = 0, meridiem, zone] = match;
  const hour = meridiem
    ? (Number(hours) % 12) + (/p/i.test(meridiem) ? 12 : 0)
    : Number(hours);
  if (hour > 23 || Number(minutes) > 59 || Number(seconds) > 59) {
    return null;
  }
  return {
    secondsSinceMidnight: (hour * 60 + Number(minutes)) * 60 + Number(seconds),
    utcOffsetMinutes: zone ? parseUtcOffset(zone) : null,
  };
}
