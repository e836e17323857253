import {
  addDays,
  addMonths,
  getFirstDate,
  getLocalDate,
  getMonth,
  toInstant,
  type Instant,
  type IsoDate,
} from '@tapak/core/time';
import type { TapakServer } from '@tapak/server/app';
import { runTransaction } from '@tapak/server/context';
import { writeDevMarker, type DataSet, type DevMarker } from '../database/ownership';
import type { AdjustableClock } from '../server/clock';
import { seedSampleApplications } from './applications';
import { seedRegion } from './builders';
import {
  findLastRecordTime,
  findOpeningTime,
  SAMPLE_TIME_ZONE,
  seedFixedHolidays,
} from './calendar';
import type { SampleContext } from './context';
import { fillHistory } from './history';
import { SAMPLE_LOGINS } from './logins';
import { seedSamplePersonnel } from './personnel';
import { SAMPLE_REGENCY_CODE, seedAccounts, seedSampleVillages } from './regency';
import { seedSampleReports } from './reports';
import { seedSampleReviews } from './reviews';

const HISTORY_MONTH_COUNT = 3;

async function seedRegency(
  { context }: TapakServer,
  dataSet: DataSet,
  code: string | undefined,
): Promise<string> {
  const regencyId = await runTransaction(context, async (tx) => {
    const dottedCode = code?.replace(/^(\d\d)(\d\d)$/, '$1.$2');
    const regionId = await seedRegion(tx, { type: 'regency', name: 'Wanasari', code: dottedCode });
    await seedAccounts(tx, [{ ...SAMPLE_LOGINS.admin, role: 'admin', regionId }]);
    return regionId;
  });
  await writeDevMarker(context.db, { dataSet, regencyId });
  return regencyId;
}

/** The history is settled in one pass, so its notifications are moved to each day's closing time. */
async function backdateNotifications(
  { context }: TapakServer,
  startDate: IsoDate,
  today: IsoDate,
): Promise<void> {
  await context.db.query(
    `UPDATE notifications n SET at = d.closes_at, read = n.read OR n.date < $2::date - 4
     FROM daily_records d
     WHERE d.user_id = n.user_id AND d.date = n.date AND n.date >= $1
       AND n.kind IN ('absence', 'missing_out_tap')`,
    [startDate, today],
  );
  // The inbox is ordered by `sequence`, so that column must follow the new times.
  await context.db.query(
    `DO $$ DECLARE notification_id uuid; BEGIN
       FOR notification_id IN SELECT id FROM notifications ORDER BY at, sequence LOOP
         UPDATE notifications SET sequence = DEFAULT WHERE id = notification_id;
       END LOOP;
     END $$`,
  );
}

async function createSample(
  server: TapakServer,
  clock: AdjustableClock,
  realNow: Instant,
): Promise<void> {
  const { context } = server;
  const realToday = getLocalDate(realNow, SAMPLE_TIME_ZONE);
  const startDate = getFirstDate(addMonths(getMonth(realToday), -HISTORY_MONTH_COUNT));
  clock.setTime(toInstant(addDays(startDate, -1), '09:00', SAMPLE_TIME_ZONE));
  const regencyId = await seedRegency(server, 'sample', SAMPLE_REGENCY_CODE);
  await runTransaction(context, (tx) => seedSampleVillages(tx, regencyId, startDate));
  await seedFixedHolidays(context.db, regencyId, realToday);

  const openingTime = await findOpeningTime(context.db, realNow);
  const today = getLocalDate(openingTime, SAMPLE_TIME_ZONE);
  const sample: SampleContext = { context, clock, regencyId, startDate, today };
  const steps = [
    seedSamplePersonnel,
    // Before the taps, so that nobody taps on a day of approved leave.
    seedSampleApplications,
    () => fillHistory(context, regencyId, { startDate, endDate: today }),
    () => backdateNotifications(server, startDate, today),
    () => server.runPendingWork(),
    seedSampleReviews,
    seedSampleReports,
  ];
  for (const runStep of steps) {
    clock.setTime(openingTime, true);
    await runStep(sample);
  }
  clock.setTime(openingTime);
}

/** Fills an unused database, and sets the clock. */
export async function createDataSet(
  server: TapakServer,
  clock: AdjustableClock,
  dataSet: DataSet,
  regencyCode?: string,
  realNow: Instant = Date.now(),
): Promise<void> {
  if (dataSet === 'sample') return createSample(server, clock, realNow);
  clock.setTime(realNow);
  await seedRegency(server, 'empty', regencyCode);
}

/** Sets the clock after the last stored record, and fills the sample's history up to that time. */
export async function resumeDataSet(
  server: TapakServer,
  clock: AdjustableClock,
  { dataSet, regencyId }: DevMarker,
  realNow: Instant = Date.now(),
): Promise<void> {
  const { db } = server.context;
  const lastRecordTime = await findLastRecordTime(db);
  if (dataSet === 'empty') return clock.setTime(Math.max(realNow, lastRecordTime));

  await seedFixedHolidays(db, regencyId, getLocalDate(realNow, SAMPLE_TIME_ZONE));
  const openingTime = await findOpeningTime(db, realNow);
  const startDate = getLocalDate(lastRecordTime, SAMPLE_TIME_ZONE);
  const today = getLocalDate(openingTime, SAMPLE_TIME_ZONE);
  clock.setTime(openingTime);
  await fillHistory(server.context, regencyId, { startDate, endDate: today });
  await backdateNotifications(server, startDate, today);
}
