import { useState } from 'react';
import type { LocalFile } from '../../ports';
import { parseErrorResponse, type ApiFailure } from '../../store/apiFailure';
import { useStoreDispatch } from '../../store/hooks';
import { signedOut } from '../../store/sessionSlice';
import { useFailureToast } from './useFailureToast';
import { usePorts } from './usePorts';
import { useSessionHeaders } from './useSessionHeaders';

interface RemoteFile {
  /** A path on the server, such as `/media/KEY`. The origin of an absolute URL is ignored. */
  url: string;
  name: string;
  mimeType: string;
}

interface PrivateFileActions {
  /** Rejects with an `ApiFailure`. */
  fetchFile(remoteFile: RemoteFile): Promise<LocalFile>;
  /** Downloads, then calls `previewFile`. A failure shows a toast. */
  openFile(remoteFile: RemoteFile): Promise<void>;
  /** Sets `previewedFile` if the app can show the file, and shares it otherwise. */
  previewFile(file: LocalFile): Promise<void>;
  /** Opens the share sheet, or saves a download in a browser. A failure shows a toast. */
  shareFile(file: LocalFile): Promise<void>;
  /** The `url` of the download in progress. */
  pendingUrl: string | null;
  /** Pass this and `closePreview` to `FilePreview`. */
  previewedFile: LocalFile | null;
  closePreview(): void;
}

const URL_ORIGIN = /^https?:\/\/[^/]+/;

export function usePrivateFile(): PrivateFileActions {
  const { apiUrl, files, PdfPreview } = usePorts();
  const dispatch = useStoreDispatch();
  const headers = useSessionHeaders();
  const showFailure = useFailureToast();
  const [pendingUrl, setPendingUrl] = useState<string | null>(null);
  const [previewedFile, setPreviewedFile] = useState<LocalFile | null>(null);

  async function fetchFile({ url, name, mimeType }: RemoteFile): Promise<LocalFile> {
    setPendingUrl(url);
    const result = await files
      .fetchFile({ url: apiUrl + url.replace(URL_ORIGIN, ''), headers, name, mimeType })
      .finally(() => setPendingUrl(null));
    switch (result.kind) {
      case 'saved':
        return result.file;
      case 'http_error':
        if (result.status === 401) dispatch(signedOut('expired'));
        throw parseErrorResponse(result.status);
      case 'timeout':
        throw { kind: 'timeout' } satisfies ApiFailure;
      case 'network_error':
        throw { kind: 'offline' } satisfies ApiFailure;
    }
  }

  const shareFile = (file: LocalFile): Promise<void> => files.shareFile(file).catch(showFailure);

  async function previewFile(file: LocalFile): Promise<void> {
    const isViewablePdf = file.mimeType === 'application/pdf' && PdfPreview !== null;
    if (isViewablePdf || file.mimeType.startsWith('image/')) setPreviewedFile(file);
    else await shareFile(file);
  }

  return {
    fetchFile,
    openFile: (remoteFile) => fetchFile(remoteFile).then(previewFile, showFailure),
    previewFile,
    shareFile,
    pendingUrl,
    previewedFile,
    closePreview: () => setPreviewedFile(null),
  };
}
