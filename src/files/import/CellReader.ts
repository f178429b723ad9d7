import {getLocalDate, type Day} from '@domain/calendar';
import {EARLIEST_ENTRY_DAY, MAX_DAYS_AHEAD} from '@domain/limits';
import type {EntryKind, WeightUnit} from '@domain/records';
import {toGrams} from '@domain/units';
import {unescapeFormula} from '../csv/formulaEscape';
import {memoize} from '../memoize';
import {getCell} from './columns';
import {parseDate, parseTime, splitDateTime} from './dateCell';
import {RowError} from './errors';
import {parseKind} from './keywords';
import {
  findDecimalSign,
  listUnits,
  parseAmount,
  type Amount,
  type Unit,
} from './numberCell';
import type {ColumnRole, ImportSettings} from './types';

export type Quantity = {bags: number} | {grams: number};

const DEFAULT_SECONDS_SINCE_MIDNIGHT = 12 * 3600;

/** No bag weighs a tonne, so the separator in "18,144" is a decimal sign whatever the file uses. */
function parseBagWeight(cell: string): Amount | null {
  const isComma = findDecimalSign(cell) === 'ambiguous' && cell.includes(',');
  return parseAmount(cell, isComma ? 'comma' : 'point');
}

/** Reads the cells of a row by role. A blank cell gives null, and an invalid one throws a `RowError`. */
export class CellReader {
  // Most cells repeat, so each distinct text is parsed once.
  readonly parseDate = memoize(parseDate);
  readonly parseKind = memoize(parseKind);
  private readonly parseBagWeight = memoize(parseBagWeight);
  private readonly parseAmount = memoize((cell: string) =>
    parseAmount(cell, this.settings.decimalSign),
  );
  private readonly headerUnits: Unit[][];

  constructor(
    header: string[],
    private readonly settings: ImportSettings,
    private readonly context: {today: Day; weightUnit: WeightUnit},
  ) {
    this.headerUnits = header.map(listUnits);
  }

  getCell(cells: string[], role: ColumnRole): string {
    return getCell(cells, this.settings.mapping[role]);
  }

  readText(
    cells: string[],
    role: ColumnRole,
    maxLength: number,
  ): string | null {
    const text = unescapeFormula(this.getCell(cells, role));
    if (text.length > maxLength) {
      throw new RowError({code: 'tooLong', role, maxLength});
    }
    return text || null;
  }

  readKind(cells: string[]): EntryKind | null {
    const value = this.getCell(cells, 'kind');
    const kind = this.parseKind(value);
    if (value && !kind) {
      throw new RowError({code: 'unknownKind', value});
    }
    return kind;
  }

  /** Returns the day as written, and the instant: noon in local time if the row has no time. */
  readDate(cells: string[]): {day: Day; time: number} {
    const [value, timeInDate] = splitDateTime(this.getCell(cells, 'date'));
    const day = this.readDay(value);
    const timeText = this.getCell(cells, 'time') || timeInDate;
    const timeOfDay = timeText ? parseTime(timeText) : undefined;
    if (timeOfDay === null) {
      throw new RowError({code: 'notATime', value: timeText});
    }
    const seconds =
      timeOfDay?.secondsSinceMidnight ?? DEFAULT_SECONDS_SINCE_MIDNIGHT;
    const offsetMinutes = timeOfDay?.utcOffsetMinutes ?? null;
    const time =
      offsetMinutes === null
        ? getLocalDate(day, Math.floor(seconds / 3600)).getTime() +
          (seconds % 3600) * 1000
        : Date.UTC(1970, 0, 1 + day, 0, -offsetMinutes, seconds);
    return {day, time};
  }

  readPrice(cells: string[], role: ColumnRole): number | null {
    return (
      this.readAmount(this.getCell(cells, role), role, ['money'])?.value ?? null
    );
  }

  readGrams(cells: string[], role: ColumnRole): number | null {
    const amount = this.readAmount(this.getCell(cells, role), role, [
      'kg',
      'lb',
    ]);
    return amount && this.convertToGrams(amount);
  }

  /** A column of bags may hold weights, if the cell, a unit column or its name says so. */
  readQuantity(cells: string[], role: ColumnRole): Quantity | null {
    const cell = this.getCell(cells, role);
    const unit = /\d$/.test(cell) ? this.getCell(cells, 'unit') : '';
    const amount = this.readAmount(`${cell} ${unit}`.trim(), role, [
      'bags',
      'kg',
      'lb',
    ]);
    if (!amount || amount.value === 0) {
      return null;
    }
    const isWeight = amount.unit
      ? amount.unit !== 'bags'
      : role === 'totalWeight';
    return isWeight
      ? {grams: this.convertToGrams(amount)}
      : {bags: amount.value};
  }

  private convertToGrams({value, unit}: Amount): number {
    const isWeightUnit = unit === 'kg' || unit === 'lb';
    return toGrams(value, isWeightUnit ? unit : this.context.weightUnit);
  }

  private readAmount(
    value: string,
    role: ColumnRole,
    units: Unit[],
  ): Amount | null {
    if (!value) {
      return null;
    }
    const isBagWeight = role === 'bagWeight' || role === 'bagTypeWeight';
    const amount = isBagWeight
      ? this.parseBagWeight(value)
      : this.parseAmount(value);
    if (!amount || (amount.unit && !units.includes(amount.unit))) {
      throw new RowError({code: 'notANumber', role, value});
    }
    const headerUnits = this.headerUnits[this.settings.mapping[role] ?? -1];
    const unit =
      amount.unit ?? units.find(candidate => headerUnits?.includes(candidate));
    return {value: amount.value, unit: unit ?? null};
  }

  private readDay(value: string): Day {
    if (!value) {
      throw new RowError({code: 'missing', role: 'date'});
    }
    const readings = this.parseDate(value);
    if (!readings) {
      throw new RowError({code: 'notADate', value});
    }
    const {dateOrder} = this.settings;
    const day = dateOrder
      ? readings[dateOrder]
      : (readings.dayFirst ?? readings.monthFirst);
    if (day === null) {
      throw new RowError({code: 'impossibleDate', value});
    }
    if (day < EARLIEST_ENTRY_DAY) {
      throw new RowError({code: 'dateTooEarly', value});
    }
    if (day > this.context.today + MAX_DAYS_AHEAD) {
      throw new RowError({code: 'dateTooLate', value});
    }
    return day;
  }
}
