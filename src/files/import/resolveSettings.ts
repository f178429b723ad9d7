import {findMissingColumn, getCell, hasColumn, hasKindColumn} from './columns';
import {parseDate, splitDateTime} from './dateCell';
import {matchColumns} from './matchColumns';
import {findDecimalSign, parseAmount} from './numberCell';
import {
  DATE_ORDERS,
  type ColumnMapping,
  type ColumnRole,
  type DateOrder,
  type DecimalSign,
  type ImportSettings,
  type KindRule,
  type Sheet,
} from './types';

/** What the file leaves open. `example` is a cell that has two readings. */
export type Question =
  {topic: 'kindRule'} | {topic: 'dateOrder' | 'decimalSign'; example: string};

export interface ResolvedSettings {
  settings: ImportSettings;
  /** Rows can be read once this and `question` are null. */
  missingColumn: 'date' | 'bags' | null;
  question: Question | null;
  /** The questions that the file raises, answered or not, so that an answer can be changed. */
  ambiguities: Question[];
}

interface Detection<Value> {
  value?: Value;
  /** Set if the file does not settle `value`, and it matters. */
  example?: string;
}

const NUMBER_ROLES: ColumnRole[] = [
  'bags',
  'purchasedBags',
  'burnedBags',
  'totalPrice',
  'bagPrice',
];

/** Households burn fewer bags than this at a time, and usually buy more. */
const MIN_USUAL_PURCHASE_BAGS = 5;

function listDistinctCells(sheet: Sheet, index: number | undefined): string[] {
  return index === undefined
    ? []
    : [...new Set(sheet.rows.map(row => getCell(row.cells, index)))];
}

function detectDateOrder(
  sheet: Sheet,
  mapping: ColumnMapping,
): Detection<DateOrder> {
  const dates = new Set(
    listDistinctCells(sheet, mapping.date).map(cell => splitDateTime(cell)[0]),
  );
  const provenOrders = new Set<DateOrder>();
  let example: string | undefined;
  for (const date of dates) {
    const readings = parseDate(date);
    if (readings && readings.dayFirst !== readings.monthFirst) {
      const [order, otherOrder] = DATE_ORDERS.filter(
        candidate => readings[candidate] !== null,
      );
      if (otherOrder) {
        example ??= date;
      } else if (order) {
        provenOrders.add(order);
      }
    }
  }
  const [value] = provenOrders;
  if (provenOrders.size === 1) {
    return {value};
  }
  // No country writes the month first with dots.
  const isDotted = provenOrders.size === 0 && /\d\.\d+\.\d/.test(example ?? '');
  return isDotted ? {value: 'dayFirst'} : {example};
}

function detectDecimalSign(
  sheet: Sheet,
  mapping: ColumnMapping,
): Detection<DecimalSign> {
  const provenSigns = new Set<DecimalSign>();
  let example: string | undefined;
  // The total weight is read only where no bag weight is given.
  const weightRoles: ColumnRole[] = hasColumn(mapping, 'bagWeight')
    ? []
    : ['totalWeight'];
  for (const role of [...NUMBER_ROLES, ...weightRoles]) {
    for (const cell of listDistinctCells(sheet, mapping[role])) {
      const sign = findDecimalSign(cell);
      if (sign === 'ambiguous') {
        example ??= cell;
      } else if (sign && parseAmount(cell)) {
        provenSigns.add(sign);
      }
    }
  }
  const [value] = provenSigns;
  return provenSigns.size === 1 ? {value} : {example};
}

function guessKindRule(
  sheet: Sheet,
  mapping: ColumnMapping,
): KindRule | undefined {
  const quantityIndex = mapping.bags ?? mapping.totalWeight;
  const priceIndex = mapping.totalPrice ?? mapping.bagPrice;
  const quantities = listDistinctCells(sheet, quantityIndex).flatMap(
    cell => parseAmount(cell)?.value ?? [],
  );
  if (quantities.some(quantity => quantity < 0)) {
    return 'bySign';
  }
  const rows = sheet.rows.filter(({cells}) =>
    /\d/.test(getCell(cells, quantityIndex)),
  );
  const isPriced = rows.every(({cells}) => getCell(cells, priceIndex));
  const isLikelyPurchase =
    hasColumn(mapping, 'supplier') ||
    quantities.every(quantity => quantity >= MIN_USUAL_PURCHASE_BAGS);
  return isPriced && isLikelyPurchase ? 'purchase' : undefined;
}

/** Completes the user's `choices` with what the sheet itself shows. */
export function resolveSettings(
  sheet: Sheet,
  choices: Partial<ImportSettings>,
): ResolvedSettings {
  const mapping = choices.mapping ?? matchColumns(sheet);
  const dateOrder = detectDateOrder(sheet, mapping);
  const decimalSign = detectDecimalSign(sheet, mapping);
  const needsKindRule = !hasKindColumn(mapping);
  const settings: ImportSettings = {
    ...choices,
    mapping,
    dateOrder: dateOrder.value ?? choices.dateOrder,
    decimalSign: decimalSign.value ?? choices.decimalSign,
    kindRule: needsKindRule
      ? (choices.kindRule ?? guessKindRule(sheet, mapping))
      : undefined,
  };

  const ambiguities: Question[] = [];
  if (dateOrder.example) {
    ambiguities.push({topic: 'dateOrder', example: dateOrder.example});
  }
  if (decimalSign.example) {
    ambiguities.push({topic: 'decimalSign', example: decimalSign.example});
  }
  if (needsKindRule) {
    ambiguities.push({topic: 'kindRule'});
  }
  const question =
    ambiguities.find(({topic}) => settings[topic] === undefined) ?? null;
  return {
    settings,
    missingColumn: findMissingColumn(mapping),
    question,
    ambiguities,
  };
}
