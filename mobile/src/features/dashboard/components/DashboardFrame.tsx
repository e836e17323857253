import { useIsFocused } from '@react-navigation/native';
import type { RegionOverview, RegionSummary } from '@tapak/core/api/dashboard';
import { MINUTE_MS, type IsoMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  MessageView,
  MonthPicker,
  Notice,
  Panel,
  QueryView,
  ScreenFrame,
} from '../../../shared/components';
import { useFormatters, useMonthParam, useRegionLabels } from '../../../shared/hooks';
import { getErrorCode } from '../../../store/apiFailure';
import { useGetRegionOverviewQuery } from '../services/overviewEndpoints';
import { DashboardActions } from './DashboardActions';
import { OverviewPanels } from './OverviewPanels';
import { VillageSearchButton } from './VillageSearchButton';

interface DashboardFrameProps {
  /** Without it, the user's own region. */
  regionId?: string;
  monthParam: string | undefined;
  onChangeMonth(month: IsoMonth): void;
}

/** Until a month's first work day has closed, this is the month before. */
function findLatestCountedMonth({ trend }: RegionOverview): IsoMonth | undefined {
  return trend.filter((point) => point.attendancePct !== null).at(-1)?.month;
}

export function DashboardFrame({
  regionId,
  monthParam,
  onChangeMonth,
}: DashboardFrameProps): ReactElement {
  const { t } = useTranslation(['dashboard', 'common']);
  const { formatMonth } = useFormatters();
  const { formatRegionName } = useRegionLabels();
  const month = useMonthParam(monthParam);
  const query = useGetRegionOverviewQuery(
    { regionId, month },
    { pollingInterval: useIsFocused() ? MINUTE_MS : 0, skipPollingIfUnfocused: true },
  );

  const errorCode = getErrorCode(query.error);
  if (errorCode === 'not_found' || errorCode === 'invalid_input') {
    return (
      <ScreenFrame title={t('common:tabs.Dashboard')}>
        <MessageView
          icon="map-marker-off-outline"
          title={t('outOfScope.title')}
          message={t('outOfScope.message')}
        />
      </ScreenFrame>
    );
  }

  function formatEyebrow({ type, parentName }: RegionSummary): string {
    if (parentName === null) return t('common:regionType.regency');
    return formatRegionName(type === 'village' ? 'subdistrict' : 'regency', parentName);
  }

  const region = query.data?.region;
  // The previous month stays on screen while the next one loads, so the layout does not jump.
  const overview = query.isFetching ? query.data : query.currentData;
  const defaultExportMonth = (overview && findLatestCountedMonth(overview)) ?? month;
  return (
    <ScreenFrame
      title={region ? formatRegionName(region.type, region.name) : t('common:tabs.Dashboard')}
      width="wide"
      hero={{
        eyebrow: region && formatEyebrow(region),
        content: region && region.type !== 'village' && region.villageCount > 0 && (
          <VillageSearchButton regionId={region.id} month={month} />
        ),
      }}
      actions={
        <DashboardActions regionId={regionId} month={monthParam ? month : defaultExportMonth} />
      }
      onRefresh={query.refetch}
    >
      {monthParam !== undefined && monthParam !== month && (
        <Notice tone="warning" message={t('invalidMonth', { month: formatMonth(month) })} />
      )}
      {!overview && query.isError && (
        <Panel>
          <MonthPicker month={month} onChange={onChangeMonth} />
        </Panel>
      )}
      <QueryView query={{ ...query, currentData: overview }} skeletonHeights={[140, 100, 300]}>
        {(data) => (
          <OverviewPanels overview={data} selectedMonth={month} onChangeMonth={onChangeMonth} />
        )}
      </QueryView>
    </ScreenFrame>
  );
}
