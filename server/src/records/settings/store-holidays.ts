import type { NewHoliday } from '@tapak/core/api/holidays';
import type { Transaction } from '../../context';

/**
 * Adds each holiday, or renames the one that its region already has on that date. `holidays` holds
 * each region and date once. The caller checks scope, audits and settles.
 */
export async function storeHolidays(tx: Transaction, holidays: NewHoliday[]): Promise<void> {
  await tx.query(
    `INSERT INTO holidays (region_id, date, name)
     SELECT * FROM json_to_recordset($1) AS h("regionId" uuid, date date, name text)
     ON CONFLICT (region_id, date) WHERE withdrawn_at IS NULL DO UPDATE SET name = excluded.name`,
    [JSON.stringify(holidays)],
  );
}
