import { createLeave, sendDecision, sendLeave } from '@tapak/dev/testing/applications';
import {
  createReportedRegency,
  fetchFileBytes,
  exportPdfText,
  fetchVillageReport,
  finaliseReport,
  REPORT_MONTH,
  requestExport,
  sendFinalise,
} from '@tapak/dev/testing/reports';
import { fetchHistory } from '@tapak/dev/testing/taps';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { seedHoliday } from '@tapak/dev/sample/builders';
import { afterAll, describe, expect, test } from 'vitest';
import { formatChainHead, readChainHead } from '../../../records/chain';
import { computeSha256 } from '../../../records/digest';
import { lockVillages } from '../../../records/locks';

const server = await startTestServer();
afterAll(() => server.stop());

const ABSENT_DATE = { startDate: '2027-02-08', endDate: '2027-02-08' };

describe('preconditions', () => {
  test('a running month cannot be finalised', async () => {
    const { head, villageId } = await createTestRegency(server);
    await server.advanceTo('2027-02-28 23:59');

    const response = await sendFinalise(head, villageId).expect(409);

    expect(response.body.error.code).toBe('month_not_closed');
  });

  test("a month cannot be finalised while its last night's shift is open", async () => {
    const schedule = { workDays: [7], startTime: '22:00', endTime: '06:00' };
    const { head, villageId } = await createTestRegency(server, { schedule });
    await server.advanceTo('2027-03-01 09:59');

    const response = await sendFinalise(head, villageId).expect(409);

    expect(response.body.error.code).toBe('month_not_closed');
  });

  test("the month's applications must be decided", async () => {
    const { head, official, villageId } = await createReportedRegency(server);
    await createLeave(official);

    const response = await sendFinalise(head, villageId).expect(409);

    expect(response.body.error).toMatchObject({
      code: 'applications_undecided',
      applicationCount: 1,
    });
  });

  test("only the village's own Head may finalise", async () => {
    const { admin, monitor, secretary, official, villageId, subdistrictId } =
      await createReportedRegency(server);
    const neighbor = await createTestVillage(server, subdistrictId);

    for (const user of [admin, monitor, secretary, official])
      await sendFinalise(user, villageId).expect(403);
    await sendFinalise(neighbor.head, villageId).expect(404);
  });

  test('figures that changed after the Head reviewed them are not finalised', async () => {
    const { admin, head, villageId } = await createReportedRegency(server);
    const { contentDigest } = await fetchVillageReport(head, villageId);
    await admin
      .post('/admin/holidays', { regionId: villageId, date: '2027-02-08', name: 'Pilkades' })
      .expect(200);

    const response = await sendFinalise(head, villageId, { contentDigest }).expect(409);

    expect(response.body.error.code).toBe('report_changed');
  });
});

describe('a final report', () => {
  test('prints its number and revision in place of DRAF', async () => {
    const { head, villageId } = await createReportedRegency(server);

    const report = await finaliseReport(head, villageId);

    const text = await exportPdfText(head);
    expect(text).toContain(`Nomor ${report.number} · Revisi 0`);
    expect(text).not.toContain('DRAF');
  });

  test('includes a change that had not been settled yet', async () => {
    const { head, villageId } = await createReportedRegency(server);
    await seedHoliday(server.db, villageId, '2027-02-08', 'Pilkades');

    await finaliseReport(head, villageId);

    expect(await exportPdfText(head)).toContain('Kaur Keuangan 19 18 0 0 0 1 3 1 0 94,7 4,00');
  });

  test("prints the village's chain head", async () => {
    const { head, villageId } = await createReportedRegency(server);
    const chainHead = await server.transact((tx) => readChainHead(tx, villageId));

    await finaliseReport(head, villageId);

    expect(await exportPdfText(head)).toContain(formatChainHead(chainHead));
  });

  test('is a chained record with the digests of its files', async () => {
    const { head, villageId } = await createReportedRegency(server);

    const { id, files } = await finaliseReport(head, villageId);

    const records = await server.db.query(
      'SELECT pdf_sha256, xlsx_sha256 FROM final_reports JOIN chain_links ON record_id = id WHERE id = $1',
      [id],
    );
    expect(records).toEqual([
      {
        pdfSha256: computeSha256(await fetchFileBytes(head, files.pdf.url)),
        xlsxSha256: computeSha256(await fetchFileBytes(head, files.xlsx.url)),
      },
    ]);
  });

  test.each(['pdf', 'xlsx'])(
    'exports the same %s bytes after names and settings change',
    async (format) => {
      const { admin, head, monitor, villageId } = await createReportedRegency(server);
      const { files } = await finaliseReport(head, villageId);
      const originalBytes = await fetchFileBytes(head, files[format].url);
      await admin.patch(`/admin/users/${head.id}`, { fullName: 'Agus Salim' }).expect(200);
      await admin.patch('/admin/settings', { paper: 'A4' }).expect(200);
      await server.advanceTo('2027-03-03 09:00');

      const { url } = await requestExport(monitor, format, villageId);

      expect((await fetchFileBytes(monitor, url)).equals(originalBytes)).toBe(true);
    },
  );

  test('is a 404 outside its scope', async () => {
    const { head, official, villageId, subdistrictId } = await createReportedRegency(server);
    const neighbor = await createTestVillage(server, subdistrictId);
    const { files } = await finaliseReport(head, villageId);

    await neighbor.head.get(files.pdf.url).expect(404);
    await official.get(files.pdf.url).expect(404);
  });

  test('shows the Monitor that the village has finalised', async () => {
    const { head, monitor, villageId } = await createReportedRegency(server);
    await finaliseReport(head, villageId);

    const response = await monitor.get(`/reports?month=${REPORT_MONTH}`).expect(200);

    expect(response.body).toMatchObject({
      startedCount: 1,
      finalCount: 1,
      villages: [{ id: villageId, state: 'final', revision: 0 }],
    });
  });
});

