import {listLocationIds} from './entries';
import type {BagType, CatalogItem, Entry, Purchase} from './records';
import {getStockQuantity, type Quantity, type Stock} from './stock';
import {normalizeText} from './text';
import {toGrams} from './units';

export type CatalogKind = CatalogItem['kind'];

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

/** Returns the other item, archived or not, that has `name`. An item may always keep its own name. */
export function findDuplicate(
  items: readonly CatalogItem[],
  name: string,
  editedItem?: CatalogItem,
): CatalogItem | undefined {
  const key = normalizeText(name);
  return editedItem && normalizeText(editedItem.name) === key
    ? undefined
    : items.find(item => normalizeText(item.name) === key);
}

/** Logging needs one active item of each kind, so the last can be neither archived nor deleted. */
export function isLastActive(
  item: CatalogItem,
  items: readonly CatalogItem[],
): boolean {
  return !item.archived && filterActive(items).every(({id}) => id === item.id);
}

/** Only an item without entries can be deleted. */
export function countEntries(
  item: CatalogItem,
  entries: readonly Entry[],
): number {
  return entries.filter(entry =>
    item.kind === 'bagType'
      ? entry.bagTypeId === item.id
      : listLocationIds(entry).includes(item.id),
  ).length;
}

export function getItemStock(item: CatalogItem, stock: Stock): Quantity {
  return getStockQuantity(
    stock,
    item.kind === 'bagType' ? {bagTypeId: item.id} : {locationId: item.id},
  );
}

/** An archived item stays in use until each of its holdings is empty. */
export function isInUse(item: CatalogItem, stock: Stock): boolean {
  const key = item.kind === 'bagType' ? 'bagTypeId' : 'locationId';
  return (
    !item.archived ||
    stock.holdings.some(
      holding => holding[key] === item.id && holding.bags !== 0,
    )
  );
}

/** Bags in stock would be burned at `weightKg` although they were bought at another, so 0 bags would not weigh 0 kg. */
export function conflictsWithStock(
  bagType: BagType,
  weightKg: number,
  stock: Stock,
): boolean {
  const {bags, grams} = getItemStock(bagType, stock);
  return (
    weightKg !== bagType.weightKg &&
    bags > 0 &&
    grams !== bags * toGrams(weightKg)
  );
}
