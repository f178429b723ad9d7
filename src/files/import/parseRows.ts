import Papa from 'papaparse';
import {yieldToInterface} from '../yieldToInterface';
import {FileError} from './errors';
import type {ProgressListener, SheetRow} from './types';

const CHUNK_LENGTH = 128 * 1024;

interface ParseOptions {
  delimiter: string;
  maxRowCount: number;
  onProgress: ProgressListener;
}

/** Parses the first `rowCount` rows. An empty `delimiter` lets papaparse guess it. */
export function previewRows(
  text: string,
  delimiter: string,
  rowCount: number,
): {rows: string[][]; delimiter: string} {
  const {data, meta} = Papa.parse<string[]>(text.slice(0, CHUNK_LENGTH), {
    delimiter,
    newline: '\n',
    preview: rowCount,
    skipEmptyLines: true,
  });
  return {rows: data, delimiter: meta.delimiter};
}

/** Returns the non-empty rows with trimmed cells. `text` must have "\n" line ends. */
export function parseRows(
  text: string,
  {delimiter, maxRowCount, onProgress}: ParseOptions,
): Promise<SheetRow[]> {
  const rows: SheetRow[] = [];
  let line = 1;

  function addRows({data, errors}: Papa.ParseResult<string[]>): void {
    data.forEach((cells, index) => {
      // After a stray quote the parser takes the following rows for one cell.
      if (index === errors[0]?.row) {
        throw new FileError('unclosedQuote', line);
      }
      const content = cells.join('');
      if (content.trim() !== '') {
        rows.push({line, cells: cells.map(cell => cell.trim())});
      }
      line += content.includes('\n') ? content.split('\n').length : 1;
    });
    if (rows.length > maxRowCount) {
      throw new FileError('tooManyRows');
    }
  }

  return new Promise((resolve, reject) => {
    async function processChunk(
      result: Papa.ParseResult<string[]>,
      parser: Papa.Parser,
    ): Promise<void> {
      parser.pause();
      addRows(result);
      onProgress(result.meta.cursor / text.length);
      await yieldToInterface();
      parser.resume();
    }

    Papa.parse<string[]>(text, {
      delimiter,
      newline: '\n',
      chunkSize: CHUNK_LENGTH,
      chunk: (result: Papa.ParseResult<string[]>, parser: Papa.Parser) => {
        processChunk(result, parser).catch(reject);
      },
      complete: () => resolve(rows),
    });
  });
}
