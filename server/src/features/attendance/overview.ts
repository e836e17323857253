import type { Office, PlannedDay, ScheduleOverview } from '@tapak/core/api/attendance';
import { isDayClosed, judgeDay, type DayFacts } from '@tapak/core/rules/day';
import type { VillageFacts } from '@tapak/core/rules/facts';
import { getVillage, resolveDayFacts, resolveTapDays } from '@tapak/core/rules/resolve-facts';
import { getCurrentDayExpiry, getTapState, selectCurrentDay } from '@tapak/core/rules/tap';
import { addDays, getMonth, getWeekday, listDates, type Instant } from '@tapak/core/time';
import type { Queryable } from '../../db/database';
import { getActorToday, type Actor } from '../../records/sessions';
import { loadPersonFacts } from '../../records/settlement/load-facts';
import { listLatestTaps, loadMonthSummary } from './queries';

function toTimestamp(instant: Instant): string {
  return new Date(instant).toISOString();
}

function toPlannedDay({ date, timezone, shift, holidayName, leaveType }: DayFacts): PlannedDay {
  return {
    date,
    timezone,
    holidayName,
    leaveType,
    shift: shift && {
      startsAt: toTimestamp(shift.startsAt),
      lateAfter: toTimestamp(shift.lateAfter),
      endsAt: toTimestamp(shift.endsAt),
    },
  };
}

function toOffice({ id: villageId, timezone, office }: VillageFacts): Office | null {
  if (!office) return null;
  const { id, lat, lng, radiusM, startsOn } = office;
  return { id, villageId, lat, lng, radiusM, timezone, startsOn };
}

export async function loadScheduleOverview(
  db: Queryable,
  actor: Actor,
  now: Date,
): Promise<ScheduleOverview> {
  const today = getActorToday(actor);
  const [person, taps] = await Promise.all([
    loadPersonFacts(db, actor.id, { startDate: addDays(today, -7), endDate: addDays(today, 6) }),
    listLatestTaps(db, actor.id, today),
  ]);
  const instant = now.getTime();
  const tapDays = resolveTapDays(person, instant);
  const day = selectCurrentDay(tapDays, instant);
  const village = getVillage(person, day.date);
  const monday = addDays(day.date, 1 - getWeekday(day.date));
  const { recap } = await loadMonthSummary(db, actor.id, getMonth(day.date), now);

  return {
    serverTime: now.toISOString(),
    office: toOffice(village),
    allowedMockApps: village.allowedMockApps,
    today: {
      ...toPlannedDay(day),
      ...judgeDay(day, instant),
      state: getTapState(day),
      closed: isDayClosed(day, instant),
      inTap: taps.find((tap) => tap.id === day.inTap?.id) ?? null,
      outTap: taps.find((tap) => tap.id === day.outTap?.id) ?? null,
    },
    validUntil: toTimestamp(getCurrentDayExpiry(tapDays, instant)),
    week: listDates(monday, addDays(monday, 6)).map((date) =>
      toPlannedDay(resolveDayFacts(person, date)),
    ),
    lastTap: taps[0] ?? null,
    recap,
  };
}
