import type { PersonTap, Review } from '@tapak/core/api/review';
import type { Tap } from '@tapak/core/api/taps';
import type { TapReviewTarget } from '@tapak/core/rules/review';
import type { TapFlag } from '@tapak/core/rules/tap';
import type { IsoDate } from '@tapak/core/time';
import { queryOne, type Queryable } from '../../db/database';
import { getActorRegionId } from '../../records/scope';
import type { Actor } from '../../records/sessions';
import { createPersonTapSql } from './tap-queries';

const EARLIER_TAP_COUNT = 3;
const MAX_SHARED_DEVICE_TAPS = 11;

interface StoredTapTarget extends TapReviewTarget {
  villageId: string;
  date: IsoDate;
  flags: TapFlag[];
}

/** A tap is in the scope of the village where it was made, and of the one that has its month. */
export async function findTapTarget(
  db: Queryable,
  actor: Actor,
  tapId: string,
): Promise<StoredTapTarget | undefined> {
  const [target] = await db.query<StoredTapTarget>(
    `SELECT t.user_id, t.village_id, t.date,
       ARRAY(SELECT flag FROM tap_flags WHERE tap_id = $1 ORDER BY flag) AS flags,
       EXISTS (SELECT FROM tap_flags WHERE tap_id = $1) AS is_flagged,
       EXISTS (SELECT FROM unchecked_tap_flags WHERE tap_id = $1) AS needs_check,
       EXISTS (SELECT FROM disallowed_taps WHERE tap_id = $1) AS is_disallowed,
       coalesce(m.is_final, false) AS is_month_final,
       EXISTS (SELECT FROM villages_in($2) WHERE id = coalesce(r.village_id, t.village_id))
         AS is_month_in_scope,
       EXISTS (SELECT FROM acting_approvers_at($4) a WHERE a.user_id = $3 AND a.named_by = t.user_id)
         AS has_named_reviewer
     FROM taps t
     LEFT JOIN recaps r ON r.user_id = t.user_id AND r.month = to_char(t.date, 'YYYY-MM')
     LEFT JOIN village_months m ON m.village_id = r.village_id AND m.month = r.month
     WHERE t.id = $1
       AND EXISTS (SELECT FROM villages_in($2) WHERE id IN (t.village_id, r.village_id))`,
    [tapId, getActorRegionId(actor), actor.id, actor.serverTime],
  );
  return target;
}

export function loadPersonTap(db: Queryable, tapId: string): Promise<PersonTap> {
  return queryOne<PersonTap>(db, createPersonTapSql('SELECT * FROM taps WHERE id = $1'), [tapId]);
}

export function listTapReviews(db: Queryable, tapId: string): Promise<Review[]> {
  return db.query<Review>(
    `SELECT r.id, r.action, r.note, r.reviewer_id, u.full_name AS reviewer_name, r.at
     FROM tap_reviews r JOIN users u ON u.id = r.reviewer_id
     WHERE r.tap_id = $1 ORDER BY r.sequence`,
    [tapId],
  );
}

/** For each other person in `regionId` who used the tap's phone, their tap nearest in time. */
export function listSharedDeviceTaps(
  db: Queryable,
  regionId: string,
  tap: Tap,
): Promise<PersonTap[]> {
  const nearestTaps = `
    SELECT DISTINCT ON (user_id) *, abs(extract(epoch FROM server_time - $4)) AS gap_seconds
    FROM taps
    WHERE device_id = (SELECT device_id FROM taps WHERE id = $2) AND user_id <> $3
      AND village_id IN (SELECT id FROM villages_in($1))
    ORDER BY user_id, gap_seconds`;
  return db.query<PersonTap>(
    `${createPersonTapSql(nearestTaps)} ORDER BY t.gap_seconds LIMIT ${MAX_SHARED_DEVICE_TAPS}`,
    [regionId, tap.id, tap.userId, tap.serverTime],
  );
}

/** The person's latest allowed in-taps in `regionId` on dates before the tap's. */
export function listEarlierTaps(db: Queryable, regionId: string, tap: Tap): Promise<PersonTap[]> {
  const earlierTaps = `
    SELECT * FROM taps
    WHERE user_id = $2 AND date < $3 AND kind = 'in'
      AND village_id IN (SELECT id FROM villages_in($1))
      AND NOT EXISTS (SELECT FROM disallowed_taps WHERE tap_id = taps.id)
    ORDER BY date DESC LIMIT ${EARLIER_TAP_COUNT}`;
  return db.query<PersonTap>(`${createPersonTapSql(earlierTaps)} ORDER BY t.date DESC`, [
    regionId,
    tap.userId,
    tap.date,
  ]);
}
