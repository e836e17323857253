import {
  accountChangeSchema,
  currentUserSchema,
  loginRequestSchema,
  passwordChangeSchema,
  sessionSchema,
} from '@tapak/core/api/auth';
import { ROLES } from '@tapak/core/rules/scope';
import { runTransaction } from '../../context';
import { getBearerToken } from '../../http/authenticate';
import { getClientAddress } from '../../http/client-address';
import { definePublicRoute, defineRoute, type Route } from '../../http/route';
import { endSession } from '../../records/sessions';
import { updatePreferences } from './queries';
import { changePassword, signIn } from './service';

export const authRoutes: Route[] = [
  definePublicRoute({
    method: 'post',
    path: '/auth/login',
    summary: 'Sign in with an employee ID or an e-mail address',
    body: loginRequestSchema,
    result: sessionSchema,
    handle: ({ context, body, request }) =>
      signIn(context, body, { address: getClientAddress(request), token: getBearerToken(request) }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/logout',
    summary: 'End this session',
    roles: ROLES,
    allowsTemporaryPassword: true,
    handle: ({ context, actor, request, now }) =>
      runTransaction(context, async (tx) => {
        // The next person to use this phone must not receive this user's notifications.
        await updatePreferences(tx, actor.id, { pushToken: null }, now);
        await endSession(tx, getBearerToken(request));
      }),
  }),
  defineRoute({
    method: 'post',
    path: '/auth/password',
    summary: 'Change the password and end all other sessions',
    roles: ROLES,
    allowsTemporaryPassword: true,
    body: passwordChangeSchema,
    result: currentUserSchema,
    async handle({ context, actor, body, request }) {
      await changePassword(context, actor.id, getBearerToken(request), body);
      return { ...actor, mustChangePassword: false };
    },
  }),
  defineRoute({
    method: 'get',
    path: '/me',
    summary: 'Get the signed-in user',
    roles: ROLES,
    allowsTemporaryPassword: true,
    result: currentUserSchema,
    handle: async ({ actor }) => actor,
  }),
  defineRoute({
    method: 'patch',
    path: '/me',
    summary: 'Set the language, notification toggle, push token or privacy acknowledgement',
    roles: ROLES,
    body: accountChangeSchema,
    result: currentUserSchema,
    async handle({ context, actor, body, now }) {
      await updatePreferences(context.db, actor.id, body, now);
      return { ...actor, ...body };
    },
  }),
];
