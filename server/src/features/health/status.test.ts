import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';
import { storeMedia } from '../../records/media';

const server = await startTestServer();
afterAll(() => server.stop());

function storeFile({ official, villageId }, byteCount) {
  return server.transact((tx) =>
    storeMedia(tx, {
      purpose: 'attachment',
      ownerId: official.id,
      regionId: villageId,
      fileName: 'surat.pdf',
      contentType: 'application/pdf',
      bytes: Buffer.alloc(byteCount),
    }),
  );
}

async function fetchMediaStatus({ admin }) {
  return (await admin.get('/admin/status').expect(200)).body.media;
}

test('the yearly growth of media is projected from the last 30 days', async () => {
  const regency = await createTestRegency(server);
  await storeFile(regency, 1000);
  await server.advanceTo('2027-03-01 08:00');
  // Keeps the Administrator's session from expiring.
  await regency.admin.get('/me').expect(200);
  await server.advanceTo('2027-03-20 08:00');
  await storeFile(regency, 100);
  await storeFile(regency, 200);

  expect(await fetchMediaStatus(regency)).toEqual({
    fileCount: 3,
    byteCount: 1300,
    recentByteCount: 300,
    projectedYearlyByteCount: 3650,
  });
});

test("another regency's media are not counted", async () => {
  await storeFile(await createTestRegency(server), 100);

  expect(await fetchMediaStatus(await createTestRegency(server))).toMatchObject({ fileCount: 0 });
});
