import {matchesMostCells, isRunningTotal, matchesRole} from './columnContent';
import {getCell, hasColumn, hasKindColumn, setColumnRole} from './columns';
import {isDate} from './dateCell';
import {isQuantityName, listHeaderRoles} from './headerRoles';
import {parseKind} from './keywords';
import {listUnits, parseAmount} from './numberCell';
import type {ColumnMapping, ColumnRole, Sheet} from './types';

interface Column {
  index: number;
  /** The roles that its name allows. */
  roles: ColumnRole[];
  priority: number;
}

function hasWeightUnit(name: string): boolean {
  return ['kg', 'lb'].includes(listUnits(name)[0] ?? '');
}

/** For one role, "Bags" is surer than "Number", and both are more exact than "Quantity (kg)". */
function getPriority(name: string): number {
  if (hasWeightUnit(name)) {
    return 0;
  }
  return listUnits(name).includes('bags') ? 2 : 1;
}

/** Names the columns that count bags but have no role, such as a second stove's. */
export function listIgnoredBagColumns(
  sheet: Sheet,
  mapping: ColumnMapping,
): string[] {
  const mappedIndexes = Object.values(mapping);
  return sheet.header.filter(
    (name, index) =>
      !mappedIndexes.includes(index) &&
      isQuantityName(name) &&
      !hasWeightUnit(name) &&
      matchesMostCells(sheet, index, cell => parseAmount(cell)),
  );
}

/** "Day" may hold weekdays, so the date column is the one that holds dates. */
function findDateColumn(sheet: Sheet, columns: Column[]): Column | undefined {
  const namedColumns = columns.filter(({roles}) => roles.includes('date'));
  return (
    [...namedColumns, ...columns].find(({index}) =>
      matchesMostCells(sheet, index, isDate),
    ) ?? namedColumns[0]
  );
}

function matchClearColumns(sheet: Sheet, columns: Column[]): ColumnMapping {
  const clearColumns = columns
    .filter(({roles}) => roles.length === 1)
    .sort(
      (first, second) =>
        second.priority - first.priority || first.index - second.index,
    );
  const mapping: ColumnMapping = {};
  for (const {index, roles} of clearColumns) {
    mapping[roles[0] as ColumnRole] ??= index;
  }
  const {totalPrice} = mapping;
  return totalPrice !== undefined && isRunningTotal(sheet, totalPrice, mapping)
    ? setColumnRole(mapping, totalPrice, null)
    : mapping;
}

/** A column of kinds may have any name, such as "Description". Unlike a note, it is filled on most rows. */
function findKindColumn(
  sheet: Sheet,
  columns: Column[],
  dateIndex: number,
): Column | undefined {
  return columns.find(
    ({index, roles}) =>
      roles.every(role => role === 'note') &&
      matchesMostCells(sheet, dateIndex, (_date, cells) =>
        parseKind(getCell(cells, index)),
      ),
  );
}

/** Beside "Burned", a "Bags" column holds the purchases if it is filled on other rows, and else the stock. */
function resolveBagsColumn(
  sheet: Sheet,
  mapping: ColumnMapping,
): ColumnMapping {
  const {kind, bags, purchasedBags, burnedBags} = mapping;
  const otherIndex = purchasedBags ?? burnedBags;
  if (kind !== undefined || bags === undefined || otherIndex === undefined) {
    return mapping;
  }
  const role = purchasedBags === undefined ? 'purchasedBags' : 'burnedBags';
  const isCounterpart =
    !hasColumn(mapping, role) &&
    !matchesMostCells(sheet, otherIndex, (_cell, cells) =>
      getCell(cells, bags),
    );
  return setColumnRole(mapping, bags, isCounterpart ? role : null);
}

/** Matches columns by name, and by content where the name is ambiguous or unknown. */
export function matchColumns(sheet: Sheet): ColumnMapping {
  const allColumns = sheet.header.map((name, index) => ({
    index,
    roles: listHeaderRoles(name),
    priority: getPriority(name),
  }));
  const dateColumn = findDateColumn(sheet, allColumns);
  const columns = allColumns.filter(
    column => column !== dateColumn && !column.roles.includes('date'),
  );
  let mapping = matchClearColumns(sheet, columns);

  for (const {index, roles} of columns.filter(
    column => column.roles.length > 1,
  )) {
    const role = roles.find(
      candidate =>
        !hasColumn(mapping, candidate) &&
        matchesRole(sheet, index, candidate, mapping),
    );
    mapping = setColumnRole(mapping, index, role ?? null);
  }
  if (dateColumn) {
    mapping = setColumnRole(mapping, dateColumn.index, 'date');
    const kindColumn =
      !hasKindColumn(mapping) &&
      findKindColumn(sheet, columns, dateColumn.index);
    mapping = kindColumn
      ? setColumnRole(mapping, kindColumn.index, 'kind')
      : mapping;
  }
  return resolveBagsColumn(sheet, mapping);
}
