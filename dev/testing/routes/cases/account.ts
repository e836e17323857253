import { ALL_SESSIONS, ALL_USERS, EVERYONE } from '../actor-groups';
import { OWNER_EMAIL } from '../actors';
import type { Fixture } from '../fixture';
import type { RouteCase } from '../requests';

/** Public routes, and each user's own session and inbox. */
export function listAccountCases({ actors, ids, resetCode }: Fixture): RouteCase[] {
  const email = OWNER_EMAIL;
  const { password } = actors.owner;
  const newPassword = 'kopi tubruk pagi hari';
  return [
    ['GET /health', EVERYONE],
    ['GET /verify/:id', EVERYONE, { params: { id: ids.finalReport } }],
    ['GET /verify/fonts/:weight', EVERYONE, { params: { weight: 'regular' } }],
    ['POST /auth/login', EVERYONE, { body: { email, password } }],
    ['GET /auth/password-reset', EVERYONE],
    ['POST /auth/password-reset/code', EVERYONE, { body: { identifier: email } }],
    [
      'POST /auth/password-reset',
      EVERYONE,
      { body: { identifier: email, code: resetCode, newPassword } },
    ],

    ['GET /me', ALL_SESSIONS],
    ['POST /auth/logout', ALL_SESSIONS],
    ['POST /auth/password', ALL_SESSIONS, { body: { currentPassword: password, newPassword } }],
    ['PATCH /me', ALL_USERS, { body: { notificationsEnabled: false } }],

    ['GET /notifications', ALL_USERS],
    ['GET /notifications/summary', ALL_USERS],
    ['POST /notifications/read-all', ALL_USERS],
    ['POST /notifications/:id/read', ['owner'], { params: { id: ids.notification } }],
  ];
}
