import type { AuditAction, AuditEntityType } from '@tapak/core/api/audit';
import type { IconName } from '../../../../shared/components';
import type { Tone } from '../../../../shared/theme';

export const AUDIT_ACTION_TONES: Record<AuditAction, Tone> = {
  create: 'success',
  update: 'primary',
  withdraw: 'danger',
  transfer: 'primary',
  deactivate: 'danger',
  reactivate: 'success',
  reset_password: 'warning',
  import: 'primary',
  print_slips: 'warning',
  approve: 'success',
  reject: 'danger',
  finalise: 'success',
  reopen: 'warning',
};

export const AUDIT_ENTITY_ICONS: Record<AuditEntityType, IconName> = {
  region: 'map-outline',
  office: 'office-building-marker-outline',
  schedule: 'clock-outline',
  special_hours: 'clock-star-four-points-outline',
  holiday: 'calendar-star-outline',
  deduction_rule: 'percent-outline',
  dispensation: 'hand-heart-outline',
  regency_settings: 'cog-outline',
  user: 'account-outline',
  personnel_record: 'card-account-details-outline',
  acting_approver: 'account-switch-outline',
  pin_proposal: 'map-marker-question-outline',
  report: 'file-document-outline',
};
