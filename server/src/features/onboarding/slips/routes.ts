import {
  slipQuerySchema,
  slipRecipientSchema,
  slipRequestSchema,
} from '@tapak/core/api/onboarding';
import { createPageSchema } from '@tapak/core/api/paging';
import { defineRoute } from '../../../http/route';
import { createFileName } from '../../../print/file-name';
import { listSlipAccounts } from './queries';
import { prepareSlipOrder, printSlips, requireSlipRegion } from './service';

export const slipRoutes = [
  defineRoute({
    method: 'get',
    path: '/admin/slips',
    summary: 'List the staff of a village or sub-district, and whether each needs a sign-in slip',
    roles: ['admin'],
    query: slipQuerySchema,
    result: createPageSchema(slipRecipientSchema),
    async handle({ context: { db }, actor, query, now }) {
      const region = await requireSlipRegion(db, actor, query.regionId);
      const accounts = await listSlipAccounts(db, region.id, now);
      return {
        items: accounts.map((account) => slipRecipientSchema.parse(account)),
        next: null,
      };
    },
  }),
  defineRoute({
    method: 'post',
    path: '/admin/slips',
    summary: 'Issue temporary passwords, and stream their sign-in slips',
    roles: ['admin'],
    body: slipRequestSchema,
    produces: ['application/pdf'],
    async handle({ context, actor, body, response }) {
      const order = await prepareSlipOrder(context, actor, body);
      response.attachment(createFileName(['Slip masuk', order.region.name], 'pdf'));
      await printSlips(context, actor, order, response);
    },
  }),
];
