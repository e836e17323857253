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
  { name: 'Subdistricts', path: 'manage/subdistricts', getComponent: () => SubdistrictsScreen },
  { name: 'Villages', path: 'manage/villages', getComponent: () => VillagesScreen },
  { name: 'RegionForm', path: 'manage/regions/edit', getComponent: () => RegionFormScreen },
  { name: 'Offices', path: 'manage/offices', getComponent: () => OfficesScreen },
  { name: 'OfficeForm', path: 'manage/offices/:villageId', getComponent: () => OfficeFormScreen },
  { name: 'Schedules', path: 'manage/schedules', getComponent: () => SchedulesScreen },
  { name: 'ScheduleForm', path: 'manage/schedules/edit', getComponent: () => ScheduleFormScreen },
  { name: 'SpecialHours', path: 'manage/special-hours', getComponent: () => SpecialHoursScreen },
  {
    name: 'SpecialHoursForm',
    path: 'manage/special-hours/new',
    getComponent: () => SpecialHoursFormScreen,
  },
  { name: 'Holidays', path: 'manage/holidays', getComponent: () => HolidaysScreen },
  { name: 'HolidayForm', path: 'manage/holidays/edit', getComponent: () => HolidayFormScreen },
  {
    name: 'DeductionRules',
    path: 'manage/deduction-rules',
    getComponent: () => DeductionRulesScreen,
  },
  {
    name: 'DeductionRuleForm',
    path: 'manage/deduction-rules/edit',
    getComponent: () => DeductionRuleFormScreen,
  },
  { name: 'Dispensations', path: 'manage/dispensations', getComponent: () => DispensationsScreen },
  {
    name: 'DispensationForm',
    path: 'manage/dispensations/new',
    getComponent: () => DispensationFormScreen,
  },
  { name: 'RegencySettings', path: 'manage/settings', getComponent: () => RegencySettingsScreen },
  { name: 'SystemStatus', path: 'manage/status', getComponent: () => SystemStatusScreen },
];

export const setupRoutes = ROUTES.map((route): RouteDefinition => ({ ...route, roles: ['admin'] }));
