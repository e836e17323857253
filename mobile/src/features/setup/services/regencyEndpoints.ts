import type { RegencySettings, RegencySettingsChange } from '@tapak/core/api/regency-settings';
import type { SystemStatus } from '@tapak/core/api/status';
import type { LocalFile } from '../../../ports';
import { rootApi } from '../../../store/rootApi';
import { FORM_QUERY_OPTIONS, SETTINGS_DEPENDENT_TAGS } from './cacheOptions';

const CHANGED_TAGS = [
  'RegencySettings',
  'Region',
  'CurrentUser',
  ...SETTINGS_DEPENDENT_TAGS,
] as const;

const regencyEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    getRegencySettings: build.query<RegencySettings, void>({
      query: () => ({ url: '/admin/settings' }),
      providesTags: ['RegencySettings'],
      ...FORM_QUERY_OPTIONS,
    }),
    updateRegencySettings: build.mutation<RegencySettings, RegencySettingsChange>({
      query: (body) => ({ url: '/admin/settings', method: 'PATCH', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
    uploadLogo: build.mutation<RegencySettings, LocalFile>({
      query: (file) => ({
        url: '/admin/settings/logo',
        method: 'POST',
        multipart: { fields: {}, files: { logo: [file] } },
      }),
      invalidatesTags: CHANGED_TAGS,
    }),
    getSystemStatus: build.query<SystemStatus, void>({ query: () => ({ url: '/admin/status' }) }),
  }),
});

export const {
  useGetRegencySettingsQuery,
  useUpdateRegencySettingsMutation,
  useUploadLogoMutation,
  useGetSystemStatusQuery,
} = regencyEndpoints;
