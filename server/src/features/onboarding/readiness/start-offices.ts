import type { OfficeStart, OfficeStartResult } from '@tapak/core/api/onboarding';
import type { Transaction } from '../../../context';
import { recordAudit } from '../../../records/audit';
import { lockRegency } from '../../../records/locks';
import { requireRegion } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { storeOffices } from '../../../records/settings/store-offices';
import { requestSettlement } from '../../../records/settlement/request-settlement';

export async function startOffices(
  tx: Transaction,
  actor: Actor,
  { regionId, startsOn }: OfficeStart,
): Promise<OfficeStartResult> {
  await lockRegency(tx, actor.regencyId);
  const region = await requireRegion(tx, actor, regionId ?? actor.regencyId, 'full');
  const offices = await tx.query<{ villageId: string }>(
    'SELECT village_id FROM villages_in($1) JOIN offices USING (village_id) WHERE starts_on IS NULL',
    [region.id],
  );
  const villageCount = offices.length;
  if (villageCount === 0) return { villageCount };

  await storeOffices(
    tx,
    offices.map(({ villageId }) => ({ villageId, startsOn })),
  );
  await recordAudit(tx, actor, {
    action: 'update',
    entityType: 'office',
    entityId: null,
    entityName: region.name,
    before: { startsOn: null },
    after: { startsOn, villageCount },
  });
  await requestSettlement(
    tx,
    offices.map(({ villageId }) => villageId),
  );
  return { villageCount };
}
