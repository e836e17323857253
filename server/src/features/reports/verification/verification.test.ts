import {
  createReportedRegency,
  exportPdfText,
  finaliseReport,
  sendReopen,
} from '@tapak/dev/testing/reports';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createApiClient } from '@tapak/dev/testing/test-user';
import { randomUUID } from 'node:crypto';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const visitor = createApiClient(server);

async function createFinalRegency(options) {
  const regency = await createReportedRegency(server, options);
  return { ...regency, report: await finaliseReport(regency.head, regency.villageId) };
}

async function fetchPage(id, expectedStatus = 200) {
  const response = await visitor
    .get(`/verify/${id}`)
    .set('Accept-Language', 'en')
    .expect(expectedStatus);
  return response.text;
}

test("the PDF prints the page's address", async () => {
  const { head, report } = await createFinalRegency();

  expect(await exportPdfText(head)).toContain(`${server.url}/verify/${report.id}`);
});

test('the page follows a report from current through reopened to superseded', async () => {
  const { admin, head, villageId, report } = await createFinalRegency();
  expect(await fetchPage(report.id)).toContain('<h1>Genuine and current</h1>');

  await sendReopen(admin, { villageId }).expect(200);
  expect(await fetchPage(report.id)).toContain('<h1>Genuine, but reopened</h1>');

  await finaliseReport(head, villageId);
  expect(await fetchPage(report.id)).toContain('<h1>Genuine, but superseded</h1>');
});

test('the page is in Indonesian by default', async () => {
  const { report } = await createFinalRegency();

  await visitor.get(`/verify/${report.id}`).expect(/Asli dan masih berlaku/);
});

test("the page has no person's name and no reason for reopening", async () => {
  const { admin, head, secretary, official, villageId, report } = await createFinalRegency();
  await sendReopen(admin, { villageId, reason: 'Rawat inap' }).expect(200);

  const page = await fetchPage(report.id);

  for (const text of [
    admin.fullName,
    head.fullName,
    secretary.fullName,
    official.fullName,
    'Rawat inap',
  ]) {
    expect(page).not.toContain(text);
  }
});

test("markup in a village's name stays text", async () => {
  const { report } = await createFinalRegency({ name: '<b>Sukamaju</b>' });

  expect(await fetchPage(report.id)).toContain('Desa &#60;b&#62;Sukamaju&#60;/b&#62;');
});

test.each([
  ['unknown', randomUUID()],
  ['mistyped', 'abc'],
])('a code that is %s is not found', async (_kind, id) => {
  expect(await fetchPage(id, 404)).toContain('<h1>Report not found</h1>');
});
