import { AUDIT_ACTIONS, AUDIT_ENTITY_TYPES } from '@tapak/core/api/audit';
import { dateSchema, idSchema } from '@tapak/core/api/fields';
import { ACCOUNT_STATUSES } from '@tapak/core/api/people';
import { ROLES } from '@tapak/core/rules/scope';
import { z } from 'zod';

/** Route params can come from a mistyped URL, so an invalid value counts as no filter. */
function createFilterSchema<Value>(schema: z.ZodType<Value>): z.ZodType<Value | undefined> {
  return schema.optional().catch(undefined);
}

export const userListParamsSchema = z.object({
  villageId: createFilterSchema(idSchema),
  role: createFilterSchema(z.enum(ROLES)),
  status: createFilterSchema(z.enum(ACCOUNT_STATUSES)),
});

export const directoryParamsSchema = userListParamsSchema.omit({ role: true });

export const auditTrailParamsSchema = z.object({
  entityId: createFilterSchema(idSchema),
  entityType: createFilterSchema(z.enum(AUDIT_ENTITY_TYPES)),
  action: createFilterSchema(z.enum(AUDIT_ACTIONS)),
  startDate: createFilterSchema(dateSchema),
  endDate: createFilterSchema(dateSchema),
});
