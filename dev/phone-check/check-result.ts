import { isDeepStrictEqual } from 'node:util';

export interface CheckResult {
  description: string;
  /** Null if the check passed. */
  failure: string | null;
}

export function checkEqual(description: string, actual: unknown, expected: unknown): CheckResult {
  const failure = isDeepStrictEqual(actual, expected)
    ? null
    : `expected ${JSON.stringify(expected)}, got ${JSON.stringify(actual)}`;
  return { description, failure };
}
