import {isDate} from './dateCell';
import {listHeaderRoles} from './headerRoles';
import {parseKind} from './keywords';
import {listUnits, parseAmount} from './numberCell';
import {isBlank} from './text';
import type {ColumnMapping, ColumnRole, Sheet} from './types';

const SAMPLE_SIZE = 100;

/** In euros, dollars, pounds or francs, a bag costs more than the first and one or two cost less than the second. */
const MIN_BAG_PRICE = 2;
const MAX_BAG_PRICE = 12;
const MAX_USUAL_BAG_WEIGHT = 50;

/** Returns the first rows that have a value in the column. */
export function sampleRows(sheet: Sheet, index: number): string[][] {
  const rows: string[][] = [];
  for (const {cells} of sheet.rows) {
    if (!isBlank(cells[index] ?? '') && rows.push(cells) === SAMPLE_SIZE) {
      break;
    }
  }
  return rows;
}

function isMostly(
  sheet: Sheet,
  index: number,
  predicate: (cell: string) => unknown,
): boolean {
  const rows = sampleRows(sheet, index);
  const matchCount = rows.filter(cells => predicate(cells[index] ?? '')).length;
  return matchCount > 0 && matchCount >= rows.length / 2;
}

/** Returns the column's numbers, each with the bag count of its row. */
function listValuesWithBags(
  sheet: Sheet,
  index: number,
  mapping: ColumnMapping,
): {value: number; bags: number}[] {
  const bagsIndexes = [mapping.purchasedBags, mapping.bags, mapping.burnedBags];
  return sampleRows(sheet, index).flatMap(cells => {
    const value = parseAmount(cells[index] ?? '')?.value;
    const bags = bagsIndexes
      .map(bagsIndex => parseAmount(cells[bagsIndex ?? -1] ?? '')?.value)
      .find(Boolean);
    return value && bags ? {value: Math.abs(value), bags: Math.abs(bags)} : [];
  });
}

/** A column named "Total" may be the stock, or the bags burned so far, in either row order. */
function isRunningTotal(
  sheet: Sheet,
  index: number,
  mapping: ColumnMapping,
): boolean {
  const pairs = listValuesWithBags(sheet, index, mapping);
  const stepCount = pairs.filter(({value, bags}, pairIndex) => {
    const previous = pairs[pairIndex - 1];
    return (
      previous &&
      [bags, previous.bags].includes(Math.abs(value - previous.value))
    );
  }).length;
  return stepCount > 0 && stepCount >= pairs.length / 2;
}

/** Whether the values of a column with an ambiguous name, such as "Price" or "Type", suit `role`. */
function suitsRole(
  sheet: Sheet,
  index: number,
  role: ColumnRole,
  mapping: ColumnMapping,
): boolean {
  const pairs = listValuesWithBags(sheet, index, mapping);
  switch (role) {
    case 'kind':
      return sampleRows(sheet, index).some(cells =>
        parseKind(cells[index] ?? ''),
      );
    case 'bags':
      return (
        (mapping.purchasedBags ?? mapping.burnedBags) === undefined &&
        isMostly(sheet, index, parseAmount)
      );
    case 'bagType':
      return !isMostly(sheet, index, parseAmount);
    case 'totalPrice':
      return (
        pairs.length === 0 ||
        (pairs.some(({value}) => value > MAX_BAG_PRICE) &&
          pairs.some(({value, bags}) => value / bags >= MIN_BAG_PRICE))
      );
    case 'totalWeight':
      return (
        pairs.some(({value}) => value > MAX_USUAL_BAG_WEIGHT) ||
        new Set(pairs.map(({value, bags}) => value / bags)).size <=
          Math.max(1, new Set(pairs.map(({value}) => value)).size - 1)
      );
    default:
      return true;
  }
}

/** Matches columns by name, and by content where the name is ambiguous or unknown. */
export function matchColumns(sheet: Sheet): ColumnMapping {
  const mapping: ColumnMapping = {};
  const columns = sheet.header.map((name, index) => ({
    index,
    roles: listHeaderRoles(name),
    isWeight: ['kg', 'lb'].includes(listUnits(name)[0] ?? ''),
  }));

  function assign(
    role: ColumnRole | undefined,
    index: number | undefined,
  ): void {
    if (
      role &&
      index !== undefined &&
      !Object.values(mapping).includes(index)
    ) {
      mapping[role] ??= index;
    }
  }

  // "Day" may hold weekdays, so a date column is one that holds dates.
  const namedDateColumns = columns.filter(({roles}) => roles[0] === 'date');
  const dateColumn = [...namedDateColumns, ...columns].find(({index}) =>
    isMostly(sheet, index, isDate),
  );
  assign('date', (dateColumn ?? namedDateColumns[0])?.index);

  // Of "Burned (kg)" and "Burned (bags)", the bags are exact.
  const clearColumns = columns.filter(({roles}) => roles.length === 1);
  for (const {index, roles} of [
    ...clearColumns.filter(column => !column.isWeight),
    ...clearColumns.filter(column => column.isWeight),
  ]) {
    assign(roles[0], index);
  }
  for (const {index, roles} of columns.filter(
    column => column.roles.length > 1,
  )) {
    const role = roles.find(
      candidate =>
        mapping[candidate] === undefined &&
        suitsRole(sheet, index, candidate, mapping),
    );
    assign(role, index);
  }
  const kindColumn = columns.find(
    ({index, roles}) => roles.length === 0 && isMostly(sheet, index, parseKind),
  );
  assign('kind', kindColumn?.index);
  const {totalPrice} = mapping;
  return totalPrice !== undefined && isRunningTotal(sheet, totalPrice, mapping)
    ? setColumnRole(mapping, totalPrice, null)
    : mapping;
}

/** Gives the column at `index` the role, which any other column loses. Null ignores the column. */
export function setColumnRole(
  mapping: ColumnMapping,
  index: number,
  role: ColumnRole | null,
): ColumnMapping {
  const otherColumns = Object.fromEntries(
    Object.entries(mapping).filter(([, otherIndex]) => otherIndex !== index),
  );
  return role ? {...otherColumns, [role]: index} : otherColumns;
}
