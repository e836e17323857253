import type {
  ExportStatus,
  FinaliseRequest,
  FinalReport,
  RecapExportRequest,
  RegisterExportRequest,
  ReopenRequest,
  ReopenResult,
  ReportProgress,
  ReportProgressQuery,
  VillageMonth,
  VillageReport,
} from '@tapak/core/api/reports';
import { ATTENDANCE_TAGS, rootApi } from '../../../store/rootApi';

export type ExportRequest =
  ({ kind: 'recap' } & RecapExportRequest) | ({ kind: 'register' } & RegisterExportRequest);

const CHANGED_TAGS = [...ATTENDANCE_TAGS, 'Application', 'AuditTrail'] as const;
const EXPORT_URLS = { recap: '/exports', register: '/exports/register' };

const reportEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    getReportProgress: build.query<ReportProgress, ReportProgressQuery>({
      query: (params) => ({ url: '/reports', params }),
      providesTags: ['Report', 'Region'],
    }),
    getVillageReport: build.query<VillageReport, VillageMonth>({
      query: (params) => ({ url: '/reports/village', params }),
      providesTags: ['Report', 'Approval', 'Review'],
    }),
    getFinalReport: build.query<FinalReport, string>({
      query: (id) => ({ url: `/reports/final/${encodeURIComponent(id)}` }),
      providesTags: ['Report'],
    }),
    finaliseReport: build.mutation<FinalReport, FinaliseRequest>({
      query: (body) => ({ url: '/reports/finalise', method: 'POST', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
    reopenReport: build.mutation<ReopenResult, ReopenRequest>({
      query: (body) => ({ url: '/admin/reports/reopen', method: 'POST', body }),
      invalidatesTags: CHANGED_TAGS,
    }),
    createExport: build.mutation<ExportStatus, ExportRequest>({
      query: ({ kind, ...body }) => ({ url: EXPORT_URLS[kind], method: 'POST', body }),
    }),
    getExportStatus: build.query<ExportStatus, string>({
      query: (id) => ({ url: `/exports/${id}` }),
    }),
  }),
});

export const {
  useGetReportProgressQuery,
  useGetVillageReportQuery,
  useGetFinalReportQuery,
  useFinaliseReportMutation,
  useReopenReportMutation,
  useCreateExportMutation,
  useLazyGetExportStatusQuery,
} = reportEndpoints;
