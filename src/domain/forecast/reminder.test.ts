import {parseIsoDate} from '../calendar';
import {getEarliestRunOutDay, planReminder} from './reminder';

const TODAY = parseIsoDate('2027-01-11');
const NOW = Date.parse('2027-01-11T12:00');
const SHORTAGE = {
  runOutDay: TODAY + 20,
  seasonYear: 2026,
  latestPurchaseId: 'first',
};
const FIRED = {...SHORTAGE, time: Date.parse('2027-01-10T09:00')};

describe('planReminder', () => {
  test('plans for the morning that is the lead time before the run-out day', () => {
    expect(planReminder(SHORTAGE, 14, null, NOW).time).toBe(
      Date.parse('2027-01-17T09:00'),
    );
  });

  test('plans for the next morning if that day has passed', () => {
    expect(planReminder(SHORTAGE, 30, null, NOW).time).toBe(
      Date.parse('2027-01-12T09:00'),
    );
  });

  test('drops a planned reminder when the shortage ends', () => {
    expect(
      planReminder(null, 14, {...SHORTAGE, time: NOW + 1}, NOW),
    ).toBeNull();
  });

  test('does not fire again when mild weather delays the same shortage', () => {
    expect(planReminder(SHORTAGE, 14, FIRED, NOW)).toBe(FIRED);
  });

  test('does not fire again after a purchase too small to end the shortage', () => {
    expect(
      planReminder({...SHORTAGE, latestPurchaseId: 'second'}, 30, FIRED, NOW),
    ).toBe(FIRED);
  });

  test.each([
    ['a purchase that ends the shortage', {latestPurchaseId: 'second'}],
    ['a new season', {seasonYear: 2027}],
  ])('plans again after %s', (_label, changes) => {
    expect(
      planReminder({...SHORTAGE, ...changes}, 14, FIRED, NOW).time,
    ).toBeGreaterThan(NOW);
  });
});

test.each([
  [{status: 'estimated', day: 20, outlastsSeason: false}, 30, 20],
  [{status: 'estimated', day: 40, outlastsSeason: false}, 30, 30],
  [{status: 'estimated', day: 200, outlastsSeason: true}, 30, 30],
  [{status: 'estimated', day: 200, outlastsSeason: true}, null, null],
  [{status: 'outOfStock'}, 0, null],
])(
  'the earliest run-out day of %j and the forecast day %j is %j',
  (runOut, runOutDay, expected) => {
    expect(getEarliestRunOutDay(runOut, {runOutDay})).toBe(expected);
  },
);
