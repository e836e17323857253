import { createLeave, fetchQueueIds, sendDecision } from '@tapak/dev/testing/applications';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createTestUser } from '@tapak/dev/testing/test-user';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

let regency, official, secretary, head, appointee;
beforeEach(async () => {
  regency = await createTestRegency(server);
  ({ official, secretary, head } = regency);
  appointee = await createTestUser(server, 'official', regency.villageId);
  server.setTime('2027-02-01 08:00');
});

function sendTerm(user, fields = {}) {
  return user.post('/acting-approvers', {
    villageId: regency.villageId,
    tier: 'secretary',
    userId: appointee.id,
    startDate: '2027-02-01',
    endDate: '2027-02-02',
    ...fields,
  });
}

describe('naming an acting Secretary', () => {
  test.each([
    ['secretary', 200],
    ['admin', 200],
    ['head', 403],
    ['official', 403],
    ['monitor', 403],
  ])('the %s gets %i', async (role, status) => {
    expect((await sendTerm(regency[role])).status).toBe(status);
  });

  test('an acting approver cannot name another', async () => {
    await sendTerm(secretary).expect(200);

    expect((await sendTerm(appointee, { userId: official.id })).status).toBe(403);
  });

  test('the appointee must be from the same village', async () => {
    const otherVillage = await createTestVillage(server, regency.subdistrictId);

    const response = await sendTerm(secretary, { userId: otherVillage.official.id });

    expect(response.body.error.fields).toMatchObject([{ code: 'not_village_staff' }]);
  });

  test('a term cannot start in the past', async () => {
    const response = await sendTerm(secretary, { startDate: '2027-01-31' });

    expect(response.body.error.fields).toMatchObject([{ code: 'date_in_past' }]);
  });

  test("one person's terms in a post cannot overlap", async () => {
    await sendTerm(secretary).expect(200);

    expect((await sendTerm(secretary)).body.error.code).toBe('acting_term_overlap');
  });
});

describe('an acting term', () => {
  test("shares the holder's queue", async () => {
    const { id } = await createLeave(official);

    await sendTerm(secretary).expect(200);

    expect(await fetchQueueIds(appointee)).toEqual([id]);
    expect(await fetchQueueIds(secretary)).toEqual([id]);
  });

  test.each([
    ['2027-02-01 23:59', 403],
    ['2027-02-02 00:00', 200],
    ['2027-02-02 23:59', 200],
    ['2027-02-03 00:00', 403],
  ])('of 2 February answers a queue request at %s with %i', async (time, status) => {
    await sendTerm(secretary, { startDate: '2027-02-02' }).expect(200);
    server.setTime(time);

    expect((await appointee.get('/approvals')).status).toBe(status);
  });

  test('can be ended at once', async () => {
    const term = (await sendTerm(secretary)).body;

    await secretary.post(`/acting-approvers/${term.id}/end`).expect(200);

    expect((await appointee.get('/approvals')).status).toBe(403);
  });

  test('gives no authority over the person who granted it', async () => {
    const colleague = await createTestUser(server, 'official', regency.villageId);
    await sendTerm(head, { tier: 'head', userId: colleague.id }).expect(200);
    await sendTerm(secretary, { userId: colleague.id }).expect(200);
    const { id } = await createLeave(head);

    expect((await sendDecision(colleague, id)).body.error.code).toBe('named_by_applicant');
  });

  test('makes one decision final where one person has both tiers', async () => {
    await sendTerm(head, { tier: 'head', userId: secretary.id }).expect(200);
    const { id } = await createLeave(official);

    const response = await sendDecision(secretary, id);

    expect(response.body.timeline.at(-1)).toMatchObject({ status: 'approved', note: 'both_tiers' });
  });
});
