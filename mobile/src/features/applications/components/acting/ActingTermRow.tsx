import type { ActingTerm } from '@tapak/core/api/acting-approvers';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  Button,
  ConfirmDialog,
  FlexRow,
  InitialsAvatar,
  MenuRow,
  postToast,
  StatusPill,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { SPACE } from '../../../../shared/theme';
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
    postToast(t('acting.ended'));
  }

  return (
    <>
      <MenuRow
        leading={<InitialsAvatar fullName={name} tone={tone} />}
        title={name}
        subtitle={formatDateRange(term.startDate, term.endDate)}
        style={styles.term}
      >
        <AppText variant="caption" color="secondary">
          {t('acting.namedBy', { name: term.namedByName })}
        </AppText>
        <FlexRow wrap gap="xs" justify="space-between" style={styles.status}>
          <StatusPill label={t(`acting.status.${term.status}`)} tone={tone} />
          {canEnd && (
            <Button
              variant="text"
              size="small"
              label={t('acting.endConfirm')}
              accessibilityLabel={t('acting.endFor', { name })}
              onPress={() => setIsConfirming(true)}
            />
          )}
        </FlexRow>
      </MenuRow>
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
    </>
  );
}

const styles = StyleSheet.create({ term: { paddingVertical: 0 }, status: { marginTop: SPACE.xs } });
