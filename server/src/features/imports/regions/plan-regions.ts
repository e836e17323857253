import { randomUUID } from 'node:crypto';
import type { PlanInput, StoredRegion } from '../plan';
import { formatLocation, RowError, type ImportReport } from '../report';
import { readDataRows } from '../tables/read-data-rows';
import { REGION_COLUMNS, REGION_LAYOUT } from './columns';
import { readRegionRow, type ListedRegion } from './read-regions';
import { RegionIndex } from './region-index';
import { readRegionName, removeNamePrefixes } from './region-names';
import { selectOwnRegions, summarizeRegionRow } from './select-own-regions';

export interface PlannedRegion {
  before: StoredRegion | null;
  after: StoredRegion;
}

interface Planning {
  regency: StoredRegion;
  index: RegionIndex;
  report: ImportReport;
  listedCodes: Set<string | undefined>;
  /** The first listing of each region, by the region's id. */
  firstListings: Map<string, ListedRegion>;
}

function findParent({ regency, index }: Planning, listed: ListedRegion): StoredRegion {
  if (listed.type === 'subdistrict') return regency;
  const value = listed.code?.parentCode ?? listed.parentName ?? '';
  const parent = listed.code ? index.findByCode(value) : index.findOneByName('subdistrict', value);
  if (!parent) throw new RowError('unknown_subdistrict', { value });
  return parent;
}

/** Matches by code, else by name among the siblings whose codes are not in the file. */
function findStored(
  planning: Planning,
  listed: ListedRegion,
  region: StoredRegion,
): StoredRegion | undefined {
  const { index, listedCodes } = planning;
  const parentId = region.parentId ?? undefined;
  if (!listed.code) return index.findOneByName(region.type, region.name, parentId);
  const stored =
    index.findByCode(region.code) ??
    index
      .findByName(region.type, region.name, parentId)
      .find((sibling) => sibling.code === null || !listedCodes.has(sibling.code));
  if (stored?.code && stored.code !== region.code) {
    throw new RowError('code_differs', { name: index.describeRegion(stored), code: stored.code });
  }
  return stored;
}

function planRegion(planning: Planning, listed: ListedRegion): PlannedRegion | undefined {
  const { index, report, firstListings } = planning;
  if (listed.isUrbanWard && !index.findByCode(listed.code?.code)) {
    report.addSkip(summarizeRegionRow(listed), 'urban_ward');
    return undefined;
  }

  const parent = findParent(planning, listed);
  const name = readRegionName(listed);
  const type = listed.type === 'subdistrict' ? 'subdistrict' : 'village';
  const region: StoredRegion = {
    id: randomUUID(),
    type,
    name,
    code: listed.code?.code ?? null,
    parentId: parent.id,
  };
  const summary = summarizeRegionRow({ ...listed, name }, parent.name);
  const before = findStored(planning, listed, region);
  if (!before) {
    firstListings.set(region.id, listed);
    report.addEntry('created', summary);
    return { before: null, after: region };
  }

  const isRenamed = !index.findByName(type, name, parent.id).includes(before);
  const firstListing = firstListings.get(before.id);
  if (firstListing) {
    const otherRow = formatLocation(firstListing.location);
    if (isRenamed) {
      throw new RowError('repeated_value', {
        column: REGION_COLUMNS.code,
        value: region.code ?? '',
        otherRow,
      });
    }
    if (!listed.isImplied) report.addSkip(summary, 'repeated_row', { otherRow });
    return undefined;
  }

  firstListings.set(before.id, listed);
  const details = [
    ...(isRenamed ? [report.formatChange(REGION_COLUMNS.name, before.name, name)] : []),
    ...(region.code && !before.code
      ? [report.formatChange(REGION_COLUMNS.code, null, region.code)]
      : []),
  ];
  report.addEntry(details.length > 0 ? 'updated' : 'unchanged', summary, details);
  if (details.length === 0) return undefined;
  return {
    before,
    after: { ...before, name: isRenamed ? name : before.name, code: region.code ?? before.code },
  };
}

export async function planRegions(
  input: PlanInput,
  report: ImportReport,
): Promise<PlannedRegion[]> {
  const { regency } = input;
  const rows = await readDataRows(input, REGION_LAYOUT, report);
  const listedRegions = rows.flatMap(
    (row) => report.attemptRow(row.location, () => readRegionRow(row)) ?? [],
  );
  const { regencyCode, ownRegions } = selectOwnRegions(
    regency,
    removeNamePrefixes(listedRegions, input.terms),
    report,
  );
  const planning: Planning = {
    regency,
    report,
    index: new RegionIndex(input.regions, input.terms),
    listedCodes: new Set(ownRegions.map((listed) => listed.code?.code)),
    firstListings: new Map(),
  };

  const changes: PlannedRegion[] = [];
  if (regencyCode !== regency.code)
    changes.push({ before: regency, after: { ...regency, code: regencyCode } });
  for (const type of ['subdistrict', 'village']) {
    for (const listed of ownRegions.filter((region) => region.type === type)) {
      const change = report.attemptRow(listed.location, () => planRegion(planning, listed));
      if (!change) continue;
      planning.index.setRegion(change.after);
      changes.push(change);
    }
  }
  return changes;
}