describe('an acting Head', () => {
  function nameActingHead({ admin, official, villageId }) {
    return admin
      .post('/acting-approvers', {
        villageId,
        tier: 'head',
        userId: official.id,
        startDate: '2027-03-01',
        endDate: '2027-03-05',
      })
      .expect(200);
  }

  test('signs as Plh. beside the holder', async () => {
    const regency = await createReportedRegency(server);
    await nameActingHead(regency);

    await finaliseReport(regency.official, regency.villageId);

    expect(await exportPdfText(regency.secretary)).toContain(
      'Plh. Kepala Desa Sukamaju Siti Maesaroh',
    );
  });

  test('signs as Plt. in a vacancy', async () => {
    const regency = await createReportedRegency(server);
    await regency.admin.post(`/admin/users/${regency.head.id}/deactivate`, {}).expect(200);
    await nameActingHead(regency);

    await finaliseReport(regency.official, regency.villageId);

    expect(await exportPdfText(regency.secretary)).toContain(
      'Plt. Kepala Desa Sukamaju Siti Maesaroh',
    );
  });
});

describe('at the same moment as', () => {
  async function countLockWaiters() {
    const rows = await server.db.query(
      `SELECT FROM pg_stat_activity WHERE datname = current_database() AND wait_event_type = 'Lock'`,
    );
    return rows.length;
  }

  /** Holds the village's lock until every request waits for it, so that they overlap in this order. */
  async function sendOverlapping(villageId, requests) {
    const responses = [];
    await server.transact(async (tx) => {
      await lockVillages(tx, [villageId]);
      for (const request of requests) {
        responses.push(Promise.resolve(request));
        await expect.poll(countLockWaiters, { timeout: 20_000 }).toBe(responses.length);
      }
    });
    return (await Promise.all(responses)).map((response) => response.body.error?.code ?? 'ok');
  }

  async function createLeaveAwaitingHead() {
    const regency = await createReportedRegency(server);
    const { id } = await createLeave(regency.official, ABSENT_DATE);
    await sendDecision(regency.secretary, id).expect(200);
    return { ...regency, leaveId: id };
  }

  test('an approval that comes first, the report and History both have the leave', async () => {
    const { head, official, villageId, leaveId } = await createLeaveAwaitingHead();

    const results = await sendOverlapping(villageId, [
      sendDecision(head, leaveId),
      sendFinalise(head, villageId),
    ]);

    expect(results).toEqual(['ok', 'ok']);
    expect(await exportPdfText(head)).toContain('Kaur Keuangan 20 18 1 0 0 1 3 1 0 95,0 4,00');
    expect((await fetchHistory(official)).recap).toMatchObject({
      attendancePct: 95,
      deductionPct: 4,
    });
  });

  test('an approval that comes second, finalising is refused', async () => {
    const { head, villageId, leaveId } = await createLeaveAwaitingHead();

    const results = await sendOverlapping(villageId, [
      sendFinalise(head, villageId),
      sendDecision(head, leaveId),
    ]);

    expect(results).toEqual(['applications_undecided', 'ok']);
  });

  test('an application that comes second, the application is refused', async () => {
    const { head, official, villageId } = await createReportedRegency(server);

    const results = await sendOverlapping(villageId, [
      sendFinalise(head, villageId),
      sendLeave(official, ABSENT_DATE),
    ]);

    expect(results).toEqual(['ok', 'month_final']);
  });

  test('another finalisation, only the first succeeds', async () => {
    const { head, villageId } = await createReportedRegency(server);

    const results = await sendOverlapping(villageId, [
      sendFinalise(head, villageId),
      sendFinalise(head, villageId),
    ]);

    expect(results).toEqual(['ok', 'month_final']);
  });
});

test('finalising sums the days again instead of trusting a stored recap', async () => {
  const { head, villageId } = await createReportedRegency(server);
  const draft = await fetchVillageReport(head, villageId);
  await server.db.query('UPDATE recaps SET deduction_pct = 77 WHERE village_id = $1', [villageId]);

  await finaliseReport(head, villageId);

  expect((await fetchVillageReport(head, villageId)).officials).toEqual(draft.officials);
});
