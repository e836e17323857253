import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

// Every other table holds records. A new table fails this test until it is guarded or listed.
const TEMPORARY_TABLES = [
  'migrations',
  'sessions',
  'known_installs',
  'rate_limits',
  'media_thumbnails',
  'password_resets',
  'exports',
];
const recordTables = await server.db.query(
  `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)`,
  [TEMPORARY_TABLES],
);

test.each(recordTables)('the database refuses DELETE and TRUNCATE on $name', async ({ name }) => {
  await expect(server.db.query(`DELETE FROM ${name}`)).rejects.toThrow(
    `DELETE is not allowed on ${name}`,
  );
  await expect(server.db.query(`TRUNCATE ${name} CASCADE`)).rejects.toThrow(
    `TRUNCATE is not allowed on ${name}`,
  );
});

test.each(['taps', 'application_events', 'security_events', 'audit_entries'])(
  'the database refuses UPDATE on %s',
  async (name) => {
    await expect(server.db.query(`UPDATE ${name} SET id = id`)).rejects.toThrow(
      'UPDATE is not allowed',
    );
  },
);
