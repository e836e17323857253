import { SLIP_STATES, type SlipRecipient, type SlipState } from '@tapak/core/api/onboarding';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { CountTile, MenuRow, MessageView, Panel, TileRow } from '../../../shared/components';
import type { Tone } from '../../../shared/theme';
import { ReprintPanel, type SlipSelectionProps } from './ReprintPanel';

const STATE_TONES: Record<SlipState, Tone> = {
  needs_slip: 'warning',
  holds_slip: 'primary',
  signed_in: 'success',
};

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

export function SlipRecipients(props: SlipSelectionProps): ReactElement {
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
        <TileRow>
          {SLIP_STATES.map((state) => (
            <CountTile
              key={state}
              value={recipients.filter((recipient) => recipient.state === state).length}
              label={t(`slips.state.${state}`)}
              tone={STATE_TONES[state]}
            />
          ))}
        </TileRow>
      </Panel>
      {dueRecipients.length > 0 && <DuePanel recipients={dueRecipients} />}
      {skippedRecipients.length > 0 && <ReprintPanel {...props} recipients={skippedRecipients} />}
    </>
  );
}
