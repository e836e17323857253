import type { AuditEntry } from '@tapak/core/api/audit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, StatusPill, TwoLineCell, type TableColumn } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { useAuditTextContext } from './useAuditTextContext';
import { listFieldChanges } from '../services/auditChanges';
import { AUDIT_ACTION_TONES } from '../components/audit/auditBadges';

function ChangeSummary({ entry }: { entry: AuditEntry }): ReactElement {
  const context = useAuditTextContext(entry);
  const texts = listFieldChanges(entry, context).map(({ label, before, after }) => {
    const value = entry.after === null ? before : after;
    return `${label}: ${value ?? context.t('audit.noValue')}`;
  });
  return (
    <AppText variant="caption" color="secondary" numberOfLines={2}>
      {texts.join(' · ')}
    </AppText>
  );
}

export function useAuditColumns(): TableColumn<AuditEntry>[] {
  const { t } = useTranslation('people');
  const { formatDateTime } = useFormatters();
  return [
    {
      key: 'entity',
      title: t('audit.record'),
      flex: 1.1,
      renderCell: ({ entityName, entityType }) => (
        <TwoLineCell title={entityName} subtitle={t(`audit.entityTypes.${entityType}`)} />
      ),
    },
    {
      key: 'action',
      title: t('audit.action'),
      flex: 0.9,
      renderCell: ({ action }) => (
        <StatusPill tone={AUDIT_ACTION_TONES[action]} label={t(`audit.actions.${action}`)} />
      ),
    },
    {
      key: 'changes',
      title: t('audit.changes'),
      flex: 1.7,
      renderCell: (entry) => <ChangeSummary entry={entry} />,
    },
    {
      key: 'actor',
      title: t('audit.actor'),
      renderCell: ({ actorName, at }) => (
        <TwoLineCell title={actorName ?? t('audit.operator')} subtitle={formatDateTime(at)} />
      ),
    },
  ];
}
