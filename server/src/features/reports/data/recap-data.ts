import { listReportChanges } from '@tapak/core/rules/report-changes';
import { getFirstDate, getLastDate, type IsoMonth } from '@tapak/core/time';
import { prepareStatement, queryOne, type Queryable } from '../../../db/database';
import type {
  DocumentOrigin,
  RecapData,
  RevisionDetails,
  TapLogEntry,
  VillageContent,
} from './report-data';

const LIST_HOLIDAYS = prepareStatement(`
  SELECT DISTINCT ON (h.date) h.date, h.name
  FROM regions r JOIN holidays h ON h.region_id IN (r.id, r.parent_id, r.regency_id)
  WHERE r.id = $1 AND h.date BETWEEN $2 AND $3 AND h.withdrawn_at IS NULL
  ORDER BY h.date, h.name`);

// Reads only the columns of `taps` that the index `taps_one_per_kind` includes.
const LIST_TAPS = prepareStatement(`
  WITH person AS (
    SELECT u.id, u.full_name, u.employee_id, rank() OVER (ORDER BY u.full_name, u.id) AS name_rank
    FROM recaps r JOIN users u ON u.id = r.user_id WHERE r.village_id = $1 AND r.month = $2
  )
  SELECT p.full_name, p.employee_id, t.date, t.kind, t.timezone, t.late_min, t.early_min,
    to_char(t.server_time AT TIME ZONE t.timezone, 'HH24:MI') AS time,
    round(t.distance_m) AS distance_m,
    ARRAY(SELECT flag FROM tap_flags WHERE tap_id = t.id ORDER BY flag) AS flags,
    (SELECT true FROM disallowed_taps WHERE tap_id = t.id) IS NOT NULL AS is_disallowed
  FROM person p JOIN taps t ON t.user_id = p.id AND t.date BETWEEN $3 AND $4
  ORDER BY t.date, p.name_rank, t.kind`);

export function loadTapLog(
  db: Queryable,
  villageId: string,
  month: IsoMonth,
): Promise<TapLogEntry[]> {
  return db.query<TapLogEntry>(LIST_TAPS, [
    villageId,
    month,
    getFirstDate(month),
    getLastDate(month),
  ]);
}

/** Null unless the village's month is reopened. */
export async function loadRevisionDetails(
  db: Queryable,
  village: VillageContent,
  month: IsoMonth,
): Promise<RevisionDetails | null> {
  if (village.state !== 'reopened') return null;
  const previous = await queryOne<{ revision: number; content: VillageContent; reason: string }>(
    db,
    `SELECT f.revision, f.content, o.reason
     FROM final_reports f JOIN report_reopenings o ON o.report_id = f.id
     WHERE f.village_id = $1 AND f.month = $2 AND f.revision = $3`,
    [village.id, month, village.revision],
  );
  return {
    revision: previous.revision + 1,
    reason: previous.reason,
    changes: listReportChanges(month, previous.content.officials, village.officials),
  };
}

/** Completes `villages` to an uncertified report with no tap log. */
export async function loadRecapData(
  db: Queryable,
  origin: DocumentOrigin,
  month: IsoMonth,
  villages: VillageContent[],
): Promise<RecapData> {
  const data: RecapData = {
    ...origin,
    month,
    villages,
    holidays: [],
    taps: [],
    revisionDetails: null,
    certification: null,
  };
  const village = villages.find(({ id }) => id === origin.issuer.id);
  if (!village) return data;
  return {
    ...data,
    holidays: await db.query(LIST_HOLIDAYS, [village.id, getFirstDate(month), getLastDate(month)]),
    revisionDetails: await loadRevisionDetails(db, village, month),
  };
}
