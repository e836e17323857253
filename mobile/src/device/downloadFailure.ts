import type { FetchFileResult } from '../ports';

/** expo-file-system gives the HTTP status only in its message, with a colon on Android. */
const HTTP_STATUS_PATTERN = /response has status:? (\d{3})/;
/** Android's HTTP client gives up after 10 s, before the app's own timeout. */
const TIMEOUT_PATTERN = /SocketTimeoutException/;

export function toDownloadFailure(error: unknown): FetchFileResult {
  const message = String(error);
  const status = HTTP_STATUS_PATTERN.exec(message)?.[1];
  if (status) return { kind: 'http_error', status: Number(status) };
  return { kind: TIMEOUT_PATTERN.test(message) ? 'timeout' : 'network_error' };
}
