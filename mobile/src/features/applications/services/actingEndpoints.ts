import type { ActingTerm, NewActingTerm, VillageTerms } from '@tapak/core/api/acting-approvers';
import type { ApplicationPage } from '@tapak/core/api/applications';
import { createPagedEndpoint } from '../../../store/paging';
import { rootApi } from '../../../store/rootApi';

const CHANGED_TAGS = ['ActingApprover', 'Application', 'Approval', 'AuditTrail'] as const;

const actingEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    listBlockedApplications: build.infiniteQuery<ApplicationPage, void, string | null>({
      ...createPagedEndpoint('/admin/blocked-applications'),
      providesTags: ['Application'],
    }),
    getVillageTerms: build.query<VillageTerms, string>({
      query: (villageId) => ({ url: '/acting-approvers', params: { villageId } }),
      providesTags: ['ActingApprover', 'User'],
    }),
    createActingTerm: build.mutation<ActingTerm, NewActingTerm>({
      query: (body) => ({ url: '/acting-approvers', method: 'POST', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
    endActingTerm: build.mutation<ActingTerm, string>({
      query: (id) => ({ url: `/acting-approvers/${id}/end`, method: 'POST' }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const {
  useListBlockedApplicationsInfiniteQuery,
  useGetVillageTermsQuery,
  useCreateActingTermMutation,
  useEndActingTermMutation,
} = actingEndpoints;
