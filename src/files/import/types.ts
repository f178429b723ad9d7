export const COLUMN_ROLES = [
  'date',
  'time',
  'kind',
  'bags',
  'purchasedBags',
  'burnedBags',
  'unit',
  'totalPrice',
  'bagPrice',
  'location',
  'toLocation',
  'bagType',
  'bagWeight',
  'totalWeight',
  'bagTypeWeight',
  'supplier',
  'note',
] as const;

export type ColumnRole = (typeof COLUMN_ROLES)[number];

/** The column index of each role that the file has. */
export type ColumnMapping = Partial<Record<ColumnRole, number>>;

export interface SheetRow {
  /** The 1-based line of the file on which the row starts. */
  line: number;
  cells: string[];
}

export interface Sheet {
  /** One name for each column; all are empty if the file has no header. */
  header: string[];
  /** The non-empty rows below the header. */
  rows: SheetRow[];
}

export const DATE_ORDERS = ['dayFirst', 'monthFirst'] as const;
export type DateOrder = (typeof DATE_ORDERS)[number];

export const DECIMAL_SIGNS = ['point', 'comma'] as const;
export type DecimalSign = (typeof DECIMAL_SIGNS)[number];

/** What a row is when no column says so: one kind for all, or a purchase if it has a price or is positive. */
export const KIND_RULES = [
  'purchase',
  'consumption',
  'byPrice',
  'bySign',
] as const;
export type KindRule = (typeof KIND_RULES)[number];

/** How to read a sheet. */
export interface ImportSettings {
  mapping: ColumnMapping;
  dateOrder?: DateOrder;
  decimalSign?: DecimalSign;
  kindRule?: KindRule;
  /** For rows that name no location. */
  locationId?: string;
  /** For rows that state neither a bag type nor a weight. */
  bagTypeId?: string;
}

/** Receives the completed fraction, from 0 to 1. */
export type ProgressListener = (fraction: number) => void;
