import { prepareTableDigests } from '../table-digests';
import type { Database } from '@tapak/server/db/database';

export interface DatabaseSnapshot {
  /** Undoes every change, and returns the names of the tables that had changed. */
  restore(): Promise<string[]>;
}

interface Table {
  name: string;
  /** The writable columns, separated by commas. */
  columns: string;
}

// These tables exist to count refused attempts, so their changes are undone but not reported.
const ATTEMPT_COUNTERS = ['rate_limits', 'password_resets'];

/** The insert reads the delete's result, which makes PostgreSQL run the delete first. */
function createRestoreClauses({ name, columns }: Table): string {
  return `
    deleted_${name} AS (
      DELETE FROM ${name} t WHERE t::text NOT IN (SELECT s::text FROM snapshot.${name} s) RETURNING 1
    ), inserted_${name} AS (
      INSERT INTO ${name} (${columns}) OVERRIDING SYSTEM VALUE
      SELECT ${columns} FROM snapshot.${name} s
      WHERE s::text NOT IN (SELECT t::text FROM ${name} t)
        AND (SELECT count(*) FROM deleted_${name}) >= 0
    )`;
}

/** One statement restores all `tables`, so foreign keys are checked only when all are restored. */
function createRestoreScript(tables: Table[]): string {
  return [
    ...tables.map(({ name }) => `ALTER TABLE ${name} DISABLE TRIGGER USER`),
    `WITH ${tables.map(createRestoreClauses).join(', ')} SELECT`,
    ...tables.map(({ name }) => `ALTER TABLE ${name} ENABLE TRIGGER USER`),
  ].join(';');
}

/** Copies every table, so that each request can start from the same committed state. */
export async function takeSnapshot(db: Database): Promise<DatabaseSnapshot> {
  const tables = await db.query<Table>(
    `SELECT tablename AS name, string_agg(quote_ident(column_name), ', ') AS columns
     FROM pg_tables JOIN information_schema.columns ON (table_schema, table_name) = (schemaname, tablename)
     WHERE schemaname = 'public' AND is_generated = 'NEVER' GROUP BY tablename`,
  );
  await db.query('CREATE SCHEMA snapshot');
  for (const { name } of tables) await db.query(`CREATE TABLE snapshot.${name} AS TABLE ${name}`);
  const readDigests = await prepareTableDigests(db);
  const snapshotDigests = await readDigests();

  return {
    async restore() {
      const digests = await readDigests();
      const changedTables = tables.filter(({ name }) => digests[name] !== snapshotDigests[name]);
      if (changedTables.length > 0) await db.pool.query(createRestoreScript(changedTables));
      return changedTables
        .map(({ name }) => name)
        .filter((name) => !ATTEMPT_COUNTERS.includes(name));
    },
  };
}
