import { idSchema } from '@tapak/core/api/fields';
import type { ListedOffice, VillageSettingsQuery } from '@tapak/core/api/offices';
import type { Page } from '@tapak/core/api/paging';
import { regionNameSchema } from '@tapak/core/api/regions';
import { z } from 'zod';
import { ApiError } from '../../../api-error';
import { toContainsPattern, type Queryable } from '../../../db/database';
import { createPage, decodeCursor } from '../../../http/paging';
import type { Actor } from '../../../records/sessions';

const SELECT_OFFICES = `
  SELECT o.id, o.village_id, o.lat, o.lng, o.radius_m, o.timezone, o.starts_on,
    v.name AS village_name, subdistrict.name AS subdistrict_name
  FROM offices o
  JOIN regions v ON v.id = o.village_id AND v.regency_id = $1
  JOIN regions subdistrict ON subdistrict.id = v.parent_id`;

const sortKeySchema = z.tuple([regionNameSchema, idSchema]);

export async function listOffices(
  db: Queryable,
  actor: Actor,
  query: VillageSettingsQuery,
): Promise<Page<ListedOffice>> {
  const [villageName, id] = decodeCursor(query.cursor, sortKeySchema) ?? [];
  const rows = await db.query<ListedOffice>(
    `${SELECT_OFFICES}
     WHERE ($2::uuid IS NULL OR v.id = $2) AND concat_ws(' ', v.name, subdistrict.name) ILIKE $3
       AND ($4::text IS NULL OR (lower(v.name), o.id) > (lower($4), $5))
     ORDER BY lower(v.name), o.id LIMIT $6`,
    [
      actor.regencyId,
      query.villageId,
      toContainsPattern(query.search),
      villageName,
      id,
      query.limit + 1,
    ],
  );
  return createPage(rows, query.limit, (office) => [office.villageName, office.id]);
}

export async function loadOffice(
  db: Queryable,
  actor: Actor,
  officeId: string,
): Promise<ListedOffice> {
  const [office] = await db.query<ListedOffice>(`${SELECT_OFFICES} WHERE o.id = $2`, [
    actor.regencyId,
    officeId,
  ]);
  if (!office) throw new ApiError('not_found');
  return office;
}
