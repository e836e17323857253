import {
  approveAtBothTiers,
  createLeave,
  fetchApplication,
  fetchQueueIds,
  listNotificationKinds,
  sendDecision,
  TEST_PDF,
} from '@tapak/dev/testing/applications';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createTestUser } from '@tapak/dev/testing/test-user';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { lockVillages } from '../../records/locks';
import { findInconsistentApplicationIds } from '../verify/application-check';

const server = await startTestServer();
afterAll(() => server.stop());

let regency, official, secretary, head, leave;
beforeEach(async () => {
  regency = await createTestRegency(server);
  ({ official, secretary, head } = regency);
  leave = await createLeave(official, {}, [TEST_PDF]);
});

/** Holds the village's lock until every request waits for it. */
async function sendConcurrently(requests) {
  const listWaitingSessions = () =>
    server.db.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
  let responses;
  await server.transact(async (tx) => {
    await lockVillages(tx, [regency.villageId]);
    responses = Promise.all(requests);
    await expect.poll(listWaitingSessions, { timeout: 10_000 }).toHaveLength(requests.length);
  });
  return responses;
}

describe('two-tier approval', () => {
  test('submitting notifies the Secretary only', async () => {
    expect(await listNotificationKinds(server, secretary)).toEqual(['application_waiting']);
    expect(await listNotificationKinds(server, head)).toEqual([]);
    expect(await listNotificationKinds(server, official)).toEqual([]);
  });

  test("a decision marks the approver's notification as read", async () => {
    await sendDecision(secretary, leave.id).expect(200);

    expect((await secretary.get('/notifications')).body.items).toMatchObject([{ read: true }]);
    expect((await head.get('/notifications')).body.items).toMatchObject([{ read: false }]);
  });

  test("a later decision leaves the applicant's notifications unread", async () => {
    await approveAtBothTiers(regency, leave.id);

    expect((await official.get('/notifications/summary')).body.unreadCount).toBe(2);
  });

  test("the Secretary's approval moves it to the Head's queue", async () => {
    await sendDecision(secretary, leave.id).expect(200);

    expect(await fetchQueueIds(secretary)).toEqual([]);
    expect(await fetchQueueIds(head)).toEqual([leave.id]);
  });

  test('each approval notifies the applicant', async () => {
    await approveAtBothTiers(regency, leave.id);

    expect(await listNotificationKinds(server, official)).toEqual([
      'application_first_approved',
      'application_approved',
    ]);
  });

  test('the Head cannot decide before the Secretary', async () => {
    expect((await sendDecision(head, leave.id)).body.error.code).toBe('awaiting_secretary');
  });

  test('a queue lists the oldest application first', async () => {
    const later = await createLeave(official, { startDate: '2027-02-02', endDate: '2027-02-02' });

    expect(await fetchQueueIds(secretary)).toEqual([leave.id, later.id]);
  });

  test.each([undefined, '', '   '])(
    'a rejection with the comment %j is refused',
    async (comment) => {
      const response = await sendDecision(secretary, leave.id, 'rejected', comment);

      expect(response.body.error.fields).toMatchObject([{ field: 'comment', code: 'required' }]);
    },
  );

  test('a rejection is recorded with its comment', async () => {
    const response = await sendDecision(secretary, leave.id, 'rejected', 'Audit week');

    expect(response.body).toMatchObject({
      status: 'rejected',
      approvals: [{ tier: 'secretary', approverId: secretary.id, comment: 'Audit week' }],
    });
  });

  test("the Secretary's application goes straight to the Head", async () => {
    expect((await createLeave(secretary)).status).toBe('pending_head');
  });

  test("the Secretary's approval of the Head's application is final", async () => {
    const { id } = await createLeave(head);

    expect((await sendDecision(secretary, id)).body.status).toBe('approved');
  });

  test.each(['official', 'secretary', 'head'])(
    'the %s cannot decide their own application',
    async (role) => {
      const { id } = await createLeave(regency[role], {
        startDate: '2027-03-01',
        endDate: '2027-03-01',
      });

      expect((await sendDecision(regency[role], id)).status).toBe(403);
    },
  );

  test.each(['monitor', 'admin'])('the %s decides no application', async (role) => {
    expect((await sendDecision(regency[role], leave.id)).status).toBe(403);
  });
});

