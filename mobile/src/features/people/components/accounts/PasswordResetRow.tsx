import type { Account } from '@tapak/core/api/people';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ConfirmDialog, MenuRow } from '../../../../shared/components';
import { useIssueTemporaryPasswordMutation } from '../../services/peopleEndpoints';
import { TemporaryPasswordSheet } from './TemporaryPasswordSheet';

export function PasswordResetRow({ account }: { account: Account }): ReactElement {
  const { t } = useTranslation('people');
  const [issuePassword, { data: issuedAccount, reset }] = useIssueTemporaryPasswordMutation();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <MenuRow
        icon="lock-reset"
        title={t('password.reset')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('password.resetTitle')}
          message={t('password.resetMessage', { name: account.fullName })}
          confirmLabel={t('password.resetConfirm')}
          onConfirm={() => issuePassword(account.id).unwrap()}
          onClose={() => setIsConfirming(false)}
        />
      )}
      {!isConfirming && issuedAccount && (
        <TemporaryPasswordSheet account={issuedAccount} onClose={reset} />
      )}
    </>
  );
}
