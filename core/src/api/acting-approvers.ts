import { z } from 'zod';
import { ROLES, TIERS } from '../rules/scope';
import { periodSchema } from './applications';
import { dateSchema, idSchema } from './fields';
import { createPageSchema } from './paging';

/** `POST /acting-approvers`. */
export const newActingTermSchema = periodSchema.safeExtend({
  villageId: idSchema,
  tier: z.enum(TIERS),
  userId: idSchema,
});
export type NewActingTerm = z.infer<typeof newActingTermSchema>;

export const actingTermSchema = z.object({
  id: idSchema,
  villageId: idSchema,
  tier: z.enum(TIERS),
  userId: idSchema,
  fullName: z.string(),
  namedByName: z.string(),
  startDate: dateSchema,
  endDate: dateSchema,
  status: z.enum(['upcoming', 'active', 'ended']),
});
export type ActingTerm = z.infer<typeof actingTermSchema>;

export const actingTermQuerySchema = z.object({ villageId: idSchema });

const actingCandidateSchema = z.object({
  id: idSchema,
  fullName: z.string(),
  position: z.string(),
  role: z.enum(ROLES),
});
export type ActingCandidate = z.infer<typeof actingCandidateSchema>;

/** `GET /acting-approvers`: a village's active and upcoming terms, and its active staff. */
export const villageTermsSchema = createPageSchema(actingTermSchema).extend({
  villageId: idSchema,
  villageName: z.string(),
  /** The date at the village's office. */
  today: dateSchema,
  staff: z.array(actingCandidateSchema),
});
export type VillageTerms = z.infer<typeof villageTermsSchema>;
