import { idSchema } from '@tapak/core/api/fields';
import type { Page } from '@tapak/core/api/paging';
import {
  regionNameSchema,
  type Region,
  type RegionDetail,
  type RegionListQuery,
} from '@tapak/core/api/regions';
import { REGION_TYPES } from '@tapak/core/rules/scope';
import type { IsoDate } from '@tapak/core/time';
import { z } from 'zod';
import { ApiError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { queryOne, toContainsPattern, type Queryable } from '../../../db/database';
import { createPage, decodeCursor } from '../../../http/paging';
import type { Actor } from '../../../records/sessions';
import { findCountedVillageIds } from '../../../records/settings/counted-days';
import { OFFICE_JSON } from '../../../records/settings/store-offices';

const SELECT_REGIONS = `
  SELECT r.id, r.type, r.name, r.code, r.parent_id, parent.name AS parent_name, r.timezone,
    r.address, r.signer_name, r.signer_title, r.signer_nip,
    CASE r.type WHEN 'village' THEN 1 ELSE (SELECT count(*) FROM villages_in(r.id)) END AS village_count,
    CASE WHEN o.id IS NOT NULL THEN ${OFFICE_JSON} END AS office
  FROM zoned_regions r
  LEFT JOIN regions parent ON parent.id = r.parent_id
  LEFT JOIN offices o ON o.village_id = r.id
  WHERE r.regency_id = $1`;

const sortKeySchema = z.tuple([z.enum(REGION_TYPES), regionNameSchema, idSchema]);

/** Lets a label as the app shows it, such as "Desa Sukamaju, Tanjung", match the stored names. */
function normalizeSearch(search: string, { terms }: Actor): string {
  const text = search.toLowerCase().replaceAll(',', '');
  const prefix = [terms.village, terms.subdistrict]
    .map((term) => `${term.toLowerCase()} `)
    .find((term) => text.startsWith(term));
  return text.slice(prefix?.length ?? 0);
}

export async function listRegions(
  db: Queryable,
  actor: Actor,
  query: RegionListQuery,
): Promise<Page<Region>> {
  const [type, name, id] = decodeCursor(query.cursor, sortKeySchema) ?? [];
  const rows = await db.query<Region>(
    `${SELECT_REGIONS}
       AND ($2::region_type IS NULL OR r.type = $2) AND ($3::uuid IS NULL OR r.parent_id = $3)
       AND CASE $4 WHEN 'missing' THEN o.id IS NULL
         WHEN 'not_started' THEN o.id IS NOT NULL AND o.starts_on IS NULL ELSE true END
       AND (replace(concat_ws(' ', r.name, CASE r.type WHEN 'village' THEN parent.name END), ',', '')
         ILIKE $5 OR r.code LIKE $5 OR replace(r.code, '.', '') LIKE $5)
       AND ($6::region_type IS NULL OR (r.type, lower(r.name), r.id) > ($6, lower($7), $8))
     ORDER BY r.type, lower(r.name), r.id LIMIT $9`,
    [
      actor.regencyId,
      query.type,
      query.parentId,
      query.office,
      toContainsPattern(normalizeSearch(query.search, actor)),
      type,
      name,
      id,
      query.limit + 1,
    ],
  );
  return createPage(rows, query.limit, (region) => [region.type, region.name, region.id]);
}

export async function loadRegionDetail(
  db: Queryable,
  actor: Actor,
  regionId: string,
): Promise<RegionDetail> {
  const [region] = await db.query<Region>(`${SELECT_REGIONS} AND r.id = $2`, [
    actor.regencyId,
    regionId,
  ]);
  if (!region) throw new ApiError('not_found');
  const countedIds = await findCountedVillageIds(db, [regionId], new Date(actor.serverTime));
  return { ...region, hasCountedDays: countedIds.has(regionId) };
}

/** The regions below `regionId` that have a code. */
export function listCodedDescendants(
  db: Queryable,
  regionId: string,
): Promise<{ id: string; name: string; code: string }[]> {
  return db.query(
    `SELECT id, name, code FROM regions
     WHERE $1 IN (parent_id, regency_id) AND id <> $1 AND code IS NOT NULL ORDER BY code`,
    [regionId],
  );
}

export async function updateRegionRow(db: Queryable, region: Region): Promise<void> {
  await db.query(
    `UPDATE regions SET name = $2, code = $3, parent_id = $4, address = $5, signer_name = $6,
       signer_title = $7, signer_nip = $8
     WHERE id = $1`,
    [
      region.id,
      region.name,
      region.code,
      region.parentId,
      region.address,
      region.signerName,
      region.signerTitle,
      region.signerNip,
    ],
  );
}

/** The latest current date in the region's time zones: no village has that date in its past. */
export async function loadRegionToday(tx: Transaction, regionId: string): Promise<IsoDate> {
  const { today } = await queryOne<{ today: IsoDate }>(
    tx,
    `SELECT max(($2::timestamptz AT TIME ZONE timezone)::date) AS today
     FROM zoned_regions WHERE $1 IN (id, parent_id, regency_id)`,
    [regionId, tx.now()],
  );
  return today;
}

/** Throws `not_found` unless every region is in the actor's regency. */
export async function loadRegionNames(
  tx: Transaction,
  actor: Actor,
  regionIds: string[],
): Promise<string[]> {
  const regions = await tx.query<{ name: string }>(
    'SELECT name FROM regions WHERE regency_id = $1 AND id = ANY($2) ORDER BY type, name',
    [actor.regencyId, regionIds],
  );
  if (regions.length < new Set(regionIds).size) throw new ApiError('not_found');
  return regions.map((region) => region.name);
}
