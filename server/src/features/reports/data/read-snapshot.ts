import type { Database, Queryable } from '../../../db/database';

/** Runs `read` on one snapshot, so that a report's totals, figures and days cannot disagree. */
export function readSnapshot<Result>(
  db: Database,
  read: (connection: Queryable) => Promise<Result>,
): Promise<Result> {
  return db.transact(async (connection) => {
    await connection.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY');
    return read(connection);
  });
}
