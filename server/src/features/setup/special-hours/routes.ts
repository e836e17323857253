import { idParamsSchema } from '@tapak/core/api/fields';
import { createPageSchema } from '@tapak/core/api/paging';
import { regionSettingsQuerySchema } from '@tapak/core/api/regions';
import {
  newSpecialHoursSchema,
  specialHoursSchema,
  specialHoursWithdrawalSchema,
} from '@tapak/core/api/schedules';
import { defineRoute } from '../../../http/route';
import { changeSettings } from '../settings-change';
import { listSpecialHours } from './queries';
import { createSpecialHours, withdrawSpecialHours } from './service';

export const specialHoursRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/special-hours',
    summary: 'List special hours, latest first',
    roles: ['admin'],
    query: regionSettingsQuerySchema,
    result: createPageSchema(specialHoursSchema),
    handle: ({ context, actor, query }) => listSpecialHours(context.db, actor, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/special-hours',
    summary: 'Give a region special hours for a date range',
    roles: ['admin'],
    body: newSpecialHoursSchema,
    result: specialHoursSchema,
    handle: ({ context, actor, body }) =>
      changeSettings(context, actor, (tx) => createSpecialHours(tx, actor, body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/special-hours/:id',
    summary: 'Withdraw special hours from a date',
    roles: ['admin'],
    params: idParamsSchema,
    body: specialHoursWithdrawalSchema,
    result: specialHoursSchema,
    handle: ({ context, actor, params, body }) =>
      changeSettings(context, actor, (tx) => withdrawSpecialHours(tx, actor, params.id, body)),
  }),
];
