import type {
  NewSpecialHours,
  SpecialHours,
  SpecialHoursWithdrawal,
} from '@tapak/core/api/schedules';
import { getDefaultEffectiveDate } from '@tapak/core/rules/effective-dates';
import { ApiError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { assertDateNotPast } from '../../../input-checks';
import { requireRegion } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { requestRegionSettlement } from '../../../records/settlement/request-settlement';
import { createAuditRecorder } from '../audit-recorder';
import { loadRegionToday } from '../regions/queries';
import { insertSpecialHours, loadSpecialHours, setWithdrawalDate } from './queries';

const auditSpecialHours = createAuditRecorder<SpecialHours>({
  entityType: 'special_hours',
  getName: (hours) => hours.name,
  getFields: ({ id, regionId, regionType, regionParentName, ...fields }) => fields,
});

export async function createSpecialHours(
  tx: Transaction,
  actor: Actor,
  input: NewSpecialHours,
): Promise<SpecialHours> {
  await requireRegion(tx, actor, input.regionId, 'full');
  assertDateNotPast('startDate', input.startDate, await loadRegionToday(tx, input.regionId));

  const hours = await loadSpecialHours(tx, actor, await insertSpecialHours(tx, input));
  await auditSpecialHours(tx, actor, null, hours);
  await requestRegionSettlement(tx, hours.regionId);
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
  await auditSpecialHours(tx, actor, before, after);
  await requestRegionSettlement(tx, after.regionId);
  return after;
}
