import type {DayRange} from '@domain/calendar';
import type {Household} from '@domain/household';
import type {Ledger} from '@domain/statistics/totals';
import type {Formatter} from '@i18n/formatter';
import type {TFunction} from 'i18next';
import type {Canvas} from './Canvas';

/** `entries` are those in `range`, at least one. The other records are all of the household's. */
export interface ReportContent extends Pick<
  Household,
  'entries' | 'bagTypes' | 'locations'
> {
  ledger: Ledger;
  email: string;
  range: DayRange;
  /** Such as "Season 2026–27". */
  rangeTitle: string;
  /** Milliseconds since the Unix epoch. */
  creationTime: number;
}

/** What every part of the report is drawn with. */
export interface ReportContext {
  canvas: Canvas;
  content: ReportContent;
  formatter: Formatter;
  t: TFunction<'export'>;
}
