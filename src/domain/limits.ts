import {parseIsoDate} from './calendar';

export interface NumberLimits {
  min: number;
  max: number;
  /** The smallest increment: 0.01 for two decimals, 0.5 for half bags. */
  step: number;
}

export const NUMBER_LIMITS = {
  weightKg: {min: 0.5, max: 100, step: 0.001},
  totalPrice: {min: 0, max: 100_000, step: 0.01},
  annualBudget: {min: 0.01, max: 1_000_000, step: 0.01},
  purchaseBags: {min: 1, max: 2000, step: 1},
  consumptionBags: {min: 0.5, max: 100, step: 0.5},
  transferBags: {min: 0.5, max: 2000, step: 0.5},
  adjustmentBags: {min: -100_000, max: 100_000, step: 0.5},
  countedBags: {min: 0, max: 10_000, step: 0.5},
} satisfies Record<string, NumberLimits>;

export const MAX_LENGTHS = {name: 30, supplier: 100, note: 200, email: 254};

export const PASSWORD_LENGTH = {min: 8, max: 128};
export const CODE_LENGTH = 6;

export const EARLIEST_ENTRY_DAY = parseIsoDate('2000-01-01');
export const MAX_DAYS_AHEAD = 1;
