import {buildConsumption, buildPurchase} from '@dev/testing/recordBuilders';
import {setTimeZone} from '@dev/testing/setTimeZone';
import {formatIsoDate, parseIsoDate} from './calendar';
import {
  DEFAULT_SEASON_MONTHS,
  formatYears,
  getPeriod,
  listSeasonMonths,
} from './season';

function findPeriod(date, seasonStartMonth, seasonEndMonth) {
  return getPeriod(parseIsoDate(date), {seasonStartMonth, seasonEndMonth});
}

test.each([
  ['Europe/Paris', '2026-10-01T00:30+02:00'],
  ['America/New_York', '2027-04-30T23:30-04:00'],
])('in %s a consumption at %s is in season', (timeZone, at) => {
  setTimeZone(timeZone);
  const {day} = buildConsumption(0, {at: new Date(at).toISOString()});
  expect(getPeriod(day, DEFAULT_SEASON_MONTHS).kind).toBe('season');
});

test.each(['America/Los_Angeles', 'Pacific/Auckland'])(
  'a purchase dated 1 October stays on 1 October in %s',
  timeZone => {
    setTimeZone(timeZone);
    expect(formatIsoDate(buildPurchase('2026-10-01').day)).toBe('2026-10-01');
  },
);

test('29 February 2028 is in the November to February season 2027–28', () => {
  const period = findPeriod('2028-02-29', 11, 2);
  expect([period.kind, formatYears(period)]).toEqual(['season', '2027–28']);
});

test('a season within one year is labelled with that year', () => {
  expect(formatYears(findPeriod('2027-06-01', 5, 9))).toBe('2027');
});

test('a summer day is in the gap before the next season', () => {
  expect(findPeriod('2027-07-01', 10, 4)).toEqual({
    kind: 'gap',
    seasonYear: 2027,
    firstDay: parseIsoDate('2027-05-01'),
    lastDay: parseIsoDate('2027-09-30'),
  });
});

test('equal start and end months are a one-month season', () => {
  expect(findPeriod('2027-01-11', 1, 1)).toMatchObject({
    firstDay: parseIsoDate('2027-01-01'),
    lastDay: parseIsoDate('2027-01-31'),
  });
});

test.each(['2027-06-30', '2027-07-01'])(
  'a twelve-month season contains %s',
  date => {
    expect(findPeriod(date, 7, 6).kind).toBe('season');
  },
);

test.each([
  [11, 2, [11, 12, 1, 2]],
  [6, 8, [6, 7, 8]],
  [3, 3, [3]],
  [2, 1, [2, 3, 4, 5, 6, 7, 8, 9, 10, 11, 12, 1]],
])(
  'lists the months from %i to %i',
  (seasonStartMonth, seasonEndMonth, expected) => {
    expect(listSeasonMonths({seasonStartMonth, seasonEndMonth})).toEqual(
      expected,
    );
  },
);
