import type { Account } from '@tapak/core/api/people';
import { findStartDateIssue } from '@tapak/core/rules/start-date';
import type { IsoDate } from '@tapak/core/time';
import { createFieldError } from '../../../api-error';
import type { Transaction } from '../../../context';
import type { Actor } from '../../../records/sessions';
import { settleUsers } from '../../../records/settlement/settle';
import { auditUserChange } from '../audit/user-changes';
import { loadPostingHistory } from '../postings/queries';
import { readStartFacts, updateIdentity, type Identity } from './queries';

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
