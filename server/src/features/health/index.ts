import { z } from 'zod';
import type { Feature } from '../../feature';
import { definePublicRoute } from '../../http/route';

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

export const healthFeature: Feature = { routes: [healthRoute] };
