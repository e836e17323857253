import { idParamsSchema } from '@tapak/core/api/fields';
import {
  EXPORT_MIME_TYPES,
  exportStatusSchema,
  recapExportRequestSchema,
  registerExportRequestSchema,
} from '@tapak/core/api/reports';
import { ROLES, SUPERVISOR_ROLES } from '@tapak/core/rules/scope';
import { defineRoute, type Route } from '../../../http/route';
import { sendFile } from '../../../http/send-file';
import { createExport } from './create-export';
import { requireExport, toExportStatus } from './download-export';

export const exportRoutes: Route[] = [
  defineRoute({
    method: 'post',
    path: '/exports',
    summary: "Export a region's monthly report as PDF or XLSX",
    roles: SUPERVISOR_ROLES,
    body: recapExportRequestSchema,
    result: exportStatusSchema,
    handle: ({ context, actor, body: { regionId, month, format } }) =>
      createExport(context, actor, regionId, { kind: 'recap', month, format }),
  }),
  defineRoute({
    method: 'post',
    path: '/exports/register',
    summary: "Export a region's personnel register (form A.4) as PDF or XLSX",
    roles: SUPERVISOR_ROLES,
    body: registerExportRequestSchema,
    result: exportStatusSchema,
    handle: ({ context, actor, body: { regionId, format } }) =>
      createExport(context, actor, regionId, { kind: 'register', format }),
  }),
  // Both routes below take every role, so that a file out of scope is always a 404.
  defineRoute({
    method: 'get',
    path: '/exports/:id',
    summary: "Read an export's progress",
    roles: ROLES,
    params: idParamsSchema,
    result: exportStatusSchema,
    handle: async ({ context, actor, params }) =>
      toExportStatus(await requireExport(context, actor, params.id)),
  }),
  defineRoute({
    method: 'get',
    path: '/exports/:id/file',
    summary: 'Download an export. Answers 202 with the progress until the file is ready',
    roles: ROLES,
    params: idParamsSchema,
    produces: [...Object.values(EXPORT_MIME_TYPES), 'application/json'],
    async handle({ context, actor, params, response }) {
      const file = await requireExport(context, actor, params.id, { includesBytes: true });
      const { fileName, format, bytes } = file;
      if (bytes) sendFile(response, { fileName, contentType: EXPORT_MIME_TYPES[format], bytes });
      else response.status(202).set('Retry-After', '1').json(toExportStatus(file));
    },
  }),
];
