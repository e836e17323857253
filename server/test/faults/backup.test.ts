import { createTemporaryDatabase, dropDatabase } from '@tapak/dev/database/connection';
import { runPostgresProgram } from '@tapak/dev/testing/postgres-cluster';
import { computeTableDigests } from '@tapak/dev/testing/table-digests';
import { seedAttendance } from '@tapak/dev/testing/taps';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import { afterAll, expect, test } from 'vitest';
import { openDatabase } from '../../src/db/database';
import { migrateDatabase } from '../../src/db/migrate';
import { verifyChains } from '../../src/features/verify/service';

const original = await startTestServer();
const { official, admin, regencyId } = await createTestRegency(original);
await seedAttendance(original, official, '2027-02-28');
await admin
  .post('/admin/holidays', { regionId: regencyId, date: '2027-02-10', name: 'Hari Jadi' })
  .expect(200);
await original.advanceTo('2027-03-01 08:00');

const backupDirectory = mkdtempSync(`${tmpdir()}/tapak-backup-`);
const restoredUrl = await createTemporaryDatabase();
await runPostgresProgram('pg_dump', [
  '--format=directory',
  '--compress=1',
  `--file=${backupDirectory}`,
  original.databaseUrl,
]);
await runPostgresProgram('pg_restore', [
  '--no-owner',
  '--exit-on-error',
  `--dbname=${restoredUrl}`,
  backupDirectory,
]);
const restored = openDatabase(restoredUrl);

afterAll(async () => {
  rmSync(backupDirectory, { recursive: true });
  await restored.close();
  await dropDatabase(restoredUrl);
  await original.stop();
});

test('a restored backup has the same rows', async () => {
  expect(await computeTableDigests(restored)).toEqual(await computeTableDigests(original.db));
});

test('a restored backup passes verification', async () => {
  expect(await verifyChains(restored)).toMatchObject({ recordCount: 41, differences: [] });
});

test('a restored backup needs no migration', async () => {
  expect(await migrateDatabase(restored)).toEqual([]);
});

test('a restored backup still refuses deletion', async () => {
  await expect(restored.query('DELETE FROM taps')).rejects.toThrow('not allowed');
});
