import {legacyHookDecode} from '@exodus/bytes/encoding-lite.js';
import type {PickedDocument} from '@services/services';
import isUtf8 from 'isutf8';
import {FileError, MAX_FILE_MEGABYTES, MAX_ROW_COUNT} from './errors';
import {
  findTableStart,
  HEADER_SEARCH_ROW_COUNT,
  scoreHeader,
} from './findHeader';
import {addGroupNames, joinDateColumns, stackTables} from './normalizeLayout';
import {parseRows, previewRows} from './parseRows';
import type {ProgressListener, Sheet} from './types';

const MAX_BYTE_COUNT = MAX_FILE_MEGABYTES * 1024 * 1024;
const DELIMITERS = [';', ',', '\t', '|'];

/** ZIP (.xlsx, .ods, .numbers) and OLE (.xls). */
const WORKBOOK_SIGNATURES = [
  [0x50, 0x4b, 0x03, 0x04],
  [0xd0, 0xcf, 0x11, 0xe0],
];

// eslint-disable-next-line no-control-regex -- the server refuses them, and they are invisible
const CONTROL_CHARACTERS = /[\x00-\x08\x0b\x0c\x0e-\x1f\u200b\ufeff]/g;

/** Text has a stray control character at most; in a picture or a PDF one byte in ten is one. */
const MIN_TEXT_RATIO = 0.97;

function checkSize(byteCount: number): void {
  if (byteCount > MAX_BYTE_COUNT) {
    throw new FileError('tooLarge');
  }
}

async function readText(document: PickedDocument): Promise<string> {
  checkSize(document.byteCount);
  const bytes = await document.readBytes();
  // Some document providers report no size.
  checkSize(bytes.length);
  if (
    WORKBOOK_SIGNATURES.some(signature =>
      signature.every((byte, index) => bytes[index] === byte),
    )
  ) {
    throw new FileError('workbook');
  }
  // A byte-order mark, which all UTF-16 from spreadsheets has, overrides the encoding.
  const rawText = legacyHookDecode(
    bytes,
    isUtf8(bytes) ? 'utf-8' : 'windows-1252',
  );
  const text = rawText.replace(CONTROL_CHARACTERS, '');
  if (text.length < rawText.length * MIN_TEXT_RATIO) {
    throw new FileError('notATable');
  }
  return text.replace(/\r\n?/g, '\n');
}

/** Title rows and decimal commas mislead papaparse's guess, so a delimiter that reveals a header wins. */
function chooseDelimiter(text: string): string {
  const scores = DELIMITERS.map(delimiter => {
    const {rows} = previewRows(text, delimiter, HEADER_SEARCH_ROW_COUNT);
    return Math.max(0, ...rows.map(scoreHeader));
  });
  const bestScore = Math.max(...scores);
  return bestScore >= 2
    ? (DELIMITERS[scores.indexOf(bestScore)] as string)
    : previewRows(text, '', HEADER_SEARCH_ROW_COUNT).delimiter;
}

/** Rejects with a `FileError` if the document holds no table within the limits. */
export async function readSheet(
  document: PickedDocument,
  onProgress: ProgressListener,
): Promise<Sheet> {
  const text = await readText(document);
  const allRows = await parseRows(text, {
    delimiter: chooseDelimiter(text),
    maxRowCount: MAX_ROW_COUNT + HEADER_SEARCH_ROW_COUNT,
    onProgress,
  });
  if (allRows.length === 0) {
    throw new FileError('empty');
  }
  const firstRows = allRows
    .slice(0, HEADER_SEARCH_ROW_COUNT)
    .map(row => row.cells);
  const start = findTableStart(firstRows);
  if (!start) {
    throw new FileError('notATable');
  }
  const rows = allRows.slice(start.index);
  if (rows.length === 0 || rows.length > MAX_ROW_COUNT) {
    throw new FileError(rows.length === 0 ? 'noRows' : 'tooManyRows');
  }
  const columnCount = Math.max(...firstRows.map(cells => cells.length));
  const header = start.hasHeader
    ? addGroupNames(
        firstRows[start.index - 1] ?? [],
        firstRows[start.index - 2] ?? [],
      )
    : new Array<string>(columnCount).fill('');
  return stackTables(joinDateColumns({header, rows}));
}
