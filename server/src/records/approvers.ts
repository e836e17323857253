import type { Approver } from '@tapak/core/rules/approvers';
import { prepareStatement, type Queryable } from '../db/database';
import { toOpaqueIdsSql } from '../db/sql-fragments';

export interface VillageApprover extends Approver {
  villageId: string;
  fullName: string;
}

// An acting term counts only while its user is active staff of the term's village.
const LIST_APPROVERS = prepareStatement(`
  SELECT u.village_id, u.id AS user_id, u.full_name, post.tier, post.named_by
  FROM users_at($2) u, LATERAL (
    SELECT u.role::text AS tier, NULL::uuid AS named_by WHERE u.role IN ('secretary', 'head')
    UNION ALL
    SELECT tier::text, named_by FROM acting_approvers_at($2)
    WHERE village_id = u.village_id AND user_id = u.id
  ) post
  WHERE u.village_id = ANY(${toOpaqueIdsSql('$1')}) AND u.active
  ORDER BY post.named_by IS NOT NULL, u.full_name`);

/** One row for each post that a user holds or acts in at `now`. Holders come first. */
export function listApprovers(
  db: Queryable,
  villageIds: string[],
  now: Date,
): Promise<VillageApprover[]> {
  return db.query<VillageApprover>(LIST_APPROVERS, [villageIds, now]);
}

export async function listAdminIds(db: Queryable, regencyId: string, now: Date): Promise<string[]> {
  const admins = await db.query<{ id: string }>(
    `SELECT id FROM users_at($2) WHERE regency_id = $1 AND role = 'admin' AND active`,
    [regencyId, now],
  );
  return admins.map((admin) => admin.id);
}
