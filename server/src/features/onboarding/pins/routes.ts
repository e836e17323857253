import {
  latestPinProposalSchema,
  pinApprovalSchema,
  pinDecisionResultSchema,
  pinProposalRequestSchema,
  pinProposalSchema,
  pinRejectionSchema,
} from '@tapak/core/api/onboarding';
import { createPageSchema, pageQuerySchema } from '@tapak/core/api/paging';
import { TIERS } from '@tapak/core/rules/scope';
import { ApiError } from '../../../api-error';
import { runTransaction } from '../../../context';
import { defineRoute } from '../../../http/route';
import { findLatestProposal, listPendingProposals } from './queries';
import { approveProposals, proposePin, rejectProposals } from './service';

export const pinRoutes = [
  defineRoute({
    method: 'post',
    path: '/pin-proposals',
    summary: 'Propose the current position as the office pin',
    roles: TIERS,
    body: pinProposalRequestSchema,
    result: pinProposalSchema,
    async handle({ context, actor, body }) {
      const outcome = await runTransaction(context, (tx) => proposePin(tx, actor, body));
      if (outcome instanceof ApiError) throw outcome;
      return outcome;
    },
  }),
  defineRoute({
    method: 'get',
    path: '/pin-proposals/latest',
    summary: 'Read the latest pin proposal of the user’s village',
    roles: TIERS,
    result: latestPinProposalSchema,
    handle: async ({ context, actor }) => ({
      proposal: await findLatestProposal(context.db, actor.villageId),
    }),
  }),
  defineRoute({
    method: 'get',
    path: '/admin/pin-proposals',
    summary: 'List the pending pin proposals',
    roles: ['admin'],
    query: pageQuerySchema,
    result: createPageSchema(pinProposalSchema),
    handle: ({ context, actor, query }) => listPendingProposals(context.db, actor.regencyId, query),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/pin-proposals/approve',
    summary: 'Make proposed pins the office pins, and set the start date',
    roles: ['admin'],
    body: pinApprovalSchema,
    result: pinDecisionResultSchema,
    handle: ({ context, actor, body }) =>
      runTransaction(context, (tx) => approveProposals(tx, actor, body)),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/pin-proposals/reject',
    summary: 'Reject pin proposals with a reason',
    roles: ['admin'],
    body: pinRejectionSchema,
    result: pinDecisionResultSchema,
    handle: ({ context, actor, body }) =>
      runTransaction(context, (tx) => rejectProposals(tx, actor, body)),
  }),
];
