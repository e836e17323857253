import type { Role, VILLAGE_ROLES } from './scope';

/** A regency's own titles for the two posts, such as Keuchik for the Head. */
export interface PostTitles {
  head: string;
  secretary: string;
}

export interface StaffMember {
  role: Role;
  position: string;
  fullName: string;
}

/** The positions below Head and Secretary in report order, each with its common spellings. */
const STAFF_POSITIONS = [
  { title: 'Kasi Pemerintahan', pattern: /^kasi pem(erintahan)?\b/ },
  { title: 'Kasi Kesejahteraan', pattern: /^kasi kes/ },
  { title: 'Kasi Pelayanan', pattern: /^kasi\b/ },
  { title: 'Kaur Tata Usaha dan Umum', pattern: /^kaur (tata usaha|tu|umum)\b/ },
  { title: 'Kaur Keuangan', pattern: /^kaur keu/ },
  { title: 'Kaur Perencanaan', pattern: /^kaur\b/ },
  { title: 'Kepala Dusun', pattern: /^(kepala (dusun|kewilayahan|wilayah)|kadus|kasun)\b/ },
  { title: 'Staf Desa', pattern: /^staff?\b/ },
];

const ROLE_ORDER: readonly Role[] = ['head', 'secretary', 'official', 'monitor', 'admin'];
const HEAD_TITLES = [
  'kepala desa',
  'kades',
  'keuchik',
  'geuchik',
  'wali nagari',
  'kepala kampung',
  'ka desa',
  'kep desa',
  'kuwu',
  'petinggi',
  'perbekel',
  'pembakal',
  'hukum tua',
  'keuchiek',
  'reje',
  'datok penghulu',
  'kepala pekon',
  'kepala tiyuh',
  'kepala lembang',
  'village head',
];
const SECRETARY_TITLES = [
  'sekretaris desa',
  'sekdes',
  'carik',
  'sekretaris gampong',
  'sekretaris nagari',
  'sekretaris kampung',
  'sek desa',
  'sekr desa',
  'sek des',
  'keurani gampong',
  'sekretaris pekon',
  'village secretary',
];

const collator = new Intl.Collator('id', { numeric: true });

function normalizePosition(position: string): string {
  return position
    .toLowerCase()
    .replace(/[^\p{L}\p{N}]+/gu, ' ')
    .trim()
    .replace(/^(kepala seksi|kasie)\b/, 'kasi')
    .replace(/^kepala urusan\b/, 'kaur')
    .replace(/\bsekertaris\b/, 'sekretaris');
}

function getPositionRank(position: string): number {
  const normalizedPosition = normalizePosition(position);
  const index = STAFF_POSITIONS.findIndex(({ pattern }) => pattern.test(normalizedPosition));
  return index === -1 ? STAFF_POSITIONS.length : index;
}

function startsWithTitle(normalizedPosition: string, titles: string[]): boolean {
  return titles.some((title) =>
    `${normalizedPosition} `.startsWith(`${normalizePosition(title)} `),
  );
}

/** A position is free text. These are the suggestions, in report order. */
export function listSuggestedPositions(titles: PostTitles): string[] {
  return [titles.head, titles.secretary, ...STAFF_POSITIONS.map(({ title }) => title)];
}

/** Head, Secretary, the suggested positions, then any other; equal positions by name. */
export function compareByReportOrder(first: StaffMember, second: StaffMember): number {
  return (
    ROLE_ORDER.indexOf(first.role) - ROLE_ORDER.indexOf(second.role) ||
    getPositionRank(first.position) - getPositionRank(second.position) ||
    collator.compare(first.position, second.position) ||
    collator.compare(first.fullName, second.fullName)
  );
}

/** An interim holder (Pj.) has the post's role. An acting one (Plh., Plt.) does not. */
export function inferRoleFromPosition(
  position: string,
  titles: PostTitles,
): (typeof VILLAGE_ROLES)[number] {
  const title = normalizePosition(position).replace(/^(pjs?|penjabat) /, '');
  if (/ pl[ht]$/.test(title)) return 'official';
  if (startsWithTitle(title, [titles.head, ...HEAD_TITLES])) return 'head';
  const isSecretary =
    title === 'sekretaris' || startsWithTitle(title, [titles.secretary, ...SECRETARY_TITLES]);
  return isSecretary ? 'secretary' : 'official';
}

/** The position that goes with `role`, or an empty string for a role with no single position. */
export function getPostTitle(role: Role, titles: PostTitles): string {
  return role === 'head' || role === 'secretary' ? titles[role] : '';
}
