import { z } from 'zod';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '../rules/geofence';
import { officeSchema } from './attendance';
import {
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  timeZoneInputSchema,
} from './fields';
import { settingsListQuerySchema } from './regions';

export const radiusSchema = z.int().min(MIN_RADIUS_M).max(MAX_RADIUS_M);

export const listedOfficeSchema = officeSchema.extend({
  villageName: z.string(),
  subdistrictName: z.string(),
});
export type ListedOffice = z.infer<typeof listedOfficeSchema>;

/** The query of `GET /admin/offices` and `GET /admin/schedules`. */
export const villageSettingsQuerySchema = settingsListQuerySchema.extend({
  villageId: idSchema.optional(),
});
export type VillageSettingsQuery = z.output<typeof villageSettingsQuerySchema>;

/**
 * `POST /admin/offices`. `radiusM` and `timezone` default to the regency's settings and `startsOn`
 * to today. A null `startsOn` is a village that has not started.
 */
export const newOfficeSchema = z.object({
  villageId: idSchema,
  lat: latitudeSchema,
  lng: longitudeSchema,
  radiusM: radiusSchema.optional(),
  timezone: timeZoneInputSchema.optional(),
  startsOn: dateSchema.nullish(),
});
export type NewOffice = z.output<typeof newOfficeSchema>;

/** `PATCH /admin/offices/:id`. */
export const officeChangeSchema = newOfficeSchema.partial();
export type OfficeChange = z.output<typeof officeChangeSchema>;
