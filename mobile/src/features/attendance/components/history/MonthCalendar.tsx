import type { DayRecord } from '@tapak/core/api/attendance';
import type { DailyStatus } from '@tapak/core/rules/day';
import {
  getFirstDate,
  getLastDate,
  getWeekday,
  listDates,
  type IsoDate,
  type IsoMonth,
} from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, FlexRow, Touchable } from '../../../../shared/components';
import { useFormatters, useOfficeToday } from '../../../../shared/hooks';
import { ISO_WEEKDAYS } from '../../../../shared/i18n/formatters';
import { DAY_STATUS_TONES, SPACE, TOUCH_TARGET, usePalette } from '../../../../shared/theme';

const LEGEND_STATUSES = ['present', 'late', 'absent', 'leave'] as const;

interface CalendarDayProps {
  date: IsoDate;
  record: DayRecord | undefined;
  isToday: boolean;
  onOpenDay?(date: IsoDate): void;
}

function CalendarDay({ date, record, isToday, onOpenDay }: CalendarDayProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormatters();
  const palette = usePalette();
  const status = record?.status;
  const tone = status ? DAY_STATUS_TONES[status] : null;
  const dayContent = (
    <View
      style={[
        styles.day,
        tone && { backgroundColor: palette.tints[tone] },
        isToday && { borderWidth: 2, borderColor: palette.primary },
      ]}
    >
      <AppText
        variant="small"
        weight={tone ? 'bold' : 'medium'}
        color={tone ?? 'text'}
        maxFontSizeMultiplier={1.2}
      >
        {formatDate(date, 'day')}
        {record?.excused && '*'}
      </AppText>
    </View>
  );
  if (!record || !onOpenDay) return <View style={styles.cell}>{dayContent}</View>;
  const label = `${formatDate(date, 'long')}: ${t(status ? `dayStatus.${status}` : 'tapState.not_in')}`;
  return (
    <Touchable aria-label={label} onPress={() => onOpenDay(date)} style={styles.cell}>
      {dayContent}
    </Touchable>
  );
}

function LegendEntry({ status }: { status: DailyStatus }): ReactElement {
  const { t } = useTranslation(['common', 'attendance']);
  const palette = usePalette();
  return (
    <FlexRow gap="xs">
      <View style={[styles.legendDot, { backgroundColor: palette[DAY_STATUS_TONES[status]] }]} />
      <AppText variant="caption" color="secondary">
        {status === 'late' ? t('attendance:history.lateOrEarly') : t(`dayStatus.${status}`)}
      </AppText>
    </FlexRow>
  );
}

interface MonthCalendarProps {
  month: IsoMonth;
  days: DayRecord[];
  onOpenDay?(date: IsoDate): void;
}

export function MonthCalendar({ month, days, onOpenDay }: MonthCalendarProps): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatWeekday } = useFormatters();
  const today = useOfficeToday();
  const firstDate = getFirstDate(month);
  return (
    <>
      <View style={styles.grid}>
        {ISO_WEEKDAYS.map((weekday) => (
          <AppText
            key={weekday}
            aria-hidden
            variant="caption"
            color="secondary"
            align="center"
            maxFontSizeMultiplier={1}
            style={styles.weekday}
          >
            {formatWeekday(weekday, 'short')}
          </AppText>
        ))}
        {ISO_WEEKDAYS.slice(1, getWeekday(firstDate)).map((weekday) => (
          <View key={weekday} style={styles.cell} />
        ))}
        {listDates(firstDate, getLastDate(month)).map((date) => (
          <CalendarDay
            key={date}
            date={date}
            record={days.find((day) => day.date === date)}
            isToday={date === today}
            onOpenDay={onOpenDay}
          />
        ))}
      </View>
      <FlexRow aria-hidden wrap justify="center" style={styles.legend}>
        {LEGEND_STATUSES.map((status) => (
          <LegendEntry key={status} status={status} />
        ))}
      </FlexRow>
      {days.some((day) => day.excused) && (
        <AppText variant="caption" color="secondary" align="center">
          {t('history.excusedLegend')}
        </AppText>
      )}
    </>
  );
}

const CELL_WIDTH = '14.28%';

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACE.sm },
  weekday: { width: CELL_WIDTH, paddingBottom: SPACE.xs },
  cell: { width: CELL_WIDTH, height: TOUCH_TARGET, padding: 3 },
  day: { flex: 1, alignItems: 'center', justifyContent: 'center', borderRadius: 10 },
  legend: { rowGap: SPACE.xs },
  legendDot: { width: 8, height: 8, borderRadius: 4 },
});
