import type { RowLocation } from '@tapak/core/api/imports';
import type { RegionCode } from '@tapak/core/region-code';
import type { RegionType } from '@tapak/core/rules/scope';
import { UnreadableFileError } from '../files/errors';
import { RowError } from '../report';
import { requireText, type DataRow } from '../tables/data-row';
import { URBAN_WARD_NAME } from '../values/region-words';
import { REGION_COLUMNS, type RegionField } from './columns';
import { requireRegionCode } from './require-code';

export interface ListedRegion {
  location: RowLocation;
  type: RegionType | 'province';
  name: string;
  code: RegionCode | null;
  isUrbanWard?: boolean;
  /** The sub-district of a village that has no code. */
  parentName?: string;
  /** A sub-district named beside each of its villages, so a repetition is expected. */
  isImplied?: true;
}

const URBAN_WARD_TYPE = /^kel(urahan)?\b/i;
const PROVINCE_CODE = /^[1-9]\d$/;

function requireCodeOfType(type: RegionType, value: string | null | undefined): RegionCode | null {
  if (!value) return null;
  const code = requireRegionCode(value);
  if (code.type !== type) throw new RowError('invalid_code', { value });
  return code;
}

/** Some lists give only the last block of a village's code, beside its sub-district's code. */
function readCodeText({
  villageCode,
  subdistrictCode,
  code,
}: DataRow<RegionField>['values']): string | undefined {
  const isLastBlock = /^\d{4}$/.test(villageCode ?? '');
  if (!isLastBlock || !subdistrictCode) return villageCode ?? code;
  return `${requireRegionCode(subdistrictCode).code}.${villageCode}`;
}

/** The regions that one row names: one region, or a sub-district and one of its villages. */
export function readRegionRow({ location, heading, values }: DataRow<RegionField>): ListedRegion[] {
  if ('position' in values && !('village' in values)) {
    throw new UnreadableFileError('staff_file_as_regions');
  }
  const codeText = readCodeText(values);
  const nameText = values.village ?? values.name;
  if (codeText && PROVINCE_CODE.test(codeText) && !values.subdistrict) {
    return [{ location, type: 'province', name: nameText ?? codeText, code: null }];
  }

  const code = codeText ? requireRegionCode(codeText) : null;
  const regions: ListedRegion[] = [];
  if (values.subdistrict && (!code || code.type === 'village')) {
    const subdistrictCode = requireCodeOfType(
      'subdistrict',
      code?.parentCode ?? values.subdistrictCode,
    );
    regions.push({
      location,
      type: 'subdistrict',
      name: values.subdistrict,
      code: subdistrictCode,
      isImplied: true,
    });
    if (!code && !nameText) return regions;
  }

  const parentName = values.subdistrict ?? heading.subdistrictName;
  if (!code && !parentName) throw new RowError('missing_value', { column: REGION_COLUMNS.code });
  const type = code?.type ?? 'village';
  const subdistrictName = type === 'subdistrict' ? values.subdistrict : undefined;
  // The ministry's decree names each kelurahan in a column of its own.
  const name = requireText(REGION_COLUMNS.name, nameText ?? subdistrictName ?? values.urbanWard);
  const isUrbanWard =
    code?.isUrbanWard ??
    (URBAN_WARD_NAME.test(name) || URBAN_WARD_TYPE.test(values.villageType ?? ''));
  return [...regions, { location, type, name, code, parentName, isUrbanWard }];
}
