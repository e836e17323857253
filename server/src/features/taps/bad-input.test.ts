import { sendTap, TEST_JPEG } from '@tapak/dev/testing/taps';
import { createTestRegency, TEST_OFFICE_PIN } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { once } from 'node:events';
import { connect } from 'node:net';
import sharp from 'sharp';
import { afterAll, afterEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());
const { official } = await createTestRegency(server);

afterEach(async () => {
  expect(await server.db.query('SELECT FROM taps UNION ALL SELECT FROM media')).toEqual([]);
});

async function encodeValidTap() {
  const form = new FormData();
  const fields = {
    kind: 'in',
    ...TEST_OFFICE_PIN,
    accuracyM: 5,
    mocked: false,
    deviceTime: '2027-01-31T05:00:00Z',
  };
  for (const [name, value] of Object.entries(fields)) form.set(name, String(value));
  form.set('selfie', new Blob([TEST_JPEG]), 'selfie.jpg');
  const encoded = new Response(form);
  return {
    contentType: encoded.headers.get('Content-Type'),
    body: Buffer.from(await encoded.arrayBuffer()),
  };
}

test.each([
  ['kind', 'sideways'],
  ['lat', '91'],
  ['lat', ''],
  ['lng', 'NaN'],
  ['accuracyM', '-1'],
  ['deviceTime', 'yesterday'],
  ['mocked', 'maybe'],
])('%s=%j is refused by name', async (field, value) => {
  const response = await sendTap(server, official, 'in', { fields: { [field]: value } }).expect(
    400,
  );

  expect(response.body.error).toMatchObject({
    code: 'invalid_input',
    message: expect.stringContaining(field),
  });
});

test.each([
  ['a missing selfie', null, 'invalid_input'],
  ['a JPEG cut in half', TEST_JPEG.subarray(0, TEST_JPEG.length / 2), 'invalid_image'],
  ['an empty file', Buffer.alloc(0), 'invalid_image'],
  [
    'an SVG',
    Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
    'invalid_image',
  ],
  ['a file over 2 MB', Buffer.alloc(2 * 1024 * 1024 + 1), 'file_too_large'],
])('%s is refused', async (_name, selfie, expectedCode) => {
  const response = await sendTap(server, official, 'in', { selfie });

  expect(response.body.error.code).toBe(expectedCode);
});

test('a small file with too many pixels is refused', async () => {
  const selfie = await sharp({
    create: { width: 8000, height: 8000, channels: 3, background: 'white' },
  })
    .jpeg({ quality: 1 })
    .toBuffer();

  const response = await sendTap(server, official, 'in', { selfie });

  expect(response.body.error.code).toBe('image_too_large');
});

test('a multipart body that ends early is refused', async () => {
  const { contentType, body } = await encodeValidTap();

  const response = await official.post('/taps').type(contentType).send(body.subarray(0, -500));

  expect(response.body.error.code).toBe('malformed_request');
});

test('a connection that drops mid-upload leaves the server healthy', async () => {
  const { contentType, body } = await encodeValidTap();
  const socket = connect(Number(new URL(server.url).port), '127.0.0.1').resume();
  socket.write(
    `POST /taps HTTP/1.1\r\nHost: tapak\r\nAuthorization: Bearer ${official.token}\r\nContent-Type: ${contentType}\r\nContent-Length: ${body.length}\r\n\r\n`,
  );
  await once(socket.end(body.subarray(0, -500)), 'close');

  await official.get('/health').expect(200);
});
