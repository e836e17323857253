import { reminderPageSchema } from '@tapak/core/api/reminders';
import { VILLAGE_ROLES } from '@tapak/core/rules/scope';
import type { Feature } from '../../feature';
import { defineRoute } from '../../http/route';
import { listReminders } from './service';

export const remindersFeature: Feature = {
  routes: [
    defineRoute({
      method: 'get',
      path: '/reminders',
      summary: "List the instants of the user's tap reminders for the next two weeks",
      roles: VILLAGE_ROLES,
      result: reminderPageSchema,
      handle: async ({ context, actor, now }) => ({
        items: await listReminders(context.db, actor, now),
        next: null,
      }),
    }),
  ],
};
