import type {ColumnMapping, ColumnRole} from './types';

/** A sheet needs one of these columns. */
export const QUANTITY_ROLES: readonly ColumnRole[] = [
  'bags',
  'purchasedBags',
  'burnedBags',
  'totalWeight',
];

/** Whether any of `roles` has a column. */
export function hasColumn(
  mapping: ColumnMapping,
  ...roles: ColumnRole[]
): boolean {
  return roles.some(role => mapping[role] !== undefined);
}

export function hasKindColumn(mapping: ColumnMapping): boolean {
  return hasColumn(mapping, 'kind', 'purchasedBags', 'burnedBags');
}

export function findMissingColumn(
  mapping: ColumnMapping,
): 'date' | 'bags' | null {
  if (!hasColumn(mapping, 'date')) {
    return 'date';
  }
  return hasColumn(mapping, ...QUANTITY_ROLES) ? null : 'bags';
}

/** Gives the column at `index` the role, which any other column loses. Null ignores the column. */
export function setColumnRole(
  mapping: ColumnMapping,
  index: number,
  role: ColumnRole | null,
): ColumnMapping {
  const otherColumns = Object.fromEntries(
    Object.entries(mapping).filter(([, otherIndex]) => otherIndex !== index),
  );
  return role ? {...otherColumns, [role]: index} : otherColumns;
}

/** Returns an empty string for a missing or blank cell. Sheets fill blanks with a dash, to which accounting formats add the currency sign. */
export function getCell(cells: string[], index: number | undefined): string {
  const cell = index === undefined ? '' : (cells[index] ?? '');
  return cell === '' || /^[€$£]?\s*[-–—]\s*[€$£]?$/.test(cell) ? '' : cell;
}
