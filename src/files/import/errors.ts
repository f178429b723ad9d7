import type {NumberLimits} from '@domain/limits';
import type {ColumnRole} from './types';

export const MAX_FILE_MEGABYTES = 10;
export const MAX_ROW_COUNT = 50_000;

export type FileErrorCode =
  | 'tooLarge'
  | 'tooManyRows'
  | 'empty'
  | 'noRows'
  | 'workbook'
  | 'notATable'
  | 'unclosedQuote'
  | 'readFailed';

/** No part of the file can be imported. */
export class FileError extends Error {
  constructor(
    readonly code: FileErrorCode,
    readonly line?: number,
  ) {
    super(`Cannot import the file: ${code}`);
  }
}

export type RowProblem =
  | {code: 'extraCells' | 'sameLocation'}
  | {code: 'missing'; role: ColumnRole}
  | {
      code:
        | 'notADate'
        | 'impossibleDate'
        | 'dateTooEarly'
        | 'dateTooLate'
        | 'notATime'
        | 'unknownKind';
      value: string;
    }
  | {code: 'notANumber'; role: ColumnRole; value: string}
  | {code: 'tooLong'; role: ColumnRole; maxLength: number}
  | {code: 'outOfRange'; role: ColumnRole; amount: number; limits: NumberLimits}
  | {code: 'notWholeBags' | 'notHalfBags'; amount: number};

export type LineError = RowProblem & {line: number};

/** One row cannot be imported. */
export class RowError extends Error {
  constructor(readonly problem: RowProblem) {
    super(`Cannot import the row: ${problem.code}`);
  }
}
