import { z } from 'zod';
import { APPLICATION_KINDS } from '../rules/application-state';
import { TIERS } from '../rules/scope';
import { dateSchema, idSchema, monthSchema, timestampSchema } from './fields';
import { createPageSchema } from './paging';

/** Has no leave type, reason or comment: a notification must not reveal a diagnosis. */
const applicationEventSchema = z.object({
  kind: z.enum([
    // To an approver: it has arrived in their queue.
    'application_waiting',
    // To an Administrator: nobody can decide it until an acting approver is named.
    'approver_needed',
    // The rest go to the applicant.
    'application_first_approved',
    'application_rerouted',
    'application_approved',
    'application_rejected',
    'application_cancelled',
    'leave_ended_early',
  ]),
  applicationId: idSchema,
  applicationKind: z.enum(APPLICATION_KINDS),
  applicantName: z.string(),
  villageId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  /** The first day back at work, once leave has been ended early. */
  resumesOn: dateSchema.nullish(),
});

const actingTermEventSchema = z.object({
  kind: z.literal('acting_term_created'),
  tier: z.enum(TIERS),
  startDate: dateSchema,
  endDate: dateSchema,
});

const dayEventSchema = z.object({
  kind: z.enum(['absence', 'missing_out_tap', 'tap_disallowed', 'tap_restored']),
  date: dateSchema,
});

const pinEventSchema = z.object({
  kind: z.enum(['pin_proposed', 'pin_approved', 'pin_rejected']),
  villageName: z.string(),
});

const reportEventSchema = z.object({ kind: z.literal('month_reopened'), month: monthSchema });

/** What happened. A notification's text and the screen that it opens are derived from this. */
const notificationEventSchema = z.discriminatedUnion('kind', [
  applicationEventSchema,
  actingTermEventSchema,
  dayEventSchema,
  pinEventSchema,
  reportEventSchema,
]);
export type NotificationEvent = z.infer<typeof notificationEventSchema>;
export type NotificationKind = NotificationEvent['kind'];

export const notificationSchema = z.object({
  id: idSchema,
  userId: idSchema,
  title: z.string(),
  body: z.string(),
  /** The id of the leave request or correction that the notification is about. */
  leaveId: idSchema.nullable(),
  read: z.boolean(),
  at: timestampSchema,
  event: notificationEventSchema,
});
export type Notification = z.infer<typeof notificationSchema>;

/** `GET /notifications`, newest first. */
export const notificationPageSchema = createPageSchema(notificationSchema);

/** `GET /notifications/summary`, which the app polls. */
export const inboxSummarySchema = z.object({
  unreadCount: z.int(),
  /** Never decreases, so the difference between two summaries is the number of arrivals. */
  totalCount: z.int(),
  latest: notificationSchema.nullable(),
});
export type InboxSummary = z.infer<typeof inboxSummarySchema>;

/** `POST /notifications/read-all`. Notifications newer than `throughId` stay unread. */
export const readAllRequestSchema = z.object({ throughId: idSchema.optional() });
export type ReadAllRequest = z.infer<typeof readAllRequestSchema>;
