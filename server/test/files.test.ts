import { createLeave, TEST_PDF } from '@tapak/dev/testing/applications';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function uploadAndDownload(fileName) {
  const { official } = await createTestRegency(server);
  const leave = await createLeave(official, {}, [{ ...TEST_PDF, name: fileName }]);
  return official.get(`/media/${leave.attachmentKeys[0]}`).expect(200);
}

test('an upload is served as a download of its real type, whatever its name', async () => {
  const { headers } = await uploadAndDownload('page.html');

  expect(headers).toMatchObject({
    'content-disposition': expect.stringMatching(/^attachment; filename="?page\.html\.pdf"?$/),
    'content-type': 'application/pdf',
    'x-content-type-options': 'nosniff',
  });
});

test('a path in a file name is dropped', async () => {
  const { headers } = await uploadAndDownload(encodeURIComponent('../../surat.pdf'));

  expect(headers['content-disposition']).toMatch(/^attachment; filename="?surat\.pdf"?$/);
});
