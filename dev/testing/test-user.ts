import type { Role } from '@tapak/core/rules/scope';
import { insertAccounts, type NewAccount } from '@tapak/server/records/accounts';
import { hashPassword } from '@tapak/server/records/passwords';
import { startSession } from '@tapak/server/records/sessions';
import { settleUsers } from '@tapak/server/records/settlement/settle';
import { randomUUID } from 'node:crypto';
import supertest, { type Test } from 'supertest';
import { seedFirstSignIns } from '../sample/builders';
import { SAMPLE_LOGINS, SAMPLE_PASSWORD } from '../sample/logins';
import type { TestServer } from './test-server';

export interface ApiClient {
  get(path: string): Test;
  /** Without `body`, add multipart parts with `.field()` and `.attach()`. */
  post(path: string, body?: object): Test;
  patch(path: string, body?: object): Test;
  put(path: string, body?: object): Test;
}

export interface TestUser extends ApiClient {
  id: string;
  employeeId: string;
  fullName: string;
  password: string;
  token: string;
}

const passwordHashPromise = hashPassword(SAMPLE_PASSWORD);

/** A client that is signed out unless `token` is given. */
export function createApiClient(server: Pick<TestServer, 'url'>, token?: string): ApiClient {
  const headers = token ? { Authorization: `Bearer ${token}` } : {};
  const agent = supertest(server.url);
  return {
    get: (path) => agent.get(path).set(headers),
    post: (path, body) => agent.post(path).set(headers).send(body),
    patch: (path, body) => agent.patch(path).set(headers).send(body),
    put: (path, body) => agent.put(path).set(headers).send(body),
  };
}

/** A signed-in user whose account is entered now, so that their absences begin tomorrow. */
export async function createTestUser(
  server: TestServer,
  role: Role,
  regionId: string,
  overrides: Partial<NewAccount> = {},
): Promise<TestUser> {
  const id = randomUUID();
  const account: NewAccount = {
    ...SAMPLE_LOGINS[role],
    id,
    role,
    regionId,
    employeeId: `${role}-${id.slice(0, 8)}`,
    passwordHash: await passwordHashPromise,
    ...overrides,
  };
  const token = await server.transact(async (tx) => {
    await insertAccounts(tx, [account]);
    await seedFirstSignIns(tx, [id]);
    await tx.query(`UPDATE users SET language = 'en' WHERE id = $1`, [id]);
    await settleUsers(tx, [id]);
    return startSession(tx, id);
  });
  // A test may move the clock by more than a session's idle limit.
  await server.db.query(
    `UPDATE sessions SET last_used_at = created_at + interval '150 days' WHERE user_id = $1`,
    [id],
  );
  const { employeeId, fullName } = account;
  return {
    ...createApiClient(server, token),
    id,
    employeeId,
    fullName,
    password: SAMPLE_PASSWORD,
    token,
  };
}
