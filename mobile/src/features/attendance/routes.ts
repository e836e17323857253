import { VILLAGE_ROLES } from '@tapak/core/rules/scope';
import type { RouteDefinition } from '../../shared/navigation/routeTypes';
import { DayDetailScreen } from './screens/DayDetailScreen';
import { PersonHistoryScreen } from './screens/HistoryScreen';
import { TapCaptureScreen } from './screens/TapCaptureScreen';
import { WeekScheduleScreen } from './screens/WeekScheduleScreen';

export const attendanceRoutes: RouteDefinition[] = [
  {
    name: 'TapCapture',
    path: 'tap/:kind(in|out)',
    getComponent: () => TapCaptureScreen,
    roles: VILLAGE_ROLES,
  },
  {
    name: 'WeekSchedule',
    path: 'schedule',
    getComponent: () => WeekScheduleScreen,
    roles: VILLAGE_ROLES,
  },
  {
    name: 'PersonHistory',
    path: 'people/:userId/history',
    getComponent: () => PersonHistoryScreen,
  },
  { name: 'DayDetail', path: 'history/days/:date', getComponent: () => DayDetailScreen },
];
