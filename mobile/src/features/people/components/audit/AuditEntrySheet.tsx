import type { AuditEntry } from '@tapak/core/api/audit';
import { Fragment, useState, type ReactElement } from 'react';
import { View } from 'react-native';
import {
  AppText,
  Button,
  Divider,
  FlexColumn,
  FlexRow,
  SectionTitle,
  Sheet,
  StatusPill,
} from '../../../../shared/components';
import { useAuditTextContext } from '../../hooks/useAuditTextContext';
import {
  getCreatedNames,
  getImportedRecords,
  listFieldChanges,
  listRecordChanges,
} from '../../services/auditChanges';
import { AUDIT_ACTION_TONES, AUDIT_ENTITY_ICONS } from './auditBadges';
import { FieldChangeList } from './FieldChangeList';

// An import can change thousands of records.
const RECORDS_PER_PAGE = 25;

interface AuditEntrySheetProps {
  entry: AuditEntry;
  onClose(): void;
}

export function AuditEntrySheet({ entry, onClose }: AuditEntrySheetProps): ReactElement {
  const context = useAuditTextContext(entry);
  const { t, formatDateTime, formatNumber } = context;
  const [recordCount, setRecordCount] = useState(RECORDS_PER_PAGE);
  const changedCount = getImportedRecords(entry.after).length;
  const createdNames = getCreatedNames(entry);
  const visibleNames = createdNames.slice(0, Math.max(0, recordCount - changedCount));
  const hiddenCount = changedCount + createdNames.length - recordCount;
  return (
    <Sheet title={entry.entityName} onClose={onClose}>
      <FlexRow wrap gap="sm">
        <StatusPill
          tone={AUDIT_ACTION_TONES[entry.action]}
          label={t(`audit.actions.${entry.action}`)}
        />
        <StatusPill
          icon={AUDIT_ENTITY_ICONS[entry.entityType]}
          label={t(`audit.entityTypes.${entry.entityType}`)}
        />
      </FlexRow>
      <View>
        <AppText weight="semibold">
          {t('audit.byActor', { name: entry.actorName ?? t('audit.operator') })}
        </AppText>
        <AppText variant="small" color="secondary">
          {formatDateTime(entry.at)}
        </AppText>
      </View>
      <FieldChangeList changes={listFieldChanges(entry, context)} />
      {listRecordChanges(entry, context, recordCount).map(({ title, changes }, index) => (
        <FlexColumn key={index} gap="sm">
          <SectionTitle title={title} />
          <FieldChangeList changes={changes} />
        </FlexColumn>
      ))}
      {visibleNames.length > 0 && (
        <FlexColumn gap="sm">
          <SectionTitle title={t('fields.createdNames')} />
          {visibleNames.map((name, index) => (
            <Fragment key={index}>
              <Divider />
              <AppText variant="small">{name}</AppText>
            </Fragment>
          ))}
        </FlexColumn>
      )}
      {hiddenCount > 0 && (
        <Button
          variant="tonal"
          label={t('audit.showMore', { number: formatNumber(hiddenCount) })}
          onPress={() => setRecordCount(recordCount + RECORDS_PER_PAGE)}
        />
      )}
    </Sheet>
  );
}
