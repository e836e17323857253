import { useNavigation } from '@react-navigation/native';
import { getMonth, type IsoDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import type { StackNavigation } from '../../../../shared/navigation/routeTypes';
import { DayCard } from '../../../attendance/components/history/DayCard';
import { useGetMonthHistoryQuery } from '../../../attendance/services/attendanceEndpoints';

interface CorrectedDayCardProps {
  userId: string;
  date: IsoDate;
}

/** The taps and status of the day that a correction is about, so that an approver can compare. */
export function CorrectedDayCard({ userId, date }: CorrectedDayCardProps): ReactElement | null {
  const navigation = useNavigation<StackNavigation>();
  const { currentData } = useGetMonthHistoryQuery({ month: getMonth(date), userId });
  const day = currentData?.days.find((record) => record.date === date);
  if (!day) return null;
  return <DayCard day={day} onPress={() => navigation.push('DayDetail', { date, userId })} />;
}
