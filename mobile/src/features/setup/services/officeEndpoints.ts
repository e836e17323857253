import type { ListedOffice, NewOffice, OfficeChange } from '@tapak/core/api/offices';
import { rootApi } from '../../../store/rootApi';
import { SETTINGS_DEPENDENT_TAGS } from './cacheOptions';

const CHANGED_TAGS = ['Office', ...SETTINGS_DEPENDENT_TAGS] as const;

const officeEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    createOffice: build.mutation<ListedOffice, NewOffice>({
      query: (body) => ({ url: '/admin/offices', method: 'POST', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
    updateOffice: build.mutation<ListedOffice, OfficeChange & { id: string }>({
      query: ({ id, ...body }) => ({ url: `/admin/offices/${id}`, method: 'PATCH', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const { useCreateOfficeMutation, useUpdateOfficeMutation } = officeEndpoints;
