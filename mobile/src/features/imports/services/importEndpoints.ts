import type { ImportKind, ImportResult } from '@tapak/core/api/imports';
import { EXPORT_MIME_TYPES } from '@tapak/core/api/reports';
import type { LocalFile } from '../../../ports';
import { ATTENDANCE_TAGS, rootApi } from '../../../store/rootApi';
import type { ApiRequest } from '../../../store/sendRequest';

export interface ImportUpload {
  kind: ImportKind;
  file: LocalFile;
  villageId: string | null;
}

const IMPORTED_TAGS = [
  ...ATTENDANCE_TAGS,
  'AuditTrail',
  'Holiday',
  'Office',
  'Personnel',
  'PinProposal',
  'Readiness',
  'Region',
  'User',
] as const;

// After the upload, the server sends nothing until it has processed the whole file.
const IMPORT_TIMEOUT_MS = 120_000;

function createImportRequest({ kind, file, villageId }: ImportUpload, commit: boolean): ApiRequest {
  return {
    url: `/admin/imports/${kind}`,
    method: 'POST',
    multipart: { fields: { commit, villageId }, files: { file: [file] } },
    idleTimeoutMs: IMPORT_TIMEOUT_MS,
  };
}

const importEndpoints = rootApi.injectEndpoints({
  endpoints: (build) => ({
    // A mutation, so that regaining focus does not upload the file again.
    previewImport: build.mutation<ImportResult, ImportUpload>({
      query: (upload) => createImportRequest(upload, false),
    }),
    commitImport: build.mutation<ImportResult, ImportUpload>({
      query: (upload) => createImportRequest(upload, true),
      invalidatesTags: IMPORTED_TAGS,
    }),
    downloadImportTemplate: build.mutation<LocalFile, { kind: ImportKind; title: string }>({
      query: ({ kind, title }) => ({
        url: `/admin/imports/${kind}/template`,
        saveAs: { name: `Tapak-${title}.xlsx`, mimeType: EXPORT_MIME_TYPES.xlsx },
      }),
    }),
  }),
});

export const {
  usePreviewImportMutation,
  useCommitImportMutation,
  useDownloadImportTemplateMutation,
} = importEndpoints;
