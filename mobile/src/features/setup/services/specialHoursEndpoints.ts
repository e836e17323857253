import type { Page } from '@tapak/core/api/paging';
import type { RegionSettingsQuery } from '@tapak/core/api/regions';
import type {
  NewSpecialHours,
  SpecialHours,
  SpecialHoursWithdrawal,
} from '@tapak/core/api/schedules';
import { createPagedEndpoint } from '../../../store/paging';
import { rootApi } from '../../../store/rootApi';
import { SETTINGS_DEPENDENT_TAGS } from './cacheOptions';

const CHANGED_TAGS = ['SpecialHours', ...SETTINGS_DEPENDENT_TAGS] as const;

const specialHoursEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    listSpecialHours: build.infiniteQuery<
      Page<SpecialHours>,
      Partial<RegionSettingsQuery>,
      string | null
    >({
      ...createPagedEndpoint('/admin/special-hours'),
      providesTags: ['SpecialHours'],
    }),
    createSpecialHours: build.mutation<SpecialHours, NewSpecialHours>({
      query: (body) => ({ url: '/admin/special-hours', method: 'POST', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
    withdrawSpecialHours: build.mutation<SpecialHours, SpecialHoursWithdrawal & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/admin/special-hours/${id}`, method: 'PATCH', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const {
  useListSpecialHoursInfiniteQuery,
  useCreateSpecialHoursMutation,
  useWithdrawSpecialHoursMutation,
} = specialHoursEndpoints;
