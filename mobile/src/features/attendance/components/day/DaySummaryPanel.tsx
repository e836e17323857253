import type { DayRecord } from '@tapak/core/api/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, MenuRow, Panel } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { formatShift } from '../../services/formatShift';
import { DayStatusPill } from '../DayStatusPill';

export function DaySummaryPanel({ day }: { day: DayRecord }): ReactElement {
  const { t } = useTranslation(['attendance', 'common']);
  const formatters = useFormatters();
  const { formatDate, formatDuration, formatTime } = formatters;
  return (
    <Panel divided>
      <MenuRow
        title={formatDate(day.date, 'weekday')}
        subtitle={formatDate(day.date, 'long')}
        trailing={<DayStatusPill status={day.status} />}
      />
      {day.holidayName !== null && (
        <DetailRow label={t('common:dayStatus.holiday')} value={day.holidayName} />
      )}
      {day.shift && day.holidayName === null && (
        <DetailRow label={t('shift')} value={formatShift(day, formatters)} />
      )}
      {day.leaveType && (
        <DetailRow label={t('week.approvedLeave')} value={t(`common:leaveType.${day.leaveType}`)} />
      )}
      {day.shift && day.lateMin > 0 && (
        <DetailRow
          label={t('day.onTimeUntil')}
          value={formatTime(day.shift.lateAfter, day.timezone)}
        />
      )}
      {day.lateMin > 0 && (
        <DetailRow label={t('common:dayStatus.late')} value={formatDuration(day.lateMin)} />
      )}
      {day.earlyMin > 0 && (
        <DetailRow label={t('common:dayStatus.early')} value={formatDuration(day.earlyMin)} />
      )}
    </Panel>
  );
}
