import type { JobType } from '../db/job-queue';

/** The message is composed when it is sent, so the queue holds no address, text or code. */
export type MailJob =
  | { kind: 'notification'; userId: string; notificationId: string }
  | { kind: 'reset_code'; userId: string };

/** Retried every minute for a day. */
export const MAIL_JOB: JobType<MailJob> = {
  name: 'mail',
  retryLimit: 24 * 60,
  retryDelaySeconds: 60,
  expireInSeconds: 60,
};
