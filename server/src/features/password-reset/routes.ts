import {
  passwordResetSchema,
  resetAvailabilitySchema,
  resetCodeRequestSchema,
} from '@tapak/core/api/password-reset';
import { getRequestLanguage } from '../../http/language';
import { getClientAddress } from '../../http/client-address';
import { definePublicRoute, type Route } from '../../http/route';
import { requestResetCode, resetPasswordWithCode } from './service';

export const passwordResetRoutes: Route[] = [
  definePublicRoute({
    method: 'get',
    path: '/auth/password-reset',
    summary: 'Tell whether this server can mail a reset code',
    result: resetAvailabilitySchema,
    handle: async ({ context }) => ({ available: context.mailer !== null }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password-reset/code',
    summary: 'Mail a reset code. The response is the same whether or not the account exists',
    body: resetCodeRequestSchema,
    handle: ({ context, body, request }) =>
      requestResetCode(context, body.identifier, {
        address: getClientAddress(request),
        language: getRequestLanguage(request) ?? null,
      }),
  }),
  definePublicRoute({
    method: 'post',
    path: '/auth/password-reset',
    summary: 'Set a new password with a mailed code, and end all sessions',
    body: passwordResetSchema,
    handle: ({ context, body, request }) =>
      resetPasswordWithCode(context, body, getClientAddress(request)),
  }),
];
