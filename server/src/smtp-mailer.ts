import { createTransport } from 'nodemailer';
import { isLocalHost } from './config';
import type { Mailer } from './context';

const TIMEOUT_MS = 10_000;

/** Mail to another machine needs TLS with a valid certificate: `smtps:`, or STARTTLS on `smtp:`. */
export function createSmtpMailer(settings: { url: string; from: string }): Mailer {
  const url = new URL(settings.url);
  const isLocal = isLocalHost(url.hostname);
  const transport = createTransport({
    host: url.hostname.replace(/^\[|\]$/g, ''),
    port: Number(url.port) || undefined,
    secure: url.protocol === 'smtps:',
    requireTLS: !isLocal,
    ignoreTLS: isLocal,
    auth: url.username
      ? { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) }
      : undefined,
    connectionTimeout: TIMEOUT_MS,
    greetingTimeout: TIMEOUT_MS,
    socketTimeout: TIMEOUT_MS,
  });
  return {
    async sendMail(message) {
      await transport.sendMail({ ...message, from: { name: 'Tapak', address: settings.from } });
    },
  };
}
