import { z } from 'zod';
import { toIssueMessage } from '../errors/field-issues';
import { RATE_DECIMALS } from '../rules/recap';
import { deductionRatesSchema } from './attendance';
import { idSchema, monthSchema } from './fields';
import { regionReferenceSchema } from './regions';

const rateSchema = z
  .number()
  .min(0)
  .max(100)
  .refine((rate) => Number(rate.toFixed(RATE_DECIMALS)) === rate, {
    message: toIssueMessage('too_many_decimals'),
    params: { limit: RATE_DECIMALS },
  });

export const ratesInputSchema = z.object({
  latePctPerEvent: rateSchema,
  earlyPctPerEvent: rateSchema,
  absentPctPerDay: rateSchema,
  maxPctPerMonth: rateSchema,
});

const ruleVersionSchema = deductionRatesSchema.extend({ effectiveMonth: monthSchema });
export type DeductionRuleVersion = z.infer<typeof ruleVersionSchema>;

/** The top-level rates are this month's. In the result of a write, they are the rates written. */
export const deductionRuleSchema = ruleVersionSchema.extend({
  ...regionReferenceSchema.shape,
  id: idSchema,
  /** Latest first, planned versions included. */
  versions: z.array(ruleVersionSchema),
});
export type DeductionRule = z.infer<typeof deductionRuleSchema>;

/**
 * `POST /admin/deduction-rules`. `effectiveMonth` defaults to this month for a region's first rule.
 * Where the region has one, the call adds a version to it, from next month by default.
 */
export const newDeductionRuleSchema = ratesInputSchema.extend({
  regionId: idSchema,
  effectiveMonth: monthSchema.nullish(),
});
export type NewDeductionRule = z.output<typeof newDeductionRuleSchema>;

/** `PATCH /admin/deduction-rules/:id`. `effectiveMonth` defaults to next month. */
export const deductionRuleChangeSchema = newDeductionRuleSchema.partial();
export type DeductionRuleChange = z.output<typeof deductionRuleChangeSchema>;
