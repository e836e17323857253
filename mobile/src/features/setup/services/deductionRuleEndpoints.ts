import type { DeductionRule, NewDeductionRule } from '@tapak/core/api/deduction-rules';
import type { Page } from '@tapak/core/api/paging';
import type { RegionSettingsQuery } from '@tapak/core/api/regions';
import { createPagedEndpoint } from '../../../store/paging';
import { rootApi } from '../../../store/rootApi';
import { FORM_QUERY_OPTIONS, SETTINGS_DEPENDENT_TAGS } from './cacheOptions';

const CHANGED_TAGS = ['DeductionRule', ...SETTINGS_DEPENDENT_TAGS] as const;

const deductionRuleEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    listDeductionRules: build.infiniteQuery<
      Page<DeductionRule>,
      Partial<RegionSettingsQuery>,
      string | null
    >({
      ...createPagedEndpoint('/admin/deduction-rules'),
      providesTags: ['DeductionRule'],
    }),
    getDeductionRule: build.query<DeductionRule, string>({
      query: (id) => ({ url: `/admin/deduction-rules/${encodeURIComponent(id)}` }),
      providesTags: ['DeductionRule'],
      ...FORM_QUERY_OPTIONS,
    }),
    saveDeductionRule: build.mutation<DeductionRule, NewDeductionRule>({
      query: (body) => ({ url: '/admin/deduction-rules', method: 'POST', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
  }),
});

export const {
  useListDeductionRulesInfiniteQuery,
  useGetDeductionRuleQuery,
  useSaveDeductionRuleMutation,
} = deductionRuleEndpoints;
