import type { Region } from '@tapak/core/api/regions';
import { createFieldError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { recordAudit } from '../../../records/audit';
import type { Actor } from '../../../records/sessions';
import { updateRegionIdentities } from '../../../records/settings/store-regions';
import { listCodedDescendants } from './queries';

/**
 * A region's code is the prefix of every code below it, so those follow its change to `newCode`.
 * A region's first code must agree with them instead, since they were entered without it.
 */
export async function updateDescendantCodes(
  tx: Transaction,
  actor: Actor,
  region: Region,
  newCode: string,
): Promise<void> {
  const descendants = await listCodedDescendants(tx, region.id);
  const before = descendants.filter(({ code }) => !code.startsWith(newCode));
  if (before.length === 0) return;
  if (region.code === null) throw createFieldError('code', 'region_code_not_prefix');

  const after = before.map((descendant) => ({
    ...descendant,
    code: newCode + descendant.code.slice(newCode.length),
  }));
  await updateRegionIdentities(tx, after);
  await recordAudit(tx, actor, {
    action: 'update',
    entityType: 'region',
    entityId: null,
    entityName: region.name,
    before: { records: before },
    after: { records: after },
  });
}
