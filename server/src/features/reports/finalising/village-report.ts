import {
  officialFiguresSchema,
  type FinalReport,
  type UnexcusedDay,
  type VillageMonth,
  type VillageReport,
} from '@tapak/core/api/reports';
import { countUnchecked } from '@tapak/core/rules/review';
import { getFirstDate, getLastDate, type IsoMonth } from '@tapak/core/time';
import { ApiError } from '../../../api-error';
import type { ServerContext } from '../../../context';
import { prepareStatement, type Queryable } from '../../../db/database';
import { readSnapshot } from '../../../db/read-snapshot';
import { computeSha256 } from '../../../records/digest';
import { requireVillage } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { countUndecidedApplications } from '../../applications/undecided';
import { loadReviewSummary } from '../../review/service';
import { loadRevisionDetails } from '../data/recap-data';
import type { VillageContent } from '../data/report-data';
import { loadVillageContent } from '../data/village-content';
import { findFinalReport, isMonthClosed, listRevisions } from './queries';

// Officials have had the least time to ask for a correction of these days.
const RECENT_WORK_DAY_COUNT = 3;

const LIST_RECENT_UNEXCUSED_DAYS = prepareStatement(`
  SELECT d.user_id, u.full_name, d.date,
    CASE WHEN d.status = 'absent' THEN 'absent' ELSE 'missing_out' END AS kind
  FROM (
    SELECT d.*, dense_rank() OVER (ORDER BY d.date DESC) AS recency
    FROM recaps r JOIN daily_records d ON d.user_id = r.user_id AND d.date BETWEEN $3 AND $4
    WHERE r.village_id = $1 AND r.month = $2 AND d.closed AND d.status NOT IN ('off', 'holiday')
  ) d
  JOIN users u ON u.id = d.user_id
  WHERE d.recency <= ${RECENT_WORK_DAY_COUNT} AND (d.status = 'absent' OR d.missing_out)
  ORDER BY d.date, u.full_name`);

function listRecentUnexcusedDays(
  db: Queryable,
  villageId: string,
  month: IsoMonth,
): Promise<UnexcusedDay[]> {
  return db.query<UnexcusedDay>(LIST_RECENT_UNEXCUSED_DAYS, [
    villageId,
    month,
    getFirstDate(month),
    getLastDate(month),
  ]);
}

/** Changes whenever a printed figure or day of an official changes. */
export function computeContentDigest({ officials }: VillageContent): string {
  return computeSha256(JSON.stringify(officials)).toString('hex');
}

export async function loadVillageReport(
  { db, config }: ServerContext,
  actor: Actor,
  { villageId, month }: VillageMonth,
): Promise<VillageReport> {
  const village = await requireVillage(db, actor, villageId, 'monitor');
  const reviewSummary = await loadReviewSummary(db, village, month);
  return readSnapshot(db, async (connection) => {
    const content = await loadVillageContent(connection, villageId, month);
    const revisionDetails = await loadRevisionDetails(connection, content, month);
    return {
      region: {
        id: villageId,
        type: 'village',
        name: content.name,
        subdistrictName: content.subdistrictName,
      },
      month,
      state: content.state,
      isMonthClosed: await isMonthClosed(connection, villageId, month),
      undecidedApplicationCount: await countUndecidedApplications(connection, villageId, month),
      uncheckedCount: countUnchecked(reviewSummary),
      recentUnexcusedDays: await listRecentUnexcusedDays(connection, villageId, month),
      attendancePct: content.totals.attendancePct,
      officials: content.officials.map((official) => officialFiguresSchema.parse(official)),
      contentDigest: computeContentDigest(content),
      pendingChanges: revisionDetails?.changes ?? [],
      revisions: await listRevisions(connection, villageId, month, config.publicUrl),
    };
  });
}

export async function requireFinalReport(
  { db, config }: ServerContext,
  actor: Actor,
  id: string,
): Promise<FinalReport> {
  const report = await findFinalReport(db, id, config.publicUrl);
  if (!report) throw new ApiError('not_found');
  await requireVillage(db, actor, report.villageId, 'monitor');
  return report;
}
