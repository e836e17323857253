import type { ApplicationPage, ApplicationQuery } from '@tapak/core/api/applications';
import type { PageQuery } from '@tapak/core/api/paging';
import { listDeciders } from '@tapak/core/rules/application-state';
import { z } from 'zod';
import { queryOne, type Queryable } from '../../db/database';
import { createPage, decodeCursor } from '../../http/paging';
import { getActorRegionId, requireVillage } from '../../records/scope';
import type { Actor } from '../../records/sessions';
import { toApplication } from './detail';
import { IS_PENDING_SQL, selectApplications, type StoredApplication } from './queries';
import { loadVillage } from './villages';

const sequenceSchema = z.int().min(0);

function createApplicationPage(
  rows: StoredApplication[],
  limit: number,
  totalCount: number,
): ApplicationPage {
  const { items, next } = createPage(rows, limit, (row) => row.sequence);
  return { items: items.map(toApplication), next, totalCount };
}

/** `queue` is a whole queue, oldest first. */
function createQueuePage(queue: StoredApplication[], query: PageQuery): ApplicationPage {
  const lastSequence = decodeCursor(query.cursor, sequenceSchema) ?? 0;
  const rows = queue.filter((application) => application.sequence > lastSequence);
  return createApplicationPage(rows, query.limit, queue.length);
}

/** The actor's own leave and corrections, or a village's, newest first. */
export async function listApplications(
  db: Queryable,
  actor: Actor,
  { villageId, status, kind, fromDate, toDate, cursor, limit }: ApplicationQuery,
  now: Date,
): Promise<ApplicationPage> {
  if (villageId) await requireVillage(db, actor, villageId, 'full');
  const { ids } = await queryOne<{ ids: string[] }>(
    db,
    `SELECT ARRAY(
       SELECT id FROM applications
       WHERE ${villageId ? 'village_id' : 'user_id'} = $1
         AND ($2::text IS NULL OR starts_with(status::text, $2)) AND ($3::text IS NULL OR kind = $3)
         AND ($4::date IS NULL OR upper(covered_dates) > $4) AND ($5::date IS NULL OR start_date <= $5)
     ) AS ids`,
    [villageId ?? actor.id, status, kind, fromDate, toDate],
  );
  const rows = await selectApplications(
    db,
    now,
    `WHERE a.id = ANY($2) AND ($3::bigint IS NULL OR a.sequence < $3)
     ORDER BY a.sequence DESC LIMIT $4`,
    [ids, decodeCursor(cursor, sequenceSchema), limit + 1],
  );
  return createApplicationPage(rows, limit, ids.length);
}

/** The applications that the actor may decide now. */
export async function listApprovalQueue(
  db: Queryable,
  actor: Actor,
  query: PageQuery,
  now: Date,
): Promise<ApplicationPage> {
  const { id, approvers } = await loadVillage(db, getActorRegionId(actor), now);
  const pendingApplications = await selectApplications(
    db,
    now,
    `WHERE a.village_id = $2 AND ${IS_PENDING_SQL} ORDER BY a.sequence`,
    [id],
  );
  const queue = pendingApplications.filter((application) =>
    listDeciders(approvers, application).some((decider) => decider.userId === actor.id),
  );
  return createQueuePage(queue, query);
}

/** The regency's pending applications that nobody may decide. */
export async function listBlockedApplications(
  db: Queryable,
  actor: Actor,
  query: PageQuery,
  now: Date,
): Promise<ApplicationPage> {
  const queue = await selectApplications(
    db,
    now,
    `WHERE village.regency_id = $2 AND ${IS_PENDING_SQL} AND latest.action = 'blocked'
     ORDER BY a.sequence`,
    [actor.regencyId],
  );
  return createQueuePage(queue, query);
}
