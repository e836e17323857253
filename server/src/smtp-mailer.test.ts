import { createLeave, sendDecision } from '@tapak/dev/testing/applications';
import { createOfficialWithEmail, seedNotifications } from '@tapak/dev/testing/notifications';
import { createTestSmtpServer, REJECTED_DOMAIN } from '@tapak/dev/testing/smtp-server';
import { createEmptyRegency, createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createApiClient } from '@tapak/dev/testing/test-user';
import { afterAll, afterEach, beforeEach, describe, expect, test } from 'vitest';
import { createLogger } from './log';
import { createSmtpMailer } from './smtp-mailer';

const smtpServer = await createTestSmtpServer();
const server = await startTestServer({
  mailer: createSmtpMailer({ url: smtpServer.url, from: 'tapak@kabupaten.test' }),
  log: createLogger('silent'),
});
afterEach(() => smtpServer.stop());
afterAll(() => server.stop());

const ABSENCE = { kind: 'absence', date: '2027-02-01' };

let regency;
let official;
beforeEach(async () => {
  regency = await createTestRegency(server);
  official = await createOfficialWithEmail(server, regency.villageId);
});

function listReceivedSources(email) {
  return smtpServer.messages
    .filter((message) => message.recipients.includes(email))
    .map((message) => message.source);
}

async function fetchMailStatus(admin) {
  const response = await admin.get('/admin/status').expect(200);
  return response.body.mail;
}

test('a decision is mailed through a real SMTP server', async () => {
  await smtpServer.start();
  const leave = await createLeave(official);

  await sendDecision(regency.secretary, leave.id).expect(200);
  await server.runPendingWork();

  const [source] = listReceivedSources(official.email);
  expect(source).toContain('From: Tapak <tapak@kabupaten.test>');
  expect(source).toContain('Subject: Approved by the Secretary');
});

test('a decision made during an SMTP outage succeeds, and is mailed once afterwards', async () => {
  const leave = await createLeave(official);
  await sendDecision(regency.secretary, leave.id).expect(200);
  await server.runPendingWork();

  await smtpServer.start();
  await server.runPendingWork();
  await server.runPendingWork();

  expect(listReceivedSources(official.email)).toHaveLength(1);
});

test('a reset code that an SMTP outage delayed is valid from its delivery', async () => {
  const visitor = createApiClient(server);
  const identifier = official.email;
  await visitor.post('/auth/password-reset/code', { identifier }).expect(204);
  await server.runPendingWork();

  await smtpServer.start();
  await server.advanceTo('2027-01-31 12:12');

  const [code] = listReceivedSources(official.email)[0].match(/^\d{8}$/m);
  await visitor
    .post('/auth/password-reset', { identifier, code, newPassword: 'kopi pagi di balai' })
    .expect(204);
});

test('mail to a rejected address is not retried', async () => {
  await smtpServer.start();
  const recipient = await createOfficialWithEmail(server, regency.villageId, REJECTED_DOMAIN);
  await seedNotifications(server, recipient, ABSENCE);

  await server.runPendingWork();

  const jobs = await server.db.query(`SELECT state FROM pgboss.job WHERE data->>'userId' = $1`, [
    recipient.id,
  ]);
  expect(jobs).toEqual([{ state: 'cancelled' }]);
});

describe('the failing-mail count', () => {
  beforeEach(async () => {
    await seedNotifications(server, official, ABSENCE);
    await server.runPendingWork();
  });

  test('includes mail that waits for a retry', async () => {
    expect(await fetchMailStatus(regency.admin)).toEqual({
      configured: true,
      failingCount: 1,
      oldestFailingAt: expect.any(String),
    });
  });

  test("excludes another regency's mail", async () => {
    const { admin } = await createEmptyRegency(server);

    expect(await fetchMailStatus(admin)).toMatchObject({ failingCount: 0 });
  });

  test('returns to 0 after delivery', async () => {
    await smtpServer.start();

    await server.runPendingWork();

    expect(await fetchMailStatus(regency.admin)).toMatchObject({
      failingCount: 0,
      oldestFailingAt: null,
    });
  });

  test('includes mail to a rejected address', async () => {
    await smtpServer.start();
    const recipient = await createOfficialWithEmail(server, regency.villageId, REJECTED_DOMAIN);
    await seedNotifications(server, recipient, ABSENCE);

    await server.runPendingWork();

    expect(await fetchMailStatus(regency.admin)).toMatchObject({ failingCount: 1 });
  });
});
