import { useNavigation } from '@react-navigation/native';
import type { DayRecord, MonthHistory } from '@tapak/core/api/attendance';
import type { IsoDate, IsoMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  DeskColumns,
  FlexColumn,
  MessageView,
  MonthPicker,
  Panel,
  QueryView,
  type QueryResult,
} from '../../../../shared/components';
import { SPACE, useIsCompact, useIsDesk } from '../../../../shared/theme';
import { DayList } from './DayList';
import { MonthCalendar } from './MonthCalendar';
import { MonthFiguresPanel } from './MonthFiguresPanel';

/** Whether the day has a tap, leave, an excuse or an absence. */
function hasAttendance({ inTap, status }: DayRecord): boolean {
  return inTap !== null || (status !== null && status !== 'off' && status !== 'holiday');
}

function isListed({ inTap, status }: DayRecord): boolean {
  return inTap !== null || status !== 'off';
}

interface MonthHistoryViewProps {
  query: QueryResult<MonthHistory>;
  month: IsoMonth;
  /** Omitted for the signed-in user's own history. */
  userId?: string;
  onChangeMonth(month: IsoMonth): void;
}

export function MonthHistoryView({
  query,
  month,
  userId,
  onChangeMonth,
}: MonthHistoryViewProps): ReactElement {
  const { t } = useTranslation('attendance');
  const navigation = useNavigation();
  const isCompact = useIsCompact();
  const isDesk = useIsDesk();
  const history = query.currentData;
  const hasRecords = history?.days.some(hasAttendance) ?? false;
  // On a phone, an empty calendar would push the empty state or the failure out of view.
  const hasCalendar = isDesk || hasRecords || (!history && query.isFetching);
  const openDay = history?.summaryOnly
    ? undefined
    : (date: IsoDate) => navigation.navigate('DayDetail', { date, ...(userId && { userId }) });

  return (
    <DeskColumns>
      <FlexColumn>
        <Panel style={isCompact && styles.edgeToEdge}>
          <MonthPicker month={month} onChange={onChangeMonth} />
          {hasCalendar && (
            <MonthCalendar month={month} days={history?.days ?? []} onOpenDay={openDay} />
          )}
        </Panel>
        {history && hasRecords && <MonthFiguresPanel history={history} />}
      </FlexColumn>
      <FlexColumn gap="sm">
        <QueryView query={query}>
          {({ days }) =>
            hasRecords ? (
              <DayList days={days.filter(isListed).reverse()} onOpenDay={openDay} />
            ) : (
              <MessageView
                icon="calendar-blank-outline"
                title={t('history.empty')}
                message={t('history.emptyHint')}
              />
            )
          }
        </QueryView>
      </FlexColumn>
    </DeskColumns>
  );
}

const styles = StyleSheet.create({
  // On a 320 dp screen, seven days of 44 dp need the whole width.
  edgeToEdge: {
    marginTop: -SPACE.lg,
    marginHorizontal: -SPACE.lg,
    paddingHorizontal: SPACE.md,
    borderRadius: 0,
  },
});
