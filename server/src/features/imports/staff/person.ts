import type { Personnel } from '@tapak/core/api/people';
import type { Role } from '@tapak/core/rules/scope';
import type { RowSummary } from '../report';

/** The values that an import can set, by the field names of `STAFF_COLUMNS`. */
export interface PersonValues extends Personnel {
  name: string;
  position: string;
  employeeId: string;
  email: string | null;
}
export type PersonField = keyof PersonValues;

/** The fields whose value no two people share. */
export const IDENTIFIER_FIELDS = ['employeeId', 'nik', 'email'] as const;

/** A field is undefined where its cell is empty. */
export type ListedValues = { [Field in PersonField]?: NonNullable<PersonValues[Field]> };

export interface ListedPerson extends RowSummary {
  villageId: string;
  villageName: string;
  values: ListedValues & { name: string };
}

/** A user of the regency, with their current posting. */
export interface StoredPerson extends PersonValues {
  id: string;
  role: Role;
  villageId: string | null;
  /** The villages of all their postings, past and scheduled. */
  villageIds: string[];
  active: boolean;
}

/** The holder of a Head's or Secretary's post, now or from a later date. */
export interface PostHolder {
  villageId: string;
  role: Role;
  name: string;
}

export interface StoredStaff {
  people: StoredPerson[];
  postHolders: PostHolder[];
  /** The file's employee IDs and e-mail addresses that other regencies use, in lower case. */
  foreignIdentifiers: string[];
}
