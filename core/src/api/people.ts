import { z } from 'zod';
import { toIssueMessage } from '../errors/field-issues';
import { ROLES } from '../rules/scope';
import { userSchema } from './auth';
import {
  createTextSchema,
  dateSchema,
  idSchema,
  searchTextSchema,
  timestampSchema,
} from './fields';
import { pageQuerySchema } from './paging';

export const GENDERS = ['male', 'female'] as const;
export type Gender = (typeof GENDERS)[number];

export const ACCOUNT_STATUSES = ['active', 'inactive'] as const;
export type AccountStatus = (typeof ACCOUNT_STATUSES)[number];

export const fullNameSchema = createTextSchema(1, 120);
export const positionSchema = createTextSchema(1, 100);
/** Sign In takes either identifier in one field, so only an e-mail address may contain `@`. */
export const employeeIdSchema = createTextSchema(1, 64).regex(
  /^[^@]*$/,
  toIssueMessage('invalid_employee_id'),
);
export const emailSchema = createTextSchema(1, 254).pipe(z.email());

/** Accepts the spaces and dots with which these numbers are printed, and stores only the digits. */
function createDigitsSchema(digitCount: number): z.ZodString {
  return createTextSchema(1, 40)
    .overwrite((text) => text.replace(/[\s.-]/g, ''))
    .refine((digits) => /^\d+$/.test(digits) && digits.length === digitCount, {
      message: toIssueMessage('invalid_digit_count'),
      params: { limit: digitCount },
    });
}

/** The personnel register's fields (form A.4), and contact details. */
export const personnelSchema = z.object({
  nik: createDigitsSchema(16).nullable(),
  nip: createDigitsSchema(18).nullable(),
  nipd: createTextSchema(1, 40).nullable(),
  gender: z.enum(GENDERS).nullable(),
  birthPlace: createTextSchema(1, 100).nullable(),
  birthDate: dateSchema.nullable(),
  religion: createTextSchema(1, 60).nullable(),
  rank: createTextSchema(1, 60).nullable(),
  education: createTextSchema(1, 60).nullable(),
  appointmentNumber: createTextSchema(1, 100).nullable(),
  appointmentDate: dateSchema.nullable(),
  dismissalNumber: createTextSchema(1, 100).nullable(),
  dismissalDate: dateSchema.nullable(),
  phone: createTextSchema(1, 30)
    .regex(/^[+(]*\d[\d\s().-]{5,}$/, toIssueMessage('invalid_phone'))
    .nullable(),
  address: createTextSchema(1, 300).nullable(),
  notes: createTextSchema(1, 500).nullable(),
});
export type Personnel = z.infer<typeof personnelSchema>;

const accountFieldSchema = z.never(toIssueMessage('account_field')).optional();

/** `PATCH /people/:id`. An omitted field is kept, and null clears one. */
export const personnelChangeSchema = personnelSchema
  .extend({ fullName: fullNameSchema, position: positionSchema })
  .partial()
  .extend({
    role: accountFieldSchema,
    villageId: accountFieldSchema,
    scheduleId: accountFieldSchema,
    email: accountFieldSchema,
    employeeId: accountFieldSchema,
  });
export type PersonnelChange = z.infer<typeof personnelChangeSchema>;

/** A user with the state of their account. */
export const accountSchema = userSchema.extend({
  /** Absences begin on this date or, where it is null, on the day after the first sign-in. */
  startsOn: dateSchema.nullable(),
  /** Set by deactivation. It is in the future while the account is still active. */
  lastDay: dateSchema.nullable(),
  firstSignInAt: timestampSchema.nullable(),
  hasPassword: z.boolean(),
  /** Set while the password is a temporary one. */
  passwordExpiresAt: timestampSchema.nullable(),
});
export type Account = z.infer<typeof accountSchema>;

export const postingEntrySchema = z.object({
  id: idSchema,
  state: z.enum(['past', 'current', 'planned']),
  role: z.enum(ROLES),
  position: z.string(),
  villageName: z.string().nullable(),
  subdistrictName: z.string().nullable(),
  /** Null for the village's default schedule. */
  scheduleName: z.string().nullable(),
  startDate: dateSchema,
  endDate: dateSchema.nullable(),
});
export type PostingEntry = z.infer<typeof postingEntrySchema>;

/** `GET /people/:id`. */
export const personSchema = accountSchema.extend({
  /** A Monitor gets no `nik`. */
  personnel: personnelSchema.partial({ nik: true }),
  /** The latest first. */
  postings: z.array(postingEntrySchema),
  canEdit: z.boolean(),
  canResetPassword: z.boolean(),
});
export type Person = z.infer<typeof personSchema>;

/** `GET /people`. */
export const directoryQuerySchema = pageQuerySchema.extend({
  search: searchTextSchema.optional(),
  regionId: idSchema.optional(),
  status: z.enum(ACCOUNT_STATUSES).default('active'),
});
export type DirectoryQuery = z.infer<typeof directoryQuerySchema>;

export const directoryEntrySchema = userSchema.pick({
  id: true,
  fullName: true,
  position: true,
  villageName: true,
  subdistrictName: true,
});
export type DirectoryEntry = z.infer<typeof directoryEntrySchema>;

/** The only response that holds the temporary password: the server keeps just its hash. */
export const issuedAccountSchema = accountSchema.extend({
  temporaryPassword: z.string(),
  passwordExpiresAt: timestampSchema,
});
export type IssuedAccount = z.infer<typeof issuedAccountSchema>;
