import {
  officeStartResultSchema,
  officeStartSchema,
  readinessGapSchema,
  readinessParamsSchema,
  readinessSchema,
} from '@tapak/core/api/onboarding';
import { createPageSchema, pageQuerySchema } from '@tapak/core/api/paging';
import { runTransaction } from '../../../context';
import { defineRoute } from '../../../http/route';
import { listGaps, loadReadiness } from './queries';
import { startOffices } from './start-offices';

export const readinessRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/readiness',
    summary: 'Count what the regency still lacks before attendance can be taken',
    roles: ['admin'],
    result: readinessSchema,
    handle: ({ context, actor }) => loadReadiness(context.db, actor),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/readiness/:check',
    summary: 'List the villages, sub-districts or people that fail one check',
    roles: ['admin'],
    params: readinessParamsSchema,
    query: pageQuerySchema,
    result: createPageSchema(readinessGapSchema),
    handle: ({ context, actor, params, query }) => listGaps(context.db, actor, params.check, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/offices/start',
    summary: 'Give a start date to every office in a region that has none',
    roles: ['admin'],
    body: officeStartSchema,
    result: officeStartResultSchema,
    handle: ({ context, actor, body }) =>
      runTransaction(context, (tx) => startOffices(tx, actor, body)),
  }),
];
