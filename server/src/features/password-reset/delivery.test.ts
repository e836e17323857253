import { createOfficialWithEmail, seedNotifications } from '@tapak/dev/testing/notifications';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createApiClient } from '@tapak/dev/testing/test-user';
import { expect, onTestFinished, test } from 'vitest';
import { NOTIFICATION_MAIL_JOB } from '../../records/mail-job';

const POLL_OPTIONS = { timeout: 30_000 };

test('a server with no SMTP setting reports that it cannot mail a code', async () => {
  const server = await startTestServer({ mailer: null });
  onTestFinished(() => server.stop());

  await createApiClient(server).get('/auth/password-reset').expect(200, { available: false });
});

test('a reset code is sent while a backlog of notification mail is blocked', async () => {
  const subjects = [];
  let unblockMail;
  const mailUnblocked = new Promise((resolve) => (unblockMail = resolve));
  const server = await startTestServer({
    mailer: {
      async sendMail({ subject }) {
        subjects.push(subject);
        await mailUnblocked;
      },
    },
  });
  onTestFinished(() => {
    unblockMail();
    return server.stop();
  });
  const { villageId } = await createTestRegency(server);
  const official = await createOfficialWithEmail(server, villageId);
  for (let index = 0; index < 20; index += 1) {
    await seedNotifications(server, official, { kind: 'absence', date: '2027-02-01' });
  }
  await server.startBackgroundWork();
  await expect.poll(() => subjects, POLL_OPTIONS).toHaveLength(NOTIFICATION_MAIL_JOB.concurrency);

  await createApiClient(server).post('/auth/password-reset/code', { identifier: official.email });

  await expect.poll(() => subjects, POLL_OPTIONS).toContain('Your Tapak password reset code');
});
