import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createApiClient } from '@tapak/dev/testing/test-user';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { createLogger } from '../log';

const REQUESTS_PER_MINUTE = 20;
const logLines = [];
const log = createLogger('info', { write: (line) => logLines.push(line) });
const server = await startTestServer({
  log,
  config: { requestsPerMinute: REQUESTS_PER_MINUTE, minAppVersion: '1.9.0' },
});
afterAll(() => server.stop());

let official, head;
beforeEach(async () => {
  ({ official, head } = await createTestRegency(server));
});

describe('limits', () => {
  test('a user past the request limit is refused, and a colleague is not', async () => {
    await Promise.all(
      Array.from({ length: REQUESTS_PER_MINUTE }, () => official.get('/me').expect(200)),
    );

    await official.get('/me').expect(429);
    await head.get('/me').expect(200);
  });

  test('an oversized JSON body is refused with the limit', async () => {
    const response = await official.patch('/me', { pushToken: 'x'.repeat(300_000) }).expect(413);

    expect(response.body.error.message).toBe('The request is larger than 256 KB.');
  });

  test.each([
    ['1.8.9', 426],
    ['1.9.0', 200],
    ['1.10.0', 200],
  ])('app version %s gets status %i', async (version, expectedStatus) => {
    await official.get('/me').set('X-App-Version', version).expect(expectedStatus);
  });
});

describe('errors', () => {
  test('malformed JSON is a 400', async () => {
    const response = await official.patch('/me').type('json').send('{"language":').expect(400);

    expect(response.body.error.code).toBe('malformed_request');
  });

  test.each(['/unknown', '/media/%E0%A4%A', '/media/not-an-id'])(
    '%s is a JSON 404',
    async (path) => {
      const response = await official.get(path).expect(404);

      expect(response.body.error.code).toBe('not_found');
    },
  );

  test('the message follows Accept-Language', async () => {
    const response = await official.get('/unknown').set('Accept-Language', 'id-ID,en;q=0.5');

    expect(response.body.error.message).toBe('Data tidak ditemukan.');
  });
});

test('every response has the security headers', async () => {
  const { headers } = await official.get('/me');

  expect(headers).toMatchObject({
    'strict-transport-security': expect.stringContaining('max-age=31536000'),
    'content-security-policy': expect.stringContaining("default-src 'none';script-src 'self';"),
    'x-content-type-options': 'nosniff',
    'cache-control': 'no-store',
  });
});

describe('the log', () => {
  test('has the request id and no credentials or query values', async () => {
    const { employeeId, password, token } = official;
    await createApiClient(server).post('/auth/login', { employeeId, password });
    const { headers } = await official.get(`/history?month=2027-02&userId=${head.id}`);

    await expect.poll(() => logLines.join('')).toContain(headers['x-request-id']);
    for (const secret of [employeeId, password, token, head.id])
      expect(logLines.join('')).not.toContain(secret);
  });

  test("leaves out a database error's message, which quotes input", async () => {
    await server.db.query('SELECT $1::uuid', ['Siti']).catch((err) => log.error({ err }, 'failed'));

    expect(logLines.at(-1)).toContain('22P02');
    expect(logLines.at(-1)).not.toContain('Siti');
  });
});
