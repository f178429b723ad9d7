import type {Purchase} from './records';
import {normalizeText} from './text';

const MAX_SUGGESTION_COUNT = 4;

/** Returns earlier suppliers that contain `typedText`, latest first. Case and accents are ignored. */
export function suggestSuppliers(
  purchases: readonly Purchase[],
  typedText: string,
): string[] {
  const query = normalizeText(typedText);
  const suppliersByKey = new Map<string, string>();
  for (const {supplier} of [...purchases].reverse()) {
    const key = normalizeText(supplier ?? '');
    if (supplier && key.includes(query) && !suppliersByKey.has(key)) {
      suppliersByKey.set(key, supplier);
    }
  }
  return [...suppliersByKey.values()]
    .filter(supplier => supplier !== typedText)
    .slice(0, MAX_SUGGESTION_COUNT);
}
