import type { Office } from '@tapak/core/api/attendance';
import {
  OFFICE_JSON,
  storeOffices,
  type OfficeWrite,
} from '../../../records/settings/store-offices';
import { requestSettlement } from '../../../records/settlement/request-settlement';
import { listUpdates, type Importer } from '../importer';

export const officeImporter: Importer<OfficeWrite> = {
  entityType: 'office',
  async planChanges(db, { regency }, runPlan) {
    const rows = await db.query<{ office: Office }>(
      `SELECT ${OFFICE_JSON} AS office FROM villages_in($1) v JOIN offices o ON o.village_id = v.id`,
      [regency.id],
    );
    return runPlan(
      'planOfficeImport',
      rows.map((row) => row.office),
    );
  },
  async storeChanges(tx, _target, writes) {
    const changes = await storeOffices(tx, writes);
    await requestSettlement(
      tx,
      writes.map((write) => write.villageId),
    );
    return { updates: listUpdates(changes) };
  },
};
