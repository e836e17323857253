import {
  createImportedRegency,
  describePreview,
  importFile,
  type ImportedRegency,
} from '@tapak/dev/testing/imports';
import { fetchFileBytes } from '@tapak/dev/testing/reports';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { listStoredPeople } from './queries';

const server = await startTestServer();
let regency: ImportedRegency;

afterAll(() => server.stop());
beforeEach(async () => {
  regency = await createImportedRegency(server);
});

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
    expect(await describePreview(regency.admin, 'staff', lines)).toContain(AGUS);
  });

  test('is not the village before a kelurahan’s heading', async () => {
    const lines = [
      'Desa Karang Anyar',
      'No;Nama;Jabatan',
      '1;Agus;Staf',
      'KELURAHAN KOTA;;',
      '1;Budi;Lurah',
    ];
    expect(await describePreview(regency.admin, 'staff', lines)).toEqual([AGUS]);
  });

  test('is a problem where the column contradicts the title', async () => {
    const lines = ['Desa Karang Anyar', 'Nama;Jabatan;Desa;Kecamatan', 'Agus;Staf;Sukamaju;Lembah'];
    expect(await describePreview(regency.admin, 'staff', lines)).toEqual([
      expect.stringContaining('The title says Karang Anyar'),
    ]);
  });

  test('is a problem where the title names two', async () => {
    const lines = ['Desa Karang Anyar', 'Desa Sukamaju', 'Nama;Jabatan', 'Agus;Staf'];
    expect(await describePreview(regency.admin, 'staff', lines)).toEqual([
      expect.stringContaining('two villages'),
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
    expect(
      await describePreview(regency.admin, 'staff', lines, {
        villageId: regency.getRegionId('33.90.01.2002'),
      }),
    ).toEqual([expect.stringContaining('“Sukamju”')]);
  });
});

describe('a staff list', () => {
  test.each([
    ['Tgl. Lahir', '03/01/68', { birthDate: '1968-01-03' }],
    ['TTL', 'Tegal, 3-Jan-01', { birthPlace: 'Tegal', birthDate: '2001-01-03' }],
    ['TTL', 'Pasar Minggu, 03-01-1968', { birthPlace: 'Pasar Minggu' }],
    ['Jabatan', 'Kadus RW 02', { active: true }],
    ['Jabatan', 'Staf Administrasi BPD', { active: true }],
    ['Jabatan', 'Sekretaris', { role: 'secretary' }],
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
    ['Jabatan', 'Wakil Ketua BPD'],
    ['Jabatan', 'Anggota Badan Permusyawaratan Desa'],
    ['Jabatan', 'KETUA RT.01/RW.02'],
    ['Jabatan', 'RW03'],
    ['Jabatan', 'Ketua TP-PKK'],
    ['Nama', '-'],
    ['Nama', 'Jabatan kosong'],
  ])('creates no account for %s “%s”', async (title, cell) => {
    expect(await importPerson(title, cell)).toBeUndefined();
  });

  test('does not make the Sekretaris under a council’s Ketua the Village Secretary', async () => {
    const lines = [
      'Desa Karang Anyar',
      'Nama;Jabatan',
      'Agus;Ketua',
      'Budi;Sekretaris',
      'Citra;Anggota',
    ];
    expect(await importFile(regency.admin, 'staff', lines)).toMatchObject({
      created: 0,
      skipped: 3,
    });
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
    const register = await fetchFileBytes(regency.admin, body.url);
    expect(await importFile(regency.admin, 'staff', register)).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 2,
      problems: [],
    });
  });
});
