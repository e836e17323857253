import { dateSchema } from '@tapak/core/api/fields';
import type { PersonTap } from '@tapak/core/api/review';
import { groupByKey } from '@tapak/core/grouping';
import { addDays, type IsoDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import {
  DateTimeField,
  FlexRow,
  IconButton,
  MessageView,
  QueryView,
  ScreenFrame,
} from '../../../shared/components';
import { useRegionLabels, useOfficeToday } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { SPACE, useIsDesk } from '../../../shared/theme';
import { PersonSelfies } from '../components/selfies/PersonSelfies';
import { useGetDaySelfiesQuery } from '../services/reviewEndpoints';

function SelfieGrid({ taps }: { taps: PersonTap[] }): ReactElement {
  const { t } = useTranslation('review');
  const width = useIsDesk() ? '20%' : '50%';
  if (taps.length === 0) {
    return (
      <MessageView
        icon="account-box-multiple-outline"
        title={t('selfies.emptyTitle')}
        message={t('selfies.emptyMessage')}
      />
    );
  }
  return (
    <View style={styles.grid}>
      {[...groupByKey(taps, (item) => item.userId)].map(([userId, personTaps]) => (
        <View key={userId} style={[styles.gridCell, { width }]}>
          <PersonSelfies taps={personTaps} />
        </View>
      ))}
    </View>
  );
}

export function VillageSelfiesScreen({
  route,
  navigation,
}: ScreenProps<'VillageSelfies'>): ReactElement {
  const { t } = useTranslation('review');
  const { formatRegionName } = useRegionLabels();
  const viewerToday = useOfficeToday();
  const selectedDate = dateSchema.safeParse(route.params.date).data;
  const query = useGetDaySelfiesQuery({ villageId: route.params.villageId, date: selectedDate });
  const today = query.data?.today ?? viewerToday;
  const date = selectedDate ?? today;

  function selectDate(newDate: IsoDate): void {
    navigation.setParams({ date: newDate });
  }

  return (
    <ScreenFrame
      title={t('selfies.title')}
      subtitle={query.data && formatRegionName('village', query.data.villageName)}
      width="wide"
      onRefresh={query.refetch}
    >
      <FlexRow gap="xs" align="flex-end" style={styles.dateRow}>
        <View style={styles.dateField}>
          <DateTimeField
            mode="date"
            label={t('selfies.date')}
            value={date}
            maxDate={today}
            onChange={selectDate}
          />
        </View>
        <IconButton
          icon="chevron-left"
          color="primary"
          label={t('selfies.previousDay')}
          onPress={() => selectDate(addDays(date, -1))}
        />
        <IconButton
          icon="chevron-right"
          color="primary"
          label={t('selfies.nextDay')}
          disabled={date >= today}
          onPress={() => selectDate(addDays(date, 1))}
        />
      </FlexRow>
      <QueryView query={query} skeletonHeights={[170, 170, 170]}>
        {(selfies) => <SelfieGrid taps={selfies.taps} />}
      </QueryView>
    </ScreenFrame>
  );
}

const styles = StyleSheet.create({
  dateRow: { maxWidth: 440 },
  dateField: { flex: 1 },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACE.xs },
  gridCell: { padding: SPACE.xs },
});
