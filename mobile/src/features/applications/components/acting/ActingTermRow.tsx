import type { ActingTerm } from '@tapak/core/api/acting-approvers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  ConfirmDialog,
  FlexColumn,
  FlexRow,
  IconButton,
  InitialsAvatar,
  MenuRow,
  showToast,
  StatusPill,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { useEndActingTermMutation } from '../../services/actingEndpoints';

interface ActingTermRowProps {
  term: ActingTerm;
  canEnd: boolean;
}

export function ActingTermRow({ term, canEnd }: ActingTermRowProps): ReactElement {
  const { t } = useTranslation('applications');
  const { formatDateRange } = useFormatters();
  const [endActingTerm] = useEndActingTermMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  const name = term.fullName;
  const tone = term.status === 'active' ? 'success' : 'neutral';

  async function endTerm(): Promise<void> {
    await endActingTerm(term.id).unwrap();
    showToast(t('acting.ended'));
  }

  return (
    <FlexRow gap="xs">
      <MenuRow
        leading={<InitialsAvatar fullName={name} tone={tone} />}
        title={name}
        subtitle={formatDateRange(term.startDate, term.endDate)}
        style={styles.term}
      >
        <FlexColumn gap="xs">
          <AppText variant="caption" color="secondary">
            {t('acting.namedBy', { name: term.namedByName })}
          </AppText>
          <StatusPill label={t(`acting.status.${term.status}`)} tone={tone} />
        </FlexColumn>
      </MenuRow>
      {canEnd && (
        <IconButton
          icon="close"
          color="secondary"
          label={t('acting.endFor', { name })}
          onPress={() => setIsConfirming(true)}
        />
      )}
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={t('acting.endTitle')}
          message={t('acting.endMessage', { name })}
          confirmLabel={t('acting.endConfirm')}
          onConfirm={endTerm}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </FlexRow>
  );
}

const styles = StyleSheet.create({ term: { flex: 1, paddingVertical: 0 } });
