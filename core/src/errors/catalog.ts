import { fillTemplate, type Language } from '../language';
import { applicationErrors } from './applications';
import { authErrors } from './auth';
import type { FieldIssue } from './field-issues';
import { generalErrors } from './general';
import { importErrors } from './imports';
import { peopleErrors } from './people';
import { reportErrors } from './reports';
import { reviewErrors } from './review';
import { setupErrors } from './setup';
import { tapErrors } from './taps';

/** Every error that the API returns. The server and the app both take their texts from here. */
export const ERRORS = {
  ...generalErrors,
  ...authErrors,
  ...tapErrors,
  ...applicationErrors,
  ...setupErrors,
  ...peopleErrors,
  ...reportErrors,
  ...reviewErrors,
  ...importErrors,
} as const;

export type ErrorCode = keyof typeof ERRORS;

export interface ErrorDetails {
  /** Present on `invalid_input`. */
  fields?: FieldIssue[];
  [name: string]: unknown;
}

/** The body of every 4xx and 5xx response. */
export interface ErrorBody {
  error: { code: ErrorCode; message: string } & ErrorDetails;
}

export function isErrorCode(code: unknown): code is ErrorCode {
  return typeof code === 'string' && Object.hasOwn(ERRORS, code);
}

export function formatError(code: ErrorCode, details: ErrorDetails, language: Language): string {
  return fillTemplate(ERRORS[code][language], details).trim();
}
