import {
  dispensationChangeSchema,
  dispensationCoverageSchema,
  dispensationPreviewSchema,
  dispensationSchema,
  newDispensationSchema,
  savedDispensationSchema,
} from '@tapak/core/api/dispensations';
import { idParamsSchema } from '@tapak/core/api/fields';
import { createPageSchema } from '@tapak/core/api/paging';
import { regionSettingsQuerySchema } from '@tapak/core/api/regions';
import { defineRoute } from '../../../http/route';
import { changeSettings } from '../settings-change';
import { previewDispensation } from './preview';
import { listDispensations } from './queries';
import { createDispensation, updateDispensation } from './service';

export const dispensationRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/dispensations',
    summary: 'List dispensations, latest first',
    roles: ['admin'],
    query: regionSettingsQuerySchema,
    result: createPageSchema(dispensationSchema),
    handle: ({ context, actor, query }) => listDispensations(context.db, actor, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/dispensations/preview',
    summary: 'Count the people and days that a dispensation would cover',
    roles: ['admin'],
    query: dispensationCoverageSchema,
    result: dispensationPreviewSchema,
    handle: ({ context, actor, query }) => previewDispensation(context.db, actor, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/dispensations',
    summary: 'Excuse a region for a date range',
    roles: ['admin'],
    body: newDispensationSchema,
    result: savedDispensationSchema,
    handle: ({ context, actor, body }) =>
      changeSettings(context, actor, (tx) => createDispensation(tx, actor, body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/dispensations/:id',
    summary: 'Change or withdraw a dispensation',
    roles: ['admin'],
    params: idParamsSchema,
    body: dispensationChangeSchema,
    result: savedDispensationSchema,
    handle: ({ context, actor, params, body }) =>
      changeSettings(context, actor, (tx) => updateDispensation(tx, actor, params.id, body)),
  }),
];
