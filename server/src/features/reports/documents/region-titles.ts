import type { RegionTerms } from '@tapak/core/api/auth';
import type { RegionType } from '@tapak/core/rules/scope';
import type { Issuer, VillageIdentity } from '../data/report-data';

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
  village: Pick<VillageIdentity, 'name' | 'subdistrictName'>,
  terms: RegionTerms,
): string {
  return `${getRegionTitle('village', village.name, terms)}, ${getRegionTitle('subdistrict', village.subdistrictName, terms)}`;
}

export function getIssuerTitle({ type, name, subdistrictName, terms }: Issuer): string {
  if (type === 'village' && subdistrictName)
    return getVillageTitle({ name, subdistrictName }, terms);
  return getRegionTitle(type, name, terms);
}

/** The name without its term, as it stands before the date of a signature. */
export function getBareName({ type, name, terms }: Issuer): string {
  return type === 'regency' ? name.replace(REGENCY_PREFIX, '') : removeTerm(terms[type], name);
}

export function getHeadTitle(issuer: Issuer): string {
  const { type, terms, agencyName } = issuer;
  if (type === 'regency') return `Kepala ${agencyName}`;
  if (type === 'village') return `${terms.head} ${getBareName(issuer)}`;
  const post =
    terms.subdistrict.toLowerCase() === 'kecamatan' ? 'Camat' : `Kepala ${terms.subdistrict}`;
  return `${post} ${getBareName(issuer)}`;
}

export function listLetterheadLines(issuer: Issuer): string[] {
  const { type, name, subdistrictName, regencyName, terms } = issuer;
  const lines = [
    issuer.letterhead ?? `Pemerintah ${getRegionTitle('regency', regencyName, terms)}`,
    subdistrictName ? getRegionTitle('subdistrict', subdistrictName, terms) : issuer.agencyName,
  ];
  if (type === 'village') lines.push(getRegionTitle(type, name, terms));
  return lines.map((line) => line.toUpperCase());
}
