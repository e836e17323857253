import { z } from 'zod';
import { DAY_STATUSES, EXCUSE_PARTS, LEAVE_TYPES } from '../rules/day';
import { TAP_STATES } from '../rules/tap';
import { dateSchema, idSchema, monthSchema, timestampSchema, timeZoneSchema } from './fields';
import { tapSchema } from './taps';

export const shiftTimesSchema = z.object({
  startsAt: timestampSchema,
  lateAfter: timestampSchema,
  endsAt: timestampSchema,
});
export type ShiftTimes = z.infer<typeof shiftTimesSchema>;

export const plannedDaySchema = z.object({
  date: dateSchema,
  timezone: timeZoneSchema,
  /** Null where the date is not a work day. A holiday or a day of leave keeps its shift. */
  shift: shiftTimesSchema.nullable(),
  holidayName: z.string().nullable(),
  leaveType: z.enum(LEAVE_TYPES).nullable(),
});
export type PlannedDay = z.infer<typeof plannedDaySchema>;

export const dayRecordSchema = plannedDaySchema.extend({
  /** Null while an open work day has no in-tap. */
  status: z.enum(DAY_STATUSES).nullable(),
  closed: z.boolean(),
  lateMin: z.int(),
  earlyMin: z.int(),
  missingOut: z.boolean(),
  excused: z.enum(EXCUSE_PARTS).nullable(),
  inTap: tapSchema.nullable(),
  outTap: tapSchema.nullable(),
});
export type DayRecord = z.infer<typeof dayRecordSchema>;

export const officeSchema = z.object({
  id: idSchema,
  villageId: idSchema,
  lat: z.number(),
  lng: z.number(),
  radiusM: z.int(),
  timezone: timeZoneSchema,
  /** Days count from this date. Null until the Administrator starts the village. */
  startsOn: dateSchema.nullable(),
});
export type Office = z.infer<typeof officeSchema>;

export const deductionRatesSchema = z.object({
  latePctPerEvent: z.number(),
  earlyPctPerEvent: z.number(),
  absentPctPerDay: z.number(),
  maxPctPerMonth: z.number(),
});

export const dayCountsSchema = z.object({
  workDays: z.int(),
  presentDays: z.int(),
  leaveDays: z.int(),
  permissionDays: z.int(),
  sickDays: z.int(),
  dutyDays: z.int(),
  absentDays: z.int(),
  lateCount: z.int(),
  earlyCount: z.int(),
  excusedDays: z.int(),
});

export const recapSchema = dayCountsSchema.extend({
  userId: idSchema,
  month: monthSchema,
  attendancePct: z.number().nullable(),
  deductionPct: z.number(),
  /** Null where no deduction rule applies. */
  rates: deductionRatesSchema.nullable(),
  /** The last closed day that the figures include; null before the first one closes. */
  throughDate: dateSchema.nullable(),
  /** 0 while the month is running, then 1, and 1 more for each later change. */
  version: z.int(),
  generatedAt: timestampSchema,
});
export type Recap = z.infer<typeof recapSchema>;

/** `GET /schedule`: everything that Home and Tap Capture need, in one round trip. */
export const scheduleOverviewSchema = z.object({
  serverTime: timestampSchema,
  office: officeSchema.nullable(),
  allowedMockApps: z.array(z.string()),
  today: dayRecordSchema.extend({ state: z.enum(TAP_STATES) }),
  /** When `today` next becomes another day without a tap; the app reloads then. */
  validUntil: timestampSchema,
  /** Monday to Sunday of the week that contains `today`. */
  week: z.array(plannedDaySchema),
  lastTap: tapSchema.nullable(),
  recap: recapSchema,
});
export type ScheduleOverview = z.infer<typeof scheduleOverviewSchema>;

/** `GET /history`. */
export const historyQuerySchema = z.object({ month: monthSchema, userId: idSchema.optional() });
export type HistoryQuery = z.infer<typeof historyQuerySchema>;

export const monthHistorySchema = z.object({
  user: z.object({ id: idSchema, fullName: z.string(), position: z.string() }),
  /** An Official's view of a colleague: statuses only, with no taps, leave type or deduction. */
  summaryOnly: z.boolean(),
  /** The month's report is final, so its days cannot change. */
  final: z.boolean(),
  /** Oldest first, up to today. */
  days: z.array(dayRecordSchema),
  recap: recapSchema.partial({
    deductionPct: true,
    rates: true,
    permissionDays: true,
    sickDays: true,
    dutyDays: true,
  }),
});
export type MonthHistory = z.infer<typeof monthHistorySchema>;
