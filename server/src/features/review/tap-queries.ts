import { dateSchema, idSchema, timestampSchema } from '@tapak/core/api/fields';
import type { Page } from '@tapak/core/api/paging';
import type { PersonTap, ReviewListQuery } from '@tapak/core/api/review';
import { getFirstDate, getLastDate, type IsoDate, type IsoMonth } from '@tapak/core/time';
import { z } from 'zod';
import { queryOne, type Queryable } from '../../db/database';
import { createPage, decodeCursor } from '../../http/paging';
import { createPersonLabelSql } from '../../records/person-label';
import { createTapJsonSql } from '../../records/taps';

const cursorSchema = z.tuple([
  dateSchema,
  timestampSchema.transform((timestamp) => new Date(timestamp)),
  idSchema,
]);

/** Selects the API's `PersonTap` for each row of `tapsQuery`, which takes the alias `t`. */
export function createPersonTapSql(tapsQuery: string): string {
  return `
    SELECT label.*, ${createTapJsonSql('tap.id = t.id')} AS tap,
      (SELECT count(*) > 0 FROM unchecked_tap_flags WHERE tap_id = t.id) AS needs_check
    FROM (${tapsQuery}) t
    CROSS JOIN ${createPersonLabelSql('t.user_id', 't.village_id', 't.server_time')}`;
}

export async function listFlaggedTaps(
  db: Queryable,
  regionId: string,
  { month, uncheckedOnly, cursor, limit }: ReviewListQuery,
): Promise<Page<PersonTap>> {
  const [lastDate, lastTime, lastId] = decodeCursor(cursor, cursorSchema) ?? [];
  const pageQuery = `
    SELECT taps.* FROM (
      SELECT DISTINCT f.date, f.tap_id
      FROM villages_in($1) v
      JOIN ${uncheckedOnly ? 'unchecked_tap_flags' : 'tap_flags'} f ON f.village_id = v.id
      WHERE f.date BETWEEN $2 AND $3 ORDER BY f.date DESC
    ) flagged
    JOIN taps ON taps.id = flagged.tap_id
    WHERE $4::date IS NULL OR (flagged.date, taps.server_time, taps.id) < ($4, $5, $6)
    ORDER BY flagged.date DESC, taps.server_time DESC, taps.id DESC LIMIT $7`;
  const rows = await db.query<PersonTap>(
    `${createPersonTapSql(pageQuery)} ORDER BY t.date DESC, t.server_time DESC, t.id DESC`,
    [regionId, getFirstDate(month), getLastDate(month), lastDate, lastTime, lastId, limit + 1],
  );
  return createPage(rows, limit, ({ tap }) => [tap.date, tap.serverTime, tap.id]);
}

export async function countUncheckedTaps(
  db: Queryable,
  regionId: string,
  month: IsoMonth,
): Promise<number> {
  const { tapCount } = await queryOne<{ tapCount: number }>(
    db,
    `SELECT count(DISTINCT f.tap_id) AS tap_count
     FROM villages_in($1) v JOIN unchecked_tap_flags f ON f.village_id = v.id
     WHERE f.date BETWEEN $2 AND $3`,
    [regionId, getFirstDate(month), getLastDate(month)],
  );
  return tapCount;
}

export function listDayTaps(db: Queryable, villageId: string, date: IsoDate): Promise<PersonTap[]> {
  return db.query<PersonTap>(
    `${createPersonTapSql('SELECT * FROM taps WHERE village_id = $1 AND date = $2')}
     ORDER BY label.full_name, t.user_id, t.kind`,
    [villageId, date],
  );
}
