import { z } from 'zod';
import { toIssueMessage } from '../errors/field-issues';
import { createDateRangeCheck } from './date-range';
import { clockTimeSchema, createTextSchema, dateSchema, idSchema } from './fields';
import { regionReferenceSchema } from './regions';

const MAX_GRACE_MIN = 240;
const MAX_SPECIAL_HOURS_DAYS = 366;
const MAX_TARGET_REGIONS = 1000;

const settingNameSchema = createTextSchema(1, 100);
const weekdayKeySchema = z.enum(['1', '2', '3', '4', '5', '6', '7']);
const hoursSchema = z.object({ startTime: clockTimeSchema, endTime: clockTimeSchema });
type Hours = z.infer<typeof hoursSchema>;

/** A shift may run overnight, but it cannot be empty. */
const shiftHoursCheck = z.refine<Hours>((hours) => hours.endTime !== hours.startTime, {
  path: ['endTime'],
  message: toIssueMessage('end_time_equals_start'),
});
const daytimeHoursCheck = z.refine<Hours>((hours) => hours.endTime > hours.startTime, {
  path: ['endTime'],
  message: toIssueMessage('end_time_not_after_start'),
});

const termsShape = {
  ...hoursSchema.shape,
  workDays: z
    .array(z.int().min(1).max(7))
    .min(1)
    .max(7)
    .overwrite((weekdays) => [...new Set(weekdays)].sort()),
  graceMin: z.int().min(0).max(MAX_GRACE_MIN),
  dayHours: z.partialRecord(weekdayKeySchema, hoursSchema.check(shiftHoursCheck)),
};
export const scheduleTermsSchema = z.object(termsShape).check(shiftHoursCheck);

export const scheduleVersionSchema = z.object({ ...termsShape, effectiveFrom: dateSchema });
export type ScheduleVersion = z.infer<typeof scheduleVersionSchema>;

/** The top-level terms are today's. In the result of a write, they are the terms written. */
export const scheduleSchema = scheduleVersionSchema.extend({
  id: idSchema,
  villageId: idSchema,
  villageName: z.string(),
  subdistrictName: z.string(),
  name: z.string(),
  /** The village's latest choice of default schedule, which applies from `defaultFrom`. */
  isDefault: z.boolean(),
  defaultFrom: dateSchema.nullable(),
  /** Latest first, planned versions included. */
  versions: z.array(scheduleVersionSchema),
});
export type Schedule = z.infer<typeof scheduleSchema>;

const scheduleDraftSchema = z.object({
  ...termsShape,
  name: settingNameSchema,
  dayHours: termsShape.dayHours.default({}),
  /** A village's first schedule is its default whatever this says. */
  isDefault: z.boolean().optional(),
  effectiveFrom: dateSchema.nullish(),
});
export type ScheduleDraft = z.output<typeof scheduleDraftSchema>;

/** `POST /admin/schedules`. */
export const newScheduleSchema = scheduleDraftSchema
  .extend({ villageId: idSchema })
  .check(shiftHoursCheck);
export type NewSchedule = z.output<typeof newScheduleSchema>;

/** `PATCH /admin/schedules/:id`. `effectiveFrom` defaults to tomorrow. */
export const scheduleChangeSchema = scheduleDraftSchema
  .extend({ villageId: idSchema, dayHours: termsShape.dayHours })
  .partial();
export type ScheduleChange = z.output<typeof scheduleChangeSchema>;

/**
 * `POST /admin/schedules/apply`: each village in `regionIds` gets the schedule, or a new version of
 * its schedule with that name. `isDefault` defaults to true.
 */
export const scheduleRolloutSchema = scheduleDraftSchema
  .extend({ regionIds: z.array(idSchema).min(1).max(MAX_TARGET_REGIONS) })
  .check(shiftHoursCheck);
export type ScheduleRollout = z.output<typeof scheduleRolloutSchema>;

export const rolloutResultSchema = z.object({ created: z.int(), updated: z.int() });
export type RolloutResult = z.infer<typeof rolloutResultSchema>;

/** `POST /admin/special-hours`. */
export const newSpecialHoursSchema = hoursSchema
  .extend({
    regionId: idSchema,
    name: settingNameSchema,
    startDate: dateSchema,
    endDate: dateSchema,
    dayHours: z.partialRecord(weekdayKeySchema, hoursSchema.check(daytimeHoursCheck)).default({}),
  })
  .check(daytimeHoursCheck, createDateRangeCheck(MAX_SPECIAL_HOURS_DAYS));
export type NewSpecialHours = z.output<typeof newSpecialHoursSchema>;

export const specialHoursSchema = regionReferenceSchema.extend({
  ...newSpecialHoursSchema.shape,
  id: idSchema,
  /** The first date on which withdrawn hours no longer apply. */
  withdrawnFrom: dateSchema.nullable(),
});
export type SpecialHours = z.output<typeof specialHoursSchema>;

/** `PATCH /admin/special-hours/:id`. `effectiveFrom` defaults to tomorrow. */
export const specialHoursWithdrawalSchema = z.object({
  withdrawn: z.literal(true),
  effectiveFrom: dateSchema.nullish(),
});
export type SpecialHoursWithdrawal = z.output<typeof specialHoursWithdrawalSchema>;
