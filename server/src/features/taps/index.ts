import { MAX_SELFIE_MB, tapRequestSchema, tapSchema } from '@tapak/core/api/taps';
import { VILLAGE_ROLES } from '@tapak/core/rules/scope';
import { ApiError } from '../../api-error';
import type { Feature } from '../../feature';
import { defineRoute } from '../../http/route';
import { submitTap } from './service';

const tapRoute = defineRoute({
  method: 'post',
  path: '/taps',
  summary: 'Tap in or out with a selfie, or report a mock location without one',
  roles: VILLAGE_ROLES,
  body: tapRequestSchema,
  upload: { fieldName: 'selfie', maxCount: 1, maxMb: MAX_SELFIE_MB },
  result: tapSchema,
  handle: ({ context, actor, body, files, now }) =>
    submitTap(
      context,
      { userId: actor.id, villageId: actor.villageId, request: body, arrivedAt: now },
      files[0]?.bytes,
    ),
});

export const tapsFeature: Feature = {
  routes: [tapRoute],
  constraintErrors: { taps_one_per_kind: new ApiError('duplicate') },
};
