import type { IsoDate } from '@tapak/core/time';
import { createFieldError } from '../../api-error';
import { runTransaction, type ServerContext, type Transaction } from '../../context';
import { queryOne } from '../../db/database';
import { lockRegency } from '../../records/locks';
import type { Actor } from '../../records/sessions';

/** A transaction that holds the regency's lock, so that its changes of settings are serialized. */
export function changeSettings<Result>(
  context: ServerContext,
  actor: Actor,
  work: (tx: Transaction) => Promise<Result>,
): Promise<Result> {
  return runTransaction(context, async (tx) => {
    await lockRegency(tx, actor.regencyId);
    return work(tx);
  });
}

/** The latest current date in the region's time zones: no village has that date in its past. */
export async function loadRegionToday(tx: Transaction, regionId: string): Promise<IsoDate> {
  const { today } = await queryOne<{ today: IsoDate }>(
    tx,
    `SELECT max(($2::timestamptz AT TIME ZONE timezone)::date) AS today
     FROM zoned_regions WHERE $1 IN (id, parent_id, regency_id)`,
    [regionId, tx.now()],
  );
  return today;
}

/** A PATCH body may repeat an immutable field, but not give it another value. */
export function assertFieldUnchanged<Field extends string>(
  field: Field,
  change: Partial<Record<Field, unknown>>,
  stored: Record<Field, unknown>,
): void {
  if (change[field] !== undefined && change[field] !== stored[field]) {
    throw createFieldError(field, 'immutable_field');
  }
}
