import { queryOne, type Database, type Queryable } from '../../db/database';
import { readSnapshot } from '../../db/read-snapshot';
import { createDigestSql, type ChainHead } from '../../records/chain';
import { findInconsistentApplicationIds } from './application-check';
import { CHAINED_TABLES, MEDIA_REFERENCES_SQL } from './chained-tables';
import { findInconsistentRecaps } from './recap-check';

export type DifferenceKind =
  | 'record_changed'
  | 'record_removed'
  | 'record_added'
  | 'link_missing'
  | 'media_changed'
  | 'state_changed'
  | 'figures_changed'
  | 'head_changed';

export interface Difference {
  kind: DifferenceKind;
  /** Null, like `position`, for a difference that is at no link. */
  regionId: string | null;
  regionName: string | null;
  position: number | null;
  recordTable: string | null;
  /** For a recap, the employee ID and the month. */
  recordId: string | null;
}

interface Verification {
  chainCount: number;
  recordCount: number;
  /** The first difference of each chain, then those that are at no link. */
  differences: Difference[];
  /** The printed heads that no stored chain passes through. */
  unmatchedHeads: ChainHead[];
}

// Every expression is sent from here and uses only built-in functions, so the database's owner
// cannot redefine what is checked.
const RECORDS_SQL = CHAINED_TABLES.map(
  (table) =>
    `SELECT '${table.name}' AS record_table, r.id AS record_id, ${createDigestSql(table, 'r')} AS digest FROM ${table.name} r`,
).join(' UNION ALL ');

const FIND_DIFFERENCES = `
  WITH links AS (
    SELECT *, lag(hash, 1, sha256('')) OVER chain AS previous_hash,
      lag(position, 1, 0::bigint) OVER chain AS previous_position
    FROM chain_links WINDOW chain AS (PARTITION BY region_id ORDER BY position)
  ), differences AS (
    SELECT l.region_id, l.position, record_table, record_id, CASE
        WHEN l.position IS NULL THEN 'record_added'
        WHEN l.position <> l.previous_position + 1 THEN 'link_missing'
        WHEN record.digest IS NULL THEN 'record_removed'
        WHEN l.hash <> sha256(l.previous_hash || record.digest) THEN 'record_changed'
      END AS kind
    FROM links l FULL JOIN (${RECORDS_SQL}) record USING (record_table, record_id)
    UNION ALL
    SELECT l.region_id, l.position, record_table, record_id, 'media_changed'
    FROM (${MEDIA_REFERENCES_SQL}) reference JOIN chain_links l USING (record_table, record_id)
    WHERE reference.sha256 IS DISTINCT FROM
      (SELECT sha256(bytes) FROM media_contents WHERE key = reference.key)
    UNION ALL
    SELECT h.region_id, h.length, NULL, NULL, 'head_changed'
    FROM chain_heads h
    WHERE h.hash <> coalesce(
      (SELECT hash FROM chain_links WHERE region_id = h.region_id ORDER BY position DESC LIMIT 1),
      sha256(''))
  )
  SELECT DISTINCT ON (d.region_id, CASE WHEN d.region_id IS NULL THEN d.record_table END)
    d.*, (SELECT name FROM regions WHERE id = d.region_id) AS region_name
  FROM differences d WHERE d.kind IS NOT NULL
  ORDER BY d.region_id, CASE WHEN d.region_id IS NULL THEN d.record_table END, d.position, d.record_id`;

async function isHeadStored(db: Queryable, head: ChainHead): Promise<boolean> {
  const { isStored } = await queryOne<{ isStored: boolean }>(
    db,
    `SELECT EXISTS (SELECT FROM chain_links WHERE position = $1 AND hash = decode($2, 'hex'))
       OR ($1 = 0 AND decode($2, 'hex') = sha256('')) AS is_stored`,
    [head.length, head.hash],
  );
  return isStored;
}

/** An application's status and a recap are not chained, but must follow from events and days. */
async function findDerivedDifferences(db: Queryable): Promise<Difference[]> {
  const applicationIds = await findInconsistentApplicationIds(db);
  const recaps = await findInconsistentRecaps(db);
  const noLink = { regionId: null, regionName: null, position: null };
  return [
    ...applicationIds.map((id): Difference => ({
      ...noLink,
      kind: 'state_changed',
      recordTable: 'applications',
      recordId: id,
    })),
    ...recaps.map(({ employeeId, month }): Difference => ({
      ...noLink,
      kind: 'figures_changed',
      recordTable: 'recaps',
      recordId: `${employeeId} ${month}`,
    })),
  ];
}

export async function findDifferences(
  db: Queryable,
  printedHeads: ChainHead[],
): Promise<Verification> {
  const counts = await queryOne<{ chainCount: number; recordCount: number }>(
    db,
    'SELECT count(*) AS chain_count, coalesce(sum(length), 0) AS record_count FROM chain_heads WHERE length > 0',
  );
  const differences = [
    ...(await db.query<Difference>(FIND_DIFFERENCES)),
    ...(await findDerivedDifferences(db)),
  ];
  const unmatchedHeads: ChainHead[] = [];
  for (const head of printedHeads) {
    if (!(await isHeadStored(db, head))) unmatchedHeads.push(head);
  }
  return { ...counts, differences, unmatchedHeads };
}

/** Recomputes every chain from the stored records and files, in one snapshot of the database. */
export function verifyChains(db: Database, printedHeads: ChainHead[] = []): Promise<Verification> {
  return readSnapshot(db, (snapshot) => findDifferences(snapshot, printedHeads));
}
