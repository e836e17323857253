import { ApiError } from '../../api-error';
import type { Feature } from '../../feature';
import { actingApproverRoutes } from './acting/routes';
import { rerouteDueApplications } from './reroute';
import { applicationRoutes } from './routes';

export const applicationsFeature: Feature = {
  routes: [...applicationRoutes, ...actingApproverRoutes],
  periodicTasks: [rerouteDueApplications],
  constraintErrors: {
    applications_leave_no_overlap: new ApiError('leave_overlap'),
    applications_correction_unique: new ApiError('correction_exists'),
    acting_approvers_no_overlap: new ApiError('acting_term_overlap'),
  },
};
