import type { DayRecord } from '@tapak/core/api/attendance';
import type { IsoDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  DataTable,
  FlexColumn,
  Panel,
  type TableColumn,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { NO_VALUE } from '../../../../shared/i18n/formatters';
import { SPACE, useScaledWidth } from '../../../../shared/theme';
import { useDayDescription } from '../../hooks/useDayDescription';
import { DayStatusPill } from '../DayStatusPill';
import { DayCard } from './DayCard';
import { DayRemarks } from './DayRemarks';
import { DayThumbnail } from './DayThumbnail';

/** The window width from which four columns fit beside the calendar. */
const TABLE_MIN_WIDTH = 1200;

interface DayListProps {
  days: DayRecord[];
  onOpenDay?(date: IsoDate): void;
}

function DayTable({ days, onOpenDay }: DayListProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDate } = useFormatters();
  const describeDay = useDayDescription();
  const columns: TableColumn<DayRecord>[] = [
    {
      key: 'date',
      title: t('history.column.date'),
      renderCell: (day) => formatDate(day.date, 'weekdayAndDate'),
    },
    {
      key: 'selfie',
      title: t('history.column.selfie'),
      width: 56,
      renderCell: (day) => <DayThumbnail day={day} />,
    },
    {
      key: 'taps',
      title: t('history.column.taps'),
      flex: 1.2,
      renderCell: (day) => (
        <>
          <AppText variant="small">{describeDay(day) ?? NO_VALUE}</AppText>
          <DayRemarks day={day} />
        </>
      ),
    },
    {
      key: 'status',
      title: t('history.column.status'),
      width: 108,
      renderCell: (day) => <DayStatusPill status={day.status} />,
    },
  ];
  return (
    <Panel style={styles.table}>
      <DataTable
        items={days}
        columns={columns}
        getKey={(day) => day.date}
        onPressRow={onOpenDay && ((day) => onOpenDay(day.date))}
      />
    </Panel>
  );
}

export function DayList({ days, onOpenDay }: DayListProps): ReactElement {
  if (useScaledWidth() >= TABLE_MIN_WIDTH) return <DayTable days={days} onOpenDay={onOpenDay} />;
  return (
    <FlexColumn gap="sm">
      {days.map((day) => (
        <DayCard key={day.date} day={day} onPress={onOpenDay && (() => onOpenDay(day.date))} />
      ))}
    </FlexColumn>
  );
}

const styles = StyleSheet.create({ table: { paddingVertical: SPACE.xs } });
