import { createTextSchema, idSchema } from '@tapak/core/api/fields';
import type { Page, PageQuery } from '@tapak/core/api/paging';
import type { Account, AccountStatus } from '@tapak/core/api/people';
import type { RegionPath, Role } from '@tapak/core/rules/scope';
import type { StartFacts } from '@tapak/core/rules/start-date';
import type { TimeZone } from '@tapak/core/time';
import { z } from 'zod';
import type { Transaction } from '../../../context';
import { queryOne, toContainsPattern, type Queryable } from '../../../db/database';
import { createPage, decodeCursor } from '../../../http/paging';

// $1 is the current instant.
const SELECT_ACCOUNTS = `
  SELECT u.*, account.starts_on, account.first_sign_in_at, account.password_expires_at,
    account.password_hash IS NOT NULL AS has_password,
    (SELECT last_day FROM postings WHERE user_id = u.id AND replaced_at IS NULL)
  FROM users_at($1) u JOIN users account ON account.id = u.id`;

const DIRECTORY_COLUMNS = 'u.full_name, u.position, u.village_name, u.subdistrict_name';
const sortKeySchema = z.tuple([createTextSchema(0, 1000), idSchema]);

interface AccountFilter extends PageQuery {
  region: RegionPath;
  roles?: readonly Role[];
  status?: AccountStatus;
  search?: string;
  /** Whether `search` also matches employee IDs and e-mails, which colleagues may not learn. */
  searchesIdentifiers: boolean;
}

export type Identity = Pick<Account, 'fullName' | 'employeeId' | 'email' | 'startsOn'>;

export function readAccount(db: Queryable, userId: string, now: Date): Promise<Account> {
  return queryOne(db, `${SELECT_ACCOUNTS} WHERE u.id = $2`, [now, userId]);
}

/** In order of name. */
export async function listAccounts(
  db: Queryable,
  filter: AccountFilter,
  now: Date,
): Promise<Page<Account>> {
  const [cursorName, cursorId] = decodeCursor(filter.cursor, sortKeySchema) ?? [];
  const searchedColumns = filter.searchesIdentifiers
    ? `${DIRECTORY_COLUMNS}, u.employee_id, u.email`
    : DIRECTORY_COLUMNS;
  // The C collation folds only ASCII letters, and does so much faster.
  const collation = /^\p{ASCII}*$/u.test(filter.search ?? '') ? 'COLLATE "C"' : '';
  // Only ids are filtered and sorted; the other columns are read for one page of them.
  const rows = await db.query<Account>(
    `${SELECT_ACCOUNTS} WHERE u.id = ANY(ARRAY(
       SELECT u.id FROM users_at($1) u
       WHERE u.regency_id = $2
         AND ($3::uuid IS NULL OR u.subdistrict_id = $3)
         AND ($4::uuid IS NULL OR u.village_id = $4)
         AND ($5::user_role[] IS NULL OR u.role = ANY($5))
         AND ($6::boolean IS NULL OR u.active = $6)
         AND ($7::text[] IS NULL OR concat_ws(' ', ${searchedColumns}) ${collation} ILIKE ALL($7))
         AND ($8::text IS NULL OR (u.full_name, u.id) > ($8, $9::uuid))
       ORDER BY u.full_name, u.id LIMIT $10
     )) ORDER BY u.full_name, u.id`,
    [
      now,
      filter.region.regencyId,
      filter.region.subdistrictId,
      filter.region.villageId,
      filter.roles,
      filter.status && filter.status === 'active',
      filter.search ? filter.search.split(/\s+/).map(toContainsPattern) : null,
      cursorName,
      cursorId,
      filter.limit + 1,
    ],
  );
  return createPage(rows, filter.limit, (account) => [account.fullName, account.id]);
}

export async function updateIdentity(
  tx: Transaction,
  userId: string,
  identity: Identity,
): Promise<void> {
  await tx.query(
    `UPDATE users SET full_name = $2, employee_id = $3, email = $4, starts_on = $5,
       starts_on_changed_at =
         CASE WHEN starts_on IS DISTINCT FROM $5 THEN $6 ELSE starts_on_changed_at END
     WHERE id = $1`,
    [userId, identity.fullName, identity.employeeId, identity.email, identity.startsOn, tx.now()],
  );
}

export function readStartFacts(
  db: Queryable,
  userId: string,
  timezone: TimeZone,
): Promise<StartFacts> {
  return queryOne(
    db,
    `SELECT u.starts_on, (u.first_sign_in_at AT TIME ZONE $2)::date AS first_sign_in_date,
       (SELECT min(greatest(p.start_date, p.entered_on + 1, o.starts_on, o.entered_on + 1))
        FROM postings p JOIN offices o USING (village_id)
        WHERE p.user_id = u.id AND o.starts_on IS NOT NULL) AS first_countable_date
     FROM users u WHERE u.id = $1`,
    [userId, timezone],
  );
}

/** Whether the user holds or acts in any post above Official's, now or by a planned change. */
export async function hasAuthority(db: Queryable, userId: string, now: Date): Promise<boolean> {
  const rows = await db.query(
    `SELECT 1 FROM postings WHERE user_id = $1 AND role <> 'official'
       AND coalesce(replaced_at > greatest(starts_at, $2), true)
     UNION ALL
     SELECT 1 FROM acting_approvers WHERE user_id = $1 AND ends_at > greatest(starts_at, $2)`,
    [userId, now],
  );
  return rows.length > 0;
}
