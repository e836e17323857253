import type { User } from '@tapak/core/api/auth';
import type { IssuedAccount } from '@tapak/core/api/people';
import { hasRole, TIERS } from '@tapak/core/rules/scope';
import { ApiError } from '../../../api-error';
import { runTransaction, type ServerContext, type Transaction } from '../../../context';
import type { Queryable } from '../../../db/database';
import {
  createTemporaryPassword,
  replacePassword,
  type TemporaryPassword,
} from '../../../records/passwords';
import type { Actor } from '../../../records/sessions';
import { auditUserChange } from '../audit/user-changes';
import { lockAccount } from './lock-account';
import { hasAuthority, readAccount } from './queries';

export async function readIssuedAccount(
  tx: Transaction,
  userId: string,
  password: TemporaryPassword,
): Promise<IssuedAccount> {
  return {
    ...(await readAccount(tx, userId, tx.now())),
    temporaryPassword: password.password,
    passwordExpiresAt: password.expiresAt.toISOString(),
  };
}

/**
 * Whoever resets a password can sign in to that account, so a Secretary or Head may reset only one
 * that decides nothing, now or later. `user` must be in the actor's scope.
 */
export async function canResetPassword(
  db: Queryable,
  actor: Actor,
  user: User,
  now: Date,
): Promise<boolean> {
  if (actor.id === user.id) return false;
  if (actor.role === 'admin') return true;
  return hasRole(actor, TIERS) && !(await hasAuthority(db, user.id, now));
}

/** Ends all of the user's sessions. `actor.id` is null for an operator command. */
export async function issueTemporaryPassword(
  tx: Transaction,
  actor: { id: string | null },
  user: User,
  password: TemporaryPassword,
): Promise<IssuedAccount> {
  await replacePassword(tx, user.id, password);
  await auditUserChange(tx, actor, user, {
    action: 'reset_password',
    before: null,
    after: { passwordExpiresAt: password.expiresAt },
  });
  return readIssuedAccount(tx, user.id, password);
}

export async function resetPassword(
  context: ServerContext,
  actor: Actor,
  userId: string,
): Promise<IssuedAccount> {
  const password = await createTemporaryPassword(context.clock.now());
  return runTransaction(context, async (tx) => {
    const account = await lockAccount(tx, actor, userId);
    if (!(await canResetPassword(tx, actor, account, tx.now()))) throw new ApiError('forbidden');
    if (!account.active) throw new ApiError('account_inactive');
    return issueTemporaryPassword(tx, actor, account, password);
  });
}
