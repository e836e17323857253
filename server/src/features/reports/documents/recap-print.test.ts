import { seedHoliday } from '@tapak/dev/sample/builders';
import {
  AFTER_REPORT_MONTH,
  createReportedRegency,
  createTwoVillageRegency,
  fetchFileBytes,
  exportPdfPages,
  exportPdfText,
  finaliseReport,
  requestExport,
  sendReopen,
} from '@tapak/dev/testing/reports';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createTestUser } from '@tapak/dev/testing/test-user';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function exportPdfSource(user) {
  const { url } = await requestExport(user, 'pdf');
  return (await fetchFileBytes(user, url)).toString('latin1');
}

describe("a village's draft", () => {
  let regency;
  let pages;

  beforeAll(async () => {
    regency = await createReportedRegency(server);
    await server.db.query(`UPDATE personnel_records SET nipd = '141/07' WHERE user_id = $1`, [
      regency.secretary.id,
    ]);
    pages = await exportPdfPages(regency.head);
  });

  test('opens with the letterhead and the title', () => {
    expect(pages[0]).toMatch(
      /^PEMERINTAH KABUPATEN WANASARI KECAMATAN TANJUNG DESA SUKAMAJU REKAPITULASI DAFTAR HADIR KEPALA DESA DAN PERANGKAT DESA BULAN FEBRUARI TAHUN 2027/,
    );
  });

  test("prints each official's figures on the first page", () => {
    expect(pages[0]).toContain('3 Siti Maesaroh Kaur Keuangan 20 18 0 0 0 2 3 1 0 90,0 6,00');
  });

  test('has a row for an official with no taps', () => {
    expect(pages[0]).toContain('1 Agus Supriyanto Kepala Desa 20 0 0 0 0 20 0 0 0 0,0 10,00');
  });

  test('prints the day matrix on the second page', () => {
    expect(pages[1]).toContain(
      'Siti Maesaroh H TL TL TL H L L TK H H H H L L H H H H H L L H H TK H PC L L',
    );
  });

  test('states the deduction rates', () => {
    expect(pages[0]).toContain(
      'Terlambat 0,5% per kejadian; pulang cepat 0,5% per kejadian; tanpa keterangan 2% per hari; paling banyak 10% per bulan',
    );
  });

  test('has a signature block, with an identifier only where there is one', () => {
    expect(pages[1]).toContain(
      'Mengetahui, Kepala Desa Sukamaju Agus Supriyanto Sukamaju, 1 Maret 2027 Sekretaris Desa Dewi Anggraini NIPD. 141/07',
    );
  });

  test('has DRAF, the page number and the time in each footer', () => {
    expect(pages).toEqual([
      expect.stringMatching(/DRAF · belum disahkan.*Halaman 1 dari 2.*1 Maret 2027, 09\.00 WIB/),
      expect.stringMatching(/DRAF · belum disahkan.*Halaman 2 dari 2.*1 Maret 2027, 09\.00 WIB/),
    ]);
  });

  test('embeds both font weights', async () => {
    expect((await exportPdfSource(regency.head)).match(/\/FontFile2/g)).toHaveLength(2);
  });

  test.each([
    ['F4', '935.43 609.45'],
    ['A4', '841.89 595.28'],
  ])('is %s landscape where the regency sets that', async (paper, size) => {
    await regency.admin.patch('/admin/settings', { paper }).expect(200);

    expect(await exportPdfSource(regency.head)).toContain(`/MediaBox [0 0 ${size}]`);
  });
});

describe('notes', () => {
  test('say that there is no deduction rule', async () => {
    const { head } = await createReportedRegency(server, { rates: null });

    expect(await exportPdfText(head)).toContain('Belum ada aturan potongan, sehingga potongan 0%');
  });

  test('say up to which date a running month counts', async () => {
    const { head } = await createTestRegency(server);
    await server.advanceTo('2027-02-10 10:00');

    expect(await exportPdfText(head)).toContain('sampai dengan 9 Februari 2027');
  });

  test('name the people who have not started', async () => {
    const { head, villageId } = await createTestRegency(server);
    await createTestUser(server, 'official', villageId, {
      fullName: 'Budi Santoso',
      startsOn: '2027-04-01',
    });
    await server.advanceTo(AFTER_REPORT_MONTH);

    expect(await exportPdfText(head)).toContain('hari kerjanya belum dihitung: Budi Santoso');
  });

  test('name the holidays', async () => {
    const { head, regencyId } = await createTestRegency(server);
    await seedHoliday(server.db, regencyId, '2027-02-06', 'Tahun Baru Imlek');
    await server.advanceTo(AFTER_REPORT_MONTH);

    expect(await exportPdfText(head)).toContain('6 Februari 2027: Tahun Baru Imlek');
  });
});

