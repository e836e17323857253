import type {
  Dispensation,
  DispensationChange,
  DispensationCoverage,
  DispensationPreview,
  NewDispensation,
  SavedDispensation,
} from '@tapak/core/api/dispensations';
import type { Page } from '@tapak/core/api/paging';
import type { RegionSettingsQuery } from '@tapak/core/api/regions';
import { createPagedEndpoint } from '../../../store/paging';
import { rootApi } from '../../../store/rootApi';
import { FORM_QUERY_OPTIONS, SETTINGS_DEPENDENT_TAGS } from './cacheOptions';

const CHANGED_TAGS = ['Dispensation', ...SETTINGS_DEPENDENT_TAGS] as const;

const dispensationEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    listDispensations: build.infiniteQuery<
      Page<Dispensation>,
      Partial<RegionSettingsQuery>,
      string | null
    >({
      ...createPagedEndpoint('/admin/dispensations'),
      providesTags: ['Dispensation'],
    }),
    previewDispensation: build.query<DispensationPreview, DispensationCoverage>({
      query: (params) => ({ url: '/admin/dispensations/preview', params }),
      ...FORM_QUERY_OPTIONS,
    }),
    createDispensation: build.mutation<SavedDispensation, NewDispensation>({
      query: (body) => ({ url: '/admin/dispensations', method: 'POST', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
    updateDispensation: build.mutation<SavedDispensation, DispensationChange & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/admin/dispensations/${id}`, method: 'PATCH', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const {
  useListDispensationsInfiniteQuery,
  usePreviewDispensationQuery,
  useCreateDispensationMutation,
  useUpdateDispensationMutation,
} = dispensationEndpoints;
