import { z } from 'zod';
import { REPORT_STATES } from '../rules/report-state';
import { COMPARED_FIELDS } from '../rules/report-changes';
import { REGION_TYPES } from '../rules/scope';
import { dayCountsSchema } from './attendance';
import { createTextSchema, dateSchema, idSchema, monthSchema, timestampSchema } from './fields';

export const EXPORT_FORMATS = ['pdf', 'xlsx'] as const;
export type ExportFormat = (typeof EXPORT_FORMATS)[number];

export const EXPORT_MIME_TYPES: Record<ExportFormat, string> = {
  pdf: 'application/pdf',
  xlsx: 'application/vnd.openxmlformats-officedocument.spreadsheetml.sheet',
};

export const MAX_REOPEN_REASON_LENGTH = 500;

/** `regionId` defaults to the widest region that the user sees. */
export const registerExportRequestSchema = z.object({
  format: z.enum(EXPORT_FORMATS),
  regionId: idSchema.nullish(),
});
export type RegisterExportRequest = z.infer<typeof registerExportRequestSchema>;

export const recapExportRequestSchema = registerExportRequestSchema.extend({ month: monthSchema });
export type RecapExportRequest = z.infer<typeof recapExportRequestSchema>;

export const fileLinkSchema = z.object({
  /** A path on this server, fetched with the bearer header. */
  url: z.string(),
  fileName: z.string(),
});
export type FileLink = z.infer<typeof fileLinkSchema>;

/** Until `ready`, `url` answers 202 with this same object. */
export const exportStatusSchema = fileLinkSchema.extend({
  id: idSchema,
  ready: z.boolean(),
  /** From 0 to 1. */
  progress: z.number(),
});
export type ExportStatus = z.infer<typeof exportStatusSchema>;

export const reportRegionSchema = z.object({
  id: idSchema,
  type: z.enum(REGION_TYPES),
  name: z.string(),
  /** Set for a village, because village names repeat. */
  subdistrictName: z.string().nullable(),
});
export type ReportRegion = z.infer<typeof reportRegionSchema>;

const comparedValueSchema = z.union([z.string(), z.number()]).nullable();

export const officialChangeSchema = z.object({
  userId: idSchema,
  fullName: z.string(),
  kind: z.enum(['added', 'removed', 'changed']),
  fields: z.array(
    z.object({
      field: z.enum(COMPARED_FIELDS),
      before: comparedValueSchema,
      after: comparedValueSchema,
    }),
  ),
  days: z.array(z.object({ date: dateSchema, before: z.string(), after: z.string() })),
});

export const finalReportSchema = z.object({
  id: idSchema,
  villageId: idSchema,
  villageName: z.string(),
  month: monthSchema,
  /** 0 for the first final report of a month. */
  revision: z.int(),
  number: z.string(),
  /** `reopened` lasts until the next revision makes it `superseded`. */
  status: z.enum(['current', 'reopened', 'superseded']),
  finalisedAt: timestampSchema,
  signerName: z.string(),
  /** With `Plh.` or `Plt.` for an acting Head. */
  signerTitle: z.string(),
  chainHead: z.string(),
  verificationUrl: z.string(),
  /** The differences from the previous revision. */
  changes: z.array(officialChangeSchema),
  reopening: z.object({ reason: z.string(), byName: z.string(), at: timestampSchema }).nullable(),
  files: z.record(z.enum(EXPORT_FORMATS), fileLinkSchema),
});
export type FinalReport = z.infer<typeof finalReportSchema>;

export const finalFileParamsSchema = z.object({ id: idSchema, format: z.enum(EXPORT_FORMATS) });

export const villageMonthSchema = z.object({ villageId: idSchema, month: monthSchema });
export type VillageMonth = z.infer<typeof villageMonthSchema>;

export const finaliseRequestSchema = villageMonthSchema.extend({
  /** The `contentDigest` that the Head reviewed. If the content differs now, the call is refused. */
  contentDigest: createTextSchema(1, 64).optional(),
});
export type FinaliseRequest = z.infer<typeof finaliseRequestSchema>;

/** Takes `villageId`, or `regionId` for every final village of a sub-district or regency. */
export const reopenRequestSchema = z.object({
  villageId: idSchema.optional(),
  regionId: idSchema.optional(),
  month: monthSchema,
  reason: createTextSchema(1, MAX_REOPEN_REASON_LENGTH),
});
export type ReopenRequest = z.infer<typeof reopenRequestSchema>;

export const reopenResultSchema = z.object({ month: monthSchema, villageIds: z.array(idSchema) });
export type ReopenResult = z.infer<typeof reopenResultSchema>;

export const unexcusedDaySchema = z.object({
  userId: idSchema,
  fullName: z.string(),
  date: dateSchema,
  kind: z.enum(['absent', 'missing_out']),
});
export type UnexcusedDay = z.infer<typeof unexcusedDaySchema>;

export const officialFiguresSchema = dayCountsSchema.extend({
  userId: idSchema,
  fullName: z.string(),
  position: z.string(),
  hasStarted: z.boolean(),
  attendancePct: z.number().nullable(),
  deductionPct: z.number(),
});
export type OfficialFigures = z.infer<typeof officialFiguresSchema>;

/** `GET /reports/village`: what the Head reviews before finalising, and the month's revisions. */
export const villageReportSchema = z.object({
  region: reportRegionSchema,
  month: monthSchema,
  state: z.enum(REPORT_STATES),
  /** Every day of the month has closed. */
  isMonthClosed: z.boolean(),
  undecidedApplicationCount: z.int(),
  /** Flagged taps and mock attempts that nobody has checked. They do not block finalising. */
  uncheckedCount: z.int(),
  /** The absences and missing out-taps of the month's last three work days. */
  recentUnexcusedDays: z.array(unexcusedDaySchema),
  attendancePct: z.number().nullable(),
  officials: z.array(officialFiguresSchema),
  contentDigest: z.string(),
  /** For a reopened month, the differences from its last final report. */
  pendingChanges: z.array(officialChangeSchema),
  /** Newest first. */
  revisions: z.array(finalReportSchema),
});
export type VillageReport = z.infer<typeof villageReportSchema>;

export const reportProgressQuerySchema = z.object({
  regionId: idSchema.optional(),
  month: monthSchema,
});
export type ReportProgressQuery = z.infer<typeof reportProgressQuerySchema>;

const finalCountsSchema = z.object({ startedCount: z.int(), finalCount: z.int() });

/** `GET /reports`: which villages of a region have finalised a month. */
export const reportProgressSchema = finalCountsSchema.extend({
  region: reportRegionSchema,
  month: monthSchema,
  isFinal: z.boolean(),
  officialCount: z.int(),
  /** The last closed day that the figures count. */
  throughDate: dateSchema.nullable(),
  subdistricts: z.array(finalCountsSchema.extend({ id: idSchema, name: z.string() })),
  villages: z.array(
    z.object({
      id: idSchema,
      name: z.string(),
      subdistrictId: idSchema,
      subdistrictName: z.string(),
      state: z.enum(REPORT_STATES),
      /** Of the last final report. */
      revision: z.int().nullable(),
      attendancePct: z.number().nullable(),
    }),
  ),
});
export type ReportProgress = z.infer<typeof reportProgressSchema>;
