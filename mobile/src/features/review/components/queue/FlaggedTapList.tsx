import { useNavigation } from '@react-navigation/native';
import type { PersonTap } from '@tapak/core/api/review';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  AppText,
  FlexRow,
  ListCard,
  PagedList,
  PrivateImage,
  StatusPill,
  TwoLineCell,
} from '../../../../shared/components';
import { useFormatters, useRegionLabels } from '../../../../shared/hooks';
import { RADIUS, SPACE } from '../../../../shared/theme';
import { useListFlaggedTapsInfiniteQuery } from '../../services/reviewEndpoints';
import { getReviewState } from '../../services/reviewState';
import { ReviewStatePill } from '../ReviewStatePill';
import type { ReviewListProps } from './reviewListProps';

const SELFIE_SIZE = 56;

function renderSelfie({ tap }: PersonTap): ReactElement {
  return <PrivateImage thumbnail mediaKey={tap.selfieKey} label="" style={styles.selfie} />;
}

function FlagPills({ item }: { item: PersonTap }): ReactElement {
  const { t } = useTranslation('review');
  const state = getReviewState(item);
  return (
    <FlexRow wrap gap="xs" style={styles.pills}>
      {item.tap.flags.map((flag) => (
        <StatusPill
          key={flag}
          tone={item.needsCheck ? 'warning' : 'neutral'}
          label={t(`flagTitle.${flag}`)}
        />
      ))}
      {state !== 'unchecked' && <ReviewStatePill state={state} />}
    </FlexRow>
  );
}

export function FlaggedTapList({ filter, ...listProps }: ReviewListProps): ReactElement {
  const { t } = useTranslation('review');
  const navigation = useNavigation();
  const { formatDate, formatTime } = useFormatters();
  const { describePerson } = useRegionLabels();
  const query = useListFlaggedTapsInfiniteQuery(filter);

  function describeTap({ tap }: PersonTap): string {
    const time = formatTime(tap.serverTime, tap.timezone);
    return `${t(`tapKind.${tap.kind}`)} · ${formatDate(tap.date, 'short')}, ${time}`;
  }

  function openTap({ tap }: PersonTap): void {
    navigation.navigate('TapEvidence', { tapId: tap.id });
  }

  return (
    <PagedList
      {...listProps}
      query={query}
      getKey={(item) => item.tap.id}
      renderItem={(item) => (
        <ListCard
          leading={renderSelfie(item)}
          title={item.fullName}
          subtitle={describePerson(item)}
          onPress={() => openTap(item)}
        >
          <AppText variant="small">{describeTap(item)}</AppText>
          <FlagPills item={item} />
        </ListCard>
      )}
      columns={[
        {
          key: 'selfie',
          title: t('column.selfie'),
          width: SELFIE_SIZE + SPACE.lg,
          renderCell: renderSelfie,
        },
        {
          key: 'name',
          title: t('column.name'),
          flex: 3,
          renderCell: (item) => (
            <TwoLineCell title={item.fullName} subtitle={describePerson(item)} />
          ),
        },
        { key: 'time', title: t('column.time'), flex: 2, renderCell: describeTap },
        {
          key: 'flags',
          title: t('column.reason'),
          flex: 3,
          renderCell: (item) => <FlagPills item={item} />,
        },
      ]}
      onPressRow={openTap}
      empty={{
        icon: 'shield-check-outline',
        tone: 'success',
        title: filter.uncheckedOnly ? t('queue.nothingToCheck') : t('queue.noFlaggedTaps'),
        message: t('queue.flaggedTapsHint'),
      }}
    />
  );
}

const styles = StyleSheet.create({
  selfie: { width: SELFIE_SIZE, height: SELFIE_SIZE, borderRadius: RADIUS.field },
  pills: { marginTop: SPACE.xs },
});
