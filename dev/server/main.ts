import { openDatabase } from '@tapak/server/db/database';
import { createLogger } from '@tapak/server/log';
import { parseArgs } from 'node:util';
import { createDatabaseIfMissing, getDatabaseUrl, SetupError } from '../database/connection';
import { readDevMarker, truncateTables } from '../database/ownership';
import { listSampleLogins } from '../sample/logins';
import { createDataSet, resumeDataSet } from '../sample/data-set';
import { createAdjustableClock } from './clock';
import { createDevRouter } from './dev-routes';
import { createLocalServer } from './local-server';
import { createMailbox } from './mailbox';

const DEFAULT_PORT = 4000;

async function startDevServer(): Promise<void> {
  const { values: options } = parseArgs({
    options: { empty: { type: 'boolean' }, 'regency-code': { type: 'string' } },
  });
  const dataSet = options.empty ? 'empty' : 'sample';
  const port = Number(process.env.PORT || DEFAULT_PORT);
  const databaseUrl = getDatabaseUrl(options.empty ? 'tapak_dev_empty' : 'tapak_dev');
  await createDatabaseIfMissing(databaseUrl);

  const db = openDatabase(databaseUrl);
  const marker = await readDevMarker(db);
  if (marker && marker.dataSet !== dataSet) {
    throw new SetupError(
      `The database in DATABASE_URL holds the "${marker.dataSet}" data set, not "${dataSet}". Name a new database in DATABASE_URL.`,
    );
  }

  const clock = createAdjustableClock();
  const mailbox = createMailbox(clock);
  const server = await createLocalServer(
    { db, clock, mailer: mailbox, log: createLogger('warn') },
    { publicUrl: `http://127.0.0.1:${port}` },
  );
  const fillDatabase = (): Promise<void> =>
    createDataSet(server, clock, dataSet, options['regency-code']);
  if (dataSet === 'sample') console.log('Preparing the sample regency…');
  await (marker ? resumeDataSet(server, clock, marker) : fillDatabase());

  const resetData = (): Promise<void> => truncateTables(db).then(fillDatabase);
  const url = await server.listen(port, createDevRouter({ server, clock, mailbox, resetData }));
  await server.startBackgroundWork();

  console.log(`Tapak dev server: ${url}\nSample logins:`);
  for (const login of await listSampleLogins(db, clock.now())) {
    console.log(
      `  ${login.role.padEnd(10)} ${login.employeeId.padEnd(10)} ${login.password}  ${login.fullName}`,
    );
  }
}

startDevServer().catch((error: unknown) => {
  console.error(error instanceof SetupError ? error.message : error);
  process.exit(1);
});
