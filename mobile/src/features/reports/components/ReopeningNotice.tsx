import type { FinalReport } from '@tapak/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';

export function ReopeningNotice({
  reopening,
}: Pick<FinalReport, 'reopening'>): ReactElement | null {
  const { t } = useTranslation('reports');
  const { formatDateTime } = useFormatters();
  if (!reopening) return null;
  return (
    <Notice
      tone="warning"
      icon="lock-open-variant-outline"
      title={reopening.reason}
      message={t('reopen.notice', { name: reopening.byName, time: formatDateTime(reopening.at) })}
    />
  );
}
