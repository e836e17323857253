import type { ImportKind } from '@tapak/core/api/imports';
import {
  createImportedRegency,
  importFile,
  type FileContent,
  type ImportedRegency,
} from '@tapak/dev/testing/imports';
import { downloadFile } from '@tapak/dev/testing/reports';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import writeExcelFile from 'write-excel-file/node';
import { listStoredPeople } from './staff/queries';

const server = await startTestServer();
let regency: ImportedRegency;

afterAll(() => server.stop());
beforeEach(async () => {
  regency = await createImportedRegency(server);
});

/** The problems of a file or, if it has none, the records that it would create. */
async function describePreview(kind: ImportKind, content: FileContent, villageId?: string) {
  const options = { commit: false, ...(villageId && { villageId }) };
  const { entries, problems } = await importFile(regency.admin, kind, content, options);
  if (problems.length > 0) return problems.map(({ message }) => message);
  return entries
    .filter(({ outcome }) => outcome === 'created')
    .map(({ title, subtitle }) => `${title}: ${subtitle}`);
}

/** Imports one Official whose row has `cell` under `title`, and returns their stored record. */
async function importPerson(title: string, cell: string) {
  const row = { Desa: 'Karang Anyar', Nama: 'Agus', Jabatan: 'Staf', [title]: cell };
  const lines = [Object.keys(row).join(';'), Object.values(row).join(';')];
  expect((await importFile(regency.admin, 'staff', lines)).problems).toEqual([]);
  const people = await listStoredPeople(server.db, regency.regencyId, server.context.clock.now());
  return people.find(({ role }) => role !== 'admin');
}

describe('the village of a person', () => {
  const AGUS = 'Agus: Staf · Karang Anyar, Tanjung';

  test.each([
    [
      'a heading row with only its name',
      [
        'Desa Sukamaju Kec. Tanjung',
        'No;Nama;Jabatan',
        '1;Budi;Staf',
        'KARANG ANYAR;;',
        '1;Agus;Staf',
      ],
    ],
    [
      'a letterhead',
      [
        'DESA KARANG ANYAR',
        'Jl. Raya Desa Sukamaju 1',
        'PERANGKAT DESA TERBARU',
        'Nama;Jabatan',
        'Agus;Staf',
      ],
    ],
    [
      'the title, not the home address',
      [
        'Desa Karang Anyar',
        'Nama;Jabatan;Alamat;',
        ';;Desa;Kecamatan',
        'Agus;Staf;Sukamaju;Lembah',
      ],
    ],
    [
      'the first row of its group',
      [
        'Kecamatan;Desa;Nama;Jabatan',
        'Tanjung;Sukamaju;Budi;Staf',
        ';;Citra;Staf',
        ';;Dewi;Staf',
        ';Karang Anyar;Eko;Staf',
        ';;Agus;Staf',
      ],
    ],
  ])('comes from %s', async (_source, lines) => {
    expect(await describePreview('staff', lines)).toContain(AGUS);
  });

  test('is not the village before a kelurahan’s heading', async () => {
    const lines = [
      'Desa Karang Anyar',
      'No;Nama;Jabatan',
      '1;Agus;Staf',
      'KELURAHAN KOTA;;',
      '1;Budi;Lurah',
    ];
    expect(await describePreview('staff', lines)).toEqual([AGUS]);
  });

  test('is a problem where the column contradicts the title', async () => {
    const lines = ['Desa Karang Anyar', 'Nama;Jabatan;Desa;Kecamatan', 'Agus;Staf;Sukamaju;Lembah'];
    expect(await describePreview('staff', lines)).toEqual([
      expect.stringContaining('The title says Karang Anyar'),
    ]);
  });

  test('is not the chosen village under a second, unknown heading', async () => {
    const lines = [
      'Desa Karang Anyar',
      'No;Nama;Jabatan',
      '1;Agus;Staf',
      'Desa Sukamju;;',
      '1;Budi;Staf',
    ];
    expect(await describePreview('staff', lines, regency.getRegionId('33.90.01.2002'))).toEqual([
      expect.stringContaining('“Sukamju”'),
    ]);
  });
});

