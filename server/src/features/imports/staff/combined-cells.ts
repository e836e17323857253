import { expandShortYear, parseDate, parseWeekday, type YearWindow } from '../values/dates';
import { removeListNumber } from '../values/text';
import type { StaffValues } from './columns';

const BIRTH_YEARS: YearWindow = { firstYear: 1930, lastYear: 2029 };
const DECREE_YEARS: YearWindow = { firstYear: 1975, lastYear: 2074 };
const NAME_WITH_NUMBER = /^(.+?)[ ,/(]+(NIPD|NIAP|NIP|NIK)\b[ .:-]*([\d .]*)\)?$/;

/** Splits `Agus Salim NIP. 196801031990031001`, which is two lines of one cell. */
function splitName(cell: string | undefined): StaffValues {
  if (!cell) return {};
  const [, name = cell, label = '', number] = NAME_WITH_NUMBER.exec(cell) ?? [];
  const field = label === 'NIAP' ? 'nipd' : label.toLowerCase();
  return { name: removeListNumber(name), ...(number && { [field]: number }) };
}

/** A bare number is a decree's number, and a weekday is part of a name such as Pasar Minggu. */
function isWrittenDate(text: string): boolean {
  return /\D/.test(text) && parseDate(text) !== null && parseWeekday(text) === null;
}

/** Splits `LAMONGAN, 03-01-1968` or `141/01/2020 tanggal 2 Maret 2020` before its date. */
function splitTrailingDate(cell: string | undefined): { text?: string; date?: string } {
  if (!cell) return {};
  const starts = [
    0,
    ...[...cell.matchAll(/[ ,]+|(?<=^\D+)\//g)].map((match) => match.index + match[0].length),
  ];
  // After the last comma, a malformed date is still the date, so that it is reported.
  const dateIndex =
    starts.find((start) => isWrittenDate(cell.slice(start))) ??
    /(?<=, ?)\d[^,]*$/.exec(cell)?.index ??
    cell.length;
  const text = cell
    .slice(0, dateIndex)
    .replace(/\b(tanggal|tgl)[ .:]*$/i, '')
    .replace(/[ ,/-]+$/, '');
  return { text: text || undefined, date: cell.slice(dateIndex) || undefined };
}

function expandYear(date: string | undefined, yearWindow: YearWindow): string | undefined {
  return date && expandShortYear(date, yearWindow);
}

/** Gives each value its own field. Form A.4 holds a text and a date in one cell. */
export function splitCombinedCells(values: StaffValues): StaffValues {
  const nameCell = splitName(values.name);
  const birth = splitTrailingDate(values.birth);
  const appointment = splitTrailingDate(values.appointment);
  const dismissal = splitTrailingDate(values.dismissal);
  return {
    ...values,
    name: nameCell.name,
    nik: values.nik ?? nameCell.nik,
    nip: values.nip ?? nameCell.nip,
    nipd: values.nipd ?? nameCell.nipd,
    birthPlace: values.birthPlace ?? birth.text,
    birthDate: expandYear(values.birthDate ?? birth.date, BIRTH_YEARS),
    appointmentNumber: values.appointmentNumber ?? appointment.text,
    appointmentDate: expandYear(values.appointmentDate ?? appointment.date, DECREE_YEARS),
    dismissalNumber: values.dismissalNumber ?? dismissal.text,
    dismissalDate: expandYear(values.dismissalDate ?? dismissal.date, DECREE_YEARS),
  };
}
