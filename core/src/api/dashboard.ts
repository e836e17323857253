import { z } from 'zod';
import { ATTENTION_REASONS } from '../rules/attention';
import { REGION_TYPES } from '../rules/scope';
import { TODAY_CATEGORIES } from '../rules/today-counts';
import { dayCountsSchema, dayRecordSchema, recapSchema } from './attendance';
import {
  dateSchema,
  idSchema,
  monthSchema,
  searchTextSchema,
  timestampSchema,
  timeZoneSchema,
} from './fields';
import { pageQuerySchema } from './paging';

/** Without `regionId`, a call covers the caller's own village, sub-district or regency. */
export const regionMonthQuerySchema = z.object({
  regionId: idSchema.optional(),
  month: monthSchema,
});
export type RegionMonthQuery = z.infer<typeof regionMonthQuerySchema>;

/** A person as lists name them. Village names repeat, so the sub-district is included. */
export const personLabelSchema = z.object({
  userId: idSchema,
  fullName: z.string(),
  position: z.string(),
  villageId: idSchema,
  villageName: z.string(),
  subdistrictName: z.string(),
});
export type PersonLabel = z.infer<typeof personLabelSchema>;

const todayCountsSchema = z.record(z.enum(TODAY_CATEGORIES), z.int());

export const regionSummarySchema = dayCountsSchema.extend({
  id: idSchema,
  type: z.enum(REGION_TYPES),
  name: z.string(),
  parentName: z.string().nullable(),
  today: todayCountsSchema,
  officialCount: z.int(),
  attendancePct: z.number().nullable(),
  throughDate: dateSchema.nullable(),
  villageCount: z.int(),
  startedVillageCount: z.int(),
  finalVillageCount: z.int(),
  attentionVillageCount: z.int(),
  /** The most urgent reason among the region's villages. */
  attentionReason: z.enum(ATTENTION_REASONS).nullable(),
});
export type RegionSummary = z.infer<typeof regionSummarySchema>;

const officialRecapSchema = recapSchema.extend({
  fullName: z.string(),
  position: z.string(),
  hasStarted: z.boolean(),
});

const monthPointSchema = z.object({ month: monthSchema, attendancePct: z.number().nullable() });
export type MonthPoint = z.infer<typeof monthPointSchema>;

/** `GET /dashboard`. */
export const regionOverviewSchema = z.object({
  month: monthSchema,
  serverTime: timestampSchema,
  timezone: timeZoneSchema,
  /** The counts at `serverTime`, whichever month is selected. */
  today: todayCountsSchema,
  attendancePct: z.number().nullable(),
  region: regionSummarySchema,
  /** Consecutive months that include `month`, oldest first. */
  trend: z.array(monthPointSchema),
  /** The region's children, with those that need attention first. */
  regions: z.array(regionSummarySchema),
  /** For a regency: the few villages that most need attention. */
  priorityVillages: z.array(regionSummarySchema),
  /** For a village: its officials in report order. */
  officials: z.array(officialRecapSchema),
});
export type RegionOverview = z.infer<typeof regionOverviewSchema>;

/** `GET /dashboard/today`. */
export const todayListQuerySchema = pageQuerySchema.extend({
  regionId: idSchema.optional(),
  category: z.enum(TODAY_CATEGORIES),
});
export type TodayListQuery = z.output<typeof todayListQuerySchema>;

export const todayEntrySchema = personLabelSchema.extend({
  ...dayRecordSchema.pick({
    date: true,
    timezone: true,
    lateMin: true,
    leaveType: true,
    excused: true,
  }).shape,
  startsAt: timestampSchema,
  /** Null where there is no in-tap, or it is disallowed. */
  inAt: timestampSchema.nullable(),
  selfieKey: z.string().nullable(),
});
export type TodayEntry = z.infer<typeof todayEntrySchema>;

/** `GET /dashboard/matrix`. */
export const dayMatrixQuerySchema = z.object({ villageId: idSchema, month: monthSchema });
export type DayMatrixQuery = z.infer<typeof dayMatrixQuerySchema>;

const matrixRowSchema = z.object({
  userId: idSchema,
  fullName: z.string(),
  position: z.string(),
  /** Oldest first, up to today. */
  days: z.array(
    dayRecordSchema.pick({
      date: true,
      status: true,
      leaveType: true,
      excused: true,
      closed: true,
    }),
  ),
});
export type MatrixRow = z.infer<typeof matrixRowSchema>;

export const dayMatrixSchema = z.object({
  villageName: z.string(),
  month: monthSchema,
  /** The date at the village's office. */
  today: dateSchema,
  rows: z.array(matrixRowSchema),
});
export type DayMatrix = z.infer<typeof dayMatrixSchema>;

/** `GET /dashboard/villages`. */
export const villageSearchQuerySchema = pageQuerySchema.extend({
  regionId: idSchema.optional(),
  search: searchTextSchema.default(''),
});
export type VillageSearchQuery = z.output<typeof villageSearchQuerySchema>;

export const villageChoiceSchema = z.object({
  id: idSchema,
  name: z.string(),
  subdistrictName: z.string(),
});
export type VillageChoice = z.infer<typeof villageChoiceSchema>;
