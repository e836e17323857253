import type { NotificationEvent } from '@tapak/core/api/notifications';
import { fillTemplate } from '@tapak/core/language';
import type { MailMessage, ServerContext } from '../../context';
import type { NotificationMailJob } from '../../records/mail-job';
import { composeNotificationText } from './compose-text';
import { findMailRecipient, listNotificationRowsByIds, type MailRecipient } from './queries';

const MAIL_TEMPLATES = {
  en: {
    digestSubject: '{{count}} new notifications',
    greeting: 'Dear {{fullName}},',
    footer:
      'Open Tapak on your phone, or go to {{inboxUrl}}\nTo stop these e-mails, turn off Notifications in Profile.',
  },
  id: {
    digestSubject: '{{count}} notifikasi baru',
    greeting: 'Yth. {{fullName}},',
    footer:
      'Buka Tapak di HP Anda, atau kunjungi {{inboxUrl}}\nUntuk menghentikan e-mail ini, matikan Notifikasi di Profil.',
  },
};

function composeMail(
  events: NotificationEvent[],
  recipient: MailRecipient,
  publicUrl: string,
): MailMessage {
  const { digestSubject, greeting, footer } = MAIL_TEMPLATES[recipient.language];
  const values = {
    count: events.length,
    fullName: recipient.fullName,
    inboxUrl: `${publicUrl}/app/inbox`,
  };
  const texts = events.map((event) => composeNotificationText(event, recipient));
  const singleTitle = texts.length === 1 ? texts[0]?.title : undefined;
  const paragraphs = [
    fillTemplate(greeting, values),
    ...texts.map(({ title, body }) => `${title}\n${body}`),
    fillTemplate(footer, values),
  ];
  return {
    to: recipient.email,
    subject: singleTitle ?? fillTemplate(digestSubject, values),
    text: paragraphs.join('\n\n'),
  };
}

export async function sendNotificationMail(
  { db, mailer, clock, config }: ServerContext,
  job: NotificationMailJob,
): Promise<void> {
  if (!mailer) return;
  const recipient = await findMailRecipient(db, job.userId, clock.now());
  if (!recipient) return;
  const rows = await listNotificationRowsByIds(db, job.notificationIds);
  const events = rows.map((row) => row.event);
  await mailer.sendMail(composeMail(events, recipient, config.publicUrl));
}
