import type { VillageSettingsQuery } from '@tapak/core/api/offices';
import type { Page } from '@tapak/core/api/paging';
import type {
  NewSchedule,
  RolloutResult,
  Schedule,
  ScheduleChange,
  ScheduleRollout,
} from '@tapak/core/api/schedules';
import { createPagedEndpoint } from '../../../store/paging';
import { rootApi } from '../../../store/rootApi';
import { FORM_QUERY_OPTIONS, SETTINGS_DEPENDENT_TAGS } from './cacheOptions';

const CHANGED_TAGS = ['Schedule', ...SETTINGS_DEPENDENT_TAGS] as const;

const scheduleEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    listSchedules: build.infiniteQuery<
      Page<Schedule>,
      Partial<VillageSettingsQuery>,
      string | null
    >({
      ...createPagedEndpoint('/admin/schedules'),
      providesTags: ['Schedule'],
    }),
    getVillageSchedule: build.query<Schedule, string>({
      query: (id) => ({ url: `/admin/schedules/${encodeURIComponent(id)}` }),
      providesTags: ['Schedule'],
      ...FORM_QUERY_OPTIONS,
    }),
    createSchedule: build.mutation<Schedule, NewSchedule>({
      query: (body) => ({ url: '/admin/schedules', method: 'POST', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
    rollOutSchedule: build.mutation<RolloutResult, ScheduleRollout>({
      query: (body) => ({ url: '/admin/schedules/apply', method: 'POST', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
    updateSchedule: build.mutation<Schedule, ScheduleChange & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/admin/schedules/${id}`, method: 'PATCH', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const {
  useListSchedulesInfiniteQuery,
  useGetVillageScheduleQuery,
  useCreateScheduleMutation,
  useRollOutScheduleMutation,
  useUpdateScheduleMutation,
} = scheduleEndpoints;
