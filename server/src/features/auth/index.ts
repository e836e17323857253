import type { ServerContext } from '../../context';
import type { Feature } from '../../feature';
import { deleteExpiredRateLimits } from '../../http/rate-limit';
import { deleteEndedSessions } from '../../records/sessions';
import { authRoutes } from './routes';

function pruneSessions({ db, clock }: ServerContext): Promise<void> {
  return deleteEndedSessions(db, clock.now());
}

export const authFeature: Feature = {
  routes: authRoutes,
  periodicTasks: [pruneSessions, deleteExpiredRateLimits],
};
