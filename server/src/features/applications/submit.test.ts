import { seedHoliday } from '@tapak/dev/sample/builders';
import {
  createLeave,
  createPdfOfSize,
  RENAMED_EXECUTABLE,
  sendCorrection,
  sendLeave,
  TEST_PDF,
} from '@tapak/dev/testing/applications';
import { TEST_JPEG } from '@tapak/dev/testing/taps';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const FIVE_MB = 5 * 1024 * 1024;
const server = await startTestServer();
afterAll(() => server.stop());

let official, villageId;
beforeEach(async () => {
  ({ official, villageId } = await createTestRegency(server));
});

describe('the fields of leave', () => {
  test.each([
    ['endDate', 'end_before_start', { endDate: '2027-02-07' }],
    ['endDate', 'range_too_long', { endDate: '2028-02-09' }],
    ['startDate', 'invalid_date', { startDate: '2027-02-30' }],
    ['reason', 'too_short', { reason: '  too short  ' }],
    ['reason', 'too_long', { reason: 'a'.repeat(501) }],
    ['attachments', 'certificate_required', { type: 'sick' }],
  ])('%s is refused as %s', async (field, code, fields) => {
    const response = await sendLeave(official, fields).expect(400);

    expect(response.body.error.fields).toMatchObject([{ field, code }]);
  });

  test.each([
    ['one day of sick leave with no attachment', { type: 'sick', endDate: '2027-02-08' }],
    ['366 days', { endDate: '2028-02-08' }],
    ['500 characters with a CRLF line break', { reason: `${'a'.repeat(498)}\r\nb` }],
  ])('%s is accepted', async (_description, fields) => {
    expect(await createLeave(official, fields)).toMatchObject({ status: 'pending_secretary' });
  });

  test('work days exclude weekends and holidays', async () => {
    await seedHoliday(server.db, villageId, '2027-02-10', 'Bersih Desa');

    const response = await official.get('/work-days?startDate=2027-02-08&endDate=2027-02-14');

    expect(response.body).toEqual({ workDays: 4 });
  });
});

describe('attachments', () => {
  test('a PDF with a byte order mark and a blank line before its header is accepted', async () => {
    const bytes = Buffer.concat([Buffer.from('\uFEFF\r\n'), TEST_PDF.bytes]);

    const { attachments } = await createLeave(official, {}, [{ ...TEST_PDF, bytes }]);

    expect(attachments).toMatchObject([{ contentType: 'application/pdf' }]);
  });

  test.each([
    ['a fourth file', 'too_many_files', Array(4).fill(TEST_PDF)],
    ['5 MB plus one byte', 'file_too_large', [createPdfOfSize(FIVE_MB + 1)]],
    ['a program renamed .pdf', 'invalid_attachment', [RENAMED_EXECUTABLE]],
    [
      'a truncated JPEG',
      'invalid_attachment',
      [{ name: 'a.jpg', bytes: TEST_JPEG.subarray(0, 700) }],
    ],
    [
      'a truncated PDF',
      'invalid_attachment',
      [{ name: 'a.pdf', bytes: TEST_PDF.bytes.subarray(0, 30) }],
    ],
  ])('%s is refused as %s, and nothing is stored', async (_description, code, files) => {
    const response = await sendLeave(official, {}, files);

    expect(response.body.error.code).toBe(code);
    expect((await official.get('/leave')).body.items).toEqual([]);
  });

  test('a file of exactly 5 MB is accepted', async () => {
    const leave = await createLeave(official, {}, [createPdfOfSize(FIVE_MB)]);

    expect(leave.attachments).toMatchObject([{ byteCount: FIVE_MB }]);
  });

  test('the content decides the type and the extension', async () => {
    const leave = await createLeave(official, {}, [{ name: 'scan.html', bytes: TEST_JPEG }]);

    expect(leave.attachments).toMatchObject([
      { fileName: 'scan.html.jpg', contentType: 'image/jpeg' },
    ]);
  });
});

describe('repeated and overlapping applications', () => {
  test('concurrent submits with one clientId make one application', async () => {
    const leaves = await Promise.all([1, 2, 3].map(() => createLeave(official, { clientId: 'a' })));

    expect(new Set(leaves.map((leave) => leave.id)).size).toBe(1);
  });

  test('of two concurrent overlapping applications, exactly one is stored', async () => {
    const responses = await Promise.all([
      sendLeave(official),
      sendLeave(official, { startDate: '2027-02-09', endDate: '2027-02-12' }),
    ]);

    const outcomes = responses.map(({ body }) => body.error?.code ?? body.status);
    expect(outcomes.sort()).toEqual(['leave_overlap', 'pending_secretary']);
  });

  test('leave may start on the day after other leave ends', async () => {
    await createLeave(official);

    const response = await sendLeave(official, { startDate: '2027-02-10', endDate: '2027-02-10' });

    expect(response.status).toBe(200);
  });

  test('cancelled leave frees its dates', async () => {
    const { id } = await createLeave(official);
    await official.post(`/leave/${id}/cancel`).expect(200);

    expect((await sendLeave(official)).status).toBe(200);
  });

  test('the same correction is refused while the first is pending', async () => {
    await sendCorrection(official, '2027-01-31', 'out').expect(200);

    const response = await sendCorrection(official, '2027-01-31', 'out');

    expect(response.body.error.code).toBe('correction_exists');
  });
});

describe('dates that cannot be applied for', () => {
  test("a correction of tomorrow is refused, by the office's date", async () => {
    server.setTime('2027-02-01 23:59');

    const response = await sendCorrection(official, '2027-02-02', 'in');

    expect(response.body.error.fields).toMatchObject([{ code: 'future_correction' }]);
  });

  test('leave that touches a final month gets month_final', async () => {
    await server.advanceTo('2027-03-02 08:00');
    await server.db.query(
      `INSERT INTO village_months (village_id, month, is_final, revision) VALUES ($1, '2027-02', true, 0)`,
      [villageId],
    );

    const response = await sendLeave(official, { startDate: '2027-02-26', endDate: '2027-03-01' });

    expect(response.body.error.code).toBe('month_final');
  });
});

describe("the user's list", () => {
  test('pages from the newest application to the oldest', async () => {
    const older = await createLeave(official);
    const newer = await createLeave(official, { startDate: '2027-02-15', endDate: '2027-02-15' });

    const firstPage = (await official.get('/leave?limit=1')).body;
    const secondPage = (await official.get(`/leave?limit=1&cursor=${firstPage.next}`)).body;

    expect(firstPage).toMatchObject({ items: [{ id: newer.id }], totalCount: 2 });
    expect(secondPage).toMatchObject({ items: [{ id: older.id }], next: null });
  });

  test('filters by status', async () => {
    const cancelled = await createLeave(official);
    await official.post(`/leave/${cancelled.id}/cancel`);
    const pending = await createLeave(official);

    const response = await official.get('/leave?status=pending');

    expect(response.body.items).toMatchObject([{ id: pending.id }]);
  });
});
