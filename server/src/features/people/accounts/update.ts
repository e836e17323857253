import type { Account } from '@tapak/core/api/people';
import type { DeactivatedAccount, Deactivation, UserChange } from '@tapak/core/api/users';
import type { PostingChange } from '@tapak/core/rules/posting-terms';
import { runTransaction, type ServerContext } from '../../../context';
import type { Actor } from '../../../records/sessions';
import { deactivateUser, reactivateUser } from '../postings/activation';
import { changePosting, withdrawPlannedPostings } from '../postings/changes';
import { changeIdentity } from './identity';
import { lockAccount } from './lock-account';
import { readAccount } from './queries';

export function updateAccount(
  context: ServerContext,
  actor: Actor,
  userId: string,
  change: UserChange,
): Promise<Account> {
  return runTransaction(context, async (tx) => {
    const account = await changeIdentity(tx, actor, await lockAccount(tx, actor, userId), change);
    if (change.active && !account.active) await reactivateUser(tx, actor, account, change);
    else await changePosting(tx, actor, account, change, change.effectiveFrom);
    if (change.active === false) await deactivateUser(tx, actor, account);
    return readAccount(tx, userId, tx.now());
  });
}

export function deactivateAccount(
  context: ServerContext,
  actor: Actor,
  userId: string,
  { lastDay }: Deactivation,
): Promise<DeactivatedAccount> {
  return runTransaction(context, async (tx) => {
    const account = await lockAccount(tx, actor, userId);
    const finalMonths = await deactivateUser(tx, actor, account, lastDay);
    return { ...(await readAccount(tx, userId, tx.now())), finalMonths };
  });
}

export function reactivateAccount(
  context: ServerContext,
  actor: Actor,
  userId: string,
  change: PostingChange,
): Promise<Account> {
  return runTransaction(context, async (tx) => {
    await reactivateUser(tx, actor, await lockAccount(tx, actor, userId), change);
    return readAccount(tx, userId, tx.now());
  });
}

export function withdrawAccountChanges(
  context: ServerContext,
  actor: Actor,
  userId: string,
): Promise<Account> {
  return runTransaction(context, async (tx) => {
    await withdrawPlannedPostings(tx, actor, await lockAccount(tx, actor, userId));
    return readAccount(tx, userId, tx.now());
  });
}
