import { z } from 'zod';
import { EXCUSE_PARTS } from '../rules/day';
import { createDateRangeCheck } from './date-range';
import { createTextSchema, dateSchema, idSchema, timestampSchema } from './fields';
import { regionReferenceSchema, skippedMonthsSchema } from './regions';

export const MAX_DISPENSATION_REASON_LENGTH = 500;
const MAX_DISPENSATION_DAYS = 92;

const coverageShape = {
  regionId: idSchema,
  startDate: dateSchema,
  endDate: dateSchema,
  part: z.enum(EXCUSE_PARTS),
};
const dispensationShape = {
  ...coverageShape,
  reason: createTextSchema(1, MAX_DISPENSATION_REASON_LENGTH),
};
const dateRangeCheck = createDateRangeCheck(MAX_DISPENSATION_DAYS);

export const dispensationSchema = regionReferenceSchema.extend({
  ...dispensationShape,
  id: idSchema,
  createdAt: timestampSchema,
  withdrawnAt: timestampSchema.nullable(),
});
export type Dispensation = z.infer<typeof dispensationSchema>;

export const savedDispensationSchema = dispensationSchema.extend(skippedMonthsSchema.shape);
export type SavedDispensation = z.infer<typeof savedDispensationSchema>;

/** `POST /admin/dispensations`. */
export const newDispensationSchema = z.object(dispensationShape).check(dateRangeCheck);
export type NewDispensation = z.output<typeof newDispensationSchema>;

/** `PATCH /admin/dispensations/:id`. */
export const dispensationChangeSchema = z
  .object({ ...dispensationShape, withdrawn: z.literal(true) })
  .partial();
export type DispensationChange = z.output<typeof dispensationChangeSchema>;

/** The query of `GET /admin/dispensations/preview`. */
export const dispensationCoverageSchema = z.object(coverageShape).check(dateRangeCheck);
export type DispensationCoverage = z.output<typeof dispensationCoverageSchema>;

/** The counts leave out final months, holidays, leave and days off. */
export const dispensationPreviewSchema = skippedMonthsSchema.extend({
  personCount: z.int(),
  /** Work days in the range, summed over people. */
  dayCount: z.int(),
  /** The days among those that now show a lateness, early leave or absence which it excuses. */
  excusedDayCount: z.int(),
});
export type DispensationPreview = z.infer<typeof dispensationPreviewSchema>;
