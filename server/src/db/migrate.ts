import { readdir } from 'node:fs/promises';
import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Database } from './database';

async function hasPendingMigrations(db: Database): Promise<boolean> {
  const [table] = await db.query(`SELECT WHERE to_regclass('migrations') IS NOT NULL`);
  if (!table) return true;
  const pendingFiles = await db.query(
    `SELECT unnest($1::text[]) EXCEPT SELECT name || '.sql' FROM migrations`,
    [await readdir(MIGRATIONS_DIRECTORY)],
  );
  return pendingFiles.length > 0;
}

/** Applies the pending migrations and returns their names. A second server waits for the first. */
export async function migrateDatabase(db: Database): Promise<string[]> {
  if (!(await hasPendingMigrations(db))) return [];
  // Imported only when needed, because a loaded library stays in the server's memory.
  const { runner } = await import('node-pg-migrate');
  const client = await db.pool.connect();
  try {
    const applied = await runner({
      dbClient: client,
      dir: MIGRATIONS_DIRECTORY,
      direction: 'up',
      migrationsTable: 'migrations',
      advisoryLockMode: 'wait',
      singleTransaction: true,
      log: () => undefined,
    });
    return applied.map((migration) => migration.name);
  } finally {
    client.release(true);
  }
}
