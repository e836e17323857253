import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { MessageView, Panel } from '../../../../shared/components';
import { useCurrentUser } from '../../../../store/hooks';

export function NoVillagesPanel(): ReactElement {
  const { t } = useTranslation('dashboard');
  const navigation = useNavigation();
  const isAdmin = useCurrentUser().role === 'admin';
  const setUpAction = {
    label: t('regions.setUp'),
    onPress: () => navigation.navigate('Tabs', { screen: 'Manage' }, { pop: true }),
  };
  return (
    <Panel>
      <MessageView
        icon="home-group"
        title={t('regions.emptyTitle')}
        message={t('regions.emptyMessage')}
        action={isAdmin ? setUpAction : undefined}
      />
    </Panel>
  );
}
