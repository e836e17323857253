import { groupByKey } from '@tapak/core/grouping';
import type { DecidingVillage } from '@tapak/core/rules/application-flow';
import { getLocalDate, type TimeZone } from '@tapak/core/time';
import { prepareStatement, type Queryable } from '../../db/database';
import { listApprovers, type VillageApprover } from '../../records/approvers';

export interface LoadedVillage extends DecidingVillage {
  approvers: VillageApprover[];
}

export async function loadVillages(
  db: Queryable,
  villageIds: string[],
  now: Date,
): Promise<LoadedVillage[]> {
  const villages = await db.query<{ id: string; timezone: TimeZone }>(
    prepareStatement('SELECT id, timezone FROM zoned_regions WHERE id = ANY($1)'),
    [villageIds],
  );
  const approvers = await listApprovers(db, villageIds, now);
  const approversByVillageId = groupByKey(approvers, (approver) => approver.villageId);
  return villages.map(({ id, timezone }) => ({
    id,
    today: getLocalDate(now.getTime(), timezone),
    approvers: approversByVillageId.get(id) ?? [],
  }));
}

export async function loadVillage(
  db: Queryable,
  villageId: string,
  now: Date,
): Promise<LoadedVillage> {
  const [village] = await loadVillages(db, [villageId], now);
  if (!village) throw new Error(`villageId ${villageId} does not exist`);
  return village;
}
