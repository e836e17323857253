import { randomInt } from 'node:crypto';
import type { Queryable } from '../db/database';

const MAX_PREFIX_LENGTH = 8;
const FALLBACK_PREFIX = 'staf';
const MIN_DIGIT_COUNT = 4;
const ATTEMPTS_PER_DIGIT_COUNT = 3;

/** The first word of 3 or more letters that is not an abbreviation such as "Drs." or "Moh.". */
function createPrefix(fullName: string): string {
  const words = fullName
    .normalize('NFD')
    .toLowerCase()
    .replace(/[\p{M}'’`]/gu, '')
    .match(/[a-z]{3,}\.?/g);
  return words?.find((word) => !word.endsWith('.'))?.slice(0, MAX_PREFIX_LENGTH) ?? FALLBACK_PREFIX;
}

async function findExistingIds(db: Queryable, candidateIds: string[]): Promise<string[]> {
  const rows = await db.query<{ id: string }>(
    'SELECT lower(employee_id) AS id FROM users WHERE lower(employee_id) = ANY($1)',
    [candidateIds],
  );
  return rows.map((row) => row.id);
}

/**
 * One unused employee ID, such as `siti4821`, for each of `fullNames`, in the same order.
 * `reservedIds` are IDs that the caller is about to store.
 */
export async function generateEmployeeIds(
  db: Queryable,
  fullNames: string[],
  reservedIds: string[] = [],
): Promise<string[]> {
  const usedIds = new Set(reservedIds.map((id) => id.toLowerCase()));
  const entries = fullNames.map((fullName) => ({ prefix: createPrefix(fullName), id: '' }));
  const pendingEntries = new Set(entries);

  for (let attempt = 0; pendingEntries.size > 0; attempt += 1) {
    const digitCount = MIN_DIGIT_COUNT + Math.floor(attempt / ATTEMPTS_PER_DIGIT_COUNT);
    for (const entry of pendingEntries) {
      entry.id = `${entry.prefix}${randomInt(10 ** (digitCount - 1), 10 ** digitCount)}`;
    }
    const candidateIds = [...pendingEntries].map((entry) => entry.id);
    for (const id of await findExistingIds(db, candidateIds)) usedIds.add(id);
    for (const entry of pendingEntries) {
      if (!usedIds.has(entry.id)) pendingEntries.delete(entry);
      usedIds.add(entry.id);
    }
  }
  return entries.map((entry) => entry.id);
}

export async function generateEmployeeId(db: Queryable, fullName: string): Promise<string> {
  const [employeeId] = await generateEmployeeIds(db, [fullName]);
  if (!employeeId) throw new Error('generateEmployeeIds returned 0 IDs for 1 name');
  return employeeId;
}
