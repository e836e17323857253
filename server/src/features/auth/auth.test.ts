import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createApiClient, createTestUser } from '@tapak/dev/testing/test-user';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer({ config: { trustProxy: 1 } });
afterAll(() => server.stop());
const initialAccounts = await server.db.query('SELECT id FROM users');
const anonymous = createApiClient(server);
const NEW_PASSWORD = 'kopi tubruk pagi';

let official, secretary, villageId;
beforeEach(async () => {
  ({ official, secretary, villageId } = await createTestRegency(server));
});

function signIn({ employeeId, password }, overrides = {}) {
  return anonymous.post('/auth/login', { employeeId, password, ...overrides });
}

async function openSession(user) {
  const response = await signIn(user).expect(200);
  return createApiClient(server, response.body.token);
}

test('a new database has no account', () => {
  expect(initialAccounts).toEqual([]);
});

describe('signing in', () => {
  test.each([{ employeeId: ' KD-007 ' }, { email: 'Budi@Example.org ' }])(
    '%j ignores case and outer spaces',
    async (identifier) => {
      const [[field, value]] = Object.entries(identifier);
      const user = await createTestUser(server, 'official', villageId, {
        [field]: value.trim().toLowerCase(),
      });

      const response = await anonymous.post('/auth/login', {
        ...identifier,
        password: user.password,
      });

      expect(response.body.user).toMatchObject({ id: user.id, mustChangePassword: false });
    },
  );

  test('a wrong password and an unknown account get the same answer', async () => {
    const wrongPassword = await signIn(official, { password: 'wrong' }).expect(401);
    const unknownAccount = await signIn(official, { employeeId: 'nobody' }).expect(401);

    expect(wrongPassword.body.error.message).toBe('Incorrect credentials');
    expect(unknownAccount.body).toEqual(wrongPassword.body);
  });

  test.each([
    ['another letter case', (password) => password.toUpperCase()],
    ['a trailing space', (password) => `${password} `],
    ['its last character missing', (password) => password.slice(0, -1)],
  ])('a password with %s is refused', async (_name, alterPassword) => {
    await signIn(official, { password: alterPassword(official.password) }).expect(401);
  });

  test('"Account disabled" comes only after a correct password', async () => {
    await server.db.query('UPDATE postings SET access_ends_at = starts_at WHERE user_id = $1', [
      official.id,
    ]);

    await signIn(official, { password: 'wrong' }).expect(401);
    const response = await signIn(official).expect(403);

    expect(response.body.error.message).toBe('Account disabled');
  });

  test('passwords are stored as argon2id and tokens as digests', async () => {
    const [stored] = await server.db.query(
      `SELECT password_hash FROM users JOIN sessions ON user_id = id WHERE token_hash = sha256($1)`,
      [Buffer.from(official.token)],
    );

    expect(stored.passwordHash).toMatch(/^\$argon2id\$v=19\$m=19456,t=2,p=1\$/);
  });
});

describe('guessing', () => {
  const exhaustAttempts = () =>
    Promise.all(
      Array.from({ length: 8 }, () => signIn(official, { password: 'wrong' }).expect(401)),
    );

  test('a ninth attempt from one address is refused', async () => {
    await exhaustAttempts();

    const response = await signIn(official, { installId: 'new-install' }).expect(429);

    expect(Number(response.headers['retry-after'])).toBeGreaterThan(0);
  });

  test('the addresses of one IPv6 network share the limit', async () => {
    const sendGuess = (index) =>
      signIn(official, { password: 'wrong' }).set('X-Forwarded-For', `2001:db8::${index}`);
    for (let index = 1; index <= 8; index += 1) await sendGuess(index).expect(401);

    await sendGuess(9).expect(429);
  });

  test('the owner can sign in at once after a password reset', async () => {
    await exhaustAttempts();

    const reset = await secretary.post(`/people/${official.id}/reset-password`);

    await signIn(official, { password: reset.body.temporaryPassword }).expect(200);
  });

  test('a colleague at the same address can still sign in', async () => {
    await exhaustAttempts();

    await signIn(secretary).expect(200);
  });

  test('the owner can still sign in from another address', async () => {
    await exhaustAttempts();

    await signIn(official).set('X-Forwarded-For', '127.0.0.2').expect(200);
  });

  test('the owner can still sign in from their own phone at the same address', async () => {
    await signIn(official, { installId: 'own-phone' });
    await exhaustAttempts();

    await signIn(official, { installId: 'own-phone' }).expect(200);
  });
});

