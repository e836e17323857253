import type { IsoDate } from '@tapak/core/time';
import type { NoteCode } from '../texts/notes';
import { parseDate } from '../values/dates';
import { toMatchKey } from '../values/text';
import type { StaffValues } from './columns';
import { isOtherInstitutionPosition } from './other-institutions';

const VACANT_NAME = /^(jabatan|masih)?(kosong|lowong|vacant|belumterisi|belumdiisi)$/;
const FORMER_POSITION = /^(mantan|eks|ex|former)\b/i;
const NEGATIVE_ANSWER = /^(tidak|no|false|0)$/i;
const DEPARTURE_PHRASES = [
  '(?:non|tidak)[ -]?aktif',
  'berhenti',
  'diberhentikan(?: (?:tidak )?dengan hormat)?',
  'mengundurkan diri',
  'mundur',
  'pensiun',
  'purna(?: ?(?:tugas|bh?akti))?',
  'habis masa jabatan',
  'meninggal(?: dunia)?',
  'wafat',
  'inactive|resigned|retired|deceased',
];
const DEPARTURE = new RegExp(
  `^\\W*(?:sudah |telah )?(?:${DEPARTURE_PHRASES.join('|')})\\b` +
    `(?:\\W|pada|per|sejak|tmt|tanggal|tgl|tahun)*(?<time>.*?)[.)]?$`,
  'i',
);

/** True for "Pensiun" and "Meninggal 2024". "Pensiun 2031" describes someone who still serves. */
function isPastDeparture(text: string | undefined, today: IsoDate): boolean {
  const time = DEPARTURE.exec(text ?? '')?.groups?.time;
  if (time === undefined) return false;
  if (time === '') return true;
  const year = /^(?:\p{L}+ )?(\d{4})$/u.exec(time)?.[1];
  const date = year ? `${year}-12-31` : parseDate(time);
  return date !== null && date <= today;
}

/** Why the row is not a serving official, or null if it is one. */
export function findSkipReason(
  values: StaffValues,
  previousValues: StaffValues | undefined,
  today: IsoDate,
): NoteCode | null {
  const { name = '', position = '', status = '', notes } = values;
  if (name === '-' || VACANT_NAME.test(toMatchKey(name))) return 'vacant_post';
  if (isOtherInstitutionPosition(position, previousValues?.position)) return 'other_institution';
  if (FORMER_POSITION.test(position) || NEGATIVE_ANSWER.test(status)) return 'dismissed';
  if (isPastDeparture(status, today) || isPastDeparture(notes, today)) return 'dismissed';
  if (!values.dismissalDate) return values.dismissalNumber ? 'dismissed' : null;
  const dismissalDate = parseDate(values.dismissalDate);
  return dismissalDate && dismissalDate <= today ? 'dismissed' : null;
}
