import { securityEventSchema } from '@tapak/core/api/review';
import { sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

function sendMockAttempt(user, time) {
  server.setTime(time);
  return sendTap(server, user, 'in', { selfie: null, fields: { mocked: true } });
}

async function fetchEvents(user, query = {}) {
  const response = await user.get('/security-events').query(query).expect(200);
  return response.body.items.map((item) => securityEventSchema.parse(item));
}

async function createMockAttempt(role = 'official') {
  const regency = await createTestRegency(server);
  await sendMockAttempt(regency[role], '2027-02-01 06:30');
  const [event] = await fetchEvents(regency.admin);
  return { ...regency, eventId: event.id };
}

function sendCheck(user, eventId) {
  return user.post(`/security-events/${eventId}/check`, { note: 'The app has been removed' });
}

test.each(['secretary', 'head', 'monitor', 'admin'])(
  'the %s sees a refused attempt',
  async (role) => {
    const regency = await createMockAttempt();

    expect(await fetchEvents(regency[role])).toMatchObject([
      { userId: regency.official.id, kind: 'mock', mocked: true, review: null },
    ]);
  },
);

test("another village's attempt does not exist for a Head", async () => {
  const { subdistrictId, eventId } = await createMockAttempt();
  const { head } = await createTestVillage(server, subdistrictId);

  expect(await fetchEvents(head)).toEqual([]);
  await sendCheck(head, eventId).expect(404);
});

test("an attempt belongs to the office's month, though UTC is still in January", async () => {
  const { head } = await createMockAttempt();

  expect(await fetchEvents(head, { month: '2027-01' })).toHaveLength(0);
  expect(await fetchEvents(head, { month: '2027-02' })).toHaveLength(1);
});

test('the cursor continues from newest to oldest', async () => {
  const { head, official, eventId } = await createMockAttempt();
  await sendMockAttempt(official, '2027-02-01 07:00');

  const firstPage = await head.get('/security-events?limit=1');

  expect(await fetchEvents(head, { cursor: firstPage.body.next })).toMatchObject([{ id: eventId }]);
});

test('attempts are grouped by person', async () => {
  const { head, official, eventId } = await createMockAttempt();
  await sendMockAttempt(official, '2027-02-01 07:00');
  await sendCheck(head, eventId);

  const response = await head.get('/review/mock-attempts?month=2027-02').expect(200);

  expect(response.body.items).toMatchObject([
    { userId: official.id, attemptCount: 2, uncheckedCount: 1 },
  ]);
});

test('a check stores the reviewer and the note', async () => {
  const { secretary, monitor, eventId } = await createMockAttempt();

  await sendCheck(secretary, eventId).expect(200);

  expect(await fetchEvents(monitor)).toMatchObject([
    { review: { reviewerName: secretary.fullName, note: 'The app has been removed' } },
  ]);
});

test('a second check gets a conflict', async () => {
  const { secretary, head, eventId } = await createMockAttempt();
  await sendCheck(secretary, eventId);

  await sendCheck(head, eventId).expect(409);
});

test('nobody checks their own attempt', async () => {
  const { head, eventId } = await createMockAttempt('head');

  const response = await sendCheck(head, eventId).expect(403);

  expect(response.body.error.code).toBe('own_review');
});

test('a Monitor cannot check an attempt', async () => {
  const { monitor, eventId } = await createMockAttempt();

  await sendCheck(monitor, eventId).expect(403);
});
