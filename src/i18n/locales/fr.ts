import account from './fr/account.json';
import common from './fr/common.json';
import entries from './fr/entries.json';
import exportMessages from './fr/export.json';
import forecast from './fr/forecast.json';
import history from './fr/history.json';
import importMessages from './fr/import.json';
import settings from './fr/settings.json';
import statistics from './fr/statistics.json';
import stock from './fr/stock.json';
import sync from './fr/sync.json';
import validation from './fr/validation.json';

export const fr = {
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
