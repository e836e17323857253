import { useNavigation } from '@react-navigation/native';
import { getMonth, type IsoDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import type { StackNavigation } from '../../../../shared/navigation/routeTypes';
import { DayStatusPill } from '../../../attendance/components/DayStatusPill';
import { useGetMonthHistoryQuery } from '../../../attendance/services/attendanceEndpoints';

interface CorrectedDayCardProps {
  userId: string;
  date: IsoDate;
}

/** The taps and status of the day that a correction is about, so that an approver can compare. */
export function CorrectedDayCard({ userId, date }: CorrectedDayCardProps): ReactElement | null {
  const { t } = useTranslation('applications');
  const { formatTime } = useFormatters();
  const navigation = useNavigation<StackNavigation>();
  const { currentData } = useGetMonthHistoryQuery({ month: getMonth(date), userId });
  const day = currentData?.days.find((record) => record.date === date);
  if (!day) return null;

  const times = [day.inTap, day.outTap].map((tap) =>
    tap ? formatTime(tap.serverTime, tap.timezone) : '…',
  );
  return (
    <ListCard
      icon="calendar-clock-outline"
      tone="neutral"
      title={t('detail.recordedDay')}
      subtitle={day.inTap ? times.join(' – ') : t('detail.noTaps')}
      trailing={<DayStatusPill status={day.status} />}
      onPress={() => navigation.push('DayDetail', { date, userId })}
    />
  );
}
