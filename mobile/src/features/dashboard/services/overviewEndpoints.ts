import type {
  DayMatrix,
  DayMatrixQuery,
  RegionMonthQuery,
  RegionOverview,
  TodayEntry,
  TodayListQuery,
  VillageChoice,
  VillageSearchQuery,
} from '@tapak/core/api/dashboard';
import { MAX_PAGE_SIZE, type Page } from '@tapak/core/api/paging';
import { createPagedEndpoint } from '../../../store/paging';
import { rootApi } from '../../../store/rootApi';

type TodayFilter = Pick<TodayListQuery, 'regionId' | 'category'>;
type VillageFilter = Pick<VillageSearchQuery, 'regionId' | 'search'>;

const overviewEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    getRegionOverview: build.query<RegionOverview, RegionMonthQuery>({
      query: (params) => ({ url: '/dashboard', params }),
      providesTags: ['Dashboard', 'Region', 'Report'],
    }),
    listTodayEntries: build.infiniteQuery<Page<TodayEntry>, TodayFilter, string | null>({
      ...createPagedEndpoint('/dashboard/today'),
      providesTags: ['Dashboard'],
    }),
    getDayMatrix: build.query<DayMatrix, DayMatrixQuery>({
      query: (params) => ({ url: '/dashboard/matrix', params }),
      providesTags: ['Dashboard'],
    }),
    searchSupervisedVillages: build.query<Page<VillageChoice>, VillageFilter>({
      query: (filter) => ({
        url: '/dashboard/villages',
        params: { ...filter, limit: MAX_PAGE_SIZE },
      }),
      providesTags: ['Region'],
    }),
  }),
});

export const {
  useGetRegionOverviewQuery,
  useListTodayEntriesInfiniteQuery,
  useGetDayMatrixQuery,
  useSearchSupervisedVillagesQuery,
} = overviewEndpoints;
