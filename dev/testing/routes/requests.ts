import type { TestFile } from '../applications';
import { readPdfPages } from '../reports';
import readXlsxFile from 'read-excel-file/node';
import { ROUTES } from '@tapak/server/features/index';
import type { Route } from '@tapak/server/http/route';
import type { ActorName } from './actors';

export interface RequestInput {
  params?: Record<string, unknown>;
  query?: Record<string, unknown>;
  body?: Record<string, unknown>;
  files?: TestFile[];
  /** Sent as it is, instead of `body` and `files`. */
  rawBody?: string;
  headers?: Record<string, string>;
}

/**
 * A well-formed request, and the only actors for whom it must succeed. `refusalStatuses` names the
 * actors whose refusal is neither 403 nor 404.
 */
export type RouteCase = [
  routeName: string,
  allowedActors: ActorName[],
  input?: RequestInput,
  refusalStatuses?: Partial<Record<ActorName, number>>,
];

export interface Reply {
  status: number;
  contentType: string;
  bytes: Buffer;
}

export function getRouteName(route: Route): string {
  return `${route.method.toUpperCase()} ${route.path}`;
}

export function getRoute(routeName: string): Route {
  const route = ROUTES.find((candidate) => getRouteName(candidate) === routeName);
  if (!route) throw new Error(`ROUTES has no route named ${routeName}`);
  return route;
}

/** The round trip through UTF-8 replaces unpaired surrogates, which a URL cannot hold. */
function toText(value: unknown): string {
  return Buffer.from(typeof value === 'object' ? JSON.stringify(value) : String(value)).toString();
}

/** An array becomes a repeated field, and an undefined value is left out. */
function toTextFields(fields: Record<string, unknown> = {}): [string, string][] {
  return Object.entries(fields)
    .filter(([, value]) => value !== undefined)
    .flatMap(([name, value]) =>
      [value].flat().map((item): [string, string] => [name, toText(item)]),
    );
}

function encodeBody({ method, upload }: Route, input: RequestInput): FormData | Blob | null {
  if (method === 'get') return null;
  if (!upload) return new Blob([JSON.stringify(input.body ?? {})], { type: 'application/json' });

  const form = new FormData();
  for (const [name, value] of toTextFields(input.body)) form.append(name, value);
  for (const { name, bytes } of input.files ?? []) {
    form.append(upload.fieldName, new Blob([new Uint8Array(bytes)]), name);
  }
  return form;
}

export async function sendRequest(
  serverUrl: string,
  token: string | undefined,
  route: Route,
  input: RequestInput = {},
): Promise<Reply> {
  const path = route.path.replace(/:(\w+)/g, (_match, name: string) =>
    encodeURIComponent(toText(input.params?.[name])),
  );
  const query = new URLSearchParams(toTextFields(input.query));
  const response = await fetch(`${serverUrl}${path}?${query}`, {
    method: route.method.toUpperCase(),
    headers: { ...(token && { Authorization: `Bearer ${token}` }), ...input.headers },
    body: input.rawBody ?? encodeBody(route, input),
  });
  return {
    status: response.status,
    contentType: response.headers.get('Content-Type')?.split(';')[0] ?? '',
    bytes: Buffer.from(await response.arrayBuffer()),
  };
}

/** The body as searchable text, also where it is a PDF or a workbook. */
export async function readReplyText({ contentType, bytes }: Reply): Promise<string> {
  // The attachment in the fixture is a PDF with no page, which the parser rejects.
  if (contentType === 'application/pdf' && bytes.includes('/Page')) {
    return (await readPdfPages(bytes)).join(' ');
  }
  if (contentType.includes('spreadsheetml')) return JSON.stringify(await readXlsxFile(bytes));
  return bytes.toString();
}
