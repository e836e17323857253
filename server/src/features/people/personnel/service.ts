import type { Page } from '@tapak/core/api/paging';
import {
  directoryEntrySchema,
  type DirectoryEntry,
  type DirectoryQuery,
  type Person,
  type PersonnelChange,
} from '@tapak/core/api/people';
import { compareByReportOrder } from '@tapak/core/rules/positions';
import {
  getRecordAccess,
  hasRole,
  PERSONNEL_EDITOR_ROLES,
  VILLAGE_ROLES,
} from '@tapak/core/rules/scope';
import { runTransaction, type ServerContext } from '../../../context';
import type { Queryable } from '../../../db/database';
import { readPersonnelRecord, updatePersonnelRecords } from '../../../records/personnel';
import { getActorRegionId, requireRegion, requireUser } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { changeIdentity } from '../accounts/identity';
import { lockAccount } from '../accounts/lock-account';
import { canResetPassword } from '../accounts/passwords';
import { listAccounts, readAccount } from '../accounts/queries';
import { auditUserChange } from '../audit/user-changes';
import { changePosting } from '../postings/changes';
import { listPostingEntries } from '../postings/queries';

/** Village staff by name. A village's staff fit one page, which is in report order. */
export async function listDirectory(
  db: Queryable,
  actor: Actor,
  query: DirectoryQuery,
  now: Date,
): Promise<Page<DirectoryEntry>> {
  const regionId = query.regionId ?? getActorRegionId(actor);
  const region = await requireRegion(db, actor, regionId, 'summary');
  const filter = { ...query, region, roles: VILLAGE_ROLES, searchesIdentifiers: false };
  const { items, next } = await listAccounts(db, filter, now);
  if (region.type === 'village') items.sort(compareByReportOrder);
  // Parsing strips the fields that a colleague may not see.
  return { items: items.map((account) => directoryEntrySchema.parse(account)), next };
}

export async function loadPerson(
  db: Queryable,
  actor: Actor,
  userId: string,
  now: Date,
): Promise<Person> {
  await requireUser(db, actor, userId, 'monitor');
  const account = await readAccount(db, userId, now);
  const { nik, ...personnel } = await readPersonnelRecord(db, userId);
  const hasFullAccess = getRecordAccess(actor, userId, account) === 'full';
  return {
    ...account,
    personnel: hasFullAccess ? { nik, ...personnel } : personnel,
    postings: await listPostingEntries(db, userId, now),
    canEdit: hasRole(actor, PERSONNEL_EDITOR_ROLES),
    canResetPassword: account.active && (await canResetPassword(db, actor, account, now)),
  };
}

export function updatePerson(
  context: ServerContext,
  actor: Actor,
  userId: string,
  { fullName, position, ...details }: PersonnelChange,
): Promise<Person> {
  return runTransaction(context, async (tx) => {
    const lockedAccount = await lockAccount(tx, actor, userId);
    const account = await changeIdentity(tx, actor, lockedAccount, { fullName });
    if (position) await changePosting(tx, actor, account, { position });

    const before = await readPersonnelRecord(tx, userId);
    await updatePersonnelRecords(tx, [{ ...details, userId }]);
    await auditUserChange(tx, actor, account, {
      entityType: 'personnel_record',
      action: 'update',
      before,
      after: await readPersonnelRecord(tx, userId),
    });
    return loadPerson(tx, actor, userId, tx.now());
  });
}
