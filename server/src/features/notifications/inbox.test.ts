import { notificationPageSchema } from '@tapak/core/api/notifications';
import {
  approveAtBothTiers,
  createLeave,
  sendDecision,
  TEST_PDF,
} from '@tapak/dev/testing/applications';
import { fetchNotifications, seedNotifications } from '@tapak/dev/testing/notifications';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const ABSENCES = ['2027-02-01', '2027-02-02', '2027-02-03'].map((date) => ({
  kind: 'absence',
  date,
}));

describe('the list', () => {
  test("an approver's notification has the spec's fields", async () => {
    const { official, secretary } = await createTestRegency(server);
    const leave = await createLeave(official);

    const response = await secretary.get('/notifications').expect(200);

    expect(notificationPageSchema.parse(response.body).items).toMatchObject([
      {
        userId: secretary.id,
        title: 'New application',
        body: expect.stringContaining(official.fullName),
        leaveId: leave.id,
        read: false,
        at: '2027-01-31T05:00:00.000Z',
      },
    ]);
  });

  test('the applicant sees both approvals, newest first', async () => {
    const regency = await createTestRegency(server);
    const leave = await createLeave(regency.official);

    await approveAtBothTiers(regency, leave.id);

    expect(await fetchNotifications(regency.official)).toMatchObject([
      { title: 'Application approved' },
      { title: 'Approved by the Secretary' },
    ]);
  });

  test('no notification reveals the leave type, the reason or a comment', async () => {
    const { official, secretary } = await createTestRegency(server);
    const leave = await createLeave(official, { type: 'sick', reason: 'Dengue fever' }, [TEST_PDF]);
    await sendDecision(secretary, leave.id, 'rejected', 'No proof of dengue').expect(200);

    const notifications = [
      ...(await fetchNotifications(official)),
      ...(await fetchNotifications(secretary)),
    ];

    expect(notifications).toHaveLength(2);
    expect(JSON.stringify(notifications)).not.toMatch(/sick|dengue/i);
  });

  test("the text follows the request's language", async () => {
    const { official } = await createTestRegency(server);
    await seedNotifications(server, official, ABSENCES[0]);

    const response = await official.get('/notifications').set('Accept-Language', 'id');

    expect(response.body.items[0]).toMatchObject({
      title: 'Tercatat tanpa keterangan',
      body: expect.stringContaining('Senin, 1 Februari 2027'),
    });
  });

  test('the cursor continues after the previous page, also after an arrival', async () => {
    const { official } = await createTestRegency(server);
    await seedNotifications(server, official, ...ABSENCES);
    const firstPage = await official.get('/notifications?limit=2');
    await seedNotifications(server, official, { kind: 'absence', date: '2027-02-04' });

    const secondPage = await official.get(`/notifications?cursor=${firstPage.body.next}`);

    expect(secondPage.body).toMatchObject({ items: [{ event: ABSENCES[0] }], next: null });
  });
});

describe('marking as read', () => {
  test('one notification leaves the unread count', async () => {
    const { official } = await createTestRegency(server);
    await seedNotifications(server, official, ...ABSENCES);
    const [newest] = await fetchNotifications(official);

    await official.post(`/notifications/${newest.id}/read`).expect(200);

    const summary = await official.get('/notifications/summary');
    expect(summary.body).toEqual({
      unreadCount: 2,
      totalCount: 3,
      latest: { ...newest, read: true },
    });
  });

  test("another user's notification is not found", async () => {
    const { official, admin } = await createTestRegency(server);
    await seedNotifications(server, official, ABSENCES[0]);
    const [notification] = await fetchNotifications(official);

    await admin.post(`/notifications/${notification.id}/read`).expect(404);

    expect(await fetchNotifications(official)).toMatchObject([{ read: false }]);
  });

  test("read-all changes only the caller's notifications", async () => {
    const { official, head } = await createTestRegency(server);
    await seedNotifications(server, official, ...ABSENCES);
    await seedNotifications(server, head, ABSENCES[0]);

    const summary = await official.post('/notifications/read-all').expect(200);

    expect(summary.body.unreadCount).toBe(0);
    expect(await fetchNotifications(head)).toMatchObject([{ read: false }]);
  });

  test('read-all leaves a notification newer than throughId unread', async () => {
    const { official } = await createTestRegency(server);
    await seedNotifications(server, official, ...ABSENCES);
    const [, middle] = await fetchNotifications(official);

    await official.post('/notifications/read-all', { throughId: middle.id }).expect(200);

    expect(await fetchNotifications(official)).toMatchObject([
      { read: false },
      { read: true },
      { read: true },
    ]);
  });
});
