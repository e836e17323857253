import type { ApplicationDetail } from '@tapak/core/api/applications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog } from '../../../../shared/components';
import { useApplicationChange, type ApplicationAction } from '../../hooks/useApplicationChange';
import { EarlyEndDialog } from './EarlyEndDialog';

interface ApplicationDialogProps {
  action: ApplicationAction;
  application: ApplicationDetail;
  onClose(): void;
}

export function ApplicationDialog({
  action,
  application,
  onClose,
}: ApplicationDialogProps): ReactElement {
  const { t } = useTranslation('applications');
  const sendChange = useApplicationChange(application, action);

  switch (action) {
    case 'approve':
      return (
        <ConfirmDialog
          title={t('approve.title')}
          message={t(application.decisionIsFinal ? 'approve.final' : 'approve.first')}
          confirmLabel={t('approve.action')}
          comment={{ label: t('fields.comment') }}
          onConfirm={(comment) =>
            sendChange({ action: 'decision', body: { decision: 'approved', comment } })
          }
          onClose={onClose}
        />
      );
    case 'reject':
      return (
        <ConfirmDialog
          destructive
          title={t('reject.title')}
          message={t('reject.message', { name: application.applicantName })}
          confirmLabel={t('reject.action')}
          comment={{ label: t('fields.comment'), required: true }}
          onConfirm={(comment) =>
            sendChange({ action: 'decision', body: { decision: 'rejected', comment } })
          }
          onClose={onClose}
        />
      );
    case 'cancel':
      return (
        <ConfirmDialog
          destructive
          title={t('cancel.title')}
          message={t('cancel.message')}
          confirmLabel={t('cancel.confirm')}
          cancelLabel={t('cancel.keep')}
          onConfirm={() => sendChange({ action: 'cancel' })}
          onClose={onClose}
        />
      );
    case 'end':
      return (
        <EarlyEndDialog
          application={application}
          onConfirm={(body) => sendChange({ action: 'end', body })}
          onClose={onClose}
        />
      );
  }
}
