import { useNavigation } from '@react-navigation/native';
import { getPendingTier } from '@tapak/core/rules/application-state';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../shared/components';
import { useRefetchOnScreenFocus } from '../../../shared/hooks';
import { useApplicationLabels } from '../hooks/useApplicationLabels';
import { useListApplicationsInfiniteQuery } from '../services/applicationEndpoints';

/** On Home: the count of the user's pending applications. */
export function PendingApplicationsCard(): ReactElement | null {
  const { t } = useTranslation('applications');
  const { formatTitle } = useApplicationLabels();
  const navigation = useNavigation();
  const query = useListApplicationsInfiniteQuery({ status: 'pending' });
  useRefetchOnScreenFocus(query);

  const page = query.data?.pages[0];
  if (!page) return null;
  const [latest] = page.items;
  const tier = latest && getPendingTier(latest.status);
  if (!latest || !tier) {
    return (
      <ListCard
        icon="file-document-edit-outline"
        title={t('home.none')}
        subtitle={t('home.apply')}
        onPress={() => navigation.navigate('LeaveForm')}
      />
    );
  }

  const cardProps = {
    icon: 'timer-sand',
    tone: 'warning',
    title: t('home.pending', { count: page.totalCount }),
  } as const;
  return page.totalCount === 1 ? (
    <ListCard
      {...cardProps}
      subtitle={t('home.withPost', { title: formatTitle(latest), post: t(`post.${tier}`) })}
      onPress={() => navigation.navigate('ApplicationDetail', { id: latest.id })}
    />
  ) : (
    <ListCard
      {...cardProps}
      subtitle={[...new Set(page.items.map(formatTitle))].join(' · ')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Leave' })}
    />
  );
}
