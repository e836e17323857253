import type { PlannedDay, ScheduleOverview } from '@tapak/core/api/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MenuRow,
  MessageView,
  Notice,
  Panel,
  QueryView,
  ScreenFrame,
  StatusPill,
} from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { DateBadge } from '../components/DateBadge';
import { useScheduleOverview } from '../hooks/useScheduleOverview';
import { formatShift } from '../services/formatShift';
import { hasSchedule } from '../services/hasSchedule';

function PlannedDayRow({ day, isToday }: { day: PlannedDay; isToday: boolean }): ReactElement {
  const { t } = useTranslation(['attendance', 'common']);
  const formatters = useFormatters();

  function describeDay(): { title: string; subtitle?: string } {
    if (day.holidayName !== null)
      return { title: t('common:dayStatus.holiday'), subtitle: day.holidayName };
    const hours = formatShift(day, formatters);
    if (!day.shift || !hours) return { title: t('common:dayStatus.off') };
    if (day.leaveType)
      return { title: t(`common:leaveType.${day.leaveType}`), subtitle: t('week.approvedLeave') };
    const time = formatters.formatTime(day.shift.lateAfter, day.timezone);
    return { title: hours, subtitle: t('week.onTimeUntil', { time }) };
  }

  return (
    <MenuRow
      {...describeDay()}
      leading={<DateBadge date={day.date} highlighted={isToday} />}
      trailing={isToday && <StatusPill tone="primary" label={t('week.today')} />}
    />
  );
}

function OfficeNotice({
  overview: { office, today },
}: {
  overview: ScheduleOverview;
}): ReactElement | null {
  const { t } = useTranslation('attendance');
  const { formatDate, formatDistance } = useFormatters();
  if (!office) return null;
  if (office.startsOn === null) return <Notice message={t('week.notStarted')} />;
  if (office.startsOn > today.date) {
    return <Notice message={t('week.startsOn', { date: formatDate(office.startsOn, 'long') })} />;
  }
  return (
    <Notice
      icon="map-marker-radius-outline"
      message={t('week.radius', { radius: formatDistance(office.radiusM) })}
    />
  );
}

function WeekContent({ overview }: { overview: ScheduleOverview }): ReactElement {
  const { t } = useTranslation('attendance');
  if (!hasSchedule(overview)) {
    return (
      <MessageView
        icon="calendar-blank-outline"
        title={t('today.noSchedule')}
        message={t('week.noScheduleHint')}
      />
    );
  }
  return (
    <>
      <Panel divided>
        {overview.week.map((day) => (
          <PlannedDayRow key={day.date} day={day} isToday={day.date === overview.today.date} />
        ))}
      </Panel>
      <OfficeNotice overview={overview} />
    </>
  );
}

export function WeekScheduleScreen(): ReactElement {
  const { t } = useTranslation('attendance');
  const query = useScheduleOverview();
  return (
    <ScreenFrame title={t('week.title')} onRefresh={query.refetch}>
      <QueryView query={query}>{(overview) => <WeekContent overview={overview} />}</QueryView>
    </ScreenFrame>
  );
}
