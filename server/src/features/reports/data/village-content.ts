import { groupByKey } from '@tapak/core/grouping';
import { officialFiguresSchema } from '@tapak/core/api/reports';
import { formatDayMark } from '@tapak/core/rules/day-mark';
import { sumRegionTotals } from '@tapak/core/rules/region-totals';
import { getReportState } from '@tapak/core/rules/report-state';
import { getDayOfMonth, getFirstDate, getLastDate, type IsoMonth } from '@tapak/core/time';
import { prepareStatement, type Queryable } from '../../../db/database';
import {
  listOfficialRecaps,
  listVillageTotals,
  loadDayGroups,
  type MatrixDayGroup,
  type OfficialRecap,
  type VillageTotals,
} from '../../../records/month-figures';
import { createVillagesSql, type RegionKey } from '../../../records/region-villages';
import type { ReportDispensation, ReportOfficial, VillageContent } from './report-data';

type Identifiers = Pick<ReportOfficial, 'userId' | 'nip' | 'nipd'>;

function listIdentifiers(
  db: Queryable,
  region: RegionKey,
  month: IsoMonth,
): Promise<Identifiers[]> {
  return db.query(
    prepareStatement(`SELECT p.user_id, p.nip, p.nipd
      FROM ${createVillagesSql(region)} v
      JOIN recaps r ON r.village_id = v.id AND r.month = $2
      JOIN personnel_records p ON p.user_id = r.user_id`),
    [region.id, month],
  );
}

/** A transferred person brings the dispensations of their days in the previous village. */
function listDispensations(
  db: Queryable,
  region: RegionKey,
  month: IsoMonth,
): Promise<(ReportDispensation & { villageId: string })[]> {
  return db.query(
    prepareStatement(`SELECT DISTINCT r.village_id, d.id, region.type AS region_type,
        region.name AS region_name, d.start_date, d.end_date, d.part, d.reason
      FROM ${createVillagesSql(region)} v
      JOIN recaps r ON r.village_id = v.id AND r.month = $2
      JOIN postings p ON p.user_id = r.user_id
      JOIN regions posted ON posted.id = p.village_id
      JOIN dispensations d ON d.region_id IN (posted.id, posted.parent_id, posted.regency_id)
      JOIN regions region ON region.id = d.region_id
      WHERE d.withdrawn_at IS NULL
        AND d.end_date >= greatest(p.start_date, $3) AND d.start_date <= least(p.end_date, $4)
      ORDER BY d.start_date, d.id`),
    [region.id, month, getFirstDate(month), getLastDate(month)],
  );
}

function listMarks(dayCount: number, groups: MatrixDayGroup[]): string[] {
  const marks = Array<string>(dayCount).fill('');
  for (const group of groups) {
    const mark = formatDayMark(group);
    for (const date of group.dates) marks[getDayOfMonth(date) - 1] = mark;
  }
  return marks;
}

async function loadLiveContents(
  db: Queryable,
  region: RegionKey,
  month: IsoMonth,
  villages: VillageTotals[],
  includesDays: boolean,
): Promise<VillageContent[]> {
  if (villages.length === 0) return [];
  const [recaps, identifiers, dispensations, daysByUserId] = await Promise.all([
    listOfficialRecaps(db, region, month),
    listIdentifiers(db, region, month),
    listDispensations(db, region, month),
    includesDays ? loadDayGroups(db, region, month) : null,
  ]);

  const dayCount = getDayOfMonth(getLastDate(month));
  const identifiersByUserId = new Map(identifiers.map((row) => [row.userId, row]));
  const recapsByVillageId = groupByKey(recaps, (recap) => recap.villageId);
  const dispensationsByVillageId = groupByKey(dispensations, (row) => row.villageId);

  const createOfficial = (recap: OfficialRecap, village: VillageTotals): ReportOfficial => ({
    ...officialFiguresSchema.parse(recap),
    employeeId: recap.employeeId,
    nip: identifiersByUserId.get(recap.userId)?.nip ?? null,
    nipd: identifiersByUserId.get(recap.userId)?.nipd ?? null,
    hasStarted: recap.workDays > 0 || (recap.hasStarted && village.hasStarted),
    marks: daysByUserId ? listMarks(dayCount, daysByUserId.get(recap.userId) ?? []) : [],
  });

  return villages.map((village) => {
    const { id, name, code, subdistrictId, subdistrictName, revision } = village;
    const villageRecaps = recapsByVillageId.get(id) ?? [];
    return {
      id,
      name,
      code,
      subdistrictId,
      subdistrictName,
      revision,
      state: getReportState(village),
      totals: sumRegionTotals([village]),
      officials: villageRecaps.map((recap) => createOfficial(recap, village)),
      rates: villageRecaps[0]?.rates ?? null,
      dispensations: dispensationsByVillageId.get(id) ?? [],
    };
  });
}

async function loadFinalContents(
  db: Queryable,
  month: IsoMonth,
  villages: VillageTotals[],
): Promise<VillageContent[]> {
  if (villages.length === 0) return [];
  const rows = await db.query<{ content: VillageContent }>(
    `SELECT content FROM village_months JOIN final_reports USING (village_id, month, revision)
     WHERE village_id = ANY($1) AND month = $2`,
    [villages.map((village) => village.id), month],
  );
  return rows.map((row) => row.content);
}

/**
 * Every village of a region, by sub-district and name. A final village is read from its final
 * report, so that a later change of a name or a dispensation cannot alter what was signed.
 */
export async function loadVillageContents(
  db: Queryable,
  region: RegionKey,
  month: IsoMonth,
  { includesDays = true } = {},
): Promise<VillageContent[]> {
  const villages = await listVillageTotals(db, region, month);
  const liveVillages = villages.filter((village) => !village.isFinal);
  const finalVillages = villages.filter((village) => village.isFinal);
  const contents = [
    ...(await loadLiveContents(db, region, month, liveVillages, includesDays)),
    ...(await loadFinalContents(db, month, finalVillages)),
  ];
  const contentsById = new Map(contents.map((content) => [content.id, content]));
  // A sub-district that was renamed since must not appear under two names in one report.
  return villages.flatMap(({ id, subdistrictName }) => {
    const content = contentsById.get(id);
    return content ? { ...content, subdistrictName } : [];
  });
}

export async function loadVillageContent(
  db: Queryable,
  villageId: string,
  month: IsoMonth,
): Promise<VillageContent> {
  const [content] = await loadVillageContents(db, { id: villageId, type: 'village' }, month);
  if (!content) throw new Error(`villageId ${villageId} is not a village`);
  return content;
}
