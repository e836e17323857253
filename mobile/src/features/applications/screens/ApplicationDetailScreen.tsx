import type { ApplicationDetail } from '@tapak/core/api/applications';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, QueryView, ScreenFrame } from '../../../shared/components';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { useCurrentUser } from '../../../store/hooks';
import { ApplicantGuidance } from '../components/detail/ApplicantGuidance';
import { ApplicationButtons } from '../components/detail/ApplicationButtons';
import { ApplicationDialog } from '../components/detail/ApplicationDialog';
import { AttachmentsPanel } from '../components/detail/AttachmentsPanel';
import { BlockedNotice } from '../components/detail/BlockedNotice';
import { CorrectedDayCard } from '../components/detail/CorrectedDayCard';
import { NextApplicationButton } from '../components/detail/NextApplicationButton';
import { RequestPanel } from '../components/detail/RequestPanel';
import { TimelinePanel } from '../components/detail/TimelinePanel';
import type { ApplicationAction } from '../hooks/useApplicationChange';
import { useGetApplicationQuery } from '../services/applicationEndpoints';

function ApplicationView({ applicationId }: { applicationId: string }): ReactElement {
  const { t } = useTranslation('applications');
  const query = useGetApplicationQuery(applicationId);
  const [action, setAction] = useState<ApplicationAction | null>(null);
  const [hasOpenedDecision, setHasOpenedDecision] = useState(false);
  const userId = useCurrentUser().id;

  function openDialog(selectedAction: ApplicationAction): void {
    setAction(selectedAction);
    setHasOpenedDecision(selectedAction === 'approve' || selectedAction === 'reject');
  }

  function renderFooter(application: ApplicationDetail): ReactElement | undefined {
    const { id, canDecide, canCancel, canEnd } = application;
    if (hasOpenedDecision && !canDecide) return <NextApplicationButton decidedId={id} />;
    if (!canDecide && !canCancel && !canEnd) return undefined;
    return <ApplicationButtons application={application} onSelect={openDialog} />;
  }

  return (
    <ScreenFrame
      title={t('detail.title')}
      onRefresh={query.refetch}
      footer={query.currentData && renderFooter(query.currentData)}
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
            {application.kind === 'leave' && application.userId === userId && (
              <ApplicantGuidance leave={application} />
            )}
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

export function ApplicationDetailScreen({ route }: ScreenProps<'ApplicationDetail'>): ReactElement {
  // Opening a toast changes `id` in place. The key discards the previous application's state.
  return <ApplicationView key={route.params.id} applicationId={route.params.id} />;
}
