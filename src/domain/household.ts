import {addPosition, isEntryRecord, mergeEntries} from './entries';
import type {
  BagType,
  CatalogItem,
  Entry,
  Location,
  Profile,
  StoredRecord,
  Tombstone,
} from './records';

/** All of one user's records. Bag types, locations and entries are sorted oldest first. */
export interface Household {
  profile: Profile | null;
  bagTypes: readonly BagType[];
  locations: readonly Location[];
  entries: readonly Entry[];
  tombstones: readonly Tombstone[];
}

export const EMPTY_HOUSEHOLD: Household = {
  profile: null,
  bagTypes: [],
  locations: [],
  entries: [],
  tombstones: [],
};

/** Returns `items` itself if none is removed, so that memoized selectors keep their results. */
function removeByIds<Item extends StoredRecord>(
  items: readonly Item[],
  ids: ReadonlySet<string>,
): readonly Item[] {
  const remainingItems = items.filter(item => !ids.has(item.id));
  return remainingItems.length === items.length ? items : remainingItems;
}

function compareCatalogItems(first: CatalogItem, second: CatalogItem): number {
  return first.createdAt + first.id < second.createdAt + second.id ? -1 : 1;
}

function addCatalogItems<Item extends CatalogItem>(
  items: readonly Item[],
  newItems: readonly Item[],
): readonly Item[] {
  return newItems.length === 0
    ? items
    : [...items, ...newItems].sort(compareCatalogItems);
}

/** Adds `records`, each replacing any record with its id. Their ids must be distinct. */
export function applyRecords(
  household: Household,
  records: readonly StoredRecord[],
): Household {
  const ids = new Set(records.map(record => record.id));
  const entries = removeByIds(household.entries, ids);
  const newEntries = records.filter(isEntryRecord).map(addPosition);
  return {
    profile:
      records.find(record => record.kind === 'profile') ?? household.profile,
    bagTypes: addCatalogItems(
      removeByIds(household.bagTypes, ids),
      records.filter(record => record.kind === 'bagType'),
    ),
    locations: addCatalogItems(
      removeByIds(household.locations, ids),
      records.filter(record => record.kind === 'location'),
    ),
    entries:
      newEntries.length === 0 ? entries : mergeEntries(entries, newEntries),
    tombstones: removeByIds(household.tombstones, ids).concat(
      records.filter(record => record.kind === 'tombstone'),
    ),
  };
}

export function listRecords(household: Household): StoredRecord[] {
  const {profile, bagTypes, locations, entries, tombstones} = household;
  const records: StoredRecord[] = profile ? [profile] : [];
  return records.concat(bagTypes, locations, entries, tombstones);
}

export function listUnsyncedRecords(household: Household): StoredRecord[] {
  return listRecords(household).filter(record => record.syncState !== 'synced');
}

/** Returns the records and tombstones with these ids, keyed by id. */
export function findRecords(
  household: Household,
  ids: readonly string[],
): Map<string, StoredRecord> {
  const idSet = new Set(ids);
  const matches =
    idSet.size === 0
      ? []
      : listRecords(household).filter(record => idSet.has(record.id));
  return new Map(matches.map(record => [record.id, record]));
}
