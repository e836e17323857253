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
