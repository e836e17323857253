import { useNavigation } from '@react-navigation/native';
import type { MockAttemptGroup } from '@tapak/core/api/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  FlexColumn,
  FlexRow,
  InitialsAvatar,
  ListCard,
  PagedList,
  StatusPill,
  TwoLineCell,
} from '../../../../shared/components';
import { useFormatters, useRegionLabels } from '../../../../shared/hooks';
import { useListMockAttemptGroupsInfiniteQuery } from '../../services/reviewEndpoints';
import { ReviewStatePill } from '../ReviewStatePill';
import type { ReviewListProps } from './reviewListProps';

function GroupPills({ group }: { group: MockAttemptGroup }): ReactElement {
  const { t } = useTranslation('review');
  return (
    <FlexRow wrap gap="xs">
      <StatusPill tone="danger" label={t('mock.attemptCount', { count: group.attemptCount })} />
      {group.uncheckedCount === 0 && <ReviewStatePill state="checked" />}
    </FlexRow>
  );
}

export function MockAttemptGroupList({ filter, ...listProps }: ReviewListProps): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const { formatDateTime } = useFormatters();
  const { describePerson } = useRegionLabels();
  const query = useListMockAttemptGroupsInfiniteQuery(filter);

  function formatLastAttempt({ lastAt, timezone }: MockAttemptGroup): string {
    return formatDateTime(lastAt, timezone);
  }

  function openAttempts({ userId }: MockAttemptGroup): void {
    navigation.navigate('MockAttempts', { userId });
  }

  return (
    <PagedList
      {...listProps}
      query={query}
      getKey={(group) => `${group.userId} ${group.villageId}`}
      renderItem={(group) => (
        <ListCard
          leading={<InitialsAvatar fullName={group.fullName} />}
          title={group.fullName}
          subtitle={describePerson(group)}
          onPress={() => openAttempts(group)}
        >
          <FlexColumn gap="xs">
            <AppText variant="small" color="secondary">
              {formatLastAttempt(group)}
            </AppText>
            <GroupPills group={group} />
          </FlexColumn>
        </ListCard>
      )}
      columns={[
        {
          key: 'name',
          title: t('column.name'),
          renderCell: (group) => (
            <TwoLineCell title={group.fullName} subtitle={describePerson(group)} />
          ),
        },
        { key: 'last', title: t('column.lastAttempt'), renderCell: formatLastAttempt },
        {
          key: 'count',
          title: t('column.attempts'),
          renderCell: (group) => <GroupPills group={group} />,
        },
      ]}
      onPressRow={openAttempts}
      empty={{
        icon: 'map-marker-check-outline',
        tone: 'success',
        title: filter.uncheckedOnly ? t('queue.nothingToCheck') : t('mock.none'),
        message: t('mock.hint'),
      }}
    />
  );
}
