import {isDate} from './dateCell';
import {listHeaderRoles} from './headerRoles';

/** How far down the header may be, below titles and remarks. */
export const HEADER_SEARCH_ROW_COUNT = 30;

/** Returns how many kinds of column `cells` name, or 0 unless the date is one of them. */
export function scoreHeader(cells: string[]): number {
  const roles = new Set(cells.flatMap(cell => listHeaderRoles(cell)[0] ?? []));
  return roles.has('date') && !cells.some(isDate) ? roles.size : 0;
}

function countFilledCells(cells: string[] = []): number {
  return cells.filter(cell => cell !== '').length;
}

/** Returns the index of the first row below the header, and whether there is a header. Null if `rows` hold no table. */
export function findTableStart(
  rows: string[][],
): {index: number; hasHeader: boolean} | null {
  const scores = rows.map(scoreHeader);
  const bestScore = Math.max(...scores);
  if (bestScore >= 2) {
    return {index: scores.indexOf(bestScore) + 1, hasHeader: true};
  }
  const index = rows.findIndex(
    cells => countFilledCells(cells) >= 2 && cells.some(isDate),
  );
  if (index >= 0) {
    return {index, hasHeader: countFilledCells(rows[index - 1]) >= 2};
  }
  return countFilledCells(rows[0]) >= 2 ? {index: 1, hasHeader: true} : null;
}
