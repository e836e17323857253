import type { RegionTerms } from '@tapak/core/api/auth';

export const URBAN_WARD_NAME = /^(kelurahan (?!\/|dan )|kel\.(?! ?\/))/i;

// Words hold only letters and spaces, so they are safe inside a regular expression.
function toWords(term: string, commonWords: string[]): string[] {
  const word = term
    .toLowerCase()
    .replace(/[^\p{L} ]/gu, '')
    .trim();
  return word ? [...commonWords, word] : commonWords;
}

export function listVillageWords(terms: RegionTerms): string[] {
  return toWords(terms.village, ['desa', 'gampong', 'nagari', 'kampung', 'village', 'ds']);
}

export function listSubdistrictWords(terms: RegionTerms): string[] {
  return toWords(terms.subdistrict, ['kecamatan', 'distrik', 'subdistrict', 'kec']);
}
