import type { RowLocation } from '@tapak/core/api/imports';
import type { ProblemCode } from '../texts/problems';

export const WHOLE_FILE: RowLocation = { sheet: null, row: 0 };

/** A problem after which no row of the file can be trusted. */
export class UnreadableFileError extends Error {
  constructor(
    readonly code: ProblemCode,
    readonly location: RowLocation = WHOLE_FILE,
  ) {
    super(`The file cannot be parsed: ${code} at row ${location.row}`);
  }
}

export interface ExceededLimit {
  code: 'too_many_rows' | 'too_many_columns' | 'unpacked_too_large';
  limit: number;
}

export class LimitExceededError extends Error implements ExceededLimit {
  constructor(
    readonly code: ExceededLimit['code'],
    readonly limit: number,
  ) {
    super(`The file exceeds a limit: ${code}, limit ${limit}`);
  }
}
