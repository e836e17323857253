import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIRECTORY } from '../paths';
import type { Database } from './database';

/** Applies the pending migrations and returns their names. A second server waits for the first. */
export async function migrateDatabase(db: Database): Promise<string[]> {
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
