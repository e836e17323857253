import type {
  Holiday,
  HolidayChange,
  HolidayListQuery,
  NewHoliday,
  SavedHoliday,
} from '@tapak/core/api/holidays';
import type { Page } from '@tapak/core/api/paging';
import { createPagedEndpoint } from '../../../store/paging';
import { rootApi } from '../../../store/rootApi';
import { FORM_QUERY_OPTIONS, SETTINGS_DEPENDENT_TAGS } from './cacheOptions';

const CHANGED_TAGS = ['Holiday', ...SETTINGS_DEPENDENT_TAGS] as const;

const holidayEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    listHolidays: build.infiniteQuery<Page<Holiday>, Partial<HolidayListQuery>, string | null>({
      ...createPagedEndpoint('/admin/holidays'),
      providesTags: ['Holiday'],
    }),
    getHoliday: build.query<Holiday, string>({
      query: (id) => ({ url: `/admin/holidays/${encodeURIComponent(id)}` }),
      providesTags: ['Holiday'],
      ...FORM_QUERY_OPTIONS,
    }),
    createHoliday: build.mutation<SavedHoliday, NewHoliday>({
      query: (body) => ({ url: '/admin/holidays', method: 'POST', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
    updateHoliday: build.mutation<SavedHoliday, HolidayChange & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/admin/holidays/${id}`, method: 'PATCH', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const {
  useListHolidaysInfiniteQuery,
  useGetHolidayQuery,
  useCreateHolidayMutation,
  useUpdateHolidayMutation,
} = holidayEndpoints;
