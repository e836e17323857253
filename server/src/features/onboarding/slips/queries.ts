import type { SlipRecipient } from '@tapak/core/api/onboarding';
import { compareByReportOrder } from '@tapak/core/rules/positions';
import type { Role } from '@tapak/core/rules/scope';
import type { IsoDate } from '@tapak/core/time';
import type { Transaction } from '../../../context';
import type { Queryable } from '../../../db/database';

export interface SlipAccount extends SlipRecipient {
  role: Role;
  passwordHash: string | null;
  birthDate: IsoDate | null;
  phone: string | null;
}

/** The active staff of a village or sub-district, by village and then in report order. */
export async function listSlipAccounts(
  db: Queryable,
  regionId: string,
  now: Date,
): Promise<SlipAccount[]> {
  const accounts = await db.query<SlipAccount>(
    `SELECT u.id, u.employee_id, u.full_name, u.position, u.role, u.village_id, u.village_name,
       u.subdistrict_name, a.password_hash, r.birth_date, r.phone,
       CASE
         WHEN a.first_sign_in_at IS NOT NULL THEN 'signed_in'
         WHEN a.password_hash IS NULL OR a.password_expires_at <= $2 THEN 'needs_slip'
         ELSE 'holds_slip'
       END AS state
     FROM villages_in($1) v
     JOIN users_at($2) u ON u.village_id = v.id
     JOIN users a ON a.id = u.id
     JOIN personnel_records r ON r.user_id = u.id
     WHERE u.active`,
    [regionId, now],
  );
  return accounts.sort(
    (first, second) =>
      first.villageName.localeCompare(second.villageName) ||
      first.villageId.localeCompare(second.villageId) ||
      compareByReportOrder(first, second),
  );
}

/** Locks the accounts. Returns false if a password has changed since `accounts` was read. */
export async function lockUnchangedAccounts(
  tx: Transaction,
  accounts: SlipAccount[],
): Promise<boolean> {
  const rows = await tx.query(
    `SELECT FROM users u JOIN unnest($1::uuid[], $2::text[]) AS a(id, password_hash) USING (id)
     WHERE u.password_hash IS NOT DISTINCT FROM a.password_hash FOR NO KEY UPDATE OF u`,
    [accounts.map((account) => account.id), accounts.map((account) => account.passwordHash)],
  );
  return rows.length === accounts.length;
}
