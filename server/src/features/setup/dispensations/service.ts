import {
  newDispensationSchema,
  type Dispensation,
  type DispensationChange,
  type NewDispensation,
  type SavedDispensation,
} from '@tapak/core/api/dispensations';
import { ApiError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { assertFieldUnchanged, requireValidInput } from '../../../input-checks';
import { requireRegion } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { requestRegionSettlement } from '../../../records/settlement/request-settlement';
import { createAuditRecorder } from '../audit-recorder';
import { insertDispensation, loadDispensation, updateDispensationRow } from './queries';

const auditDispensation = createAuditRecorder<Dispensation>({
  entityType: 'dispensation',
  getName: (dispensation) => dispensation.regionName,
  getFields: ({ id, regionId, regionType, regionParentName, createdAt, ...fields }) => fields,
});

export async function createDispensation(
  tx: Transaction,
  actor: Actor,
  input: NewDispensation,
): Promise<SavedDispensation> {
  await requireRegion(tx, actor, input.regionId, 'full');
  const dispensation = await loadDispensation(tx, actor, await insertDispensation(tx, input));
  await auditDispensation(tx, actor, null, dispensation);
  return { ...dispensation, ...(await requestRegionSettlement(tx, input.regionId, [input])) };
}

export async function updateDispensation(
  tx: Transaction,
  actor: Actor,
  id: string,
  { withdrawn, ...change }: DispensationChange,
): Promise<SavedDispensation> {
  const before = await loadDispensation(tx, actor, id);
  assertFieldUnchanged('regionId', change, before);
  if (before.withdrawnAt) throw new ApiError('setting_withdrawn');

  const after = { ...before, ...change, withdrawnAt: withdrawn ? tx.now().toISOString() : null };
  requireValidInput(newDispensationSchema, after);

  await updateDispensationRow(tx, after);
  await auditDispensation(tx, actor, before, after, withdrawn ? 'withdraw' : 'update');
  const isMoved = after.startDate !== before.startDate || after.endDate !== before.endDate;
  const ranges = isMoved ? [before, after] : [after];
  return { ...after, ...(await requestRegionSettlement(tx, after.regionId, ranges)) };
}
