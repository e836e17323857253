import { queryOne, type Queryable } from '@tapak/server/db/database';

/** A digest of each table's rows, for asserting that two states of a database are equal. */
export async function computeTableDigests(
  db: Queryable,
  ignoredTables: string[] = [],
): Promise<Record<string, string | null>> {
  const tables = await db.query<{ name: string }>(
    `SELECT quote_ident(tablename) AS name FROM pg_tables WHERE schemaname = 'public' AND tablename <> ALL($1)`,
    [ignoredTables],
  );
  const columns = tables.map(
    ({ name }) =>
      `(SELECT md5(string_agg(md5(t::text), '' ORDER BY md5(t::text))) FROM ${name} t) AS ${name}`,
  );
  return queryOne(db, `SELECT ${columns.join(', ')}`);
}
