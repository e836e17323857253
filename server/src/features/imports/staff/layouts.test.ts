import {
  createImportedRegency,
  importFile,
  type ImportContent,
  type ImportedRegency,
} from '@tapak/dev/testing/imports';
import writeExcelFile from 'write-excel-file/node';
import { listStoredPeople } from './queries';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let regency: ImportedRegency;

afterAll(() => server.stop());
beforeEach(async () => {
  regency = await createImportedRegency(server);
});

const REGISTER_LINES = [
  'A.4 BUKU APARAT PEMERINTAH DESA;;;;',
  ';;;;',
  'NOMOR URUT;NAMA;TEMPAT DAN TANGGAL LAHIR;JABATAN;NOMOR DAN TANGGAL KEPUTUSAN PEMBERHENTIAN',
  '1;2;3;4;5',
  '1;Agus;TEGAL, 3 Januari 1968;Kepala Desa;, -',
  '2;Budi;TEGAL, 04-02-1958;Kepala Desa;141/98/2019, 02-12-2019',
  ';Mengetahui;;Sukamaju, 7 Januari 2027;',
  ';Kepala Desa;;Sekretaris Desa;',
  ';Agus;;Citra;',
];
const TWO_VILLAGES = ['Agus: Staf · Sukamaju, Lembah', 'Budi: Staf · Karang Anyar, Tanjung'];

function importStaff(content: ImportContent, villageCode?: string) {
  return importFile(
    regency.admin,
    'staff',
    content,
    villageCode ? { villageId: regency.getRegionId(villageCode) } : {},
  );
}

async function describeImport(content: ImportContent) {
  const { entries, problems } = await importStaff(content);
  return [
    ...problems.map(({ message }) => message),
    ...entries.map(({ title, subtitle }) => `${title}: ${subtitle}`),
  ];
}

describe('the A.4 register', () => {
  test('makes no account of column numbers, signatures or a dismissed Head', async () => {
    expect(await importStaff(REGISTER_LINES, '33.90.01.2001')).toMatchObject({
      created: 1,
      skipped: 1,
      problems: [],
    });
  });

  test('splits the place and date of birth', async () => {
    await importStaff(REGISTER_LINES, '33.90.01.2001');
    expect(
      await listStoredPeople(server.db, regency.regencyId, server.context.clock.now()),
    ).toContainEqual(
      expect.objectContaining({ name: 'Agus', birthPlace: 'TEGAL', birthDate: '1968-01-03' }),
    );
  });

  test('names the rows that it did not read', async () => {
    const { notices } = await importStaff(REGISTER_LINES, '33.90.01.2001');
    expect(notices).toEqual([expect.stringContaining('7, 8, 9')]);
  });

  test('reports a row that can be a person or a signature', async () => {
    const lines = ['Nama;Jabatan', 'Agus;Staf', 'Mengetahui;', 'Budi;Citra'];
    const { problems } = await importStaff(lines, '33.90.01.2001');
    expect(problems).toMatchObject([{ row: 4, message: expect.stringContaining('signature') }]);
  });

  test('asks once for the village', async () => {
    expect(await importStaff(REGISTER_LINES)).toMatchObject({
      needsVillage: true,
      problemCount: 1,
    });
  });
});

describe('the village of a staff list', () => {
  test('comes from the title of an HTML export', async () => {
    const html = `<html><h3>BUKU PEMERINTAH DESA</h3>
      <table><tr><td colspan="2">Desa</td><td> : Sukamaju</td><tr><td>Kecamatan</td><td> : Lembah</td></table>
      <table><thead><tr><th>NO</th><th>NAMA</th><th>JABATAN</th></tr><tr><th>1</th><th>2</th><th>3</th></thead>
      <tbody><tr><td>1</td><td>Ma&#39;ruf</td><td>Staf</td></tr></tbody></table></html>`;
    expect(await describeImport([html])).toEqual(["Ma'ruf: Staf · Sukamaju, Lembah"]);
  });

  test('comes from each sheet’s title or name', async () => {
    const workbook = await writeExcelFile([
      {
        sheet: 'A',
        data: [
          ['PERANGKAT DESA SUKAMAJU KEC. LEMBAH TAHUN 2027'],
          ['Nama', 'Jabatan'],
          ['Agus', 'Staf'],
        ],
      },
      {
        sheet: 'Karanganyar',
        data: [
          ['POSITION', 'full_name'],
          ['Staf', 'Budi'],
        ],
      },
    ]).toBuffer();
    expect(await describeImport(workbook)).toEqual(TWO_VILLAGES);
  });

  test('comes from heading rows between the people', async () => {
    const lines = [
      'No;Nama;Jabatan',
      ';KECAMATAN LEMBAH;',
      'I;Desa Sukamaju;',
      '1;Agus;Staf',
      ';KECAMATAN TANJUNG;',
      'I;Desa Karang Anyar;',
      '1;Budi;Staf',
    ];
    expect(await describeImport(lines)).toEqual(TWO_VILLAGES);
  });

  test('comes from a cell that is merged over several rows', async () => {
    const workbook = await writeExcelFile([
      ['Desa', 'Nama', 'Jabatan'],
      [{ value: 'Karang Anyar', rowSpan: 2 }, 'Agus', 'Staf'],
      [null, 'Budi', 'Staf'],
    ]).toBuffer();
    expect(await describeImport(workbook)).toContain('Budi: Staf · Karang Anyar, Tanjung');
  });

  test('is not guessed for a cell that is only empty', async () => {
    expect(
      await describeImport(['Desa;Nama;Jabatan', 'Karang Anyar;Agus;Staf', ';Budi;Staf']),
    ).toEqual(['Village is empty.']);
  });

  test('is a problem where the title contradicts the chosen village', async () => {
    const { problems } = await importStaff(
      ['Desa Karang Anyar;', 'Nama;Jabatan', 'Agus;Staf'],
      '33.90.02.2001',
    );
    expect(problems).toMatchObject([
      { row: 1, message: expect.stringContaining('you chose Sukamaju') },
    ]);
  });
});

describe('a workbook', () => {
  test('reads a header of two rows', async () => {
    const workbook = await writeExcelFile([
      [
        { value: 'Nama', rowSpan: 2 },
        { value: 'Jabatan', rowSpan: 2 },
        { value: 'SK Pemberhentian', columnSpan: 2 },
        null,
      ],
      [null, null, 'Nomor', 'Tanggal'],
      ['Agus', 'Staf', null, null],
      ['Budi', 'Staf', null, { value: new Date('2019-12-02'), format: 'dd/mm/yyyy' }],
    ]).toBuffer();
    expect(await importStaff(workbook, '33.90.01.2001')).toMatchObject({
      created: 1,
      skipped: 1,
      problems: [],
    });
  });

  test('reports a NIK that is held as a number', async () => {
    const workbook = await writeExcelFile([
      ['Nama', 'Jabatan', 'NIK'],
      ['Agus', 'Staf', 3390010101800010],
    ]).toBuffer();
    const { problems } = await importStaff(workbook, '33.90.01.2001');
    expect(problems).toMatchObject([
      { row: 2, message: expect.stringMatching(/^NIK .* saved as a number/) },
    ]);
  });
});
