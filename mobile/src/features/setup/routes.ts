import type { RouteDefinition } from '../../shared/navigation/routeTypes';
import { DeductionRuleFormScreen } from './screens/DeductionRuleFormScreen';
import { DeductionRulesScreen } from './screens/DeductionRulesScreen';
import { DispensationFormScreen } from './screens/DispensationFormScreen';
import { DispensationsScreen } from './screens/DispensationsScreen';
import { HolidayFormScreen } from './screens/HolidayFormScreen';
import { HolidaysScreen } from './screens/HolidaysScreen';
import { OfficeFormScreen } from './screens/OfficeFormScreen';
import { OfficesScreen } from './screens/OfficesScreen';
import { RegencySettingsScreen } from './screens/RegencySettingsScreen';
import { RegionFormScreen } from './screens/RegionFormScreen';
import { ScheduleFormScreen } from './screens/ScheduleFormScreen';
import { SchedulesScreen } from './screens/SchedulesScreen';
import { SpecialHoursScreen } from './screens/SpecialHoursScreen';
import { SpecialHoursFormScreen } from './screens/SpecialHoursFormScreen';
import { SubdistrictsScreen } from './screens/SubdistrictsScreen';
import { SystemStatusScreen } from './screens/SystemStatusScreen';
import { VillagesScreen } from './screens/VillagesScreen';

const ROUTES: RouteDefinition[] = [
  { name: 'Subdistricts', path: 'manage/subdistricts', component: SubdistrictsScreen },
  { name: 'Villages', path: 'manage/villages', component: VillagesScreen },
  { name: 'RegionForm', path: 'manage/regions/edit', component: RegionFormScreen },
  { name: 'Offices', path: 'manage/offices', component: OfficesScreen },
  { name: 'OfficeForm', path: 'manage/offices/:villageId', component: OfficeFormScreen },
  { name: 'Schedules', path: 'manage/schedules', component: SchedulesScreen },
  { name: 'ScheduleForm', path: 'manage/schedules/edit', component: ScheduleFormScreen },
  { name: 'SpecialHours', path: 'manage/special-hours', component: SpecialHoursScreen },
  { name: 'SpecialHoursForm', path: 'manage/special-hours/new', component: SpecialHoursFormScreen },
  { name: 'Holidays', path: 'manage/holidays', component: HolidaysScreen },
  { name: 'HolidayForm', path: 'manage/holidays/edit', component: HolidayFormScreen },
  { name: 'DeductionRules', path: 'manage/deduction-rules', component: DeductionRulesScreen },
  {
    name: 'DeductionRuleForm',
    path: 'manage/deduction-rules/edit',
    component: DeductionRuleFormScreen,
  },
  { name: 'Dispensations', path: 'manage/dispensations', component: DispensationsScreen },
  { name: 'DispensationForm', path: 'manage/dispensations/new', component: DispensationFormScreen },
  { name: 'RegencySettings', path: 'manage/settings', component: RegencySettingsScreen },
  { name: 'SystemStatus', path: 'manage/status', component: SystemStatusScreen },
];

export const setupRoutes = ROUTES.map((route): RouteDefinition => ({ ...route, roles: ['admin'] }));
