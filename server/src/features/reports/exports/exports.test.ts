import { seedLargeRegency } from '@tapak/dev/testing/large-regency';
import {
  AFTER_REPORT_MONTH,
  createTwoVillageRegency,
  fetchFileBytes,
  readPdfPages,
  readWorkbook,
  REPORT_MONTH,
  requestExport,
} from '@tapak/dev/testing/reports';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createTestUser } from '@tapak/dev/testing/test-user';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

describe('a request', () => {
  let regency;
  beforeAll(async () => {
    regency = await createTwoVillageRegency(server, { name: "Lili'kira'" });
  });

  test.each(['2027-13', '02-2027', '', 202702])(
    'for the month %j names the field',
    async (month) => {
      const response = await regency.head.post('/exports', { month, format: 'pdf' });

      expect(response.body.error).toMatchObject({
        code: 'invalid_input',
        fields: [{ field: 'month' }],
      });
    },
  );

  test.each(['2020-05', '2027-09'])('for %s, which has no data, says so', async (month) => {
    const response = await regency.head.post('/exports', { month, format: 'pdf' }).expect(422);

    expect(response.body.error.code).toBe('report_empty');
  });

  test('for another village, or a region above the Head, is a 404', async () => {
    const { head, neighbor, subdistrictId, regencyId } = regency;
    for (const regionId of [neighbor.villageId, subdistrictId, regencyId]) {
      await head.post('/exports', { month: REPORT_MONTH, format: 'pdf', regionId }).expect(404);
    }
  });

  test('by an Official is refused', async () => {
    await regency.official.post('/exports', { month: REPORT_MONTH, format: 'pdf' }).expect(403);
  });

  test('gives an attachment named after the region and the month', async () => {
    const { url } = await requestExport(regency.head, 'pdf');

    await regency.head
      .get(url)
      .expect('Content-Type', 'application/pdf')
      .expect(
        'Content-Disposition',
        /^attachment; filename="?Rekap-Desa-Lilikira-Februari-2027-DRAF\.pdf"?$/,
      );
  });
});

describe('a download', () => {
  test('is a 404 for anyone outside the scope', async () => {
    const { head, official, neighbor } = await createTwoVillageRegency(server, {
      name: "Lili'kira'",
    });
    const { url } = await requestExport(head, 'pdf');

    await neighbor.head.get(url).expect(404);
    await official.get(url).expect(404);
  });

  test('is a 404 once its requester has lost the role', async () => {
    const { admin, secretary } = await createTwoVillageRegency(server, { name: "Lili'kira'" });
    const { url } = await requestExport(secretary, 'xlsx');

    await admin.patch(`/admin/users/${secretary.id}`, { role: 'official' }).expect(200);

    await secretary.get(url).expect(404);
  });

  test('of a draft expires after a day', async () => {
    const { head } = await createTwoVillageRegency(server, { name: "Lili'kira'" });
    const { url } = await requestExport(head, 'pdf');

    server.setTime('2027-03-02 09:00');

    await head.get(url).expect(410);
  });

  test('of an expired draft is deleted from the database', async () => {
    const { head } = await createTwoVillageRegency(server, { name: "Lili'kira'" });
    const { id } = await requestExport(head, 'pdf');

    await server.advanceTo('2027-03-02 09:00');

    expect(await server.db.query('SELECT FROM exports WHERE id = $1', [id])).toEqual([]);
  });
});

describe('a large file', () => {
  const STAFF_COUNT = 70;
  let admin;

  beforeAll(async () => {
    server.setTime('2027-01-31 12:00');
    const { regencyId } = await server.transact((tx) =>
      seedLargeRegency(tx, { villageCount: 35, staffCount: STAFF_COUNT }),
    );
    admin = await createTestUser(server, 'admin', regencyId);
    await server.advanceTo(AFTER_REPORT_MONTH);
  });

  test('answers 202 with its progress until its job has run', async () => {
    const { url } = await requestExport(admin, 'pdf');

    const response = await admin.get(url).expect(202);

    expect(response.body).toMatchObject({ ready: false, progress: 0 });
  });

  test('has a PDF row for every official of every sub-district', async () => {
    const { url } = await requestExport(admin, 'pdf');
    await server.runPendingWork();

    const pages = await readPdfPages(await fetchFileBytes(admin, url));

    expect(pages.join(' ').match(/ 0,0 10,00/g)).toHaveLength(STAFF_COUNT);
  });

  test('has a worksheet row for every official of every sub-district', async () => {
    const { url } = await requestExport(admin, 'xlsx');
    await server.runPendingWork();

    const workbook = await readWorkbook(await fetchFileBytes(admin, url));

    expect(workbook.Harian.slice(1)).toHaveLength(STAFF_COUNT);
  });

  test('is reported as failed if no job finishes it', async () => {
    const { url } = await requestExport(admin, 'pdf');
    server.setTime('2027-03-01 09:15');

    const response = await admin.get(url);

    expect(response.body.error.code).toBe('export_failed');
  });
});
