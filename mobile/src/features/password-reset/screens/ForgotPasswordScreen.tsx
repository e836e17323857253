import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { QueryView, ScreenFrame } from '../../../shared/components';
import { CodeRequestPanel } from '../components/CodeRequestPanel';
import { ResetContactsPanel } from '../components/ResetContactsPanel';
import { useGetResetAvailabilityQuery } from '../services/passwordResetEndpoints';

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation('passwordReset');
  const query = useGetResetAvailabilityQuery();
  return (
    <ScreenFrame title={t('title')}>
      <QueryView query={query} skeletonHeights={[300]}>
        {({ available }) => available && <CodeRequestPanel />}
      </QueryView>
      <ResetContactsPanel
        title={t(query.data?.available ? 'contacts.titleWithMail' : 'contacts.titleWithoutMail')}
      />
    </ScreenFrame>
  );
}
