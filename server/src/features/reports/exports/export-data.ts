import type { ExportFormat } from '@tapak/core/api/reports';
import type { IsoMonth } from '@tapak/core/time';
import type { Queryable } from '../../../db/database';
import type { RegionKey } from '../../../records/region-villages';
import { loadRecapData, loadTapLog } from '../data/recap-data';
import { loadRegisterVillages } from '../data/register-data';
import type { DocumentOrigin } from '../data/report-data';
import { loadVillageContents } from '../data/village-content';
import type { ExportData } from '../render';

export type ExportOptions = { format: ExportFormat } & (
  { kind: 'recap'; month: IsoMonth } | { kind: 'register' }
);

/** `region` limits the result's villages to one sub-district of the issuer. */
export async function loadExportData(
  db: Queryable,
  origin: DocumentOrigin,
  options: ExportOptions,
  region: RegionKey = origin.issuer,
): Promise<ExportData> {
  if (options.kind === 'register') {
    return {
      ...origin,
      kind: 'register',
      villages: await loadRegisterVillages(db, region, origin.createdAt),
    };
  }
  const { month, format } = options;
  // A regency's PDF has no day matrix, which is most of the loading time.
  const includesDays = format === 'xlsx' || origin.issuer.type !== 'regency';
  const hasTapLog = format === 'xlsx' && origin.issuer.type === 'village';
  const [villages, taps] = await Promise.all([
    loadVillageContents(db, region, month, { includesDays }),
    hasTapLog ? loadTapLog(db, region.id, month) : [],
  ]);
  return { ...(await loadRecapData(db, origin, month, villages)), kind: 'recap', taps };
}
