import { z } from 'zod';
import { TAP_KINDS } from '../rules/tap';
import { dateSchema, timestampSchema, timeZoneSchema } from './fields';
import { createPageSchema } from './paging';

const shiftReminderSchema = z.object({
  kind: z.enum(TAP_KINDS),
  /** The date on which the shift starts. */
  date: dateSchema,
  at: timestampSchema,
  /** The start of the shift for `in`, and its end for `out`. */
  dueAt: timestampSchema,
  timezone: timeZoneSchema,
});
export type ShiftReminder = z.infer<typeof shiftReminderSchema>;

/** `GET /reminders`: a single page, earliest first. */
export const reminderPageSchema = createPageSchema(shiftReminderSchema);
