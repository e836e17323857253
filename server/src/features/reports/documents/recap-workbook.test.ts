import {
  createReportedRegency,
  fetchFileBytes,
  exportWorkbook,
  readWorkbook,
  requestExport,
} from '@tapak/dev/testing/reports';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { strFromU8, unzipSync } from 'fflate';
import { afterAll, describe, expect, test } from 'vitest';

const FORMULA_NAME = '=HYPERLINK("x") & <b>';

const server = await startTestServer();
afterAll(() => server.stop());

const { admin, head, secretary, official } = await createReportedRegency(server);
await server.db.query(
  `UPDATE personnel_records SET nip = '198503302010012011', nipd = '007' WHERE user_id = $1`,
  [official.id],
);
await server.db.query('UPDATE users SET full_name = $2 WHERE id = $1', [
  secretary.id,
  FORMULA_NAME,
]);
const bytes = await fetchFileBytes(head, (await requestExport(head, 'xlsx')).url);
const workbook = await readWorkbook(bytes);
const recapXml = strFromU8(unzipSync(bytes)['xl/worksheets/sheet1.xml']);

describe("a village's workbook", () => {
  test('has the recap, the day matrix, the tap log and the notes', () => {
    expect(Object.keys(workbook)).toEqual(['Rekap', 'Harian', 'Log Absen', 'Keterangan']);
  });

  test('stores figures as numbers', () => {
    expect(workbook.Rekap[3].slice(3, 14)).toEqual([20, 18, 0, 0, 0, 2, 3, 1, 0, 90, 6]);
  });

  test('stores identifiers as text', () => {
    expect(workbook.Rekap[3].slice(14, 17)).toEqual([
      official.employeeId,
      '198503302010012011',
      '007',
    ]);
  });

  test('keeps a name that begins with "=" as text', () => {
    expect(workbook.Rekap[2][1]).toBe(FORMULA_NAME);
    expect(recapXml).not.toContain('<f>');
  });

  test('divides total days in the total row', () => {
    expect(workbook.Rekap[4].slice(3, 13)).toEqual([60, 18, 0, 0, 0, 42, 3, 1, 0, 30]);
  });

  test('has a mark for each day', () => {
    expect(workbook.Harian[3].slice(2).join(' ')).toBe(
      'H TL TL TL H L L TK H H H H L L H H H H H L L H H TK H PC L L',
    );
  });

  test("logs a day's taps with the office's date and times", () => {
    const [date, , , inTime, outTime, zone, lateMin] = workbook['Log Absen'][2];
    const times = [inTime, outTime].map((time) => time.toISOString().slice(11, 16));

    expect([date, ...times, zone, lateMin]).toEqual([
      new Date('2027-02-02'),
      '08:25',
      '16:00',
      'WIB',
      15,
    ]);
  });

  test('logs how a tapped day was counted', () => {
    const [header, , lateDay] = workbook['Log Absen'];

    expect(lateDay[header.indexOf('Dihitung')]).toBe('TL');
  });

  test('freezes the header rows', () => {
    expect(recapXml).toMatch(/<pane [^>]*ySplit="4"[^>]*state="frozen"/);
  });

  test('prints one F4 landscape page wide', () => {
    expect(recapXml).toContain('<pageSetUpPr fitToPage="1"/>');
    expect(recapXml).toContain('<pageSetup paperSize="14" orientation="landscape" fitToWidth="1"');
  });
});

describe("a regency's workbook", () => {
  test('has summaries in place of the tap log', async () => {
    expect(Object.keys(await exportWorkbook(admin))).toEqual([
      'Rekap',
      'Harian',
      'Per Desa',
      'Per Kecamatan',
      'Keterangan',
    ]);
  });

  test("names each official's village and sub-district", async () => {
    const regencyWorkbook = await exportWorkbook(admin);

    expect(regencyWorkbook.Rekap[3].slice(1, 5)).toEqual([
      'Siti Maesaroh',
      'Kaur Keuangan',
      'Sukamaju',
      'Tanjung',
    ]);
  });
});
