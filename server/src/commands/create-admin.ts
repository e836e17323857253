import { timeZoneInputSchema } from '@tapak/core/api/fields';
import { emailSchema, employeeIdSchema, fullNameSchema } from '@tapak/core/api/people';
import { regionNameSchema } from '@tapak/core/api/regions';
import { parseRegionCode } from '@tapak/core/region-code';
import type { TimeZone } from '@tapak/core/time';
import { randomUUID } from 'node:crypto';
import { z } from 'zod';
import type { Transaction } from '../context';
import type { Database } from '../db/database';
import { migrateDatabase } from '../db/migrate';
import { storeNewAccount } from '../features/people/accounts/create';
import { recordAudit } from '../records/audit';
import { createTemporaryPassword } from '../records/passwords';
import { insertRegions } from '../records/settings/store-regions';
import { CommandError, parseOptions, UsageError } from './options';
import { printCredentials } from './print-credentials';
import { runCommandTransaction } from './transaction';

const ADMIN_POSITION = 'Admin Kabupaten';

const optionsSchema = z.object({
  regency: regionNameSchema,
  'regency-code': z.string().optional(),
  timezone: timeZoneInputSchema.default('Asia/Jakarta'),
  name: fullNameSchema,
  'employee-id': employeeIdSchema.optional(),
  email: emailSchema.optional(),
});

interface NewRegency {
  name: string;
  code: string | null;
  defaultTimezone: TimeZone;
}

function parseRegencyCode(text: string | undefined): string | null {
  if (text === undefined) return null;
  const regionCode = parseRegionCode(text);
  if (regionCode?.type === 'regency') return regionCode.code;
  throw new UsageError("--regency-code: Enter a regency's Kemendagri code, such as 35.24");
}

/** A regency and a city can share a name, and are then told apart by their codes. */
async function assertRegencyIsNew(tx: Transaction, { name, code }: NewRegency): Promise<void> {
  await tx.query(`SELECT pg_advisory_xact_lock(hashtext('create regency'))`);
  const [existing] = await tx.query<{ name: string }>(
    `SELECT name FROM regions WHERE type = 'regency' AND coalesce(code = $2, lower(name) = lower($1))`,
    [name, code],
  );
  if (existing) {
    throw new CommandError(
      `The regency ${existing.name} already exists. Its Administrator adds others under Users; reset-admin recovers one who is locked out.`,
    );
  }
}

async function assertIdentifiersAreNew(
  tx: Transaction,
  identifiers: (string | undefined)[],
): Promise<void> {
  const [existing] = await tx.query<{ identifier: string }>(
    `SELECT identifier FROM unnest($1::text[]) AS identifier
     JOIN users ON lower(identifier) IN (lower(employee_id), lower(email))`,
    [identifiers],
  );
  if (existing) throw new CommandError(`Another account already uses ${existing.identifier}.`);
}

async function createRegency(tx: Transaction, regency: NewRegency): Promise<string> {
  const id = randomUUID();
  const { name, code, defaultTimezone } = regency;
  await insertRegions(tx, id, [{ id, type: 'regency', name, code, parentId: null }]);
  await tx.query('UPDATE regency_settings SET default_timezone = $2 WHERE regency_id = $1', [
    id,
    defaultTimezone,
  ]);
  await recordAudit(
    tx,
    { id: null, regencyId: id },
    {
      action: 'create',
      entityType: 'region',
      entityId: id,
      entityName: name,
      before: null,
      after: regency,
    },
  );
  return id;
}

/** Migrates first, because it is the first command that runs against an empty database. */
export async function runCreateAdminCommand(db: Database, args: string[]): Promise<number> {
  const options = parseOptions(args, optionsSchema);
  const regency: NewRegency = {
    name: options.regency,
    code: parseRegencyCode(options['regency-code']),
    defaultTimezone: options.timezone,
  };
  const { name: fullName, 'employee-id': employeeId, email } = options;

  await migrateDatabase(db);
  const account = await runCommandTransaction(db, async (tx) => {
    await assertRegencyIsNew(tx, regency);
    await assertIdentifiersAreNew(tx, [employeeId, email]);
    return storeNewAccount(
      tx,
      { id: null, regencyId: await createRegency(tx, regency) },
      { role: 'admin', position: ADMIN_POSITION, fullName, employeeId, email },
      await createTemporaryPassword(tx.now()),
    );
  });
  printCredentials(
    `Created the regency ${regency.name} (${regency.defaultTimezone}) and its Administrator ${fullName}.`,
    account,
  );
  return 0;
}
