import type { RegionOverview } from '@tapak/core/api/dashboard';
import type { IsoMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { FlexColumn } from '../../../shared/components';
import { useIsDesk } from '../../../shared/theme';
import { MonthReportCard } from '../../reports/components/MonthReportCard';
import { useEffectiveTextScale } from '../hooks/useEffectiveTextScale';
import { MonthPanel } from './month/MonthPanel';
import { OfficialsPanel } from './OfficialsPanel';
import { NoVillagesPanel } from './regions/NoVillagesPanel';
import { PriorityVillagesPanel } from './regions/PriorityVillagesPanel';
import { RegionRankingPanel } from './regions/RegionRankingPanel';
import { ShortcutsPanel } from './ShortcutsPanel';
import { TodayCountsPanel } from './TodayCountsPanel';

/** At the normal text size, this fits the month's four totals on one line. */
const DESK_COLUMN_MIN_WIDTH = 370;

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
  const isDesk = useIsDesk();
  const flexBasis = DESK_COLUMN_MIN_WIDTH * useEffectiveTextScale();
  const columnStyle = isDesk && { flexGrow: 1, flexBasis };
  const { region } = overview;
  const isVillage = region.type === 'village';
  if (region.villageCount === 0) return <NoVillagesPanel />;

  return (
    <>
      <FlexColumn style={isDesk && styles.deskRow}>
        <FlexColumn style={columnStyle}>
          <TodayCountsPanel overview={overview} />
          <ShortcutsPanel region={region} month={selectedMonth} />
          {isVillage && <MonthReportCard villageId={region.id} />}
        </FlexColumn>
        <FlexColumn style={columnStyle}>
          <MonthPanel
            overview={overview}
            selectedMonth={selectedMonth}
            onChangeMonth={onChangeMonth}
          />
        </FlexColumn>
      </FlexColumn>
      {overview.priorityVillages.length > 0 && <PriorityVillagesPanel overview={overview} />}
      {isVillage ? (
        <OfficialsPanel overview={overview} />
      ) : (
        <RegionRankingPanel overview={overview} />
      )}
    </>
  );
}

// Unlike `DeskColumns`, these columns stretch to the same height.
const styles = StyleSheet.create({
  deskRow: { flexDirection: 'row', flexWrap: 'wrap' },
});
