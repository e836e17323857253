import { idParamsSchema } from '@tapak/core/api/fields';
import { createPageSchema } from '@tapak/core/api/paging';
import { accountSchema, issuedAccountSchema } from '@tapak/core/api/people';
import { PERSONNEL_EDITOR_ROLES } from '@tapak/core/rules/scope';
import {
  deactivatedAccountSchema,
  deactivationSchema,
  newUserSchema,
  postingChangeSchema,
  userChangeSchema,
  userQuerySchema,
} from '@tapak/core/api/users';
import { defineRoute, type Route } from '../../../http/route';
import { requireRegion } from '../../../records/scope';
import { createAccount } from './create';
import { resetPassword } from './passwords';
import { listAccounts } from './queries';
import {
  deactivateAccount,
  reactivateAccount,
  updateAccount,
  withdrawAccountChanges,
} from './update';

export const accountRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/admin/users',
    summary: "List the regency's accounts by name",
    roles: ['admin'],
    query: userQuerySchema,
    result: createPageSchema(accountSchema),
    async handle({ context: { db }, actor, query, now }) {
      const region = await requireRegion(db, actor, query.regionId ?? actor.regencyId, 'full');
      const roles = query.role && [query.role];
      return listAccounts(db, { ...query, region, roles, searchesIdentifiers: true }, now);
    },
  }),
  defineRoute({
    method: 'post',
    path: '/admin/users',
    summary: 'Create an account, and return its temporary password once',
    roles: ['admin'],
    body: newUserSchema,
    result: issuedAccountSchema,
    handle: ({ context, actor, body }) => createAccount(context, actor, body),
  }),
  defineRoute({
    method: 'patch',
    path: '/admin/users/:id',
    summary: 'Change an account, or its posting from a date',
    roles: ['admin'],
    params: idParamsSchema,
    body: userChangeSchema,
    result: accountSchema,
    handle: ({ context, actor, params, body }) => updateAccount(context, actor, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/users/:id/withdraw-changes',
    summary: 'Withdraw the changes of posting that have not taken effect',
    roles: ['admin'],
    params: idParamsSchema,
    result: accountSchema,
    handle: ({ context, actor, params }) => withdrawAccountChanges(context, actor, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/users/:id/deactivate',
    summary: "Set or correct a person's last day",
    roles: ['admin'],
    params: idParamsSchema,
    body: deactivationSchema,
    result: deactivatedAccountSchema,
    handle: ({ context, actor, params, body }) =>
      deactivateAccount(context, actor, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/admin/users/:id/reactivate',
    summary: 'Reactivate an account, or cancel its future last day',
    roles: ['admin'],
    params: idParamsSchema,
    body: postingChangeSchema,
    result: accountSchema,
    handle: ({ context, actor, params, body }) =>
      reactivateAccount(context, actor, params.id, body),
  }),
  defineRoute({
    method: 'post',
    path: '/people/:id/reset-password',
    summary: 'Replace a password with a temporary one, and return it once',
    roles: PERSONNEL_EDITOR_ROLES,
    params: idParamsSchema,
    result: issuedAccountSchema,
    handle: ({ context, actor, params }) => resetPassword(context, actor, params.id),
  }),
];
