import type { SlipRecipient } from '@tapak/core/api/onboarding';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { AppText, CheckboxRow, Panel, SearchField } from '../../../shared/components';
import { toggleId } from '../services/toggleId';

export interface SlipSelectionProps {
  recipients: SlipRecipient[];
  /** The people chosen to get a new slip although they need none. */
  reprintIds: string[];
  onChangeReprintIds(ids: string[]): void;
}

const MAX_VISIBLE_COUNT = 20;

export function ReprintPanel({
  recipients,
  reprintIds,
  onChangeReprintIds,
}: SlipSelectionProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const [search, setSearch] = useState('');
  const matches = recipients.filter(({ fullName, villageName }) =>
    `${fullName} ${villageName}`.toLowerCase().includes(search.trim().toLowerCase()),
  );
  const holderIds = new Set(
    recipients.filter(({ state }) => state === 'holds_slip').map(({ id }) => id),
  );
  const nonHolderIds = reprintIds.filter((id) => !holderIds.has(id));
  const areAllHoldersSelected = reprintIds.length - nonHolderIds.length === holderIds.size;
  const individuallySelectedIds = new Set(areAllHoldersSelected ? nonHolderIds : reprintIds);
  // A chosen person stays visible, so that no password is reset out of sight.
  const visibleRecipients = new Set([
    ...matches.slice(0, MAX_VISIBLE_COUNT),
    ...recipients.filter(({ id }) => individuallySelectedIds.has(id)),
  ]);
  const hiddenCount = matches.filter((recipient) => !visibleRecipients.has(recipient)).length;
  return (
    <Panel title={t('slips.reprintTitle')}>
      <AppText variant="small" color="secondary">
        {t('slips.reprintHint')}
      </AppText>
      {holderIds.size > 1 && (
        <CheckboxRow
          label={t('slips.allHolders', { count: holderIds.size })}
          hint={t('slips.allHoldersHint')}
          value={areAllHoldersSelected}
          onChange={() =>
            onChangeReprintIds(
              areAllHoldersSelected ? nonHolderIds : [...nonHolderIds, ...holderIds],
            )
          }
        />
      )}
      {recipients.length > MAX_VISIBLE_COUNT && (
        <SearchField label={t('slips.search')} value={search} onChange={setSearch} />
      )}
      <View>
        {[...visibleRecipients].map(
          ({ id, employeeId, fullName, position, villageName, state }) => (
            <CheckboxRow
              key={id}
              label={fullName}
              hint={`${position} · ${villageName}\n${employeeId} · ${t(`slips.state.${state}`)}`}
              value={reprintIds.includes(id)}
              onChange={() => onChangeReprintIds(toggleId(reprintIds, id))}
            />
          ),
        )}
      </View>
      {(hiddenCount > 0 || matches.length === 0) && (
        <AppText variant="small" color="secondary" align="center">
          {hiddenCount > 0 ? t('slips.moreMatches', { count: hiddenCount }) : t('common:noMatches')}
        </AppText>
      )}
    </Panel>
  );
}
