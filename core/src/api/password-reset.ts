import { z } from 'zod';
import { toIssueMessage } from '../errors/field-issues';
import { newPasswordSchema } from './auth';
import { createTextSchema } from './fields';

export const RESET_CODE_LENGTH = 8;
export const RESET_CODE_LIFETIME_MIN = 10;
export const RESET_CODE_MAX_ATTEMPTS = 5;

/** `GET /auth/password-reset`. `available` is false on a server with no SMTP setting. */
export const resetAvailabilitySchema = z.object({ available: z.boolean() });
export type ResetAvailability = z.infer<typeof resetAvailabilitySchema>;

/** `POST /auth/password-reset/code`. `identifier` is an employee ID or an e-mail address. */
export const resetCodeRequestSchema = z.object({ identifier: createTextSchema(1, 254) });
export type ResetCodeRequest = z.infer<typeof resetCodeRequestSchema>;

const resetCodeSchema = z
  .string()
  .overwrite((text) => text.replace(/[\s-]/g, ''))
  .regex(new RegExp(`^\\d{${RESET_CODE_LENGTH}}$`), toIssueMessage('malformed_reset_code'));

/** `POST /auth/password-reset`. */
export const passwordResetSchema = resetCodeRequestSchema.extend({
  code: resetCodeSchema,
  newPassword: newPasswordSchema,
});
export type PasswordReset = z.infer<typeof passwordResetSchema>;
