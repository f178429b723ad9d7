import type {Purchase} from './records';

const MAX_SUGGESTION_COUNT = 4;

function normalizeName(name: string): string {
  return name
    .trim()
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '');
}

/** Returns earlier suppliers that contain `typedText`, latest first. Case and accents are ignored. */
export function suggestSuppliers(
  purchases: readonly Purchase[],
  typedText: string,
): string[] {
  const query = normalizeName(typedText);
  const suppliersByKey = new Map<string, string>();
  for (const {supplier} of [...purchases].reverse()) {
    const key = normalizeName(supplier ?? '');
    if (supplier && key.includes(query) && !suppliersByKey.has(key)) {
      suppliersByKey.set(key, supplier);
    }
  }
  return [...suppliersByKey.values()]
    .filter(supplier => supplier !== typedText)
    .slice(0, MAX_SUGGESTION_COUNT);
}
