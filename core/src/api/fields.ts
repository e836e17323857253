import { z } from 'zod';
import { toIssueMessage } from '../errors/field-issues';
import { TIME_ZONE_NAMES, TIME_ZONES } from '../time';

// PostgreSQL rejects NUL in text, and an unpaired surrogate has no UTF-8 encoding.
const UNSTORABLE_CHARACTER = /[\0\uD800-\uDFFF]/u;
const SUPPORTED_YEAR = /^(19|20)\d\d-/;

/** Trimmed text of `minLength` to `maxLength` characters. Every free-text field uses it. */
export function createTextSchema(minLength: number, maxLength: number): z.ZodString {
  return z
    .string()
    .trim()
    .min(minLength)
    .max(maxLength)
    .refine((text) => !UNSTORABLE_CHARACTER.test(text), toIssueMessage('invalid_characters'));
}

export const searchTextSchema = createTextSchema(0, 100);
export const idSchema = z.guid().toLowerCase();

function getDateIssueMessage({ input }: { input?: unknown }): string {
  return toIssueMessage(input === null || input === undefined ? 'required' : 'invalid_date');
}

export const dateSchema = z.iso
  .date({ error: getDateIssueMessage, abort: true })
  .regex(SUPPORTED_YEAR, { message: toIssueMessage('invalid_date'), abort: true });
export const monthSchema = z
  .string(toIssueMessage('invalid_month'))
  .regex(/^20\d\d-(0[1-9]|1[0-2])$/, { message: toIssueMessage('invalid_month'), abort: true });
export const clockTimeSchema = z
  .string()
  .regex(/^([01]\d|2[0-3]):[0-5]\d$/, toIssueMessage('invalid_time'));
export const timestampSchema = z.iso.datetime({ offset: true }).regex(SUPPORTED_YEAR);
export const latitudeSchema = z.number().min(-90).max(90);
export const longitudeSchema = z.number().min(-180).max(180);
export const timeZoneSchema = z.enum(TIME_ZONE_NAMES);

/** An IANA zone name, or its Indonesian abbreviation (WIB, WITA, WIT). */
export const timeZoneInputSchema = z
  .string()
  .transform(
    (text): string =>
      TIME_ZONE_NAMES.find((name) => TIME_ZONES[name].abbreviation === text) ?? text,
  )
  .pipe(timeZoneSchema);

// Multipart fields and query parameters arrive as strings.
export const numberTextSchema = z
  .string()
  .trim()
  .regex(/^-?\d+(\.\d+)?(e[+-]?\d+)?$/i, toIssueMessage('invalid_number'))
  .transform(Number);
export const booleanTextSchema = z.stringbool({ truthy: ['true', '1'], falsy: ['false', '0'] });

export const idParamsSchema = z.object({ id: idSchema });
