import type { RegionOverview } from '@tapak/core/api/dashboard';
import type { IsoMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { Column, DeskColumns } from '../../../shared/components';
import { MonthReportCard } from '../../reports/components/MonthReportCard';
import { MonthPanel } from './month/MonthPanel';
import { OfficialsPanel } from './OfficialsPanel';
import { PriorityVillagesPanel } from './regions/PriorityVillagesPanel';
import { RegionRankingPanel } from './regions/RegionRankingPanel';
import { ShortcutsPanel } from './ShortcutsPanel';
import { TodayCountsPanel } from './TodayCountsPanel';

interface OverviewPanelsProps {
  overview: RegionOverview;
  /** Differs from `overview.month` while that month loads. */
  selectedMonth: IsoMonth;
  onChangeMonth(month: IsoMonth): void;
}

export function OverviewPanels({
  overview,
  selectedMonth,
  onChangeMonth,
}: OverviewPanelsProps): ReactElement {
  const { region } = overview;
  const isVillage = region.type === 'village';
  return (
    <>
      <DeskColumns>
        <Column>
          <TodayCountsPanel overview={overview} />
          <ShortcutsPanel region={region} month={selectedMonth} />
          {isVillage && <MonthReportCard villageId={region.id} />}
          {overview.priorityVillages.length > 0 && <PriorityVillagesPanel overview={overview} />}
        </Column>
        <MonthPanel
          overview={overview}
          selectedMonth={selectedMonth}
          onChangeMonth={onChangeMonth}
        />
      </DeskColumns>
      {isVillage ? (
        <OfficialsPanel overview={overview} />
      ) : (
        <RegionRankingPanel overview={overview} />
      )}
    </>
  );
}
