import { idParamsSchema } from '@tapak/core/api/fields';
import {
  holidayChangeSchema,
  holidayListQuerySchema,
  holidaySchema,
  newHolidaySchema,
  savedHolidaySchema,
} from '@tapak/core/api/holidays';
import { createPageSchema } from '@tapak/core/api/paging';
import { defineRoute } from '../../../http/route';
import { changeSettings } from '../settings-change';
import { listHolidays, loadHoliday } from './queries';
import { createHoliday, updateHoliday } from './service';

export const holidayRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/holidays',
    summary: 'List holidays, earliest first',
    roles: ['admin'],
    query: holidayListQuerySchema,
    result: createPageSchema(holidaySchema),
    handle: ({ context, actor, query }) => listHolidays(context.db, actor, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/holidays/:id',
    summary: 'Read a holiday',
    roles: ['admin'],
    params: idParamsSchema,
    result: holidaySchema,
    handle: ({ context, actor, params }) => loadHoliday(context.db, actor, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/holidays',
    summary: 'Add a holiday',
    roles: ['admin'],
    body: newHolidaySchema,
    result: savedHolidaySchema,
    handle: ({ context, actor, body }) =>
      changeSettings(context, actor, (tx) => createHoliday(tx, actor, body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/holidays/:id',
    summary: 'Rename, move or withdraw a holiday',
    roles: ['admin'],
    params: idParamsSchema,
    body: holidayChangeSchema,
    result: savedHolidaySchema,
    handle: ({ context, actor, params, body }) =>
      changeSettings(context, actor, (tx) => updateHoliday(tx, actor, params.id, body)),
  }),
];
