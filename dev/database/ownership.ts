import { queryOne, type Database } from '@tapak/server/db/database';
import { SetupError } from './connection';

export type DataSet = 'sample' | 'empty';

/** What the dev server put into a database. Its presence marks the database as the dev server's. */
export interface DevMarker {
  dataSet: DataSet;
  regencyId: string;
}

async function hasTable(db: Database, name: string): Promise<boolean> {
  const row = await queryOne<{ exists: boolean }>(
    db,
    'SELECT to_regclass($1) IS NOT NULL AS exists',
    [name],
  );
  return row.exists;
}

/** Returns null for an unused database, and refuses one that holds real accounts. */
export async function readDevMarker(db: Database): Promise<DevMarker | null> {
  const [marker] = (await hasTable(db, 'dev_marker'))
    ? await db.query<DevMarker>('SELECT * FROM dev_marker')
    : [];
  if (marker) return marker;

  const users = (await hasTable(db, 'users')) ? await db.query('SELECT FROM users LIMIT 1') : [];
  if (users.length > 0) {
    throw new SetupError(
      'The database in DATABASE_URL holds real accounts, so the dev server will not use it.\nName a new database in DATABASE_URL, or use the default:\n  unset DATABASE_URL',
    );
  }
  return null;
}

export async function writeDevMarker(db: Database, marker: DevMarker): Promise<void> {
  await db.query(
    'CREATE TABLE IF NOT EXISTS dev_marker (data_set text NOT NULL, regency_id uuid NOT NULL)',
  );
  await db.query('INSERT INTO dev_marker VALUES ($1, $2)', [marker.dataSet, marker.regencyId]);
}

/** Empties every table, with the guards against deletion off for this one transaction. */
export async function truncateTables(db: Database): Promise<void> {
  await db.transact(async (tx) => {
    const tables = await tx.query<{ name: string }>(
      `SELECT quote_ident(tablename) AS name FROM pg_tables
       WHERE schemaname = 'public' AND tablename <> 'migrations'`,
    );
    const names = tables.map((table) => table.name);
    for (const name of names) await tx.query(`ALTER TABLE ${name} DISABLE TRIGGER USER`);
    await tx.query(`TRUNCATE ${names.join(', ')}`);
    for (const name of names) await tx.query(`ALTER TABLE ${name} ENABLE TRIGGER USER`);
  });
}
