import {
  importParamsSchema,
  importRequestSchema,
  importResultSchema,
  MAX_IMPORT_MB,
} from '@tapak/core/api/imports';
import { EXPORT_MIME_TYPES } from '@tapak/core/api/reports';
import { createFieldError } from '../../api-error';
import type { Feature } from '../../feature';
import { defineRoute } from '../../http/route';
import { sendFile } from '../../http/send-file';
import { listStoredRegions } from './queries';
import { importFile } from './service';
import { renderImportTemplate } from './templates/render-template';

const importRoute = defineRoute({
  method: 'post',
  path: '/admin/imports/:kind',
  summary: 'Preview or commit a file of regions, offices, staff or holidays',
  roles: ['admin'],
  params: importParamsSchema,
  body: importRequestSchema,
  upload: { fieldName: 'file', maxCount: 1, maxMb: MAX_IMPORT_MB },
  result: importResultSchema,
  async handle({ context, actor, language, params, body, files: [file] }) {
    if (!file) throw createFieldError('file', 'required');
    return importFile(context, { ...body, actor, language, file, kind: params.kind });
  },
});

const templateRoute = defineRoute({
  method: 'get',
  path: '/admin/imports/:kind/template',
  summary: 'Download the workbook to fill in for an import',
  roles: ['admin'],
  params: importParamsSchema,
  produces: [EXPORT_MIME_TYPES.xlsx],
  async handle({ context, actor, language, params: { kind }, response }) {
    const regions = await listStoredRegions(context.db, actor.regencyId);
    sendFile(response, {
      fileName: `tapak-${kind}.xlsx`,
      contentType: EXPORT_MIME_TYPES.xlsx,
      bytes: await renderImportTemplate({ kind, language, regions }),
    });
  },
});

export const importsFeature: Feature = { routes: [importRoute, templateRoute] };
