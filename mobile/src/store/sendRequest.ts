import { isAxiosError, type AxiosInstance, type AxiosResponse } from 'axios';
import type { FileAccess, LocalFile, Ports } from '../ports';
import { parseErrorResponse, type ApiFailure } from './apiFailure';
import { startIdleTimeout } from './idleTimeout';

/** The thunk middleware's extra argument. */
export interface ThunkServices {
  ports: Ports;
  http: AxiosInstance;
}

interface MultipartBody {
  /** Null and undefined values are omitted. */
  fields: Record<string, string | number | boolean | null | undefined>;
  files: Record<string, readonly LocalFile[]>;
}

export interface ApiRequest {
  url: string;
  method?: 'GET' | 'POST' | 'PUT' | 'PATCH';
  /** Null and undefined values are omitted. */
  params?: object;
  /** These override the current session's headers. */
  headers?: Record<string, string>;
  body?: object;
  multipart?: MultipartBody;
  /** Replaces the default of 15 s, for a request that the server needs longer to process. */
  idleTimeoutMs?: number;
  /** Receives the uploaded fraction, from 0 to 1. */
  onProgress?(fraction: number): void;
  /** Saves a binary response and returns its `LocalFile`. A JSON response is returned parsed. */
  saveAs?: { name: string; mimeType: string };
}

type ApiResult = { data: unknown; error?: undefined } | { error: ApiFailure };

async function createFormData(body: MultipartBody, fileAccess: FileAccess): Promise<FormData> {
  const form = new FormData();
  for (const [name, value] of Object.entries(body.fields)) {
    if (value !== undefined && value !== null) form.append(name, String(value));
  }
  for (const [name, files] of Object.entries(body.files)) {
    for (const file of files) await fileAccess.addFormPart(form, name, file);
  }
  return form;
}

async function readBody(
  response: AxiosResponse,
  { saveAs }: ApiRequest,
  fileAccess: FileAccess,
): Promise<unknown> {
  if (!saveAs) return response.data ?? null;
  const bytes = new Uint8Array(response.data);
  if (String(response.headers['content-type']).startsWith('application/json')) {
    return JSON.parse(new TextDecoder().decode(bytes));
  }
  return response.status < 400 ? fileAccess.writeFile(bytes, saveAs) : null;
}

/** Never rejects. A file transfer restarts the timeout whenever it makes progress. */
export async function sendRequest(
  request: ApiRequest,
  { http, ports }: ThunkServices,
): Promise<ApiResult> {
  const { url, method, params, headers, body, multipart, onProgress, saveAs } = request;
  const { signal, restartTimer, clearTimer } = startIdleTimeout(request.idleTimeoutMs);

  try {
    const data = multipart ? await createFormData(multipart, ports.files) : body;
    const response = await http.request({
      url,
      method,
      params,
      headers,
      data,
      signal,
      ...(saveAs && { responseType: 'arraybuffer', onDownloadProgress: restartTimer }),
      ...(multipart && {
        onUploadProgress: ({ progress }) => {
          restartTimer();
          onProgress?.(progress ?? 0);
        },
      }),
    });
    const responseBody = await readBody(response, request, ports.files);
    return response.status < 400
      ? { data: responseBody }
      : { error: parseErrorResponse(response.status, responseBody) };
  } catch (error) {
    if (signal.aborted) return { error: { kind: 'timeout' } };
    if (isAxiosError(error)) return { error: { kind: 'offline' } };
    ports.reportError(
      new Error('Failed to build a request or read its response', { cause: error }),
    );
    return { error: { kind: 'unexpected' } };
  } finally {
    clearTimer();
  }
}
