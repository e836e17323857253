import type {
  NewSpecialHours,
  SpecialHours,
  SpecialHoursWithdrawal,
} from '@tapak/core/api/schedules';
import { getDefaultEffectiveDate } from '@tapak/core/rules/effective-dates';
import { ApiError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { requireRegion } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { assertDateNotPast, auditSettingsChange, loadRegionToday } from '../settings-change';
import { requestRegionSettlement } from '../settlement';
import { insertSpecialHours, loadSpecialHours, setWithdrawalDate } from './queries';

function toAuditFields(hours: SpecialHours): object {
  const { id, regionId, regionType, regionParentName, ...fields } = hours;
  return fields;
}

async function auditAndSettle(
  tx: Transaction,
  actor: Actor,
  before: SpecialHours | null,
  after: SpecialHours,
): Promise<void> {
  await auditSettingsChange(tx, actor, {
    action: before ? 'withdraw' : 'create',
    entityType: 'special_hours',
    entityId: after.id,
    entityName: after.name,
    before: before && toAuditFields(before),
    after: toAuditFields(after),
  });
  await requestRegionSettlement(tx, after.regionId);
}

export async function createSpecialHours(
  tx: Transaction,
  actor: Actor,
  input: NewSpecialHours,
): Promise<SpecialHours> {
  await requireRegion(tx, actor, input.regionId, 'full');
  assertDateNotPast('startDate', input.startDate, await loadRegionToday(tx, input.regionId));

  const hours = await loadSpecialHours(tx, actor, await insertSpecialHours(tx, input));
  await auditAndSettle(tx, actor, null, hours);
  return hours;
}

export async function withdrawSpecialHours(
  tx: Transaction,
  actor: Actor,
  id: string,
  withdrawal: SpecialHoursWithdrawal,
): Promise<SpecialHours> {
  const before = await loadSpecialHours(tx, actor, id);
  const today = await loadRegionToday(tx, before.regionId);
  const withdrawnFrom = withdrawal.effectiveFrom ?? getDefaultEffectiveDate('change', today);
  assertDateNotPast('effectiveFrom', withdrawnFrom, today);
  if (before.withdrawnFrom && before.withdrawnFrom <= withdrawnFrom)
    throw new ApiError('setting_withdrawn');
  if (before.endDate < withdrawnFrom) throw new ApiError('special_hours_ended');

  await setWithdrawalDate(tx, id, withdrawnFrom);
  const after = { ...before, withdrawnFrom };
  await auditAndSettle(tx, actor, before, after);
  return after;
}
