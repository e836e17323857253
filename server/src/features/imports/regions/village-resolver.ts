import { parseRegionCode } from '@tapak/core/region-code';
import type { PlanInput } from '../plan';
import { RowError, type ImportReport } from '../report';
import type { DataRow } from '../tables/data-row';
import type { Heading } from '../tables/heading';
import { URBAN_WARD_NAME } from '../values/region-words';
import { VILLAGE_COLUMNS, type VillageField } from './columns';
import {
  assertAgreesWithHeading,
  assertSingleTitleVillage,
  findHeadingValues,
  type VillageMatch,
  type VillageValues,
} from './heading-village';
import type { RegionIndex } from './region-index';
import { requireRegionCode } from './require-code';

/** Returns undefined after it has reported a problem. */
type VillageResolver = (row: DataRow<VillageField>) => VillageMatch | undefined;

function matchByCode(index: RegionIndex, value: string, name: string | undefined): VillageMatch {
  const { code, isUrbanWard } = requireRegionCode(value);
  const village = index.findByCode(code);
  if (!village && isUrbanWard) return 'urban_ward';
  if (village?.type !== 'village') throw new RowError('unknown_village', { value });

  // Another spelling is harmless. The name of another village means that one of the two is wrong.
  const namedVillages = name ? index.findByName('village', name) : [];
  if (name && namedVillages.length > 0 && !namedVillages.includes(village)) {
    throw new RowError('code_name_mismatch', { code, name: village.name, value: name });
  }
  return village;
}

function matchByName(index: RegionIndex, name: string, subdistrictName?: string): VillageMatch {
  const subdistrict = subdistrictName
    ? index.findOneByName('subdistrict', subdistrictName)
    : undefined;
  if (subdistrictName && !subdistrict) {
    throw new RowError('unknown_subdistrict', { value: subdistrictName });
  }
  const village = index.findOneByName('village', name, subdistrict?.id);
  if (village) return village;
  if (URBAN_WARD_NAME.test(name)) return 'urban_ward';
  throw new RowError('unknown_village', {
    value: subdistrict ? `${name}, ${subdistrict.name}` : name,
  });
}

function matchVillage(index: RegionIndex, values: VillageValues): VillageMatch | null {
  const { villageCode, village, subdistrict } = values;
  if (villageCode) return matchByCode(index, villageCode, village);
  if (village && parseRegionCode(village)) return matchByCode(index, village, undefined);
  return village ? matchByName(index, village, subdistrict) : null;
}

export function createVillageResolver(
  { chosenVillageId }: PlanInput,
  index: RegionIndex,
  report: ImportReport,
): VillageResolver {
  const chosenVillage = index.findById(chosenVillageId);
  const matchesByHeading = new Map<Heading, VillageMatch | undefined>();

  function resolveValues(values: VillageValues): VillageMatch | undefined {
    const { villageCode, village = '', subdistrict } = values;
    // The chosen village tells apart the villages that share a name.
    const isChosenName =
      chosenVillage && !villageCode && index.findByName('village', village).includes(chosenVillage);
    const hasKnownSubdistrict = index.findByName('subdistrict', subdistrict ?? '').length > 0;
    if (isChosenName && !hasKnownSubdistrict) return chosenVillage;

    const match = matchVillage(index, values) ?? chosenVillage;
    if (chosenVillage && typeof match === 'object' && match !== chosenVillage) {
      throw new RowError('other_village_chosen', {
        name: index.describeRegion(match),
        chosenName: index.describeRegion(chosenVillage),
      });
    }
    return match;
  }

  function resolveHeading(heading: Heading): VillageMatch {
    assertSingleTitleVillage(index, heading);
    const values = findHeadingValues(index, heading);
    const value = heading.villageNames.at(-1);
    // The chosen village cannot stand for an unknown name that follows another village's.
    const followsOtherName = [...matchesByHeading.keys()].some(
      ({ villageNames }) => value && villageNames.length > 0 && !villageNames.includes(value),
    );
    const isUnknown = !values.village && !values.villageCode;
    const match = isUnknown && followsOtherName ? undefined : resolveValues(values);
    if (match) return match;
    throw value ? new RowError('unknown_village', { value }) : new RowError('village_not_named');
  }

  return ({ location, heading, values }) => {
    if ('village' in values || 'villageCode' in values) {
      return report.attemptRow(location, () => {
        const subdistrict = values.subdistrict ?? heading.subdistrictName;
        const match = resolveValues({ ...values, subdistrict });
        if (!match) throw new RowError('missing_value', { column: VILLAGE_COLUMNS.village });
        assertAgreesWithHeading(index, heading, match);
        return match;
      });
    }
    // A heading's problem is reported once, not for each row under it.
    if (!matchesByHeading.has(heading) && !report.hasProblem(heading.location)) {
      matchesByHeading.set(
        heading,
        report.attemptRow(heading.location, () => resolveHeading(heading)),
      );
    }
    report.needsVillage ||= !matchesByHeading.get(heading);
    return matchesByHeading.get(heading);
  };
}
