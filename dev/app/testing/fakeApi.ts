import {
  type ErrorBody,
  type ErrorCode,
  type ErrorDetails,
  ERRORS,
  formatError,
} from '@tapak/core/errors/catalog';
import {
  type AxiosAdapter,
  AxiosError,
  CanceledError,
  type GenericAbortSignal,
  type InternalAxiosRequestConfig,
} from 'axios';

/** A method and a path without its query string, such as `GET /history`. */
export type FakeRoute = `${'GET' | 'POST' | 'PUT' | 'PATCH'} /${string}`;

export type FakeReply = { delayMs?: number } & (
  { kind: 'response'; status: number; body: unknown } | { kind: 'network_error' }
);

export interface RecordedRequest {
  route: FakeRoute;
  params: unknown;
  headers: Record<string, unknown>;
  /** Parsed JSON, or the FormData of a multipart request. */
  body: unknown;
}

export interface FakeApi {
  /** Pass this as the `httpAdapter` port. */
  adapter: AxiosAdapter;
  /** Replaces the route's script. Each request takes the next reply, and the last one repeats. */
  setReplies(route: FakeRoute, ...replies: FakeReply[]): void;
  getRequests(route: FakeRoute): RecordedRequest[];
}

export function replyWithJson(body: unknown, status = 200): FakeReply {
  return { kind: 'response', status, body };
}

/** A refusal, a 401 (`session_ended`) or a 5xx (`server_error`), as the server formats it. */
export function replyWithError(code: ErrorCode, details: ErrorDetails = {}): FakeReply {
  const message = formatError(code, details, 'en');
  const body: ErrorBody = { error: { ...details, code, message } };
  return replyWithJson(body, ERRORS[code].status);
}

export function replyWithNetworkError(): FakeReply {
  return { kind: 'network_error' };
}

/** The app aborts the request if `delayMs` exceeds its 15 s timeout. */
export function delayReply(reply: FakeReply, delayMs: number): FakeReply {
  return { ...reply, delayMs };
}

function waitForMs(durationMs: number, signal: GenericAbortSignal | undefined): Promise<void> {
  return new Promise((resolve, reject) => {
    const timer = setTimeout(resolve, durationMs);
    signal?.addEventListener?.('abort', () => {
      clearTimeout(timer);
      reject(new CanceledError());
    });
  });
}

function toRecordedRequest(config: InternalAxiosRequestConfig): RecordedRequest {
  const [path] = (config.url ?? '').split('?');
  return {
    route: `${config.method?.toUpperCase()} ${path}` as FakeRoute,
    params: config.params,
    headers: config.headers.toJSON(),
    body: typeof config.data === 'string' ? JSON.parse(config.data) : config.data,
  };
}

/** An in-memory API that replays scripted replies and holds no rule. Other routes answer 404. */
export function createFakeApi(): FakeApi {
  const repliesByRoute = new Map<FakeRoute, FakeReply[]>();
  const requests: RecordedRequest[] = [];

  function takeReply(route: FakeRoute): FakeReply {
    const replies = repliesByRoute.get(route) ?? [];
    return (replies.length > 1 ? replies.shift() : replies[0]) ?? replyWithError('not_found');
  }

  const adapter: AxiosAdapter = async (config) => {
    const request = toRecordedRequest(config);
    requests.push(request);
    const { delayMs = 0, ...reply } = takeReply(request.route);

    if (delayMs > 0) await waitForMs(delayMs, config.signal);
    if (reply.kind === 'network_error') {
      throw new AxiosError('Network Error', AxiosError.ERR_NETWORK, config);
    }

    const { status, body } = reply;
    const response = { status, statusText: '', data: body, headers: {}, config };
    if (!config.validateStatus || config.validateStatus(status)) return response;
    const code = status >= 500 ? AxiosError.ERR_BAD_RESPONSE : AxiosError.ERR_BAD_REQUEST;
    throw new AxiosError(`Request failed with status code ${status}`, code, config, null, response);
  };

  return {
    adapter,
    setReplies: (route, ...replies) => void repliesByRoute.set(route, replies),
    getRequests: (route) => requests.filter((request) => request.route === route),
  };
}
