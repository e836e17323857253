import type { Page } from '@tapak/core/api/paging';
import type { RegionSettingsQuery } from '@tapak/core/api/regions';
import type { NewSpecialHours, SpecialHours } from '@tapak/core/api/schedules';
import type { IsoDate } from '@tapak/core/time';
import { ApiError } from '../../../api-error';
import { queryOne, type Queryable } from '../../../db/database';
import type { Actor } from '../../../records/sessions';
import { listDatedSettings } from '../list-dated-settings';
import { REGENCY_JOIN, REGION_REFERENCE_COLUMNS } from '../region-sql';

const SELECT_SPECIAL_HOURS = `
  SELECT setting.id, setting.name, start_date, end_date, start_time, end_time, day_hours,
    withdrawn_from, ${REGION_REFERENCE_COLUMNS}
  FROM special_hours setting ${REGENCY_JOIN}`;

export function listSpecialHours(
  db: Queryable,
  actor: Actor,
  query: RegionSettingsQuery,
): Promise<Page<SpecialHours>> {
  return listDatedSettings(db, actor, query, {
    selectSql: SELECT_SPECIAL_HOURS,
    searchedColumn: 'setting.name',
  });
}

export async function loadSpecialHours(
  db: Queryable,
  actor: Actor,
  id: string,
): Promise<SpecialHours> {
  const [hours] = await db.query<SpecialHours>(`${SELECT_SPECIAL_HOURS} WHERE setting.id = $2`, [
    actor.regencyId,
    id,
  ]);
  if (!hours) throw new ApiError('not_found');
  return hours;
}

export async function insertSpecialHours(db: Queryable, hours: NewSpecialHours): Promise<string> {
  const { id } = await queryOne<{ id: string }>(
    db,
    `INSERT INTO special_hours (region_id, name, start_date, end_date, start_time, end_time, day_hours)
     VALUES ($1, $2, $3, $4, $5, $6, $7) RETURNING id`,
    [
      hours.regionId,
      hours.name,
      hours.startDate,
      hours.endDate,
      hours.startTime,
      hours.endTime,
      hours.dayHours,
    ],
  );
  return id;
}

export async function setWithdrawalDate(
  db: Queryable,
  id: string,
  withdrawnFrom: IsoDate,
): Promise<void> {
  await db.query('UPDATE special_hours SET withdrawn_from = $2 WHERE id = $1', [id, withdrawnFrom]);
}
