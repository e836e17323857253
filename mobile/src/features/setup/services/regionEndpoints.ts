import type { Page } from '@tapak/core/api/paging';
import type {
  NewRegion,
  Region,
  RegionChange,
  RegionDetail,
  RegionListQuery,
} from '@tapak/core/api/regions';
import { createPagedEndpoint } from '../../../store/paging';
import { rootApi } from '../../../store/rootApi';
import { FORM_QUERY_OPTIONS, SETTINGS_DEPENDENT_TAGS } from './cacheOptions';

const CHANGED_TAGS = ['Region', 'User', 'CurrentUser', ...SETTINGS_DEPENDENT_TAGS] as const;

const regionEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    listRegions: build.infiniteQuery<Page<Region>, Partial<RegionListQuery>, string | null>({
      ...createPagedEndpoint('/admin/regions'),
      providesTags: ['Region', 'Office'],
    }),
    getRegion: build.query<RegionDetail, string>({
      query: (id) => ({ url: `/admin/regions/${encodeURIComponent(id)}` }),
      providesTags: ['Region', 'Office'],
      ...FORM_QUERY_OPTIONS,
    }),
    createRegion: build.mutation<RegionDetail, NewRegion>({
      query: (body) => ({ url: '/admin/regions', method: 'POST', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
    updateRegion: build.mutation<RegionDetail, RegionChange & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/admin/regions/${id}`, method: 'PATCH', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const {
  useListRegionsInfiniteQuery,
  useGetRegionQuery,
  useCreateRegionMutation,
  useUpdateRegionMutation,
} = regionEndpoints;
