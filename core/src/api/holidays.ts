import { z } from 'zod';
import { createTextSchema, dateSchema, idSchema, timestampSchema } from './fields';
import { regionReferenceSchema, regionSettingsQuerySchema, skippedMonthsSchema } from './regions';

export const holidayNameSchema = createTextSchema(1, 200);

export const holidaySchema = regionReferenceSchema.extend({
  id: idSchema,
  date: dateSchema,
  name: z.string(),
  withdrawnAt: timestampSchema.nullable(),
});
export type Holiday = z.infer<typeof holidaySchema>;

export const savedHolidaySchema = holidaySchema.extend(skippedMonthsSchema.shape);
export type SavedHoliday = z.infer<typeof savedHolidaySchema>;

/** `GET /admin/holidays`, earliest first. */
export const holidayListQuerySchema = regionSettingsQuerySchema.extend({
  startDate: dateSchema.optional(),
  endDate: dateSchema.optional(),
});
export type HolidayListQuery = z.output<typeof holidayListQuerySchema>;

/** `POST /admin/holidays`. `date` may be in the past. */
export const newHolidaySchema = z.object({
  regionId: idSchema,
  date: dateSchema,
  name: holidayNameSchema,
});
export type NewHoliday = z.output<typeof newHolidaySchema>;

/** `PATCH /admin/holidays/:id`. From the holiday's date on, only `name` can change. */
export const holidayChangeSchema = newHolidaySchema
  .extend({ withdrawn: z.literal(true) })
  .partial();
export type HolidayChange = z.output<typeof holidayChangeSchema>;
