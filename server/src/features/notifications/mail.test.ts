import {
  createOfficialWithEmail,
  fetchNotifications,
  listMailTo,
  seedNotifications,
} from '@tapak/dev/testing/notifications';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, beforeEach, expect, test } from 'vitest';
import { sendNotifications } from '../../records/notifications';

const server = await startTestServer();
afterAll(() => server.stop());

const ABSENCE = { kind: 'absence', date: '2027-02-01' };

let official;
beforeEach(async () => {
  const { villageId } = await createTestRegency(server);
  official = await createOfficialWithEmail(server, villageId);
});

test("a notification is mailed in the recipient's stored language", async () => {
  await official.patch('/me', { language: 'id' }).expect(200);

  await server.advanceTo('2027-02-02 00:01');

  expect(listMailTo(server, official.email)).toMatchObject([
    {
      subject: 'Tercatat tanpa keterangan',
      text: expect.stringContaining('Senin, 1 Februari 2027'),
    },
  ]);
});

test('a close-out that catches up three nights sends one mail', async () => {
  await server.advanceTo('2027-02-04 00:01');

  expect(listMailTo(server, official.email)).toMatchObject([
    { subject: '3 new notifications', text: expect.stringMatching(/Monday.*Tuesday.*Wednesday/s) },
  ]);
});

test('with the toggle off, the inbox fills and no mail is sent', async () => {
  await official.patch('/me', { notificationsEnabled: false }).expect(200);
  await seedNotifications(server, official, ABSENCE);

  await server.runPendingWork();

  expect(await fetchNotifications(official)).toHaveLength(1);
  expect(listMailTo(server, official.email)).toEqual([]);
});

test('queued mail is dropped once its recipient is deactivated', async () => {
  await seedNotifications(server, official, ABSENCE);
  await server.db.query('UPDATE postings SET access_ends_at = starts_at WHERE user_id = $1', [
    official.id,
  ]);

  await server.runPendingWork();

  expect(listMailTo(server, official.email)).toEqual([]);
});

test('a rolled-back transaction leaves no notification and no mail', async () => {
  const transaction = server.transact(async (tx) => {
    await sendNotifications(tx, [{ ...ABSENCE, userId: official.id }]);
    throw new Error('rollback');
  });
  await expect(transaction).rejects.toThrow('rollback');

  await server.runPendingWork();

  expect(await fetchNotifications(official)).toEqual([]);
  expect(listMailTo(server, official.email)).toEqual([]);
});
