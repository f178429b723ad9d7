import account from './es/account.json';
import common from './es/common.json';
import entries from './es/entries.json';
import exportMessages from './es/export.json';
import forecast from './es/forecast.json';
import history from './es/history.json';
import importMessages from './es/import.json';
import settings from './es/settings.json';
import statistics from './es/statistics.json';
import stock from './es/stock.json';
import sync from './es/sync.json';
import validation from './es/validation.json';

export const es = {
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
