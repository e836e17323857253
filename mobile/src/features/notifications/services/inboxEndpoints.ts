import type { InboxSummary, Notification, ReadAllRequest } from '@tapak/core/api/notifications';
import type { Page } from '@tapak/core/api/paging';
import type { Language } from '@tapak/core/language';
import { CURSOR_PAGING } from '../../../store/paging';
import { rootApi } from '../../../store/rootApi';

export const INBOX_LIST_TAG = { type: 'Notification', id: 'LIST' } as const;
export const INBOX_SUMMARY_TAG = { type: 'Notification', id: 'SUMMARY' } as const;

const inboxQueries = rootApi.injectEndpoints({
  endpoints: (build) => ({
    // The server translates the texts, so each language has its own cache entry.
    listNotifications: build.infiniteQuery<Page<Notification>, Language, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({ url: '/notifications', params: { cursor: pageParam } }),
      providesTags: [INBOX_LIST_TAG],
    }),
    getInboxSummary: build.query<InboxSummary, void>({
      query: () => ({ url: '/notifications/summary' }),
      providesTags: [INBOX_SUMMARY_TAG],
    }),
  }),
});

const inboxMutations = inboxQueries.injectEndpoints({
  endpoints: (build) => ({
    readNotification: build.mutation<Notification, { id: string; language: Language }>({
      query: ({ id }) => ({ url: `/notifications/${id}/read`, method: 'POST' }),
      invalidatesTags: [INBOX_SUMMARY_TAG],
      // An optimistic update, so that a swipe does not wait for a slow connection.
      async onQueryStarted({ id, language }, { dispatch, queryFulfilled }) {
        const patch = dispatch(
          inboxQueries.util.updateQueryData('listNotifications', language, ({ pages }) => {
            const notification = pages.flatMap((page) => page.items).find((item) => item.id === id);
            if (notification) notification.read = true;
          }),
        );
        await queryFulfilled.catch(patch.undo);
      },
    }),
    readAllNotifications: build.mutation<InboxSummary, ReadAllRequest>({
      query: (body) => ({ url: '/notifications/read-all', method: 'POST', body }),
      invalidatesTags: [INBOX_LIST_TAG, INBOX_SUMMARY_TAG],
    }),
  }),
});

export const { useListNotificationsInfiniteQuery, useGetInboxSummaryQuery } = inboxQueries;
export const { useReadNotificationMutation, useReadAllNotificationsMutation } = inboxMutations;
