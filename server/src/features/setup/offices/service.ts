import type { Office } from '@tapak/core/api/attendance';
import type { ListedOffice, NewOffice, OfficeChange } from '@tapak/core/api/offices';
import { getEarlierDate, getLocalDate } from '@tapak/core/time';
import { ApiError } from '../../../api-error';
import type { Transaction } from '../../../context';
import type { Actor } from '../../../records/sessions';
import { getOpenRange } from '../../../records/settlement/settle';
import { loadRegionDetail } from '../regions/queries';
import { assertFieldUnchanged, auditSettingsChange } from '../settings-change';
import { requestSettlement } from '../settlement';
import { loadOffice } from './queries';
import { storeOffices, type OfficeWrite } from './store-offices';

function toAuditFields({ lat, lng, radiusM, timezone, startsOn }: Office): object {
  return { lat, lng, radiusM, timezone, startsOn };
}

async function storeAuditedOffice(
  tx: Transaction,
  actor: Actor,
  write: OfficeWrite,
): Promise<ListedOffice> {
  const [change] = await storeOffices(tx, [write]);
  if (!change) throw new Error(`storeOffices returned no row for villageId ${write.villageId}`);
  const office = await loadOffice(tx, actor, change.after.id);
  await auditSettingsChange(tx, actor, {
    action: change.before ? 'update' : 'create',
    entityType: 'office',
    entityId: office.id,
    entityName: `${office.villageName}, ${office.subdistrictName}`,
    before: change.before && toAuditFields(change.before),
    after: toAuditFields(office),
  });
  return office;
}

export async function createOffice(
  tx: Transaction,
  actor: Actor,
  input: NewOffice,
): Promise<ListedOffice> {
  const village = await loadRegionDetail(tx, actor, input.villageId);
  if (village.office) throw new ApiError('office_exists');

  const today = getLocalDate(tx.now().getTime(), input.timezone ?? village.timezone);
  const office = await storeAuditedOffice(tx, actor, { startsOn: today, ...input });
  const openRange = getOpenRange(tx.now());
  const startDate = getEarlierDate(office.startsOn ?? today, openRange.startDate);
  await requestSettlement(tx, [village.id], { ...openRange, startDate });
  return office;
}

export async function updateOffice(
  tx: Transaction,
  actor: Actor,
  officeId: string,
  change: OfficeChange,
): Promise<ListedOffice> {
  const stored = await loadOffice(tx, actor, officeId);
  assertFieldUnchanged('villageId', change, stored);

  const office = await storeAuditedOffice(tx, actor, { ...change, villageId: stored.villageId });
  await requestSettlement(tx, [office.villageId]);
  return office;
}
