import type { Queryable } from '../../../db/database';
import { qualifyColumns } from '../../../db/sql-fragments';
import { PERSONNEL_COLUMNS } from '../../../records/personnel';
import type { PostHolder, StoredPerson } from './person';

export function listStoredPeople(
  db: Queryable,
  regencyId: string,
  now: Date,
): Promise<StoredPerson[]> {
  return db.query(
    `SELECT u.id, u.full_name AS name, u.employee_id, u.email, u.position, u.role, u.village_id,
       u.active, ${qualifyColumns('r', PERSONNEL_COLUMNS)},
       ARRAY(SELECT DISTINCT village_id::text FROM postings
         WHERE user_id = u.id AND village_id IS NOT NULL) AS village_ids
     FROM users_at($2) u JOIN personnel_records r ON r.user_id = u.id
     WHERE u.regency_id = $1`,
    [regencyId, now],
  );
}

export function listPostHolders(
  db: Queryable,
  regencyId: string,
  now: Date,
): Promise<PostHolder[]> {
  return db.query(
    `SELECT p.village_id, p.role, u.full_name AS name
     FROM postings p JOIN users u ON u.id = p.user_id
     WHERE u.regency_id = $1 AND p.role IN ('secretary', 'head')
       AND tstzrange(p.starts_at, least(p.replaced_at, p.access_ends_at)) && tstzrange($2, NULL)`,
    [regencyId, now],
  );
}

/** Which of `identifiers`, lower-case employee IDs and e-mail addresses, other regencies use. */
export async function findForeignIdentifiers(
  db: Queryable,
  regencyId: string,
  identifiers: string[],
): Promise<string[]> {
  const rows = await db.query<{ identifier: string }>(
    `SELECT lower(employee_id) AS identifier FROM users
     WHERE regency_id <> $1 AND lower(employee_id) = ANY($2)
     UNION SELECT lower(email) FROM users WHERE regency_id <> $1 AND lower(email) = ANY($2)`,
    [regencyId, identifiers],
  );
  return rows.map((row) => row.identifier);
}

/** An undefined field keeps its value. */
export async function updateNamesAndEmails(
  db: Queryable,
  users: { userId: string; name?: string; email?: string }[],
): Promise<void> {
  await db.query(
    `UPDATE users u SET full_name = coalesce(c.name, u.full_name), email = coalesce(c.email, u.email)
     FROM json_to_recordset($1) AS c("userId" uuid, name text, email text)
     WHERE u.id = c."userId" AND (c.name IS NOT NULL OR c.email IS NOT NULL)`,
    [JSON.stringify(users)],
  );
}
