import { toInstant, type TimeZone } from '@tapak/core/time';
import {
  runTransaction,
  type Mailer,
  type ServerConfig,
  type ServerContext,
  type Transaction,
} from '@tapak/server/context';
import { openDatabase, type Database } from '@tapak/server/db/database';
import { createLogger } from '@tapak/server/log';
import { createTemporaryCopy, createTemporaryDatabase, dropDatabase } from '../database/connection';
import { createAdjustableClock } from '../server/clock';
import { createDevRouter } from '../server/dev-routes';
import { createLocalServer } from '../server/local-server';
import { createMailbox, type Mailbox } from '../server/mailbox';

export interface TestServer {
  url: string;
  databaseUrl: string;
  context: ServerContext;
  db: Database;
  mailbox: Mailbox;
  /** Freezes the clock at `YYYY-MM-DD HH:mm` or `YYYY-MM-DD HH:mm:ss`, in WIB by default. */
  setTime(localTime: string, timezone?: TimeZone): void;
  /** Runs the close-out, the other periodic tasks and every queued job. Nothing runs by itself. */
  runPendingWork(): Promise<void>;
  /** `setTime`, then `runPendingWork`. */
  advanceTo(localTime: string, timezone?: TimeZone): Promise<void>;
  /** Makes jobs and periodic tasks run by themselves, as in production. */
  startBackgroundWork(): Promise<void>;
  transact<Result>(work: (tx: Transaction) => Promise<Result>): Promise<Result>;
  stop(): Promise<void>;
}

export interface TestServerOptions {
  config?: Partial<ServerConfig>;
  /** Replaces `mailbox`. Null is a server with no SMTP setting. */
  mailer?: Mailer | null;
  log?: ServerContext['log'];
  /** A database on the PostgreSQL server to use, instead of the one in `DATABASE_URL`. */
  clusterUrl?: string;
}

// Several test files run at once within PostgreSQL's default of 100 connections.
const TEST_POOL_SIZE = 8;

/** `npm run test:server` sets TEMPLATE_DATABASE_URL in template-database.ts. */
function createTestDatabase(clusterUrl?: string): Promise<string> {
  const templateUrl = process.env.TEMPLATE_DATABASE_URL;
  return templateUrl && !clusterUrl
    ? createTemporaryCopy(templateUrl)
    : createTemporaryDatabase(clusterUrl);
}

/** The real server on a free loopback port, with a database of its own and a frozen clock. */
export async function startTestServer(options: TestServerOptions = {}): Promise<TestServer> {
  const databaseUrl = await createTestDatabase(options.clusterUrl);
  const db = openDatabase(databaseUrl, TEST_POOL_SIZE);
  const clock = createAdjustableClock();
  const mailbox = createMailbox(clock);
  const { mailer = mailbox, log = createLogger('error') } = options;
  const server = await createLocalServer({ db, clock, mailer, log }, options.config);
  const url = await server.listen(0, createDevRouter({ server, clock, mailbox }));

  function setTime(localTime: string, timezone: TimeZone = 'Asia/Jakarta'): void {
    const seconds = Number(localTime.slice(17));
    clock.setTime(
      toInstant(localTime.slice(0, 10), localTime.slice(11, 16), timezone) + seconds * 1000,
      true,
    );
  }

  return {
    url,
    databaseUrl,
    db,
    mailbox,
    setTime,
    context: server.context,
    runPendingWork: server.runPendingWork,
    startBackgroundWork: server.startBackgroundWork,
    advanceTo(localTime, timezone) {
      setTime(localTime, timezone);
      return server.runPendingWork();
    },
    transact: (work) => runTransaction(server.context, work),
    async stop() {
      await server.stop();
      await dropDatabase(databaseUrl);
    },
  };
}
