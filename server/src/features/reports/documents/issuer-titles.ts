import { getBareName, getRegionTitle, getVillageTitle } from '../../../print/region-titles';
import type { Issuer } from '../data/report-data';

export function getIssuerTitle({ type, name, subdistrictName, terms }: Issuer): string {
  if (type === 'village' && subdistrictName)
    return getVillageTitle({ name, subdistrictName }, terms);
  return getRegionTitle(type, name, terms);
}

export function getHeadTitle({ type, name, terms, agencyName }: Issuer): string {
  if (type === 'regency') return `Kepala ${agencyName}`;
  if (type === 'village') return `${terms.head} ${getBareName(type, name, terms)}`;
  const post =
    terms.subdistrict.toLowerCase() === 'kecamatan' ? 'Camat' : `Kepala ${terms.subdistrict}`;
  return `${post} ${getBareName(type, name, terms)}`;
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
