import type { PlannedDay } from '@tapak/core/api/attendance';
import type { Formatters } from '../../../shared/i18n/formatters';

/** `08.00 – 16.00`, or null for a day without a shift. */
export function formatShift(
  { shift, timezone }: PlannedDay,
  { formatTime }: Formatters,
): string | null {
  return shift && `${formatTime(shift.startsAt, timezone)} – ${formatTime(shift.endsAt, timezone)}`;
}
