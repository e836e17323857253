import { idParamsSchema } from '@tapak/core/api/fields';
import {
  inboxSummarySchema,
  notificationPageSchema,
  notificationSchema,
  readAllRequestSchema,
} from '@tapak/core/api/notifications';
import { pageQuerySchema } from '@tapak/core/api/paging';
import { ROLES } from '@tapak/core/rules/scope';
import { defineRoute, type Route } from '../../http/route';
import {
  listNotifications,
  loadInboxSummary,
  markAllNotificationsRead,
  markNotificationRead,
} from './service';

export const notificationRoutes: Route[] = [
  defineRoute({
    method: 'get',
    path: '/notifications',
    summary: "List the user's notifications, newest first",
    roles: ROLES,
    query: pageQuerySchema,
    result: notificationPageSchema,
    handle: ({ context, actor, language, query }) =>
      listNotifications(context.db, { ...actor, language }, query),
  }),
  defineRoute({
    method: 'get',
    path: '/notifications/summary',
    summary: "Count the user's notifications and get the latest",
    roles: ROLES,
    result: inboxSummarySchema,
    handle: ({ context, actor, language }) => loadInboxSummary(context.db, { ...actor, language }),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/:id/read',
    summary: 'Mark a notification as read',
    roles: ROLES,
    params: idParamsSchema,
    result: notificationSchema,
    handle: ({ context, actor, language, params }) =>
      markNotificationRead(context.db, { ...actor, language }, params.id),
  }),
  defineRoute({
    method: 'post',
    path: '/notifications/read-all',
    summary: "Mark all of the user's notifications as read",
    roles: ROLES,
    body: readAllRequestSchema,
    result: inboxSummarySchema,
    handle: ({ context, actor, language, body }) =>
      markAllNotificationsRead(context.db, { ...actor, language }, body.throughId),
  }),
];
