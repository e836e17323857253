import { findMissingRegionField, type PostingTerms } from '@tapak/core/rules/posting-terms';
import { ApiError, createFieldError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { requireRegion, requireVillage } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';

/** Throws unless `terms` name the region that their role needs, within the actor's scope. */
export async function assertPostingRegion(
  tx: Transaction,
  actor: Actor,
  terms: PostingTerms,
): Promise<void> {
  const missingField = findMissingRegionField(terms);
  if (missingField) throw createFieldError(missingField, 'required');

  if (terms.villageId) await requireVillage(tx, actor, terms.villageId, 'full');
  if (terms.subdistrictId) {
    const region = await requireRegion(tx, actor, terms.subdistrictId, 'full');
    if (region.type !== 'subdistrict') throw new ApiError('not_found');
  }
}

/**
 * Runs `writePostings`, then throws `post_occupied` if it gave the user a post that another holds.
 * The constraint is deferred meanwhile, because its violation would not name the holder.
 */
export async function enforceSingleHolder(
  tx: Transaction,
  userId: string,
  writePostings: () => Promise<void>,
): Promise<void> {
  await tx.query('SET CONSTRAINTS postings_one_holder DEFERRED');
  await writePostings();
  const [holder] = await tx.query<Record<string, string>>(
    `SELECT holder.id AS holder_id, holder.full_name AS holder_name, v.name AS village_name,
       settings.terms->>own.role::text AS post_title
     FROM postings own
     JOIN postings other ON (other.village_id, other.role) = (own.village_id, own.role)
       AND other.user_id <> own.user_id
       AND tstzrange(other.starts_at, least(other.replaced_at, other.access_ends_at))
         && tstzrange(own.starts_at, least(own.replaced_at, own.access_ends_at))
     JOIN users holder ON holder.id = other.user_id
     JOIN regions v ON v.id = own.village_id
     JOIN regency_settings settings ON settings.regency_id = v.regency_id
     WHERE own.user_id = $1 AND own.role IN ('secretary', 'head')
     ORDER BY other.starts_at LIMIT 1`,
    [userId],
  );
  if (holder) throw new ApiError('post_occupied', holder);
}

/** Checks now and every later instant at which an Administrator's posting ends. */
export async function assertAdminRemains(tx: Transaction, regencyId: string): Promise<void> {
  const uncoveredInstants = await tx.query(
    `WITH admin_postings AS (
       SELECT p.starts_at, least(p.replaced_at, p.access_ends_at, 'infinity') AS ends_at
       FROM postings p JOIN users u ON u.id = p.user_id
       WHERE p.role = 'admin' AND u.regency_id = $1
     )
     SELECT FROM (
       SELECT greatest(ends_at, $2) AS instant FROM admin_postings WHERE isfinite(ends_at)
     ) checked
     WHERE NOT EXISTS (SELECT FROM admin_postings WHERE starts_at <= instant AND ends_at > instant)`,
    [regencyId, tx.now()],
  );
  if (uncoveredInstants.length > 0) throw new ApiError('last_admin');
}
