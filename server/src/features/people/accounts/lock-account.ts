import type { Account } from '@tapak/core/api/people';
import type { Transaction } from '../../../context';
import { lockRegency } from '../../../records/locks';
import { requireUser } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { readAccount } from './queries';

/**
 * Takes the regency's lock, which serializes every change to its accounts and postings, and then
 * reads the account. Throws `not_found` outside the actor's scope.
 */
export async function lockAccount(tx: Transaction, actor: Actor, userId: string): Promise<Account> {
  await lockRegency(tx, actor.regencyId);
  // Scope is checked as of the lock, since a transfer may have committed after the request arrived.
  const now = tx.now();
  await requireUser(tx, { ...actor, serverTime: now.toISOString() }, userId, 'full');
  return readAccount(tx, userId, now);
}
