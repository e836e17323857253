import { idParamsSchema } from '@tapak/core/api/fields';
import {
  listedOfficeSchema,
  newOfficeSchema,
  officeChangeSchema,
  villageSettingsQuerySchema,
} from '@tapak/core/api/offices';
import { createPageSchema } from '@tapak/core/api/paging';
import { defineRoute } from '../../../http/route';
import { changeSettings } from '../settings-change';
import { listOffices } from './queries';
import { createOffice, updateOffice } from './service';

export const officeRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/offices',
    summary: 'List offices by village name',
    roles: ['admin'],
    query: villageSettingsQuerySchema,
    result: createPageSchema(listedOfficeSchema),
    handle: ({ context, actor, query }) => listOffices(context.db, actor, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/offices',
    summary: "Add a village's office",
    roles: ['admin'],
    body: newOfficeSchema,
    result: listedOfficeSchema,
    handle: ({ context, actor, body }) =>
      changeSettings(context, actor, (tx) => createOffice(tx, actor, body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/offices/:id',
    summary: "Change an office's pin, radius, time zone or start date",
    roles: ['admin'],
    params: idParamsSchema,
    body: officeChangeSchema,
    result: listedOfficeSchema,
    handle: ({ context, actor, params, body }) =>
      changeSettings(context, actor, (tx) => updateOffice(tx, actor, params.id, body)),
  }),
];
