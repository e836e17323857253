import { runTransaction, type ServerContext, type Transaction } from '../../context';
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
