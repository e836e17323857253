import { z } from 'zod';
import { toIssueMessage } from '../errors/field-issues';
import { findMissingRegionField } from '../rules/posting-terms';
import { ROLES } from '../rules/scope';
import { dateSchema, idSchema, monthSchema, searchTextSchema } from './fields';
import { pageQuerySchema } from './paging';
import {
  ACCOUNT_STATUSES,
  accountSchema,
  emailSchema,
  employeeIdSchema,
  fullNameSchema,
  positionSchema,
} from './people';

/** `GET /admin/users`. */
export const userQuerySchema = pageQuerySchema.extend({
  /** Every word must occur in the name, position, village, sub-district, employee ID or e-mail. */
  search: searchTextSchema.optional(),
  regionId: idSchema.optional(),
  role: z.enum(ROLES).optional(),
  status: z.enum(ACCOUNT_STATUSES).optional(),
});
export type UserQuery = z.infer<typeof userQuerySchema>;

/** Any of a posting's terms. A region that the role does not use is ignored. */
export const postingChangeSchema = z
  .object({
    role: z.enum(ROLES),
    position: positionSchema,
    villageId: idSchema.nullable(),
    subdistrictId: idSchema.nullable(),
    /** Null is the village's default schedule. */
    scheduleId: idSchema.nullable(),
  })
  .partial();

const userFieldsSchema = postingChangeSchema.extend({
  fullName: fullNameSchema.optional(),
  employeeId: employeeIdSchema.optional(),
  email: emailSchema.nullish(),
  startsOn: dateSchema.nullish(),
});

/** `POST /admin/users`. */
export const newUserSchema = userFieldsSchema
  .extend({
    fullName: fullNameSchema,
    position: positionSchema,
    role: z.enum(ROLES).default('official'),
    /** Generated if omitted. */
    employeeId: employeeIdSchema.nullish(),
  })
  .superRefine((user, context) => {
    const field = findMissingRegionField(user);
    if (field)
      context.addIssue({ code: 'custom', path: [field], message: toIssueMessage('required') });
  });
export type NewUser = z.infer<typeof newUserSchema>;

/** `PATCH /admin/users/:id`. An omitted field is kept. */
export const userChangeSchema = userFieldsSchema.extend({
  /** The date of the posting's change. `schedulePostingChange` has the defaults. */
  effectiveFrom: dateSchema.nullish(),
  /** False deactivates the account today, and true reactivates it. */
  active: z.boolean().optional(),
});
export type UserChange = z.infer<typeof userChangeSchema>;

/** `POST /admin/users/:id/deactivate`. `lastDay` defaults to today. */
export const deactivationSchema = z.object({ lastDay: dateSchema.nullish() });
export type Deactivation = z.infer<typeof deactivationSchema>;

export const deactivatedAccountSchema = accountSchema.extend({
  /** The months that a past last day left as they are, because their reports are final. */
  finalMonths: z.array(monthSchema),
});
export type DeactivatedAccount = z.infer<typeof deactivatedAccountSchema>;
