import type {Day} from '@domain/calendar';
import {MAX_LENGTHS} from '@domain/limits';
import type {EntryKind} from '@domain/records';
import type {CellReader, Quantity} from './CellReader';
import {hasColumn, QUANTITY_ROLES} from './columns';
import {splitDateTime} from './dateCell';
import {RowError} from './errors';
import {isSummaryLabel} from './keywords';
import type {ImportSettings, Sheet, SheetRow} from './types';

/** An entry as the file states it, before it is matched to the household. */
export interface RowEntry {
  line: number;
  kind: EntryKind;
  quantity: Quantity;
  day: Day;
  time: number;
  location: string | null;
  toLocation: string | null;
  bagType: string | null;
  bagGrams: number | null;
  bagTypeGrams: number | null;
  totalPrice: number | null;
  bagPrice: number | null;
  supplier: string | null;
  note: string | null;
}

type Movement = Pick<RowEntry, 'kind' | 'quantity'>;

export function isNegative(quantity: Quantity): boolean {
  return ('bags' in quantity ? quantity.bags : quantity.grams) < 0;
}

/** Returns a function that reads one row. It gives no entry for a heading, a total or a day without bags. */
export function createRowReader(
  sheet: Sheet,
  {mapping, kindRule}: ImportSettings,
  reader: CellReader,
): (row: SheetRow) => RowEntry[] {
  const minCellCount = sheet.rows.reduce(
    (count, {cells}) => Math.min(count, cells.length),
    Infinity,
  );
  const hasColumnPerKind = hasColumn(mapping, 'purchasedBags', 'burnedBags');

  function isHeadingOrTotal(cells: string[]): boolean {
    const [date] = splitDateTime(reader.getCell(cells, 'date'));
    if (reader.parseDate(date)) {
      // "Total October 2026" reads as a month.
      return /^\D/.test(date) && isSummaryLabel(date);
    }
    const hasEntryData =
      reader.parseKind(reader.getCell(cells, 'kind')) ||
      QUANTITY_ROLES.some(role => /\d/.test(reader.getCell(cells, role)));
    return !hasEntryData || cells.some(isSummaryLabel);
  }

  /** An unquoted "27,5" in a comma-separated file shifts every later cell. */
  function hasExtraCells(cells: string[]): boolean {
    return (
      cells.length > sheet.header.length &&
      (cells.length > minCellCount ||
        cells.slice(sheet.header.length).join('') !== '')
    );
  }

  function hasPrice(cells: string[]): boolean {
    return /[1-9]/.test(
      reader.getCell(cells, 'totalPrice') || reader.getCell(cells, 'bagPrice'),
    );
  }

  function inferKind(cells: string[], quantity: Quantity): EntryKind {
    switch (kindRule) {
      case undefined:
        throw new RowError({code: 'missing', role: 'kind'});
      case 'byPrice':
        return hasPrice(cells) ? 'purchase' : 'consumption';
      case 'bySign':
        return isNegative(quantity) ? 'consumption' : 'purchase';
      default:
        return kindRule;
    }
  }

  function readMovementsPerKind(cells: string[]): Movement[] {
    const purchased = reader.readQuantity(cells, 'purchasedBags');
    const burned = reader.readQuantity(cells, 'burnedBags');
    const isCorrection =
      reader.parseKind(reader.getCell(cells, 'kind')) === 'adjustment';
    const movements: Movement[] = [];
    if (purchased) {
      movements.push({
        kind: isCorrection ? 'adjustment' : 'purchase',
        quantity: purchased,
      });
    }
    if (burned) {
      movements.push({kind: 'consumption', quantity: burned});
    }
    return movements;
  }

  function readMovements(cells: string[]): Movement[] {
    const movements = hasColumnPerKind ? readMovementsPerKind(cells) : [];
    if (movements.length > 0) {
      return movements;
    }
    const hasBags = hasColumnPerKind || reader.getCell(cells, 'bags') !== '';
    const role = hasBags ? 'bags' : 'totalWeight';
    const quantity = reader.readQuantity(cells, role);
    return quantity
      ? [{kind: reader.readKind(cells) ?? inferKind(cells, quantity), quantity}]
      : [];
  }

  /** Tells an incomplete entry from a day on which nothing happened. */
  function lacksQuantity(cells: string[]): boolean {
    const hasQuantityCell = QUANTITY_ROLES.some(role =>
      reader.getCell(cells, role),
    );
    const hasKind = reader.getCell(cells, 'kind') !== '';
    return (
      (!hasQuantityCell && (hasKind || hasPrice(cells))) ||
      /[1-9]/.test(reader.getCell(cells, 'totalPrice'))
    );
  }

  function readBagGrams(
    cells: string[],
    quantity: Quantity,
    isOnlyMovement: boolean,
  ): number | null {
    if (hasColumn(mapping, 'bagWeight')) {
      return reader.readGrams(cells, 'bagWeight');
    }
    const totalGrams = isOnlyMovement && reader.readGrams(cells, 'totalWeight');
    return totalGrams && 'bags' in quantity
      ? Math.round(Math.abs(totalGrams / quantity.bags))
      : null;
  }

  return ({line, cells}) => {
    if (isHeadingOrTotal(cells)) {
      return [];
    }
    if (hasExtraCells(cells)) {
      throw new RowError({code: 'extraCells'});
    }
    const movements = readMovements(cells);
    if (movements.length === 0) {
      if (lacksQuantity(cells)) {
        throw new RowError({code: 'missing', role: 'bags'});
      }
      return [];
    }
    const {day, time} = reader.readDate(cells);
    return movements.map(({kind, quantity}) => {
      const isPurchase = kind === 'purchase';
      return {
        line,
        kind,
        quantity,
        day,
        time,
        location: reader.readText(cells, 'location', MAX_LENGTHS.name),
        toLocation: reader.readText(cells, 'toLocation', MAX_LENGTHS.name),
        bagType: reader.readText(cells, 'bagType', MAX_LENGTHS.name),
        bagGrams: readBagGrams(cells, quantity, movements.length === 1),
        bagTypeGrams: reader.readGrams(cells, 'bagTypeWeight'),
        totalPrice: isPurchase ? reader.readPrice(cells, 'totalPrice') : null,
        bagPrice: isPurchase ? reader.readPrice(cells, 'bagPrice') : null,
        supplier: isPurchase
          ? reader.readText(cells, 'supplier', MAX_LENGTHS.supplier)
          : null,
        note: reader.readText(cells, 'note', MAX_LENGTHS.note),
      };
    });
  };
}
