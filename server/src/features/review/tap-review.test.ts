import { tapEvidenceSchema } from '@tapak/core/api/review';
import { fetchDay, fetchHistory, seedAttendance, sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { randomUUID } from 'node:crypto';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function createFlaggedTap(role = 'official', fields = {}) {
  const regency = await createTestRegency(server);
  server.setTime('2027-02-01 08:00');
  const response = await sendTap(server, regency[role], 'in', {
    fields: { rooted: true, ...fields },
  }).expect(200);
  return { ...regency, tapId: response.body.id };
}

async function createClosedDay() {
  const regency = await createTestRegency(server);
  await seedAttendance(server, regency.official, '2027-02-01');
  await server.advanceTo('2027-02-02 07:00');
  const day = await fetchDay(regency.official, '2027-02-01');
  return { ...regency, tapId: day.inTap.id, outTapId: day.outTap.id };
}

function sendReview(user, tapId, action, note = 'Another face') {
  return user.post(`/taps/${tapId}/reviews`, { action, note });
}

async function fetchEvidence(user, tapId) {
  const response = await user.get(`/review/taps/${tapId}`).expect(200);
  return tapEvidenceSchema.parse(response.body);
}

async function fetchQueue(user, query = {}) {
  const response = await user
    .get('/review/flagged-taps')
    .query({ month: '2027-02', uncheckedOnly: true, ...query })
    .expect(200);
  return response.body;
}

describe('flagged taps', () => {
  test('a checked tap leaves the queue', async () => {
    const { secretary, tapId } = await createFlaggedTap();
    expect((await fetchQueue(secretary)).items).toMatchObject([{ tap: { id: tapId } }]);

    await sendReview(secretary, tapId, 'checked').expect(200);

    expect((await fetchQueue(secretary)).items).toEqual([]);
  });

  test('a flag raised after the check returns the tap to the queue', async () => {
    const deviceId = randomUUID();
    const { head, secretary, tapId } = await createFlaggedTap('official', { deviceId });
    await sendReview(head, tapId, 'checked').expect(200);

    await sendTap(server, secretary, 'in', { fields: { deviceId } });

    expect((await fetchEvidence(head, tapId)).needsCheck).toBe(true);
  });

  test('the cursor continues from newest to oldest', async () => {
    const { head, tapId } = await createFlaggedTap();
    server.setTime('2027-02-01 08:05');
    await sendTap(server, head, 'in', { fields: { emulator: true } });

    const firstPage = await fetchQueue(head, { limit: 1 });

    expect(await fetchQueue(head, { cursor: firstPage.next })).toMatchObject({
      items: [{ tap: { id: tapId } }],
      next: null,
    });
  });

  test('a note of spaces is refused', async () => {
    const { head, tapId } = await createFlaggedTap();

    await sendReview(head, tapId, 'checked', '   ').expect(400);
  });

  test("a review is a link in the village's chain", async () => {
    const { head, villageId, tapId } = await createFlaggedTap();

    const response = await sendReview(head, tapId, 'checked');

    const links = await server.db.query(
      'SELECT region_id, record_table FROM chain_links WHERE record_id = $1',
      [response.body.id],
    );
    expect(links).toEqual([{ regionId: villageId, recordTable: 'tap_reviews' }]);
  });
});

describe('selfies', () => {
  test("a village's day lists each person's in-tap and out-tap", async () => {
    const { monitor, villageId, tapId, outTapId } = await createClosedDay();

    const response = await monitor.get('/review/selfies').query({ villageId, date: '2027-02-01' });

    expect(response.body.taps.map((item) => item.tap.id)).toEqual([tapId, outTapId]);
  });

  test("a tap from a shared phone comes with the other person's tap", async () => {
    const deviceId = randomUUID();
    const { head, secretary, tapId } = await createFlaggedTap('official', { deviceId });
    await sendTap(server, secretary, 'in', { fields: { deviceId } });

    const { sharedDeviceTaps } = await fetchEvidence(head, tapId);

    expect(sharedDeviceTaps).toMatchObject([{ userId: secretary.id }]);
  });

  test("a shared phone reveals nobody outside the reviewer's scope", async () => {
    const deviceId = randomUUID();
    const { head, subdistrictId, tapId } = await createFlaggedTap('official', { deviceId });
    const otherVillage = await createTestVillage(server, subdistrictId);
    await sendTap(server, otherVillage.official, 'in', { fields: { deviceId } }).expect(200);

    expect(await fetchEvidence(head, tapId)).toMatchObject({
      tap: { flags: ['rooted', 'shared_device'] },
      sharedDeviceTaps: [],
    });
  });
});

describe('disallowing', () => {
  test('a disallowed in-tap makes the day absent in the recap', async () => {
    const { head, official, tapId } = await createClosedDay();

    await sendReview(head, tapId, 'disallowed').expect(200);

    expect((await fetchHistory(official)).recap).toMatchObject({ absentDays: 1, deductionPct: 2 });
  });

  test('a disallowed out-tap stays visible with its reason, and the day is judged without it', async () => {
    const { admin, official, outTapId } = await createClosedDay();

    await sendReview(admin, outTapId, 'disallowed').expect(200);

    expect(await fetchDay(official, '2027-02-01')).toMatchObject({
      status: 'early',
      outTap: { disallowedReason: 'Another face' },
    });
  });

  test('restoring the tap restores the day', async () => {
    const { head, official, tapId } = await createClosedDay();
    const expectedDay = await fetchDay(official, '2027-02-01');
    await sendReview(head, tapId, 'disallowed').expect(200);

    await sendReview(head, tapId, 'restored').expect(200);

    expect(await fetchDay(official, '2027-02-01')).toEqual(expectedDay);
  });

  test('the person is told of both decisions', async () => {
    const { head, official, tapId } = await createClosedDay();
    await sendReview(head, tapId, 'disallowed');
    await sendReview(head, tapId, 'restored');

    const response = await official.get('/notifications').expect(200);

    expect(response.body.items.map((item) => item.event.kind)).toEqual([
      'tap_restored',
      'tap_disallowed',
    ]);
  });

  test('of two simultaneous decisions, the second gets a conflict', async () => {
    const { head, admin, tapId } = await createClosedDay();

    const responses = await Promise.all(
      [head, admin].map((user) => sendReview(user, tapId, 'disallowed')),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });

  test('a final month refuses it', async () => {
    const { head, villageId, tapId } = await createClosedDay();
    await server.advanceTo('2027-03-01 08:00');
    await head.post('/reports/finalise', { villageId, month: '2027-02' }).expect(200);

    const response = await sendReview(head, tapId, 'disallowed').expect(409);

    expect(response.body.error.code).toBe('month_final');
  });
});

describe('who may review', () => {
  test.each([
    ['monitor', []],
    ['secretary', ['checked']],
    ['head', ['checked', 'disallowed']],
    ['admin', ['checked', 'disallowed']],
  ])('the %s is offered %j', async (role, expectedActions) => {
    const regency = await createFlaggedTap();

    const { allowedActions } = await fetchEvidence(regency[role], regency.tapId);

    expect(allowedActions).toEqual(expectedActions);
  });

  test('a Secretary cannot disallow', async () => {
    const { secretary, tapId } = await createFlaggedTap();

    await sendReview(secretary, tapId, 'disallowed').expect(403);
  });

  test('a Head cannot restore their own tap', async () => {
    const { head, admin, tapId } = await createFlaggedTap('head');
    await sendReview(admin, tapId, 'disallowed').expect(200);

    const response = await sendReview(head, tapId, 'restored').expect(403);

    expect(response.body.error.code).toBe('own_review');
  });

  test('an acting Head cannot restore the tap of the Head who named them', async () => {
    const { head, official, admin, villageId, tapId } = await createFlaggedTap('head');
    await sendReview(admin, tapId, 'disallowed').expect(200);
    const dates = { startDate: '2027-02-01', endDate: '2027-02-05' };
    await head
      .post('/acting-approvers', { villageId, tier: 'head', userId: official.id, ...dates })
      .expect(200);

    await sendReview(official, tapId, 'restored').expect(403);
  });

  test("another village's tap does not exist for a Head", async () => {
    const { subdistrictId, tapId } = await createFlaggedTap();
    const { head } = await createTestVillage(server, subdistrictId);

    await head.get(`/review/taps/${tapId}`).expect(404);
    await sendReview(head, tapId, 'disallowed').expect(404);
  });

  test("after a transfer, only the new village's Head can disallow the month's taps", async () => {
    const { admin, head, official, subdistrictId, tapId } = await createClosedDay();
    const newVillage = await createTestVillage(server, subdistrictId);
    await admin
      .patch(`/admin/users/${official.id}`, {
        villageId: newVillage.villageId,
        effectiveFrom: '2027-02-02',
      })
      .expect(200);

    await sendReview(head, tapId, 'disallowed').expect(403);
    await sendReview(newVillage.head, tapId, 'disallowed').expect(200);
  });
});
