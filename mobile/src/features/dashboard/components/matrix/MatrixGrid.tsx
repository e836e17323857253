import { useNavigation } from '@react-navigation/native';
import type { DayMatrix } from '@tapak/core/api/dashboard';
import { getFirstDate, getLastDate, getMonth, listDates, type IsoDate } from '@tapak/core/time';
import { useRef, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { AppText, Touchable } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { SPACE, TOUCH_TARGET, useIsDesk, usePalette } from '../../../../shared/theme';
import { useEffectiveTextScale } from '../../hooks/useEffectiveTextScale';
import { MatrixCell } from './MatrixCell';

// A desk has a pointer, so its cells can be narrow enough to show a whole month.
const LAYOUTS = {
  phone: { nameWidth: 100, cellWidth: 32, minCellWidth: 44, cellPadding: 2 },
  desk: { nameWidth: 160, cellWidth: 25, minCellWidth: 0, cellPadding: 1 },
};

function DateHeading({ date, isToday }: { date: IsoDate; isToday: boolean }): ReactElement {
  const { formatDate } = useFormatters();
  const isDesk = useIsDesk();
  const weekday = formatDate(date, 'weekdayShort');
  return (
    <>
      <AppText variant="caption" color={isToday ? 'primary' : 'secondary'} align="center">
        {isDesk ? weekday.charAt(0) : weekday}
      </AppText>
      <AppText variant="small" weight="bold" color={isToday ? 'primary' : 'text'} align="center">
        {formatDate(date, 'day')}
      </AppText>
    </>
  );
}

/** The names stay fixed while the days scroll. The current month opens at today. */
export function MatrixGrid({
  matrix: { month, today, rows },
}: {
  matrix: DayMatrix;
}): ReactElement {
  const navigation = useNavigation();
  const palette = usePalette();
  const isDesk = useIsDesk();
  const textScale = useEffectiveTextScale();
  const scrollRef = useRef<ScrollView>(null);

  const { nameWidth, cellWidth, minCellWidth, cellPadding } = isDesk ? LAYOUTS.desk : LAYOUTS.phone;
  const endsToday = !isDesk && month === getMonth(today);
  const dates = listDates(getFirstDate(month), endsToday ? today : getLastDate(month));
  const height = TOUCH_TARGET * textScale;
  const rowStyle = [styles.row, { height, borderColor: palette.line }];
  const cellStyle = [
    styles.cell,
    { width: Math.max(cellWidth * textScale, minCellWidth), paddingHorizontal: cellPadding },
  ];

  function scrollToToday(): void {
    if (endsToday) scrollRef.current?.scrollToEnd({ animated: false });
  }

  return (
    <View style={styles.horizontal}>
      <View style={{ width: nameWidth * textScale, paddingTop: height }}>
        {rows.map(({ userId, fullName }) => (
          <Touchable
            key={userId}
            onPress={() => navigation.navigate('PersonHistory', { userId, month })}
            style={rowStyle}
          >
            <AppText variant="small" weight="semibold" numberOfLines={2} style={styles.name}>
              {fullName}
            </AppText>
          </Touchable>
        ))}
      </View>
      <ScrollView
        ref={scrollRef}
        horizontal
        onContentSizeChange={scrollToToday}
        contentContainerStyle={styles.days}
      >
        <View style={[styles.horizontal, { height }]}>
          {dates.map((date) => (
            <View key={date} style={cellStyle}>
              <DateHeading date={date} isToday={date === today} />
            </View>
          ))}
        </View>
        {rows.map((row) => (
          <View key={row.userId} style={rowStyle}>
            {dates.map((date) => (
              <MatrixCell key={date} row={row} date={date} style={cellStyle} />
            ))}
          </View>
        ))}
      </ScrollView>
    </View>
  );
}

const styles = StyleSheet.create({
  horizontal: { flexDirection: 'row' },
  days: { flexGrow: 1, flexDirection: 'column' },
  row: { flexDirection: 'row', borderTopWidth: 1 },
  name: { flex: 1, alignSelf: 'center', paddingRight: SPACE.sm },
  cell: { flexGrow: 1, paddingVertical: SPACE.xs },
});
