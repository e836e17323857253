import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button } from '../../../../shared/components';
import type { StackNavigation } from '../../../../shared/navigation/routeTypes';
import { useListApprovalQueueInfiniteQuery } from '../../services/applicationEndpoints';

/** After a decision: opens the oldest application left in the queue, or returns to Approvals. */
export function NextApplicationButton({ decidedId }: { decidedId: string }): ReactElement {
  const { t } = useTranslation('applications');
  const navigation = useNavigation<StackNavigation>();
  const { items = [], totalCount = 0 } = useListApprovalQueueInfiniteQuery().data?.pages[0] ?? {};
  // The cached queue includes the decided application until its refetch completes.
  const isQueueStale = items.some(({ id }) => id === decidedId);
  const nextApplication = items.find(({ id }) => id !== decidedId);

  return nextApplication ? (
    <Button
      label={t('detail.openNext', { waitingCount: isQueueStale ? totalCount - 1 : totalCount })}
      onPress={() => navigation.replace('ApplicationDetail', { id: nextApplication.id })}
    />
  ) : (
    <Button
      variant="tonal"
      icon="check-all"
      label={t('detail.returnToQueue')}
      onPress={() => navigation.navigate('Tabs', { screen: 'Approvals' }, { pop: true })}
    />
  );
}
