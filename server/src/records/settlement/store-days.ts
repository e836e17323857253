import { isDayClosed, judgeDay, type DailyStatus } from '@tapak/core/rules/day';
import type { PersonFacts } from '@tapak/core/rules/facts';
import { findPosting, resolveDayFacts } from '@tapak/core/rules/resolve-facts';
import type { Instant, IsoDate } from '@tapak/core/time';
import type { Transaction } from '../../context';
import { prepareStatement } from '../../db/database';
import { qualifyColumns } from '../../db/sql-fragments';

export interface PersonDate {
  person: PersonFacts;
  date: IsoDate;
}

/** A change to a day that is closed, or was before the change. */
export interface ClosedDayChange {
  userId: string;
  date: IsoDate;
  status: DailyStatus | null;
  missingOut: boolean;
  wasClosed: boolean;
}

const VALUE_COLUMNS = [
  'village_id',
  'timezone',
  'starts_at',
  'late_after',
  'ends_at',
  'closes_at',
  'closed',
  'status',
  'late_min',
  'early_min',
  'missing_out',
  'excused',
  'holiday_name',
  'leave_type',
  'in_tap_id',
  'out_tap_id',
];

// A date outside every posting gets no new record, but one that exists is updated: a backdated
// deactivation turns its absences into days off. The outer query sees the rows as they were.
const UPSERT_DAYS = prepareStatement(`
  WITH changed AS (
    INSERT INTO daily_records AS stored (user_id, date, ${VALUE_COLUMNS.join(', ')})
    SELECT "userId", date, "villageId", timezone, to_timestamp("startsAt" / 1000),
      to_timestamp("lateAfter" / 1000), to_timestamp("endsAt" / 1000),
      to_timestamp("closesAt" / 1000), closed, status, "lateMin", "earlyMin", "missingOut",
      excused, "holidayName", "leaveType", "inTapId", "outTapId"
    FROM json_to_recordset($1) AS day("userId" uuid, date date, "villageId" uuid, timezone text,
      "startsAt" bigint, "lateAfter" bigint, "endsAt" bigint, "closesAt" bigint, closed boolean,
      status day_status, "lateMin" integer, "earlyMin" integer, "missingOut" boolean,
      excused excuse_part, "holidayName" text, "leaveType" leave_type, "inTapId" uuid,
      "outTapId" uuid, "isPosted" boolean)
    WHERE "isPosted"
      OR (SELECT true FROM daily_records WHERE user_id = day."userId" AND date = day.date)
    ON CONFLICT (user_id, date) DO UPDATE
      SET (${VALUE_COLUMNS.join(', ')}) = (${qualifyColumns('excluded', VALUE_COLUMNS)})
      WHERE (${qualifyColumns('stored', VALUE_COLUMNS)})
        IS DISTINCT FROM (${qualifyColumns('excluded', VALUE_COLUMNS)})
    RETURNING user_id, date, status, missing_out, closed
  )
  SELECT c.user_id, c.date, c.status, c.missing_out, coalesce(previous.closed, false) AS was_closed
  FROM changed c
  LEFT JOIN LATERAL (
    SELECT closed FROM daily_records WHERE user_id = c.user_id AND date = c.date LIMIT 1
  ) previous ON true
  WHERE c.closed OR previous.closed
  ORDER BY c.date`);

function createDayRow({ person, date }: PersonDate, now: Instant): object {
  const facts = resolveDayFacts(person, date);
  return {
    userId: person.userId,
    date,
    villageId: facts.villageId,
    timezone: facts.timezone,
    closesAt: facts.closesAt,
    closed: isDayClosed(facts, now),
    holidayName: facts.holidayName,
    leaveType: facts.leaveType,
    inTapId: facts.inTap?.id,
    outTapId: facts.outTap?.id,
    isPosted: findPosting(person, date) !== undefined,
    ...facts.shift,
    ...judgeDay(facts, now),
  };
}

/** Judges each day and writes those whose record differs. */
export function storeDays(
  tx: Transaction,
  days: PersonDate[],
  now: Instant,
): Promise<ClosedDayChange[]> {
  const rows = days.map((day) => createDayRow(day, now));
  return tx.query<ClosedDayChange>(UPSERT_DAYS, [JSON.stringify(rows)]);
}
