import { groupByKey } from '@tapak/core/grouping';
import type { ReportProgress, ReportProgressQuery, ReportRegion } from '@tapak/core/api/reports';
import { sumRegionTotals } from '@tapak/core/rules/region-totals';
import { countFinalVillages, getReportState, isRegionFinal } from '@tapak/core/rules/report-state';
import type { Queryable } from '../../../db/database';
import { listVillageTotals } from '../../../records/month-figures';
import type { Actor } from '../../../records/sessions';
import { requireSupervisedRegion } from '../../../records/scope';

export async function loadReportProgress(
  db: Queryable,
  actor: Actor,
  { regionId, month }: ReportProgressQuery,
): Promise<ReportProgress> {
  const { id, type, name } = await requireSupervisedRegion(db, actor, regionId);
  const totals = await listVillageTotals(db, { id, type }, month);
  const villages = totals.map((village) => ({
    id: village.id,
    name: village.name,
    subdistrictId: village.subdistrictId,
    subdistrictName: village.subdistrictName,
    state: getReportState(village),
    revision: village.revision,
    attendancePct: village.attendancePct,
  }));
  const subdistricts = [...groupByKey(villages, (village) => village.subdistrictId)].map(
    ([subdistrictId, group]) => ({
      id: subdistrictId,
      name: group[0].subdistrictName,
      ...countFinalVillages(group),
    }),
  );
  const region: ReportRegion = {
    id,
    type,
    name,
    subdistrictName: type === 'village' ? (subdistricts[0]?.name ?? null) : null,
  };
  const counts = countFinalVillages(villages);
  const { officialCount, throughDate } = sumRegionTotals(totals);
  return {
    region,
    month,
    ...counts,
    isFinal: isRegionFinal(counts),
    officialCount,
    throughDate,
    subdistricts,
    villages,
  };
}
