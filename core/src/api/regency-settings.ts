import { z } from 'zod';
import { toIssueMessage } from '../errors/field-issues';
import { regionTermsSchema } from './auth';
import { createTextSchema, idSchema, timeZoneInputSchema, timeZoneSchema } from './fields';
import { radiusSchema } from './offices';

export const PAPER_SIZES = ['F4', 'A4'] as const;
export type Paper = (typeof PAPER_SIZES)[number];

export const MAX_LOGO_MB = 5;
const MAX_ALLOWED_MOCK_APPS = 50;

export const packageNameSchema = createTextSchema(1, 200).regex(
  /^[a-z]\w*(\.[a-z]\w*)+$/i,
  toIssueMessage('invalid_package_name'),
);

/** `GET /admin/settings`. */
export const regencySettingsSchema = z.object({
  defaultTimezone: timeZoneSchema,
  defaultRadiusM: radiusSchema,
  /** The letterhead's first line. Null means "PEMERINTAH KABUPATEN <name>". */
  letterhead: createTextSchema(1, 100).nullable(),
  agencyName: createTextSchema(1, 120),
  logoKey: idSchema.nullable(),
  logoFileName: z.string().nullable(),
  paper: z.enum(PAPER_SIZES),
  terms: regionTermsSchema,
  allowedMockApps: z.array(packageNameSchema).max(MAX_ALLOWED_MOCK_APPS),
});
export type RegencySettings = z.infer<typeof regencySettingsSchema>;

/** `PATCH /admin/settings`. A null `logoKey` removes the logo from the letterhead. */
export const regencySettingsChangeSchema = regencySettingsSchema
  .omit({ logoFileName: true })
  .extend({ defaultTimezone: timeZoneInputSchema, logoKey: z.null() })
  .partial();
export type RegencySettingsChange = z.output<typeof regencySettingsChangeSchema>;
