import { ApiError, createFieldError } from '../../api-error';
import type { Feature } from '../../feature';
import { accountRoutes } from './accounts/routes';
import { auditRoutes } from './audit/routes';
import { personnelRoutes } from './personnel/routes';

export const peopleFeature: Feature = {
  routes: [...accountRoutes, ...personnelRoutes, ...auditRoutes],
  constraintErrors: {
    users_employee_id_unique: createFieldError('employeeId', 'duplicate_employee_id'),
    users_email_unique: createFieldError('email', 'duplicate_email'),
    postings_schedule_in_village: createFieldError('scheduleId', 'schedule_outside_village'),
    postings_one_holder: new ApiError('conflict'),
  },
};
