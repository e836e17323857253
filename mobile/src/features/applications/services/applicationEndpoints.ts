import type {
  ApplicationDetail,
  ApplicationFilter,
  ApplicationPage,
  DecisionRequest,
  EarlyEnd,
  NewCorrection,
  NewLeave,
  WorkDayCount,
} from '@tapak/core/api/applications';
import type { ApplicationKind } from '@tapak/core/rules/application-state';
import type { DateRange } from '@tapak/core/rules/facts';
import type { LocalFile } from '../../../ports';
import { createPagedEndpoint } from '../../../store/paging';
import { ATTENDANCE_TAGS, rootApi } from '../../../store/rootApi';

export type ApplicationDraft = (NewLeave | NewCorrection) & { attachments: LocalFile[] };

interface SubmissionRequest {
  kind: ApplicationKind;
  draft: ApplicationDraft;
  onProgress(fraction: number): void;
}

export type ApplicationChange =
  | { action: 'decision'; body: DecisionRequest }
  | { action: 'end'; body: EarlyEnd }
  | { action: 'cancel'; body?: undefined };

const applicationEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    listApplications: build.infiniteQuery<ApplicationPage, ApplicationFilter, string | null>({
      ...createPagedEndpoint('/leave'),
      providesTags: ['Application'],
    }),
    listApprovalQueue: build.infiniteQuery<ApplicationPage, void, string | null>({
      ...createPagedEndpoint('/approvals'),
      providesTags: ['Approval'],
    }),
    getApplication: build.query<ApplicationDetail, string>({
      query: (id) => ({ url: `/leave/${encodeURIComponent(id)}` }),
      providesTags: ['Application'],
    }),
    countWorkDays: build.query<WorkDayCount, DateRange>({
      query: (params) => ({ url: '/work-days', params }),
    }),
    submitApplication: build.mutation<ApplicationDetail, SubmissionRequest>({
      query: ({ kind, draft: { attachments, ...fields }, onProgress }) => ({
        url: kind === 'leave' ? '/leave' : '/corrections',
        method: 'POST',
        multipart: { fields, files: { attachments } },
        onProgress,
      }),
      invalidatesTags: ['Application', 'Report'],
    }),
    changeApplication: build.mutation<ApplicationDetail, ApplicationChange & { id: string }>({
      query: ({ id, action, body }) => ({ url: `/leave/${id}/${action}`, method: 'POST', body }),
      invalidatesTags: ['Application', 'Approval', 'Notification', ...ATTENDANCE_TAGS],
      // On a weak signal, the refetch alone would leave the old buttons on screen for seconds.
      async onQueryStarted({ id }, { dispatch, queryFulfilled }): Promise<void> {
        const result = await queryFulfilled.catch(() => null);
        if (!result) return;
        dispatch(
          applicationEndpoints.util.updateQueryData('getApplication', id, () => result.data),
        );
      },
    }),
  }),
});

export const {
  useListApplicationsInfiniteQuery,
  useListApprovalQueueInfiniteQuery,
  useGetApplicationQuery,
  useLazyGetApplicationQuery,
  useCountWorkDaysQuery,
  useSubmitApplicationMutation,
  useChangeApplicationMutation,
} = applicationEndpoints;
