import {setTimeZone} from '@dev/testing/setTimeZone';
import {
  formatIsoDate,
  getLocalDate,
  getLocalDay,
  parseIsoDate,
} from './calendar';

test('20 to 28 October 2026 is 8 days in Paris, across the clock change', () => {
  setTimeZone('Europe/Paris');
  const firstDay = getLocalDay(Date.parse('2026-10-20T00:00+02:00'));
  const lastDay = getLocalDay(Date.parse('2026-10-28T23:59+01:00'));
  expect(lastDay - firstDay).toBe(8);
});

test.each([
  ['America/Los_Angeles', '2026-09-30'],
  ['Pacific/Auckland', '2026-10-01'],
])('an instant falls on the local day in %s', (timeZone, expected) => {
  setTimeZone(timeZone);
  expect(formatIsoDate(getLocalDay(Date.parse('2026-10-01T02:00Z')))).toBe(
    expected,
  );
});

test('a day whose midnight is skipped by the clock change starts on that day', () => {
  setTimeZone('America/Santiago');
  const day = parseIsoDate('2026-09-06');
  expect(getLocalDay(getLocalDate(day).getTime())).toBe(day);
});
