import type { Feature } from '../../feature';
import { NOTIFICATION_MAIL_JOB } from '../../records/mail-job';
import { sendNotificationMail } from './mail';
import { notificationRoutes } from './routes';

export const notificationsFeature: Feature = {
  routes: notificationRoutes,
  jobHandlers: [{ type: NOTIFICATION_MAIL_JOB, run: sendNotificationMail }],
};
