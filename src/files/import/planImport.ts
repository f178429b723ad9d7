import type {Day, DayRange} from '@domain/calendar';
import {listLocationIds} from '@domain/entries';
import type {Household} from '@domain/household';
import type {EntryFields} from '@domain/records';
import {calculateStock, type Stock} from '@domain/stock';
import type {RecordDraft} from '@domain/versions';
import type {Formatter} from '@i18n/formatter';
import {getCell, hasColumn} from './columns';
import {forEachBatch} from './forEachBatch';
import {CellReader} from './CellReader';
import {createDuplicateMatcher} from './createDuplicateMatcher';
import {createEntryBuilder} from './createEntryBuilder';
import {createRowReader, type RowEntry} from './createRowReader';
import {splitDateTime} from './dateCell';
import {RowError, type LineError} from './errors';
import {
  getFallbackItems,
  ImportCatalog,
  type BagTypeDraft,
  type LocationDraft,
} from './ImportCatalog';
import {listIgnoredBagColumns} from './matchColumns';
import type {ImportSettings, ProgressListener, Sheet} from './types';

export interface ImportContext {
  household: Household;
  today: Day;
  formatter: Pick<Formatter, 'weightUnit' | 'formatWeight'>;
}

export interface ImportPlan {
  /** The entries to add, oldest first. */
  entries: EntryFields[];
  /** Null if there are no `entries`. */
  dayRange: DayRange | null;
  newLocations: LocationDraft[];
  newBagTypes: BagTypeDraft[];
  /** Entries that the household already has. */
  duplicateCount: number;
  /** Added purchases for which the file has no price. They are stored as free. */
  unpricedPurchaseCount: number;
  /** Headings, totals and days without bags. */
  skippedLines: number[];
  ignoredBagColumns: string[];
  errors: LineError[];
  /** The household's stock after the import. */
  stock: Stock;
}

/** Calls `processItem` on each item, and collects its `RowError`s. */
async function processLines<Item extends {line: number}>(
  items: readonly Item[],
  processItem: (item: Item) => void,
  onProgress: ProgressListener,
): Promise<LineError[]> {
  const errors: LineError[] = [];
  function processLine(item: Item): void {
    try {
      processItem(item);
    } catch (error) {
      if (!(error instanceof RowError)) {
        throw error;
      }
      errors.push({...error.problem, line: item.line});
    }
  }
  await forEachBatch(items, batch => batch.forEach(processLine), onProgress);
  return errors;
}

/** Sorts by day, keeping the file's order within a day. Grouping is linear, and faster on Hermes than a sort. */
function sortByDay(rows: readonly RowEntry[]): RowEntry[] {
  const rowsByDay = new Map<Day, RowEntry[]>();
  for (const row of rows) {
    const rowsOfDay = rowsByDay.get(row.day) ?? [];
    rowsOfDay.push(row);
    rowsByDay.set(row.day, rowsOfDay);
  }
  return [...rowsByDay.keys()]
    .sort((first, second) => first - second)
    .flatMap(day => rowsByDay.get(day) ?? []);
}

function hasTimes({rows}: Sheet, {mapping}: ImportSettings): boolean {
  return (
    hasColumn(mapping, 'time') ||
    rows.some(({cells}) => splitDateTime(getCell(cells, mapping.date))[1])
  );
}

/** Works out what importing the sheet would add. It stores nothing. */
export async function planImport(
  sheet: Sheet,
  settings: ImportSettings,
  {household, today, formatter}: ImportContext,
  onProgress: ProgressListener,
): Promise<ImportPlan> {
  const cellReader = new CellReader(sheet.header, settings, {
    today,
    weightUnit: formatter.weightUnit,
  });
  const readRow = createRowReader(sheet, settings, cellReader);
  const rows: RowEntry[] = [];
  const skippedLines: number[] = [];
  const readErrors = await processLines(
    sheet.rows,
    row => {
      const rowEntries = readRow(row);
      rows.push(...rowEntries);
      if (rowEntries.length === 0) {
        skippedLines.push(row.line);
      }
    },
    fraction => onProgress(fraction / 2),
  );

  const catalog = new ImportCatalog(household, formatter.formatWeight);
  const buildEntry = createEntryBuilder(
    rows,
    catalog,
    getFallbackItems(household, settings),
  );
  const matchDuplicate = createDuplicateMatcher(household.entries, settings, {
    keysById: catalog.keysById,
    hasTimes: hasTimes(sheet, settings),
  });
  const entries: EntryFields[] = [];
  const addedRows: RowEntry[] = [];
  const usedIds = new Set<string>();
  const buildErrors = await processLines(
    sortByDay(rows),
    row => {
      const entry = buildEntry(row);
      if (!matchDuplicate(entry, row.time)) {
        entries.push(entry);
        addedRows.push(row);
        usedIds.add(entry.bagTypeId);
        listLocationIds(entry).forEach(id => usedIds.add(id));
      }
    },
    fraction => onProgress((1 + fraction) / 2),
  );

  const [firstRow] = addedRows;
  const lastRow = addedRows.at(-1);
  return {
    entries,
    dayRange:
      firstRow && lastRow
        ? {firstDay: firstRow.day, lastDay: lastRow.day}
        : null,
    newLocations: catalog.newLocations.filter(({id}) => usedIds.has(id)),
    newBagTypes: catalog.newBagTypes.filter(({id}) => usedIds.has(id)),
    duplicateCount: rows.length - entries.length - buildErrors.length,
    unpricedPurchaseCount: addedRows.filter(
      row =>
        row.kind === 'purchase' && (row.totalPrice ?? row.bagPrice) === null,
    ).length,
    skippedLines,
    ignoredBagColumns: listIgnoredBagColumns(sheet, settings.mapping),
    errors: readErrors
      .concat(buildErrors)
      .sort((first, second) => first.line - second.line),
    stock: calculateStock(entries.concat(household.entries)),
  };
}

/** Returns the records to save. Ascending `createdAt` values up to `time` keep the file's order within a day. */
export function listDrafts(plan: ImportPlan, time: number): RecordDraft[] {
  const drafts = [...plan.newLocations, ...plan.newBagTypes, ...plan.entries];
  return drafts.map((draft, index) =>
    'at' in draft
      ? draft
      : {
          ...draft,
          createdAt: new Date(time - drafts.length + index).toISOString(),
        },
  );
}
