import type {
  PasswordReset,
  ResetAvailability,
  ResetCodeRequest,
} from '@tapak/core/api/password-reset';
import { rootApi } from '../../../store/rootApi';

const passwordResetEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    getResetAvailability: build.query<ResetAvailability, void>({
      query: () => ({ url: '/auth/password-reset' }),
    }),
    requestResetCode: build.mutation<unknown, ResetCodeRequest>({
      query: (body) => ({ url: '/auth/password-reset/code', method: 'POST', body }),
    }),
    resetPasswordWithCode: build.mutation<unknown, PasswordReset>({
      query: (body) => ({ url: '/auth/password-reset', method: 'POST', body }),
    }),
  }),
});

export const {
  useGetResetAvailabilityQuery,
  useRequestResetCodeMutation,
  useResetPasswordWithCodeMutation,
} = passwordResetEndpoints;
