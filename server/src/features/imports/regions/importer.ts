import { insertRegions, updateRegionIdentities } from '../../../records/settings/store-regions';
import { listUpdates, type Importer } from '../importer';
import type { PlannedRegion } from './plan-regions';

export const regionImporter: Importer<PlannedRegion> = {
  entityType: 'region',
  planChanges: (_db, _target, runPlan) => runPlan('planRegionImport', null),
  async storeChanges(tx, { regency }, changes) {
    await updateRegionIdentities(
      tx,
      changes.filter(({ before }) => before).map(({ after }) => after),
    );
    await insertRegions(
      tx,
      regency.id,
      changes.filter(({ before }) => !before).map(({ after }) => after),
    );
    return { updates: listUpdates(changes) };
  },
};
