import { sendUserChange } from '@tapak/dev/testing/accounts';
import { approveAtBothTiers, createLeave } from '@tapak/dev/testing/applications';
import { fetchNotifications } from '@tapak/dev/testing/notifications';
import {
  AFTER_REPORT_MONTH,
  createReportedRegency,
  fetchFileBytes,
  exportPdfText,
  exportWorkbook,
  fetchVillageReport,
  finaliseReport,
  readPdfPages,
  sendReopen,
} from '@tapak/dev/testing/reports';
import { seedHoliday } from '@tapak/dev/sample/builders';
import { seedLargeRegency } from '@tapak/dev/testing/large-regency';
import { createTestUser } from '@tapak/dev/testing/test-user';
import { fetchDay, fetchHistory } from '@tapak/dev/testing/taps';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function createFinalRegency() {
  const regency = await createReportedRegency(server);
  return { ...regency, report: await finaliseReport(regency.head, regency.villageId) };
}

describe('reopening is refused', () => {
  let regency;
  beforeAll(async () => {
    regency = await createFinalRegency();
  });

  test('without a reason', async () => {
    const response = await sendReopen(regency.admin, {
      villageId: regency.villageId,
      reason: '  ',
    });

    expect(response.body.error.fields).toMatchObject([{ field: 'reason' }]);
  });

  test('without a region', async () => {
    const response = await sendReopen(regency.admin, {});

    expect(response.body.error.fields).toMatchObject([{ field: 'villageId' }]);
  });

  test('for a month that is not final', async () => {
    const response = await sendReopen(regency.admin, {
      villageId: regency.villageId,
      month: '2027-03',
    });

    expect(response.body.error.code).toBe('month_not_final');
  });

  test('for the Head', async () => {
    await sendReopen(regency.head, { villageId: regency.villageId }).expect(403);
  });

  test("for another regency's Administrator", async () => {
    const { admin } = await createTestRegency(server);

    await sendReopen(admin, { villageId: regency.villageId }).expect(404);
  });
});

describe('reopening', () => {
  test('applies a holiday that had skipped the final month', async () => {
    const { admin, official, regencyId, villageId } = await createFinalRegency();
    await admin
      .post('/admin/holidays', { regionId: regencyId, date: '2027-02-08', name: 'Pilkades' })
      .expect(200);
    expect((await fetchHistory(official)).recap.deductionPct).toBe(6);

    await sendReopen(admin, { villageId }).expect(200);

    expect((await fetchHistory(official)).recap.deductionPct).toBe(4);
  });

  test("applies a skipped holiday that precedes the village's first posting", async () => {
    const { admin, official, regencyId, subdistrictId } = await createTestRegency(server);
    await server.advanceTo('2027-02-20 09:00');
    const { head, villageId } = await createTestVillage(server, subdistrictId, { name: 'Baru' });
    await sendUserChange(admin, official, { villageId }).expect(200);
    await server.advanceTo(AFTER_REPORT_MONTH);
    await finaliseReport(head, villageId);
    await seedHoliday(server.db, regencyId, '2027-02-08', 'Pilkades');

    await sendReopen(admin, { villageId }).expect(200);

    expect((await fetchDay(official, '2027-02-08')).status).toBe('holiday');
  });

  test('makes the export a draft again', async () => {
    const { admin, head, villageId } = await createFinalRegency();

    await sendReopen(admin, { villageId }).expect(200);

    expect(await exportPdfText(head)).toContain('DRAF');
  });

  test('notifies the Head', async () => {
    const { admin, head, villageId } = await createFinalRegency();

    await sendReopen(admin, { villageId }).expect(200);

    const response = await head.get('/notifications').expect(200);
    expect(response.body.items[0].event.kind).toBe('month_reopened');
  });

  test('does not notify an Official whose acting term is in their previous village', async () => {
    const { admin, subdistrictId, villageId } = await createFinalRegency();
    const previous = await createTestVillage(server, subdistrictId, { name: 'Mekarsari' });
    const userId = previous.official.id;
    const term = { tier: 'head', userId, startDate: '2027-03-01', endDate: '2027-03-05' };
    await admin.post('/acting-approvers', { ...term, villageId: previous.villageId }).expect(200);
    await sendUserChange(admin, previous.official, { villageId }).expect(200);

    await sendReopen(admin, { villageId }).expect(200);

    const notifications = await fetchNotifications(previous.official);
    expect(notifications.map(({ event }) => event.kind)).toEqual(['acting_term_created']);
  });

  test('a region reopens each of its final villages', async () => {
    const { admin, head, regencyId, subdistrictId, villageId } = await createTestRegency(server);
    const neighbor = await createTestVillage(server, subdistrictId, { name: 'Mekarsari' });
    await createTestVillage(server, subdistrictId, { name: 'Wonoasri' });
    await server.advanceTo(AFTER_REPORT_MONTH);
    await finaliseReport(head, villageId);
    await finaliseReport(neighbor.head, neighbor.villageId);

    const response = await sendReopen(admin, { regionId: regencyId }).expect(200);

    expect(new Set(response.body.villageIds)).toEqual(new Set([villageId, neighbor.villageId]));
  });

  test('many villages applies a skipped holiday in a background job', async () => {
    server.setTime('2027-01-31 12:00');
    const { regencyId, villageIds } = await server.transact((tx) =>
      seedLargeRegency(tx, { villageCount: 18, staffCount: 0 }),
    );
    const admin = await createTestUser(server, 'admin', regencyId);
    const heads = [];
    for (const villageId of villageIds) heads.push(await createTestUser(server, 'head', villageId));
    await server.advanceTo(AFTER_REPORT_MONTH);
    for (const [index, head] of heads.entries()) await finaliseReport(head, villageIds[index]);
    await seedHoliday(server.db, regencyId, '2027-02-08', 'Pilkades');

    await sendReopen(admin, { regionId: regencyId }).expect(200);
    expect((await fetchHistory(heads[0])).recap.workDays).toBe(28);
    await server.runPendingWork();

    // These villages work on all 28 days.
    expect((await fetchHistory(heads[0])).recap.workDays).toBe(27);
  });
});

