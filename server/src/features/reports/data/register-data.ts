import { groupByKey } from '@tapak/core/grouping';
import { compareByReportOrder } from '@tapak/core/rules/positions';
import { prepareStatement, type Queryable } from '../../../db/database';
import { createVillagesSql, type RegionKey } from '../../../records/region-villages';
import type { RegisterEntry, RegisterVillage, VillageIdentity } from './report-data';

/** Everyone who holds or has held a post in each village. Form A.4 has no NIK, so none is read. */
export async function loadRegisterVillages(
  db: Queryable,
  region: RegionKey,
  now: Date,
): Promise<RegisterVillage[]> {
  const villages = await db.query<VillageIdentity>(
    prepareStatement(`SELECT v.id, v.name, v.code, v.subdistrict_id, s.name AS subdistrict_name
     FROM ${createVillagesSql(region)} v JOIN regions s ON s.id = v.parent_id
     ORDER BY s.name, s.id, v.name, v.id`),
    [region.id],
  );
  const entries = await db.query<RegisterEntry & { villageId: string }>(
    prepareStatement(`SELECT DISTINCT ON (p.village_id, p.user_id) p.village_id, u.full_name, p.position, p.role,
       r.nip, r.nipd, r.gender, r.birth_place, r.birth_date, r.religion, r.rank, r.education,
       r.appointment_number, r.appointment_date, r.dismissal_number, r.dismissal_date, r.notes,
       CASE WHEN p.access_ends_at <= $2 THEN 'deactivated' WHEN p.replaced_at <= $2 THEN 'transferred'
         ELSE 'active' END AS status
     FROM ${createVillagesSql(region)} v
     JOIN postings p ON p.village_id = v.id
     JOIN users u ON u.id = p.user_id
     JOIN personnel_records r ON r.user_id = p.user_id
     WHERE (p.previous_id IS NULL OR p.starts_at <= $2)
       AND (p.replaced_at IS NULL OR p.end_date >= p.start_date)
     ORDER BY p.village_id, p.user_id, p.starts_at DESC, p.replaced_at DESC`),
    [region.id, now],
  );
  const entriesByVillageId = groupByKey(entries, (entry) => entry.villageId);
  return villages.flatMap((village) => {
    const villageEntries = entriesByVillageId.get(village.id);
    return villageEntries ? { ...village, entries: villageEntries.sort(compareByReportOrder) } : [];
  });
}
