import {buildConsumption} from '@dev/testing/recordBuilders';
import {parseIsoDate} from './calendar';
import {getEntryRange, getLatestSeason} from './exportRange';
import {DEFAULT_SEASON_MONTHS} from './season';

it.each([
  ['2027-04-30', 2026],
  ['2027-05-01', 2026],
  ['2027-09-30', 2026],
  ['2027-10-01', 2027],
])('on %s the latest season is the one from %i', (date, seasonYear) => {
  expect(
    getLatestSeason(parseIsoDate(date), DEFAULT_SEASON_MONTHS),
  ).toMatchObject({kind: 'season', seasonYear});
});

it('spans the entries, including one that is dated tomorrow', () => {
  const entries = [buildConsumption(100), buildConsumption(201)];

  expect(getEntryRange(entries, 200)).toEqual({firstDay: 100, lastDay: 201});
});

it('spans only today without entries', () => {
  expect(getEntryRange([], 200)).toEqual({firstDay: 200, lastDay: 200});
});
