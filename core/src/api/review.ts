import { z } from 'zod';
import { REVIEW_ACTIONS } from '../rules/review';
import { REGION_TYPES } from '../rules/scope';
import { personLabelSchema, regionMonthQuerySchema } from './dashboard';
import {
  booleanTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  monthSchema,
  timestampSchema,
  timeZoneSchema,
} from './fields';
import { pageQuerySchema } from './paging';
import { tapSchema } from './taps';

const noteSchema = createTextSchema(1, 500);

/** `POST /security-events/:id/check`. */
export const checkRequestSchema = z.object({ note: noteSchema });

/** `POST /taps/:id/reviews`. The tap's owner reads the note of a `disallowed` review. */
export const tapReviewRequestSchema = z.object({
  action: z.enum(REVIEW_ACTIONS),
  note: noteSchema,
});
export type TapReviewRequest = z.infer<typeof tapReviewRequestSchema>;

export const reviewSchema = z.object({
  id: idSchema,
  action: z.enum(REVIEW_ACTIONS),
  note: z.string(),
  reviewerId: idSchema,
  reviewerName: z.string(),
  at: timestampSchema,
});
export type Review = z.infer<typeof reviewSchema>;

/** `GET /review/summary`. */
export const reviewSummarySchema = z.object({
  region: z.object({ id: idSchema, type: z.enum(REGION_TYPES), name: z.string() }),
  uncheckedTapCount: z.int(),
  uncheckedMockCount: z.int(),
});
export type ReviewSummary = z.infer<typeof reviewSummarySchema>;

/** `GET /review/flagged-taps` and `GET /review/mock-attempts`. */
export const reviewListQuerySchema = pageQuerySchema.extend({
  ...regionMonthQuerySchema.shape,
  uncheckedOnly: booleanTextSchema.default(false),
});
export type ReviewListQuery = z.output<typeof reviewListQuerySchema>;

export const personTapSchema = personLabelSchema.extend({
  tap: tapSchema,
  /** The tap has a flag that no review covers. */
  needsCheck: z.boolean(),
});
export type PersonTap = z.infer<typeof personTapSchema>;

/** `GET /review/taps/:id`. */
export const tapEvidenceSchema = personTapSchema.extend({
  isMonthFinal: z.boolean(),
  allowedActions: z.array(z.enum(REVIEW_ACTIONS)),
  /** Oldest first. */
  reviews: z.array(reviewSchema),
  /** For each other person in the caller's scope who used the phone, their nearest tap from it. */
  sharedDeviceTaps: z.array(personTapSchema),
  /** The same person's latest earlier taps, for comparing faces. */
  earlierTaps: z.array(personTapSchema),
});
export type TapEvidence = z.infer<typeof tapEvidenceSchema>;

/** `GET /review/selfies`. `date` defaults to today at the village's office. */
export const daySelfiesQuerySchema = z.object({ villageId: idSchema, date: dateSchema.optional() });
export type DaySelfiesQuery = z.infer<typeof daySelfiesQuerySchema>;

export const daySelfiesSchema = z.object({
  villageName: z.string(),
  date: dateSchema,
  today: dateSchema,
  /** By name, with each person's in-tap before their out-tap. */
  taps: z.array(personTapSchema),
});
export type DaySelfies = z.infer<typeof daySelfiesSchema>;

/** One person's refused mock attempts in one village and month. */
export const mockAttemptGroupSchema = personLabelSchema.extend({
  attemptCount: z.int(),
  uncheckedCount: z.int(),
  lastAt: timestampSchema,
  timezone: timeZoneSchema,
});
export type MockAttemptGroup = z.infer<typeof mockAttemptGroupSchema>;

/** `GET /security-events`. */
export const securityEventQuerySchema = pageQuerySchema.extend({
  regionId: idSchema.optional(),
  userId: idSchema.optional(),
  month: monthSchema.optional(),
});
export type SecurityEventQuery = z.output<typeof securityEventQuerySchema>;

export const securityEventSchema = personLabelSchema.extend({
  id: idSchema,
  kind: z.literal('mock'),
  source: z.enum(['tap', 'pin_proposal']),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  mocked: z.boolean(),
  mockApps: z.array(z.string()),
  at: timestampSchema,
  timezone: timeZoneSchema,
  review: reviewSchema.nullable(),
});
export type SecurityEvent = z.infer<typeof securityEventSchema>;
