import type { ErrorBody } from '@tapak/core/errors/catalog';
import type { Test } from 'supertest';

/** Expects `request` to be refused as invalid input, and returns each field's issue code. */
export async function fetchFieldIssues(request: Test): Promise<Record<string, string>> {
  const { error } = (await request.expect(400)).body as ErrorBody;
  return Object.fromEntries((error.fields ?? []).map(({ field, code }) => [field, code]));
}
