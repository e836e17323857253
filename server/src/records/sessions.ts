import type { CurrentUser } from '@tapak/core/api/auth';
import { DAY_MS, getLocalDate, HOUR_MS, type IsoDate } from '@tapak/core/time';
import { randomBytes } from 'node:crypto';
import type { Transaction } from '../context';
import { prepareStatement, type Queryable } from '../db/database';
import { computeSha256 } from './digest';

/** The signed-in user who makes a request, as of its arrival. */
export type Actor = CurrentUser;

const MAX_IDLE_MS = 30 * DAY_MS;
const MAX_AGE_MS = 180 * DAY_MS;
// Most requests then write nothing to the sessions table.
const LAST_USED_RESOLUTION_MS = HOUR_MS;

const FIND_SESSION_ACTOR = prepareStatement(`
  SELECT u.*, s.last_used_at, regency.name AS regency_name, settings.terms,
    coalesce((SELECT timezone FROM offices WHERE village_id = u.village_id),
      settings.default_timezone) AS timezone,
    account.language, account.notifications_enabled, account.push_token,
    account.privacy_acknowledged_at IS NOT NULL AS privacy_acknowledged,
    ARRAY(SELECT DISTINCT a.tier::text FROM acting_approvers_at($2) a
      WHERE a.village_id = u.village_id AND a.user_id = u.id) AS acting_tiers
  FROM sessions s
  JOIN users_at($2) u ON u.id = s.user_id
  JOIN users account ON account.id = s.user_id
  JOIN regions regency ON regency.id = u.regency_id
  JOIN regency_settings settings ON settings.regency_id = u.regency_id
  WHERE s.token_hash = $1 AND s.last_used_at > $3 AND s.created_at > $4 AND u.active
    AND (account.password_expires_at IS NULL OR account.password_expires_at > $2)`);

function getExpiryCutoffs(now: Date): [lastUsedAfter: Date, createdAfter: Date] {
  return [new Date(now.getTime() - MAX_IDLE_MS), new Date(now.getTime() - MAX_AGE_MS)];
}

/** The user of a live session, or null if `token` is unknown or its session has ended. */
export async function findSessionActor(
  db: Queryable,
  token: string,
  now: Date,
): Promise<Actor | null> {
  const tokenHash = computeSha256(token);
  const [row] = await db.query<Omit<Actor, 'serverTime'> & { lastUsedAt: string }>(
    FIND_SESSION_ACTOR,
    [tokenHash, now, ...getExpiryCutoffs(now)],
  );
  if (!row) return null;

  const { lastUsedAt, ...actor } = row;
  if (now.getTime() - Date.parse(lastUsedAt) > LAST_USED_RESOLUTION_MS) {
    await db.query(
      prepareStatement('UPDATE sessions SET last_used_at = $2 WHERE token_hash = $1'),
      [tokenHash, now],
    );
  }
  return { ...actor, serverTime: now.toISOString() };
}

/** The date at the actor's office, or in the regency's default zone, when the request arrived. */
export function getActorToday(actor: Actor): IsoDate {
  return getLocalDate(Date.parse(actor.serverTime), actor.timezone);
}

/** Returns the new session's token. Only its hash is stored. */
export async function startSession(tx: Transaction, userId: string): Promise<string> {
  const token = randomBytes(32).toString('base64url');
  await tx.query(
    'INSERT INTO sessions (token_hash, user_id, created_at, last_used_at) VALUES ($1, $2, $3, $3)',
    [computeSha256(token), userId, tx.now()],
  );
  return token;
}

export async function endSession(db: Queryable, token: string): Promise<void> {
  await db.query('DELETE FROM sessions WHERE token_hash = $1', [computeSha256(token)]);
}

export async function endUserSessions(
  db: Queryable,
  userId: string,
  keptToken = '',
): Promise<void> {
  await db.query('DELETE FROM sessions WHERE user_id = $1 AND token_hash <> $2', [
    userId,
    computeSha256(keptToken),
  ]);
}

/** Also deletes deactivated users' sessions, so that a reactivation does not revive them. */
export async function deleteEndedSessions(db: Queryable, now: Date): Promise<void> {
  await db.query(
    `DELETE FROM sessions WHERE last_used_at <= $2 OR created_at <= $3
       OR user_id IN (SELECT user_id FROM postings_at($1) WHERE access_ends_at <= $1)`,
    [now, ...getExpiryCutoffs(now)],
  );
}
