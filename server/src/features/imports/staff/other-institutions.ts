// Staff lists often include the village's council, neighborhood heads and community organizations.
const INSTITUTIONS = [
  'bpd|badan permusyawaratan|bamus(kam)?|tuha peu?e?t',
  'rt|rw|rukun (tetangga|warga)',
  'lpmd?|lkmd|(tp )?pkk|karang taruna|(sat)?linmas|posyandu|bum ?desa?',
];
const MEMBER_TITLES =
  '(wakil )?ketua|kepala|direktur|sek(re|er)taris|bendahara|anggota|pengurus|kader';
// Anchored, because "Kadus RW 02" and "Staf Administrasi BPD" work for the village government.
const INSTITUTION_POSITION = new RegExp(`^((${MEMBER_TITLES}) )?(${INSTITUTIONS.join('|')})\\b`);
const CHAIR_POSITION = /^(wakil )?ketua$/;

function toLowerCaseWords(position: string): string {
  return position
    .toLowerCase()
    .replace(/\P{L}+/gu, ' ')
    .trim();
}

/**
 * Whether `position` is outside the village government. An institution's own table omits its name,
 * so there only `previousPosition`, from the row above, tells whose secretary a "Sekretaris" is.
 */
export function isOtherInstitutionPosition(position: string, previousPosition = ''): boolean {
  const title = toLowerCaseWords(position);
  if (title === 'sekretaris') return CHAIR_POSITION.test(toLowerCaseWords(previousPosition));
  return title === 'anggota' || CHAIR_POSITION.test(title) || INSTITUTION_POSITION.test(title);
}
