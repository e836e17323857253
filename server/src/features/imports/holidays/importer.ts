import { storeHolidays } from '../../../records/settings/store-holidays';
import { requestRegionSettlement } from '../../../records/settlement/request-settlement';
import { getOpenRange } from '../../../records/settlement/settle';
import { listUpdates, type Importer } from '../importer';
import type { PlannedHoliday, StoredHoliday } from './plan-holidays';

export const holidayImporter: Importer<PlannedHoliday> = {
  entityType: 'holiday',
  async planChanges(db, { regency, chosenVillageId }, runPlan) {
    const holidays = await db.query<StoredHoliday>(
      `SELECT DISTINCT ON (date) date, name, withdrawn_at IS NOT NULL AS is_withdrawn
       FROM holidays WHERE region_id = $1 ORDER BY date, withdrawn_at NULLS FIRST`,
      [chosenVillageId ?? regency.id],
    );
    return runPlan('planHolidayImport', holidays);
  },
  async storeChanges(tx, { regency, chosenVillageId }, changes) {
    await storeHolidays(
      tx,
      changes.map(({ after }) => after),
    );
    const lastOpenDate = getOpenRange(tx.now()).endDate;
    const ranges = changes
      .filter(({ after }) => after.date <= lastOpenDate)
      .map(({ after }) => ({ startDate: after.date, endDate: after.date }));
    const { finalMonths } = await requestRegionSettlement(
      tx,
      chosenVillageId ?? regency.id,
      ranges,
    );
    return { updates: listUpdates(changes), finalMonths };
  },
};
