import {
  historyQuerySchema,
  monthHistorySchema,
  scheduleOverviewSchema,
} from '@tapak/core/api/attendance';
import { ROLES, VILLAGE_ROLES } from '@tapak/core/rules/scope';
import type { Feature } from '../../feature';
import { defineRoute } from '../../http/route';
import { loadMonthHistory } from './history';
import { loadScheduleOverview } from './overview';

const scheduleRoute = defineRoute({
  method: 'get',
  path: '/schedule',
  summary: "Get today's shift and tap state, the office and the week's schedule",
  roles: VILLAGE_ROLES,
  result: scheduleOverviewSchema,
  handle: ({ context, actor, now }) => loadScheduleOverview(context.db, actor, now),
});

const historyRoute = defineRoute({
  method: 'get',
  path: '/history',
  summary: "Get a person's days and recap for a month",
  roles: ROLES,
  query: historyQuerySchema,
  result: monthHistorySchema,
  handle: ({ context, actor, query, now }) => loadMonthHistory(context.db, actor, query, now),
});

export const attendanceFeature: Feature = { routes: [scheduleRoute, historyRoute] };
