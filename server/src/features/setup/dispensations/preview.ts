import type { DispensationCoverage, DispensationPreview } from '@tapak/core/api/dispensations';
import { judgeDay, type DayFacts, type DailyStatus, type ExcusePart } from '@tapak/core/rules/day';
import { resolveDayFacts } from '@tapak/core/rules/resolve-facts';
import { listDates, type Instant, type IsoDate } from '@tapak/core/time';
import type { Queryable } from '../../../db/database';
import { listFinalMonths } from '../../../records/final-months';
import { listVillageIds, requireRegion } from '../../../records/scope';
import type { Actor } from '../../../records/sessions';
import {
  excludeFinalDates,
  loadFactsInBatches,
  type LoadedPerson,
} from '../../../records/settlement/load-facts';

const STATUSES_WITHOUT_TAPS_DUE: (DailyStatus | null)[] = ['holiday', 'off', 'leave'];

/** The days outside final months on which the person had, or will have, to tap. */
function listDueDays(person: LoadedPerson, dates: IsoDate[], now: Instant): DayFacts[] {
  return excludeFinalDates(person, dates)
    .map((date) => resolveDayFacts(person, date))
    .filter((day) => !STATUSES_WITHOUT_TAPS_DUE.includes(judgeDay(day, now).status));
}

function isImprovedByExcuse(day: DayFacts, part: ExcusePart, now: Instant): boolean {
  const { status } = judgeDay(day, now);
  return (
    status !== null && status !== judgeDay({ ...day, excuses: [...day.excuses, part] }, now).status
  );
}

/** Judges the covered days with and without the dispensation. Stores nothing. */
export async function previewDispensation(
  db: Queryable,
  actor: Actor,
  coverage: DispensationCoverage,
): Promise<DispensationPreview> {
  await requireRegion(db, actor, coverage.regionId, 'full');
  const villageIds = new Set(await listVillageIds(db, coverage.regionId));
  const staff = await db.query<{ userId: string }>(
    `SELECT user_id FROM postings
     WHERE village_id = ANY($1) AND (end_date IS NULL OR end_date >= $2) AND start_date <= $3
     GROUP BY user_id ORDER BY min(village_id::text)`,
    [[...villageIds], coverage.startDate, coverage.endDate],
  );
  const userIds = staff.map((person) => person.userId);
  const dates = listDates(coverage.startDate, coverage.endDate);
  const now = Date.parse(actor.serverTime);

  const counts = { personCount: 0, dayCount: 0, excusedDayCount: 0 };
  for await (const people of loadFactsInBatches(db, userIds, coverage)) {
    for (const person of people) {
      const days = listDueDays(person, dates, now).filter((day) => villageIds.has(day.villageId));
      if (days.length > 0) counts.personCount += 1;
      counts.dayCount += days.length;
      counts.excusedDayCount += days.filter((day) =>
        isImprovedByExcuse(day, coverage.part, now),
      ).length;
    }
  }
  return { ...counts, finalMonths: await listFinalMonths(db, coverage.regionId, coverage) };
}
