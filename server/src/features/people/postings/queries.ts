import type { PostingEntry } from '@tapak/core/api/people';
import { groupByKey } from '@tapak/core/grouping';
import type { Posting, PostingHistory } from '@tapak/core/rules/posting-periods';
import { getLaterDate, getLocalDate, type IsoMonth, type TimeZone } from '@tapak/core/time';
import type { Transaction } from '../../../context';
import type { Queryable } from '../../../db/database';
import { qualifyColumns, toInstantSql } from '../../../db/sql-fragments';

const POSTING_FIELDS = `p.id, p.user_id, p.previous_id, p.start_date, p.end_date, p.entered_on,
  ${toInstantSql('p.starts_at')} AS starts_at, ${toInstantSql('p.replaced_at')} AS replaced_at,
  json_build_object('role', p.role, 'position', p.position, 'villageId', p.village_id,
    'subdistrictId', p.subdistrict_id, 'scheduleId', p.schedule_id) AS terms,
  CASE WHEN p.access_ends_at IS NOT NULL THEN json_build_object('lastDay', p.last_day,
    'accessEndsAt', ${toInstantSql('p.access_ends_at')}) END AS service_end`;

/** The columns that change after a posting is stored. Its terms and its start never do. */
const END_COLUMNS = ['end_date', 'replaced_at', 'last_day', 'access_ends_at'];

interface PostingRow extends Posting {
  isCurrent: boolean;
  timezone: TimeZone;
}

function createHistory(current: PostingRow, postings: Posting[], clockTime: Date): PostingHistory {
  // A server whose clock is ahead of this one may have stored the current posting.
  const now = Math.max(clockTime.getTime(), current.startsAt);
  return {
    now,
    today: getLaterDate(getLocalDate(now, current.timezone), current.startDate),
    timezone: current.timezone,
    past: postings.filter((posting) => posting.startsAt < current.startsAt),
    current,
    planned: postings.filter((posting) => posting.startsAt > current.startsAt),
  };
}

export async function loadPostingHistories(
  tx: Transaction,
  userIds: string[],
): Promise<PostingHistory[]> {
  const clockTime = tx.now();
  const rows = await tx.query<PostingRow>(
    `SELECT ${POSTING_FIELDS}, p.id = current.id AS is_current, r.timezone
     FROM users u
     JOIN postings_at($2) current ON current.user_id = u.id
     JOIN zoned_regions r ON r.id = coalesce(current.village_id, u.regency_id)
     JOIN postings p ON p.user_id = u.id AND p.entered_on >= current.entered_on
       AND (p.id = current.id OR p.replaced_at IS DISTINCT FROM p.starts_at)
     WHERE u.id = ANY($1)
     ORDER BY p.sequence`,
    [userIds, clockTime],
  );
  const rowsByUserId = groupByKey(rows, (row) => row.userId);
  return rows
    .filter((row) => row.isCurrent)
    .map((current) => createHistory(current, rowsByUserId.get(current.userId) ?? [], clockTime));
}

export async function loadPostingHistory(tx: Transaction, userId: string): Promise<PostingHistory> {
  const [history] = await loadPostingHistories(tx, [userId]);
  if (!history) throw new Error(`userId ${userId} has no posting`);
  return history;
}

/** Stores `postings` in order. Each user's latest must be last, because of `postings_one_latest`. */
export async function upsertPostings(tx: Transaction, postings: Posting[]): Promise<void> {
  const rows = postings.map(({ terms, serviceEnd, ...posting }) => ({
    ...posting,
    ...terms,
    ...serviceEnd,
  }));
  await tx.query(
    `INSERT INTO postings (id, user_id, previous_id, role, position, village_id, subdistrict_id,
       schedule_id, start_date, entered_on, starts_at, ${END_COLUMNS.join(', ')})
     SELECT id, "userId", "previousId", role, position, "villageId", "subdistrictId", "scheduleId",
       "startDate", "enteredOn", to_timestamp("startsAt" / 1000), "endDate",
       to_timestamp("replacedAt" / 1000), "lastDay", to_timestamp("accessEndsAt" / 1000)
     FROM json_to_recordset($1) AS posting(id uuid, "userId" uuid, "previousId" uuid, role user_role,
       position text, "villageId" uuid, "subdistrictId" uuid, "scheduleId" uuid, "startDate" date,
       "enteredOn" date, "startsAt" numeric, "endDate" date, "replacedAt" numeric, "lastDay" date,
       "accessEndsAt" numeric)
     ON CONFLICT (id) DO UPDATE
       SET (${END_COLUMNS.join(', ')}) = (${qualifyColumns('excluded', END_COLUMNS)})`,
    [JSON.stringify(rows)],
  );
}

/** The latest first. A posting that covers no date is left out unless it is the current one. */
export function listPostingEntries(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<PostingEntry[]> {
  return db.query<PostingEntry>(
    `SELECT p.id, p.role, p.position, v.name AS village_name, s.name AS subdistrict_name,
       schedule.name AS schedule_name, p.start_date, p.end_date,
       CASE
         WHEN p.starts_at > current.starts_at THEN 'planned'
         WHEN p.id = current.id AND coalesce(p.access_ends_at > $2, true) THEN 'current'
         ELSE 'past'
       END AS state
     FROM postings p
     JOIN postings_at($2) current ON current.user_id = p.user_id
     LEFT JOIN regions v ON v.id = p.village_id
     LEFT JOIN regions s ON s.id = coalesce(v.parent_id, p.subdistrict_id)
     LEFT JOIN schedules schedule ON schedule.id = p.schedule_id
     WHERE p.user_id = $1 AND (p.id = current.id OR coalesce(p.end_date >= p.start_date, true))
     ORDER BY p.sequence DESC`,
    [userId, now],
  );
}

/** The final months whose report includes the user or, by their postings, should include them. */
export async function listUserFinalMonths(db: Queryable, userId: string): Promise<IsoMonth[]> {
  const rows = await db.query<{ month: IsoMonth }>(
    `SELECT month FROM recaps JOIN village_months USING (village_id, month)
     WHERE user_id = $1 AND is_final
     UNION
     SELECT month FROM postings JOIN village_months USING (village_id)
     WHERE user_id = $1 AND is_final AND end_date >= start_date
       AND month BETWEEN to_char(start_date, 'YYYY-MM') AND to_char(end_date, 'YYYY-MM')
     ORDER BY month`,
    [userId],
  );
  return rows.map((row) => row.month);
}
