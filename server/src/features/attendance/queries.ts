import type { DayRecord, Recap } from '@tapak/core/api/attendance';
import type { Tap } from '@tapak/core/api/taps';
import type { DateRange } from '@tapak/core/rules/facts';
import { sumMonth } from '@tapak/core/rules/recap';
import type { TapKind } from '@tapak/core/rules/tap';
import type { IsoDate, IsoMonth } from '@tapak/core/time';
import { prepareStatement, type Queryable } from '../../db/database';
import { toIsoSql } from '../../db/sql-fragments';
import { createTapJsonSql } from '../../records/taps';

export interface MonthSummary {
  recap: Recap;
  /** The village whose report holds the month; null where the user had no posting in it. */
  villageId: string | null;
  isFinal: boolean;
}

/** A month with no stored recap has zero figures. */
export async function loadMonthSummary(
  db: Queryable,
  userId: string,
  month: IsoMonth,
  now: Date,
): Promise<MonthSummary> {
  const [row] = await db.query<Recap & Omit<MonthSummary, 'recap'>>(
    prepareStatement(`SELECT r.*, coalesce(m.is_final, false) AS is_final
        FROM recaps r LEFT JOIN village_months m USING (village_id, month)
        WHERE r.user_id = $1 AND r.month = $2`),
    [userId, month],
  );
  if (row) {
    const { villageId, isFinal, ...recap } = row;
    return { recap, villageId, isFinal };
  }
  const recap: Recap = {
    ...sumMonth([], null),
    userId,
    month,
    rates: null,
    throughDate: null,
    version: 0,
    generatedAt: now.toISOString(),
  };
  return { recap, villageId: null, isFinal: false };
}

/** A user's month is on one page of this index, and on a page for each tap in the index of ids. */
function createDayTapSql(kind: TapKind): string {
  return createTapJsonSql(`(tap.user_id, tap.date, tap.kind) = (d.user_id, d.date, '${kind}')`);
}

export function listDayRecords(
  db: Queryable,
  userId: string,
  range: DateRange,
): Promise<DayRecord[]> {
  return db.query<DayRecord>(
    prepareStatement(`SELECT d.date, d.timezone, d.holiday_name, d.leave_type, d.status, d.closed, d.late_min,
          d.early_min, d.missing_out, d.excused,
          CASE WHEN d.starts_at IS NOT NULL THEN json_build_object(
            'startsAt', ${toIsoSql('d.starts_at')}, 'lateAfter', ${toIsoSql('d.late_after')},
            'endsAt', ${toIsoSql('d.ends_at')}) END AS shift,
          ${createDayTapSql('in')} AS in_tap,
          ${createDayTapSql('out')} AS out_tap
        FROM daily_records d WHERE d.user_id = $1 AND d.date BETWEEN $2 AND $3 ORDER BY d.date`),
    [userId, range.startDate, range.endDate],
  );
}

/** The user's latest taps up to `endDate`, newest first: enough to cover two days. */
export async function listLatestTaps(
  db: Queryable,
  userId: string,
  endDate: IsoDate,
): Promise<Tap[]> {
  const rows = await db.query<{ tap: Tap }>(
    prepareStatement(`SELECT ${createTapJsonSql('tap.id = t.id')} AS tap FROM taps t
        WHERE t.user_id = $1 AND t.date <= $2 ORDER BY t.date DESC, t.kind DESC LIMIT 4`),
    [userId, endDate],
  );
  return rows.map((row) => row.tap);
}
