import type { ApplicationDetail, ApplicationPage } from '@tapak/core/api/applications';
import type { Decision } from '@tapak/core/rules/application-state';
import type { Test } from 'supertest';
import type { TestVillage } from './test-regency';
import type { TestServer } from './test-server';
import type { ApiClient } from './test-user';

export interface TestFile {
  name: string;
  bytes: Buffer;
}

export const TEST_PDF: TestFile = {
  name: 'surat-dokter.pdf',
  bytes: Buffer.from('%PDF-1.4\n1 0 obj<</Type/Catalog>>endobj\ntrailer<</Root 1 0 R>>\n%%EOF\n'),
};

/** The first bytes of a Windows executable, under a PDF's name. */
export const RENAMED_EXECUTABLE: TestFile = {
  name: 'surat.pdf',
  bytes: Buffer.from('MZ\x90\x00\x03\x00', 'latin1'),
};

export function createPdfOfSize(byteCount: number): TestFile {
  return { name: 'besar.pdf', bytes: Buffer.concat([TEST_PDF.bytes], byteCount) };
}

/** Sends `POST /leave`. By default: Permission on Monday 8 and Tuesday 9 February 2027. */
export function sendLeave(
  user: ApiClient,
  fields: Record<string, string> = {},
  files: TestFile[] = [],
): Test {
  const request = user.post('/leave').field({
    type: 'permission',
    startDate: '2027-02-08',
    endDate: '2027-02-09',
    reason: 'Attending a family wedding',
    ...fields,
  });
  for (const file of files) request.attach('attachments', file.bytes, file.name);
  return request;
}

export function sendCorrection(user: ApiClient, date: string, part: string): Test {
  return user.post('/corrections').field({ date, part, reason: 'No signal at the office' });
}

export async function createLeave(
  ...parameters: Parameters<typeof sendLeave>
): Promise<ApplicationDetail> {
  const response = await sendLeave(...parameters).expect(200);
  return response.body as ApplicationDetail;
}

export function sendDecision(
  user: ApiClient,
  id: string,
  decision: Decision = 'approved',
  comment?: string,
): Test {
  return user.post(`/leave/${id}/decision`, { decision, comment });
}

export async function approveAtBothTiers(
  { secretary, head }: Pick<TestVillage, 'secretary' | 'head'>,
  id: string,
): Promise<void> {
  await sendDecision(secretary, id).expect(200);
  await sendDecision(head, id).expect(200);
}

export async function fetchApplication(user: ApiClient, id: string): Promise<ApplicationDetail> {
  const response = await user.get(`/leave/${id}`).expect(200);
  return response.body as ApplicationDetail;
}

export async function fetchQueueIds(user: ApiClient): Promise<string[]> {
  const response = await user.get('/approvals').expect(200);
  return (response.body as ApplicationPage).items.map((application) => application.id);
}

/** The kinds of the user's notifications about applications, oldest first. */
export async function listNotificationKinds(
  server: TestServer,
  user: { id: string },
): Promise<string[]> {
  const rows = await server.db.query<{ kind: string }>(
    `SELECT kind FROM notifications
     WHERE user_id = $1 AND application_id IS NOT NULL ORDER BY sequence`,
    [user.id],
  );
  return rows.map((row) => row.kind);
}
