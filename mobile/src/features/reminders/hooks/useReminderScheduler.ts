import { hasRole, VILLAGE_ROLES } from '@tapak/core/rules/scope';
import type { ReminderScheduler } from '../../../ports';
import { usePorts } from '../../../shared/hooks';
import { useCurrentUser } from '../../../store/hooks';

/** Null where the device cannot show reminders, or the user does not tap. */
export function useReminderScheduler(): ReminderScheduler | null {
  const { reminders } = usePorts();
  return hasRole(useCurrentUser(), VILLAGE_ROLES) ? reminders : null;
}
