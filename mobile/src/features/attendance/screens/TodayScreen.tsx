import { getLocalTime, type ClockTime } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, ScreenFrame } from '../../../shared/components';
import { useServerMinute } from '../../../shared/hooks';
import { describePosting } from '../../../shared/i18n/describePosting';
import { useCurrentUser, useStoreDispatch } from '../../../store/hooks';
import { rootApi } from '../../../store/rootApi';
import { PendingApplicationCards } from '../../applications/components/PendingApplicationCards';
import { InboxButton } from '../../notifications/components/InboxButton';
import { ProposePinCard } from '../../onboarding/components/ProposePinCard';
import { CurrentMonthPanel } from '../components/today/CurrentMonthPanel';
import { LiveClock } from '../components/today/LiveClock';
import { TodayPanel } from '../components/today/TodayPanel';
import { useScheduleOverview } from '../hooks/useScheduleOverview';

// Indonesian greets "siang" from 11:00 and "sore" from 15:00; English changes at noon.
const GREETINGS = [
  { key: 'evening', until: '03:00' },
  { key: 'morning', until: '11:00' },
  { key: 'lateMorning', until: '12:00' },
  { key: 'afternoon', until: '15:00' },
  { key: 'lateAfternoon', until: '18:00' },
] as const;

function getGreetingKey(time: ClockTime): (typeof GREETINGS)[number]['key'] {
  return GREETINGS.find(({ until }) => time < until)?.key ?? 'evening';
}

/** The Home tab of village staff. */
export function TodayScreen(): ReactElement {
  const { t } = useTranslation('attendance');
  const dispatch = useStoreDispatch();
  const user = useCurrentUser();
  const now = useServerMinute();
  const query = useScheduleOverview();

  function refreshHome(): unknown {
    dispatch(
      rootApi.util.invalidateTags(['CurrentUser', 'Application', 'Approval', 'Notification']),
    );
    return query.refetch();
  }

  return (
    <ScreenFrame
      hero={{
        eyebrow: t(`greeting.${getGreetingKey(getLocalTime(now, user.timezone))}`),
        content: <LiveClock now={now} timezone={user.timezone} />,
      }}
      title={user.fullName}
      subtitle={describePosting(user)}
      actions={<InboxButton />}
      onRefresh={refreshHome}
    >
      <QueryView query={query} skeletonHeights={[230, 130]}>
        {(overview) => (
          <>
            <TodayPanel overview={overview} />
            {overview.office === null && <ProposePinCard />}
            <CurrentMonthPanel recap={overview.recap} />
          </>
        )}
      </QueryView>
      <PendingApplicationCards />
    </ScreenFrame>
  );
}
