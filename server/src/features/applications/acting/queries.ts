import type { ActingTerm, ActingCandidate } from '@tapak/core/api/acting-approvers';
import type { Queryable } from '../../../db/database';

const SELECT_TERMS = `
  SELECT term.id, term.village_id, term.tier, term.user_id, u.full_name,
    appointer.full_name AS named_by_name, term.start_date, term.end_date,
    CASE WHEN term.ends_at <= $1 OR term.ends_at = term.starts_at THEN 'ended'
      WHEN term.starts_at > $1 THEN 'upcoming' ELSE 'active' END AS status
  FROM acting_approvers term
  JOIN users u ON u.id = term.user_id
  JOIN users appointer ON appointer.id = term.named_by`;

export async function findTerm(db: Queryable, id: string, now: Date): Promise<ActingTerm | null> {
  const [term] = await db.query<ActingTerm>(`${SELECT_TERMS} WHERE term.id = $2`, [now, id]);
  return term ?? null;
}

export function listOpenTerms(db: Queryable, villageId: string, now: Date): Promise<ActingTerm[]> {
  return db.query<ActingTerm>(
    `SELECT * FROM (${SELECT_TERMS}) term
     WHERE village_id = $2 AND status <> 'ended' ORDER BY start_date, full_name`,
    [now, villageId],
  );
}

export function listActiveStaff(
  db: Queryable,
  villageId: string,
  now: Date,
): Promise<ActingCandidate[]> {
  return db.query<ActingCandidate>(
    `SELECT id, full_name, position, role FROM users_at($1)
     WHERE village_id = $2 AND active ORDER BY role DESC, full_name`,
    [now, villageId],
  );
}
