import type { AccountChange } from '@tapak/core/api/auth';
import type { Transaction } from '../../context';
import { queryOne, type Queryable } from '../../db/database';

interface Credentials {
  userId: string;
  passwordHash: string | null;
  isPasswordExpired: boolean;
  active: boolean;
  isKnownInstall: boolean;
}

/** `identifier` is an employee ID or an e-mail address, in any letter case. */
export async function findCredentials(
  db: Queryable,
  identifier: string,
  installHash: Buffer | null,
  now: Date,
): Promise<Credentials | null> {
  const [credentials] = await db.query<Credentials>(
    `SELECT u.id AS user_id, u.password_hash,
       coalesce(u.password_expires_at <= $3, false) AS is_password_expired,
       (SELECT active FROM users_at($3) WHERE id = u.id),
       EXISTS (SELECT FROM known_installs WHERE user_id = u.id AND install_hash = $2) AS is_known_install
     FROM users u
     WHERE lower(u.employee_id) = lower($1) OR lower(u.email) = lower($1)`,
    [identifier, installHash, now],
  );
  return credentials ?? null;
}

export async function readPasswordHash(db: Queryable, userId: string): Promise<string | null> {
  const user = await queryOne<{ passwordHash: string | null }>(
    db,
    'SELECT password_hash FROM users WHERE id = $1',
    [userId],
  );
  return user.passwordHash;
}

/** Locks the account. Returns false if a reset replaced `passwordHash` after it was verified. */
export async function lockUnchangedPassword(
  tx: Transaction,
  userId: string,
  passwordHash: string | null,
): Promise<boolean> {
  const rows = await tx.query(
    'SELECT FROM users WHERE id = $1 AND password_hash = $2 FOR NO KEY UPDATE',
    [userId, passwordHash],
  );
  return rows.length > 0;
}

/** Returns whether this was the user's first sign-in. */
export async function markFirstSignIn(tx: Transaction, userId: string): Promise<boolean> {
  const rows = await tx.query(
    'UPDATE users SET first_sign_in_at = $2 WHERE id = $1 AND first_sign_in_at IS NULL RETURNING id',
    [userId, tx.now()],
  );
  return rows.length > 0;
}

export async function insertKnownInstall(
  tx: Transaction,
  userId: string,
  installHash: Buffer,
): Promise<void> {
  await tx.query(
    'INSERT INTO known_installs (user_id, install_hash) VALUES ($1, $2) ON CONFLICT DO NOTHING',
    [userId, installHash],
  );
}

export async function updatePreferences(
  db: Queryable,
  userId: string,
  change: AccountChange,
  now: Date,
): Promise<void> {
  await db.query(
    `UPDATE users SET
       language = coalesce($2, language),
       notifications_enabled = coalesce($3, notifications_enabled),
       push_token = CASE WHEN $4 THEN $5 ELSE push_token END,
       privacy_acknowledged_at = coalesce(privacy_acknowledged_at, $6)
     WHERE id = $1`,
    [
      userId,
      change.language,
      change.notificationsEnabled,
      change.pushToken !== undefined,
      change.pushToken,
      change.privacyAcknowledged ? now : null,
    ],
  );
}
