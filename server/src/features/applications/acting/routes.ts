import {
  actingTermQuerySchema,
  actingTermSchema,
  newActingTermSchema,
  villageTermsSchema,
} from '@tapak/core/api/acting-approvers';
import { idParamsSchema } from '@tapak/core/api/fields';
import { TIERS } from '@tapak/core/rules/scope';
import { defineRoute } from '../../../http/route';
import { createActingTerm, endActingTerm, loadVillageTerms } from './service';

const APPOINTER_ROLES = [...TIERS, 'admin'] as const;

export const actingApproverRoutes = [
  defineRoute({
    method: 'get',
    path: '/acting-approvers',
    summary: "List a village's active and upcoming acting terms, and who can be named",
    roles: APPOINTER_ROLES,
    query: actingTermQuerySchema,
    result: villageTermsSchema,
    handle: ({ context, actor, query, now }) =>
      loadVillageTerms(context.db, actor, query.villageId, now),
  }),
  defineRoute({
    method: 'post',
    path: '/acting-approvers',
    summary: "Name an acting approver, as the post's holder or the Administrator",
    roles: APPOINTER_ROLES,
    body: newActingTermSchema,
    result: actingTermSchema,
    handle: ({ context, actor, body }) => createActingTerm(context, actor, body),
  }),
  defineRoute({
    method: 'post',
    path: '/acting-approvers/:id/end',
    summary: 'End an acting term now',
    roles: APPOINTER_ROLES,
    params: idParamsSchema,
    result: actingTermSchema,
    handle: ({ context, actor, params }) => endActingTerm(context, actor, params.id),
  }),
];
