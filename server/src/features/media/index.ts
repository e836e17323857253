import { mediaParamsSchema, mediaQuerySchema } from '@tapak/core/api/media';
import { ROLES } from '@tapak/core/rules/scope';
import type { Feature } from '../../feature';
import { defineRoute } from '../../http/route';
import { sendFile } from '../../http/send-file';
import { loadMedia } from './service';

const mediaRoute = defineRoute({
  method: 'get',
  path: '/media/:key',
  summary: "Download a selfie, an attachment or the logo, within the user's scope",
  roles: ROLES,
  params: mediaParamsSchema,
  query: mediaQuerySchema,
  produces: ['image/jpeg', 'image/png', 'application/pdf'],
  async handle({ context, actor, params, query, response }) {
    sendFile(response, await loadMedia(context.db, actor, params.key, query.size));
  },
});

export const mediaFeature: Feature = { routes: [mediaRoute] };
