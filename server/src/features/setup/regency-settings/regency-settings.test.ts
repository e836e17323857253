import { fetchFieldIssues } from '@tapak/dev/testing/field-issues';
import { createEmptyRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import sharp from 'sharp';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

function drawLogo(width, height) {
  return sharp({ create: { width, height, channels: 3, background: 'green' } })
    .jpeg()
    .toBuffer();
}

test("the regency's words reach its users", async () => {
  const { admin } = await createEmptyRegency(server);
  const terms = {
    village: 'Gampong',
    head: 'Keuchik',
    secretary: 'Keurani',
    subdistrict: 'Kecamatan',
  };

  await admin.patch('/admin/settings', { terms }).expect(200);

  expect((await admin.get('/me')).body.terms).toEqual(terms);
});

test('a change keeps the settings that it omits', async () => {
  const { admin } = await createEmptyRegency(server);
  const before = await admin
    .post('/admin/settings/logo')
    .attach('logo', await drawLogo(40, 40), 'logo.jpg');

  await admin.patch('/admin/settings', { paper: 'A4' });

  expect((await admin.get('/admin/settings')).body).toEqual({ ...before.body, paper: 'A4' });
});

test('an allowed app must be given by its package name', async () => {
  const { admin } = await createEmptyRegency(server);

  const request = admin.patch('/admin/settings', { allowedMockApps: ['Fake GPS'] });

  expect(await fetchFieldIssues(request)).toEqual({ 'allowedMockApps.0': 'invalid_package_name' });
});

test('a large logo is stored as a small PNG with the same proportions', async () => {
  const { admin } = await createEmptyRegency(server);

  const settings = await admin
    .post('/admin/settings/logo')
    .attach('logo', await drawLogo(900, 1200), 'logo.jpg');

  const logo = await admin.get(`/media/${settings.body.logoKey}`);
  expect(await sharp(logo.body).metadata()).toMatchObject({
    format: 'png',
    width: 300,
    height: 400,
  });
});

test('a file that is not a picture is refused as a logo', async () => {
  const { admin } = await createEmptyRegency(server);

  const response = await admin
    .post('/admin/settings/logo')
    .attach('logo', Buffer.from('%PDF-1.7'), 'logo.png');

  expect(response.body.error.code).toBe('invalid_image');
});
