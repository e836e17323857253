import {
  packageNameSchema,
  regencySettingsChangeSchema,
  regencySettingsSchema,
} from '@tapak/core/api/regency-settings';
import { toIssueMessage } from '@tapak/core/errors/field-issues';
import { z } from 'zod';

const packageListTextSchema = z
  .string()
  .nullable()
  .transform((text) => [...new Set(text?.match(/[^\s,;]+/g))])
  .refine(
    (names) => names.every((name) => packageNameSchema.safeParse(name).success),
    toIssueMessage('invalid_package_name'),
  )
  .pipe(regencySettingsSchema.shape.allowedMockApps);

/** The form takes the allowed apps as text, with one package name on each line. */
export const settingsFormSchema = regencySettingsChangeSchema
  .omit({ logoKey: true })
  .extend({ allowedMockApps: packageListTextSchema });
