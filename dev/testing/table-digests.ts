import type { Queryable } from '@tapak/server/db/database';

export type TableDigests = Record<string, string | null>;

/** Returns a function that reads a digest of each table's rows, by table name. */
export async function prepareTableDigests(db: Queryable): Promise<() => Promise<TableDigests>> {
  const tables = await db.query<{ name: string }>(
    `SELECT tablename AS name FROM pg_tables WHERE schemaname = 'public' ORDER BY tablename`,
  );
  const selects = tables.map(
    ({ name }) =>
      `SELECT '${name}' AS name, md5(string_agg(t::text, '' ORDER BY t::text COLLATE "C")) AS digest
       FROM ${name} t`,
  );
  const statement = { name: 'table-digests', text: selects.join(' UNION ALL ') };

  return async () => {
    const rows = await db.query<{ name: string; digest: string | null }>(statement);
    return Object.fromEntries(rows.map(({ name, digest }) => [name, digest]));
  };
}

/** For asserting that two states of a database are equal. */
export async function computeTableDigests(db: Queryable): Promise<TableDigests> {
  const readDigests = await prepareTableDigests(db);
  return readDigests();
}
