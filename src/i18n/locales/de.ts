import account from './de/account.json';
import common from './de/common.json';
import entries from './de/entries.json';
import exportMessages from './de/export.json';
import forecast from './de/forecast.json';
import history from './de/history.json';
import importMessages from './de/import.json';
import settings from './de/settings.json';
import statistics from './de/statistics.json';
import stock from './de/stock.json';
import sync from './de/sync.json';
import validation from './de/validation.json';

export const de = {
  account,
  common,
  entries,
  export: exportMessages,
  forecast,
  history,
  import: importMessages,
  settings,
  statistics,
  stock,
  sync,
  validation,
};
