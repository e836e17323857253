import type { IssuedAccount } from '@tapak/core/api/people';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, Notice } from '../../../../shared/components';
import { useFormatters, usePorts } from '../../../../shared/hooks';

const ICONS = { share: 'share-variant-outline', copy: 'content-copy', copied: 'check' } as const;

/** Shows its own result, because a toast would be hidden behind the sheet. */
export function ShareCredentialsButton({ account }: { account: IssuedAccount }): ReactElement {
  const { t } = useTranslation('people');
  const { formatDateTime } = useFormatters();
  const { textSharing } = usePorts();
  const [result, setResult] = useState<'shared' | 'failed' | null>(null);
  const isCopied = textSharing.method === 'copy' && result === 'shared';
  const appearance = isCopied ? 'copied' : textSharing.method;

  function shareCredentials(): void {
    const message = t('password.message', {
      name: account.fullName,
      employeeId: account.employeeId,
      password: account.temporaryPassword,
      time: formatDateTime(account.passwordExpiresAt),
    });
    textSharing.shareText(message).then(
      () => setResult('shared'),
      () => setResult('failed'),
    );
  }

  return (
    <>
      <Button
        variant="tonal"
        icon={ICONS[appearance]}
        label={t(`password.${appearance}`)}
        onPress={shareCredentials}
      />
      {result === 'failed' && <Notice tone="danger" message={t('password.shareFailed')} />}
    </>
  );
}
