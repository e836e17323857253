import { SLIP_STATES, type SlipRecipient, type SlipState } from '@tapak/core/api/onboarding';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  AppText,
  CheckboxRow,
  CountTile,
  MenuRow,
  MessageView,
  Panel,
  Row,
  SearchField,
} from '../../../shared/components';
import type { Tone } from '../../../shared/theme';
import { toggleId } from '../services/toggleId';

interface SlipRecipientsProps {
  recipients: SlipRecipient[];
  /** The people chosen to get a new slip although they need none. */
  namedIds: string[];
  onChangeNamedIds(ids: string[]): void;
}

const STATE_TONES: Record<SlipState, Tone> = {
  needs_slip: 'warning',
  holds_slip: 'primary',
  signed_in: 'success',
};
const MAX_VISIBLE_COUNT = 20;

/** One row for each village, as the PDF has one page for each. */
function DuePanel({ recipients }: { recipients: SlipRecipient[] }): ReactElement {
  const villageNames = new Map(
    recipients.map(({ villageId, villageName }) => [villageId, villageName]),
  );
  const listNames = (villageId: string): string[] =>
    recipients
      .filter((recipient) => recipient.villageId === villageId)
      .map(({ fullName }) => fullName);
  return (
    <Panel divided>
      {[...villageNames].map(([villageId, villageName]) => (
        <MenuRow key={villageId} title={villageName} subtitle={listNames(villageId).join(' · ')} />
      ))}
    </Panel>
  );
}

function ReprintPanel({
  recipients,
  namedIds,
  onChangeNamedIds,
}: SlipRecipientsProps): ReactElement {
  const { t } = useTranslation(['onboarding', 'common']);
  const [search, setSearch] = useState('');
  const matches = recipients.filter(({ fullName, villageName }) =>
    `${fullName} ${villageName}`.toLowerCase().includes(search.trim().toLowerCase()),
  );
  // A chosen person stays visible, so that no password is reset out of sight.
  const visibleRecipients = new Set([
    ...matches.slice(0, MAX_VISIBLE_COUNT),
    ...recipients.filter(({ id }) => namedIds.includes(id)),
  ]);
  const hiddenCount = matches.filter((recipient) => !visibleRecipients.has(recipient)).length;
  return (
    <Panel title={t('slips.reprintTitle')}>
      <AppText variant="small" color="secondary">
        {t('slips.reprintHint')}
      </AppText>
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
              value={namedIds.includes(id)}
              onChange={() => onChangeNamedIds(toggleId(namedIds, id))}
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

export function SlipRecipients(props: SlipRecipientsProps): ReactElement {
  const { t } = useTranslation('onboarding');
  const { recipients } = props;
  if (recipients.length === 0) {
    return (
      <MessageView
        icon="account-group-outline"
        title={t('slips.noStaff')}
        message={t('slips.noStaffHint')}
      />
    );
  }
  const dueRecipients = recipients.filter(({ state }) => state === 'needs_slip');
  const skippedRecipients = recipients.filter(({ state }) => state !== 'needs_slip');
  return (
    <>
      <Panel>
        <Row gap="sm" align="stretch">
          {SLIP_STATES.map((state) => (
            <View key={state} style={styles.tile}>
              <CountTile
                value={recipients.filter((recipient) => recipient.state === state).length}
                label={t(`slips.state.${state}`)}
                tone={STATE_TONES[state]}
              />
            </View>
          ))}
        </Row>
      </Panel>
      {dueRecipients.length > 0 && <DuePanel recipients={dueRecipients} />}
      {skippedRecipients.length > 0 && <ReprintPanel {...props} recipients={skippedRecipients} />}
    </>
  );
}

const styles = StyleSheet.create({ tile: { flex: 1 } });
