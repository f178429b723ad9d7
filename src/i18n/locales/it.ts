import account from './it/account.json';
import common from './it/common.json';
import entries from './it/entries.json';
import exportMessages from './it/export.json';
import forecast from './it/forecast.json';
import history from './it/history.json';
import importMessages from './it/import.json';
import settings from './it/settings.json';
import statistics from './it/statistics.json';
import stock from './it/stock.json';
import sync from './it/sync.json';
import validation from './it/validation.json';

export const it = {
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
