import { randomUUID } from 'node:crypto';

/**
 * A version 7 UUID: the time, then 74 random bits. A large table's index then grows at its end,
 * where a wholly random id would read and rewrite a different page for each row.
 */
export function createTimeOrderedId(now: Date): string {
  const time = now.getTime().toString(16).padStart(12, '0');
  return `${time.slice(0, 8)}-${time.slice(8)}-7${randomUUID().slice(15)}`;
}
