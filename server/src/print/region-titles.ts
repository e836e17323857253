import type { RegionTerms } from '@tapak/core/api/auth';
import type { RegionType } from '@tapak/core/rules/scope';

const REGENCY_PREFIX = /^(kabupaten|kab\.|kota)\s/i;

/** A name may have been entered with its term, as in `Desa Sukamaju`. */
function removeTerm(term: string, name: string): string {
  return name.toLowerCase().startsWith(`${term.toLowerCase()} `)
    ? name.slice(term.length + 1)
    : name;
}

/** `Desa Sukamaju`, `Kecamatan Tanjung` or `Kabupaten Wanasari`, in the regency's own terms. */
export function getRegionTitle(type: RegionType, name: string, terms: RegionTerms): string {
  if (type === 'regency') return REGENCY_PREFIX.test(name) ? name : `Kabupaten ${name}`;
  return `${terms[type]} ${removeTerm(terms[type], name)}`;
}

/** With the sub-district, because village names repeat. */
export function getVillageTitle(
  village: { name: string; subdistrictName: string },
  terms: RegionTerms,
): string {
  return `${getRegionTitle('village', village.name, terms)}, ${getRegionTitle('subdistrict', village.subdistrictName, terms)}`;
}

/** The name without its term, as it stands before the date of a signature. */
export function getBareName(type: RegionType, name: string, terms: RegionTerms): string {
  return type === 'regency' ? name.replace(REGENCY_PREFIX, '') : removeTerm(terms[type], name);
}
