import { createTransport } from 'nodemailer';
import { isLocalHost } from './config';
import type { Mailer } from './context';
import { PermanentJobError } from './db/job-queue';
import { MAIL_JOBS } from './records/mail-job';

const TIMEOUT_MS = 10_000;
// An open connection keeps the process from exiting, so idle ones are closed early.
const IDLE_TIMEOUT_MS = 1000;
// One connection for each concurrent job, so that a reset code never waits for a free one.
const MAX_CONNECTIONS = MAIL_JOBS.reduce((sum, { concurrency = 1 }) => sum + concurrency, 0);

/** A 5xx reply to RCPT TO, such as "no such mailbox". A retry would get the same reply. */
function isRecipientRejected(error: unknown): boolean {
  const { command, responseCode = 0 } = error as { command?: string; responseCode?: number };
  return command === 'RCPT TO' && responseCode >= 500;
}

/** Mail to another machine needs TLS with a valid certificate: `smtps:`, or STARTTLS on `smtp:`. */
export function createSmtpMailer(settings: { url: string; from: string }): Mailer {
  const url = new URL(settings.url);
  const isLocal = isLocalHost(url.hostname);
  const transport = createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: !isLocal,
    // A local server can require TLS before a login, and its certificate rarely names `localhost`.
    tls: { rejectUnauthorized: !isLocal },
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    pool: true,
    maxConnections: MAX_CONNECTIONS,
    idleTimeout: IDLE_TIMEOUT_MS,
    // The job queue retries a failed message.
    maxRequeues: 0,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      try {
        await transport.sendMail({
          ...message,
          from: { name: 'Tapak', address: settings.from },
          // RFC 3834: suppresses out-of-office replies.
          headers: { 'Auto-Submitted': 'auto-generated' },
        });
      } catch (error) {
        if (!isRecipientRejected(error)) throw error;
        throw new PermanentJobError('The SMTP server rejected message.to', { cause: error });
      }
    },
  };
}
