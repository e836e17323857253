import type { RowLocation } from '@tapak/core/api/imports';
import { formatFieldIssue, validateInput } from '@tapak/core/errors/field-issues';
import type { IsoDate } from '@tapak/core/time';
import type { z } from 'zod';
import { RowError } from '../report';
import { parseDate, parseMonthFirstDate } from '../values/dates';
import type { Heading } from './heading';
import type { Column } from './layout';

export interface DataRow<Field extends string> {
  location: RowLocation;
  heading: Heading;
  /** A field is absent if the table has no such column, and undefined if its cell is empty. */
  values: Partial<Record<Field, string>>;
}

export function requireText(column: Column, text: string | undefined): string {
  if (text === undefined) throw new RowError('missing_value', { column });
  return text;
}

/** Applies the schema that the matching form uses. */
export function validateCell<Value>(
  column: Column,
  schema: z.ZodType<Value>,
  input: unknown,
): Value {
  if (input === undefined) throw new RowError('missing_value', { column });
  const result = validateInput(schema, input);
  if (result.success) return result.value;
  const [issue = { code: 'invalid_value' as const }] = result.issues;
  const reason = { en: formatFieldIssue(issue, 'en'), id: formatFieldIssue(issue, 'id') };
  throw new RowError('invalid_value', { column, value: String(input), reason });
}

/** The error for a `value` that `parseDate` refuses. */
export function createDateError(column: Column, value: string): RowError {
  return new RowError(parseMonthFirstDate(value) ? 'month_first_date' : 'invalid_date', {
    column,
    value,
  });
}

export function requireDate(column: Column, value: string, defaultYear?: string): IsoDate {
  const date = parseDate(value, defaultYear);
  if (!date) throw createDateError(column, value);
  return date;
}
