import {
  buildConsumption,
  buildPurchase,
  buildTransfer,
  CELLAR,
  GARAGE,
  STANDARD_BAG,
} from '@dev/testing/recordBuilders';
import fc from 'fast-check';
import {
  formatIsoDate,
  getLocalDate,
  getLocalDay,
  parseIsoDate,
} from './calendar';
import {DEFAULT_SEASON_MONTHS} from './season';
import {createCountEntries, suggestFirstBurnDay} from './stockCount';

const TODAY = parseIsoDate('2027-01-11');
const TIME = getLocalDate(TODAY, 7).getTime();

describe('suggestFirstBurnDay', () => {
  function suggestDate(
    entries,
    locationId = GARAGE.id,
    months = DEFAULT_SEASON_MONTHS,
  ) {
    return formatIsoDate(
      suggestFirstBurnDay(
        entries,
        {locationId, bagTypeId: STANDARD_BAG.id},
        TODAY,
        months,
      ),
    );
  }

  it('is the day after the last consumption at that location', () => {
    const entries = [
      buildConsumption('2026-12-28'),
      buildConsumption('2027-01-05', {locationId: CELLAR.id}),
    ];
    expect(suggestDate(entries)).toBe('2026-12-29');
  });

  it('is today after a consumption today', () => {
    expect(suggestDate([buildConsumption(TODAY)])).toBe('2027-01-11');
  });

  it('is the day on which the first bags arrived if none was burned', () => {
    const entries = [buildPurchase('2026-11-01'), buildTransfer('2026-12-01')];
    expect(suggestDate(entries, CELLAR.id)).toBe('2026-12-01');
  });

  it('skips the summer after a consumption in the previous season', () => {
    expect(suggestDate([buildConsumption('2026-04-10')])).toBe('2026-10-01');
  });

  it('skips the summer after a summer purchase', () => {
    expect(suggestDate([buildPurchase('2026-07-10')])).toBe('2026-10-01');
  });

  it('continues from a consumption shortly before the season', () => {
    expect(suggestDate([buildConsumption('2026-09-25')])).toBe('2026-09-26');
  });

  it('skips nothing between twelve-month seasons', () => {
    const months = {seasonStartMonth: 1, seasonEndMonth: 12};
    const entries = [buildConsumption('2026-12-20')];
    expect(suggestDate(entries, GARAGE.id, months)).toBe('2026-12-21');
  });
});

describe('createCountEntries', () => {
  function createEntries(difference, firstBurnDay) {
    const count = {
      locationId: GARAGE.id,
      bagTypeId: STANDARD_BAG.id,
      weightKgPerBag: 15,
      note: null,
      difference,
      firstBurnDay,
    };
    return createCountEntries(count, TIME);
  }

  it('creates nothing when the records are right', () => {
    expect(createEntries(0, null)).toEqual([]);
  });

  it('corrects a surplus', () => {
    expect(createEntries(40, TODAY)).toMatchObject([
      {kind: 'adjustment', bags: 40},
    ]);
  });

  it('corrects a shortfall that was not burned', () => {
    expect(createEntries(-2.5, null)).toMatchObject([
      {kind: 'adjustment', bags: -2.5},
    ]);
  });

  it('logs one bag on each of 14 days for 14 burned bags', () => {
    const entries = createEntries(-14, TODAY - 13);
    expect(
      entries.map(({at, bags}) => [getLocalDay(Date.parse(at)), bags]),
    ).toEqual(Array.from({length: 14}, (_, index) => [TODAY - 13 + index, 1]));
  });

  it('spaces out fewer half bags than days', () => {
    const entries = createEntries(-1, TODAY - 9);
    expect(entries.map(({at}) => getLocalDay(Date.parse(at)))).toEqual([
      TODAY - 5,
      TODAY,
    ]);
  });

  it('splits a day that exceeds the limit of one consumption', () => {
    expect(createEntries(-250.5, TODAY).map(({bags}) => bags)).toEqual([
      100, 100, 50.5,
    ]);
  });

  it('spreads any shortfall into valid past entries that add up to it', () => {
    const halfBagCounts = fc.integer({min: 1, max: 4000});
    const dayOffsets = fc.integer({min: -200, max: 1});
    fc.assert(
      fc.property(halfBagCounts, dayOffsets, (halfBagCount, dayOffset) => {
        const entries = createEntries(-halfBagCount / 2, TODAY + dayOffset);
        const invalidEntries = entries.filter(
          ({at, bags}) =>
            Date.parse(at) > TIME || bags < 0.5 || bags > 100 || bags % 0.5,
        );
        expect(invalidEntries).toEqual([]);
        expect(entries.reduce((sum, {bags}) => sum + bags, 0)).toBe(
          halfBagCount / 2,
        );
      }),
      {seed: 1},
    );
  });
});
