import { z } from 'zod';
import { booleanTextSchema, idSchema } from './fields';

export const IMPORT_KINDS = ['regions', 'offices', 'staff', 'holidays'] as const;
export type ImportKind = (typeof IMPORT_KINDS)[number];

export const IMPORT_OUTCOMES = ['created', 'updated', 'unchanged', 'skipped'] as const;
export type ImportOutcome = (typeof IMPORT_OUTCOMES)[number];

export const MAX_IMPORT_MB = 10;
export const MAX_IMPORT_UNPACKED_MB = 64;
export const MAX_IMPORT_ROW_COUNT = 100_000;
export const MAX_IMPORT_COLUMN_COUNT = 200;
/** A result lists this many problems, and this many entries of each outcome. Counts are complete. */
export const MAX_LISTED_ROW_COUNT = 1000;

export const importParamsSchema = z.object({ kind: z.enum(IMPORT_KINDS) });

/** The text fields of `POST /admin/imports/:kind`. The file is the multipart file `file`. */
export const importRequestSchema = z.object({
  commit: booleanTextSchema.default(false),
  /** The village of a staff or office list that names none. */
  villageId: idSchema.optional(),
});
export type ImportRequest = z.output<typeof importRequestSchema>;

const rowLocationSchema = z.object({
  /** Null unless the file has several sheets. */
  sheet: z.string().nullable(),
  /** The row number that a spreadsheet shows, the line of an ICS event, or 0 for the whole file. */
  row: z.int(),
});
export type RowLocation = z.infer<typeof rowLocationSchema>;

const importProblemSchema = rowLocationSchema.extend({ message: z.string() });
export type ImportProblem = z.infer<typeof importProblemSchema>;

const importEntrySchema = rowLocationSchema.extend({
  outcome: z.enum(IMPORT_OUTCOMES),
  title: z.string(),
  subtitle: z.string(),
  /** Each changed value, or the reason for a skip. */
  details: z.array(z.string()),
});
export type ImportEntry = z.infer<typeof importEntrySchema>;

export const importResultSchema = z.object({
  /** False for a preview and for a file with problems. */
  committed: z.boolean(),
  created: z.int(),
  updated: z.int(),
  unchanged: z.int(),
  skipped: z.int(),
  problemCount: z.int(),
  problems: z.array(importProblemSchema),
  entries: z.array(importEntrySchema),
  /** The sheets, columns and rows that were not read as data, and the final months left as they are. */
  notices: z.array(z.string()),
  /** The file does not identify its village, so `villageId` would resolve a problem. */
  needsVillage: z.boolean(),
});
export type ImportResult = z.infer<typeof importResultSchema>;
