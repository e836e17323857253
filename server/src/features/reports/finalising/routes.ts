import { idParamsSchema } from '@tapak/core/api/fields';
import {
  EXPORT_MIME_TYPES,
  finalFileParamsSchema,
  finaliseRequestSchema,
  finalReportSchema,
  reopenRequestSchema,
  reopenResultSchema,
  reportProgressQuerySchema,
  reportProgressSchema,
  villageMonthSchema,
  villageReportSchema,
} from '@tapak/core/api/reports';
import { ROLES, SUPERVISOR_ROLES } from '@tapak/core/rules/scope';
import { defineRoute, type Route } from '../../../http/route';
import { sendFile } from '../../../http/send-file';
import { finaliseMonth } from './finalise';
import { readFinalFile } from './queries';
import { loadReportProgress } from './region-progress';
import { reopenMonth } from './reopen';
import { loadVillageReport, requireFinalReport } from './village-report';

export const finalisingRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/reports',
    summary: 'List which villages of a region have finalised a month',
    roles: SUPERVISOR_ROLES,
    query: reportProgressQuerySchema,
    result: reportProgressSchema,
    handle: ({ context, actor, query }) => loadReportProgress(context.db, actor, query),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/village',
    summary: "Read a village's month: its figures, the checks before finalising, and its revisions",
    roles: SUPERVISOR_ROLES,
    query: villageMonthSchema,
    result: villageReportSchema,
    handle: ({ context, actor, query }) => loadVillageReport(context, actor, query),
  }),
  defineRoute({
    method: 'post',
    path: '/reports/finalise',
    summary: "Finalise a village's month, which freezes its days, figures, signers and files",
    roles: ['head'],
    body: finaliseRequestSchema,
    result: finalReportSchema,
    handle: ({ context, actor, body }) => finaliseMonth(context, actor, body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/reports/reopen',
    summary: "Reopen a village's final month, or that of every final village in a region",
    roles: ['admin'],
    body: reopenRequestSchema,
    result: reopenResultSchema,
    handle: ({ context, actor, body }) => reopenMonth(context, actor, body),
  }),
  // Both routes below take every role, so that a report out of scope is always a 404.
  defineRoute({
    method: 'get',
    path: '/reports/final/:id',
    summary: 'Read a final report',
    roles: ROLES,
    params: idParamsSchema,
    result: finalReportSchema,
    handle: ({ context, actor, params }) => requireFinalReport(context, actor, params.id),
  }),
  defineRoute({
    method: 'get',
    path: '/reports/final/:id/:format',
    summary: "Download a final report's original file",
    roles: ROLES,
    params: finalFileParamsSchema,
    produces: Object.values(EXPORT_MIME_TYPES),
    async handle({ context, actor, params, response }) {
      const report = await requireFinalReport(context, actor, params.id);
      sendFile(response, await readFinalFile(context.db, report.id, params.format));
    },
  }),
];
