import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, ConfirmDialog } from '../../../shared/components';
import { useSignOut } from '../../auth/hooks/useSignOut';

export function SignOutButton(): ReactElement {
  const { t } = useTranslation(['profile', 'auth']);
  const signOut = useSignOut();
  const [isConfirming, setIsConfirming] = useState(false);
  return (
    <>
      <Button
        variant="danger"
        icon="logout"
        label={t('auth:signOut')}
        onPress={() => setIsConfirming(true)}
      />
      {isConfirming && (
        <ConfirmDialog
          destructive
          title={t('signOutTitle')}
          message={t('signOutMessage')}
          confirmLabel={t('auth:signOut')}
          onConfirm={signOut}
          onClose={() => setIsConfirming(false)}
        />
      )}
    </>
  );
}
