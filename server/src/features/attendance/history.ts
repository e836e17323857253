import type { HistoryQuery, MonthHistory } from '@tapak/core/api/attendance';
import { getRecordAccess } from '@tapak/core/rules/scope';
import { getEarlierDate, getFirstDate, getLastDate, getLocalDate } from '@tapak/core/time';
import { ApiError } from '../../api-error';
import type { Queryable } from '../../db/database';
import { assertAccess, findRegion, findUser } from '../../records/scope';
import type { Actor } from '../../records/sessions';
import { listDayRecords, loadMonthSummary } from './queries';

/** Of a colleague, an Official sees day statuses and attendance figures only. */
function redactHistory(history: MonthHistory): MonthHistory {
  const { deductionPct, rates, permissionDays, sickDays, dutyDays, ...recap } = history.recap;
  const days = history.days.map((day) => ({ ...day, inTap: null, outTap: null, leaveType: null }));
  return { ...history, summaryOnly: true, days, recap };
}

export async function loadMonthHistory(
  db: Queryable,
  actor: Actor,
  { month, userId }: HistoryQuery,
  now: Date,
): Promise<MonthHistory> {
  const user = userId ? await findUser(db, userId, now) : actor;
  if (!user) throw new ApiError('not_found');

  // A month stays in the scope of the village whose report holds it, also after a transfer.
  const { recap, villageId, isFinal } = await loadMonthSummary(db, user.id, month, now);
  const village = villageId ? await findRegion(db, villageId) : null;
  const access = getRecordAccess(actor, user.id, village ?? user);
  assertAccess(access, 'summary');

  const today = getLocalDate(now.getTime(), village?.timezone ?? actor.timezone);
  const days = await listDayRecords(db, user.id, {
    startDate: getFirstDate(month),
    endDate: getEarlierDate(getLastDate(month), today),
  });
  const history: MonthHistory = {
    user: { id: user.id, fullName: user.fullName, position: user.position },
    summaryOnly: false,
    final: isFinal,
    days,
    recap,
  };
  return access === 'summary' ? redactHistory(history) : history;
}
