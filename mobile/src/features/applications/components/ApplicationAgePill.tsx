import type { Application } from '@tapak/core/api/applications';
import { countDays, getLocalDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../shared/components';
import { useOfficeToday } from '../../../shared/hooks';

const OVERDUE_AFTER_DAYS = 2;

export function ApplicationAgePill({ application }: { application: Application }): ReactElement {
  const { t } = useTranslation('applications');
  const submittedOn = getLocalDate(Date.parse(application.createdAt), application.timezone);
  const ageDays = countDays(submittedOn, useOfficeToday()) - 1;
  return (
    <StatusPill
      label={ageDays > 0 ? t('queue.age', { count: ageDays }) : t('queue.today')}
      tone={ageDays > OVERDUE_AFTER_DAYS ? 'warning' : 'neutral'}
    />
  );
}
