import { createFieldError } from '../../api-error';
import type { Feature } from '../../feature';
import { deductionRuleRoutes } from './deduction-rules/routes';
import { dispensationRoutes } from './dispensations/routes';
import { holidayRoutes } from './holidays/routes';
import { officeRoutes } from './offices/routes';
import { regencySettingsRoutes } from './regency-settings/routes';
import { regionRoutes } from './regions/routes';
import { scheduleRoutes } from './schedules/routes';
import { specialHoursRoutes } from './special-hours/routes';

export const setupFeature: Feature = {
  routes: [
    ...regionRoutes,
    ...officeRoutes,
    ...scheduleRoutes,
    ...specialHoursRoutes,
    ...holidayRoutes,
    ...deductionRuleRoutes,
    ...dispensationRoutes,
    ...regencySettingsRoutes,
  ],
  constraintErrors: {
    regions_code_unique: createFieldError('code', 'region_code_taken'),
    holidays_date_unique: createFieldError('date', 'holiday_exists'),
  },
};
