import { EXPORT_MIME_TYPES } from '@tapak/core/api/reports';
import { useEffect, useRef, useState } from 'react';
import type { LocalFile } from '../../../ports';
import { usePrivateFile } from '../../../shared/hooks';
import {
  useCreateExportMutation,
  useLazyGetExportStatusQuery,
  type ExportRequest,
} from '../services/reportEndpoints';

export type ExportState =
  | { status: 'idle' | 'requesting' | 'downloading' }
  | { status: 'rendering'; progress: number }
  | { status: 'ready'; file: LocalFile }
  | { status: 'failed'; error: unknown };

interface FileExport {
  state: ExportState;
  /** Requests the file, waits for it, downloads it and opens the share sheet. */
  startExport(request: ExportRequest): Promise<void>;
  /** Abandons a running export, so that its file never reaches the share sheet. */
  resetExport(): void;
}

const POLL_INTERVAL_MS = 700;

function waitForNextPoll(): Promise<void> {
  return new Promise((resolve) => setTimeout(resolve, POLL_INTERVAL_MS));
}

export function useFileExport(): FileExport {
  const [createExport] = useCreateExportMutation();
  const [fetchExportStatus] = useLazyGetExportStatusQuery({ refetchOnFocus: false });
  const { fetchFile, shareFile } = usePrivateFile();
  const [state, setState] = useState<ExportState>({ status: 'idle' });
  const controllerRef = useRef<AbortController>(null);

  useEffect(() => () => controllerRef.current?.abort(), []);

  async function runExport(request: ExportRequest, signal: AbortSignal): Promise<void> {
    setState({ status: 'requesting' });
    let job = await createExport(request).unwrap();
    while (!job.ready && !signal.aborted) {
      setState({ status: 'rendering', progress: job.progress });
      await waitForNextPoll();
      job = await fetchExportStatus(job.id).unwrap();
    }
    if (signal.aborted) return;

    setState({ status: 'downloading' });
    const file = await fetchFile({
      url: job.url,
      name: job.fileName,
      mimeType: EXPORT_MIME_TYPES[request.format],
    });
    if (signal.aborted) return;

    setState({ status: 'ready', file });
    await shareFile(file);
  }

  return {
    state,
    startExport(request) {
      controllerRef.current?.abort();
      controllerRef.current = new AbortController();
      const { signal } = controllerRef.current;
      return runExport(request, signal).catch((error: unknown) => {
        if (!signal.aborted) setState({ status: 'failed', error });
      });
    },
    resetExport() {
      controllerRef.current?.abort();
      setState({ status: 'idle' });
    },
  };
}
