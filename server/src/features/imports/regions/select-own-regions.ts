import { WHOLE_FILE } from '../files/errors';
import type { StoredRegion } from '../plan';
import type { ImportReport, RowSummary } from '../report';
import { toMatchKey } from '../values/text';
import { REGION_COLUMNS } from './columns';
import type { ListedRegion } from './read-regions';

const REGENCY_CODE_LENGTH = '35.24'.length;

export function summarizeRegionRow(
  { location, name, code }: ListedRegion,
  parentName?: string,
): RowSummary {
  return { location, title: name, subtitle: [parentName, code?.code].filter(Boolean).join(' · ') };
}

function getRegencyCode(region: ListedRegion): string | undefined {
  return region.code?.code.slice(0, REGENCY_CODE_LENGTH);
}

function toRegencyKey(name: string): string {
  return toMatchKey(name.replace(/^(kabupaten |kab\.)/i, ''));
}

/** A regency with no code yet takes the file's only one, or else the one listed under its name. */
function findRegencyCode(regency: StoredRegion, regions: ListedRegion[]): string | null {
  const listedCodes = [...new Set(regions.flatMap((region) => getRegencyCode(region) ?? []))];
  if (listedCodes.length <= 1) return listedCodes[0] ?? null;
  const namesake = regions.find(
    ({ type, name }) => type === 'regency' && toRegencyKey(name) === toRegencyKey(regency.name),
  );
  return namesake?.code?.code ?? null;
}

/** Returns the regency's own sub-districts and villages, and reports every other row. */
export function selectOwnRegions(
  regency: StoredRegion,
  regions: ListedRegion[],
  report: ImportReport,
): { regencyCode: string | null; ownRegions: ListedRegion[] } {
  const regencyCode = regency.code ?? findRegencyCode(regency, regions);
  const ownRegions: ListedRegion[] = [];
  let otherCount = 0;
  for (const region of regions) {
    if (region.type === 'province' || (region.code && getRegencyCode(region) !== regencyCode)) {
      otherCount += 1;
      report.addSkip(summarizeRegionRow(region), 'other_regency');
    } else if (region.type !== 'regency') {
      ownRegions.push(region);
    } else if (regencyCode && !regency.code) {
      const change = report.formatChange(REGION_COLUMNS.code, null, regencyCode);
      report.addEntry('updated', summarizeRegionRow({ ...region, name: regency.name }), [change]);
    } else {
      report.addEntry('unchanged', summarizeRegionRow({ ...region, name: regency.name }));
    }
  }
  if (otherCount > 0 && otherCount === regions.length && !report.hasProblem()) {
    if (regencyCode) report.addProblem(WHOLE_FILE, 'other_regency_file', { code: regencyCode });
    else report.addProblem(WHOLE_FILE, 'regency_code_unknown');
  }
  return { regencyCode, ownRegions };
}
