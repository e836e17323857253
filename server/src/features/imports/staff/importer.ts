import { splitIntoBatches } from '@tapak/core/batches';
import type { Transaction } from '../../../context';
import { insertAccounts } from '../../../records/accounts';
import { generateEmployeeIds } from '../../../records/employee-ids';
import { updatePersonnelRecords } from '../../../records/personnel';
import { requestSettlement } from '../../../records/settlement/request-settlement';
import { rerouteApplications } from '../../applications/reroute';
import { changePositions } from '../../people/postings/change-positions';
import type { Importer } from '../importer';
import type { PersonValues } from './person';
import type { PlannedPerson } from './plan-staff';
import {
  findForeignIdentifiers,
  listPostHolders,
  listStoredPeople,
  updateNamesAndEmails,
} from './queries';

// Serializing one batch occupies the thread that serves taps for a few milliseconds.
const BATCH_SIZE = 1000;

async function createAccounts(
  tx: Transaction,
  changes: PlannedPerson[],
  listedIds: string[],
): Promise<void> {
  const accounts = changes.flatMap(
    ({ userId, villageId, newAccount, values: { employeeId, email } }) =>
      newAccount ? [{ ...newAccount, id: userId, regionId: villageId, employeeId, email }] : [],
  );
  const generatedIds = await generateEmployeeIds(
    tx,
    accounts.map((account) => account.fullName),
    listedIds,
  );
  await insertAccounts(
    tx,
    accounts.map((account, index) => ({
      ...account,
      employeeId: account.employeeId ?? generatedIds[index] ?? '',
    })),
  );
}

async function updateAccounts(tx: Transaction, changes: PlannedPerson[]): Promise<void> {
  const users = changes
    .filter(({ newAccount }) => !newAccount)
    .map(({ userId, values }) => ({ userId, ...values }));
  await updateNamesAndEmails(tx, users);
  await changePositions(
    tx,
    users.flatMap(({ userId, position }) => (position ? [{ userId, position }] : [])),
  );
}

function collectVillageIds(people: PlannedPerson[]): string[] {
  return [...new Set(people.map(({ villageId }) => villageId))];
}

function toAuditValues(userId: string, { name, ...values }: Partial<PersonValues>): object {
  return { userId, fullName: name, ...values };
}

export const staffImporter: Importer<PlannedPerson> = {
  entityType: 'user',
  async planChanges(db, { regency, now }, runPlan) {
    const people = await listStoredPeople(db, regency.id, now);
    const postHolders = await listPostHolders(db, regency.id, now);
    const plan = await runPlan('planStaffImport', { people, postHolders, foreignIdentifiers: [] });

    // Identifiers are unique across regencies. Only the parsed file says which ones to look up.
    const identifiers = plan.changes
      .flatMap(({ values }) => [values.employeeId, values.email])
      .flatMap((identifier) => identifier?.toLowerCase() ?? []);
    const foreignIdentifiers = await findForeignIdentifiers(db, regency.id, identifiers);
    if (foreignIdentifiers.length === 0) return plan;
    return runPlan('planStaffImport', { people, postHolders, foreignIdentifiers });
  },
  async storeChanges(tx, _target, changes) {
    const listedIds = changes.flatMap(({ values }) => values.employeeId ?? []);
    for (const batch of splitIntoBatches(changes, BATCH_SIZE)) {
      await createAccounts(tx, batch, listedIds);
      await updateAccounts(tx, batch);
      await updatePersonnelRecords(
        tx,
        batch.map(({ userId, values }) => ({ userId, ...values })),
      );
    }

    // Village locks are taken last, so that taps wait for none of the writes above. Rerouting
    // takes them, and only a new Secretary or Head can change who decides an application.
    const newPeople = changes.filter(({ newAccount }) => newAccount);
    const newApprovers = newPeople.filter(({ newAccount }) => newAccount?.role !== 'official');
    await rerouteApplications(tx, collectVillageIds(newApprovers));
    await requestSettlement(tx, collectVillageIds(newPeople));
    const updates = changes
      .filter(({ newAccount }) => !newAccount)
      .map(({ userId, previousValues, values }) => ({
        before: toAuditValues(userId, previousValues),
        after: toAuditValues(userId, values),
      }));
    return { updates };
  },
};
