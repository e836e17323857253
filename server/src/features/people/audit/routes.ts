import { auditEntrySchema, auditQuerySchema } from '@tapak/core/api/audit';
import { createPageSchema } from '@tapak/core/api/paging';
import { defineRoute, type Route } from '../../../http/route';
import { listAuditEntries } from './queries';

export const auditRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/admin/audit',
    summary: "List the regency's audit trail, newest first",
    roles: ['admin'],
    query: auditQuerySchema,
    result: createPageSchema(auditEntrySchema),
    handle: ({ context, actor, query }) => listAuditEntries(context.db, actor, query),
  }),
];
