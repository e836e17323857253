import type { RegionType } from './rules/scope';

export interface RegionCode {
  /** With dots, such as `35.24.01.2001`. */
  code: string;
  type: RegionType;
  /** Null for a regency. */
  parentCode: string | null;
  /** A kelurahan: a village-level code whose last block is 1000 to 1999. */
  isUrbanWard: boolean;
}

const DOTTED_CODE = /^([1-9]\d)\.(\d{2})(?:\.(\d{2})(?:\.([1-9]\d{3}))?)?$/;
const UNDOTTED_CODE = /^([1-9]\d)(\d{2})(?:(\d{2})([1-9]\d{3})?)?$/;

/**
 * Parses a Kemendagri code, with or without dots. Returns null for any other `text`, such as a
 * province's code or a BPS sub-district code, which has 7 digits.
 */
export function parseRegionCode(text: string): RegionCode | null {
  const match = DOTTED_CODE.exec(text.trim()) ?? UNDOTTED_CODE.exec(text.trim());
  if (!match) return null;

  const [, province, regency, subdistrict, village] = match;
  const regencyCode = `${province}.${regency}`;
  if (!subdistrict) {
    return { code: regencyCode, type: 'regency', parentCode: null, isUrbanWard: false };
  }
  const subdistrictCode = `${regencyCode}.${subdistrict}`;
  if (!village) {
    return {
      code: subdistrictCode,
      type: 'subdistrict',
      parentCode: regencyCode,
      isUrbanWard: false,
    };
  }
  return {
    code: `${subdistrictCode}.${village}`,
    type: 'village',
    parentCode: subdistrictCode,
    isUrbanWard: village.startsWith('1'),
  };
}
