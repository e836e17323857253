import type {
  AccountChange,
  CurrentUser,
  LoginRequest,
  PasswordChange,
  Session,
} from '@tapak/core/api/auth';
import { rootApi } from '../../../store/rootApi';
import { userReceived } from '../../../store/sessionSlice';
import { dispatchOnSuccess } from '../../../store/dispatchOnSuccess';

export const accountEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    signIn: build.mutation<Session, LoginRequest>({
      query: (body) => ({ url: '/auth/login', method: 'POST', body }),
    }),
    getCurrentUser: build.query<CurrentUser, void>({
      query: () => ({ url: '/me' }),
      providesTags: ['CurrentUser'],
      onQueryStarted: dispatchOnSuccess(userReceived),
    }),
    updateAccount: build.mutation<CurrentUser, AccountChange>({
      query: (body) => ({ url: '/me', method: 'PATCH', body }),
      onQueryStarted: dispatchOnSuccess(userReceived),
    }),
    changePassword: build.mutation<CurrentUser, PasswordChange>({
      query: (body) => ({ url: '/auth/password', method: 'POST', body }),
      onQueryStarted: dispatchOnSuccess(userReceived),
    }),
  }),
});

export const {
  useSignInMutation,
  useGetCurrentUserQuery,
  useUpdateAccountMutation,
  useChangePasswordMutation,
} = accountEndpoints;
