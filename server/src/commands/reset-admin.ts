import type { User } from '@tapak/core/api/auth';
import { emailSchema, employeeIdSchema } from '@tapak/core/api/people';
import { z } from 'zod';
import type { Transaction } from '../context';
import type { Database } from '../db/database';
import { issueTemporaryPassword } from '../features/people/accounts/passwords';
import { lockRegency } from '../records/locks';
import { createTemporaryPassword } from '../records/passwords';
import { CommandError, parseOptions, UsageError } from './options';
import { printCredentials } from './print-credentials';
import { runCommandTransaction } from './transaction';

const optionsSchema = z.object({
  'employee-id': employeeIdSchema.optional(),
  email: emailSchema.optional(),
});

/** Each refusal lists the Administrators, for one who has forgotten the employee ID too. */
async function requireAdmin(tx: Transaction, identifier: string | undefined): Promise<User> {
  const admins = await tx.query<User & { regencyName: string; isMatch: boolean | null }>(
    `SELECT u.*, r.name AS regency_name, lower($2) IN (lower(u.employee_id), lower(u.email)) AS is_match
     FROM users_at($1) u JOIN regions r ON r.id = u.regency_id
     WHERE u.role = 'admin' AND u.active ORDER BY r.name, u.full_name`,
    [tx.now(), identifier],
  );
  const admin = admins.find(({ isMatch }) => isMatch);
  if (admin) return admin;
  if (admins.length === 0) throw new CommandError('There is no Administrator. Run create-admin.');

  const adminList = admins
    .map(({ employeeId, fullName, regencyName }) => `  ${employeeId}  ${fullName}, ${regencyName}`)
    .join('\n');
  if (!identifier)
    throw new UsageError(`Choose an Administrator with --employee-id:\n${adminList}`);
  throw new CommandError(`${identifier} is not an active Administrator. These are:\n${adminList}`);
}

export async function runResetAdminCommand(db: Database, args: string[]): Promise<number> {
  const { 'employee-id': employeeId, email } = parseOptions(args, optionsSchema);
  if (employeeId && email) throw new UsageError('Pass either --employee-id or --email, not both');

  const account = await runCommandTransaction(db, async (tx) => {
    const admin = await requireAdmin(tx, employeeId ?? email);
    await lockRegency(tx, admin.regencyId);
    return issueTemporaryPassword(tx, { id: null }, admin, await createTemporaryPassword(tx.now()));
  });
  printCredentials(`Reset the account of ${account.fullName} and ended its sessions.`, account);
  return 0;
}
