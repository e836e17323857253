import type { Office } from '@tapak/core/api/attendance';
import { getLocalDate } from '@tapak/core/time';
import { randomUUID } from 'node:crypto';
import { ApiError, createFieldError } from '../../api-error';
import type { Transaction } from '../../context';
import { assertDateNotPast } from '../../input-checks';
import { findCountedVillageIds } from './counted-days';

/** An omitted field keeps its value. A new office needs `lat` and `lng`. */
export type OfficeWrite = Pick<Office, 'villageId'> & Partial<Omit<Office, 'id'>>;

export interface StoredOfficeChange {
  before: Office | null;
  after: Office;
}

interface VillageState {
  id: string;
  office: Office | null;
  defaults: Pick<Office, 'radiusM' | 'timezone'>;
}

/** The API's Office, from a row of `offices` with the alias `o`. */
export const OFFICE_JSON = `json_build_object('id', o.id, 'villageId', o.village_id, 'lat', o.lat,
  'lng', o.lng, 'radiusM', o.radius_m, 'timezone', o.timezone, 'startsOn', o.starts_on)`;

function mergeOffice(village: VillageState, write: OfficeWrite): Office {
  const current = village.office ?? { ...village.defaults, id: randomUUID(), startsOn: null };
  const { lat = village.office?.lat, lng = village.office?.lng } = write;
  if (lat === undefined || lng === undefined) throw new ApiError('no_office');
  const {
    radiusM = current.radiusM,
    timezone = current.timezone,
    startsOn = current.startsOn,
  } = write;
  return { id: current.id, villageId: village.id, lat, lng, radiusM, timezone, startsOn };
}

// A new office needs no check: it has no taps yet, and no absence falls before its `entered_on`.
async function assertStartDatesChangeable(
  tx: Transaction,
  changes: StoredOfficeChange[],
): Promise<void> {
  const rescheduled = changes
    .filter(({ before, after }) => before && before.startsOn !== after.startsOn)
    .map(({ after }) => after);
  const now = tx.now();
  const countedIds = await findCountedVillageIds(
    tx,
    rescheduled.map((office) => office.villageId),
    now,
  );
  if (countedIds.size > 0) throw createFieldError('startsOn', 'attendance_already_counted');

  for (const { startsOn, timezone } of rescheduled) {
    if (startsOn) assertDateNotPast('startsOn', startsOn, getLocalDate(now.getTime(), timezone));
  }
}

/**
 * Creates or changes one office for each write. A new office takes the regency's default radius and
 * time zone, and has no start date unless given one. The caller checks scope, audits and settles.
 */
export async function storeOffices(
  tx: Transaction,
  writes: OfficeWrite[],
): Promise<StoredOfficeChange[]> {
  const villages = await tx.query<VillageState>(
    `SELECT v.id, (SELECT ${OFFICE_JSON} FROM offices o WHERE o.village_id = v.id) AS office,
       json_build_object('radiusM', s.default_radius_m, 'timezone', s.default_timezone) AS defaults
     FROM regions v JOIN regency_settings s USING (regency_id) WHERE v.village_id IS NOT NULL AND v.id = ANY($1)`,
    [writes.map((write) => write.villageId)],
  );
  const villagesById = new Map(villages.map((village) => [village.id, village]));
  const changes = writes.map((write) => {
    const village = villagesById.get(write.villageId);
    if (!village) throw new ApiError('not_found');
    return { before: village.office, after: mergeOffice(village, write) };
  });
  await assertStartDatesChangeable(tx, changes);

  await tx.query(
    `INSERT INTO offices AS stored (id, village_id, lat, lng, radius_m, timezone, starts_on,
       entered_on, entered_at)
     SELECT o.*, ($2::timestamptz AT TIME ZONE o.timezone)::date, $2
     FROM json_to_recordset($1) AS o(id uuid, "villageId" uuid, lat float8, lng float8,
       "radiusM" integer, timezone text, "startsOn" date)
     ON CONFLICT (id) DO UPDATE SET lat = excluded.lat, lng = excluded.lng,
       radius_m = excluded.radius_m, timezone = excluded.timezone, starts_on = excluded.starts_on,
       entered_on = CASE WHEN stored.starts_on IS DISTINCT FROM excluded.starts_on
         THEN excluded.entered_on ELSE stored.entered_on END,
       entered_at = CASE WHEN stored.starts_on IS DISTINCT FROM excluded.starts_on
         THEN excluded.entered_at ELSE stored.entered_at END`,
    [JSON.stringify(changes.map(({ after }) => after)), tx.now()],
  );
  return changes;
}
