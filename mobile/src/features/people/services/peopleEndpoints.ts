import type { AuditEntry, AuditQuery } from '@tapak/core/api/audit';
import type { Page, PageQuery } from '@tapak/core/api/paging';
import type {
  Account,
  DirectoryEntry,
  DirectoryQuery,
  IssuedAccount,
  Person,
  PersonnelChange,
} from '@tapak/core/api/people';
import type {
  DeactivatedAccount,
  Deactivation,
  NewUser,
  UserChange,
  UserQuery,
} from '@tapak/core/api/users';
import type { PostingChange } from '@tapak/core/rules/posting-terms';
import { createPagedEndpoint } from '../../../store/paging';
import { ATTENDANCE_TAGS, rootApi } from '../../../store/rootApi';

type ListFilter<Query> = Omit<Query, keyof PageQuery>;
type ForUser<Body> = Body & { userId: string };

type AuditFilter = ListFilter<AuditQuery>;

const RECORD_TAGS = ['User', 'Personnel', 'CurrentUser', 'AuditTrail', 'Readiness'] as const;
/** A posting also decides days, queues and who can act. */
const POSTING_TAGS = [
  ...RECORD_TAGS,
  ...ATTENDANCE_TAGS,
  'Application',
  'Approval',
  'ActingApprover',
  'Region',
] as const;

const peopleEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    listUsers: build.infiniteQuery<Page<Account>, ListFilter<UserQuery>, string | null>({
      ...createPagedEndpoint('/admin/users'),
      providesTags: ['User'],
    }),
    listDirectory: build.infiniteQuery<
      Page<DirectoryEntry>,
      ListFilter<DirectoryQuery>,
      string | null
    >({
      ...createPagedEndpoint('/people'),
      providesTags: ['Personnel', 'User'],
    }),
    listAuditEntries: build.infiniteQuery<Page<AuditEntry>, AuditFilter, string | null>({
      ...createPagedEndpoint('/admin/audit'),
      providesTags: ['AuditTrail'],
      // Nearly every write of every feature adds an entry, so a cached list is rarely current.
      keepUnusedDataFor: 0,
    }),
    getPerson: build.query<Person, string>({
      query: (userId) => ({ url: `/people/${encodeURIComponent(userId)}` }),
      providesTags: ['Personnel', 'User'],
    }),
    updatePersonnel: build.mutation<Person, ForUser<PersonnelChange>>({
      query: ({ userId, ...body }) => ({ url: `/people/${userId}`, method: 'PATCH', body }),
      invalidatesTags: [...RECORD_TAGS, ...ATTENDANCE_TAGS, 'Application', 'Approval'],
    }),
    issueTemporaryPassword: build.mutation<IssuedAccount, string>({
      query: (userId) => ({ url: `/people/${userId}/reset-password`, method: 'POST' }),
      invalidatesTags: RECORD_TAGS,
    }),
    createUser: build.mutation<IssuedAccount, NewUser>({
      query: (body) => ({ url: '/admin/users', method: 'POST', body }),
      invalidatesTags: POSTING_TAGS,
    }),
    updateUser: build.mutation<Account, ForUser<UserChange>>({
      query: ({ userId, ...body }) => ({ url: `/admin/users/${userId}`, method: 'PATCH', body }),
      invalidatesTags: POSTING_TAGS,
    }),
    withdrawPlannedPostings: build.mutation<Account, string>({
      query: (userId) => ({ url: `/admin/users/${userId}/withdraw-changes`, method: 'POST' }),
      invalidatesTags: POSTING_TAGS,
    }),
    deactivateUser: build.mutation<DeactivatedAccount, ForUser<Deactivation>>({
      query: ({ userId, ...body }) => ({
        url: `/admin/users/${userId}/deactivate`,
        method: 'POST',
        body,
      }),
      invalidatesTags: POSTING_TAGS,
    }),
    reactivateUser: build.mutation<Account, ForUser<PostingChange>>({
      query: ({ userId, ...body }) => ({
        url: `/admin/users/${userId}/reactivate`,
        method: 'POST',
        body,
      }),
      invalidatesTags: POSTING_TAGS,
    }),
  }),
});

export const {
  useListUsersInfiniteQuery,
  useListDirectoryInfiniteQuery,
  useListAuditEntriesInfiniteQuery,
  useGetPersonQuery,
  useUpdatePersonnelMutation,
  useIssueTemporaryPasswordMutation,
  useCreateUserMutation,
  useUpdateUserMutation,
  useWithdrawPlannedPostingsMutation,
  useDeactivateUserMutation,
  useReactivateUserMutation,
} = peopleEndpoints;
