import type { Database, Queryable } from './database';

/** Runs `read` on one snapshot, so that the results of its queries are consistent. */
export function readSnapshot<Result>(
  db: Database,
  read: (connection: Queryable) => Promise<Result>,
): Promise<Result> {
  return db.transact(async (connection) => {
    const [, result] = await Promise.all([
      connection.query('SET TRANSACTION ISOLATION LEVEL REPEATABLE READ, READ ONLY'),
      read(connection),
    ]);
    return result;
  });
}
