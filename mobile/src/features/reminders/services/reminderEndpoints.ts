import type { Page } from '@tapak/core/api/paging';
import type { ShiftReminder } from '@tapak/core/api/reminders';
import { rootApi } from '../../../store/rootApi';

const reminderEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    listReminders: build.query<Page<ShiftReminder>, void>({
      query: () => ({ url: '/reminders' }),
      providesTags: ['Reminder'],
    }),
  }),
});

export const { useListRemindersQuery } = reminderEndpoints;