describe('a dispensation', () => {
  let text;

  beforeAll(async () => {
    const { admin, head, subdistrictId } = await createReportedRegency(server);
    await admin
      .post('/admin/dispensations', {
        regionId: subdistrictId,
        startDate: '2027-02-08',
        endDate: '2027-02-08',
        part: 'day',
        reason: 'Menara seluler rusak',
      })
      .expect(200);
    text = await exportPdfText(head);
  });

  test('is listed with its region and reason', () => {
    expect(text).toContain(
      '8 Februari 2027, sehari penuh, Kecamatan Tanjung: Menara seluler rusak',
    );
  });

  test('marks the excused day', () => {
    expect(text).toContain('Siti Maesaroh H TL TL TL H L L H* H');
  });

  test('is counted in the summary', () => {
    expect(text).toContain('Kaur Keuangan 20 19 0 0 0 1 3 1 1 95,0 4,00');
  });
});

describe('names', () => {
  test.each(["Lili'kira'", 'Lambang Sari I, II, III', 'Téluk (Baru) \\ Lama'])(
    'a village named %s prints as typed',
    async (name) => {
      const { head } = await createTestRegency(server, { name });
      await server.advanceTo(AFTER_REPORT_MONTH);

      expect(await exportPdfText(head)).toContain(
        `Kepala Desa ${name} Agus Supriyanto ${name}, 1 Maret`,
      );
    },
  );

  test("a regency's own terms replace the usual ones", async () => {
    const { admin, head } = await createReportedRegency(server);
    const terms = {
      village: 'Gampong',
      head: 'Keuchik',
      secretary: 'Keurani',
      subdistrict: 'Sagoe',
    };
    await admin.patch('/admin/settings', { terms }).expect(200);

    const text = await exportPdfText(head);

    expect(text).toContain(
      'SAGOE TANJUNG GAMPONG SUKAMAJU REKAPITULASI DAFTAR HADIR KEUCHIK DAN PERANGKAT GAMPONG',
    );
    expect(text).toContain('Keuchik Sukamaju Agus Supriyanto Sukamaju, 1 Maret 2027 Keurani');
  });
});

describe("a sub-district's and a regency's report", () => {
  test.each(['monitor', 'admin'])("has every official's figures for the %s", async (role) => {
    const regency = await createReportedRegency(server);

    expect(await exportPdfText(regency[role])).toContain(
      'Siti Maesaroh Kaur Keuangan 20 18 0 0 0 2 3 1 0 90,0 6,00',
    );
  });

  test.each([
    ['monitor', 'Camat Tanjung'],
    ['admin', 'Kepala Dinas Pemberdayaan Masyarakat dan Desa'],
  ])("the %s's is signed by the %s", async (role, title) => {
    const regency = await createTwoVillageRegency(server);

    expect(await exportPdfText(regency[role])).toContain(`1 Maret 2027 ${title}`);
  });

  test('is a draft that names the villages it waits for', async () => {
    const { monitor, head, villageId } = await createTwoVillageRegency(server);
    await finaliseReport(head, villageId);

    expect(await exportPdfText(monitor)).toContain(
      'Belum disahkan Kecamatan Tanjung: Mekarsari DRAF',
    );
  });

  test('is final once every started village is, whatever the others', async () => {
    const { admin, monitor, head, villageId, subdistrictId, neighbor } =
      await createTwoVillageRegency(server);
    await admin
      .post('/admin/regions', { type: 'village', name: 'Wonoasri', parentId: subdistrictId })
      .expect(200);
    await finaliseReport(head, villageId);
    await finaliseReport(neighbor.head, neighbor.villageId);

    expect(await exportPdfText(monitor)).not.toContain('DRAF');
  });

  test("becomes a revision that names the village, after that village's revision", async () => {
    const { admin, monitor, head, villageId } = await createReportedRegency(server);
    await finaliseReport(head, villageId);
    await sendReopen(admin, { villageId }).expect(200);
    await finaliseReport(head, villageId);

    expect(await exportPdfText(monitor)).toMatch(/REVISI 1.*Direvisi Kecamatan Tanjung: Sukamaju/);
  });

  test('prints only the current name of a renamed sub-district', async () => {
    const { admin, head, villageId, subdistrictId } = await createTwoVillageRegency(server);
    await finaliseReport(head, villageId);
    await admin.patch(`/admin/regions/${subdistrictId}`, { name: 'Karangrejo' }).expect(200);

    expect(await exportPdfText(admin)).not.toContain('Tanjung');
  });

  test('prints a final village as it was signed', async () => {
    const { admin, monitor, head, official, villageId } = await createTwoVillageRegency(server);
    await finaliseReport(head, villageId);
    await admin.patch(`/admin/users/${official.id}`, { fullName: 'Siti Aminah' }).expect(200);

    expect(await exportPdfText(monitor)).not.toContain('Siti Aminah');
  });
});
