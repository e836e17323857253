import { addMonths, getFirstDate, getMonth, toInstant, type IsoMonth } from '@tapak/core/time';
import { countUndecidedApplications } from '@tapak/server/features/applications/undecided';
import { finaliseMonth } from '@tapak/server/features/reports/finalising/finalise';
import { SAMPLE_TIME_ZONE } from './calendar';
import { loadActor, type SampleContext } from './context';
import { SAMPLE_LOGINS } from './logins';

const FINAL_NEIGHBOR_COUNT = 3;

async function finaliseAsHead(
  { context, clock }: SampleContext,
  employeeId: string,
  month: IsoMonth,
): Promise<void> {
  const openingTime = clock.now().getTime();
  const firstMorning = toInstant(getFirstDate(addMonths(month, 1)), '09:15', SAMPLE_TIME_ZONE);
  clock.setTime(Math.min(firstMorning, openingTime), true);
  const head = await loadActor(context, employeeId);
  const { villageId } = head;
  // Early in a month, the sample's pending applications can lie in the month before.
  if (villageId && (await countUndecidedApplications(context.db, villageId, month)) === 0) {
    await finaliseMonth(context, head, { villageId, month });
  }
  clock.setTime(openingTime, true);
}

/** Leaves last month for the sample Head to finalise, while some other villages already have. */
export async function seedSampleReports(sample: SampleContext): Promise<void> {
  const { context, clock, today } = sample;
  const lastMonth = addMonths(getMonth(today), -1);
  const sampleHeadId = SAMPLE_LOGINS.head.employeeId;
  await finaliseAsHead(sample, sampleHeadId, addMonths(lastMonth, -1));

  const otherHeads = await context.db.query<{ employeeId: string }>(
    `SELECT employee_id FROM users_at($1) WHERE role = 'head' AND active AND employee_id <> $2
     ORDER BY employee_id LIMIT $3`,
    [clock.now(), sampleHeadId, FINAL_NEIGHBOR_COUNT],
  );
  for (const { employeeId } of otherHeads) await finaliseAsHead(sample, employeeId, lastMonth);
}
