import type { IssuedAccount } from '@tapak/core/api/people';
import type { NewUser } from '@tapak/core/api/users';
import { normalizeTerms } from '@tapak/core/rules/posting-terms';
import { randomUUID } from 'node:crypto';
import { runTransaction, type ServerContext, type Transaction } from '../../../context';
import { insertAccounts } from '../../../records/accounts';
import { generateEmployeeId } from '../../../records/employee-ids';
import { lockRegency, lockVillages } from '../../../records/locks';
import { createTemporaryPassword, type TemporaryPassword } from '../../../records/passwords';
import type { Actor } from '../../../records/sessions';
import { settleUsers } from '../../../records/settlement/settle';
import { rerouteApplications } from '../../applications/reroute';
import { auditUserChange } from '../audit/user-changes';
import { assertPostingRegion, enforceSingleHolder } from '../postings/guards';
import { readIssuedAccount } from './passwords';

/** Stores and audits an account in `creator`'s regency. `creator.id` is null for an operator. */
export async function storeNewAccount(
  tx: Transaction,
  creator: { id: string | null; regencyId: string },
  user: NewUser,
  password: TemporaryPassword,
): Promise<IssuedAccount> {
  const id = randomUUID();
  const fields = {
    ...normalizeTerms(user),
    fullName: user.fullName,
    employeeId: user.employeeId ?? (await generateEmployeeId(tx, user.fullName)),
    email: user.email,
    startsOn: user.startsOn,
  };
  const newAccount = {
    ...fields,
    id,
    regionId: fields.villageId ?? fields.subdistrictId ?? creator.regencyId,
    passwordHash: password.passwordHash,
    passwordExpiresAt: password.expiresAt,
  };
  await enforceSingleHolder(tx, id, () => insertAccounts(tx, [newAccount]));

  const account = await readIssuedAccount(tx, id, password);
  await auditUserChange(tx, creator, account, { action: 'create', before: null, after: fields });
  return account;
}

export async function createAccount(
  context: ServerContext,
  actor: Actor,
  user: NewUser,
): Promise<IssuedAccount> {
  const terms = normalizeTerms(user);
  const villageIds = terms.villageId ? [terms.villageId] : [];
  const password = await createTemporaryPassword(context.clock.now());

  return runTransaction(context, async (tx) => {
    await lockRegency(tx, actor.regencyId);
    await assertPostingRegion(tx, actor, terms);
    await lockVillages(tx, villageIds);
    const account = await storeNewAccount(tx, actor, user, password);
    await settleUsers(tx, [account.id]);
    await rerouteApplications(tx, villageIds);
    return account;
  });
}
