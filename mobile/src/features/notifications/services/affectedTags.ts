import type { NotificationEvent } from '@tapak/core/api/notifications';
import { ATTENDANCE_TAGS } from '../../../store/rootApi';

const APPLICATION_TAGS = [
  ...ATTENDANCE_TAGS,
  'Application',
  'Approval',
  'ActingApprover',
  'CurrentUser',
] as const;
const PIN_TAGS = ['PinProposal', 'Office', 'Readiness', 'Today'] as const;

/** For several arrivals at once, of which only the latest is known. */
export const ALL_AFFECTED_TAGS = [...APPLICATION_TAGS, ...PIN_TAGS];

/** The cache tags of the data that `event` has changed. */
export function getAffectedTags(event: NotificationEvent): Readonly<typeof ALL_AFFECTED_TAGS> {
  if ('applicationId' in event || event.kind === 'acting_term_created') return APPLICATION_TAGS;
  return event.kind.startsWith('pin_') ? PIN_TAGS : ATTENDANCE_TAGS;
}