describe('cancelling', () => {
  test('only the applicant can cancel', async () => {
    expect((await head.post(`/leave/${leave.id}/cancel`)).status).toBe(403);
  });

  test('approved leave cannot be cancelled', async () => {
    await approveAtBothTiers(regency, leave.id);

    expect((await official.post(`/leave/${leave.id}/cancel`)).body.error.code).toBe('conflict');
  });

  test.each(['secretary', 'head'])(
    "of the %s's approval and a concurrent cancel, exactly one succeeds",
    async (tier) => {
      if (tier === 'head') await sendDecision(secretary, leave.id).expect(200);

      const responses = await sendConcurrently([
        sendDecision(regency[tier], leave.id),
        official.post(`/leave/${leave.id}/cancel`),
      ]);

      const outcomes = responses.map(({ body }) => body.error?.code ?? 'success');
      expect(outcomes.sort()).toEqual(['conflict', 'success']);
    },
  );
});

describe('scope', () => {
  test('a Monitor sees no reason, comment or attachment', async () => {
    await sendDecision(secretary, leave.id, 'approved', 'Get well soon');

    expect(await fetchApplication(regency.monitor, leave.id)).toMatchObject({
      status: 'pending_head',
      reason: null,
      attachmentKeys: [],
      attachments: [],
      approvals: [{ comment: null }],
      timeline: [{ comment: null }, { comment: null }],
    });
  });

  test.each([
    ['official', 200],
    ['secretary', 200],
    ['head', 200],
    ['admin', 200],
    ['monitor', 404],
  ])('the %s gets %i for the attachment', async (role, status) => {
    expect((await regency[role].get(`/media/${leave.attachmentKeys[0]}`)).status).toBe(status);
  });

  test.each([
    ['head', 200],
    ['admin', 200],
    ['monitor', 403],
    ['official', 404],
  ])("the %s gets %i for the village's list", async (role, status) => {
    expect((await regency[role].get(`/leave?villageId=${regency.villageId}`)).status).toBe(status);
  });

  test('a colleague gets 404', async () => {
    const colleague = await createTestUser(server, 'official', regency.villageId);

    expect((await colleague.get(`/leave/${leave.id}`)).status).toBe(404);
  });

  test("another village's Secretary gets 404", async () => {
    const otherVillage = await createTestVillage(server, regency.subdistrictId);

    expect((await sendDecision(otherVillage.secretary, leave.id)).status).toBe(404);
  });
});

describe('comparison with the chained events', () => {
  test('an application changed through the API is consistent', async () => {
    await approveAtBothTiers(regency, leave.id);
    await head.post(`/leave/${leave.id}/end`, { resumesOn: '2027-02-09' }).expect(200);

    expect(await findInconsistentApplicationIds(server.db)).not.toContain(leave.id);
  });

  test.each([
    ['status', () => 'approved'],
    ['resumes_on', () => '2027-02-09'],
    ['village_id', () => regency.subdistrictId],
  ])('a direct update of %s is found', async (column, getValue) => {
    await server.db.query(`UPDATE applications SET ${column} = $2 WHERE id = $1`, [
      leave.id,
      getValue(),
    ]);

    expect(await findInconsistentApplicationIds(server.db)).toContain(leave.id);
  });
});

test('the notification of an early end names the first day back at work', async () => {
  await approveAtBothTiers(regency, leave.id);

  await head.post(`/leave/${leave.id}/end`, { resumesOn: '2027-02-09' }).expect(200);

  const inbox = await official.get('/notifications').set('Accept-Language', 'id');
  expect(inbox.body.items[0].body).toContain('Mulai Selasa, 9 Februari 2027');
});
