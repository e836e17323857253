import type { ApplicationDetail, EarlyEnd } from '@tapak/core/api/applications';
import { getResumableRange } from '@tapak/core/rules/application-state';
import { addDays, getEarlierDate, getLaterDate } from '@tapak/core/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, DateTimeField } from '../../../../shared/components';
import { useFormatters, useOfficeToday } from '../../../../shared/hooks';

interface EarlyEndDialogProps {
  application: ApplicationDetail;
  onConfirm(earlyEnd: EarlyEnd): Promise<void>;
  onClose(): void;
}

export function EarlyEndDialog({
  application,
  onConfirm,
  onClose,
}: EarlyEndDialogProps): ReactElement {
  const { t } = useTranslation('applications');
  const { formatDate } = useFormatters();
  const today = useOfficeToday();
  const { startDate, endDate } = getResumableRange(application, today) ?? application;
  // Tomorrow by default: resuming today can make the applicant late or absent with no warning.
  const defaultDate = getEarlierDate(getLaterDate(startDate, addDays(today, 1)), endDate);
  const [resumesOn, setResumesOn] = useState(defaultDate);

  return (
    <ConfirmDialog
      title={t('end.action')}
      message={t('end.message', { name: application.applicantName })}
      confirmLabel={t('end.confirm')}
      comment={{ label: t('fields.comment') }}
      onConfirm={(comment) => onConfirm({ resumesOn, comment })}
      onClose={onClose}
    >
      <DateTimeField
        mode="date"
        label={t('fields.resumesOn')}
        hint={resumesOn === today ? t('end.todayHint') : formatDate(resumesOn, 'full')}
        value={resumesOn}
        minDate={startDate}
        maxDate={endDate}
        onChange={setResumesOn}
      />
    </ConfirmDialog>
  );
}
