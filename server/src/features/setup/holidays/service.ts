import type { Holiday, HolidayChange, NewHoliday, SavedHoliday } from '@tapak/core/api/holidays';
import type { DateRange } from '@tapak/core/rules/facts';
import { ApiError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { assertFieldUnchanged } from '../../../input-checks';
import { requireRegion } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { requestRegionSettlement } from '../../../records/settlement/request-settlement';
import { createAuditRecorder } from '../audit-recorder';
import { loadRegionToday } from '../regions/queries';
import { insertHoliday, loadHoliday, updateHolidayRow } from './queries';

const auditHoliday = createAuditRecorder<Holiday>({
  entityType: 'holiday',
  getName: (holiday) => holiday.name,
  getFields: ({ name, date, regionName, withdrawnAt }) => ({ name, date, regionName, withdrawnAt }),
});

function toDateRange({ date }: Holiday): DateRange {
  return { startDate: date, endDate: date };
}

export async function createHoliday(
  tx: Transaction,
  actor: Actor,
  input: NewHoliday,
): Promise<SavedHoliday> {
  await requireRegion(tx, actor, input.regionId, 'full');
  const holiday = await loadHoliday(tx, actor, await insertHoliday(tx, input));
  await auditHoliday(tx, actor, null, holiday);
  return {
    ...holiday,
    ...(await requestRegionSettlement(tx, holiday.regionId, [toDateRange(holiday)])),
  };
}

export async function updateHoliday(
  tx: Transaction,
  actor: Actor,
  holidayId: string,
  { withdrawn, ...change }: HolidayChange,
): Promise<SavedHoliday> {
  const before = await loadHoliday(tx, actor, holidayId);
  assertFieldUnchanged('regionId', change, before);
  if (before.withdrawnAt) throw new ApiError('setting_withdrawn');

  const after = { ...before, ...change, withdrawnAt: withdrawn ? tx.now().toISOString() : null };
  const isMoved = after.date !== before.date;
  const hasStarted = before.date <= (await loadRegionToday(tx, before.regionId));
  if (hasStarted && (withdrawn || isMoved)) throw new ApiError('holiday_started');

  await updateHolidayRow(tx, after);
  await auditHoliday(tx, actor, before, after, withdrawn ? 'withdraw' : 'update');
  const ranges = (isMoved ? [before, after] : [after]).map(toDateRange);
  return { ...after, ...(await requestRegionSettlement(tx, after.regionId, ranges)) };
}
