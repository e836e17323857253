import type { AuditEntry } from '@tapak/core/api/audit';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, ListCard } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { AUDIT_ACTION_TONES, AUDIT_ENTITY_ICONS } from './auditBadges';

interface AuditEntryCardProps {
  entry: AuditEntry;
  onPress(): void;
}

export function AuditEntryCard({ entry, onPress }: AuditEntryCardProps): ReactElement {
  const { t } = useTranslation('people');
  const { formatDateTime } = useFormatters();
  const tone = AUDIT_ACTION_TONES[entry.action];
  return (
    <ListCard
      icon={AUDIT_ENTITY_ICONS[entry.entityType]}
      tone={tone}
      title={entry.entityName}
      onPress={onPress}
    >
      <AppText variant="small" weight="medium" color={tone}>
        {`${t(`audit.entityTypes.${entry.entityType}`)} · ${t(`audit.actions.${entry.action}`)}`}
      </AppText>
      <AppText variant="caption" color="secondary">
        {t('audit.byActor', { name: entry.actorName ?? t('audit.operator') })}
      </AppText>
      <AppText variant="caption" color="secondary">
        {formatDateTime(entry.at)}
      </AppText>
    </ListCard>
  );
}
