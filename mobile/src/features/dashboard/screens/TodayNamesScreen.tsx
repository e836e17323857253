import type { TodayEntry } from '@tapak/core/api/dashboard';
import { TODAY_CATEGORIES } from '@tapak/core/rules/today-counts';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import {
  FilterChips,
  InitialsAvatar,
  ListCard,
  PagedList,
  PrivateImage,
  ScreenFrame,
  StatusPill,
} from '../../../shared/components';
import { useFormatters, useRegionLabels, useOfficeToday } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { RADIUS } from '../../../shared/theme';
import { useListTodayEntriesInfiniteQuery } from '../services/overviewEndpoints';

const PORTRAIT_SIZE = 44;

function EntryPill({ entry }: { entry: TodayEntry }): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatDuration, formatTime, formatZonedTime } = useFormatters();
  const { leaveType, inAt, lateMin, timezone } = entry;
  if (leaveType) return <StatusPill tone="primary" label={t(`common:leaveType.${leaveType}`)} />;
  if (inAt && lateMin > 0) {
    return (
      <StatusPill
        tone="warning"
        label={`${formatTime(inAt, timezone)} · +${formatDuration(lateMin)}`}
      />
    );
  }
  if (entry.excused) return <StatusPill tone="primary" label={t('names.excused')} />;
  if (inAt) return <StatusPill tone="success" label={formatZonedTime(inAt, timezone)} />;
  return <StatusPill label={t('names.dueAt', { time: formatTime(entry.startsAt, timezone) })} />;
}

function EntryPortrait({ entry }: { entry: TodayEntry }): ReactElement {
  if (!entry.selfieKey) return <InitialsAvatar fullName={entry.fullName} size={PORTRAIT_SIZE} />;
  return <PrivateImage thumbnail mediaKey={entry.selfieKey} label="" style={styles.selfie} />;
}

export function TodayNamesScreen({ route, navigation }: ScreenProps<'TodayNames'>): ReactElement {
  const { regionId, category } = route.params;
  const { t } = useTranslation('dashboard');
  const today = useOfficeToday();
  const { formatDate } = useFormatters();
  const { describePerson } = useRegionLabels();
  const query = useListTodayEntriesInfiniteQuery({ regionId, category });

  function openDay({ userId, date }: TodayEntry): void {
    navigation.navigate('DayDetail', { userId, date });
  }

  return (
    <ScreenFrame
      title={t('today.title')}
      subtitle={formatDate(today, 'full')}
      scroll={false}
      width="wide"
    >
      <PagedList
        query={query}
        getKey={(entry) => entry.userId}
        header={
          <FilterChips
            wrap
            label={t('column.status')}
            options={TODAY_CATEGORIES.map((value) => ({ value, label: t(`category.${value}`) }))}
            value={category}
            onChange={(value) => navigation.setParams({ category: value })}
          />
        }
        renderItem={(entry) => (
          <ListCard
            leading={<EntryPortrait entry={entry} />}
            title={entry.fullName}
            subtitle={describePerson(entry)}
            trailing={<EntryPill entry={entry} />}
            onPress={() => openDay(entry)}
          />
        )}
        columns={[
          {
            key: 'portrait',
            title: '',
            width: PORTRAIT_SIZE,
            renderCell: (entry) => <EntryPortrait entry={entry} />,
          },
          { key: 'name', title: t('column.name'), renderCell: (entry) => entry.fullName },
          {
            key: 'position',
            title: t('column.position'),
            flex: 2,
            renderCell: (entry) => describePerson(entry),
          },
          {
            key: 'status',
            title: t('column.status'),
            renderCell: (entry) => <EntryPill entry={entry} />,
          },
        ]}
        onPressRow={openDay}
        empty={{
          icon: 'account-search-outline',
          title: t(`names.empty.${category}`),
          message: t('names.emptyMessage'),
        }}
      />
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  selfie: { width: PORTRAIT_SIZE, height: PORTRAIT_SIZE, borderRadius: RADIUS.round },
});
