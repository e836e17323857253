import { validateInput } from '@tapak/core/errors/field-issues';
import type { IsoDate } from '@tapak/core/time';
import type { z } from 'zod';
import { ApiError, createFieldError } from './api-error';

/** Returns `input` parsed by `schema`, or throws `invalid_input` with each field's issue. */
export function requireValidInput<Value>(schema: z.ZodType<Value>, input: unknown): Value {
  const result = validateInput(schema, input);
  if (!result.success) throw new ApiError('invalid_input', { fields: result.issues });
  return result.value;
}

export function assertDateNotPast(field: string, date: IsoDate, today: IsoDate): void {
  if (date < today) throw createFieldError(field, 'date_in_past');
}

/** A PATCH body may repeat an immutable field, but not give it another value. */
export function assertFieldUnchanged<Field extends string>(
  field: Field,
  change: Partial<Record<Field, unknown>>,
  stored: Record<Field, unknown>,
): void {
  if (change[field] !== undefined && change[field] !== stored[field]) {
    throw createFieldError(field, 'immutable_field');
  }
}
