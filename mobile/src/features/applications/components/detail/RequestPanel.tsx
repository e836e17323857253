import type { ApplicationDetail } from '@tapak/core/api/applications';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DetailRow, MenuRow, Panel } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { useApplicationLabels } from '../../hooks/useApplicationLabels';
import { getApplicationIcon } from '../applicationIcons';
import { ApplicationStatusPill } from '../ApplicationStatusPill';

export function RequestPanel({ application }: { application: ApplicationDetail }): ReactElement {
  const { t } = useTranslation(['applications', 'common']);
  const { formatDate, formatDateRange } = useFormatters();
  const { formatTitle } = useApplicationLabels();
  const { startDate, endDate, resumesOn, part, reason } = application;
  return (
    <Panel divided>
      <MenuRow
        icon={getApplicationIcon(application)}
        title={formatTitle(application)}
        subtitle={application.applicantName}
        trailing={<ApplicationStatusPill status={application.status} />}
      />
      {startDate === endDate ? (
        <DetailRow label={t('fields.date')} value={formatDate(startDate, 'full')} />
      ) : (
        <DetailRow label={t('fields.dates')} value={formatDateRange(startDate, endDate)} />
      )}
      {resumesOn !== null && (
        <DetailRow label={t('fields.resumesOn')} value={formatDate(resumesOn)} />
      )}
      {part ? (
        <DetailRow label={t('fields.part')} value={t(`common:excusePart.${part}`)} />
      ) : (
        <DetailRow
          label={t('fields.duration')}
          value={t('workDays', { count: application.workDays })}
        />
      )}
      {reason !== null && <DetailRow stacked label={t('fields.reason')} value={reason} />}
    </Panel>
  );
}
