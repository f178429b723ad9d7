import {formatIsoDate} from '@domain/calendar';
import {listLocationIds} from '@domain/entries';
import type {Household} from '@domain/household';
import type {Entry, Language} from '@domain/records';
import {fromGrams, getEntryGrams} from '@domain/units';
import type {Formatter} from '@i18n/formatter';
import {i18n} from '@i18n/i18n';
import Papa from 'papaparse';
import {createCatalogLabels} from './catalogLabels';
import {escapeFormula} from './formulaEscape';

/** `entries` are the ones to export. The bag types and locations are all of the household's. */
export type CsvContent = Pick<Household, 'entries' | 'bagTypes' | 'locations'>;

export type CsvFormat = Pick<
  Formatter,
  'language' | 'decimalSeparator' | 'currency'
>;

const COLUMNS = [
  'date',
  'time',
  'kind',
  'location',
  'toLocation',
  'bagType',
  'bags',
  'bagWeight',
  'totalWeight',
  'totalPrice',
  'supplier',
  'note',
  'bagTypeWeight',
] as const;

type Column = (typeof COLUMNS)[number];

/** Swiss spreadsheets expect semicolons too, although they use a decimal point. */
const SEMICOLON_LANGUAGES: Language[] = ['fr', 'it', 'de'];

function getDelimiter({language, decimalSeparator}: CsvFormat): string {
  return decimalSeparator === ',' || SEMICOLON_LANGUAGES.includes(language)
    ? ';'
    : ',';
}

function createHeader({language, currency}: CsvFormat): string[] {
  const t = i18n.getFixedT(language, 'import');
  const units: Partial<Record<Column, string>> = {
    bagWeight: 'kg',
    totalWeight: 'kg',
    bagTypeWeight: 'kg',
    totalPrice: currency,
  };
  return COLUMNS.map(column => {
    const name = t(`columns.${column}`);
    return units[column] ? `${name} (${units[column]})` : name;
  });
}

function createRows(content: CsvContent, format: CsvFormat): string[][] {
  const kindNames = i18n.getFixedT(format.language)('entryKinds', {
    returnObjects: true,
  });
  const locationLabels = createCatalogLabels(content.locations);
  const bagTypeLabels = createCatalogLabels(content.bagTypes);
  const bagTypeWeights = new Map(
    content.bagTypes.map(bagType => [bagType.id, bagType.weightKg]),
  );

  function formatNumber(value: number | string = ''): string {
    return String(value).replace('.', format.decimalSeparator);
  }

  function formatText(text: string | null | undefined): string {
    return text ? escapeFormula(text) : '';
  }

  function createCells(entry: Entry): Record<Column, string> {
    const purchase = entry.kind === 'purchase' ? entry : null;
    const [locationId = '', toLocationId = ''] = listLocationIds(entry);
    return {
      date: purchase?.date ?? formatIsoDate(entry.day),
      time: purchase ? '' : new Date(entry.time).toTimeString().slice(0, 8),
      kind: kindNames[entry.kind],
      location: formatText(locationLabels.get(locationId)),
      toLocation: formatText(locationLabels.get(toLocationId)),
      bagType: formatText(bagTypeLabels.get(entry.bagTypeId)),
      bags: formatNumber(entry.bags),
      bagWeight: formatNumber(entry.weightKgPerBag),
      totalWeight: formatNumber(fromGrams(Math.round(getEntryGrams(entry)))),
      totalPrice: formatNumber(purchase?.totalPrice.toFixed(2)),
      supplier: formatText(purchase?.supplier),
      note: formatText(entry.note),
      bagTypeWeight: formatNumber(bagTypeWeights.get(entry.bagTypeId)),
    };
  }

  return content.entries.map(entry => {
    const cells = createCells(entry);
    return COLUMNS.map(column => cells[column]);
  });
}

/** Returns the text of the CSV file, to be written as UTF-8. A `Formatter` serves as `format`. */
export function createCsv(content: CsvContent, format: CsvFormat): string {
  const text = Papa.unparse(
    [createHeader(format), ...createRows(content, format)],
    {delimiter: getDelimiter(format)},
  );
  // Without the byte-order mark, Excel reads the file as Windows-1252.
  return `${Papa.BYTE_ORDER_MARK}${text}\r\n`;
}
