import {
  createImportedRegency,
  describePreview,
  importFile,
  type ImportedRegency,
} from '@tapak/dev/testing/imports';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';

const server = await startTestServer();
let regency: ImportedRegency;

afterAll(() => server.stop());
beforeEach(async () => {
  regency = await createImportedRegency(server);
});

describe('a holiday list', () => {
  const HOLIDAY = 'Proklamasi: Tuesday, 17 August 2027';

  test.each([
    ['a two-digit year', ['Tanggal;Nama', '17-Aug-27;Proklamasi']],
    [
      'a decree of the year before',
      [
        'LIBUR TAHUN 2027',
        'SKB Nomor 2 Tahun 2026',
        'Ditetapkan 19 September 2026',
        'Tanggal;Nama',
        '17 Agustus;Proklamasi',
      ],
    ],
    ['columns for the month and the year', ['Tanggal;Bulan;Tahun;Nama', '17;8;2027;Proklamasi']],
    ['section rows', ['Tanggal;Nama', 'Libur Nasional;', 'AGUSTUS;', '17/08/2027;Proklamasi']],
    [
      'an observance',
      ['tanggal;nama;jenis', '2027-04-21;Kartini;peringatan', '2027-08-17;Proklamasi;libur'],
    ],
  ])('is read with %s', async (_layout, lines) => {
    expect(await describePreview(regency.admin, 'holidays', lines)).toEqual([HOLIDAY]);
  });

  test.each([
    ['8/17/27;Proklamasi', 'has the month first'],
    ['27-08-17;Proklamasi', 'is not a date'],
    ['21/04/2027;Tidak', 'is not a name'],
  ])('reports the row %s', async (line, cause) => {
    expect(await describePreview(regency.admin, 'holidays', ['Tanggal;Libur', line])).toEqual([
      expect.stringContaining(cause),
    ]);
  });

  test('names a hidden sheet instead of reading it', async () => {
    const entries = unzipSync(
      await writeExcelFile([
        {
          sheet: 'Final',
          data: [
            ['Tanggal', 'Nama'],
            ['17/08/2027', 'Proklamasi'],
          ],
        },
        {
          sheet: 'Draf',
          data: [
            ['Tanggal', 'Nama'],
            ['18/08/2027', 'Cuti Bersama'],
          ],
        },
      ]).toBuffer(),
    );
    const workbookXml = strFromU8(entries['xl/workbook.xml'] ?? new Uint8Array()).replace(
      'name="Draf"',
      '$& state="hidden"',
    );
    const workbook = Buffer.from(zipSync({ ...entries, 'xl/workbook.xml': strToU8(workbookXml) }));
    expect(await importFile(regency.admin, 'holidays', workbook)).toMatchObject({
      created: 1,
      notices: ['Hidden sheets not read: Draf'],
    });
  });
});

describe('a region list', () => {
  test.each([
    [
      'the ministry’s decree',
      [
        'Kode;Nama Kecamatan;Kelurahan;Desa',
        '33.90.03;Bukit;;',
        '33.90.03.1001;;1 Kota;',
        '33.90.03.2002;;;1 Mekar',
        '33.90.03.2003;;;2 Sari',
      ],
    ],
    [
      'split codes',
      [
        'Kode Kec;Kecamatan;Kode Desa;Desa',
        '33.90.03;Bukit;2002;Mekar',
        '33.90.03;Bukit;2003;Sari',
      ],
    ],
    [
      'names that all start with Desa',
      ['33.90.03;Kecamatan Bukit', '33.90.03.2002;Desa Mekar', '33.90.03.2003;Desa Sari'],
    ],
  ])('is read from %s', async (_layout, lines) => {
    expect(await describePreview(regency.admin, 'regions', lines)).toEqual([
      'Bukit: Wanasari · 33.90.03',
      'Mekar: Bukit · 33.90.03.2002',
      'Sari: Bukit · 33.90.03.2003',
    ]);
  });

  test('skips a row whose status is Kelurahan', async () => {
    const lines = [
      'Kecamatan;Desa/Kelurahan;Status',
      'Lembah;Kota;Kelurahan',
      'Lembah;Desa Baru;Desa',
    ];
    expect(await describePreview(regency.admin, 'regions', lines)).toEqual(['Desa Baru: Lembah']);
  });

  test.each([
    ['a staff list', ['Kode Desa;Nama;Jabatan', '3390012001;Agus;Kepala Desa'], 'lists people'],
    ['a table of counts', ['Kecamatan;Desa', 'Lembah;19'], 'is not a name'],
  ])('is not read from %s', async (_content, lines, cause) => {
    expect(await describePreview(regency.admin, 'regions', lines)).toEqual([
      expect.stringContaining(cause),
    ]);
  });
});

describe('an office list', () => {
  test('takes the hemisphere from the column’s title', async () => {
    const lines = ['Desa;Lintang (LS);Bujur (BT)', 'Karang Anyar;5,1203;112,4156'];
    expect(await describePreview(regency.admin, 'offices', lines)).toEqual([
      'Karang Anyar, Tanjung: -5.12030, 112.41560',
    ]);
  });

  test.each([
    ['far from the others', '-7.14;121.43', 'over 200 km'],
    ['copied from another row', '-7.12;112.41', 'repeat another'],
  ])('names a pin that is %s', async (_condition, pin, notice) => {
    const lines = [
      'Kode;Lat;Lng',
      '3390012001;-7.12;112.41',
      '3390022001;-7.13;112.42',
      `3390012002;${pin}`,
    ];
    const { notices } = await importFile(regency.admin, 'offices', lines);
    expect(notices).toEqual([expect.stringMatching(`${notice}.*: Karang Anyar$`)]);
  });
});
