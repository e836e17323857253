import {
  createOfficialWithEmail,
  listMailTo,
  receiveResetCode,
} from '@tapak/dev/testing/notifications';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createApiClient } from '@tapak/dev/testing/test-user';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const visitor = createApiClient(server);
const NEW_PASSWORD = 'kopi pagi di balai';

let regency;
let official;
beforeEach(async () => {
  regency = await createTestRegency(server);
  official = await createOfficialWithEmail(server, regency.villageId);
});

function requestCode(identifier) {
  return visitor.post('/auth/password-reset/code', { identifier });
}

async function obtainCode() {
  await requestCode(official.email).expect(204);
  return receiveResetCode(server, official.email);
}

function sendReset(code, overrides = {}) {
  return visitor.post('/auth/password-reset', {
    identifier: official.email,
    code,
    newPassword: NEW_PASSWORD,
    ...overrides,
  });
}

function getWrongCode(code) {
  return code === '00000000' ? '11111111' : '00000000';
}

function sendWrongCodes(code, count) {
  return Promise.all(Array.from({ length: count }, () => sendReset(getWrongCode(code))));
}

async function expectCodeRefused(code) {
  const response = await sendReset(code).expect(400);
  expect(response.body.error.fields).toMatchObject([{ field: 'code', code: 'invalid_reset_code' }]);
}

function deactivateOfficial() {
  return server.db.query('UPDATE postings SET access_ends_at = starts_at WHERE user_id = $1', [
    official.id,
  ]);
}

describe('a reset', () => {
  test('replaces the password', async () => {
    await sendReset(await obtainCode()).expect(204);

    const { email, password: oldPassword } = official;
    await visitor.post('/auth/login', { email, password: NEW_PASSWORD }).expect(200);
    await visitor.post('/auth/login', { email, password: oldPassword }).expect(401);
  });

  test('ends existing sessions', async () => {
    await sendReset(await obtainCode()).expect(204);

    await official.get('/me').expect(401);
  });

  test('is recorded in the audit trail', async () => {
    await sendReset(await obtainCode()).expect(204);

    const entries = await server.db.query(
      'SELECT action, actor_id FROM audit_entries WHERE entity_id = $1',
      [official.id],
    );
    expect(entries).toEqual([{ action: 'reset_password', actorId: official.id }]);
  });

  test('accepts an employee ID in any letter case, and a code with spaces', async () => {
    const code = await obtainCode();
    const identifier = ` ${official.employeeId.toUpperCase()} `;

    await sendReset(` ${code.slice(0, 4)} ${code.slice(4)}\n`, { identifier }).expect(204);
  });

  test('refuses a common password and keeps the code valid', async () => {
    const code = await obtainCode();

    await sendReset(code, { newPassword: 'password123' }).expect(400);

    await sendReset(code).expect(204);
  });
});

describe('a code', () => {
  test('is stored only as a hash', async () => {
    const code = await obtainCode();

    const rows = await server.db.query('SELECT * FROM password_resets WHERE user_id = $1', [
      official.id,
    ]);

    expect(rows).toMatchObject([{ codeHash: expect.stringMatching(/^\$argon2id\$/) }]);
    expect(JSON.stringify(rows)).not.toContain(code);
  });

  test('works once, even for concurrent requests', async () => {
    const code = await obtainCode();

    const responses = await Promise.all([sendReset(code), sendReset(code), sendReset(code)]);

    expect(responses.map((response) => response.status).sort()).toEqual([204, 400, 400]);
  });

  test.each([
    ['12:09:59', 204],
    ['12:10:00', 400],
  ])('that was sent at 12:00 and is used at %s gets status %i', async (time, expectedStatus) => {
    const code = await obtainCode();

    server.setTime(`2027-01-31 ${time}`);

    await sendReset(code).expect(expectedStatus);
  });

  test.each([
    [4, 204],
    [5, 400],
  ])(
    'that is used after %i wrong attempts gets status %i',
    async (attemptCount, expectedStatus) => {
      const code = await obtainCode();

      await sendWrongCodes(code, attemptCount);

      await sendReset(code).expect(expectedStatus);
    },
  );

  test("does not reset another user's password", async () => {
    const code = await obtainCode();

    await sendReset(code, { identifier: regency.head.employeeId }).expect(400);
  });

  test('is invalidated by a newer code', async () => {
    const firstCode = await obtainCode();

    await obtainCode();

    await expectCodeRefused(firstCode);
  });

  test('is invalidated by a password change', async () => {
    const code = await obtainCode();

    await official
      .post('/auth/password', {
        currentPassword: official.password,
        newPassword: 'teh sore di teras',
      })
      .expect(200);

    await expectCodeRefused(code);
  });

  test('is invalidated by a change of address', async () => {
    const code = await obtainCode();

    await server.db.query(`UPDATE users SET email = 'new-' || email WHERE id = $1`, [official.id]);

    await sendReset(code, { identifier: official.employeeId }).expect(400);
  });

  test('is invalidated by deactivation', async () => {
    const code = await obtainCode();

    await deactivateOfficial();

    await expectCodeRefused(code);
  });

  test('is not mailed to a deactivated user', async () => {
    await deactivateOfficial();

    await requestCode(official.email).expect(204);
    await server.runPendingWork();

    expect(listMailTo(server, official.email)).toEqual([]);
  });
});

describe('account enumeration', () => {
  test.each([
    ['an account with an address', () => official.employeeId],
    ['an account without an address', () => regency.head.employeeId],
    ['an unknown identifier', () => 'unknown-employee'],
  ])('%s gets three codes and then a rate limit', async (_name, getIdentifier) => {
    const identifier = getIdentifier();

    for (let index = 0; index < 3; index += 1) await requestCode(identifier).expect(204);

    await requestCode(identifier.toUpperCase()).expect(429);
  });

  test('a wrong code and an unknown identifier get the same response', async () => {
    const wrongCode = getWrongCode(await obtainCode());

    const knownResponse = await sendReset(wrongCode);

    await sendReset(wrongCode, { identifier: 'nobody@desa.test' }).expect(
      knownResponse.status,
      knownResponse.body,
    );
  });
});
