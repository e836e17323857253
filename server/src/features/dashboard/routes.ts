import {
  dayMatrixQuerySchema,
  dayMatrixSchema,
  regionMonthQuerySchema,
  regionOverviewSchema,
  todayEntrySchema,
  todayListQuerySchema,
  villageChoiceSchema,
  villageSearchQuerySchema,
} from '@tapak/core/api/dashboard';
import { createPageSchema } from '@tapak/core/api/paging';
import { SUPERVISOR_ROLES } from '@tapak/core/rules/scope';
import { defineRoute, type Route } from '../../http/route';
import { requireSupervisedRegion, requireVillage } from '../../records/scope';
import { searchVillages } from './queries';
import { loadRegionOverview, loadVillageMatrix } from './service';
import { listTodayEntries } from './today-queries';

export const dashboardRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/dashboard',
    summary: "Get a region's counts for today and its figures for a month",
    roles: SUPERVISOR_ROLES,
    query: regionMonthQuerySchema,
    result: regionOverviewSchema,
    async handle({ context: { db }, actor, query, now }) {
      const region = await requireSupervisedRegion(db, actor, query.regionId);
      return loadRegionOverview(db, region, query.month, now);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/dashboard/today',
    summary: "List the people in one of today's counts",
    roles: SUPERVISOR_ROLES,
    query: todayListQuerySchema,
    result: createPageSchema(todayEntrySchema),
    async handle({ context: { db }, actor, query, now }) {
      const region = await requireSupervisedRegion(db, actor, query.regionId);
      return listTodayEntries(db, region, query, now);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/dashboard/matrix',
    summary: "Get the status of each of a village's officials on each day of a month",
    roles: SUPERVISOR_ROLES,
    query: dayMatrixQuerySchema,
    result: dayMatrixSchema,
    async handle({ context: { db }, actor, query, now }) {
      const village = await requireVillage(db, actor, query.villageId, 'monitor');
      return loadVillageMatrix(db, village, query.month, now);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/dashboard/villages',
    summary: "Search a region's villages by their name or their sub-district's",
    roles: SUPERVISOR_ROLES,
    query: villageSearchQuerySchema,
    result: createPageSchema(villageChoiceSchema),
    async handle({ context: { db }, actor, query }) {
      const region = await requireSupervisedRegion(db, actor, query.regionId);
      return searchVillages(db, region.id, query);
    },
  }),
];
