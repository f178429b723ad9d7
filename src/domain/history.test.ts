import {
  buildAdjustment,
  buildConsumption,
  buildPurchase,
  buildTransfer,
  CELLAR,
} from '@dev/testing/recordBuilders';
import {parseIsoDate} from './calendar';
import {buildHistoryRows} from './history';
import {DEFAULT_SEASON_MONTHS, getSeason} from './season';

const NO_FILTER = {kind: null, locationId: null, range: null};
const purchase = buildPurchase('2026-07-01');
const adjustment = buildAdjustment('2026-10-01');
const transfer = buildTransfer('2026-10-02');
const garageConsumption = buildConsumption('2026-10-02', {bags: 1.5});
const cellarConsumption = buildConsumption('2026-10-02', {
  locationId: CELLAR.id,
});
const ENTRIES = [
  purchase,
  adjustment,
  transfer,
  garageConsumption,
  cellarConsumption,
];

function buildHeader(date, burnedGrams) {
  return {kind: 'dayHeader', day: parseIsoDate(date), burnedGrams};
}

function listMatches(filter) {
  return buildHistoryRows(ENTRIES, {...NO_FILTER, ...filter}).filter(
    row => row.kind !== 'dayHeader',
  );
}

it('groups entries by day, newest first, with the weight burned', () => {
  expect(buildHistoryRows(ENTRIES, NO_FILTER)).toEqual([
    buildHeader('2026-10-02', 37_500),
    cellarConsumption,
    garageConsumption,
    transfer,
    buildHeader('2026-10-01', 0),
    adjustment,
    buildHeader('2026-07-01', 0),
    purchase,
  ]);
});

it('omits the headers of days without a match', () => {
  expect(buildHistoryRows(ENTRIES, {...NO_FILTER, kind: 'purchase'})).toEqual([
    buildHeader('2026-07-01', 0),
    purchase,
  ]);
});

it('lists a move under its destination too', () => {
  expect(listMatches({locationId: CELLAR.id})).toEqual([
    cellarConsumption,
    transfer,
  ]);
});

it('filters by season', () => {
  const range = getSeason(2026, DEFAULT_SEASON_MONTHS);
  expect(listMatches({range})).toEqual(ENTRIES.slice(1).reverse());
});

it('combines filters', () => {
  expect(listMatches({kind: 'consumption', locationId: CELLAR.id})).toEqual([
    cellarConsumption,
  ]);
});
