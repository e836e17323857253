import type { DateRange } from '@tapak/core/rules/facts';
import { getPersonToday } from '@tapak/core/rules/resolve-facts';
import {
  addDays,
  getEarlierDate,
  getFirstDate,
  getLastDate,
  getLocalDate,
  getMonth,
  listDates,
  listMonths,
  type Instant,
  type IsoDate,
  type IsoMonth,
} from '@tapak/core/time';
import type { Transaction } from '../../context';
import { prepareStatement } from '../../db/database';
import { toOpaqueIdsSql } from '../../db/sql-fragments';
import { lockUserVillages, lockVillages } from '../locks';
import { sendNotifications, type NewNotification } from '../notifications';
import { excludeFinalDates, loadFactsInBatches, type LoadedPerson } from './load-facts';
import { storeDays, type ClosedDayChange, type PersonDate } from './store-days';
import { storeRecaps } from './store-recaps';

const LIST_STAFF = prepareStatement(`
  SELECT user_id FROM (
    SELECT user_id, village_id FROM postings
    WHERE (end_date IS NULL OR end_date >= $2) AND start_date <= $3
    UNION ALL
    SELECT user_id, village_id FROM recaps WHERE month BETWEEN $4 AND $5
    UNION ALL
    SELECT user_id, village_id FROM daily_records WHERE NOT closed
  ) staff
  WHERE village_id = ANY(${toOpaqueIdsSql('$1')})
  GROUP BY user_id ORDER BY min(village_id::text)`);

/** Yesterday to tomorrow in every Indonesian time zone: the days that can still be open. */
export function getOpenRange(now: Date): DateRange {
  return {
    startDate: addDays(getLocalDate(now.getTime(), 'Asia/Jakarta'), -1),
    endDate: addDays(getLocalDate(now.getTime(), 'Asia/Jayapura'), 1),
  };
}

function listSettledDays(person: LoadedPerson, dates: IsoDate[], now: Instant): PersonDate[] {
  const tomorrow = addDays(getPersonToday(person, now), 1);
  return excludeFinalDates(person, dates)
    .filter((date) => date <= tomorrow)
    .map((date) => ({ person, date }));
}

/** Settling a whole month, as finalising does, sums everyone's days, whatever their recap holds. */
function listUserIdsToSum(
  people: LoadedPerson[],
  changes: ClosedDayChange[],
  month: IsoMonth,
  range: DateRange,
): Set<string> {
  const coversMonth = range.startDate <= getFirstDate(month) && getLastDate(month) <= range.endDate;
  const subjects = coversMonth ? people : changes.filter(({ date }) => getMonth(date) === month);
  return new Set(subjects.map(({ userId }) => userId));
}

function createClosingNotices({ userId, date, ...day }: ClosedDayChange): NewNotification[] {
  if (day.wasClosed) return [];
  if (day.status === 'absent') return [{ userId, date, kind: 'absence' }];
  return day.missingOut ? [{ userId, date, kind: 'missing_out_tap' }] : [];
}

/**
 * The only writer of daily records, recaps and village totals. It leaves final months alone.
 * The caller holds the people's village locks, and loaded their facts after taking them.
 */
export async function settleFacts(
  tx: Transaction,
  people: LoadedPerson[],
  range: DateRange,
): Promise<void> {
  const now = tx.now().getTime();
  const dates = listDates(range.startDate, range.endDate);
  const days = people.flatMap((person) => listSettledDays(person, dates, now));
  const changes = await storeDays(tx, days, now);
  for (const month of listMonths(range.startDate, range.endDate)) {
    await storeRecaps(tx, people, month, listUserIdsToSum(people, changes, month, range), now);
  }
  await sendNotifications(tx, changes.flatMap(createClosingNotices));
}

/**
 * Call it after changing any fact of these users. `range` is the dates that the change touches;
 * those after tomorrow are left to the close-out.
 */
export async function settleUsers(
  tx: Transaction,
  userIds: string[],
  range: DateRange = getOpenRange(tx.now()),
): Promise<void> {
  const { startDate } = range;
  const endDate = getEarlierDate(range.endDate, getOpenRange(tx.now()).endDate);
  if (startDate > endDate) return;

  await lockUserVillages(tx, userIds);
  for await (const people of loadFactsInBatches(tx, userIds, { startDate, endDate })) {
    await settleFacts(tx, people, { startDate, endDate });
  }
}

/**
 * Settles everyone who has an open day in these villages, or a posting or a recap in a month that
 * `range` touches. Days and recaps outlast their posting where its last day was backdated.
 */
export async function settleVillages(
  tx: Transaction,
  villageIds: string[],
  range: DateRange = getOpenRange(tx.now()),
): Promise<void> {
  const firstMonth = getMonth(range.startDate);
  const lastMonth = getMonth(range.endDate);
  // The statements run in order, so the staff are read under the locks.
  const [, staff] = await Promise.all([
    lockVillages(tx, villageIds),
    tx.query<{ userId: string }>(LIST_STAFF, [
      villageIds,
      getFirstDate(firstMonth),
      getLastDate(lastMonth),
      firstMonth,
      lastMonth,
    ]),
  ]);
  await settleUsers(
    tx,
    staff.map((person) => person.userId),
    range,
  );
}
