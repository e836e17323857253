import type { IsoDate } from '@tapak/core/time';
import { RowError } from '../report';
import { parseMonthFirstDate } from '../values/dates';
import { STAFF_COLUMNS } from './columns';
import type { ListedValues } from './person';

const FEMALE_DAY_OFFSET = 40;

/** Digits 7 to 12 of a NIK are the date of birth as DDMMYY, with 40 added to a woman's day. */
function matchesNik(date: IsoDate, nik: string): boolean {
  const day = String(Number(nik.slice(6, 8)) % FEMALE_DAY_OFFSET).padStart(2, '0');
  return date.endsWith(`${nik.slice(10, 12)}-${nik.slice(8, 10)}-${day}`);
}

/** A NIP starts with the date of birth as YYYYMMDD. */
function matchesNip(date: IsoDate, nip: string): boolean {
  return nip.startsWith(date.replaceAll('-', ''));
}

/** Throws if the person's NIK or NIP shows that `birthDateText` has the month first. */
export function assertBirthDateIsDayFirst(
  { birthDate, nik, nip }: ListedValues,
  birthDateText: string,
): void {
  const monthFirstDate = parseMonthFirstDate(birthDateText);
  if (!birthDate || !monthFirstDate || monthFirstDate === birthDate) return;

  const isInNik = nik !== undefined && matchesNik(monthFirstDate, nik);
  const isInNip = nip !== undefined && matchesNip(monthFirstDate, nip);
  if (!isInNik && !isInNip) return;
  throw new RowError('month_first_birth_date', {
    column: STAFF_COLUMNS.birthDate,
    value: birthDateText,
    identifier: isInNik ? STAFF_COLUMNS.nik : STAFF_COLUMNS.nip,
  });
}
