import type { Transaction } from '../context';
import { prepareStatement, queryOne } from '../db/database';
import { qualifyColumns } from '../db/sql-fragments';

/** A table whose every row has a link in a region's hash chain. */
export interface ChainedTable<Column extends string = string> {
  name: string;
  /** The columns that the digest covers, with `id`. Their order is part of the stored format. */
  columns: readonly Column[];
  /** Columns that are set at insert but may change later, so the digest leaves them out. */
  mutableColumns?: readonly Column[];
}

export function defineChainedTable<const Column extends string>(
  table: ChainedTable<Column>,
): ChainedTable<Column> {
  return table;
}

/**
 * SQL for the digest of the row `alias`: the SHA-256 of a JSON array of the table's name and the
 * covered values. Every connection uses UTC, so a timestamp always has the same text.
 */
export function createDigestSql(table: ChainedTable, alias: string): string {
  const values = qualifyColumns(alias, table.columns);
  return `sha256(convert_to(jsonb_build_array('${table.name}', ${values})::text, 'UTF8'))`;
}

/** The only way to insert into a chained table: stores `row` and its link in one statement. */
export async function appendRecord<Column extends string>(
  tx: Transaction,
  regionId: string,
  table: ChainedTable<Column>,
  row: Record<NoInfer<Column>, unknown>,
): Promise<void> {
  const columns = [...table.columns, ...(table.mutableColumns ?? [])];
  const placeholders = columns.map((_, index) => `$${index + 2}`);
  const text = `
    WITH record AS (
      INSERT INTO ${table.name} AS r (${columns.join(', ')}) VALUES (${placeholders.join(', ')})
      RETURNING r.id, ${createDigestSql(table, 'r')} AS digest
    ), head AS (
      UPDATE chain_heads h SET length = h.length + 1, hash = sha256(h.hash || record.digest)
      FROM record WHERE h.region_id = $1
      RETURNING h.length, h.hash
    )
    INSERT INTO chain_links (region_id, position, record_table, record_id, hash)
    SELECT $1, head.length, '${table.name}', record.id, head.hash FROM record LEFT JOIN head ON true`;
  await tx.query(prepareStatement(text), [regionId, ...columns.map((column) => row[column])]);
}

/** The end of a chain. The hash commits to every record up to `length`. */
export interface ChainHead {
  length: number;
  /** 64 hexadecimal digits. */
  hash: string;
}

export async function readChainHead(tx: Transaction, regionId: string): Promise<ChainHead> {
  return queryOne<ChainHead>(
    tx,
    `SELECT length, encode(hash, 'hex') AS hash FROM chain_heads WHERE region_id = $1`,
    [regionId],
  );
}

/** The form that a final report prints and that `tapak verify --head` reads. */
export function formatChainHead(head: ChainHead): string {
  return `${head.length}:${head.hash}`;
}

/** Ignores spaces and letter case, since the head is typed from paper. */
export function parseChainHead(text: string): ChainHead | null {
  const [, length, hash] =
    /^(\d{1,15}):([0-9a-f]{64})$/.exec(text.replace(/\s/g, '').toLowerCase()) ?? [];
  return hash ? { length: Number(length), hash } : null;
}
