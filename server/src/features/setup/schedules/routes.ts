import { idParamsSchema } from '@tapak/core/api/fields';
import { villageSettingsQuerySchema } from '@tapak/core/api/offices';
import { createPageSchema } from '@tapak/core/api/paging';
import {
  newScheduleSchema,
  rolloutResultSchema,
  scheduleChangeSchema,
  scheduleRolloutSchema,
  scheduleSchema,
} from '@tapak/core/api/schedules';
import { defineRoute } from '../../../http/route';
import { changeSettings } from '../settings-change';
import { listSchedules, loadSchedule } from './queries';
import { rollOutSchedule } from './rollout';
import { createSchedule, updateSchedule } from './service';

export const scheduleRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/schedules',
    summary: 'List schedules by village name',
    roles: ['admin'],
    query: villageSettingsQuerySchema,
    result: createPageSchema(scheduleSchema),
    handle: ({ context, actor, query }) => listSchedules(context.db, actor, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/schedules/:id',
    summary: 'Read a schedule and its versions',
    roles: ['admin'],
    params: idParamsSchema,
    result: scheduleSchema,
    handle: ({ context, actor, params }) => loadSchedule(context.db, actor, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/schedules',
    summary: 'Add a schedule to a village',
    roles: ['admin'],
    body: newScheduleSchema,
    result: scheduleSchema,
    handle: ({ context, actor, body }) =>
      changeSettings(context, actor, (tx) => createSchedule(tx, actor, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/schedules/apply',
    summary: 'Apply one schedule to many villages',
    roles: ['admin'],
    body: scheduleRolloutSchema,
    result: rolloutResultSchema,
    handle: ({ context, actor, body }) =>
      changeSettings(context, actor, (tx) => rollOutSchedule(tx, actor, body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/schedules/:id',
    summary: 'Change a schedule from a date',
    roles: ['admin'],
    params: idParamsSchema,
    body: scheduleChangeSchema,
    result: scheduleSchema,
    handle: ({ context, actor, params, body }) =>
      changeSettings(context, actor, (tx) => updateSchedule(tx, actor, params.id, body)),
  }),
];
