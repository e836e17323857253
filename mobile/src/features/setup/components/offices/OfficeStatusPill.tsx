import type { Office } from '@tapak/core/api/attendance';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../../shared/components';
import { useFormatters, useOfficeToday } from '../../../../shared/hooks';

export function OfficeStatusPill({ office }: { office: Office | null }): ReactElement {
  const { t } = useTranslation('setup');
  const { formatDate } = useFormatters();
  const today = useOfficeToday();
  if (!office) return <StatusPill tone="danger" label={t('office.status.missing')} />;
  if (!office.startsOn) return <StatusPill tone="warning" label={t('office.status.not_started')} />;
  if (office.startsOn <= today)
    return <StatusPill tone="success" label={t('office.status.started')} />;
  return (
    <StatusPill
      tone="primary"
      label={t('office.status.planned', { date: formatDate(office.startsOn, 'short') })}
    />
  );
}
