import { applyCommand } from '@tapak/core/rules/application-flow';
import type { ApplicationEvent } from '@tapak/core/rules/application-state';
import { runTransaction, type ServerContext, type Transaction } from '../../context';
import type { Queryable } from '../../db/database';
import { lockUserVillages, lockVillages } from '../../records/locks';
import { IS_PENDING_SQL, selectApplications, type StoredApplication } from './queries';
import { storeEvents } from './store-events';
import { loadVillages, type LoadedVillage } from './villages';

interface Reroute {
  application: StoredApplication;
  village: LoadedVillage;
  events: ApplicationEvent[];
}

// Approved leave that is not over follows a transfer too, so that the new Head can end it early.
const IS_REROUTABLE_SQL = `(${IS_PENDING_SQL} OR (a.status = 'approved' AND a.kind = 'leave'
  AND a.end_date >= $1::date AND posting.village_id <> a.village_id))`;
const IS_BY_STAFF_SQL = `a.user_id = ANY(ARRAY(
  SELECT user_id FROM postings WHERE village_id = ANY($2)))`;

function listReroutableApplications(
  db: Queryable,
  villageIds: string[] | null,
  now: Date,
): Promise<StoredApplication[]> {
  const condition = villageIds ? `${IS_REROUTABLE_SQL} AND ${IS_BY_STAFF_SQL}` : IS_REROUTABLE_SQL;
  const values = villageIds ? [villageIds] : [];
  return selectApplications(db, now, `WHERE ${condition} ORDER BY a.sequence`, values);
}

/** A null `villageIds` covers every village. */
async function planReroutes(
  db: Queryable,
  villageIds: string[] | null,
  now: Date,
): Promise<Reroute[]> {
  const applications = await listReroutableApplications(db, villageIds, now);
  const targetIds = applications.map((application) => application.applicantVillageId);
  const villages = await loadVillages(db, targetIds, now);
  const villagesById = new Map(villages.map((village) => [village.id, village]));

  return applications.flatMap((application) => {
    const village = villagesById.get(application.applicantVillageId);
    if (!village) throw new Error(`villageId ${application.applicantVillageId} was not loaded`);
    const { events } = applyCommand(application, village, { type: 'reroute' });
    return events.length > 0 ? [{ application, village, events }] : [];
  });
}

/** Call it after a change of postings or acting terms in these villages. It is idempotent. */
export async function rerouteApplications(tx: Transaction, villageIds: string[]): Promise<void> {
  await lockVillages(tx, villageIds);
  const candidates = await planReroutes(tx, villageIds, tx.now());
  if (candidates.length === 0) return;

  // A transfer involves a village outside `villageIds`, so the plan is repeated under its lock.
  const applicantIds = candidates.map(({ application }) => application.userId);
  await lockUserVillages(tx, applicantIds);
  for (const { application, village, events } of await planReroutes(tx, villageIds, tx.now())) {
    await storeEvents(tx, application, village, events);
  }
}

/** Follows changes that take effect with no request: dated postings, last days and acting terms. */
export async function rerouteDueApplications(context: ServerContext): Promise<void> {
  const reroutes = await planReroutes(context.db, null, context.clock.now());
  for (const villageId of new Set(reroutes.map(({ village }) => village.id))) {
    await runTransaction(context, (tx) => rerouteApplications(tx, [villageId]));
  }
}
