import type { DecidingVillage } from '@tapak/core/rules/application-flow';
import type { Approver } from '@tapak/core/rules/approvers';
import { queryOne, type Queryable } from '../../db/database';

export interface LoadedVillage extends DecidingVillage {
  /** Holders come before acting approvers. */
  approvers: (Approver & { fullName: string })[];
}

// An acting term counts only while its user is active staff of the term's village.
const LOAD_VILLAGES = {
  name: 'load-deciding-villages',
  text: `
    SELECT v.id, ($2::timestamptz AT TIME ZONE v.timezone)::date AS today, array_to_json(ARRAY(
      SELECT json_build_object(
        'userId', u.id, 'fullName', u.full_name, 'tier', post.tier, 'namedBy', post.named_by)
      FROM users_at($2) u, LATERAL (
        SELECT u.role::text AS tier, NULL::uuid AS named_by WHERE u.role IN ('secretary', 'head')
        UNION ALL
        SELECT tier::text, named_by FROM acting_approvers_at($2)
        WHERE village_id = v.id AND user_id = u.id
      ) post
      WHERE u.village_id = v.id AND u.active ORDER BY post.named_by NULLS FIRST, u.full_name
    )) AS approvers
    FROM zoned_regions v WHERE v.id = ANY($1)`,
};

export function loadVillages(
  db: Queryable,
  villageIds: string[],
  now: Date,
): Promise<LoadedVillage[]> {
  return db.query<LoadedVillage>(LOAD_VILLAGES, [villageIds, now]);
}

export function loadVillage(db: Queryable, villageId: string, now: Date): Promise<LoadedVillage> {
  return queryOne<LoadedVillage>(db, LOAD_VILLAGES, [[villageId], now]);
}
