import type { Feature } from '../../feature';
import { RESET_CODE_MAIL_JOB } from '../../records/mail-job';
import { sendResetCodeMail } from './mail';
import { deleteExpiredResetCodes } from './queries';
import { passwordResetRoutes } from './routes';

export const passwordResetFeature: Feature = {
  routes: passwordResetRoutes,
  jobHandlers: [{ type: RESET_CODE_MAIL_JOB, run: sendResetCodeMail }],
  periodicTasks: [deleteExpiredResetCodes],
};