describe('a staff list', () => {
  test.each([
    ['Tgl. Lahir', '03/01/68', { birthDate: '1968-01-03' }],
    ['TTL', 'Tegal, 3-Jan-01', { birthPlace: 'Tegal', birthDate: '2001-01-03' }],
    ['Tanggal Berhenti', '03/01/45', { dismissalDate: '2045-01-03' }],
    ['No. Telp/HP', '081234567890 / 085712345678', { phone: '081234567890' }],
    ['NIP', 'Non PNS', { nip: null }],
    ['Nama', '1. Agus NIP. 196801031990031001', { name: 'Agus', nip: '196801031990031001' }],
    ['Keterangan', 'Pensiun 2031', { active: true }],
    ['Keterangan', 'Pensiunan TNI', { active: true }],
  ])('reads %s “%s”', async (title, cell, expected) => {
    expect(await importPerson(title, cell)).toMatchObject(expected);
  });

  test.each([
    ['Keterangan', 'Meninggal dunia tahun 2024'],
    ['Keterangan', 'Sudah pensiun per 01/02/2026'],
    ['Status', 'Mengundurkan Diri'],
    ['Jabatan', 'Mantan Kepala Desa'],
    ['Nama', '-'],
    ['Nama', 'Jabatan kosong'],
  ])('creates no account for %s “%s”', async (title, cell) => {
    expect(await importPerson(title, cell)).toBeUndefined();
  });

  test('reports every NIK that ends in 0 once one is known to be truncated', async () => {
    const lines = [
      'Desa Karang Anyar',
      'Nama;Jabatan;NIK',
      'Agus;Staf;3390010101800000',
      'Budi;Staf;3390010201800010',
      'Citra;Staf;3390014301800003',
    ];
    expect((await importFile(regency.admin, 'staff', lines)).problems).toMatchObject([
      { row: 3 },
      { row: 4 },
    ]);
  });

  test('changes nothing when it is Tapak’s own register', async () => {
    await importFile(regency.admin, 'staff', [
      'Kode Desa;Nama;Jabatan;JK;TTL;No SK;Tgl SK',
      '3390012001;Agus;Kepala Desa;L;Tegal, 03-01-1968;141/01/2020;02-03-2020',
      '3390022001;Agus;Staf;;;141/02/2020;',
    ]);
    const { body } = await regency.admin.post('/exports/register', { format: 'xlsx' }).expect(200);
    await server.runPendingWork();
    const register = await downloadFile(regency.admin, body.url);
    expect(await importFile(regency.admin, 'staff', register)).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 2,
      problems: [],
    });
  });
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
    expect(await describePreview('holidays', lines)).toEqual([HOLIDAY]);
  });

  test.each([
    ['8/17/27;Proklamasi', 'has the month first'],
    ['27-08-17;Proklamasi', 'is not a date'],
    ['21/04/2027;Tidak', 'is not a name'],
  ])('reports the row %s', async (line, cause) => {
    expect(await describePreview('holidays', ['Tanggal;Libur', line])).toEqual([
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
    const workbookXml = strFromU8(entries['xl/workbook.xml']!).replace(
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
    expect(await describePreview('regions', lines)).toEqual([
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
    expect(await describePreview('regions', lines)).toEqual(['Desa Baru: Lembah']);
  });

  test.each([
    ['a staff list', ['Kode Desa;Nama;Jabatan', '3390012001;Agus;Kepala Desa'], 'lists people'],
    ['a table of counts', ['Kecamatan;Desa', 'Lembah;19'], 'is not a name'],
  ])('is not read from %s', async (_content, lines, cause) => {
    expect(await describePreview('regions', lines)).toEqual([expect.stringContaining(cause)]);
  });
});

describe('an office list', () => {
  test('takes the hemisphere from the column’s title', async () => {
    const lines = ['Desa;Lintang (LS);Bujur (BT)', 'Karang Anyar;5,1203;112,4156'];
    expect(await describePreview('offices', lines)).toEqual([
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
