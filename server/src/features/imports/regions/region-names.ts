import type { RegionTerms } from '@tapak/core/api/auth';
import { regionNameSchema } from '@tapak/core/api/regions';
import type { RegionType } from '@tapak/core/rules/scope';
import { RowError } from '../report';
import { validateCell } from '../tables/data-row';
import { listVillageWords } from '../values/region-words';
import { removeListNumber, toTitleCase } from '../values/text';
import { REGION_COLUMNS } from './columns';
import type { ListedRegion } from './read-regions';

const NUMBER_PREFIX = /^\d{1,3} /;
const SUBDISTRICT_PREFIX = /^(kecamatan |kec\. ?)/i;

export function readRegionName({ name }: ListedRegion): string {
  const column = REGION_COLUMNS.name;
  // In a table of statistics, the column "Desa" holds the number of villages.
  if (!/\p{L}/u.test(name)) throw new RowError('not_a_name', { column, value: name });
  const bareName = removeListNumber(name).replace(SUBDISTRICT_PREFIX, '');
  return validateCell(column, regionNameSchema, toTitleCase(bareName));
}

/** Removes `prefix` from the names of one type only if all have it: Desa Baru and 1 Ilir are names. */
function removeSharedPrefix(
  regions: ListedRegion[],
  type: RegionType,
  prefix: RegExp,
): ListedRegion[] {
  const names = regions
    .filter((region) => region.type === type && !region.isUrbanWard)
    .map(({ name }) => name);
  if (new Set(names).size < 2 || !names.every((name) => prefix.test(name))) return regions;
  return regions.map((region) =>
    region.type === type ? { ...region, name: region.name.replace(prefix, '') } : region,
  );
}

/** Removes the numbering of the ministry's decree (`1 Sembung`) and the word "Desa". */
export function removeNamePrefixes(regions: ListedRegion[], terms: RegionTerms): ListedRegion[] {
  const villageWord = new RegExp(`^(${listVillageWords(terms).join('|')})[. ]+(?=\\p{L}{3})`, 'iu');
  let renamedRegions = removeSharedPrefix(regions, 'subdistrict', NUMBER_PREFIX);
  renamedRegions = removeSharedPrefix(renamedRegions, 'village', NUMBER_PREFIX);
  return removeSharedPrefix(renamedRegions, 'village', villageWord);
}
