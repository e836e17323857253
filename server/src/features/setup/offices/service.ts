import type { ListedOffice, NewOffice, OfficeChange } from '@tapak/core/api/offices';
import { getEarlierDate, getLocalDate } from '@tapak/core/time';
import { ApiError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { assertFieldUnchanged } from '../../../input-checks';
import type { Actor } from '../../../records/sessions';
import { storeOffices, type OfficeWrite } from '../../../records/settings/store-offices';
import { requestSettlement } from '../../../records/settlement/request-settlement';
import { getOpenRange } from '../../../records/settlement/settle';
import { createAuditRecorder } from '../audit-recorder';
import { loadRegionDetail } from '../regions/queries';
import { loadOffice } from './queries';

const auditOffice = createAuditRecorder<ListedOffice>({
  entityType: 'office',
  getName: (office) => `${office.villageName}, ${office.subdistrictName}`,
  getFields: ({ lat, lng, radiusM, timezone, startsOn }) => ({
    lat,
    lng,
    radiusM,
    timezone,
    startsOn,
  }),
});

async function storeOffice(
  tx: Transaction,
  actor: Actor,
  write: OfficeWrite,
): Promise<ListedOffice> {
  const [change] = await storeOffices(tx, [write]);
  if (!change) throw new Error(`storeOffices returned no row for villageId ${write.villageId}`);
  return loadOffice(tx, actor, change.after.id);
}

export async function createOffice(
  tx: Transaction,
  actor: Actor,
  input: NewOffice,
): Promise<ListedOffice> {
  const village = await loadRegionDetail(tx, actor, input.villageId);
  if (village.office) throw new ApiError('office_exists');

  const today = getLocalDate(tx.now().getTime(), input.timezone ?? village.timezone);
  const office = await storeOffice(tx, actor, { startsOn: today, ...input });
  await auditOffice(tx, actor, null, office);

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

  const office = await storeOffice(tx, actor, { ...change, villageId: stored.villageId });
  await auditOffice(tx, actor, stored, office);
  await requestSettlement(tx, [office.villageId]);
  return office;
}
