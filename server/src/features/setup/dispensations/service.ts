import {
  newDispensationSchema,
  type Dispensation,
  type DispensationChange,
  type NewDispensation,
  type SavedDispensation,
} from '@tapak/core/api/dispensations';
import { validateInput } from '@tapak/core/errors/field-issues';
import { ApiError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { requireRegion } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { assertFieldUnchanged, auditSettingsChange } from '../settings-change';
import { requestRegionSettlement } from '../settlement';
import { insertDispensation, loadDispensation, updateDispensationRow } from './queries';

function toAuditFields(dispensation: Dispensation): object {
  const { regionName, startDate, endDate, part, reason, withdrawnAt } = dispensation;
  return { regionName, startDate, endDate, part, reason, withdrawnAt };
}

export async function createDispensation(
  tx: Transaction,
  actor: Actor,
  input: NewDispensation,
): Promise<SavedDispensation> {
  await requireRegion(tx, actor, input.regionId, 'full');
  const dispensation = await loadDispensation(tx, actor, await insertDispensation(tx, input));
  await auditSettingsChange(tx, actor, {
    action: 'create',
    entityType: 'dispensation',
    entityId: dispensation.id,
    entityName: dispensation.regionName,
    before: null,
    after: toAuditFields(dispensation),
  });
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
  const validation = validateInput(newDispensationSchema, after);
  if (!validation.success) throw new ApiError('invalid_input', { fields: validation.issues });

  await updateDispensationRow(tx, after);
  await auditSettingsChange(tx, actor, {
    action: withdrawn ? 'withdraw' : 'update',
    entityType: 'dispensation',
    entityId: id,
    entityName: after.regionName,
    before: toAuditFields(before),
    after: toAuditFields(after),
  });
  const isMoved = after.startDate !== before.startDate || after.endDate !== before.endDate;
  const ranges = isMoved ? [before, after] : [after];
  return { ...after, ...(await requestRegionSettlement(tx, after.regionId, ranges)) };
}
