import type { Dispensation, NewDispensation } from '@tapak/core/api/dispensations';
import type { Page } from '@tapak/core/api/paging';
import type { RegionSettingsQuery } from '@tapak/core/api/regions';
import { ApiError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { queryOne, type Queryable } from '../../../db/database';
import type { Actor } from '../../../records/sessions';
import { listDatedSettings } from '../list-dated-settings';
import { REGENCY_JOIN, REGION_REFERENCE_COLUMNS } from '../region-sql';

const SELECT_DISPENSATIONS = `
  SELECT setting.id, start_date, end_date, part, reason, setting.created_at, withdrawn_at,
    ${REGION_REFERENCE_COLUMNS}
  FROM dispensations setting ${REGENCY_JOIN}`;

export function listDispensations(
  db: Queryable,
  actor: Actor,
  query: RegionSettingsQuery,
): Promise<Page<Dispensation>> {
  return listDatedSettings(db, actor, query, {
    selectSql: SELECT_DISPENSATIONS,
    searchedColumn: 'setting.reason',
  });
}

export async function loadDispensation(
  db: Queryable,
  actor: Actor,
  id: string,
): Promise<Dispensation> {
  const [dispensation] = await db.query<Dispensation>(
    `${SELECT_DISPENSATIONS} WHERE setting.id = $2`,
    [actor.regencyId, id],
  );
  if (!dispensation) throw new ApiError('not_found');
  return dispensation;
}

export async function insertDispensation(tx: Transaction, input: NewDispensation): Promise<string> {
  const { id } = await queryOne<{ id: string }>(
    tx,
    `INSERT INTO dispensations (region_id, start_date, end_date, part, reason, created_at)
     VALUES ($1, $2, $3, $4, $5, $6) RETURNING id`,
    [input.regionId, input.startDate, input.endDate, input.part, input.reason, tx.now()],
  );
  return id;
}

export async function updateDispensationRow(db: Queryable, row: Dispensation): Promise<void> {
  await db.query(
    `UPDATE dispensations SET start_date = $2, end_date = $3, part = $4, reason = $5, withdrawn_at = $6
     WHERE id = $1`,
    [row.id, row.startDate, row.endDate, row.part, row.reason, row.withdrawnAt],
  );
}
