import { useNavigation } from '@react-navigation/native';
import { getPendingTier } from '@tapak/core/rules/application-state';
import { hasRole, TIERS } from '@tapak/core/rules/scope';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ListCard } from '../../../shared/components';
import { useRefetchOnScreenFocus } from '../../../shared/hooks';
import { useCurrentUser } from '../../../store/hooks';
import { useApplicationLabels } from '../hooks/useApplicationLabels';
import { useApprovalCount } from '../hooks/useApprovalCount';
import { useListApplicationsInfiniteQuery } from '../services/applicationEndpoints';

function ApprovalQueueCard(): ReactElement | null {
  const { t } = useTranslation('applications');
  const navigation = useNavigation();
  const count = useApprovalCount();
  if (count === 0) return null;
  return (
    <ListCard
      icon="check-decagram-outline"
      tone="warning"
      title={t('home.awaitingDecision', { count })}
      onPress={() => navigation.navigate('Tabs', { screen: 'Approvals' })}
    />
  );
}

function OwnApplicationsCard(): ReactElement | null {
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
        title={t('form.title')}
        subtitle={t('home.none')}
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

/** On Home: the count of an approver's queue, and of the user's own pending applications. */
export function PendingApplicationCards(): ReactElement {
  const isApprover = hasRole(useCurrentUser(), TIERS);
  return (
    <>
      {isApprover && <ApprovalQueueCard />}
      <OwnApplicationsCard />
    </>
  );
}
