import type { Application } from '@tapak/core/api/applications';
import type { LeaveType } from '@tapak/core/rules/day';
import type { IconName } from '../../../shared/components';

export const CORRECTION_ICON: IconName = 'clock-edit-outline';

const LEAVE_ICONS: Record<LeaveType, IconName> = {
  permission: 'calendar-account-outline',
  sick: 'medical-bag',
  duty: 'briefcase-outline',
};

export function getApplicationIcon({ type }: Application): IconName {
  return type ? LEAVE_ICONS[type] : CORRECTION_ICON;
}
