import type { IsoDate } from '@tapak/core/time';
import type { Transaction } from '../../../context';
import { LATEST_DEFAULTS } from './queries';

/** A village to which a schedule is about to be written. */
export interface ScheduleTarget {
  villageId: string;
  today: IsoDate;
  /** Null until the village has a schedule. */
  defaultScheduleId: string | null;
  defaultFrom: IsoDate | null;
  /** The schedule to change, or null to add one. */
  scheduleId: string | null;
}

/** The villages in `regionIds`, each with its schedule named `scheduleName`, if it has one. */
export function listScheduleTargets(
  tx: Transaction,
  regionIds: string[],
  scheduleName: string | null,
): Promise<ScheduleTarget[]> {
  return tx.query<ScheduleTarget>(
    `SELECT v.id AS village_id, ($3::timestamptz AT TIME ZONE v.timezone)::date AS today,
       chosen.schedule_id AS default_schedule_id, chosen.effective_from AS default_from,
       (SELECT id FROM schedules WHERE village_id = v.id AND lower(name) = lower($2)
        ORDER BY id = chosen.schedule_id DESC, id LIMIT 1) AS schedule_id
     FROM zoned_regions v LEFT JOIN (${LATEST_DEFAULTS}) chosen ON chosen.village_id = v.id
     WHERE v.type = 'village' AND ARRAY[v.id, v.parent_id, v.regency_id] && $1`,
    [regionIds, scheduleName, tx.now()],
  );
}
