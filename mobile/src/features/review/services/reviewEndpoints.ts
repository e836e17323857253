import type { RegionMonthQuery } from '@tapak/core/api/dashboard';
import type { Page } from '@tapak/core/api/paging';
import type {
  DaySelfies,
  DaySelfiesQuery,
  MockAttemptGroup,
  PersonTap,
  Review,
  ReviewSummary,
  SecurityEvent,
  TapEvidence,
  TapReviewRequest,
} from '@tapak/core/api/review';
import { createPagedEndpoint } from '../../../store/paging';
import { ATTENDANCE_TAGS, rootApi } from '../../../store/rootApi';

export type ReviewFilter = RegionMonthQuery & { uncheckedOnly: boolean };

const reviewEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    getReviewSummary: build.query<ReviewSummary, RegionMonthQuery>({
      query: (params) => ({ url: '/review/summary', params }),
      providesTags: ['Review'],
    }),
    getDaySelfies: build.query<DaySelfies, DaySelfiesQuery>({
      query: (params) => ({ url: '/review/selfies', params }),
      providesTags: ['Review'],
    }),
    getTapEvidence: build.query<TapEvidence, string>({
      query: (tapId) => ({ url: `/review/taps/${encodeURIComponent(tapId)}` }),
      providesTags: ['Review'],
    }),
    listFlaggedTaps: build.infiniteQuery<Page<PersonTap>, ReviewFilter, string | null>({
      ...createPagedEndpoint('/review/flagged-taps'),
      providesTags: ['Review'],
    }),
    listMockAttemptGroups: build.infiniteQuery<Page<MockAttemptGroup>, ReviewFilter, string | null>(
      {
        ...createPagedEndpoint('/review/mock-attempts'),
        providesTags: ['Review'],
      },
    ),
    listSecurityEvents: build.infiniteQuery<Page<SecurityEvent>, { userId: string }, string | null>(
      {
        ...createPagedEndpoint('/security-events'),
        providesTags: ['Review'],
      },
    ),
    reviewTap: build.mutation<Review, TapReviewRequest & { tapId: string }>({
      query: ({ tapId, ...body }) => ({ url: `/taps/${tapId}/reviews`, method: 'POST', body }),
      invalidatesTags: ATTENDANCE_TAGS,
    }),
    checkSecurityEvent: build.mutation<Review, { eventId: string; note: string }>({
      query: ({ eventId, ...body }) => ({
        url: `/security-events/${eventId}/check`,
        method: 'POST',
        body,
      }),
      invalidatesTags: ['Review', 'Dashboard'],
    }),
  }),
});

export const {
  useGetReviewSummaryQuery,
  useGetDaySelfiesQuery,
  useGetTapEvidenceQuery,
  useListFlaggedTapsInfiniteQuery,
  useListMockAttemptGroupsInfiniteQuery,
  useListSecurityEventsInfiniteQuery,
  useReviewTapMutation,
  useCheckSecurityEventMutation,
} = reviewEndpoints;
