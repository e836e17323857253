import { randomBytes } from 'node:crypto';
import { existsSync } from 'node:fs';
import { userInfo } from 'node:os';
import pg from 'pg';

/** A problem with the developer's PostgreSQL. Its message ends with the fix. */
export class SetupError extends Error {}

// Debian and Homebrew accept the system user on their socket without a password.
const SOCKET_DIRECTORIES = ['/var/run/postgresql', '/tmp'];
const UNKNOWN_DATABASE = '3D000';
const EXAMPLE_SETTING = 'export DATABASE_URL=postgres://USER:PASSWORD@127.0.0.1:5432/tapak_dev';

/** `DATABASE_URL`, or else the database `defaultName` on the local server. */
export function getDatabaseUrl(defaultName: string): string {
  const { DATABASE_URL } = process.env;
  if (DATABASE_URL && !URL.canParse(DATABASE_URL)) {
    throw new SetupError(`DATABASE_URL is not a valid URL. Its form is:\n  ${EXAMPLE_SETTING}`);
  }
  if (DATABASE_URL) return DATABASE_URL;

  const socketDirectory = SOCKET_DIRECTORIES.find((path) => existsSync(`${path}/.s.PGSQL.5432`));
  const url = `postgres://${encodeURIComponent(userInfo().username)}@127.0.0.1/${defaultName}`;
  return socketDirectory ? `${url}?host=${socketDirectory}` : url;
}

function replaceDatabaseName(url: string, name: string): string {
  const result = new URL(url);
  result.pathname = `/${name}`;
  return result.href;
}

function describeFix(
  error: Error & { code?: string },
  { user, host, port }: pg.Client,
): string | null {
  if (error.code === '28P01' || /password/i.test(error.message)) {
    return `PostgreSQL refused the password of role "${user}", or has no such role. Pass a role and its password:\n  ${EXAMPLE_SETTING}\nTo create the role:\n  sudo -u postgres createuser --createdb --pwprompt ${user}`;
  }
  if (error.code === '28000' && error.message.includes('does not exist')) {
    return `PostgreSQL has no role "${user}". Create it:\n  sudo -u postgres createuser --createdb ${user}`;
  }
  if (error.code === '28000') {
    return `PostgreSQL refused role "${user}": ${error.message}. Pass a role that may connect:\n  ${EXAMPLE_SETTING}`;
  }
  if (error.code === '42501') {
    return `Role "${user}" may not create databases. Allow it:\n  sudo -u postgres psql -c 'ALTER ROLE "${user}" CREATEDB'`;
  }
  if (error instanceof pg.DatabaseError) return null;
  return `No PostgreSQL server answers at ${host}:${port}. Start it:\n  sudo service postgresql start    (macOS: brew services start postgresql)\nor name another:\n  ${EXAMPLE_SETTING}`;
}

async function runStatement(url: string, sql: string): Promise<void> {
  const client = new pg.Client({ connectionString: url, connectionTimeoutMillis: 5000 });
  try {
    await client.connect();
    await client.query(sql);
  } catch (error) {
    const fix = error instanceof Error && describeFix(error, client);
    throw fix ? new SetupError(fix) : error;
  } finally {
    await client.end();
  }
}

function getQuotedName(url: string): string {
  return pg.escapeIdentifier(new pg.Client({ connectionString: url }).database ?? '');
}

export async function createDatabaseIfMissing(url: string): Promise<void> {
  try {
    await runStatement(url, 'SELECT 1');
  } catch (error) {
    if (!(error instanceof pg.DatabaseError && error.code === UNKNOWN_DATABASE)) throw error;
    await runStatement(
      replaceDatabaseName(url, 'postgres'),
      `CREATE DATABASE ${getQuotedName(url)} TEMPLATE template0 ENCODING 'UTF8'`,
    );
  }
}

export async function dropDatabase(url: string): Promise<void> {
  await runStatement(
    replaceDatabaseName(url, 'postgres'),
    `DROP DATABASE IF EXISTS ${getQuotedName(url)} WITH (FORCE)`,
  );
}

function createTemporaryUrl(clusterUrl: string): string {
  return replaceDatabaseName(clusterUrl, `tapak_test_${randomBytes(6).toString('hex')}`);
}

/** Creates a database with a random name beside the one in `clusterUrl`, and returns its URL. */
export async function createTemporaryDatabase(
  clusterUrl = getDatabaseUrl('postgres'),
): Promise<string> {
  const url = createTemporaryUrl(clusterUrl);
  await createDatabaseIfMissing(url);
  return url;
}

/** Copies the database at `templateUrl`, which must have no session, and returns the copy's URL. */
export async function createTemporaryCopy(templateUrl: string): Promise<string> {
  const url = createTemporaryUrl(templateUrl);
  await runStatement(
    replaceDatabaseName(url, 'postgres'),
    `CREATE DATABASE ${getQuotedName(url)} TEMPLATE ${getQuotedName(templateUrl)}`,
  );
  return url;
}
