import { RESET_CODE_MAX_ATTEMPTS } from '@tapak/core/api/password-reset';
import type { Language } from '@tapak/core/language';
import type { ServerContext, Transaction } from '../../context';
import { queryOne, type Queryable } from '../../db/database';

interface IdentifierMatch {
  /** Lowercased by PostgreSQL, so that all spellings that match an account are equal. */
  normalizedIdentifier: string;
  userId: string | null;
}

interface ResettableAccount {
  id: string;
  regencyId: string;
  fullName: string;
  email: string;
  language: Language;
  passwordHash: string | null;
}

export function matchIdentifier(db: Queryable, identifier: string): Promise<IdentifierMatch> {
  return queryOne(
    db,
    `SELECT lower($1) AS normalized_identifier, (
       SELECT id FROM users WHERE lower(employee_id) = lower($1) OR lower(email) = lower($1)
     ) AS user_id`,
    [identifier],
  );
}

/** Returns null unless the account is active and has an address. */
export async function findResettableAccount(
  db: Queryable,
  userId: string,
  now: Date,
): Promise<ResettableAccount | null> {
  const [account] = await db.query<ResettableAccount>(
    `SELECT id, regency_id, full_name, email, language, password_hash FROM users
     WHERE id = $1 AND email IS NOT NULL AND (SELECT active FROM users_at($2) WHERE id = $1)`,
    [userId, now],
  );
  return account ?? null;
}

/** Replaces the account's previous code. */
export async function storeResetCode(
  db: Queryable,
  account: ResettableAccount,
  codeHash: string,
  expiresAt: Date,
): Promise<void> {
  await db.query(
    `INSERT INTO password_resets (user_id, code_hash, email, password_hash, expires_at)
     VALUES ($1, $2, $3, $4, $5)
     ON CONFLICT (user_id) DO UPDATE
       SET code_hash = $2, email = $3, password_hash = $4, expires_at = $5, attempt_count = 0`,
    [account.id, codeHash, account.email, account.passwordHash, expiresAt],
  );
}

/** Counts one attempt and returns the code's hash, or null if the user has no usable code. */
export async function consumeAttempt(
  db: Queryable,
  userId: string | null,
  now: Date,
): Promise<string | null> {
  const [reset] = await db.query<{ codeHash: string }>(
    `UPDATE password_resets SET attempt_count = attempt_count + 1
     WHERE user_id = $1 AND expires_at > $2 AND attempt_count < $3 RETURNING code_hash`,
    [userId, now, RESET_CODE_MAX_ATTEMPTS],
  );
  return reset?.codeHash ?? null;
}

/** Returns false if the code is used or replaced, or the address or password has changed. */
export async function consumeResetCode(
  tx: Transaction,
  userId: string,
  codeHash: string,
): Promise<boolean> {
  const rows = await tx.query(
    `DELETE FROM password_resets r USING users u
     WHERE r.user_id = $1 AND r.code_hash = $2 AND u.id = r.user_id
       AND u.email = r.email AND u.password_hash IS NOT DISTINCT FROM r.password_hash
     RETURNING r.user_id`,
    [userId, codeHash],
  );
  return rows.length > 0;
}

export async function deleteExpiredResetCodes({ db, clock }: ServerContext): Promise<void> {
  await db.query('DELETE FROM password_resets WHERE expires_at <= $1', [clock.now()]);
}
