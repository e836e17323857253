import {
  scheduleTermsSchema,
  type RolloutResult,
  type ScheduleRollout,
} from '@tapak/core/api/schedules';
import { getLaterDate, type IsoDate } from '@tapak/core/time';
import { createFieldError } from '../../../api-error';
import type { Transaction } from '../../../context';
import { recordAudit } from '../../../records/audit';
import type { Actor } from '../../../records/sessions';
import { requestSettlement } from '../../../records/settlement/request-settlement';
import { loadRegionNames } from '../regions/queries';
import { parseScheduleTerms, planScheduleWrite } from './plan-write';
import { loadSchedulesById } from './queries';
import { storeSchedules } from './store-schedules';
import { listScheduleTargets, type ScheduleTarget } from './targets';

/** For each target, the audit fields of the schedule that the rollout replaces, or null. */
async function loadReplacedSchedules(
  tx: Transaction,
  actor: Actor,
  targets: ScheduleTarget[],
  rollout: { isDefault: boolean; effectiveFrom: IsoDate },
): Promise<(object | null)[]> {
  const scheduleIds = targets.map(
    (target) => target.scheduleId ?? (rollout.isDefault ? target.defaultScheduleId : null),
  );
  const storedIds = scheduleIds.filter((id) => id !== null);
  const schedules = await loadSchedulesById(tx, actor, storedIds, rollout.effectiveFrom);
  return scheduleIds.map((id) => {
    const schedule = id && schedules.get(id);
    if (!schedule) return null;
    return { villageId: schedule.villageId, ...scheduleTermsSchema.parse(schedule) };
  });
}

export async function rollOutSchedule(
  tx: Transaction,
  actor: Actor,
  rollout: ScheduleRollout,
): Promise<RolloutResult> {
  const { name, regionIds, isDefault = true } = rollout;
  const regionNames = await loadRegionNames(tx, actor, regionIds);
  const targets = await listScheduleTargets(tx, regionIds, name);
  if (targets.length === 0) throw createFieldError('regionIds', 'no_villages_in_regions');

  const terms = parseScheduleTerms(rollout);
  const writes = targets.map((target) => planScheduleWrite(target, { ...rollout, isDefault }));
  // The date by which the schedule applies in every village.
  const effectiveFrom = writes
    .map((write) => write.defaultFrom ?? write.effectiveFrom)
    .reduce(getLaterDate);
  const replacedSchedules = await loadReplacedSchedules(tx, actor, targets, {
    isDefault,
    effectiveFrom,
  });
  await storeSchedules(tx, writes, name, terms);

  const villageIds = targets.map((target) => target.villageId);
  const isReplacement = replacedSchedules.some((schedule) => schedule !== null);
  await recordAudit(tx, actor, {
    action: isReplacement ? 'update' : 'create',
    entityType: 'schedule',
    entityId: null,
    entityName: name,
    before: isReplacement ? { records: replacedSchedules } : null,
    after: {
      name,
      isDefault,
      effectiveFrom,
      regionNames,
      villageCount: villageIds.length,
      records: villageIds.map((villageId) => ({ villageId, ...terms })),
    },
  });
  await requestSettlement(tx, villageIds);

  const updatedCount = targets.filter((target) => target.scheduleId !== null).length;
  return { created: targets.length - updatedCount, updated: updatedCount };
}
