import type { Feature } from '../../feature';
import { exportJobHandler } from './exports/export-job';
import { deleteExpiredExports } from './exports/queries';
import { exportRoutes } from './exports/routes';
import { finalisingRoutes } from './finalising/routes';
import { verificationRoutes } from './verification/routes';

export const reportsFeature: Feature = {
  routes: [...exportRoutes, ...finalisingRoutes, ...verificationRoutes],
  jobHandlers: [exportJobHandler],
  periodicTasks: [deleteExpiredExports],
};
