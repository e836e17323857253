import {
  scheduleTermsSchema,
  scheduleVersionSchema,
  type NewSchedule,
  type Schedule,
  type ScheduleChange,
} from '@tapak/core/api/schedules';
import { isDeepStrictEqual } from 'node:util';
import { ApiError, createFieldError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { assertFieldUnchanged } from '../../../input-checks';
import { requireVillage } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import { requestSettlement } from '../../../records/settlement/request-settlement';
import { createAuditRecorder } from '../audit-recorder';
import { parseScheduleTerms, planScheduleWrite } from './plan-write';
import { loadSchedule } from './queries';
import { storeSchedules } from './store-schedules';
import { listScheduleTargets, type ScheduleTarget } from './targets';

async function loadTarget(
  tx: Transaction,
  villageId: string,
  scheduleId: string | null,
): Promise<ScheduleTarget> {
  const [target] = await listScheduleTargets(tx, [villageId], null);
  if (!target) throw new ApiError('not_found');
  return { ...target, scheduleId };
}

const auditSchedule = createAuditRecorder<Schedule>({
  entityType: 'schedule',
  getName: (schedule) => `${schedule.name}, ${schedule.villageName}`,
  getFields: ({ name, isDefault, ...schedule }) => ({
    name,
    isDefault,
    ...scheduleVersionSchema.parse(schedule),
  }),
});

export async function createSchedule(
  tx: Transaction,
  actor: Actor,
  input: NewSchedule,
): Promise<Schedule> {
  await requireVillage(tx, actor, input.villageId, 'full');
  const write = planScheduleWrite(await loadTarget(tx, input.villageId, null), input);
  await storeSchedules(tx, [write], input.name, parseScheduleTerms(input));

  const schedule = await loadSchedule(tx, actor, write.id, write.effectiveFrom);
  await auditSchedule(tx, actor, null, schedule);
  await requestSettlement(tx, [input.villageId]);
  return schedule;
}

export async function updateSchedule(
  tx: Transaction,
  actor: Actor,
  scheduleId: string,
  change: ScheduleChange,
): Promise<Schedule> {
  const current = await loadSchedule(tx, actor, scheduleId);
  assertFieldUnchanged('villageId', change, current);
  if (current.isDefault && change.isDefault === false)
    throw createFieldError('isDefault', 'default_schedule_required');

  const target = await loadTarget(tx, current.villageId, scheduleId);
  // An undated change must not make a schedule start earlier than it was planned to.
  const plannedStart = current.effectiveFrom > target.today ? current.effectiveFrom : null;
  const write = planScheduleWrite(target, {
    isDefault: change.isDefault,
    effectiveFrom: change.effectiveFrom ?? plannedStart,
  });
  const before = await loadSchedule(tx, actor, scheduleId, write.effectiveFrom);
  const terms = parseScheduleTerms({ ...before, ...change });
  const needsVersion =
    write.effectiveFrom < before.effectiveFrom ||
    !isDeepStrictEqual(terms, scheduleTermsSchema.parse(before));
  await storeSchedules(
    tx,
    [needsVersion ? write : { ...write, effectiveFrom: null }],
    change.name ?? before.name,
    terms,
  );

  const after = await loadSchedule(tx, actor, scheduleId, write.effectiveFrom);
  await auditSchedule(tx, actor, before, after);
  await requestSettlement(tx, [after.villageId]);
  return after;
}
