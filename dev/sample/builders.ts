import type { Geofence } from '@tapak/core/rules/geofence';
import type { DeductionRates } from '@tapak/core/rules/recap';
import type { RegionType } from '@tapak/core/rules/scope';
import type { ScheduleTerms } from '@tapak/core/rules/shift';
import { addDays, type IsoDate, type IsoMonth, type TimeZone } from '@tapak/core/time';
import type { Transaction } from '@tapak/server/context';
import type { Queryable } from '@tapak/server/db/database';
import { randomUUID } from 'node:crypto';

// These write settings directly and with any date, for sample data, tests and benchmarks.

export const STANDARD_SCHEDULE: ScheduleTerms = {
  workDays: [1, 2, 3, 4, 5],
  startTime: '08:00',
  endTime: '16:00',
  graceMin: 10,
  dayHours: {},
};

export const STANDARD_RATES: DeductionRates = {
  latePctPerEvent: 0.5,
  earlyPctPerEvent: 0.5,
  absentPctPerDay: 2,
  maxPctPerMonth: 10,
};

export interface RegionSeed {
  type: RegionType;
  name: string;
  parentId?: string;
  code?: string;
}

export async function seedRegion(tx: Transaction, region: RegionSeed): Promise<string> {
  const id = randomUUID();
  await tx.query(
    `INSERT INTO regions (id, type, name, code, parent_id, regency_id, created_at)
     VALUES ($1, $2, $3, $4, $5, coalesce((SELECT regency_id FROM regions WHERE id = $5), $1), $6)`,
    [id, region.type, region.name, region.code, region.parentId, tx.now()],
  );
  return id;
}

export interface VillageSeed extends Omit<RegionSeed, 'type'> {
  office: Geofence & { timezone: TimeZone };
  schedule: ScheduleTerms;
  startsOn: IsoDate;
}

/** A village with an office and a default schedule, both in force from `startsOn`. */
export async function seedVillage(tx: Transaction, village: VillageSeed): Promise<string> {
  const { office, schedule, startsOn } = village;
  const id = await seedRegion(tx, { ...village, type: 'village' });
  await tx.query(
    `INSERT INTO offices (village_id, lat, lng, radius_m, timezone, starts_on, entered_on)
     VALUES ($1, $2, $3, $4, $5, $6, $7)`,
    [id, office.lat, office.lng, office.radiusM, office.timezone, startsOn, addDays(startsOn, -1)],
  );
  await tx.query(
    `WITH schedule AS (
       INSERT INTO schedules (village_id, name) VALUES ($1, 'Jam kerja kantor') RETURNING id
     ), version AS (
       INSERT INTO schedule_versions (schedule_id, effective_from, work_days, start_time, end_time,
         grace_min, day_hours)
       SELECT id, $2, $3, $4, $5, $6, $7 FROM schedule
     )
     INSERT INTO default_schedule_versions (village_id, schedule_id, effective_from)
     SELECT $1, id, $2 FROM schedule`,
    [
      id,
      addDays(startsOn, -1),
      schedule.workDays,
      schedule.startTime,
      schedule.endTime,
      schedule.graceMin,
      schedule.dayHours,
    ],
  );
  return id;
}

/** Sets the first sign-in and the privacy acknowledgement to the time of each account's creation. */
export async function seedFirstSignIns(db: Queryable, userIds: string[]): Promise<void> {
  await db.query(
    `UPDATE users SET first_sign_in_at = created_at, privacy_acknowledged_at = created_at
     WHERE id = ANY($1)`,
    [userIds],
  );
}

export async function seedDeductionRule(
  db: Queryable,
  regionId: string,
  month: IsoMonth,
  rates: DeductionRates,
): Promise<void> {
  await db.query(
    `WITH rule AS (INSERT INTO deduction_rules (region_id) VALUES ($1) RETURNING id)
     INSERT INTO deduction_rule_versions (rule_id, effective_month, late_pct_per_event,
       early_pct_per_event, absent_pct_per_day, max_pct_per_month)
     SELECT id, $2, $3, $4, $5, $6 FROM rule`,
    [
      regionId,
      month,
      rates.latePctPerEvent,
      rates.earlyPctPerEvent,
      rates.absentPctPerDay,
      rates.maxPctPerMonth,
    ],
  );
}

export async function seedHoliday(
  db: Queryable,
  regionId: string,
  date: IsoDate,
  name: string,
): Promise<void> {
  await db.query(
    'INSERT INTO holidays (region_id, date, name) VALUES ($1, $2, $3) ON CONFLICT DO NOTHING',
    [regionId, date, name],
  );
}
