import { dateSchema, idSchema } from '@tapak/core/api/fields';
import type { Holiday, HolidayListQuery, NewHoliday } from '@tapak/core/api/holidays';
import type { Page } from '@tapak/core/api/paging';
import { z } from 'zod';
import { ApiError } from '../../../api-error';
import { queryOne, toContainsPattern, type Queryable } from '../../../db/database';
import { createPage, decodeCursor } from '../../../http/paging';
import type { Actor } from '../../../records/sessions';
import { REGENCY_JOIN, REGION_REFERENCE_COLUMNS } from '../region-sql';

const SELECT_HOLIDAYS = `
  SELECT setting.id, setting.name, date, withdrawn_at, ${REGION_REFERENCE_COLUMNS}
  FROM holidays setting ${REGENCY_JOIN}`;

const sortKeySchema = z.tuple([dateSchema, idSchema]);

export async function listHolidays(
  db: Queryable,
  actor: Actor,
  query: HolidayListQuery,
): Promise<Page<Holiday>> {
  const [date, id] = decodeCursor(query.cursor, sortKeySchema) ?? [];
  const rows = await db.query<Holiday>(
    `${SELECT_HOLIDAYS}
     WHERE ($2::uuid IS NULL OR region.id = $2) AND concat_ws(' ', setting.name, region.name) ILIKE $3
       AND date >= coalesce($4, date) AND date <= coalesce($5, date)
       AND ($6::date IS NULL OR (date, setting.id) > ($6, $7))
     ORDER BY date, setting.id LIMIT $8`,
    [
      actor.regencyId,
      query.regionId,
      toContainsPattern(query.search),
      query.startDate,
      query.endDate,
      date,
      id,
      query.limit + 1,
    ],
  );
  return createPage(rows, query.limit, (holiday) => [holiday.date, holiday.id]);
}

export async function loadHoliday(
  db: Queryable,
  actor: Actor,
  holidayId: string,
): Promise<Holiday> {
  const [holiday] = await db.query<Holiday>(`${SELECT_HOLIDAYS} WHERE setting.id = $2`, [
    actor.regencyId,
    holidayId,
  ]);
  if (!holiday) throw new ApiError('not_found');
  return holiday;
}

export async function insertHoliday(db: Queryable, holiday: NewHoliday): Promise<string> {
  const { id } = await queryOne<{ id: string }>(
    db,
    'INSERT INTO holidays (region_id, date, name) VALUES ($1, $2, $3) RETURNING id',
    [holiday.regionId, holiday.date, holiday.name],
  );
  return id;
}

export async function updateHolidayRow(db: Queryable, holiday: Holiday): Promise<void> {
  await db.query('UPDATE holidays SET date = $2, name = $3, withdrawn_at = $4 WHERE id = $1', [
    holiday.id,
    holiday.date,
    holiday.name,
    holiday.withdrawnAt,
  ]);
}
