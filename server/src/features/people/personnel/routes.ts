import { idParamsSchema } from '@tapak/core/api/fields';
import { createPageSchema } from '@tapak/core/api/paging';
import {
  directoryEntrySchema,
  directoryQuerySchema,
  personnelChangeSchema,
  personSchema,
} from '@tapak/core/api/people';
import { PERSONNEL_EDITOR_ROLES, ROLES } from '@tapak/core/rules/scope';
import { defineRoute, type Route } from '../../../http/route';
import { listDirectory, loadPerson, updatePerson } from './service';

export const personnelRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/people',
    summary: 'List the village staff in scope',
    roles: ROLES,
    query: directoryQuerySchema,
    result: createPageSchema(directoryEntrySchema),
    handle: ({ context, actor, query, now }) => listDirectory(context.db, actor, query, now),
  }),
  defineRoute({
    method: 'get',
    path: '/people/:id',
    summary: 'Get a personnel record and its history of postings',
    roles: ROLES,
    params: idParamsSchema,
    result: personSchema,
    handle: ({ context, actor, params, now }) => loadPerson(context.db, actor, params.id, now),
  }),
  defineRoute({
    method: 'patch',
    path: '/people/:id',
    summary: 'Change personnel details',
    roles: PERSONNEL_EDITOR_ROLES,
    params: idParamsSchema,
    body: personnelChangeSchema,
    result: personSchema,
    handle: ({ context, actor, params, body }) => updatePerson(context, actor, params.id, body),
  }),
];
