import { z } from 'zod';
import { toIssueMessage } from '../errors/field-issues';
import {
  APPLICATION_KINDS,
  APPLICATION_STATUSES,
  DECISIONS,
  EVENT_ACTIONS,
} from '../rules/application-state';
import { ROUTE_NOTES } from '../rules/approvers';
import { EXCUSE_PARTS, LEAVE_TYPES } from '../rules/day';
import type { DateRange } from '../rules/facts';
import { TIERS } from '../rules/scope';
import { createDateRangeCheck } from './date-range';
import { createTextSchema, dateSchema, idSchema, timestampSchema, timeZoneSchema } from './fields';
import { createPageSchema, pageQuerySchema } from './paging';

export const MIN_REASON_LENGTH = 10;
export const MAX_REASON_LENGTH = 500;
const MAX_PERIOD_DAYS = 366;
export const MAX_ATTACHMENT_COUNT = 3;
export const MAX_ATTACHMENT_MB = 5;
export const ATTACHMENT_TYPES = ['image/jpeg', 'image/png', 'application/pdf'];

/** The dates of leave or of an acting term. */
export const periodSchema = z
  .object({ startDate: dateSchema, endDate: dateSchema })
  .check(createDateRangeCheck(MAX_PERIOD_DAYS));

const submissionFields = {
  // Multipart encoding turns each line break into CRLF, which must not count as two characters.
  reason: z
    .string()
    .overwrite((text) => text.replaceAll('\r\n', '\n'))
    .pipe(createTextSchema(MIN_REASON_LENGTH, MAX_REASON_LENGTH)),
  /** Made by the app. The same id again returns the stored application. */
  clientId: createTextSchema(1, 100).optional(),
};

/** `POST /leave`, with the files `attachments`. */
export const newLeaveSchema = periodSchema.safeExtend({
  type: z.enum(LEAVE_TYPES),
  ...submissionFields,
});
export type NewLeave = z.infer<typeof newLeaveSchema>;

export function requiresAttachment(leave: Pick<NewLeave, 'type'> & DateRange): boolean {
  return leave.type === 'sick' && leave.endDate > leave.startDate;
}

/** `POST /corrections`, with the files `attachments`. */
export const newCorrectionSchema = z.object({
  date: dateSchema,
  part: z.enum(EXCUSE_PARTS),
  ...submissionFields,
});
export type NewCorrection = z.infer<typeof newCorrectionSchema>;

const commentSchema = createTextSchema(0, MAX_REASON_LENGTH)
  .nullish()
  .transform((comment) => comment || null);

/** `POST /leave/:id/decision` and `POST /corrections/:id/decision`. */
export const decisionRequestSchema = z
  .object({ decision: z.enum(DECISIONS), comment: commentSchema })
  .refine((request) => request.decision === 'approved' || request.comment !== null, {
    path: ['comment'],
    message: toIssueMessage('required'),
  });
export type DecisionRequest = z.input<typeof decisionRequestSchema>;

/** `POST /leave/:id/end`. `resumesOn` is the first day back at work. */
export const earlyEndSchema = z.object({ resumesOn: dateSchema, comment: commentSchema });
export type EarlyEnd = z.input<typeof earlyEndSchema>;

/** Leave, which has a `type`, or a correction, which has a `part` and a `date`. */
const applicationSchema = z.object({
  id: idSchema,
  kind: z.enum(APPLICATION_KINDS),
  userId: idSchema,
  applicantName: z.string(),
  applicantPosition: z.string(),
  villageId: idSchema,
  villageName: z.string(),
  subdistrictName: z.string(),
  timezone: timeZoneSchema,
  type: z.enum(LEAVE_TYPES).nullable(),
  part: z.enum(EXCUSE_PARTS).nullable(),
  date: dateSchema.nullable(),
  startDate: dateSchema,
  endDate: dateSchema,
  resumesOn: dateSchema.nullable(),
  /** Null for a Monitor, who also gets no attachment and no comment. */
  reason: z.string().nullable(),
  attachmentKeys: z.array(idSchema),
  status: z.enum(APPLICATION_STATUSES),
  /** Nobody may decide it until the Administrator names an acting approver. */
  blocked: z.boolean(),
  createdAt: timestampSchema,
});
export type Application = z.infer<typeof applicationSchema>;

const attachmentSchema = z.object({
  key: idSchema,
  fileName: z.string(),
  contentType: z.string(),
  byteCount: z.int(),
});
export type Attachment = z.infer<typeof attachmentSchema>;

const timelineEntrySchema = z.object({
  id: idSchema,
  action: z.enum(EVENT_ACTIONS),
  actorId: idSchema.nullable(),
  actorName: z.string().nullable(),
  tier: z.enum(TIERS).nullable(),
  acting: z.boolean(),
  note: z.enum(ROUTE_NOTES).nullable(),
  comment: z.string().nullable(),
  status: z.enum(APPLICATION_STATUSES),
  villageName: z.string(),
  resumesOn: dateSchema.nullable(),
  at: timestampSchema,
});
export type TimelineEntry = z.infer<typeof timelineEntrySchema>;

const approvalSchema = z.object({
  id: idSchema,
  leaveId: idSchema,
  tier: z.enum(TIERS),
  approverId: idSchema,
  decision: z.enum(DECISIONS),
  comment: z.string().nullable(),
  at: timestampSchema,
});
export type Approval = z.infer<typeof approvalSchema>;

/** `GET /leave/:id`, and the result of every write. */
export const applicationDetailSchema = applicationSchema.extend({
  /** The applicant's work days among the dates that it still covers. */
  workDays: z.int(),
  attachments: z.array(attachmentSchema),
  approvals: z.array(approvalSchema),
  timeline: z.array(timelineEntrySchema),
  deciderNames: z.array(z.string()),
  /** What the signed-in user may do with it now. */
  canDecide: z.boolean(),
  canCancel: z.boolean(),
  canEnd: z.boolean(),
  /** An approval by the signed-in user would be the last one. */
  decisionIsFinal: z.boolean(),
});
export type ApplicationDetail = z.infer<typeof applicationDetailSchema>;

export const STATUS_FILTERS = ['pending', 'approved', 'rejected', 'cancelled'] as const;

const applicationFilterSchema = z
  .object({
    /** A village's applications in place of the user's own. It needs full access to the village. */
    villageId: idSchema,
    status: z.enum(STATUS_FILTERS),
    kind: z.enum(APPLICATION_KINDS),
    /** Only applications that cover a date from `fromDate` to `toDate`. */
    fromDate: dateSchema,
    toDate: dateSchema,
  })
  .partial();
export type ApplicationFilter = z.infer<typeof applicationFilterSchema>;

/** `GET /leave`. */
export const applicationQuerySchema = pageQuerySchema.extend(applicationFilterSchema.shape);
export type ApplicationQuery = z.infer<typeof applicationQuerySchema>;

/** `totalCount` covers all pages. */
export const applicationPageSchema = createPageSchema(applicationSchema).extend({
  totalCount: z.int(),
});
export type ApplicationPage = z.infer<typeof applicationPageSchema>;

/** `GET /work-days`, whose query is a period. */
export const workDayCountSchema = z.object({ workDays: z.int() });
export type WorkDayCount = z.infer<typeof workDayCountSchema>;
