import type { PasswordReset } from '@tapak/core/api/password-reset';
import type { Language } from '@tapak/core/language';
import { createFieldError } from '../../api-error';
import { runTransaction, type ServerContext } from '../../context';
import { consumeRateLimit, type RateLimit } from '../../http/rate-limit';
import { recordAudit } from '../../records/audit';
import { lockRegency } from '../../records/locks';
import { RESET_CODE_MAIL_JOB } from '../../records/mail-job';
import { hashChosenPassword, replacePassword, verifyPassword } from '../../records/passwords';
import {
  consumeAttempt,
  consumeResetCode,
  findResettableAccount,
  matchIdentifier,
} from './queries';

const CODES_PER_IDENTIFIER: RateLimit = {
  name: 'reset-identifier',
  maxCount: 3,
  windowSeconds: 900,
};
// A whole village, or a mobile carrier's customers, can share one IP address.
const CODES_PER_ADDRESS: RateLimit = { name: 'reset-address', maxCount: 60, windowSeconds: 900 };
const ATTEMPTS_PER_ADDRESS: RateLimit = {
  name: 'reset-attempt',
  maxCount: 300,
  windowSeconds: 900,
};

/** Runs the same statements for every `identifier`, so that timing does not reveal an account. */
export async function requestResetCode(
  { db, jobs }: ServerContext,
  identifier: string,
  client: { address: string; language: Language | null },
): Promise<void> {
  await consumeRateLimit(db, CODES_PER_ADDRESS, client.address);
  const { normalizedIdentifier, userId } = await matchIdentifier(db, identifier);
  await consumeRateLimit(db, CODES_PER_IDENTIFIER, normalizedIdentifier);
  await jobs.enqueue(db, RESET_CODE_MAIL_JOB, [{ userId, language: client.language }]);
}

/** Sets the password and ends all of the user's sessions. */
export async function resetPasswordWithCode(
  context: ServerContext,
  reset: PasswordReset,
  address: string,
): Promise<void> {
  const { db, clock } = context;
  await consumeRateLimit(db, ATTEMPTS_PER_ADDRESS, address);
  // Checked first, so that a refused password does not use up an attempt.
  const passwordHash = await hashChosenPassword(reset.newPassword);

  const { userId } = await matchIdentifier(db, reset.identifier);
  const codeHash = await consumeAttempt(db, userId, clock.now());
  const isCorrect = await verifyPassword(codeHash, reset.code);
  const account = isCorrect && userId && (await findResettableAccount(db, userId, clock.now()));
  if (!account || !codeHash) throw createFieldError('code', 'invalid_reset_code');

  await runTransaction(context, async (tx) => {
    await lockRegency(tx, account.regencyId);
    if (!(await consumeResetCode(tx, account.id, codeHash))) {
      throw createFieldError('code', 'invalid_reset_code');
    }
    await replacePassword(tx, account.id, { passwordHash, expiresAt: null });
    await recordAudit(tx, account, {
      action: 'reset_password',
      entityType: 'user',
      entityId: account.id,
      entityName: account.fullName,
      before: null,
      after: null,
    });
  });
}
