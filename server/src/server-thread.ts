// The production server, which `main.ts` starts.
import { once } from 'node:events';
import { parentPort, type MessagePort } from 'node:worker_threads';
import { createServer } from './app';
import { readSettings, SettingsError } from './config';
import { openDatabase } from './db/database';
import { migrateDatabase } from './db/migrate';
import { startListener } from './http/listener';
import { createLogger } from './log';
import { createSmtpMailer } from './smtp-mailer';

async function runServer(stopPort: MessagePort): Promise<void> {
  const settings = readSettings(process.env);
  const log = createLogger(settings.logLevel);
  const db = openDatabase(settings.databaseUrl, settings.databasePoolSize);
  await db.query('SELECT 1').catch((error: NodeJS.ErrnoException) => {
    throw new SettingsError(
      `DATABASE_URL must name a database that answers (${error.message || error.code})`,
    );
  });
  const migrations = await migrateDatabase(db);

  const server = await createServer({
    config: settings.config,
    db,
    clock: { now: () => new Date() },
    mailer: settings.smtp && createSmtpMailer(settings.smtp),
    log,
  });
  const stopListener = await startListener(server.app, settings);
  await server.startBackgroundWork();
  log.info({ host: settings.host, port: settings.port, migrations }, 'server started');

  await once(stopPort, 'message');
  await stopListener();
  await server.stop();
  await db.close();
  log.info('server stopped');
}

if (!parentPort) throw new Error('parentPort is null: start the server with main.js');

try {
  await runServer(parentPort);
} catch (error) {
  if (!(error instanceof SettingsError)) throw error;
  process.stderr.write(`Tapak cannot start:\n${error.message}\n`);
  process.exit(1);
}
