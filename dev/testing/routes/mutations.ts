import { z } from 'zod';
import type { Route } from '@tapak/server/http/route';
import { BROKEN_FILES, FIELD_VALUES, MALFORMED_BODIES, MALFORMED_HEADERS } from './invalid-values';
import type { RequestInput } from './requests';

/** The parts of a request that replace those of a valid one. */
export type Mutation = RequestInput;

/** Includes the optional fields, which a valid request may leave out. */
function listFieldNames(schema: z.ZodType | undefined): string[] {
  if (!schema) return [];
  const { properties = {} } = z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any' });
  return Object.keys(properties);
}

/** Copies of `value` with the whole of it, or one element at any depth, replaced. */
function mutateValue(value: unknown): unknown[] {
  if (typeof value !== 'object' || value === null) return FIELD_VALUES;
  const nestedMutations = Object.entries(value).flatMap(([key, element]) =>
    mutateValue(element).map((mutated) =>
      Object.assign(structuredClone(value), { [key]: mutated }),
    ),
  );
  return [...FIELD_VALUES, ...nestedMutations];
}

function listFieldMutations(route: Route, input: RequestInput): Mutation[][] {
  return (['params', 'query', 'body'] as const).flatMap((part) =>
    listFieldNames(route[part]).map((name) =>
      mutateValue(input[part]?.[name]).map((value) => ({
        [part]: { ...input[part], [name]: value },
      })),
    ),
  );
}

/** Forgeries of a real cursor, which keep enough of its shape to reach the query. */
function listCursorMutations(input: RequestInput, realCursor: string): Mutation[] {
  const sortKey: unknown = JSON.parse(Buffer.from(realCursor, 'base64url').toString());
  return mutateValue(sortKey).map((key) => ({
    query: {
      ...input.query,
      cursor: Buffer.from(JSON.stringify(key ?? null)).toString('base64url'),
    },
  }));
}

function listFileMutations({ upload }: Route, { files = [] }: RequestInput): Mutation[] {
  if (!upload) return [];
  const oversizedFile = { name: 'large.jpg', bytes: Buffer.alloc(upload.maxMb * 2 ** 20 + 1) };
  return [
    { files: [] },
    { files: Array.from({ length: upload.maxCount + 1 }, () => files).flat() },
    ...[oversizedFile, ...BROKEN_FILES].map((file) => ({ files: [file] })),
  ];
}

/** Every mutation of a valid request, in groups: one for each field, each file, and so on. */
export function listMutationGroups(
  route: Route,
  input: RequestInput,
  realCursor: string | null,
): Mutation[][] {
  const groups = [
    ...listFieldMutations(route, input),
    ...listFileMutations(route, input).map((mutation) => [mutation]),
    MALFORMED_HEADERS.map((headers) => ({ headers })),
  ];
  if (realCursor) groups.push(listCursorMutations(input, realCursor));
  if (route.method !== 'get') groups.push(MALFORMED_BODIES);
  return groups;
}
