import type { MonthHistory } from '@tapak/core/api/attendance';
import { getMonth, type IsoDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView, Notice, QueryView, ScreenFrame } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { useCurrentUser } from '../../../store/hooks';
import { CorrectionAction } from '../../applications/components/CorrectionAction';
import { DaySummaryPanel } from '../components/day/DaySummaryPanel';
import { TapPanel } from '../components/day/TapPanel';
import { useGetMonthHistoryQuery } from '../services/attendanceEndpoints';

function DayContent({ history, date }: { history: MonthHistory; date: IsoDate }): ReactElement {
  const { t } = useTranslation('attendance');
  const isOwnDay = useCurrentUser().id === history.user.id;
  const day = history.days.find((record) => record.date === date);
  if (!day) return <MessageView icon="calendar-blank-outline" title={t('day.noRecord')} />;
  return (
    <>
      <DaySummaryPanel day={day} />
      {day.missingOut && (
        <Notice tone="warning" title={t('missingOut')} message={t('day.missingOutHint')} />
      )}
      {day.excused && (
        <Notice
          icon="check-decagram-outline"
          title={t('excused')}
          message={t(`day.excusedHint.${day.excused}`)}
        />
      )}
      {isOwnDay && <CorrectionAction day={day} isMonthFinal={history.final} />}
      {day.inTap && <TapPanel tap={day.inTap} />}
      {day.outTap && <TapPanel tap={day.outTap} />}
    </>
  );
}

export function DayDetailScreen({ route }: ScreenProps<'DayDetail'>): ReactElement {
  const { date, userId } = route.params;
  const { t } = useTranslation('attendance');
  const query = useGetMonthHistoryQuery({ month: getMonth(date), userId });
  return (
    <ScreenFrame
      title={t('day.title')}
      subtitle={userId && query.currentData?.user.fullName}
      onRefresh={query.refetch}
    >
      <QueryView query={query} skeletonHeights={[120, 156, 156]}>
        {(history) => <DayContent history={history} date={date} />}
      </QueryView>
    </ScreenFrame>
  );
}
