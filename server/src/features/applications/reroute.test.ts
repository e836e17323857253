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
import { countUndecidedApplications } from './undecided';

const server = await startTestServer();
afterAll(() => server.stop());

let regency, official, secretary, head, admin, colleague, leave;
beforeEach(async () => {
  regency = await createTestRegency(server);
  ({ official, secretary, head, admin } = regency);
  colleague = await createTestUser(server, 'official', regency.villageId);
  server.setTime('2027-02-01 08:00');
  leave = await createLeave(official, {}, [TEST_PDF]);
});

function deactivateUser(user, body = {}) {
  return admin.post(`/admin/users/${user.id}/deactivate`, body).expect(200);
}

function updateUser(user, change) {
  return admin.patch(`/admin/users/${user.id}`, change).expect(200);
}

function createActingTerm(tier, startDate, endDate = startDate) {
  const term = { villageId: regency.villageId, userId: colleague.id, tier, startDate, endDate };
  return admin.post('/acting-approvers', term).expect(200);
}

describe("a vacancy in the Secretary's post", () => {
  test('sends a waiting application to the Head, and the timeline says why', async () => {
    await deactivateUser(secretary);

    const { timeline } = await fetchApplication(official, leave.id);
    expect(timeline.at(-1)).toMatchObject({ status: 'pending_head', note: 'secretary_vacant' });
  });

  test('sends a new application to the Head', async () => {
    await deactivateUser(secretary);

    expect((await createLeave(colleague)).status).toBe('pending_head');
  });

  test('that begins on a later date is followed by the periodic task', async () => {
    await deactivateUser(secretary, { lastDay: '2027-02-02' });
    expect(await fetchQueueIds(head)).toEqual([]);

    await server.advanceTo('2027-02-03 08:00');

    expect(await fetchQueueIds(head)).toEqual([leave.id]);
  });

  test('leaves the queue with an acting Secretary until the term ends', async () => {
    await createActingTerm('secretary', '2027-02-01');
    await deactivateUser(secretary);
    expect(await fetchQueueIds(colleague)).toEqual([leave.id]);

    await server.advanceTo('2027-02-02 00:00');

    expect(await fetchQueueIds(head)).toEqual([leave.id]);
  });

  test("blocks the Head's own application", async () => {
    await deactivateUser(secretary);

    expect(await createLeave(head)).toMatchObject({ status: 'pending_secretary', blocked: true });
  });
});

describe('a vacancy in both posts', () => {
  beforeEach(async () => {
    await deactivateUser(head);
    await deactivateUser(secretary);
  });

  test('asks the Administrator once', async () => {
    await server.advanceTo('2027-02-01 09:00');
    await server.advanceTo('2027-02-02 09:00');

    expect(await listNotificationKinds(server, admin)).toEqual(['approver_needed']);
  });

  test('lists the application for the Administrator', async () => {
    const response = await admin.get('/admin/blocked-applications');

    expect(response.body.items).toMatchObject([{ id: leave.id, status: 'pending_head' }]);
  });

  test('notifies an acting Head when the term begins', async () => {
    await createActingTerm('head', '2027-02-03');

    await server.advanceTo('2027-02-03 00:00');

    expect(await listNotificationKinds(server, colleague)).toEqual(['application_waiting']);
  });

  test('asks again after an acting term ends with no decision', async () => {
    await createActingTerm('head', '2027-02-01');

    await server.advanceTo('2027-02-02 00:00');

    expect(await listNotificationKinds(server, admin)).toEqual([
      'approver_needed',
      'approver_needed',
    ]);
  });

  test('ends when a new Head is appointed', async () => {
    await updateUser(colleague, { role: 'head' });

    expect((await sendDecision(colleague, leave.id)).body.status).toBe('approved');
  });
});

describe("a change of the applicant's role", () => {
  test('to Secretary sends the application to the Head', async () => {
    await createActingTerm('secretary', '2027-02-01');
    await updateUser(secretary, { role: 'official' });

    await updateUser(official, { role: 'secretary' });

    expect(await fetchQueueIds(head)).toEqual([leave.id]);
  });

  test('to Head returns the application to the Secretary for the final decision', async () => {
    await sendDecision(secretary, leave.id).expect(200);
    await deactivateUser(head);

    await updateUser(official, { role: 'head' });

    expect((await sendDecision(secretary, leave.id)).body.status).toBe('approved');
  });
});

describe("the applicant's transfer", () => {
  let newVillage;
  beforeEach(async () => {
    newVillage = await createTestVillage(server, regency.subdistrictId);
  });

  test('moves a waiting application to the new village', async () => {
    await updateUser(official, { villageId: newVillage.villageId, effectiveFrom: '2027-02-01' });

    expect(await fetchQueueIds(secretary)).toEqual([]);
    expect(await fetchQueueIds(newVillage.secretary)).toEqual([leave.id]);
  });

  test('lets the new Secretary open the attachment', async () => {
    await updateUser(official, { villageId: newVillage.villageId, effectiveFrom: '2027-02-01' });

    const response = await newVillage.secretary.get(`/media/${leave.attachmentKeys[0]}`);

    expect(response.status).toBe(200);
  });

  test('hides the attachment from the old Secretary', async () => {
    await updateUser(official, { villageId: newVillage.villageId, effectiveFrom: '2027-02-01' });

    const response = await regency.secretary.get(`/media/${leave.attachmentKeys[0]}`);

    expect(response.status).toBe(404);
  });

  test('lets the new Head end approved leave early', async () => {
    await approveAtBothTiers(regency, leave.id);

    await updateUser(official, { villageId: newVillage.villageId, effectiveFrom: '2027-02-01' });

    expect((await fetchApplication(newVillage.head, leave.id)).canEnd).toBe(true);
  });

  describe('from 1 March', () => {
    beforeEach(async () => {
      await updateUser(official, { villageId: newVillage.villageId, effectiveFrom: '2027-03-01' });
      await server.advanceTo('2027-03-01 00:00');
    });

    test('is followed by the periodic task', async () => {
      expect(await fetchQueueIds(newVillage.secretary)).toEqual([leave.id]);
    });

    test("keeps the application undecided for the old village's February", async () => {
      expect(await countUndecidedApplications(server.db, regency.villageId, '2027-02')).toBe(1);
    });
  });
});
