import { z } from 'zod';
import { TAP_FLAGS, TAP_KINDS } from '../rules/tap';
import {
  booleanTextSchema,
  createTextSchema,
  dateSchema,
  idSchema,
  latitudeSchema,
  longitudeSchema,
  numberTextSchema,
  timestampSchema,
  timeZoneSchema,
} from './fields';

export const MAX_SELFIE_MB = 2;

/** Package names, sent as a comma-separated list, a JSON array or a repeated field. */
const packageNamesSchema = z
  .union([createTextSchema(0, 4000), z.array(createTextSchema(0, 255)).max(50)])
  .transform((value): string[] =>
    [value].flat().flatMap((text) => text.match(/[^\s,"[\]]+/g) ?? []),
  );

/** The text fields of `POST /taps`. The selfie is the multipart file `selfie`. */
export const tapRequestSchema = z.object({
  kind: z.enum(TAP_KINDS),
  lat: numberTextSchema.pipe(latitudeSchema),
  lng: numberTextSchema.pipe(longitudeSchema),
  accuracyM: numberTextSchema.pipe(z.number().min(0)),
  deviceTime: timestampSchema,
  mocked: booleanTextSchema,
  /** An idempotency key: the same value again returns the stored tap. */
  clientId: createTextSchema(1, 100).optional(),
  deviceId: createTextSchema(1, 200).optional(),
  mockApps: packageNamesSchema.default([]),
  rooted: booleanTextSchema.default(false),
  emulator: booleanTextSchema.default(false),
  /** The platform offers an integrity signal that the app could not read. */
  signalUnreadable: booleanTextSchema.default(false),
});
export type TapRequest = z.output<typeof tapRequestSchema>;

export const tapSchema = z.object({
  id: idSchema,
  userId: idSchema,
  clientId: z.string().nullable(),
  /** The day to which the tap belongs: the start date of an overnight shift. */
  date: dateSchema,
  kind: z.enum(TAP_KINDS),
  serverTime: timestampSchema,
  deviceTime: timestampSchema,
  timezone: timeZoneSchema,
  lat: z.number(),
  lng: z.number(),
  accuracyM: z.number(),
  distanceM: z.number(),
  mocked: z.boolean(),
  selfieKey: z.string(),
  lateMin: z.int(),
  earlyMin: z.int(),
  flags: z.array(z.enum(TAP_FLAGS)),
  disallowed: z.boolean(),
  disallowedReason: z.string().nullable(),
});
export type Tap = z.infer<typeof tapSchema>;
