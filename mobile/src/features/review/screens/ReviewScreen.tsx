import type { ReviewSummary } from '@tapak/core/api/review';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DeskColumns,
  FilterChips,
  MonthPicker,
  Panel,
  ScreenFrame,
  SegmentedControl,
} from '../../../shared/components';
import { useMonthParam, useRegionLabels } from '../../../shared/hooks';
import { useRefetchOnScreenFocus } from '../../../shared/hooks/useRefetchOnScreenFocus';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { FlaggedTapList } from '../components/queue/FlaggedTapList';
import { MockAttemptGroupList } from '../components/queue/MockAttemptGroupList';
import { SelfiesLink } from '../components/queue/SelfiesLink';
import { useGetReviewSummaryQuery } from '../services/reviewEndpoints';

type ListName = 'taps' | 'mocks';

function getDefaultListName(summary: ReviewSummary | undefined): ListName {
  return summary?.uncheckedTapCount === 0 && summary.uncheckedMockCount > 0 ? 'mocks' : 'taps';
}

function appendCount(label: string, count: number | undefined): string {
  return count ? `${label} (${count})` : label;
}

function ReviewQueue({
  regionId,
  initialMonth,
}: {
  regionId?: string;
  initialMonth?: string;
}): ReactElement {
  const { t } = useTranslation(['review', 'common']);
  const { formatRegionName } = useRegionLabels();
  const [selectedMonth, setSelectedMonth] = useState(initialMonth);
  const [selectedListName, setSelectedListName] = useState<ListName>();
  const [uncheckedOnly, setUncheckedOnly] = useState(true);
  const month = useMonthParam(selectedMonth);
  const summaryQuery = useGetReviewSummaryQuery({ regionId, month });
  useRefetchOnScreenFocus(summaryQuery);

  const region = summaryQuery.data?.region;
  const summary = summaryQuery.currentData;
  const listName = selectedListName ?? getDefaultListName(summary);
  const List = listName === 'taps' ? FlaggedTapList : MockAttemptGroupList;
  const filter = { regionId, month, uncheckedOnly };
  const header = (
    <>
      <DeskColumns>
        <SelfiesLink region={region} />
        <Panel>
          <MonthPicker month={month} onChange={setSelectedMonth} />
        </Panel>
      </DeskColumns>
      <DeskColumns>
        <SegmentedControl
          label={t('queue.kind')}
          options={[
            {
              value: 'taps',
              label: appendCount(t('queue.flaggedTaps'), summary?.uncheckedTapCount),
            },
            { value: 'mocks', label: appendCount(t('mock.title'), summary?.uncheckedMockCount) },
          ]}
          value={listName}
          onChange={setSelectedListName}
        />
        <FilterChips
          label={t('queue.filter')}
          options={[
            { value: 'unchecked', label: t('state.unchecked') },
            { value: 'all', label: t('common:all') },
          ]}
          value={uncheckedOnly ? 'unchecked' : 'all'}
          onChange={(value) => setUncheckedOnly(value === 'unchecked')}
        />
      </DeskColumns>
    </>
  );
  return (
    <ScreenFrame
      title={t('common:tabs.Review')}
      subtitle={region && formatRegionName(region.type, region.name)}
      scroll={false}
      width="wide"
    >
      <List filter={filter} header={header} onRefreshHeader={summaryQuery.refetch} />
    </ScreenFrame>
  );
}

export function ReviewScreen(): ReactElement {
  return <ReviewQueue />;
}

export function RegionReviewScreen({ route }: ScreenProps<'RegionReview'>): ReactElement {
  return <ReviewQueue regionId={route.params.regionId} initialMonth={route.params.month} />;
}
