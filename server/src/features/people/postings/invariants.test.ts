import { addDays } from '@tapak/core/time';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createTestUser } from '@tapak/dev/testing/test-user';
import fc from 'fast-check';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, villageId, subdistrictId } = await createTestRegency(server);
const sibling = await createTestVillage(server, subdistrictId);

const requestArbitrary = fc.record({
  elapsedDays: fc.constantFrom(0, 0, 1, 3),
  dateOffset: fc.option(fc.integer({ min: -4, max: 5 })),
  action: fc.constantFrom(
    'patch',
    'patch',
    'patch',
    'deactivate',
    'reactivate',
    'withdraw-changes',
  ),
  change: fc.constantFrom(
    {},
    { position: 'Staf Desa' },
    { role: 'head' },
    { role: 'official', villageId },
    { role: 'official', villageId: sibling.villageId },
    { role: 'monitor', subdistrictId },
  ),
});

function sendRequest(userId, today, { action, change, dateOffset }) {
  const date = dateOffset === null ? undefined : addDays(today, dateOffset);
  return action === 'patch'
    ? admin.patch(`/admin/users/${userId}`, { ...change, effectiveFrom: date })
    : admin.post(`/admin/users/${userId}/${action}`, { ...change, lastDay: date });
}

function listInconsistentDates(userId) {
  return server.db.query(
    `SELECT instant FROM generate_series('2027-01-31 05:30Z'::timestamptz, '2027-03-15', '1 day') AS instant
     WHERE (SELECT count(*) FROM postings_at(instant) WHERE user_id = $1) <> 1
       OR (SELECT count(*) FROM postings
           WHERE user_id = $1 AND daterange(start_date, end_date + 1) @> instant::date) > 1`,
    [userId],
  );
}

test('after any requests, each instant has one posting and each date at most one', async () => {
  const property = fc.asyncProperty(
    fc.array(requestArbitrary, { minLength: 10, maxLength: 10 }),
    async (requests) => {
      let today = '2027-01-31';
      server.setTime(`${today} 12:00`);
      const user = await createTestUser(server, 'official', villageId);

      for (const request of requests) {
        today = addDays(today, request.elapsedDays);
        server.setTime(`${today} 12:00`);
        const response = await sendRequest(user.id, today, request);

        expect([200, 400, 409]).toContain(response.status);
        expect(await listInconsistentDates(user.id)).toEqual([]);
      }
    },
  );
  await fc.assert(property, { seed: 2027, numRuns: 20 });
});
