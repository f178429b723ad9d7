import {parseIsoDate} from '@domain/calendar';
import {filterByKind, sliceEntries} from '@domain/entries';
import {getEntryRange} from '@domain/exportRange';
import type {Entry} from '@domain/records';
import {createPdf} from '@files/pdf/createPdf';
import {createFormatter, type FormatterSettings} from '@i18n/formatter';
import {createFakeServices} from '../fakes/createFakeServices';
import {readPdf} from './readPdf';
import {buildLocation, CELLAR, GARAGE, STANDARD_BAG} from './recordBuilders';

const {readFont} = createFakeServices().files;

export const BARN = buildLocation({name: 'The old barn behind the house'});

interface ReportOptions extends Partial<FormatterSettings> {
  dates?: [string, string];
  onProgress?: (progress: number) => void;
  signal?: AbortSignal;
}

/** Creates the PDF of `entries`, and resolves to the text lines of each page. */
export async function readReport(
  entries: Entry[],
  {dates, onProgress, signal, ...settings}: ReportOptions = {},
): Promise<string[][]> {
  const range = dates
    ? {firstDay: parseIsoDate(dates[0]), lastDay: parseIsoDate(dates[1])}
    : getEntryRange(entries, 0);
  const formatter = createFormatter({
    language: 'en',
    deviceLanguageTags: ['en-GB'],
    uses24HourClock: true,
    currency: 'EUR',
    weightUnit: 'kg',
    ...settings,
  });
  const content = {
    entries: sliceEntries(entries, range),
    ledger: {
      purchases: filterByKind(entries, 'purchase'),
      consumptions: filterByKind(entries, 'consumption'),
    },
    bagTypes: [STANDARD_BAG],
    locations: [GARAGE, CELLAR, BARN],
    email: 'home@example.com',
    range,
    rangeTitle: 'Season 2026–27',
    creationTime: new Date(2027, 0, 11, 12).getTime(),
  };
  return readPdf(
    await createPdf(content, {formatter, readFont, onProgress, signal}),
  );
}

export async function readReportLines(
  entries: Entry[],
  options?: ReportOptions,
): Promise<string[]> {
  return (await readReport(entries, options)).flat();
}
