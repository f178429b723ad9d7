import {MAX_LENGTHS} from '@domain/limits';
import type {CatalogItem} from '@domain/records';

/** Names that differ only in case, spacing or a final full stop have the same key. */
export function getNameKey(name: string): string {
  return name
    .normalize('NFKC')
    .replace(/\s+|\.$/g, '')
    .toLowerCase();
}

/** A CSV file identifies a location by its label, and a bag type by its label and weight. */
function getCatalogKey(label: string, weightKg?: number): string {
  return `${weightKg ?? ''} ${getNameKey(label)}`;
}

function addNumberSuffix(name: string, number: number): string {
  const suffix = ` (${number})`;
  const prefix = name.slice(0, MAX_LENGTHS.name - suffix.length);
  // The cut must not leave half of a surrogate pair.
  return prefix.replace(/[\uD800-\uDBFF]$/, '') + suffix;
}

/** Returns each item's label by id: its name, numbered if an earlier item has the same key. */
export function createCatalogLabels(
  items: readonly CatalogItem[],
): Map<string, string> {
  const labelsById = new Map<string, string>();
  const usedKeys = new Set<string>();
  for (const item of items) {
    const weightKg = item.kind === 'bagType' ? item.weightKg : undefined;
    let label = item.name;
    for (
      let number = 2;
      usedKeys.has(getCatalogKey(label, weightKg));
      number++
    ) {
      label = addNumberSuffix(item.name, number);
    }
    usedKeys.add(getCatalogKey(label, weightKg));
    labelsById.set(item.id, label);
  }
  return labelsById;
}
