// Vitest's global setup. Copying a database is several times faster than migrating one.
import { openDatabase } from '@tapak/server/db/database';
import { createLogger } from '@tapak/server/log';
import { createTemporaryDatabase, dropDatabase } from '../database/connection';
import { createAdjustableClock } from '../server/clock';
import { createLocalServer } from '../server/local-server';

/** Creates the database that `startTestServer` copies, and returns the function that drops it. */
export default async function createTemplateDatabase(): Promise<() => Promise<void>> {
  const databaseUrl = await createTemporaryDatabase();
  // A server's first start applies the migrations and installs the job queues.
  const server = await createLocalServer({
    db: openDatabase(databaseUrl),
    clock: createAdjustableClock(),
    mailer: null,
    log: createLogger('error'),
  });
  await server.stop();
  process.env.TEMPLATE_DATABASE_URL = databaseUrl;
  return () => dropDatabase(databaseUrl);
}
