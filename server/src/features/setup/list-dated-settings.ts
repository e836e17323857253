import { dateSchema, idSchema } from '@tapak/core/api/fields';
import type { Page } from '@tapak/core/api/paging';
import type { RegionSettingsQuery } from '@tapak/core/api/regions';
import type { IsoDate } from '@tapak/core/time';
import { z } from 'zod';
import { toContainsPattern, type Queryable } from '../../db/database';
import { createPage, decodeCursor } from '../../http/paging';
import type { Actor } from '../../records/sessions';

/** Both fields are SQL written in this codebase, never request input. */
interface DatedSettingSource {
  /** A SELECT that ends with `REGENCY_JOIN`. */
  selectSql: string;
  searchedColumn: string;
}

const sortKeySchema = z.tuple([dateSchema, idSchema]);

/** One page of settings that have a date range, the latest `start_date` first. */
export async function listDatedSettings<Setting extends { id: string; startDate: IsoDate }>(
  db: Queryable,
  actor: Actor,
  { regionId, search, cursor, limit }: RegionSettingsQuery,
  { selectSql, searchedColumn }: DatedSettingSource,
): Promise<Page<Setting>> {
  const [startDate, id] = decodeCursor(cursor, sortKeySchema) ?? [];
  const rows = await db.query<Setting>(
    `${selectSql}
     WHERE ($2::uuid IS NULL OR region.id = $2)
       AND concat_ws(' ', ${searchedColumn}, region.name) ILIKE $3
       AND ($4::date IS NULL OR (start_date, setting.id) < ($4, $5))
     ORDER BY start_date DESC, setting.id DESC LIMIT $6`,
    [actor.regencyId, regionId, toContainsPattern(search), startDate, id, limit + 1],
  );
  return createPage(rows, limit, (setting) => [setting.startDate, setting.id]);
}
