import type { Page } from '@tapak/core/api/paging';
import type { z } from 'zod';
import { createFieldError } from '../api-error';

/** The sort key of the previous page's last row, or null for the first page. */
export function decodeCursor<Key>(
  cursor: string | undefined,
  keySchema: z.ZodType<Key>,
): Key | null {
  if (!cursor) return null;
  try {
    return keySchema.parse(JSON.parse(Buffer.from(cursor, 'base64url').toString()));
  } catch {
    throw createFieldError('cursor', 'invalid_value');
  }
}

/** `rows` must come from a query with `LIMIT limit + 1`: the extra row shows that more follow. */
export function createPage<Row>(
  rows: Row[],
  limit: number,
  getSortKey: (row: Row) => unknown,
): Page<Row> {
  const items = rows.slice(0, limit);
  const lastRow = items.at(-1);
  if (rows.length <= limit || lastRow === undefined) return { items, next: null };
  return { items, next: Buffer.from(JSON.stringify(getSortKey(lastRow))).toString('base64url') };
}