describe('sessions', () => {
  test('each sign-in gets a new 256-bit token', async () => {
    const first = await signIn(official);
    const second = await signIn(official);

    expect(second.body.token).not.toBe(first.body.token);
    expect(Buffer.from(second.body.token, 'base64url')).toHaveLength(32);
  });

  test('a token with one changed character is refused', async () => {
    const firstCharacter = official.token.startsWith('A') ? 'B' : 'A';

    await createApiClient(server, firstCharacter + official.token.slice(1))
      .get('/me')
      .expect(401);
  });

  test('signing in again ends the session that sent the request', async () => {
    const { employeeId, password } = official;

    await official.post('/auth/login', { employeeId, password }).expect(200);

    await official.get('/me').expect(401);
  });

  test('signing out ends that session only', async () => {
    const session = await openSession(official);

    await session.post('/auth/logout').expect(204);

    await session.get('/me').expect(401);
    await official.get('/me').expect(200);
  });

  test('a session ends after 30 idle days', async () => {
    const session = await openSession(official);

    server.setTime('2027-03-02 12:00');

    await session.get('/me').expect(401);
  });

  test('a session in use ends after 180 days', async () => {
    const session = await openSession(official);
    for (const date of ['02-26', '03-24', '04-20', '05-16', '06-12', '07-08', '07-29']) {
      server.setTime(`2027-${date} 12:00`);
      await session.get('/me').expect(200);
    }

    server.setTime('2027-07-30 12:00');

    await session.get('/me').expect(401);
  });
});

describe('changing the password', () => {
  const changePassword = (user, newPassword, currentPassword = official.password) =>
    user.post('/auth/password', { currentPassword, newPassword });

  test('replaces the old password', async () => {
    await changePassword(official, NEW_PASSWORD).expect(200);

    await signIn(official).expect(401);
    await signIn(official, { password: NEW_PASSWORD }).expect(200);
  });

  test('ends every other session', async () => {
    const otherSession = await openSession(official);

    await changePassword(official, NEW_PASSWORD);

    await official.get('/me').expect(200);
    await otherSession.get('/me').expect(401);
  });

  test('with a wrong current password is a 400, so the app keeps its session', async () => {
    const response = await changePassword(official, NEW_PASSWORD, 'wrong').expect(400);

    expect(response.body.error.fields).toMatchObject([{ field: 'currentPassword' }]);
  });

  test.each([
    ['pendek7', 'too_short'],
    ['12345678', 'common_password'],
    ['Bismillah123', 'common_password'],
    ['zzzzzzzzzzzzz', 'common_password'],
  ])('to %s is refused as %s', async (newPassword, code) => {
    const response = await changePassword(official, newPassword);

    expect(response.body.error.fields).toMatchObject([{ field: 'newPassword', code }]);
  });

  test.each(['sawahijo', '73920481', 'ꦠꦥꦏ꧀ 🌾 desa'])(
    'to %s is accepted, with no rule on its characters',
    async (newPassword) => {
      await changePassword(official, newPassword).expect(200);
    },
  );

  describe('a temporary password', () => {
    const createNewUser = () =>
      createTestUser(server, 'official', villageId, {
        passwordExpiresAt: new Date('2027-02-14T05:00Z'),
      });

    test('opens nothing until it is changed', async () => {
      const session = await openSession(await createNewUser());

      const refusal = await session.get('/schedule').expect(403);
      await changePassword(session, NEW_PASSWORD).expect(200);

      expect(refusal.body.error.code).toBe('password_change_required');
      await session.get('/schedule').expect(200);
    });

    test('expires', async () => {
      const user = await createNewUser();
      server.setTime('2027-02-14 12:00');

      const response = await signIn(user);

      expect(response.body.error.code).toBe('temporary_password_expired');
    });
  });
});
