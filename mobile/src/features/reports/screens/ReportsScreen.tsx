import type { IsoMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  DeskColumns,
  MonthPicker,
  Panel,
  QueryView,
  ScreenFrame,
} from '../../../shared/components';
import { usePreviousMonth, useRegionLabels } from '../../../shared/hooks';
import type { ScreenProps, TabScreenProps } from '../../../shared/navigation/routeTypes';
import { ChildRegionList } from '../components/region/ChildRegionList';
import { RegionProgressPanels } from '../components/region/RegionProgressPanels';
import { useGetReportProgressQuery } from '../services/reportEndpoints';

interface RegionReportsProps {
  /** Defaults to the widest region that the user sees. */
  regionId?: string;
  month: IsoMonth | undefined;
  onChangeMonth(month: IsoMonth): void;
}

function RegionReports({
  regionId,
  month: chosenMonth,
  onChangeMonth,
}: RegionReportsProps): ReactElement {
  const { t } = useTranslation();
  const { formatRegionName } = useRegionLabels();
  const previousMonth = usePreviousMonth();
  const month = chosenMonth ?? previousMonth;
  const query = useGetReportProgressQuery({ regionId, month });
  return (
    <ScreenFrame
      title={t('tabs.Reports')}
      subtitle={query.data && formatRegionName(query.data.region.type, query.data.region.name)}
      width="wide"
      onRefresh={query.refetch}
    >
      <Panel>
        <MonthPicker month={month} onChange={onChangeMonth} />
      </Panel>
      <QueryView query={query}>
        {(progress) => (
          <DeskColumns>
            <RegionProgressPanels progress={progress} />
            <ChildRegionList progress={progress} />
          </DeskColumns>
        )}
      </QueryView>
    </ScreenFrame>
  );
}

export function ReportsScreen({ route, navigation }: TabScreenProps<'Reports'>): ReactElement {
  return (
    <RegionReports
      month={route.params?.month}
      onChangeMonth={(month) => navigation.setParams({ month })}
    />
  );
}

export function RegionReportsScreen({
  route,
  navigation,
}: ScreenProps<'RegionReports'>): ReactElement {
  const { regionId, month } = route.params;
  return (
    <RegionReports
      regionId={regionId}
      month={month}
      onChangeMonth={(newMonth) => navigation.setParams({ month: newMonth })}
    />
  );
}
