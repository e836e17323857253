import {
  emailSchema,
  employeeIdSchema,
  fullNameSchema,
  personnelSchema,
  positionSchema,
} from '@tapak/core/api/people';
import type { IsoDate } from '@tapak/core/time';
import type { z } from 'zod';
import { RowError, type ImportReport } from '../report';
import { requireDate, validateCell, type DataRow } from '../tables/data-row';
import type { NoteCode } from '../texts/notes';
import { parseDate } from '../values/dates';
import { toMatchKey } from '../values/text';
import { STAFF_COLUMNS, type StaffField } from './columns';
import type { ListedValues, PersonField } from './person';

type StaffValues = DataRow<StaffField>['values'];

const SCHEMAS: Record<PersonField, z.ZodType<string | null>> = {
  name: fullNameSchema,
  position: positionSchema,
  employeeId: employeeIdSchema,
  email: emailSchema,
  ...personnelSchema.shape,
};
export const PERSON_FIELDS = Object.keys(SCHEMAS) as PersonField[];
export const DATE_FIELDS: PersonField[] = ['birthDate', 'appointmentDate', 'dismissalDate'];

const EXPONENT_NUMBER = /^\d([.,]\d+)?e\+\d+$/i;
const VACANT_NAME = /^(kosong|lowong|vacant|belumterisi)$/;
const INACTIVE_STATUS =
  /^((non|tidak)aktif|berhenti|diberhentikan|pensiun|purnatugas|meninggal(dunia)?|inactive)$/;
const NEGATIVE_ANSWER = /^(tidak|no|false|0)$/;

/** Splits `LAMONGAN, 03-01-1968` or `141/01/2020 tanggal 2 Maret 2020` before its date. */
function splitTrailingDate(cell = ''): { text?: string; date?: string } {
  const starts = [
    0,
    ...[...cell.matchAll(/[ ,]+|(?<=^\D+)\//g)].map((match) => match.index + match[0].length),
  ];
  // After the last comma, a malformed date is still the date, so that it is reported.
  const dateIndex =
    starts.find((start) => /\D/.test(cell.slice(start)) && parseDate(cell.slice(start))) ??
    /(?<=, ?)\d[^,]*$/.exec(cell)?.index ??
    cell.length;
  const text = cell
    .slice(0, dateIndex)
    .replace(/\b(tanggal|tgl)[ .:]*$/i, '')
    .replace(/[ ,/-]+$/, '');
  return { text: text || undefined, date: cell.slice(dateIndex) || undefined };
}

/** Form A.4 holds a text and a date in one cell. */
export function splitCombinedCells(values: StaffValues): StaffValues {
  const birth = splitTrailingDate(values.birth);
  const appointment = splitTrailingDate(values.appointment);
  const dismissal = splitTrailingDate(values.dismissal);
  return {
    ...values,
    birthPlace: values.birthPlace ?? birth.text,
    birthDate: values.birthDate ?? birth.date,
    appointmentNumber: values.appointmentNumber ?? appointment.text,
    appointmentDate: values.appointmentDate ?? appointment.date,
    dismissalNumber: values.dismissalNumber ?? dismissal.text,
    dismissalDate: values.dismissalDate ?? dismissal.date,
  };
}

/** Why the row is not a serving official, or null if it is one. */
export function findSkipReason(values: StaffValues, today: IsoDate): NoteCode | null {
  if (VACANT_NAME.test(toMatchKey(values.name ?? ''))) return 'vacant_post';
  const status = toMatchKey(values.status ?? '');
  if (INACTIVE_STATUS.test(status) || NEGATIVE_ANSWER.test(status)) return 'dismissed';
  if (INACTIVE_STATUS.test(toMatchKey(values.notes ?? ''))) return 'dismissed';
  if (!values.dismissalDate) return values.dismissalNumber ? 'dismissed' : null;
  const dismissalDate = parseDate(values.dismissalDate);
  return dismissalDate && dismissalDate <= today ? 'dismissed' : null;
}

function parseGender(value: string): string {
  const key = toMatchKey(value);
  if (/^(l|lk|laki|lakilaki|laki2|pria|m|male)$/.test(key)) return 'male';
  if (/^(p|pr|perempuan|wanita|f|female)$/.test(key)) return 'female';
  throw new RowError('invalid_gender', { value });
}

function normalizeValue(field: PersonField, value: string): string {
  const column = STAFF_COLUMNS[field];
  // A NIK ends in a serial number from 0001, so 0000 shows that Excel zeroed its last digit.
  if (
    EXPONENT_NUMBER.test(value) ||
    (field === 'nik' && /^\d{12}0000$|^\d{16}[.,]0+$/.test(value))
  ) {
    throw new RowError('damaged_number', { column, value });
  }
  if (DATE_FIELDS.includes(field)) return requireDate(column, value);
  if (field === 'gender') return parseGender(value);
  // Excel drops the leading zero of a mobile number.
  if (field === 'phone') return value.replace(/^(?=8\d{8,11}$)/, '0');
  return value;
}

/** Reports every invalid cell of the row, and returns the valid ones. */
export function readPersonValues(
  { location, values }: DataRow<StaffField>,
  report: ImportReport,
): ListedValues {
  const listedValues: Partial<Record<PersonField, unknown>> = {};
  for (const field of PERSON_FIELDS) {
    const text = values[field];
    if (text === undefined) continue;
    listedValues[field] = report.attemptRow(location, () =>
      validateCell(STAFF_COLUMNS[field], SCHEMAS[field], normalizeValue(field, text)),
    );
  }
  return listedValues as ListedValues;
}
