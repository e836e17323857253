import type { Language } from '@tapak/core/language';
import type { JobType } from '../db/job-queue';

// A message is composed when it is sent, so the queues hold no address, text or code.

export interface NotificationMailJob {
  userId: string;
  notificationIds: string[];
}

export interface ResetCodeMailJob {
  /** Null where the request named no account. */
  userId: string | null;
  /** The request's language. Null selects the user's stored language. */
  language: Language | null;
}

/** Retried every 30 seconds for 2 days. */
export const NOTIFICATION_MAIL_JOB: JobType<NotificationMailJob> = {
  name: 'notification-mail',
  retryLimit: 2 * 24 * 120,
  retryDelaySeconds: 30,
  expireInSeconds: 120,
  concurrency: 6,
};

/** Its own queue, so that a code never waits behind notifications. Retried for 15 minutes. */
export const RESET_CODE_MAIL_JOB: JobType<ResetCodeMailJob> = {
  name: 'reset-code-mail',
  retryLimit: 15 * 6,
  retryDelaySeconds: 10,
  expireInSeconds: 120,
  concurrency: 2,
};

export const MAIL_JOBS = [NOTIFICATION_MAIL_JOB, RESET_CODE_MAIL_JOB];
