import { regionMonthQuerySchema } from '@tapak/core/api/dashboard';
import { idParamsSchema } from '@tapak/core/api/fields';
import { createPageSchema } from '@tapak/core/api/paging';
import {
  checkRequestSchema,
  daySelfiesQuerySchema,
  daySelfiesSchema,
  mockAttemptGroupSchema,
  personTapSchema,
  reviewListQuerySchema,
  reviewSchema,
  reviewSummarySchema,
  securityEventQuerySchema,
  securityEventSchema,
  tapEvidenceSchema,
  tapReviewRequestSchema,
} from '@tapak/core/api/review';
import { REVIEWER_ROLES } from '@tapak/core/rules/review';
import { SUPERVISOR_ROLES } from '@tapak/core/rules/scope';
import { getLocalDate } from '@tapak/core/time';
import { runTransaction } from '../../context';
import { defineRoute, type Route } from '../../http/route';
import { requireSupervisedRegion, requireVillage } from '../../records/scope';
import { listMockAttemptGroups, listSecurityEvents } from './security-event-queries';
import { checkSecurityEvent, loadReviewSummary, loadTapEvidence, reviewTap } from './service';
import { listDayTaps, listFlaggedTaps } from './tap-queries';

export const reviewRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/review/summary',
    summary: "Count a month's unchecked flagged taps and mock attempts",
    roles: SUPERVISOR_ROLES,
    query: regionMonthQuerySchema,
    result: reviewSummarySchema,
    async handle({ context: { db }, actor, query }) {
      const region = await requireSupervisedRegion(db, actor, query.regionId);
      return loadReviewSummary(db, region, query.month);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/review/selfies',
    summary: "Get all of a village's taps on one day",
    roles: SUPERVISOR_ROLES,
    query: daySelfiesQuerySchema,
    result: daySelfiesSchema,
    async handle({ context: { db }, actor, query, now }) {
      const village = await requireVillage(db, actor, query.villageId, 'monitor');
      const today = getLocalDate(now.getTime(), village.timezone);
      const date = query.date ?? today;
      const taps = await listDayTaps(db, village.id, date);
      return { villageName: village.name, date, today, taps };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/review/flagged-taps',
    summary: "List a month's flagged taps, newest first",
    roles: SUPERVISOR_ROLES,
    query: reviewListQuerySchema,
    result: createPageSchema(personTapSchema),
    async handle({ context: { db }, actor, query }) {
      const region = await requireSupervisedRegion(db, actor, query.regionId);
      return listFlaggedTaps(db, region.id, query);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/review/taps/:id',
    summary: 'Get a tap with its reviews and the selfies to compare it with',
    roles: SUPERVISOR_ROLES,
    params: idParamsSchema,
    result: tapEvidenceSchema,
    handle: ({ context, actor, params }) => loadTapEvidence(context.db, actor, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/taps/:id/reviews',
    summary: "Mark another person's tap as checked, disallow it or restore it",
    roles: REVIEWER_ROLES,
    params: idParamsSchema,
    body: tapReviewRequestSchema,
    result: reviewSchema,
    handle: ({ context, actor, params, body }) =>
      runTransaction(context, (tx) => reviewTap(tx, actor, params.id, body)),
  }),
  defineRoute({
    method: 'get',
    path: '/review/mock-attempts',
    summary: "List a month's refused mock attempts by person, latest first",
    roles: SUPERVISOR_ROLES,
    query: reviewListQuerySchema,
    result: createPageSchema(mockAttemptGroupSchema),
    async handle({ context: { db }, actor, query }) {
      const region = await requireSupervisedRegion(db, actor, query.regionId);
      return listMockAttemptGroups(db, region.id, query);
    },
  }),
  defineRoute({
    method: 'get',
    path: '/security-events',
    summary: 'List refused mock attempts, newest first',
    roles: SUPERVISOR_ROLES,
    query: securityEventQuerySchema,
    result: createPageSchema(securityEventSchema),
    async handle({ context: { db }, actor, query }) {
      const region = await requireSupervisedRegion(db, actor, query.regionId);
      return listSecurityEvents(db, region.id, query);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/security-events/:id/check',
    summary: "Mark another person's mock attempt as checked",
    roles: REVIEWER_ROLES,
    params: idParamsSchema,
    body: checkRequestSchema,
    result: reviewSchema,
    handle: ({ context, actor, params, body }) =>
      runTransaction(context, (tx) => checkSecurityEvent(tx, actor, params.id, body.note)),
  }),
];
