import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, QueryView, ScreenFrame } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { ApplicationButtons } from '../components/detail/ApplicationButtons';
import { ApplicationDialog, type ApplicationAction } from '../components/detail/ApplicationDialog';
import { AttachmentsPanel } from '../components/detail/AttachmentsPanel';
import { BlockedNotice } from '../components/detail/BlockedNotice';
import { CorrectedDayCard } from '../components/detail/CorrectedDayCard';
import { RequestPanel } from '../components/detail/RequestPanel';
import { TimelinePanel } from '../components/detail/TimelinePanel';
import { useGetApplicationQuery } from '../services/applicationEndpoints';

export function ApplicationDetailScreen({ route }: ScreenProps<'ApplicationDetail'>): ReactElement {
  const { t } = useTranslation('applications');
  const query = useGetApplicationQuery(route.params.id);
  const [action, setAction] = useState<ApplicationAction | null>(null);
  const detail = query.currentData;
  const hasActions = detail && (detail.canDecide || detail.canCancel || detail.canEnd);

  return (
    <ScreenFrame
      title={t('detail.title')}
      onRefresh={query.refetch}
      footer={
        hasActions ? <ApplicationButtons application={detail} onSelect={setAction} /> : undefined
      }
    >
      <QueryView query={query} skeletonHeights={[240, 72, 180]}>
        {(application) => (
          <>
            {application.blocked && <BlockedNotice villageId={application.villageId} />}
            <RequestPanel application={application} />
            {application.reason === null && (
              <Notice tone="neutral" icon="lock-outline" message={t('detail.redacted')} />
            )}
            {application.date !== null && (
              <CorrectedDayCard userId={application.userId} date={application.date} />
            )}
            <AttachmentsPanel attachments={application.attachments} />
            <TimelinePanel application={application} />
            {action && (
              <ApplicationDialog
                action={action}
                application={application}
                onClose={() => setAction(null)}
              />
            )}
          </>
        )}
      </QueryView>
    </ScreenFrame>
  );
}
