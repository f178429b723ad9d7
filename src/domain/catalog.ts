import type {BagType, CatalogItem, Entry, Purchase} from './records';

export function filterActive<Item extends CatalogItem>(
  items: readonly Item[],
): Item[] {
  return items.filter(item => !item.archived);
}

/** Returns the bag type of the latest purchase unless it is archived, else the first active one. */
export function getDefaultBagType(
  bagTypes: readonly BagType[],
  purchases: readonly Purchase[],
): BagType | null {
  const activeBagTypes = filterActive(bagTypes);
  const latestBagTypeId = purchases.at(-1)?.bagTypeId;
  return (
    activeBagTypes.find(bagType => bagType.id === latestBagTypeId) ??
    activeBagTypes[0] ??
    null
  );
}

/** An edited entry keeps its own weight unless its bag type changes. An unknown bag type gives 0. */
export function getBagWeightKg(
  bagTypes: readonly BagType[],
  bagTypeId: string,
  editedEntry?: Entry,
): number {
  return editedEntry?.bagTypeId === bagTypeId
    ? editedEntry.weightKgPerBag
    : (bagTypes.find(bagType => bagType.id === bagTypeId)?.weightKg ?? 0);
}