describe('the next final report', () => {
  let regency;
  let revisedReport;

  beforeAll(async () => {
    regency = await createFinalRegency();
    await sendReopen(regency.admin, { villageId: regency.villageId }).expect(200);
    const leave = await createLeave(regency.official, { type: 'sick', endDate: '2027-02-08' });
    await approveAtBothTiers(regency, leave.id);
    revisedReport = await finaliseReport(regency.head, regency.villageId);
  });

  test('is revision 1, and supersedes the first', async () => {
    const { revisions } = await fetchVillageReport(regency.head, regency.villageId);

    expect(revisions).toMatchObject([
      { revision: 1, status: 'current' },
      { revision: 0, status: 'superseded' },
    ]);
  });

  test('lists only the official whose row changed', () => {
    expect(revisedReport.changes.map((change) => change.userId)).toEqual([regency.official.id]);
  });

  test('prints the changed day, the changed figures and the reason', async () => {
    expect(await exportPdfText(regency.head)).toContain(
      'Siti Maesaroh Tgl. 8: TK → S Sakit: 0 → 1; Tanpa ket.: 2 → 1; % Kehadiran: 90,0 → 95,0; % Potongan: 6,00 → 4,00 Alasan revisi Surat dokter terlambat diserahkan',
    );
  });

  test('has a worksheet of the changes', async () => {
    const workbook = await exportWorkbook(regency.head);

    expect(workbook.Perubahan[1].slice(1, 3)).toEqual(['Siti Maesaroh', 'Tgl. 8: TK → S']);
  });

  test('leaves the first report with its old figures', async () => {
    const [page] = await readPdfPages(
      await fetchFileBytes(regency.head, regency.report.files.pdf.url),
    );

    expect(page).toContain('Kaur Keuangan 20 18 0 0 0 2 3 1 0 90,0 6,00');
  });
});

test('a revision with no change says so', async () => {
  const { admin, head, villageId } = await createFinalRegency();
  await sendReopen(admin, { villageId }).expect(200);

  await finaliseReport(head, villageId);

  expect(await exportPdfText(head)).toContain('Tidak ada hari atau angka yang berubah');
});
