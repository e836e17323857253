import { RESET_CODE_LENGTH, RESET_CODE_LIFETIME_MIN } from '@tapak/core/api/password-reset';
import { fillTemplate } from '@tapak/core/language';
import { MINUTE_MS } from '@tapak/core/time';
import { randomInt } from 'node:crypto';
import type { ServerContext } from '../../context';
import type { ResetCodeMailJob } from '../../records/mail-job';
import { hashPassword } from '../../records/passwords';
import { findResettableAccount, storeResetCode } from './queries';

// The code comes after the first sentences, which a locked phone shows as a preview.
const MAIL_TEMPLATES = {
  en: {
    subject: 'Your Tapak password reset code',
    paragraphs: [
      'Dear {{fullName}},',
      'Enter this code in Tapak to choose a new password. It works once, within {{lifetimeMin}} minutes. Do not give it to anyone, not even your administrator.',
      '{{code}}',
      'If you did not ask for a code, ignore this e-mail. Your password stays the same.',
    ],
  },
  id: {
    subject: 'Kode atur ulang kata sandi Tapak',
    paragraphs: [
      'Yth. {{fullName}},',
      'Masukkan kode ini di Tapak untuk membuat kata sandi baru. Kode berlaku sekali, selama {{lifetimeMin}} menit. Jangan berikan kepada siapa pun, termasuk admin.',
      '{{code}}',
      'Jika Anda tidak meminta kode, abaikan e-mail ini. Kata sandi Anda tidak berubah.',
    ],
  },
};

function generateResetCode(): string {
  return String(randomInt(10 ** RESET_CODE_LENGTH)).padStart(RESET_CODE_LENGTH, '0');
}

export async function sendResetCodeMail(
  { db, mailer, clock }: ServerContext,
  job: ResetCodeMailJob,
): Promise<void> {
  if (!mailer || !job.userId) return;
  const account = await findResettableAccount(db, job.userId, clock.now());
  if (!account) return;

  const code = generateResetCode();
  // Argon2, because a fast hash of a short code can be reversed by enumeration.
  const codeHash = await hashPassword(code);
  const { subject, paragraphs } = MAIL_TEMPLATES[job.language ?? account.language];
  const values = { code, fullName: account.fullName, lifetimeMin: RESET_CODE_LIFETIME_MIN };
  await mailer.sendMail({
    to: account.email,
    subject,
    text: fillTemplate(paragraphs.join('\n\n'), values),
  });

  // Stored after sending, so that a retry during an SMTP outage grants no further attempts.
  const expiresAt = new Date(clock.now().getTime() + RESET_CODE_LIFETIME_MIN * MINUTE_MS);
  await storeResetCode(db, account, codeHash, expiresAt);
}
