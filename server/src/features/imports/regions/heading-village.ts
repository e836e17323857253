import { parseRegionCode } from '@tapak/core/region-code';
import type { StoredRegion } from '../plan';
import { RowError } from '../report';
import type { DataRow } from '../tables/data-row';
import type { Heading } from '../tables/heading';
import { URBAN_WARD_NAME } from '../values/region-words';
import { toMatchKey } from '../values/text';
import type { VillageField } from './columns';
import type { RegionIndex } from './region-index';

export type VillageValues = DataRow<VillageField>['values'];
export type VillageMatch = StoredRegion | 'urban_ward';

/** The heading's village, if it is one of the regency's. A title is free text, so it may be none. */
export function findHeadingValues(index: RegionIndex, heading: Heading): VillageValues {
  const names = heading.villageNames.length > 0 ? heading.villageNames : [heading.sheetName ?? ''];
  const code = parseRegionCode(heading.villageCode ?? heading.sheetName ?? '');
  return {
    villageCode: code?.type === 'village' ? code.code : undefined,
    village: names.find((name) => URBAN_WARD_NAME.test(name) || index.isVillageName(name)),
    subdistrict: heading.subdistrictName,
  };
}

export function assertSingleTitleVillage(index: RegionIndex, { villageNames }: Heading): void {
  const [name = '', ...otherNames] = villageNames.filter((text) => index.isVillageName(text));
  // "Baru" is only a shorter reading of "Kampung Baru".
  const otherName = otherNames.find((text) => !toMatchKey(name).endsWith(toMatchKey(text)));
  if (otherName) throw new RowError('several_title_villages', { name, otherName });
}

export function assertAgreesWithHeading(
  index: RegionIndex,
  heading: Heading,
  match: VillageMatch,
): void {
  const titleVillages = heading.villageNames.flatMap((name) => index.findByName('village', name));
  const [titleVillage] = titleVillages;
  if (!titleVillage || match === 'urban_ward' || titleVillages.includes(match)) return;
  throw new RowError('title_village_differs', { titleName: titleVillage.name, name: match.name });
}
