import type { Role } from '@tapak/core/rules/scope';
import type { IsoDate } from '@tapak/core/time';
import type { Transaction } from '../context';

export interface NewAccount {
  id: string;
  /** The village of village staff, a Monitor's sub-district, or an Administrator's regency. */
  regionId: string;
  employeeId: string;
  fullName: string;
  role: Role;
  position: string;
  email?: string | null;
  scheduleId?: string | null;
  startsOn?: IsoDate | null;
  passwordHash?: string;
  passwordExpiresAt?: Date;
}

/**
 * Inserts users, each with an empty personnel record and a first posting from today.
 * The caller settles their days.
 */
export async function insertAccounts(tx: Transaction, accounts: NewAccount[]): Promise<void> {
  await tx.query(
    `WITH account AS (
       SELECT a.*, r.regency_id, r.village_id, ($2::timestamptz AT TIME ZONE r.timezone)::date AS today,
         CASE r.type WHEN 'subdistrict' THEN r.id END AS subdistrict_id
       FROM json_to_recordset($1) AS a(id uuid, "regionId" uuid, "employeeId" text, "fullName" text,
         role user_role, position text, email text, "scheduleId" uuid, "startsOn" date,
         "passwordHash" text, "passwordExpiresAt" timestamptz)
       LEFT JOIN zoned_regions r ON r.id = a."regionId"
     ), new_users AS (
       INSERT INTO users (id, regency_id, employee_id, email, full_name, starts_on,
         password_hash, password_expires_at, created_at)
       SELECT id, regency_id, "employeeId", email, "fullName", "startsOn",
         "passwordHash", "passwordExpiresAt", $2
       FROM account
     ), new_personnel_records AS (
       INSERT INTO personnel_records (user_id) SELECT id FROM account
     )
     INSERT INTO postings (user_id, role, position, village_id, subdistrict_id, schedule_id,
       start_date, entered_on, starts_at)
     SELECT id, role, position, village_id, subdistrict_id, "scheduleId", today, today, $2
     FROM account`,
    [JSON.stringify(accounts), tx.now()],
  );
}
