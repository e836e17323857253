import { z } from 'zod';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timestampSchema,
} from './fields';
import { radiusSchema } from './offices';

const MAX_SELECTION_COUNT = 1000;

export const SLIP_STATES = ['needs_slip', 'holds_slip', 'signed_in'] as const;
export type SlipState = (typeof SLIP_STATES)[number];

export const slipRecipientSchema = z.object({
  id: idSchema,
  employeeId: z.string(),
  fullName: z.string(),
  position: z.string(),
  villageId: idSchema,
  villageName: z.string(),
  subdistrictName: z.string(),
  state: z.enum(SLIP_STATES),
});
export type SlipRecipient = z.infer<typeof slipRecipientSchema>;

/** `GET /admin/slips`. `regionId` is a village or a sub-district. */
export const slipQuerySchema = z.object({ regionId: idSchema });

/** `POST /admin/slips`. */
export const slipRequestSchema = slipQuerySchema.extend({
  /** People who get a new slip although they have signed in or hold a valid one. */
  userIds: z.array(idSchema).max(MAX_SELECTION_COUNT).default([]),
});
export type SlipRequest = z.output<typeof slipRequestSchema>;

export const DEVICE_FLAGS = ['rooted', 'emulator', 'signalUnreadable'] as const;

/** `POST /pin-proposals`. */
export const pinProposalRequestSchema = z.object({
  lat: latitudeSchema,
  lng: longitudeSchema,
  accuracyM: z.number().min(0),
  mocked: z.boolean(),
  mockApps: z.array(createTextSchema(1, 255)).max(50).readonly().default([]),
  deviceId: createTextSchema(1, 200).optional(),
  rooted: z.boolean().default(false),
  emulator: z.boolean().default(false),
  signalUnreadable: z.boolean().default(false),
});
export type PinProposalRequest = z.output<typeof pinProposalRequestSchema>;

export const pinProposalSchema = z.object({
  id: idSchema,
  villageId: idSchema,
  villageName: z.string(),
  subdistrictName: z.string(),
  proposerId: idSchema,
  proposerName: z.string(),
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  flags: z.array(z.enum(DEVICE_FLAGS)),
  status: z.enum(['pending', 'approved', 'rejected', 'superseded']),
  comment: z.string().nullable(),
  createdAt: timestampSchema,
  /** The village's current office. */
  office: z
    .object({ lat: z.number(), lng: z.number(), radiusM: z.int(), startsOn: dateSchema.nullable() })
    .nullable(),
});
export type PinProposal = z.infer<typeof pinProposalSchema>;

/** `GET /pin-proposals/latest`. */
export const latestPinProposalSchema = z.object({ proposal: pinProposalSchema.nullable() });
export type LatestPinProposal = z.infer<typeof latestPinProposalSchema>;

const proposalIdsSchema = z.array(idSchema).min(1).max(MAX_SELECTION_COUNT);

/** `POST /admin/pin-proposals/approve`. */
export const pinApprovalSchema = z.object({
  proposalIds: proposalIdsSchema,
  /** Applies to the villages that have not started. Without it, start dates stay as they are. */
  startsOn: dateSchema.nullish(),
  /** Without it, an office keeps its radius, and a new office takes the regency's default. */
  radiusM: radiusSchema.nullish(),
});
export type PinApproval = z.output<typeof pinApprovalSchema>;

/** `POST /admin/pin-proposals/reject`. */
export const pinRejectionSchema = z.object({
  proposalIds: proposalIdsSchema,
  comment: createTextSchema(1, 500),
});
export type PinRejection = z.output<typeof pinRejectionSchema>;

export const pinDecisionResultSchema = z.object({ decidedCount: z.int() });
export type PinDecisionResult = z.infer<typeof pinDecisionResultSchema>;

export const READINESS_CHECKS = [
  'pin',
  'schedule',
  'start_date',
  'head',
  'secretary',
  'monitor',
  'staff_schedule',
  'sign_in',
] as const;
export type ReadinessCheck = (typeof READINESS_CHECKS)[number];

export const readinessParamsSchema = z.object({ check: z.enum(READINESS_CHECKS) });

/** `GET /admin/readiness`. */
export const readinessSchema = z.object({
  subdistrictCount: z.int(),
  villageCount: z.int(),
  /** Villages with a pin, a schedule, a start date, a Head and a Secretary. */
  readyVillageCount: z.int(),
  staffCount: z.int(),
  pendingPinCount: z.int(),
  gapCounts: z.record(z.enum(READINESS_CHECKS), z.int()),
  /** The regency's holidays in this year and the next. */
  holidayYears: z.array(z.object({ year: z.int(), holidayCount: z.int() })),
});
export type Readiness = z.infer<typeof readinessSchema>;

/** A village, sub-district or person that fails a check. */
export const readinessGapSchema = z.object({
  id: idSchema,
  name: z.string(),
  villageId: idSchema.nullable(),
  villageName: z.string().nullable(),
  subdistrictName: z.string(),
});
export type ReadinessGap = z.infer<typeof readinessGapSchema>;

/** `POST /admin/offices/start`: gives a start date to each office in the region that has none. */
export const officeStartSchema = z.object({ regionId: idSchema.nullish(), startsOn: dateSchema });
export type OfficeStart = z.output<typeof officeStartSchema>;

export const officeStartResultSchema = z.object({ villageCount: z.int() });
export type OfficeStartResult = z.infer<typeof officeStartResultSchema>;
