import type { Clock, Mailer, MailMessage } from '@tapak/server/context';

/** A mailer that sends nothing and keeps the messages, newest first. */
export interface Mailbox extends Mailer {
  messages: (MailMessage & { at: string })[];
}

export function createMailbox(clock: Clock): Mailbox {
  const messages: Mailbox['messages'] = [];
  return {
    messages,
    async sendMail(message) {
      messages.unshift({ ...message, at: clock.now().toISOString() });
    },
  };
}
