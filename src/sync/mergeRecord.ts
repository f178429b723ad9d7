import type {CatalogItem, StoredRecord} from '@domain/records';

function getCatalogItem(record: StoredRecord): CatalogItem | undefined {
  if (record.kind === 'tombstone') {
    return record.deletedItem;
  }
  const isCatalogItem = record.kind === 'bagType' || record.kind === 'location';
  return isCatalogItem ? record : undefined;
}

/** A tombstone keeps the fields of its bag type or location, so that the item can be restored. */
function keepDeletedItem(
  winner: StoredRecord,
  loser: StoredRecord,
): StoredRecord {
  return winner.kind === 'tombstone' && !winner.deletedItem
    ? {...winner, deletedItem: getCatalogItem(loser)}
    : winner;
}

/**
 * Returns the version to keep, which is `local` itself if nothing changes.
 * The server's version wins unless `local` is unsynced and newer.
 */
export function mergeRecord(
  local: StoredRecord | undefined,
  remote: StoredRecord,
): StoredRecord {
  if (!local) {
    return remote;
  }
  const isLocalKept =
    local.syncState === 'synced'
      ? local.updatedAt === remote.updatedAt
      : local.updatedAt > remote.updatedAt;
  return isLocalKept
    ? keepDeletedItem(local, remote)
    : keepDeletedItem(remote, local);
}
