import { createUniqueCopy } from '@tapak/dev/sample/selfies';
import { seedLargeRegency } from '@tapak/dev/testing/large-regency';
import { startPostgresCluster } from '@tapak/dev/testing/postgres-cluster';
import { createServerProcess } from '@tapak/dev/testing/server-process';
import { sendTap, TEST_JPEG } from '@tapak/dev/testing/taps';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createApiClient } from '@tapak/dev/testing/test-user';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, expect, test } from 'vitest';
import { verifyChains } from '../../src/features/verify/service';
import { computeSha256 } from '../../src/records/digest';

const KILL_COUNT = 20;
const CLIENT_COUNT = 12;
const MAX_ATTEMPT_COUNT = 1000;

const cluster = await startPostgresCluster();
const fixture = await startTestServer({ clusterUrl: cluster.url });
const { staff } = await fixture.transact((tx) =>
  seedLargeRegency(tx, { villageCount: 1000, staffCount: 12_000 }),
);
const servers = [
  await createServerProcess(fixture.databaseUrl),
  await createServerProcess(fixture.databaseUrl),
];
await Promise.all(servers.map((server) => server.start()));

afterAll(async () => {
  await Promise.all(servers.map((server) => server.stop('SIGKILL')));
  await fixture.stop().finally(cluster.remove);
});

/** Retries with the same clientId on alternate servers, as the app does after a failure. */
async function sendUntilAcknowledged(account) {
  const options = { selfie: createUniqueCopy(TEST_JPEG), fields: { clientId: account.id } };
  for (let attempt = 0; attempt < MAX_ATTEMPT_COUNT; attempt += 1) {
    const server = servers[(account.id.charCodeAt(0) + attempt) % servers.length];
    const response = await sendTap(
      fixture,
      createApiClient(server, account.token),
      'in',
      options,
    ).catch(() => null);
    if (response?.ok)
      return { id: response.body.id, sha256: computeSha256(options.selfie).toString('hex') };
    if (response) expect(response.status).toBe(503);
    await sleep(50);
  }
  throw new Error(`The tap of user ${account.id} failed ${MAX_ATTEMPT_COUNT} times`);
}

async function injectFaults(acknowledged) {
  for (let index = 0; index < KILL_COUNT; index += 1) {
    // Each fault must strike while taps are being accepted.
    const previousCount = acknowledged.length;
    await expect.poll(() => acknowledged.length).toBeGreaterThan(previousCount + CLIENT_COUNT);
    const server = servers[index % servers.length];
    if (index === KILL_COUNT / 2) await cluster.crash().then(cluster.start);
    await server.stop('SIGKILL');
    await server.start();
  }
}

test('every acknowledged tap survives 20 killed servers and a PostgreSQL crash, exactly once', async () => {
  const acknowledged = [];
  const accounts = staff.values();
  let isInjecting = true;
  async function runClient() {
    for (const account of accounts) {
      if (!isInjecting) return;
      acknowledged.push(await sendUntilAcknowledged(account));
      await sleep(100);
    }
  }

  await Promise.all([
    injectFaults(acknowledged).finally(() => (isInjecting = false)),
    ...Array.from({ length: CLIENT_COUNT }, runClient),
  ]);

  const stored = await fixture.db.query(
    `SELECT t.id, encode(sha256(m.bytes), 'hex') AS sha256
     FROM taps t FULL JOIN media_contents m ON m.key = t.selfie_key ORDER BY t.id`,
  );
  expect(stored).toEqual(acknowledged.sort((first, second) => (first.id < second.id ? -1 : 1)));
  expect(await verifyChains(fixture.db)).toMatchObject({
    recordCount: stored.length,
    differences: [],
  });
});

test('a server answers 503 while PostgreSQL is down, and recovers by itself', async () => {
  const client = createApiClient(servers[0], staff[0].token);

  await cluster.crash();
  const responses = await Promise.all([client.get('/health'), client.get('/schedule')]).finally(
    cluster.start,
  );

  expect(responses.map((response) => response.status)).toEqual([503, 503]);
  await client.get('/schedule').expect(200);
});
