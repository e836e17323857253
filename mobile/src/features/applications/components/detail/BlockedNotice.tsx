import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/components';
import { useCurrentUser } from '../../../../store/hooks';

export function BlockedNotice({ villageId }: { villageId: string }): ReactElement {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const isAdministrator = useCurrentUser().role === 'admin';
  const namingAction = {
    label: t('acting.name'),
    onPress: () => navigation.navigate('ActingApprovers', { villageId }),
  };
  return (
    <Notice
      tone="warning"
      title={t('needsApprover')}
      message={t('detail.blockedMessage')}
      action={isAdministrator ? namingAction : undefined}
    />
  );
}
