import {
  emailSchema,
  employeeIdSchema,
  fullNameSchema,
  personnelSchema,
  positionSchema,
} from '@tapak/core/api/people';
import type { z } from 'zod';
import { RowError, type ImportReport } from '../report';
import { requireDate, validateCell, type DataRow } from '../tables/data-row';
import { toMatchKey } from '../values/text';
import { STAFF_COLUMNS, type StaffField } from './columns';
import type { ListedValues, PersonField } from './person';

interface FileDamage {
  /** Whether any row of the file matches `TRUNCATED_NIK`. */
  hasTruncatedNiks: boolean;
}

const SCHEMAS: Record<PersonField, z.ZodType<string | null>> = {
  name: fullNameSchema,
  position: positionSchema,
  employeeId: employeeIdSchema,
  email: emailSchema,
  ...personnelSchema.shape,
};
export const PERSON_FIELDS = Object.keys(SCHEMAS) as PersonField[];
export const DATE_FIELDS: PersonField[] = ['birthDate', 'appointmentDate', 'dismissalDate'];

/** A NIK ends in a serial number from 0001, so 0000 shows that Excel zeroed its last digit. */
export const TRUNCATED_NIK = /^\d{12}0000$|^\d{16}[.,]0+$/;
const NUMBER_FIELDS: PersonField[] = ['nik', 'nip', 'nipd', 'phone'];
const ABSENT_NUMBER = /^(0+|(non|bukan)[ -]?(pns|asn)|tidak punya)$/i;
const SECOND_PHONE_NUMBER = /(?<=^.{10,}) ?([/,;]| atau ) ?[+\d].{8,}$/;
const EXPONENT_NUMBER = /^\d([.,]\d+)?e\+\d+$/i;

function parseGender(value: string): string {
  const key = toMatchKey(value);
  if (/^(l|lk|laki|lakilaki|laki2|pria|m|male)$/.test(key)) return 'male';
  if (/^(p|pr|perempuan|wanita|f|female)$/.test(key)) return 'female';
  throw new RowError('invalid_gender', { value });
}

function normalizeValue(
  field: PersonField,
  value: string,
  { hasTruncatedNiks }: FileDamage,
): string {
  const column = STAFF_COLUMNS[field];
  // Truncation also turns the serial number 0011 into the plausible 0010.
  const isTruncatedNik = field === 'nik' && hasTruncatedNiks && value.endsWith('0');
  if (isTruncatedNik || EXPONENT_NUMBER.test(value)) {
    throw new RowError('damaged_number', { column, value });
  }
  if (field === 'name' && /\d{6}/.test(value)) throw new RowError('not_a_name', { column, value });
  if (DATE_FIELDS.includes(field)) return requireDate(column, value);
  if (field === 'gender') return parseGender(value);
  // Excel drops the leading zero of a mobile number.
  if (field === 'phone')
    return value.replace(SECOND_PHONE_NUMBER, '').replace(/^(?=8\d{8,11}$)/, '0');
  return value;
}

/** Reports every invalid cell of the row, and returns the valid ones. */
export function readPersonValues(
  { location, values }: DataRow<StaffField>,
  report: ImportReport,
  damage: FileDamage,
): ListedValues {
  const listedValues: Partial<Record<PersonField, unknown>> = {};
  for (const field of PERSON_FIELDS) {
    const text = values[field];
    if (text === undefined) continue;
    if (NUMBER_FIELDS.includes(field) && ABSENT_NUMBER.test(text)) continue;
    listedValues[field] = report.attemptRow(location, () =>
      validateCell(STAFF_COLUMNS[field], SCHEMAS[field], normalizeValue(field, text, damage)),
    );
  }
  return listedValues as ListedValues;
}
