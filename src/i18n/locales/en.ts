import account from './en/account.json';
import common from './en/common.json';
import entries from './en/entries.json';
import exportMessages from './en/export.json';
import forecast from './en/forecast.json';
import history from './en/history.json';
import importMessages from './en/import.json';
import settings from './en/settings.json';
import statistics from './en/statistics.json';
import stock from './en/stock.json';
import sync from './en/sync.json';
import validation from './en/validation.json';

export const en = {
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
