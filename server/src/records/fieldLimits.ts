export interface NumberRange {
  min: number;
  max: number;
}

/** Shared by the request schemas and the database constraints. */
export const FIELD_LIMITS = {
  nameLength: {min: 1, max: 30},
  noteLength: {min: 0, max: 200},
  supplierLength: {min: 0, max: 100},
  weightKg: {min: 0.5, max: 100},
  totalPrice: {min: 0, max: 100_000},
  annualBudget: {min: 0.01, max: 1_000_000},
  month: {min: 1, max: 12},
  purchaseBags: {min: 1, max: 2000},
  consumptionBags: {min: 0.5, max: 100},
  transferBags: {min: 0.5, max: 2000},
  adjustmentBags: {min: -100_000, max: 100_000},
} satisfies Record<string, NumberRange>;

export const EARLIEST_ENTRY_DATE = '2000-01-01';

/** The start of EARLIEST_ENTRY_DATE in UTC+14, the easternmost time zone. */
export const EARLIEST_ENTRY_INSTANT = '1999-12-31T10:00:00.000Z';

/** The UTC date this many hours from now is tomorrow's date in UTC+14. */
export const MAX_DATE_LEAD_HOURS = 14 + 24;

/** The end of tomorrow is at most two days away, one of them of 25 hours. */
export const MAX_INSTANT_LEAD_HOURS = 24 + 25;
