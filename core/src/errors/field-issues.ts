import type { z } from 'zod';
import { fillTemplate, type Language } from '../language';
import { applicationFieldIssues } from './applications';
import { authFieldIssues } from './auth';
import { generalFieldIssues } from './general';
import { importFieldIssues } from './imports';
import { peopleFieldIssues } from './people';
import { setupFieldIssues } from './setup';

const FIELD_ISSUES = {
  ...generalFieldIssues,
  ...authFieldIssues,
  ...applicationFieldIssues,
  ...setupFieldIssues,
  ...peopleFieldIssues,
  ...importFieldIssues,
} as const;

export type FieldIssueCode = keyof typeof FIELD_ISSUES;

/** A problem with one input field, whether a form or the server found it. */
export interface FieldIssue {
  /** The field's dotted path, such as `dayHours.5.endTime`. */
  field: string;
  code: FieldIssueCode;
  limit?: number;
}

/**
 * Type-checks an issue code for use as a zod `message`.
 * A refinement supplies `{{limit}}` through `params: { limit }`.
 */
export function toIssueMessage(code: FieldIssueCode): string {
  return code;
}

function isFieldIssueCode(message: string): message is FieldIssueCode {
  return Object.hasOwn(FIELD_ISSUES, message);
}

function classifyTypeIssue(issue: z.core.$ZodIssueInvalidType): FieldIssueCode {
  if (issue.input === undefined || issue.input === null) return 'required';
  if (issue.expected === 'int') return 'invalid_integer';
  return issue.expected === 'number' ? 'invalid_number' : 'invalid_value';
}

function classifyIssue(issue: z.core.$ZodIssue): Omit<FieldIssue, 'field'> {
  if (isFieldIssueCode(issue.message)) {
    return {
      code: issue.message,
      limit: issue.code === 'custom' ? issue.params?.limit : undefined,
    };
  }
  switch (issue.code) {
    case 'invalid_type':
      return { code: classifyTypeIssue(issue) };
    case 'invalid_value':
      return { code: 'invalid_option' };
    case 'invalid_format':
      return { code: issue.format === 'email' ? 'invalid_email' : 'invalid_value' };
    case 'too_small': {
      const limit = Number(issue.minimum);
      if (issue.origin === 'string') return { code: limit === 1 ? 'required' : 'too_short', limit };
      return { code: issue.origin === 'array' ? 'too_few' : 'too_small', limit };
    }
    case 'too_big': {
      const limit = Number(issue.maximum);
      if (issue.origin === 'string') return { code: 'too_long', limit };
      return { code: issue.origin === 'array' ? 'too_many' : 'too_big', limit };
    }
    default:
      return { code: 'invalid_value' };
  }
}

type ValidationResult<Value> =
  { success: true; value: Value } | { success: false; issues: FieldIssue[] };

/** Parses `input` with `schema` and reports each problem as a translatable field issue. */
export function validateInput<Schema extends z.ZodType>(
  schema: Schema,
  input: unknown,
): ValidationResult<z.output<Schema>> {
  const result = schema.safeParse(input, { reportInput: true });
  if (result.success) return { success: true, value: result.data };
  const issues = result.error.issues.map((issue): FieldIssue => {
    const field = issue.path.join('.');
    return issue.input === '' ? { field, code: 'required' } : { field, ...classifyIssue(issue) };
  });
  return { success: false, issues };
}

export function formatFieldIssue(issue: Omit<FieldIssue, 'field'>, language: Language): string {
  return fillTemplate(FIELD_ISSUES[issue.code][language], { limit: issue.limit });
}
