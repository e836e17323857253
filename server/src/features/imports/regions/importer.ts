import { insertRegions, updateRegionIdentities } from '../../setup/regions/store-regions';
import { listUpdates, type Importer } from '../importer';
import type { RegionChange } from './plan-regions';

export const regionImporter: Importer<RegionChange> = {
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
