import type { Queryable } from '../../db/database';
import type { StoredRegion } from './plan';

/** The regency's sub-districts and villages, in the order of their codes. */
export function listStoredRegions(db: Queryable, regencyId: string): Promise<StoredRegion[]> {
  return db.query(
    `SELECT id, type, name, code, parent_id FROM regions
     WHERE regency_id = $1 AND type <> 'regency' ORDER BY code, parent_id, name`,
    [regencyId],
  );
}
