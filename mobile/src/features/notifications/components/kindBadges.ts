import type { NotificationKind } from '@tapak/core/api/notifications';
import type { IconName } from '../../../shared/components';
import type { Tone } from '../../../shared/theme';

export const KIND_BADGES: Record<NotificationKind, { icon: IconName; tone: Tone }> = {
  application_waiting: { icon: 'file-document-edit-outline', tone: 'primary' },
  approver_needed: { icon: 'account-alert-outline', tone: 'warning' },
  application_first_approved: { icon: 'check', tone: 'primary' },
  application_rerouted: { icon: 'swap-horizontal', tone: 'primary' },
  application_approved: { icon: 'check-decagram-outline', tone: 'success' },
  application_rejected: { icon: 'close-circle-outline', tone: 'danger' },
  application_cancelled: { icon: 'cancel', tone: 'neutral' },
  leave_ended_early: { icon: 'calendar-arrow-left', tone: 'warning' },
  acting_term_created: { icon: 'account-star-outline', tone: 'primary' },
  absence: { icon: 'calendar-remove-outline', tone: 'danger' },
  missing_out_tap: { icon: 'clock-alert-outline', tone: 'warning' },
  tap_disallowed: { icon: 'map-marker-remove-outline', tone: 'danger' },
  tap_restored: { icon: 'map-marker-check-outline', tone: 'success' },
  pin_proposed: { icon: 'office-building-marker-outline', tone: 'warning' },
  pin_approved: { icon: 'office-building-marker-outline', tone: 'success' },
  pin_rejected: { icon: 'office-building-marker-outline', tone: 'danger' },
  month_reopened: { icon: 'lock-open-variant-outline', tone: 'warning' },
};
