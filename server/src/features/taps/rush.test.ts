import { fetchDay, sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { lockVillages } from '../../records/locks';

const DATE = '2027-02-01';
const server = await startTestServer();
afterAll(() => server.stop());

async function createVillages(villageCount) {
  const { subdistrictId } = await createTestRegency(server);
  const villages = [];
  for (let index = 0; index < villageCount; index += 1) {
    villages.push(await createTestVillage(server, subdistrictId));
  }
  server.setTime(`${DATE} 08:05`);
  return villages;
}

async function countLockWaiters() {
  const rows = await server.db.query(
    `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
  );
  return rows.length;
}

test('simultaneous taps from several villages are each judged on their own', async () => {
  const distancesM = [10, 250, 20, 300, 30, 40, 350, 50];
  const villages = await createVillages(distancesM.length);

  const responses = await Promise.all(
    villages.map(({ official }, index) =>
      sendTap(server, official, 'in', { distanceM: distancesM[index] }),
    ),
  );

  const days = await Promise.all(villages.map(({ official }) => fetchDay(official, DATE)));
  const expectedStatuses = distancesM.map((distanceM) => (distanceM < 100 ? 200 : 422));
  expect(responses.map((response) => response.status)).toEqual(expectedStatuses);
  expect(days.map((day) => day?.inTap?.id)).toEqual(responses.map((response) => response.body.id));
});

test("taps that wait for one village's lock do not block another village's", async () => {
  const [lockedVillage, otherVillage] = await createVillages(2);
  const { villageId, head, secretary, official } = lockedVillage;

  const waitingTaps = await server.transact(async (tx) => {
    await lockVillages(tx, [villageId]);
    const taps = [head, secretary, official].map(async (user) => sendTap(server, user, 'in'));
    await expect.poll(countLockWaiters, { timeout: 20_000 }).toBe(taps.length);
    await sendTap(server, otherVillage.official, 'in').expect(200);
    return taps;
  });

  const responses = await Promise.all(waitingTaps);
  expect(responses.map((response) => response.status)).toEqual([200, 200, 200]);
});
