import type { DayRecord } from '@tapak/core/api/attendance';
import { useTranslation } from 'react-i18next';
import { useFormatters } from '../../../shared/hooks';

/** Returns a function that gives a day's tap times, or else its holiday or its type of leave. */
export function useDayDescription(): (day: DayRecord) => string | null {
  const { t } = useTranslation();
  const { formatTime } = useFormatters();
  return ({ inTap, outTap, holidayName, leaveType }) => {
    if (!inTap) return holidayName ?? (leaveType && t(`leaveType.${leaveType}`));
    const outTime = outTap ? formatTime(outTap.serverTime, outTap.timezone) : '…';
    return `${formatTime(inTap.serverTime, inTap.timezone)} – ${outTime}`;
  };
}
