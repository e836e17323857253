import type { DayMatrix, RegionOverview, RegionSummary } from '@tapak/core/api/dashboard';
import { groupByKey } from '@tapak/core/grouping';
import { compareByAttention, findAttentionReason } from '@tapak/core/rules/attention';
import type { MatrixDay } from '@tapak/core/rules/day-mark';
import { countByCategory } from '@tapak/core/rules/today-counts';
import { addMonths, getLocalDate, getMonth, type IsoMonth } from '@tapak/core/time';
import type { Queryable } from '../../db/database';
import {
  listOfficialRecaps,
  listVillageTotals,
  loadDayGroups,
  type MatrixDayGroup,
} from '../../records/month-figures';
import { findRegion, listSubdistricts, type ScopedRegion } from '../../records/scope';
import { countUncheckedAttemptsByVillage } from '../review/security-event-queries';
import { listMonthPoints } from './queries';
import { summarizeRegion, summarizeVillage, type VillageState } from './summaries';
import { countLiveStatusesByVillage } from './today-queries';

const TREND_MONTH_COUNT = 6;
const PRIORITY_VILLAGE_COUNT = 5;

function getRunningMonth(region: ScopedRegion, now: Date): IsoMonth {
  return getMonth(getLocalDate(now.getTime(), region.timezone));
}

function listMonthsUpTo(lastMonth: IsoMonth): IsoMonth[] {
  return Array.from({ length: TREND_MONTH_COUNT }, (_, index) =>
    addMonths(lastMonth, index + 1 - TREND_MONTH_COUNT),
  );
}

/** Ends at the running month where possible, so that selecting a bar does not shift the chart. */
function listTrendMonths(selectedMonth: IsoMonth, runningMonth: IsoMonth): IsoMonth[] {
  const recentMonths = listMonthsUpTo(runningMonth);
  return recentMonths.includes(selectedMonth) ? recentMonths : listMonthsUpTo(selectedMonth);
}

async function loadVillageStates(
  db: Queryable,
  region: ScopedRegion,
  month: IsoMonth,
  now: Date,
): Promise<VillageState[]> {
  const [villageTotals, statusesByVillage, mockCountsByVillage] = await Promise.all([
    listVillageTotals(db, region, month),
    countLiveStatusesByVillage(db, region, now),
    countUncheckedAttemptsByVillage(db, region, month),
  ]);
  const isRunningMonth = month === getRunningMonth(region, now);
  return villageTotals.map((totals) => {
    const today = countByCategory(statusesByVillage.get(totals.id) ?? []);
    const attentionReason = findAttentionReason({
      today: isRunningMonth ? today : null,
      uncheckedMockCount: mockCountsByVillage.get(totals.id) ?? 0,
      attendancePct: totals.attendancePct,
    });
    return { totals, today, attentionReason };
  });
}

async function summarizeChildren(
  db: Queryable,
  region: ScopedRegion,
  villages: VillageState[],
): Promise<RegionSummary[]> {
  if (region.type === 'village') return [];
  if (region.type === 'subdistrict') return villages.map(summarizeVillage);

  const villagesBySubdistrict = groupByKey(villages, (village) => village.totals.subdistrictId);
  const subdistricts = await listSubdistricts(db, region.id);
  return subdistricts.map((subdistrict) =>
    summarizeRegion(
      { ...subdistrict, parentName: region.name },
      villagesBySubdistrict.get(subdistrict.id) ?? [],
    ),
  );
}

function selectPriorityVillages(villages: VillageState[]): RegionSummary[] {
  return villages
    .filter((village) => village.attentionReason !== null)
    .map((village) => {
      const { name, attendancePct } = village.totals;
      const { attentionReason } = village;
      return { village, name, attendancePct, attentionReason, attentionVillageCount: 1 };
    })
    .sort(compareByAttention)
    .slice(0, PRIORITY_VILLAGE_COUNT)
    .map(({ village }) => summarizeVillage(village));
}

export async function loadRegionOverview(
  db: Queryable,
  region: ScopedRegion,
  month: IsoMonth,
  now: Date,
): Promise<RegionOverview> {
  const [villages, trend, parent, officials] = await Promise.all([
    loadVillageStates(db, region, month, now),
    listMonthPoints(db, region, listTrendMonths(month, getRunningMonth(region, now))),
    region.parentId ? findRegion(db, region.parentId) : null,
    region.type === 'village' ? listOfficialRecaps(db, region, month) : [],
  ]);
  const summary = summarizeRegion({ ...region, parentName: parent?.name ?? null }, villages);
  const children = await summarizeChildren(db, region, villages);
  return {
    month,
    serverTime: now.toISOString(),
    timezone: region.timezone,
    today: summary.today,
    attendancePct: summary.attendancePct,
    region: summary,
    trend,
    regions: children.sort(compareByAttention),
    priorityVillages: region.type === 'regency' ? selectPriorityVillages(villages) : [],
    officials: officials.map(({ employeeId, role, villageId, ...figures }) => figures),
  };
}

/** One entry for each day, oldest first. */
function expandDayGroups(groups: MatrixDayGroup[]): MatrixDay[] {
  const days: MatrixDay[] = [];
  for (const { dates, status, leaveType, excused, closed } of groups) {
    for (const date of dates) days.push({ date, status, leaveType, excused, closed });
  }
  return days.sort((first, second) => (first.date < second.date ? -1 : 1));
}

export async function loadVillageMatrix(
  db: Queryable,
  village: ScopedRegion,
  month: IsoMonth,
  now: Date,
): Promise<DayMatrix> {
  const [officials, dayGroupsByUserId] = await Promise.all([
    listOfficialRecaps(db, village, month),
    loadDayGroups(db, village, month),
  ]);
  const today = getLocalDate(now.getTime(), village.timezone);
  const rows = officials.map(({ userId, fullName, position }) => {
    const days = expandDayGroups(dayGroupsByUserId.get(userId) ?? []).filter(
      (day) => day.date <= today,
    );
    return { userId, fullName, position, days };
  });
  return { villageName: village.name, month, today, rows };
}
