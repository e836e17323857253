import { systemStatusSchema } from '@tapak/core/api/status';
import { z } from 'zod';
import type { Feature } from '../../feature';
import { definePublicRoute, defineRoute } from '../../http/route';
import { loadSystemStatus } from './status';

const healthRoute = definePublicRoute({
  method: 'get',
  path: '/health',
  summary: 'Check that the server and its database answer',
  result: z.object({ status: z.literal('ok') }),
  async handle({ context }) {
    await context.db.query('SELECT 1');
    return { status: 'ok' as const };
  },
});

const statusRoute = defineRoute({
  method: 'get',
  path: '/admin/status',
  summary: "Get the regency's media size, last close-out and failing mail",
  roles: ['admin'],
  result: systemStatusSchema,
  handle: ({ context, actor, now }) => loadSystemStatus(context, actor.regencyId, now),
});

export const healthFeature: Feature = { routes: [healthRoute, statusRoute] };
