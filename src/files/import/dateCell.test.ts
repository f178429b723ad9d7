import {parseIsoDate} from '@domain/calendar';
import {parseDate, parseTime, splitDateTime} from './dateCell';

it.each([
  '2026-09-14',
  '2026/9/14',
  '20260914',
  '14/09/2026',
  '14.09.26',
  '14. 9. 2026',
  '14-Sep-26',
  'Sep 14, 2026',
  'Monday, September 14th, 2026',
  'lun. 14 sept. 2026',
  'mar. 14 septembre 2026',
  'Mo, 14.09.2026',
  '14 settembre 2026',
  '14 de septiembre de 2026',
  '46279',
])('reads %s', text => {
  expect(parseDate(text)?.dayFirst).toBe(parseIsoDate('2026-09-14'));
});

it.each(['März 2026', '03/2026', '2026-03'])(
  'reads the month %s as its first day',
  text => {
    expect(parseDate(text)?.dayFirst).toBe(parseIsoDate('2026-03-01'));
  },
);

it('gives both readings of an ambiguous date', () => {
  expect(parseDate('03/12/2026')).toEqual({
    dayFirst: parseIsoDate('2026-12-03'),
    monthFirst: parseIsoDate('2026-03-12'),
  });
});

it.each(['2026-02-29', '31/04/2026', '2026-13-01', '0/1/2026'])(
  'gives no day for %s',
  text => {
    expect(parseDate(text)).toEqual({dayFirst: null, monthFirst: null});
  },
);

it.each([
  '',
  'soon',
  '14 Sep',
  '14/09',
  '130',
  '27.5',
  '2016.5',
  '1,016.60',
  '$1.016,60',
  'Winter 2025-2026',
  'Saison 2025/26',
])('does not take "%s" for a date', text => {
  expect(parseDate(text)).toBeNull();
});

it.each([
  ['2026-09-14T08:30:00.000Z', '2026-09-14', '08:30:00.000Z'],
  ['9/14/2026 8:30 PM', '9/14/2026', '8:30 PM'],
  ['14/09/2026 8h30', '14/09/2026', '8h30'],
  ['14 March 2026', '14 March 2026', ''],
])('splits %s', (cell, date, time) => {
  expect(splitDateTime(cell)).toEqual([date, time]);
});

it.each([
  ['08:30:15', 30_615, null],
  ['12:00 AM', 0, null],
  ['8:30 p.m.', 73_800, null],
  ['8h', 28_800, null],
  ['08:30Z', 30_600, 0],
  ['08:30-05:30', 30_600, -330],
])('reads the time %s', (text, secondsSinceMidnight, utcOffsetMinutes) => {
  expect(parseTime(text)).toEqual({secondsSinceMidnight, utcOffsetMinutes});
});

it.each(['25:00', '08:61', 'evening'])('does not take %s for a time', text => {
  expect(parseTime(text)).toBeNull();
});
