import type {Day} from './calendar';

export const LANGUAGES = ['en', 'fr', 'it', 'de', 'es'] as const;
export type Language = (typeof LANGUAGES)[number];

export type WeightUnit = 'kg' | 'lb';

export interface ProfileFields {
  kind: 'profile';
  email: string;
  /** ISO 4217 code. */
  currency: string;
  locale: Language;
  weightUnit: WeightUnit;
  /** 1 for January. */
  seasonStartMonth: number;
  seasonEndMonth: number;
  annualBudget: number | null;
  onboardingDone: boolean;
}

export interface BagTypeFields {
  kind: 'bagType';
  name: string;
  weightKg: number;
  archived: boolean;
}

export interface LocationFields {
  kind: 'location';
  name: string;
  archived: boolean;
}

interface CommonEntryFields {
  bagTypeId: string;
  bags: number;
  /** Copied from the bag type, so that editing the bag type leaves past entries unchanged. */
  weightKgPerBag: number;
  note: string | null;
}

export interface PurchaseFields extends CommonEntryFields {
  kind: 'purchase';
  /** `YYYY-MM-DD`. */
  date: string;
  locationId: string;
  totalPrice: number;
  supplier: string | null;
}

export interface ConsumptionFields extends CommonEntryFields {
  kind: 'consumption';
  /** ISO 8601 instant. */
  at: string;
  locationId: string;
}

export interface TransferFields extends CommonEntryFields {
  kind: 'transfer';
  at: string;
  fromLocationId: string;
  toLocationId: string;
}

/** A correction of stock. `bags` is signed. */
export interface AdjustmentFields extends CommonEntryFields {
  kind: 'adjustment';
  at: string;
  locationId: string;
}

export type EntryFields =
  PurchaseFields | ConsumptionFields | TransferFields | AdjustmentFields;

/** The part of a record that the user provides. */
export type RecordFields =
  ProfileFields | BagTypeFields | LocationFields | EntryFields;

export type EntryKind = EntryFields['kind'];

export type SyncState = 'pending' | 'synced' | 'failed';

export interface SyncFailure {
  /** An API error code, or `timeout`. */
  code: string;
  attemptCount: number;
}

/** Identifies one version of a record. The higher `updatedAt` wins. */
export interface RecordVersion {
  id: string;
  /** ISO 8601 instant in UTC with milliseconds, so string order is time order. */
  updatedAt: string;
  syncState: SyncState;
  syncFailure?: SyncFailure;
}

interface RecordMetadata extends RecordVersion {
  createdAt: string;
}

/** A profile's id is the user id. */
export type Profile = ProfileFields & RecordMetadata;
export type BagType = BagTypeFields & RecordMetadata;
export type Location = LocationFields & RecordMetadata;
export type CatalogItem = BagType | Location;
export type EntryRecord = EntryFields & RecordMetadata;
export type LiveRecord = Profile | CatalogItem | EntryRecord;
export type DeletableRecord = CatalogItem | EntryRecord;

export interface Tombstone extends RecordVersion {
  kind: 'tombstone';
  deletedKind: DeletableRecord['kind'];
  /** The deleted bag type or location, for restoring it if the server refuses the delete. */
  deletedItem?: CatalogItem;
}

/** What the phone persists and syncs. */
export type StoredRecord = LiveRecord | Tombstone;

/** Derived when an entry is loaded, because it depends on the phone's time zone. Never stored. */
export interface EntryPosition {
  day: Day;
  /** Orders entries within `day`: `at` in milliseconds, or a purchase's `createdAt`. */
  time: number;
}

export type Purchase = PurchaseFields & RecordMetadata & EntryPosition;
export type Consumption = ConsumptionFields & RecordMetadata & EntryPosition;
export type Transfer = TransferFields & RecordMetadata & EntryPosition;
export type Adjustment = AdjustmentFields & RecordMetadata & EntryPosition;
export type Entry = Purchase | Consumption | Transfer | Adjustment;
