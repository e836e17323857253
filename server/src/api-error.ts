import type { ErrorCode, ErrorDetails } from '@tapak/core/errors/catalog';
import type { FieldIssueCode } from '@tapak/core/errors/field-issues';

/** A refusal from the catalog in `@tapak/core/errors`. Throwing it rolls the transaction back. */
export class ApiError extends Error {
  constructor(
    readonly code: ErrorCode,
    readonly details: ErrorDetails = {},
  ) {
    super(code);
  }
}

/** An `invalid_input` refusal that a form shows beside `field`. */
export function createFieldError(field: string, code: FieldIssueCode, limit?: number): ApiError {
  return new ApiError('invalid_input', { fields: [{ field, code, limit }] });
}
