import type { Queryable } from '../../db/database';

/** The subset of `villageIds` in which a date before today counts in someone's figures. */
export async function findCountedVillageIds(
  db: Queryable,
  villageIds: string[],
  now: Date,
): Promise<Set<string>> {
  const villages = await db.query<{ id: string }>(
    `SELECT v.id FROM zoned_regions v, LATERAL (
       SELECT FROM daily_records d
       WHERE d.village_id = v.id AND d.date < ($2::timestamptz AT TIME ZONE v.timezone)::date
         AND d.status NOT IN ('off', 'holiday')
       LIMIT 1) counted
     WHERE v.id = ANY($1)`,
    [villageIds, now],
  );
  return new Set(villages.map((village) => village.id));
}
