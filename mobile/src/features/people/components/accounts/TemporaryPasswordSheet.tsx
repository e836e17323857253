import type { IssuedAccount } from '@tapak/core/api/people';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { AppText, Button, Notice, Sheet } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { RADIUS, SPACE, useIsCompact, usePalette } from '../../../../shared/theme';
import { ShareCredentialsButton } from './ShareCredentialsButton';

interface CredentialProps {
  label: string;
  value: string;
  testID: string;
}

function CredentialText({ label, value, testID }: CredentialProps): ReactElement {
  // A value that wraps is easily copied with a space or without its end.
  const variant = useIsCompact() ? 'subheading' : 'title';
  return (
    <View>
      <AppText variant="small" color="secondary" align="center">
        {label}
      </AppText>
      <AppText selectable variant={variant} align="center" testID={testID} style={styles.value}>
        {value}
      </AppText>
    </View>
  );
}

interface TemporaryPasswordSheetProps {
  account: IssuedAccount;
  onClose(): void;
}

export function TemporaryPasswordSheet({
  account,
  onClose,
}: TemporaryPasswordSheetProps): ReactElement {
  const { t } = useTranslation(['people', 'common']);
  const { formatDateTime } = useFormatters();
  const palette = usePalette();
  return (
    <Sheet
      title={t('password.sheetTitle')}
      closeOnBackdrop={false}
      onClose={onClose}
      footer={<Button label={t('common:done')} onPress={onClose} />}
    >
      <AppText color="secondary">{t('password.handOver', { name: account.fullName })}</AppText>
      <View style={[styles.slip, { backgroundColor: palette.page, borderColor: palette.outline }]}>
        <CredentialText
          label={t('fields.employeeId')}
          value={account.employeeId}
          testID="issued-employee-id"
        />
        <CredentialText
          label={t('password.temporary')}
          value={account.temporaryPassword}
          testID="temporary-password"
        />
      </View>
      <ShareCredentialsButton account={account} />
      <Notice
        tone="warning"
        icon="eye-outline"
        title={t('password.shownOnce')}
        message={t('password.expiry', { time: formatDateTime(account.passwordExpiresAt) })}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  slip: {
    gap: SPACE.lg,
    padding: SPACE.lg,
    borderRadius: RADIUS.card,
    borderWidth: 1,
    borderStyle: 'dashed',
  },
  value: { letterSpacing: 2 },
});
