import { idParamsSchema } from '@tapak/core/api/fields';
import { createPageSchema } from '@tapak/core/api/paging';
import {
  newRegionSchema,
  regionChangeSchema,
  regionDetailSchema,
  regionListQuerySchema,
  regionSchema,
} from '@tapak/core/api/regions';
import { defineRoute } from '../../../http/route';
import { changeSettings } from '../settings-change';
import { listRegions, loadRegionDetail } from './queries';
import { createRegion, updateRegion } from './service';

export const regionRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/regions',
    summary: 'List the regency, its sub-districts and its villages',
    roles: ['admin'],
    query: regionListQuerySchema,
    result: createPageSchema(regionSchema),
    handle: ({ context, actor, query }) => listRegions(context.db, actor, query),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/regions/:id',
    summary: 'Read a region',
    roles: ['admin'],
    params: idParamsSchema,
    result: regionDetailSchema,
    handle: ({ context, actor, params }) => loadRegionDetail(context.db, actor, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/regions',
    summary: 'Add a sub-district or village',
    roles: ['admin'],
    body: newRegionSchema,
    result: regionDetailSchema,
    handle: ({ context, actor, body }) =>
      changeSettings(context, actor, (tx) => createRegion(tx, actor, body)),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/regions/:id',
    summary: "Change a region's name, code, address or signer",
    roles: ['admin'],
    params: idParamsSchema,
    body: regionChangeSchema,
    result: regionDetailSchema,
    handle: ({ context, actor, params, body }) =>
      changeSettings(context, actor, (tx) => updateRegion(tx, actor, params.id, body)),
  }),
];
