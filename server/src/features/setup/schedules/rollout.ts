import type { RolloutResult, ScheduleRollout } from '@tapak/core/api/schedules';
import { getLaterDate } from '@tapak/core/time';
import { createFieldError } from '../../../api-error';
import type { Transaction } from '../../../context';
import type { Actor } from '../../../records/sessions';
import { auditSettingsChange } from '../settings-change';
import { requestSettlement } from '../settlement';
import { parseScheduleTerms, planScheduleWrite } from './plan-write';
import { listScheduleTargets, loadRegionNames, storeSchedules } from './store-schedules';

export async function rollOutSchedule(
  tx: Transaction,
  actor: Actor,
  rollout: ScheduleRollout,
): Promise<RolloutResult> {
  const { name, regionIds, effectiveFrom, isDefault = true } = rollout;
  const regionNames = await loadRegionNames(tx, actor, regionIds);
  const targets = await listScheduleTargets(tx, regionIds, name);
  if (targets.length === 0) throw createFieldError('regionIds', 'no_villages_in_regions');

  const terms = parseScheduleTerms(rollout);
  const writes = targets.map((target) => planScheduleWrite(target, { effectiveFrom, isDefault }));
  await storeSchedules(tx, writes, name, terms);

  const updated = targets.filter((target) => target.scheduleId !== null).length;
  // Each village's earlier terms stay readable in its schedule's versions.
  await auditSettingsChange(tx, actor, {
    action: updated > 0 ? 'update' : 'create',
    entityType: 'schedule',
    entityId: null,
    entityName: name,
    before: null,
    after: {
      name,
      isDefault,
      effectiveFrom: writes.map((write) => write.effectiveFrom).reduce(getLaterDate),
      ...terms,
      regionNames,
      villageCount: targets.length,
    },
  });
  await requestSettlement(
    tx,
    targets.map((target) => target.villageId),
  );
  return { created: targets.length - updated, updated };
}
