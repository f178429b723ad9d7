import {
  formatIsoDate,
  getLocalDate,
  parseIsoDate,
  type Day,
} from '@domain/calendar';
import {addPosition, type EntryOfKind} from '@domain/entries';
import type {
  Adjustment,
  BagType,
  Consumption,
  EntryRecord,
  Location,
  Profile,
  Purchase,
  Transfer,
} from '@domain/records';
import {DEFAULT_SEASON_MONTHS} from '@domain/season';

const CREATED_AT = '2020-01-01T00:00:00.000Z';
const METADATA = {
  createdAt: CREATED_AT,
  updatedAt: CREATED_AT,
  syncState: 'synced',
} as const;

let idCount = 0;

/** Returns UUIDs in ascending order, so that records sort in the order they are built. */
export function createSequentialId(): string {
  idCount += 1;
  return `00000000-0000-4000-8000-${String(idCount).padStart(12, '0')}`;
}

export const USER_ID = createSequentialId();

export function buildProfile(overrides: Partial<Profile> = {}): Profile {
  return {
    kind: 'profile',
    id: USER_ID,
    email: 'home@example.com',
    currency: 'EUR',
    locale: 'en',
    weightUnit: 'kg',
    ...DEFAULT_SEASON_MONTHS,
    annualBudget: null,
    onboardingDone: true,
    ...METADATA,
    ...overrides,
  };
}

export function buildBagType(overrides: Partial<BagType> = {}): BagType {
  return {
    kind: 'bagType',
    id: createSequentialId(),
    name: 'Standard',
    weightKg: 15,
    archived: false,
    ...METADATA,
    ...overrides,
  };
}

export function buildLocation(overrides: Partial<Location> = {}): Location {
  return {
    kind: 'location',
    id: createSequentialId(),
    name: 'Garage',
    archived: false,
    ...METADATA,
    ...overrides,
  };
}

/** Entries default to one 15 kg `STANDARD_BAG` in `GARAGE`. */
export const STANDARD_BAG = buildBagType();
export const GARAGE = buildLocation();
export const CELLAR = buildLocation({name: 'Cellar'});

/** A `Day`, or a `YYYY-MM-DD` date. */
type DayInput = Day | string;

function toDay(day: DayInput): Day {
  return typeof day === 'string' ? parseIsoDate(day) : day;
}

function getMorningInstant(day: DayInput): string {
  return getLocalDate(toDay(day), 8).toISOString();
}

const ENTRY_DEFAULTS = {
  bagTypeId: STANDARD_BAG.id,
  bags: 1,
  weightKgPerBag: STANDARD_BAG.weightKg,
  note: null,
  ...METADATA,
};

function buildEntry<Source extends EntryRecord>(
  record: Source,
): EntryOfKind<Source['kind']> {
  return addPosition(record) as EntryOfKind<Source['kind']>;
}

export function buildPurchase(
  day: DayInput,
  overrides: Partial<Purchase> = {},
): Purchase {
  return buildEntry({
    kind: 'purchase',
    id: createSequentialId(),
    date: formatIsoDate(toDay(day)),
    locationId: GARAGE.id,
    totalPrice: 7 * (overrides.bags ?? 1),
    supplier: null,
    ...ENTRY_DEFAULTS,
    ...overrides,
  });
}

export function buildConsumption(
  day: DayInput,
  overrides: Partial<Consumption> = {},
): Consumption {
  return buildEntry({
    kind: 'consumption',
    id: createSequentialId(),
    at: getMorningInstant(day),
    locationId: GARAGE.id,
    ...ENTRY_DEFAULTS,
    ...overrides,
  });
}

/** Builds one consumption on each of the `dayCount` days that end on `lastDay`. */
export function buildDailyConsumptions(
  lastDay: DayInput,
  dayCount: number,
  overrides: Partial<Consumption> = {},
): Consumption[] {
  const firstDay = toDay(lastDay) - dayCount + 1;
  return Array.from({length: dayCount}, (_, index) =>
    buildConsumption(firstDay + index, overrides),
  );
}

export function buildTransfer(
  day: DayInput,
  overrides: Partial<Transfer> = {},
): Transfer {
  return buildEntry({
    kind: 'transfer',
    id: createSequentialId(),
    at: getMorningInstant(day),
    fromLocationId: GARAGE.id,
    toLocationId: CELLAR.id,
    ...ENTRY_DEFAULTS,
    ...overrides,
  });
}

export function buildAdjustment(
  day: DayInput,
  overrides: Partial<Adjustment> = {},
): Adjustment {
  return buildEntry({
    kind: 'adjustment',
    id: createSequentialId(),
    at: getMorningInstant(day),
    locationId: GARAGE.id,
    ...ENTRY_DEFAULTS,
    ...overrides,
  });
}
