import {buildConsumption, buildPurchase} from '@dev/testing/recordBuilders';
import {parseIsoDate} from './calendar';
import {getPeriodKey, listPeriods} from './periods';
import type {Entry} from './records';
import {DEFAULT_SEASON_MONTHS} from './season';

function listKeys(
  entries: Entry[],
  today: string,
  months = DEFAULT_SEASON_MONTHS,
) {
  return listPeriods(entries, parseIsoDate(today), months).map(getPeriodKey);
}

describe('listPeriods', () => {
  it('lists the current season when there are no entries', () => {
    expect(listKeys([], '2027-01-11')).toEqual(['season-2026']);
  });

  it('lists the current gap although it has no entries', () => {
    expect(listKeys([buildConsumption('2027-01-11')], '2027-07-01')).toEqual([
      'gap-2027',
      'season-2026',
    ]);
  });

  it('lists only the earlier periods that have entries, newest first', () => {
    const entries = [
      buildConsumption('2023-12-01'),
      buildPurchase('2026-07-15'),
    ];
    expect(listKeys(entries, '2027-01-11')).toEqual([
      'season-2026',
      'gap-2026',
      'season-2023',
    ]);
  });

  it('lists the period of an entry dated tomorrow', () => {
    expect(listKeys([buildPurchase('2026-10-01')], '2026-09-30')).toEqual([
      'season-2026',
      'gap-2026',
    ]);
  });

  it('lists no gap for twelve-month seasons', () => {
    const months = {seasonStartMonth: 7, seasonEndMonth: 6};
    const entries = [buildPurchase('2026-06-30'), buildPurchase('2026-07-01')];
    expect(listKeys(entries, '2027-01-11', months)).toEqual([
      'season-2026',
      'season-2025',
    ]);
  });
});
