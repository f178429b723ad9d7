import {sql} from 'drizzle-orm';
import {
  bigint,
  boolean,
  check,
  date,
  integer,
  jsonb,
  numeric,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  uuid,
} from 'drizzle-orm/pg-core';
import {FIELD_LIMITS} from '../../records/fieldLimits.js';
import {ENTITY_NAMES, type RecordInput} from '../../records/schemas.js';
import {users} from './accounts.js';
import {checkLength, checkRange, isoTimestamp} from './columns.js';
import {
  checkEntryDate,
  checkEntryInstant,
  checkHalfBags,
  defineChangeIndex,
  defineEntryConstraints,
  defineRecordKeys,
  defineReference,
} from './recordConstraints.js';

const WEIGHT_FORMAT = {precision: 6, scale: 3, mode: 'number'} as const;
const HALF_BAGS_FORMAT = {precision: 7, scale: 1, mode: 'number'} as const;

const versionColumns = {
  userId: uuid('user_id')
    .notNull()
    .references(() => users.id, {onDelete: 'cascade'}),
  id: uuid('id').notNull(),
  updatedAt: isoTimestamp('updated_at').notNull(),
  changeStamp: bigint('change_stamp', {mode: 'number'}).notNull(),
};

const recordColumns = {
  ...versionColumns,
  createdAt: isoTimestamp('created_at').notNull(),
};

const catalogColumns = {
  ...recordColumns,
  name: text('name').notNull(),
  archived: boolean('archived').notNull(),
};

const entryColumns = {
  ...recordColumns,
  bagTypeId: uuid('bag_type_id').notNull(),
  weightKgPerBag: numeric('weight_kg_per_bag', WEIGHT_FORMAT).notNull(),
  note: text('note'),
};

const movementColumns = {
  ...entryColumns,
  at: isoTimestamp('at').notNull(),
  bags: numeric('bags', HALF_BAGS_FORMAT).notNull(),
};

export const bagTypes = pgTable(
  'bag_types',
  {...catalogColumns, weightKg: numeric('weight_kg', WEIGHT_FORMAT).notNull()},
  table => [
    ...defineRecordKeys(table),
    checkLength(table.name, FIELD_LIMITS.nameLength),
    checkRange(table.weightKg, FIELD_LIMITS.weightKg),
  ],
);

export const locations = pgTable('locations', catalogColumns, table => [
  ...defineRecordKeys(table),
  checkLength(table.name, FIELD_LIMITS.nameLength),
]);

export const purchases = pgTable(
  'purchases',
  {
    ...entryColumns,
    date: date('date').notNull(),
    locationId: uuid('location_id').notNull(),
    bags: integer('bags').notNull(),
    totalPrice: numeric('total_price', {
      precision: 8,
      scale: 2,
      mode: 'number',
    }).notNull(),
    supplier: text('supplier'),
  },
  table => [
    ...defineEntryConstraints(table, bagTypes),
    defineReference(table, table.locationId, locations),
    checkEntryDate(table.date),
    checkRange(table.bags, FIELD_LIMITS.purchaseBags),
    checkRange(table.totalPrice, FIELD_LIMITS.totalPrice),
    checkLength(table.supplier, FIELD_LIMITS.supplierLength),
  ],
);

export const consumptions = pgTable(
  'consumptions',
  {...movementColumns, locationId: uuid('location_id').notNull()},
  table => [
    ...defineEntryConstraints(table, bagTypes),
    defineReference(table, table.locationId, locations),
    checkEntryInstant(table.at),
    ...checkHalfBags(table.bags, FIELD_LIMITS.consumptionBags),
  ],
);

export const transfers = pgTable(
  'transfers',
  {
    ...movementColumns,
    fromLocationId: uuid('from_location_id').notNull(),
    toLocationId: uuid('to_location_id').notNull(),
  },
  table => [
    ...defineEntryConstraints(table, bagTypes),
    defineReference(table, table.fromLocationId, locations),
    defineReference(table, table.toLocationId, locations),
    checkEntryInstant(table.at),
    ...checkHalfBags(table.bags, FIELD_LIMITS.transferBags),
    check(
      'locations_differ',
      sql`${table.fromLocationId} <> ${table.toLocationId}`,
    ),
  ],
);

export const adjustments = pgTable(
  'adjustments',
  {...movementColumns, locationId: uuid('location_id').notNull()},
  table => [
    ...defineEntryConstraints(table, bagTypes),
    defineReference(table, table.locationId, locations),
    checkEntryInstant(table.at),
    ...checkHalfBags(table.bags, FIELD_LIMITS.adjustmentBags),
    check('bags_non_zero', sql`${table.bags} <> 0`),
  ],
);

export const entityEnum = pgEnum('entity', ENTITY_NAMES);

/** An id has either a row in its entity's table or a tombstone, never both. */
export const tombstones = pgTable(
  'tombstones',
  {
    ...versionColumns,
    entity: entityEnum('entity').notNull(),
    // Kept for bag types and locations only, which a late entry restores.
    fields: jsonb('fields').$type<RecordInput>(),
  },
  table => [
    primaryKey({columns: [table.userId, table.entity, table.id]}),
    defineChangeIndex(table),
  ],
);
