import type { DayRecord, MonthHistory } from '@tapak/core/api/attendance';
import { resolveDayFacts } from '@tapak/core/rules/resolve-facts';
import type { TapKind } from '@tapak/core/rules/tap';
import {
  getMonth,
  listDates,
  toInstant,
  type ClockTime,
  type IsoDate,
  type IsoMonth,
} from '@tapak/core/time';
import { loadPersonFacts } from '@tapak/server/records/settlement/load-facts';
import { settleUsers } from '@tapak/server/records/settlement/settle';
import type { Test } from 'supertest';
import { moveCoordinates } from '../sample/coordinates';
import { seedTap } from '../sample/seed-tap';
import { createUniqueCopy, drawPortrait } from '../sample/selfies';
import { TEST_OFFICE_PIN } from './test-regency';
import type { TestServer } from './test-server';
import type { ApiClient, TestUser } from './test-user';

export const TEST_JPEG = await drawPortrait('test');

export interface TapOptions {
  /** How far north of the office the phone is. By default a few meters, different each time. */
  distanceM?: number;
  /** Null sends no selfie. */
  selfie?: Buffer | null;
  fields?: Record<string, string | number | boolean>;
}

/** Sends `POST /taps` at the clock's time. With no options, the tap is accepted with no flag. */
export function sendTap(
  server: TestServer,
  user: ApiClient,
  kind: TapKind,
  options: TapOptions = {},
): Test {
  const { distanceM = 5 + Math.random() * 10, selfie = createUniqueCopy(TEST_JPEG) } = options;
  const request = user.post('/taps').field({
    kind,
    ...moveCoordinates(TEST_OFFICE_PIN, distanceM),
    accuracyM: 10,
    deviceTime: server.context.clock.now().toISOString(),
    mocked: false,
    ...options.fields,
  });
  return selfie ? request.attach('selfie', selfie, 'selfie.jpg') : request;
}

/** Tap times that differ from the shift's. A null time is a missing tap; a null day has no taps. */
export type AttendanceExceptions = Record<
  IsoDate,
  { in?: ClockTime; out?: ClockTime | null } | null
>;

/**
 * Stores on-time taps on each work day from 1 February 2027 to `endDate`, bypassing HTTP and
 * leaving the clock alone. Call `server.advanceTo` afterwards to close the days.
 */
export function seedAttendance(
  server: TestServer,
  user: Pick<TestUser, 'id'>,
  endDate: IsoDate,
  exceptions: AttendanceExceptions = {},
): Promise<void> {
  const range = { startDate: '2027-02-01', endDate };
  return server.transact(async (tx) => {
    const person = await loadPersonFacts(tx, user.id, range);
    for (const date of listDates(range.startDate, endDate)) {
      const { shift, timezone, holidayName, leaveType } = resolveDayFacts(person, date);
      const times = exceptions[date];
      if (!shift || holidayName || leaveType || times === null) continue;

      const inAt = times?.in ? toInstant(date, times.in, timezone) : shift.startsAt;
      const outAt = times?.out ? toInstant(date, times.out, timezone) : shift.endsAt;
      await seedTap(tx, person, TEST_JPEG, { date, kind: 'in', at: inAt });
      if (times?.out !== null)
        await seedTap(tx, person, TEST_JPEG, { date, kind: 'out', at: outAt });
    }
    await settleUsers(tx, [user.id], range);
  });
}

export async function fetchHistory(
  user: ApiClient,
  month: IsoMonth = '2027-02',
): Promise<MonthHistory> {
  const response = await user.get(`/history?month=${month}`).expect(200);
  return response.body as MonthHistory;
}

export async function fetchDay(user: ApiClient, date: IsoDate): Promise<DayRecord | undefined> {
  const history = await fetchHistory(user, getMonth(date));
  return history.days.find((day) => day.date === date);
}
