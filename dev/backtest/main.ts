import {readdirSync} from 'node:fs';
import path from 'node:path';
import {measureErrors, type ErrorPair, type Sample} from './measureErrors';
import {LOGGING_HABITS, readSeries, type LoggingHabit} from './series';

const HISTORIES = {
  '0': {min: 0, max: 0},
  '1': {min: 1, max: 1},
  '2+': {min: 2, max: Infinity},
};

function formatMeanErrors(pairs: ErrorPair[]): string {
  const [forecast = 0, dailyRate = 0] = (
    ['forecast', 'dailyRate'] as const
  ).map(key => pairs.reduce((sum, pair) => sum + pair[key], 0) / pairs.length);
  const ratio = (forecast / dailyRate).toFixed(2);
  return `${forecast.toFixed(1)} / ${dailyRate.toFixed(1)} = ${ratio}`;
}

function summarizeSamples(samples: Sample[]): Record<string, string | number> {
  const withinRangeCount = samples.filter(
    sample => sample.isWithinRange,
  ).length;
  return {
    forecasts: samples.length,
    'remaining kg': formatMeanErrors(samples.map(sample => sample.remainingKg)),
    'run-out days': formatMeanErrors(
      samples.flatMap(sample => sample.runOutDays),
    ),
    'within range': `${Math.round((100 * withinRangeCount) / samples.length)}%`,
  };
}

function runBacktest(directory: string): void {
  const allSeries = readdirSync(directory)
    .filter(fileName => fileName.endsWith('.csv'))
    .map(fileName => readSeries(path.join(directory, fileName)));
  const rows = (Object.keys(LOGGING_HABITS) as LoggingHabit[]).flatMap(habit =>
    Object.entries(HISTORIES).flatMap(([label, history]) => {
      const samples = allSeries.flatMap(series =>
        measureErrors(series, habit, history),
      );
      return samples.length === 0
        ? []
        : {log: habit, 'earlier seasons': label, ...summarizeSamples(samples)};
    }),
  );
  if (rows.length === 0) {
    throw new Error(
      `${directory} has no .csv file that covers 1 October to 30 April`,
    );
  }
  console.log('Mean absolute error: forecast / daily rate = ratio');
  console.table(rows);
}

const [directory] = process.argv.slice(2);
if (directory) {
  runBacktest(directory);
} else {
  console.error('Usage: npm run backtest -- DIRECTORY');
  process.exitCode = 2;
}
