import {
  isErrorCode,
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
} from '@tapak/core/errors/catalog';

/** Every way in which a request can fail. */
export type ApiFailure =
  /** No connection, or the connection broke. The server may still have received the request. */
  | { kind: 'offline' }
  | { kind: 'timeout' }
  /** The server answered with an error of the catalog. */
  | { kind: 'rejected'; code: ErrorCode; details: ErrorDetails }
  /** An exception in the app itself. */
  | { kind: 'unexpected' };

const FAILURE_KINDS: unknown[] = [
  'offline',
  'timeout',
  'rejected',
  'unexpected',
] satisfies ApiFailure['kind'][];

// For responses without an error body: a proxy's error page, or a native download.
const CODES_BY_STATUS: Partial<Record<number, ErrorCode>> = {
  401: 'session_ended',
  403: 'forbidden',
  404: 'not_found',
  503: 'unavailable',
};

export function parseErrorResponse(status: number, body?: unknown): ApiFailure {
  const error = (body as Partial<ErrorBody> | null | undefined)?.error;
  return isErrorCode(error?.code)
    ? { kind: 'rejected', code: error.code, details: error }
    : { kind: 'rejected', code: CODES_BY_STATUS[status] ?? 'server_error', details: {} };
}

export function isApiFailure(error: unknown): error is ApiFailure {
  return (
    typeof error === 'object' &&
    error !== null &&
    'kind' in error &&
    FAILURE_KINDS.includes(error.kind)
  );
}

/** Narrows a hook's `error`, or a value that `unwrap()` threw. */
export function toApiFailure(error: unknown): ApiFailure {
  return isApiFailure(error) ? error : { kind: 'unexpected' };
}

export function getErrorCode(error: unknown): ErrorCode | null {
  return isApiFailure(error) && error.kind === 'rejected' ? error.code : null;
}
