import {getTableColumns} from 'drizzle-orm';
import type {PgColumn, PgTable} from 'drizzle-orm/pg-core';
import type {KeyColumns} from '../database/tables/recordConstraints.js';
import {
  adjustments,
  bagTypes,
  consumptions,
  locations,
  purchases,
  transfers,
} from '../database/tables/records.js';
import type {EntityName} from './schemas.js';

export type VersionTable = PgTable & KeyColumns;

export interface Entity {
  name: EntityName;
  table: VersionTable;
  /** The columns that the API exposes, by field name. */
  apiColumns: Record<string, PgColumn>;
  /** The entity that each reference field points to. */
  references: Record<string, Entity>;
  /** Whether entries refer to it, so that its tombstones keep their fields. */
  isReferenced: boolean;
}

function defineEntity(
  name: EntityName,
  table: VersionTable,
  references: Record<string, Entity> = {},
): Entity {
  const {userId, changeStamp, ...apiColumns} = getTableColumns<PgTable>(table);
  const isReferenced = name === 'bagTypes' || name === 'locations';
  return {name, table, apiColumns, references, isReferenced};
}

const bagType = defineEntity('bagTypes', bagTypes);
const location = defineEntity('locations', locations);
const entryReferences = {locationId: location, bagTypeId: bagType};

export const ENTITIES: Record<EntityName, Entity> = {
  bagTypes: bagType,
  locations: location,
  purchases: defineEntity('purchases', purchases, entryReferences),
  consumptions: defineEntity('consumptions', consumptions, entryReferences),
  transfers: defineEntity('transfers', transfers, {
    fromLocationId: location,
    toLocationId: location,
    bagTypeId: bagType,
  }),
  adjustments: defineEntity('adjustments', adjustments, entryReferences),
};
