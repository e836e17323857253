import { z } from 'zod';
import { toIssueMessage } from '../errors/field-issues';
import { LANGUAGES } from '../language';
import { ROLES, TIERS } from '../rules/scope';
import { createTextSchema, idSchema, timestampSchema, timeZoneSchema } from './fields';

export const MIN_PASSWORD_LENGTH = 8;
const MAX_PASSWORD_LENGTH = 128;

/** The phone app sends its version in this header, so that the server can ask it to update. */
export const APP_VERSION_HEADER = 'X-App-Version';

const enteredPasswordSchema = z.string().min(1).max(MAX_PASSWORD_LENGTH);
export const newPasswordSchema = z.string().min(MIN_PASSWORD_LENGTH).max(MAX_PASSWORD_LENGTH);

/** A regency's own words, such as Gampong for a village and Keuchik for its head. */
export const regionTermsSchema = z.object({
  village: createTextSchema(1, 40),
  head: createTextSchema(1, 40),
  secretary: createTextSchema(1, 40),
  subdistrict: createTextSchema(1, 40),
});
export type RegionTerms = z.infer<typeof regionTermsSchema>;

/** A user and their current posting. Village staff also carry their village's sub-district. */
export const userSchema = z.object({
  id: idSchema,
  authUid: z.string(),
  employeeId: z.string(),
  email: z.string().nullable(),
  fullName: z.string(),
  position: z.string(),
  role: z.enum(ROLES),
  regencyId: idSchema,
  subdistrictId: idSchema.nullable(),
  subdistrictName: z.string().nullable(),
  villageId: idSchema.nullable(),
  villageName: z.string().nullable(),
  scheduleId: idSchema.nullable(),
  active: z.boolean(),
  mustChangePassword: z.boolean(),
  createdAt: timestampSchema,
});
export type User = z.infer<typeof userSchema>;

/** `GET /me` and `PATCH /me`. */
export const currentUserSchema = userSchema.extend({
  regencyName: z.string(),
  actingTiers: z.array(z.enum(TIERS)),
  terms: regionTermsSchema,
  /** The office's time zone, or the regency's default for a user with no office. */
  timezone: timeZoneSchema,
  serverTime: timestampSchema,
  language: z.enum(LANGUAGES),
  notificationsEnabled: z.boolean(),
  pushToken: z.string().nullable(),
  privacyAcknowledged: z.boolean(),
});
export type CurrentUser = z.infer<typeof currentUserSchema>;

/** `POST /auth/login`. */
export const loginRequestSchema = z
  .object({
    employeeId: createTextSchema(1, 254).optional(),
    email: createTextSchema(1, 254).optional(),
    password: enteredPasswordSchema,
    /** A random id of the app's installation. One that has signed in before has its own limit. */
    installId: createTextSchema(1, 100).optional(),
  })
  .refine((request) => request.employeeId !== undefined || request.email !== undefined, {
    path: ['employeeId'],
    message: toIssueMessage('required'),
  });
export type LoginRequest = z.infer<typeof loginRequestSchema>;

export const sessionSchema = z.object({ token: z.string(), user: currentUserSchema });
export type Session = z.infer<typeof sessionSchema>;

/** `POST /auth/password`, which returns the current user. */
export const passwordChangeSchema = z
  .object({ currentPassword: enteredPasswordSchema, newPassword: newPasswordSchema })
  .refine((change) => change.newPassword !== change.currentPassword, {
    path: ['newPassword'],
    message: toIssueMessage('unchanged_password'),
  });
export type PasswordChange = z.infer<typeof passwordChangeSchema>;

/** `PATCH /me`. */
export const accountChangeSchema = z
  .object({
    language: z.enum(LANGUAGES),
    notificationsEnabled: z.boolean(),
    pushToken: createTextSchema(1, 4096).nullable(),
    privacyAcknowledged: z.literal(true),
  })
  .partial();
export type AccountChange = z.infer<typeof accountChangeSchema>;
