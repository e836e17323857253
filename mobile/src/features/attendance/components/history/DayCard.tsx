import type { DayRecord } from '@tapak/core/api/attendance';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ListCard } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { SPACE } from '../../../../shared/theme';
import { useDayDescription } from '../../hooks/useDayDescription';
import { DayStatusPill } from '../DayStatusPill';
import { DayRemarks } from './DayRemarks';
import { DayThumbnail } from './DayThumbnail';

export function DayCard({ day, onPress }: { day: DayRecord; onPress?(): void }): ReactElement {
  const { formatDate } = useFormatters();
  const describeDay = useDayDescription();
  return (
    <ListCard
      leading={<DayThumbnail day={day} />}
      title={formatDate(day.date, 'weekdayAndDate')}
      subtitle={describeDay(day)}
      trailing={<DayStatusPill status={day.status} />}
      onPress={onPress}
      style={styles.card}
    >
      <DayRemarks day={day} />
    </ListCard>
  );
}

const styles = StyleSheet.create({ card: { paddingHorizontal: SPACE.md } });
