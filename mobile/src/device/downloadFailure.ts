import type { FetchFileResult } from '../ports';

/** expo-file-system gives the HTTP status only in its message, with a colon on Android. */
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;

export function toDownloadFailure(error: unknown): FetchFileResult {
  const status = HTTP_STATUS_PATTERN.exec(String(error))?.[1];
  return status ? { kind: 'http_error', status: Number(status) } : { kind: 'network_error' };
}
