import type { CurrentUser } from '@tapak/core/api/auth';
import type { NotificationEvent } from '@tapak/core/api/notifications';
import { hasRole, TIERS } from '@tapak/core/rules/scope';
import type { StackNavigation } from '../../../shared/navigation/routeTypes';

/** Opens what `event` is about. Does nothing where `user` no longer has the role for that screen. */
export function navigateToSubject(
  { navigate }: StackNavigation,
  event: NotificationEvent,
  user: CurrentUser,
): void {
  const isAdmin = hasRole(user, ['admin']);
  const isApprover = hasRole(user, TIERS);
  switch (event.kind) {
    case 'absence':
    case 'missing_out_tap':
    case 'tap_disallowed':
    case 'tap_restored':
      navigate('DayDetail', { date: event.date });
      break;
    case 'approver_needed':
      if (isAdmin) navigate('ActingApprovers', { villageId: event.villageId });
      break;
    case 'acting_term_created':
      if (isApprover) navigate('Tabs', { screen: 'Approvals' }, { pop: true });
      break;
    case 'pin_proposed':
      if (isAdmin) navigate('PinProposals');
      break;
    case 'pin_approved':
    case 'pin_rejected':
      navigate('Tabs', { screen: 'Profile' }, { pop: true });
      break;
    case 'month_reopened':
      if (isApprover && user.villageId) {
        navigate('VillageReport', { villageId: user.villageId, month: event.month });
      }
      break;
    default:
      navigate('ApplicationDetail', { id: event.applicationId });
  }
}
