import {
  addDays,
  getLocalDate,
  getWeekday,
  MINUTE_MS,
  toInstant,
  type Instant,
  type IsoDate,
} from '@tapak/core/time';
import { queryOne, type Queryable } from '@tapak/server/db/database';
import { seedHoliday, STANDARD_SCHEDULE } from './builders';

export const SAMPLE_TIME_ZONE = 'Asia/Jakarta';
const OPENING_TIME = '07:52';
const END_OF_MORNING = '11:00';

const FIXED_HOLIDAYS = {
  '01-01': 'Tahun Baru Masehi',
  '05-01': 'Hari Buruh Internasional',
  '06-01': 'Hari Lahir Pancasila',
  '08-17': 'Proklamasi Kemerdekaan',
  '12-25': 'Hari Raya Natal',
};

/** The fixed-date national holidays of the year of `date` and the years on either side. */
export async function seedFixedHolidays(
  db: Queryable,
  regencyId: string,
  date: IsoDate,
): Promise<void> {
  const year = Number(date.slice(0, 4));
  for (const holidayYear of [year - 1, year, year + 1]) {
    for (const [monthDay, name] of Object.entries(FIXED_HOLIDAYS)) {
      await seedHoliday(db, regencyId, `${holidayYear}-${monthDay}`, name);
    }
  }
}

/** The time of the latest stored record, or 0 if there is none. */
export async function findLastRecordTime(db: Queryable): Promise<Instant> {
  const { at } = await queryOne<{ at: string | null }>(
    db,
    `SELECT greatest(
       (SELECT max(server_time) FROM taps), (SELECT max(at) FROM security_events),
       (SELECT max(at) FROM notifications), (SELECT max(at) FROM audit_entries),
       (SELECT max(at) FROM tap_reviews), (SELECT max(created_at) FROM applications),
       (SELECT max(created_at) FROM users), (SELECT max(ran_at) FROM close_out_progress)) AS at`,
  );
  return at ? Date.parse(at) : 0;
}

/** The first work day's morning that is neither before the date of `now` nor before a record. */
export async function findOpeningTime(db: Queryable, now: Instant): Promise<Instant> {
  const earliest = (await findLastRecordTime(db)) + MINUTE_MS;
  const holidays = await db.query<{ date: IsoDate }>(
    'SELECT date FROM holidays WHERE withdrawn_at IS NULL',
  );

  for (
    let date = getLocalDate(Math.max(now, earliest), SAMPLE_TIME_ZONE);
    ;
    date = addDays(date, 1)
  ) {
    const isWorkDay =
      STANDARD_SCHEDULE.workDays.includes(getWeekday(date)) &&
      !holidays.some((holiday) => holiday.date === date);
    if (isWorkDay && earliest < toInstant(date, END_OF_MORNING, SAMPLE_TIME_ZONE)) {
      return Math.max(earliest, toInstant(date, OPENING_TIME, SAMPLE_TIME_ZONE));
    }
  }
}
