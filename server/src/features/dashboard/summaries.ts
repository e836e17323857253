import type { RegionSummary } from '@tapak/core/api/dashboard';
import { ATTENTION_REASONS, type AttentionReason } from '@tapak/core/rules/attention';
import { sumRegionTotals } from '@tapak/core/rules/region-totals';
import { countFinalVillages, getReportState } from '@tapak/core/rules/report-state';
import { sumTodayCounts, type TodayCounts } from '@tapak/core/rules/today-counts';
import type { VillageTotals } from '../../records/month-figures';

/** Everything that the Dashboard knows of one village. Each level is a sum of these. */
export interface VillageState {
  totals: VillageTotals;
  today: TodayCounts;
  attentionReason: AttentionReason | null;
}

type RegionIdentity = Pick<RegionSummary, 'id' | 'type' | 'name' | 'parentName'>;

export function summarizeRegion(
  { id, type, name, parentName }: RegionIdentity,
  villages: VillageState[],
): RegionSummary {
  const totals = villages.map((village) => village.totals);
  const reasons = villages.flatMap((village) => village.attentionReason ?? []);
  const { startedCount, finalCount } = countFinalVillages(
    totals.map((village) => ({ state: getReportState(village) })),
  );
  return {
    id,
    type,
    name,
    parentName,
    today: sumTodayCounts(villages.map((village) => village.today)),
    villageCount: villages.length,
    startedVillageCount: startedCount,
    finalVillageCount: finalCount,
    attentionVillageCount: reasons.length,
    attentionReason: ATTENTION_REASONS.find((reason) => reasons.includes(reason)) ?? null,
    ...sumRegionTotals(totals),
  };
}

export function summarizeVillage(village: VillageState): RegionSummary {
  const { id, name, subdistrictName } = village.totals;
  return summarizeRegion({ id, type: 'village', name, parentName: subdistrictName }, [village]);
}
