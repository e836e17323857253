import { userInfo } from 'node:os';
import pg from 'pg';
import { typeParsers } from './type-parsers';

/** SQL text, or the result of `prepareStatement`. */
export type Statement = string | { name: string; text: string };

export interface Queryable {
  /** Returns rows with camelCase keys. See `type-parsers.ts` for the value types. */
  query<Row>(statement: Statement, values?: unknown[]): Promise<Row[]>;
}

export interface Database extends Queryable {
  /** For libraries that take a `pg` pool. */
  pool: pg.Pool;
  /** Commits if `work` resolves and rolls back if it rejects. Runs it again after a deadlock. */
  transact<Result>(work: (connection: Queryable) => Promise<Result>): Promise<Result>;
  close(): Promise<void>;
}

const DEFAULT_POOL_SIZE = 16;
const CONNECTION_TIMEOUT_MS = 5000;
const MAX_TRANSACTION_ATTEMPTS = 3;
const DEADLOCK_DETECTED = '40P01';
const SESSION_SETTINGS = [
  'TimeZone=UTC',
  'DateStyle=ISO',
  'jit=off',
  // At the default of 4, the planner scans a table of a thousand villages to find one.
  'random_page_cost=1.1',
  // Releases the village locks of a server that has lost its network.
  'idle_in_transaction_session_timeout=60s',
];

// For a URL with no user, `pg` reads $USER, which services and containers often do not set.
pg.defaults.user ??= userInfo().username;

const statementsByText = new Map<string, Statement>();

/**
 * Makes each connection parse `text` once and keep its plan. Use it for frequent SQL whose best
 * plan does not depend on the values. `text` must be one of a fixed number of strings.
 */
export function prepareStatement(text: string): Statement {
  const statement = statementsByText.get(text) ?? { name: `tapak_${statementsByText.size}`, text };
  statementsByText.set(text, statement);
  return statement;
}

const keysByColumnName = new Map<string, string>();

function toCamelCase(columnName: string): string {
  const key =
    keysByColumnName.get(columnName) ??
    columnName.replace(/_(.)/g, (_match, character: string) => character.toUpperCase());
  keysByColumnName.set(columnName, key);
  return key;
}

function createQueryable(client: pg.Pool | pg.PoolClient): Queryable {
  return {
    async query<Row>(statement: Statement, values: unknown[] = []): Promise<Row[]> {
      const { name, text } =
        typeof statement === 'string' ? { name: undefined, text: statement } : statement;
      const result = await client.query<unknown[]>({ name, text, values, rowMode: 'array' });
      const keys = result.fields.map((field) => toCamelCase(field.name));
      // V8 turns an object into a slow dictionary if many keys are added to it one by one.
      const emptyRow = Object.fromEntries(keys.map((key) => [key, null]));
      return result.rows.map((cells) => {
        const row: Record<string, unknown> = { ...emptyRow };
        keys.forEach((key, index) => (row[key] = cells[index]));
        return row as Row;
      });
    },
  };
}

/** A branch of `work` that outlives it must not query a connection that is back in the pool. */
async function runWithConnection<Result>(
  client: pg.PoolClient,
  work: (connection: Queryable) => Promise<Result>,
): Promise<Result> {
  const connection = createQueryable(client);
  let hasEnded = false;
  try {
    return await work({
      async query(statement, values) {
        if (hasEnded) throw new Error('query was called after its transaction had ended');
        return connection.query(statement, values);
      },
    });
  } finally {
    hasEnded = true;
  }
}

async function attemptTransaction<Result>(
  pool: pg.Pool,
  work: (connection: Queryable) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  let isBroken = false;
  try {
    await client.query('BEGIN');
    const result = await runWithConnection(client, work);
    await client.query('COMMIT');
    return result;
  } catch (error) {
    await client.query('ROLLBACK').catch(() => (isBroken = true));
    throw error;
  } finally {
    client.release(isBroken);
  }
}

function ignoreConnectionError(): void {
  // The pool discards the connection, and a query that was using it rejects with the same error.
}

export function openDatabase(url: string, poolSize = DEFAULT_POOL_SIZE): Database {
  const pool = new pg.Pool({
    connectionString: url,
    max: poolSize,
    connectionTimeoutMillis: CONNECTION_TIMEOUT_MS,
    idleTimeoutMillis: 10 * 60_000,
    keepAlive: true,
    // A connection sends each query at once, without waiting for the previous one's result.
    pipeline: true,
    options: SESSION_SETTINGS.map((setting) => `-c ${setting}`).join(' '),
    types: typeParsers,
  });
  pool.on('error', ignoreConnectionError);
  pool.on('connect', (client) => client.on('error', ignoreConnectionError));

  return {
    ...createQueryable(pool),
    pool,
    async transact(work) {
      for (let attempt = 1; ; attempt += 1) {
        try {
          return await attemptTransaction(pool, work);
        } catch (error) {
          const isDeadlock = error instanceof pg.DatabaseError && error.code === DEADLOCK_DETECTED;
          if (!isDeadlock || attempt === MAX_TRANSACTION_ATTEMPTS) throw error;
        }
      }
    },
    close: () => pool.end(),
  };
}

/** Runs a statement that always returns a row, such as an aggregate or `INSERT … RETURNING`. */
export async function queryOne<Row>(
  db: Queryable,
  statement: Statement,
  values: unknown[] = [],
): Promise<Row> {
  const [row] = await db.query<Row>(statement, values);
  if (row === undefined) throw new Error('queryOne expected 1 row, but the statement returned 0');
  return row;
}

/** A pattern for `ILIKE` that matches `text` literally, anywhere in a value. */
export function toContainsPattern(text: string): string {
  return `%${text.replace(/[\\%_]/g, '\\$&')}%`;
}
