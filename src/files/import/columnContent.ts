import {getCell, hasColumn} from './columns';
import {parseKind} from './keywords';
import {parseAmount} from './numberCell';
import type {ColumnMapping, ColumnRole, Sheet} from './types';

const SAMPLE_SIZE = 100;

/** In euros, dollars, pounds or francs. They only tell a total price from a price per bag. */
const USUAL_BAG_PRICE = {min: 2, max: 12};
const MAX_USUAL_BAG_WEIGHT = 50;
const MAX_USUAL_BAG_SIZE_COUNT = 3;

/** A column's number, with the bag count of its row. */
interface Sample {
  value: number;
  bags: number;
}

/** Returns the first rows that have a value in the column. */
export function listSampleRows(sheet: Sheet, index: number): string[][] {
  const rows: string[][] = [];
  for (const {cells} of sheet.rows) {
    if (getCell(cells, index)) {
      rows.push(cells);
    }
    if (rows.length === SAMPLE_SIZE) {
      break;
    }
  }
  return rows;
}

/** Whether `predicate` holds for at least half of the column's values. */
export function matchesMostCells(
  sheet: Sheet,
  index: number,
  predicate: (cell: string, cells: string[]) => unknown,
): boolean {
  const rows = listSampleRows(sheet, index);
  const matches = rows.filter(cells => predicate(getCell(cells, index), cells));
  return matches.length > 0 && matches.length >= rows.length / 2;
}

function listSamples(
  sheet: Sheet,
  index: number,
  mapping: ColumnMapping,
): Sample[] {
  const bagsIndexes = [mapping.purchasedBags, mapping.bags, mapping.burnedBags];
  return listSampleRows(sheet, index).flatMap(cells => {
    const value = parseAmount(getCell(cells, index))?.value;
    const bags = bagsIndexes
      .map(bagsIndex => parseAmount(getCell(cells, bagsIndex))?.value)
      .find(Boolean);
    return value && bags ? {value: Math.abs(value), bags: Math.abs(bags)} : [];
  });
}

/** A column named "Total" may be the stock, or the bags burned so far, in either row order. */
export function isRunningTotal(
  sheet: Sheet,
  index: number,
  mapping: ColumnMapping,
): boolean {
  const samples = listSamples(sheet, index, mapping);
  const stepCount = samples.filter(({value, bags}, sampleIndex) => {
    const previous = samples[sampleIndex - 1];
    return (
      previous &&
      [bags, previous.bags].includes(Math.abs(value - previous.value))
    );
  }).length;
  return stepCount >= Math.max(2, samples.length / 2);
}

function areTotalPrices(samples: Sample[]): boolean {
  const priceSum = samples.reduce((sum, {value}) => sum + value, 0);
  const bagSum = samples.reduce((sum, {bags}) => sum + bags, 0);
  return (
    priceSum / bagSum >= USUAL_BAG_PRICE.min &&
    samples.some(({value}) => value > USUAL_BAG_PRICE.max)
  );
}

function areBagWeights(samples: Sample[]): boolean {
  return samples.every(({value}) => value <= MAX_USUAL_BAG_WEIGHT);
}

/** Total weights grow with the bag count, so they vary more than the bag sizes that they imply. */
function areTotalWeights(samples: Sample[]): boolean {
  const bagSizeCount = new Set(
    samples.map(({value, bags}) => Math.round(value / bags)),
  ).size;
  const valueCount = new Set(samples.map(({value}) => value)).size;
  return (
    bagSizeCount <= MAX_USUAL_BAG_SIZE_COUNT &&
    samples.every(({value, bags}) => value / bags <= MAX_USUAL_BAG_WEIGHT) &&
    (!areBagWeights(samples) ||
      bagSizeCount < valueCount ||
      samples.every(({bags}) => bags === 1))
  );
}

/** Whether the values of a column with an ambiguous name, such as "Price" or "Type", fit `role`. */
export function matchesRole(
  sheet: Sheet,
  index: number,
  role: ColumnRole,
  mapping: ColumnMapping,
): boolean {
  const samples = listSamples(sheet, index, mapping);
  switch (role) {
    case 'kind':
      return listSampleRows(sheet, index).some(cells =>
        parseKind(getCell(cells, index)),
      );
    case 'bags':
      return (
        !hasColumn(mapping, 'purchasedBags', 'burnedBags') &&
        matchesMostCells(sheet, index, cell => parseAmount(cell))
      );
    case 'bagType':
      return !matchesMostCells(sheet, index, cell => parseAmount(cell));
    case 'totalPrice':
      return samples.length === 0 || areTotalPrices(samples);
    case 'totalWeight':
      return areTotalWeights(samples);
    case 'bagWeight':
      return areBagWeights(samples);
    default:
      return true;
  }
}
