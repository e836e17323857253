import type { ActingTerm, NewActingTerm, VillageTerms } from '@tapak/core/api/acting-approvers';
import { canNameActingApprover } from '@tapak/core/rules/approvers';
import { getDayEnd, getDayStart, getLocalDate } from '@tapak/core/time';
import { ApiError, createFieldError } from '../../../api-error';
import { runTransaction, type ServerContext, type Transaction } from '../../../context';
import { queryOne, type Queryable } from '../../../db/database';
import { assertDateNotPast } from '../../../input-checks';
import { recordAudit } from '../../../records/audit';
import { lockRegency, lockVillages } from '../../../records/locks';
import { sendNotifications } from '../../../records/notifications';
import { requireVillage } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { rerouteApplications } from '../reroute';
import { findTerm, listActiveStaff, listOpenTerms } from './queries';

async function requireTerm(tx: Transaction, actor: Actor, id: string): Promise<ActingTerm> {
  const term = await findTerm(tx, id, tx.now());
  if (!term) throw new ApiError('not_found');
  await requireVillage(tx, actor, term.villageId, 'full');
  return term;
}

async function recordTermChange(
  tx: Transaction,
  actor: Actor,
  action: 'create' | 'withdraw',
  { id, villageId, fullName, tier, startDate, endDate }: ActingTerm,
): Promise<void> {
  const values = { role: tier, startDate, endDate };
  await recordAudit(tx, actor, {
    action,
    entityType: 'acting_approver',
    entityId: id,
    entityName: fullName,
    before: action === 'withdraw' ? values : null,
    after: action === 'create' ? values : null,
  });
  await rerouteApplications(tx, [villageId]);
}

export async function loadVillageTerms(
  db: Queryable,
  actor: Actor,
  villageId: string,
  now: Date,
): Promise<VillageTerms> {
  const village = await requireVillage(db, actor, villageId, 'full');
  const staff = await listActiveStaff(db, villageId, now);
  const terms = await listOpenTerms(db, villageId, now);
  return {
    villageId,
    villageName: village.name,
    today: getLocalDate(now.getTime(), village.timezone),
    staff,
    items: terms.filter((term) => staff.some((member) => member.id === term.userId)),
    next: null,
  };
}

export function createActingTerm(
  context: ServerContext,
  actor: Actor,
  { villageId, tier, userId, startDate, endDate }: NewActingTerm,
): Promise<ActingTerm> {
  return runTransaction(context, async (tx) => {
    const { timezone } = await requireVillage(tx, actor, villageId, 'full');
    if (!canNameActingApprover(actor.role, tier)) throw new ApiError('forbidden');
    await lockRegency(tx, actor.regencyId);
    await lockVillages(tx, [villageId]);

    const now = tx.now();
    const staff = await listActiveStaff(tx, villageId, now);
    const appointee = staff.find((member) => member.id === userId);
    if (!appointee) throw createFieldError('userId', 'not_village_staff');
    if (appointee.role === tier) throw createFieldError('userId', 'already_holder');
    assertDateNotPast('startDate', startDate, getLocalDate(now.getTime(), timezone));

    const startsAt = new Date(Math.max(now.getTime(), getDayStart(startDate, timezone)));
    const endsAt = new Date(getDayEnd(endDate, timezone));
    const { id } = await queryOne<{ id: string }>(
      tx,
      `INSERT INTO acting_approvers (village_id, tier, user_id, named_by, start_date, end_date,
         starts_at, ends_at, created_at)
       VALUES ($1, $2, $3, $4, $5, $6, $7, $8, $9) RETURNING id`,
      [villageId, tier, userId, actor.id, startDate, endDate, startsAt, endsAt, now],
    );
    const term = await requireTerm(tx, actor, id);
    await sendNotifications(tx, [
      { kind: 'acting_term_created', userId, tier, startDate, endDate },
    ]);
    await recordTermChange(tx, actor, 'create', term);
    return term;
  });
}

/** Ends an active term now. An upcoming term keeps its row, with an empty period. */
export function endActingTerm(
  context: ServerContext,
  actor: Actor,
  id: string,
): Promise<ActingTerm> {
  return runTransaction(context, async (tx) => {
    await lockRegency(tx, actor.regencyId);
    const term = await requireTerm(tx, actor, id);
    if (!canNameActingApprover(actor.role, term.tier)) throw new ApiError('forbidden');
    if (term.status === 'ended') throw new ApiError('conflict');

    await lockVillages(tx, [term.villageId]);
    await tx.query('UPDATE acting_approvers SET ends_at = greatest(starts_at, $2) WHERE id = $1', [
      id,
      tx.now(),
    ]);
    await recordTermChange(tx, actor, 'withdraw', term);
    return { ...term, status: 'ended' };
  });
}
