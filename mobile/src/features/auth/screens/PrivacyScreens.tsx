import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, FailureNotice, IconButton, ScreenFrame } from '../../../shared/components';
import { PrivacyTopics } from '../components/PrivacyTopics';
import { useSignOut } from '../hooks/useSignOut';
import { useUpdateAccountMutation } from '../services/accountEndpoints';

export function PrivacyNoticeScreen(): ReactElement {
  const { t } = useTranslation('auth');
  return (
    <ScreenFrame title={t('privacy.title')}>
      <PrivacyTopics />
    </ScreenFrame>
  );
}

/** Shown once, at the first sign-in. */
export function PrivacyIntroductionScreen(): ReactElement {
  const { t } = useTranslation('auth');
  const signOut = useSignOut();
  const [updateAccount, { error, isLoading }] = useUpdateAccountMutation();
  return (
    <ScreenFrame
      hero={{ eyebrow: t('privacy.eyebrow') }}
      title={t('privacy.title')}
      actions={<IconButton icon="logout" variant="hero" label={t('signOut')} onPress={signOut} />}
      footer={
        <>
          <FailureNotice error={error} />
          <Button
            label={t('privacy.acknowledge')}
            loading={isLoading}
            onPress={() => updateAccount({ privacyAcknowledged: true })}
          />
        </>
      }
    >
      <PrivacyTopics />
    </ScreenFrame>
  );
}
