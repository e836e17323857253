import type { Personnel } from '@tapak/core/api/people';
import { prepareStatement, queryOne, type Queryable } from '../db/database';

/** The columns of `personnel_records` that make a `Personnel`. */
export const PERSONNEL_COLUMNS = [
  'nik',
  'nip',
  'nipd',
  'gender',
  'birth_place',
  'birth_date',
  'religion',
  'rank',
  'education',
  'appointment_number',
  'appointment_date',
  'dismissal_number',
  'dismissal_date',
  'phone',
  'address',
  'notes',
];
const COLUMN_LIST = PERSONNEL_COLUMNS.join(', ');

export interface PersonnelUpdate extends Partial<Personnel> {
  userId: string;
}

function toColumnValues(update: PersonnelUpdate): Record<string, unknown> {
  return Object.fromEntries(
    Object.entries(update).map(([field, value]) => [
      field.replace(/[A-Z]/g, '_$&').toLowerCase(),
      value,
    ]),
  );
}

export function readPersonnelRecord(db: Queryable, userId: string): Promise<Personnel> {
  return queryOne(
    db,
    prepareStatement(`SELECT ${COLUMN_LIST} FROM personnel_records WHERE user_id = $1`),
    [userId],
  );
}

/** An undefined field keeps its value, and null clears it. Pass each `userId` at most once. */
export async function updatePersonnelRecords(
  db: Queryable,
  updates: PersonnelUpdate[],
): Promise<void> {
  await db.query(
    `UPDATE personnel_records stored
     SET (${COLUMN_LIST}) = (SELECT ${COLUMN_LIST} FROM jsonb_populate_record(stored, change))
     FROM jsonb_array_elements($1) AS change
     WHERE stored.user_id = (change->>'user_id')::uuid`,
    [JSON.stringify(updates.map(toColumnValues))],
  );
}
