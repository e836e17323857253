import type { Request } from 'express';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { ApiError } from '../api-error';
import type { ServerContext } from '../context';
import type { Database } from '../db/database';
import { computeSha256 } from '../records/digest';
import { getClientAddress } from './client-address';

/** At most `maxCount` uses of one key in `windowSeconds`, counted across all servers. */
export interface RateLimit {
  name: string;
  maxCount: number;
  windowSeconds: number;
}

function createLimiter(db: Database, limit: RateLimit): RateLimiterPostgres {
  return new RateLimiterPostgres({
    storeClient: db.pool,
    storeType: 'pool',
    tableName: 'rate_limits',
    tableCreated: true,
    clearExpiredByTimeout: false,
    keyPrefix: limit.name,
    points: limit.maxCount,
    duration: limit.windowSeconds,
  });
}

// Hashing bounds the key's length and keeps addresses and account names out of the table.
function hashKey(key: string): string {
  return computeSha256(key).toString('base64url');
}

/** Counts one use of `key`, and throws `too_many_requests` once the limit is exceeded. */
export async function consumeRateLimit(db: Database, limit: RateLimit, key: string): Promise<void> {
  try {
    await createLimiter(db, limit).consume(hashKey(key));
  } catch (error) {
    if (!(error instanceof RateLimiterRes)) throw error;
    const retryAfterSeconds = Math.max(1, Math.ceil(error.msBeforeNext / 1000));
    throw new ApiError('too_many_requests', { retryAfterSeconds });
  }
}

export async function resetRateLimit(db: Database, limit: RateLimit, key: string): Promise<void> {
  await createLimiter(db, limit).delete(hashKey(key));
}

function limitRequest({ db, config }: ServerContext, key: string): Promise<void> {
  const limit = { name: 'request', maxCount: config.requestsPerMinute, windowSeconds: 60 };
  return consumeRateLimit(db, limit, key);
}

export function limitUserRequest(context: ServerContext, userId: string): Promise<void> {
  return limitRequest(context, `user ${userId}`);
}

export function limitAnonymousRequest(context: ServerContext, request: Request): Promise<void> {
  return limitRequest(context, `address ${getClientAddress(request)}`);
}

export async function deleteExpiredRateLimits({ db }: ServerContext): Promise<void> {
  // rate-limiter-flexible reads the system clock, not the server's injected one.
  await db.query('DELETE FROM rate_limits WHERE expire < $1', [Date.now()]);
}
