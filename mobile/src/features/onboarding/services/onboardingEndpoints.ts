import type {
  LatestPinProposal,
  OfficeStart,
  OfficeStartResult,
  PinApproval,
  PinDecisionResult,
  PinProposal,
  PinProposalRequest,
  PinRejection,
  Readiness,
  ReadinessCheck,
  ReadinessGap,
  SlipRecipient,
  SlipRequest,
} from '@tapak/core/api/onboarding';
import { MAX_PAGE_SIZE, type Page } from '@tapak/core/api/paging';
import type { LocalFile } from '../../../ports';
import { CURSOR_PAGING } from '../../../store/paging';
import { ATTENDANCE_TAGS, rootApi } from '../../../store/rootApi';

// Readiness is derived from all of these, so a change to any of them reloads it.
const READINESS_TAGS = [
  'Readiness',
  'Region',
  'Office',
  'Schedule',
  'User',
  'Holiday',
  'PinProposal',
] as const;
const OFFICE_CHANGE_TAGS = [...ATTENDANCE_TAGS, 'Office', 'Region', 'AuditTrail'] as const;

// A timeout while the server stores the passwords would lose slips that are already valid.
const SLIP_TIMEOUT_MS = 60_000;

const onboardingEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    getReadiness: build.query<Readiness, void>({
      query: () => ({ url: '/admin/readiness' }),
      providesTags: READINESS_TAGS,
    }),
    listReadinessGaps: build.infiniteQuery<Page<ReadinessGap>, ReadinessCheck, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ queryArg, pageParam }) => ({
        url: `/admin/readiness/${queryArg}`,
        params: { cursor: pageParam },
      }),
      providesTags: READINESS_TAGS,
    }),
    startOffices: build.mutation<OfficeStartResult, OfficeStart>({
      query: (body) => ({ url: '/admin/offices/start', method: 'POST', body }),
      invalidatesTags: OFFICE_CHANGE_TAGS,
    }),
    listSlipRecipients: build.query<Page<SlipRecipient>, string>({
      query: (regionId) => ({ url: '/admin/slips', params: { regionId } }),
      providesTags: ['User'],
    }),
    printSlips: build.mutation<LocalFile, SlipRequest & { fileName: string }>({
      query: ({ fileName, ...body }) => ({
        url: '/admin/slips',
        method: 'POST',
        body,
        saveAs: { name: fileName, mimeType: 'application/pdf' },
        idleTimeoutMs: SLIP_TIMEOUT_MS,
      }),
      invalidatesTags: ['User', 'AuditTrail'],
    }),
    getLatestPinProposal: build.query<LatestPinProposal, void>({
      query: () => ({ url: '/pin-proposals/latest' }),
      providesTags: ['PinProposal'],
    }),
    proposePin: build.mutation<PinProposal, PinProposalRequest>({
      query: (body) => ({ url: '/pin-proposals', method: 'POST', body }),
      invalidatesTags: ['PinProposal'],
    }),
    listPinProposals: build.infiniteQuery<Page<PinProposal>, void, string | null>({
      infiniteQueryOptions: CURSOR_PAGING,
      query: ({ pageParam }) => ({
        url: '/admin/pin-proposals',
        params: { cursor: pageParam, limit: MAX_PAGE_SIZE },
      }),
      providesTags: ['PinProposal'],
    }),
    approvePins: build.mutation<PinDecisionResult, PinApproval>({
      query: (body) => ({ url: '/admin/pin-proposals/approve', method: 'POST', body }),
      invalidatesTags: ['PinProposal', ...OFFICE_CHANGE_TAGS],
    }),
    rejectPins: build.mutation<PinDecisionResult, PinRejection>({
      query: (body) => ({ url: '/admin/pin-proposals/reject', method: 'POST', body }),
      invalidatesTags: ['PinProposal', 'AuditTrail'],
    }),
  }),
});

export const {
  useGetReadinessQuery,
  useListReadinessGapsInfiniteQuery,
  useStartOfficesMutation,
  useListSlipRecipientsQuery,
  usePrintSlipsMutation,
  useGetLatestPinProposalQuery,
  useProposePinMutation,
  useListPinProposalsInfiniteQuery,
  useApprovePinsMutation,
  useRejectPinsMutation,
} = onboardingEndpoints;
