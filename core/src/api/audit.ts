import { z } from 'zod';
import { dateSchema, idSchema, searchTextSchema, timestampSchema } from './fields';
import { pageQuerySchema } from './paging';

export const AUDIT_ACTIONS = [
  'create',
  'update',
  'withdraw',
  'transfer',
  'deactivate',
  'reactivate',
  'reset_password',
  'import',
  'print_slips',
  'approve',
  'reject',
  'finalise',
  'reopen',
] as const;
export type AuditAction = (typeof AUDIT_ACTIONS)[number];

export const AUDIT_ENTITY_TYPES = [
  'region',
  'office',
  'schedule',
  'special_hours',
  'holiday',
  'deduction_rule',
  'dispensation',
  'regency_settings',
  'user',
  'personnel_record',
  'acting_approver',
  'pin_proposal',
  'report',
] as const;
export type AuditEntityType = (typeof AUDIT_ENTITY_TYPES)[number];

/** `GET /admin/audit`. The dates are inclusive, in the regency's default time zone. */
export const auditQuerySchema = pageQuerySchema.extend({
  /** Matches the name of the changed record or of the person who changed it. */
  search: searchTextSchema.optional(),
  entityType: z.enum(AUDIT_ENTITY_TYPES).optional(),
  entityId: idSchema.optional(),
  action: z.enum(AUDIT_ACTIONS).optional(),
  actorId: idSchema.optional(),
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
});
export type AuditQuery = z.infer<typeof auditQuerySchema>;

const snapshotSchema = z.record(z.string(), z.unknown()).nullable();

export const auditEntrySchema = z.object({
  id: idSchema,
  at: timestampSchema,
  /** Null, like `actorName`, for an operator command. */
  actorId: idSchema.nullable(),
  actorName: z.string().nullable(),
  action: z.enum(AUDIT_ACTIONS),
  entityType: z.enum(AUDIT_ENTITY_TYPES),
  entityId: idSchema.nullable(),
  entityName: z.string(),
  before: snapshotSchema,
  after: snapshotSchema,
  /** The name of each region, user and schedule whose id is in `before` or `after`. */
  names: z.record(z.string(), z.string()),
});
export type AuditEntry = z.infer<typeof auditEntrySchema>;
