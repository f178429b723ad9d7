import {matchesMostCells} from './columnContent';
import {isDate} from './dateCell';
import {isQuantityName, listHeaderRoles} from './headerRoles';
import {parseKind} from './keywords';
import {foldText} from './foldText';
import type {Sheet} from './types';

const DATE_PART_NAMES = {
  year: /^(year|annee|jahr|anno|ano)$/,
  month: /^(month|mois|monat|mese|mes)$/,
  day: /^(day|jour|tag|giorno|dia)$/,
};

/** Under "Bought" and "Burned" in `groupRow`, two columns "Bags" become "Bought Bags" and "Burned Bags". */
export function addGroupNames(header: string[], groupRow: string[]): string[] {
  const kinds = groupRow.map(parseKind);
  if (!kinds.includes('purchase') || !kinds.includes('consumption')) {
    return header;
  }
  let group = '';
  return header.map((name, index) => {
    group = groupRow[index] || group;
    return parseKind(group) && isQuantityName(name) && !parseKind(name)
      ? `${group} ${name}`
      : name;
  });
}

function listDateIndexes(sheet: Sheet): number[] {
  return sheet.header.flatMap((name, index) =>
    listHeaderRoles(name).includes('date') &&
    matchesMostCells(sheet, index, isDate)
      ? index
      : [],
  );
}

function joinDateParts(year: string, month: string, day: string): string {
  return /^\d+$/.test(month)
    ? `${year}-${month}-${day}`
    : `${day} ${month} ${year}`;
}

/** Writes whole dates into a month column, from year and day columns or from the year in "Oct-26". */
export function joinDateColumns(sheet: Sheet): Sheet {
  const [yearIndex = -1, monthIndex = -1, dayIndex = -1] = Object.values(
    DATE_PART_NAMES,
  ).map(pattern =>
    sheet.header.map(foldText).findIndex(name => pattern.test(name)),
  );
  if (monthIndex < 0 || listDateIndexes(sheet).length > 0) {
    return sheet;
  }
  // A year that spans several rows is written once.
  let year = '';
  const rows = sheet.rows.map(row => {
    const {line, cells} = row;
    year = cells[yearIndex] || year;
    const day = cells[dayIndex] || '1';
    const date = joinDateParts(year, cells[monthIndex] ?? '', day);
    if (!isDate(date)) {
      return row;
    }
    const joinedCells = cells.map((cell, index) =>
      index === yearIndex || index === dayIndex ? '' : cell,
    );
    joinedCells[monthIndex] = date.trim();
    return {line, cells: joinedCells};
  });
  return {...sheet, rows};
}

/** An order date and a delivery date, each with its bags, are one table. */
function areSeparateTables(quantityNames: (string | undefined)[]): boolean {
  return (
    quantityNames.length > 1 &&
    quantityNames.every(Boolean) &&
    (new Set(quantityNames).size === 1 ||
      quantityNames.some(name => parseKind(name ?? '') === 'consumption'))
  );
}

/** Gives tables that stand side by side, each starting with its dates, their own rows. Columns of one name merge. */
export function stackTables(sheet: Sheet): Sheet {
  const {header} = sheet;
  const [firstDateIndex = 0, ...laterDateIndexes] = listDateIndexes(sheet);
  const tables = [0, ...laterDateIndexes].map((start, index) => ({
    start,
    end: laterDateIndexes[index] ?? header.length,
  }));
  const quantityNames = tables.map(({start, end}) =>
    header.slice(start, end).find(isQuantityName),
  );
  if (!areSeparateTables(quantityNames)) {
    return sheet;
  }
  const targetIndexes = header.map((name, index) =>
    laterDateIndexes.includes(index) ? firstDateIndex : header.indexOf(name),
  );
  const rows = sheet.rows.flatMap(({line, cells}) =>
    tables.map(({start, end}) => {
      const tableCells = header.map(() => '');
      targetIndexes.slice(start, end).forEach((targetIndex, offset) => {
        tableCells[targetIndex] ||= cells[start + offset] ?? '';
      });
      return {line, cells: tableCells};
    }),
  );
  return {header, rows: rows.filter(({cells}) => cells.some(Boolean))};
}
