import type { Account } from '@tapak/core/api/people';
import type { DeactivatedAccount, Deactivation, UserChange } from '@tapak/core/api/users';
import type { PostingChange } from '@tapak/core/rules/posting-terms';
import { findStartDateIssue } from '@tapak/core/rules/start-date';
import type { IsoDate } from '@tapak/core/time';
import { createFieldError } from '../../../api-error';
import { runTransaction, type ServerContext, type Transaction } from '../../../context';
import type { Actor } from '../../../records/sessions';
import { settleUsers } from '../../../records/settlement/settle';
import { auditUserChange } from '../audit/user-changes';
import { deactivateUser, reactivateUser } from '../postings/activation';
import { changePosting, withdrawPlannedPostings } from '../postings/changes';
import { loadPostingHistory } from '../postings/queries';
import { lockAccount } from './lock-account';
import { readAccount, readStartFacts, updateIdentity, type Identity } from './queries';

async function assertStartDateChangeable(
  tx: Transaction,
  userId: string,
  startsOn: IsoDate | null,
): Promise<void> {
  const { today, timezone } = await loadPostingHistory(tx, userId);
  const issue = findStartDateIssue(await readStartFacts(tx, userId, timezone), startsOn, today);
  if (issue) throw createFieldError('startsOn', issue);
}

function mergeIdentity(account: Identity, change: Partial<Identity> = {}): Identity {
  const {
    fullName = account.fullName,
    employeeId = account.employeeId,
    email = account.email,
    startsOn = account.startsOn,
  } = change;
  return { fullName, employeeId, email, startsOn };
}

/** Changes the fields that have no effective date, and returns the changed account. */
export async function changeIdentity(
  tx: Transaction,
  actor: Actor,
  account: Account,
  change: Partial<Identity>,
): Promise<Account> {
  const before = mergeIdentity(account);
  const after = mergeIdentity(account, change);
  const hasNewStartDate = after.startsOn !== before.startsOn;
  if (hasNewStartDate) await assertStartDateChangeable(tx, account.id, after.startsOn);

  await updateIdentity(tx, account.id, after);
  if (hasNewStartDate) await settleUsers(tx, [account.id]);
  const changedAccount = { ...account, ...after };
  await auditUserChange(tx, actor, changedAccount, { action: 'update', before, after });
  return changedAccount;
}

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
