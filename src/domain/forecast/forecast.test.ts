import {logSeason} from '@dev/backtest/series';
import {
  buildConsumption,
  buildDailyConsumptions,
} from '@dev/testing/recordBuilders';
import {parseIsoDate} from '../calendar';
import {DEFAULT_SEASON_MONTHS, getSeason} from '../season';
import {calculateForecast} from './forecast';

const TODAY = parseIsoDate('2027-01-11');
const SEASON_END = parseIsoDate('2027-04-30');
const BASE_RATE_KG = 40;

function getFactor(day, peakDate = '2027-01-15') {
  return Math.max(
    0.1,
    0.5 + Math.cos((2 * Math.PI * (day - parseIsoDate(peakDate))) / 365),
  );
}

function sumFactors(firstDay, lastDay, peakDate?) {
  let sum = 0;
  for (let day = firstDay; day <= lastDay; day++) {
    sum += getFactor(day, peakDate);
  }
  return sum;
}

/** Logs a season whose demand follows the seasonal curve exactly, up to today. */
function logWinter(
  seasonYear,
  {
    habit = 'daily',
    months = DEFAULT_SEASON_MONTHS,
    peakDate = '2027-01-15',
    scale = 1,
  } = {},
) {
  const season = getSeason(seasonYear, months);
  const series = new Map();
  for (let day = season.firstDay; day <= season.lastDay; day++) {
    series.set(day, scale * BASE_RATE_KG * getFactor(day, peakDate));
  }
  return logSeason(series, season, habit);
}

function forecastOn(
  today,
  consumptions,
  {months = DEFAULT_SEASON_MONTHS, stockKg = 0} = {},
) {
  const log = consumptions.filter(({day}) => day <= today);
  return calculateForecast(log, stockKg * 1000, months, today);
}

function expectDemand(forecast, expectedKg) {
  expect(
    Math.abs(forecast.remainingDemandGrams / 1000 / expectedKg - 1),
  ).toBeLessThan(0.03);
}

const EXPECTED_KG = BASE_RATE_KG * sumFactors(TODAY, SEASON_END);

test('scales the last 28 days by the seasonal factors', () => {
  const forecast = forecastOn(TODAY, buildDailyConsumptions(TODAY, 60));
  const expectedKg =
    (420 / sumFactors(TODAY - 27, TODAY)) * sumFactors(TODAY, SEASON_END);
  expect(forecast.remainingDemandGrams / 1000).toBeCloseTo(expectedKg);
});

test('counts an earlier season as half a season of evidence', () => {
  const forecast = forecastOn(TODAY, [
    ...buildDailyConsumptions('2026-04-30', 212, {bags: 2}),
    ...buildDailyConsumptions(TODAY, 103),
  ]);
  const baseRateKg =
    (420 + 0.5 * 6360) /
    (sumFactors(TODAY - 27, TODAY) +
      0.5 * sumFactors(SEASON_END - 211, SEASON_END));
  expect(forecast.remainingDemandGrams / 1000).toBeCloseTo(
    baseRateKg * sumFactors(TODAY, SEASON_END),
  );
});

test.each(['daily', 'weekly', 'monthly'])(
  'finds the demand from a %s log',
  habit => {
    expectDemand(forecastOn(TODAY, logWinter(2026, {habit})), EXPECTED_KG);
  },
);

test('runs out on the first day whose running demand exceeds stock', () => {
  const stockKg = BASE_RATE_KG * (sumFactors(TODAY, TODAY + 9) + 0.75);
  expect(forecastOn(TODAY, logWinter(2026), {stockKg}).runOutDay).toBe(
    TODAY + 10,
  );
});

test('has no run-out day when stock outlasts the season', () => {
  expect(
    forecastOn(TODAY, logWinter(2026), {stockKg: 2 * EXPECTED_KG}).runOutDay,
  ).toBeNull();
});

test('finds the demand in a first season begun in January', () => {
  const log = logWinter(2026).filter(({day}) => day > TODAY - 10);
  expectDemand(forecastOn(TODAY, log), EXPECTED_KG);
});

test.each([
  ['first', ({day}) => day < parseIsoDate('2026-01-15')],
  ['second', ({day}) => day >= parseIsoDate('2026-01-15')],
])(
  'is not pulled down by an earlier season logged in its %s half only',
  (_half, isLogged) => {
    expectDemand(
      forecastOn(TODAY, [
        ...logWinter(2025).filter(isLogged),
        ...logWinter(2026),
      ]),
      EXPECTED_KG,
    );
  },
);

test.each([
  ['ended five days ago', TODAY - 5],
  ['still lasts', TODAY],
])('is not pulled down by a month away that %s', (_label, lastDay) => {
  const log = logWinter(2026).filter(
    ({day}) => day <= lastDay - 30 || day > lastDay,
  );
  expectDemand(forecastOn(TODAY, log), EXPECTED_KG);
});

test('uses the five latest full seasons', () => {
  const log = [2019, 2020, 2021, 2022, 2023, 2024, 2025, 2026].flatMap(year =>
    logWinter(year, {scale: year < 2021 ? 2 : 1}),
  );
  expectDemand(forecastOn(TODAY, log), EXPECTED_KG);
});

test('peaks in July for a southern season', () => {
  const months = {seasonStartMonth: 4, seasonEndMonth: 10};
  const peakDate = '2027-07-15';
  const today = parseIsoDate('2027-05-15');
  expectDemand(
    forecastOn(today, logWinter(2027, {months, peakDate}), {months}),
    BASE_RATE_KG * sumFactors(today, parseIsoDate('2027-10-31'), peakDate),
  );
});

test('does not extend a month of summer use to a twelve-month season', () => {
  const months = {seasonStartMonth: 7, seasonEndMonth: 6};
  const today = parseIsoDate('2027-07-31');
  expect(
    forecastOn(today, buildDailyConsumptions(today, 31), {months}),
  ).toBeNull();
});

test('is absent after three entries on one day', () => {
  expect(
    forecastOn(
      TODAY,
      [TODAY, TODAY, TODAY].map(day => buildConsumption(day)),
    ),
  ).toBeNull();
});

test.each([
  [[2026], 0.36],
  [[2025, 2026], 0.3],
])('with the seasons %j has a spread of %d', (years, expected) => {
  expect(
    forecastOn(
      TODAY,
      years.flatMap(year => logWinter(year)),
    ).spread,
  ).toBe(expected);
});

describe('off season', () => {
  const SUMMER_DAY = parseIsoDate('2027-07-01');
  const SEASON_KG = BASE_RATE_KG * sumFactors(SEASON_END - 211, SEASON_END);

  test('expects the mean of earlier seasons', () => {
    const log = [
      ...logWinter(2025, {scale: 0.5}),
      ...logWinter(2026, {scale: 1.5}),
    ];
    expectDemand(forecastOn(SUMMER_DAY, log), SEASON_KG);
  });

  test('extends a first season begun in January to a whole one', () => {
    expectDemand(
      forecastOn(
        SUMMER_DAY,
        logWinter(2026).filter(({day}) => day > TODAY),
      ),
      SEASON_KG,
    );
  });
});
