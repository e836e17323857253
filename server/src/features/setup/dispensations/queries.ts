import type { Dispensation, NewDispensation } from '@tapak/core/api/dispensations';
import { dateSchema, idSchema } from '@tapak/core/api/fields';
import type { Page } from '@tapak/core/api/paging';
import type { RegionSettingsQuery } from '@tapak/core/api/regions';
import { z } from 'zod';
import { ApiError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { queryOne, toContainsPattern, type Queryable } from '../../../db/database';
import { createPage, decodeCursor } from '../../../http/paging';
import type { Actor } from '../../../records/sessions';
import { REGENCY_JOIN, REGION_REFERENCE_COLUMNS } from '../region-sql';

const SELECT_DISPENSATIONS = `
  SELECT setting.id, start_date, end_date, part, reason, setting.created_at, withdrawn_at,
    ${REGION_REFERENCE_COLUMNS}
  FROM dispensations setting ${REGENCY_JOIN}`;

const sortKeySchema = z.tuple([dateSchema, idSchema]);

export async function listDispensations(
  db: Queryable,
  actor: Actor,
  query: RegionSettingsQuery,
): Promise<Page<Dispensation>> {
  const [startDate, id] = decodeCursor(query.cursor, sortKeySchema) ?? [];
  const rows = await db.query<Dispensation>(
    `${SELECT_DISPENSATIONS}
     WHERE ($2::uuid IS NULL OR region.id = $2) AND concat_ws(' ', reason, region.name) ILIKE $3
       AND ($4::date IS NULL OR (start_date, setting.id) < ($4, $5))
     ORDER BY start_date DESC, setting.id DESC LIMIT $6`,
    [
      actor.regencyId,
      query.regionId,
      toContainsPattern(query.search),
      startDate,
      id,
      query.limit + 1,
    ],
  );
  return createPage(rows, query.limit, (dispensation) => [dispensation.startDate, dispensation.id]);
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
