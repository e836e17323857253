import { addDays, getLocalDate, getMonth } from '@tapak/core/time';
import { seedLargeRegency } from '@tapak/dev/testing/large-regency';
import { createServerProcess } from '@tapak/dev/testing/server-process';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createApiClient } from '@tapak/dev/testing/test-user';
import { extractText } from 'unpdf';
import { expect, onTestFinished, test } from 'vitest';
import { lockVillages } from '../../src/records/locks';

const VILLAGE_COUNT = 200;
const STAFF_COUNT = 2400;
const today = getLocalDate(Date.now(), 'Asia/Jakarta');

/** A regency that started two days ago and has had no tap and no close-out since. */
async function prepareRegency() {
  const fixture = await startTestServer();
  fixture.setTime(`${addDays(today, -3)} 12:00`);
  const regency = await fixture.transact((tx) =>
    seedLargeRegency(tx, { villageCount: VILLAGE_COUNT, staffCount: STAFF_COUNT }),
  );
  const servers = [
    await createServerProcess(fixture.databaseUrl),
    await createServerProcess(fixture.databaseUrl),
  ];
  onTestFinished(async () => {
    await Promise.all(servers.map((server) => server.stop('SIGKILL')));
    await fixture.stop();
  });
  const countClosedVillages = async () =>
    (await fixture.db.query('SELECT FROM close_out_progress WHERE ran_at IS NOT NULL')).length;
  return { fixture, servers, countClosedVillages, ...regency };
}

test('a close-out killed halfway is finished once by two servers', async () => {
  const { fixture, servers, villageIds, countClosedVillages } = await prepareRegency();
  // The lock keeps the close-out from finishing before the kill.
  await fixture.transact(async (tx) => {
    await lockVillages(tx, villageIds.slice(0, 1));
    await servers[0].start();
    await expect.poll(countClosedVillages).toBeGreaterThan(0);
    await servers[0].stop('SIGKILL');
  });
  expect(await countClosedVillages()).toBeLessThan(VILLAGE_COUNT);

  await Promise.all(servers.map((server) => server.start()));
  await expect.poll(countClosedVillages).toBe(VILLAGE_COUNT);

  const [counts] = await fixture.db.query(
    `SELECT (SELECT count(*) FROM daily_records WHERE status = 'absent' AND date < $1) AS absences,
       (SELECT count(*) FROM notifications WHERE date < $1) AS notices,
       (SELECT sum(absent_days) FROM village_month_totals)
         = (SELECT count(*) FROM daily_records WHERE status = 'absent') AS totals_agree`,
    [today],
  );
  expect(counts).toEqual({
    absences: 2 * STAFF_COUNT,
    notices: 2 * STAFF_COUNT,
    totalsAgree: true,
  });
});

test('an export killed halfway is finished and served by another server', async () => {
  const { fixture, servers, admin } = await prepareRegency();
  await fixture.advanceTo(`${today} 00:00`);
  const [first, second] = servers.map((server) => createApiClient(server, admin.token));
  const listRunningJobs = () => fixture.db.query(`SELECT FROM pgboss.job WHERE state = 'active'`);
  await servers[0].start();
  const { body } = await first.post('/exports', {
    month: getMonth(addDays(today, -1)),
    format: 'pdf',
  });
  await expect.poll(listRunningJobs).toHaveLength(1);
  await servers[0].stop('SIGKILL');
  expect(await listRunningJobs()).toHaveLength(1);

  await servers[1].start();
  const path = new URL(body.url, servers[1].url).pathname;
  await expect.poll(async () => (await second.get(path)).status, { interval: 500 }).toBe(200);

  const { text } = await extractText(new Uint8Array((await second.get(path)).body), {
    mergePages: true,
  });
  expect(new Set(text.toLowerCase().match(/sukamaju \d+/g)).size).toBe(VILLAGE_COUNT);
});
