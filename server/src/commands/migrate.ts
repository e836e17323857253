import { parseArgs } from 'node:util';
import type { Database } from '../db/database';
import { migrateDatabase } from '../db/migrate';

export async function runMigrateCommand(db: Database, args: string[]): Promise<number> {
  parseArgs({ args, options: {} });
  for (const name of await migrateDatabase(db)) process.stdout.write(`Applied ${name}\n`);
  process.stdout.write('The database is up to date.\n');
  return 0;
}
