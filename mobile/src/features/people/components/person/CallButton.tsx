import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';
import { IconButton, postToast } from '../../../../shared/components';

export function CallButton({ phone }: { phone: string }): ReactElement {
  const { t } = useTranslation('people');

  function openDialer(): void {
    Linking.openURL(`tel:${phone.replace(/[^+\d]/g, '')}`).catch(() =>
      postToast(t('record.callFailed'), { tone: 'danger' }),
    );
  }

  return (
    <IconButton
      variant="hero"
      icon="phone-outline"
      label={t('record.call', { phone })}
      onPress={openDialer}
    />
  );
}
