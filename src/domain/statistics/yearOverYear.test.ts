import {buildConsumption} from '@dev/testing/recordBuilders';
import {formatIsoDate, parseIsoDate} from '../calendar';
import {DEFAULT_SEASON_MONTHS} from '../season';
import {compareToPreviousSeason, listSeasonCurves} from './yearOverYear';

/** Builds the arguments for a ledger with one 15 kg bag burned on each of `dates`. */
function buildArguments(dates: string[], seasonYear: number, today: string) {
  return [
    {purchases: [], consumptions: dates.map(date => buildConsumption(date))},
    seasonYear,
    DEFAULT_SEASON_MONTHS,
    parseIsoDate(today),
  ] as const;
}

describe('listSeasonCurves', () => {
  function listGrams(dates: string[], today: string) {
    return listSeasonCurves(...buildArguments(dates, 2026, today)).map(curve =>
      curve.months.map(({grams}) => grams),
    );
  }

  it('leaves future months blank', () => {
    expect(listGrams(['2026-10-05', '2026-11-05'], '2026-11-20')).toEqual([
      [15_000, 15_000, null, null, null, null, null],
    ]);
  });

  it('leaves months before the first consumption blank, and later unused months at zero', () => {
    expect(listGrams(['2026-12-05', '2027-02-05'], '2027-06-01')).toEqual([
      [null, null, 15_000, 0, 15_000, 0, 0],
    ]);
  });

  it('lists the five latest seasons, newest first', () => {
    const dates = [2020, 2021, 2022, 2023, 2024, 2025, 2026].map(
      year => `${year}-12-01`,
    );
    const curves = listSeasonCurves(
      ...buildArguments(dates, 2026, '2027-01-11'),
    );
    expect(curves.map(({season}) => season.seasonYear)).toEqual([
      2026, 2025, 2024, 2023, 2022,
    ]);
  });

  it('omits a season without consumption', () => {
    expect(listGrams(['2024-12-01', '2026-12-01'], '2027-01-11')).toHaveLength(
      2,
    );
  });
});

describe('compareToPreviousSeason', () => {
  const DATES = ['2025-10-01', '2026-01-11', '2026-01-12', '2026-12-01'];

  it('stops at the same date of the previous season', () => {
    expect(
      compareToPreviousSeason(...buildArguments(DATES, 2026, '2027-01-11')),
    ).toMatchObject({isToDate: true, changeRatio: -0.5});
  });

  it('compares whole seasons once the season has ended', () => {
    expect(
      compareToPreviousSeason(...buildArguments(DATES, 2026, '2027-05-01')),
    ).toMatchObject({isToDate: false, previous: {grams: 45_000}});
  });

  it('compares 29 February to 28 February', () => {
    const comparison = compareToPreviousSeason(
      ...buildArguments(['2026-12-01', '2027-12-01'], 2027, '2028-02-29'),
    );
    expect(formatIsoDate(comparison!.previous.lastDay)).toBe('2027-02-28');
  });

  it('is null when the previous season has no consumption by that date', () => {
    expect(
      compareToPreviousSeason(
        ...buildArguments(['2026-02-01', '2026-12-01'], 2026, '2027-01-11'),
      ),
    ).toBeNull();
  });
});
