import { planHolidays } from './holidays/plan-holidays';
import { planOffices } from './offices/plan-offices';
import { createPlanTask } from './plan';
import { planRegions } from './regions/plan-regions';
import { planStaff } from './staff/plan-staff';

export const planRegionImport = createPlanTask(planRegions);
export const planOfficeImport = createPlanTask(planOffices);
export const planStaffImport = createPlanTask(planStaff);
export const planHolidayImport = createPlanTask(planHolidays);
