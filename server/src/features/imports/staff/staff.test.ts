import {
  createImportedRegency,
  importFile,
  type ImportedRegency,
} from '@tapak/dev/testing/imports';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';
import { listStoredPeople } from './queries';

const server = await startTestServer();
let regency: ImportedRegency;

afterAll(() => server.stop());
beforeEach(async () => {
  regency = await createImportedRegency(server);
});

const HEADER = 'Kode Desa;Nama;Jabatan;No HP;NIK;ID Pegawai';

/** Each line is a row of `HEADER` after the village's code. */
function importStaff(lines: string[], villageCode = '33.90.01.2001') {
  return importFile(regency.admin, 'staff', [
    HEADER,
    ...lines.map((line) => `${villageCode};${line}`),
  ]);
}

async function listStaff() {
  const people = await listStoredPeople(server.db, regency.regencyId, server.context.clock.now());
  return people
    .filter((person) => person.role !== 'admin')
    .sort((first, second) =>
      `${first.name} ${first.position}`.localeCompare(`${second.name} ${second.position}`),
    );
}

describe('new staff', () => {
  test('takes Head and Secretary from the position, and makes no Administrator', async () => {
    await importStaff(['Agus;Pj. Kepala Desa', 'Budi;Sekdes', 'Citra;Admin', 'Dedi;Kepala Dusun']);
    expect((await listStaff()).map((person) => person.role)).toEqual([
      'head',
      'secretary',
      'official',
      'official',
    ]);
  });

  test('generates a missing employee ID', async () => {
    await importStaff(['Hj. Siti Aminah;Staf']);
    expect(await listStaff()).toMatchObject([{ employeeId: expect.stringMatching(/^siti\d{4}$/) }]);
  });

  test('restores the leading zero of a phone number', async () => {
    await importStaff(['Agus;Staf;81234567890']);
    expect(await listStaff()).toMatchObject([{ phone: '081234567890' }]);
  });

  test('stores nothing if one row has a problem', async () => {
    const result = await importStaff(['Agus;Staf', 'Budi;']);
    expect(result).toMatchObject({ committed: false, created: 0, problems: [{ row: 3 }] });
    expect(await listStaff()).toEqual([]);
  });

  test('creates each person once when two imports run at the same time', async () => {
    await Promise.all([importStaff(['Agus;Staf']), importStaff(['Agus;Staf'])]);
    expect(await listStaff()).toHaveLength(1);
  });

  test('reports an employee ID of another regency', async () => {
    const other = await createImportedRegency(server);
    const { problems } = await importStaff([`Agus;Staf;;;${other.admin.employeeId.toUpperCase()}`]);
    expect(problems).toMatchObject([
      { row: 2, message: expect.stringContaining('another person') },
    ]);
  });

  test.each([
    ['a second Head', ['Agus;Kepala Desa', 'Budi;Kades'], 'Agus holds'],
    ['a NIK with an exponent', ['Agus;Staf', 'Budi;Staf;;3,39001E+15'], 'saved as a number'],
    ['a NIK with a zeroed end', ['Agus;Staf', 'Budi;Staf;;3390010101800000'], 'saved as a number'],
    [
      'one NIK for two people',
      ['Agus;Staf;;3390010101800001', 'Budi;Staf;;3390010101800001'],
      'row 2',
    ],
    ['namesakes that nothing tells apart', ['Agus;Staf', 'Agus;Staf'], 'nothing tells'],
  ])('reports %s', async (_case, lines, expectedText) => {
    const { problems } = await importStaff(lines);
    expect(problems).toMatchObject([{ row: 3, message: expect.stringContaining(expectedText) }]);
  });
});

describe('a date of birth with no number above 12', () => {
  function importBirthDate(birthDate, { nik = '', nip = '' }) {
    return importFile(regency.admin, 'staff', [
      'Kode Desa;Nama;Jabatan;Tanggal Lahir;NIK;NIP',
      `33.90.01.2001;Dwi;Staf;${birthDate};${nik};${nip}`,
    ]);
  }

  test.each([
    ['nothing', '05/02/1980', {}],
    ['a NIK that agrees', '05/02/1980', { nik: '3390010502800001' }],
    ['a NIK with an unrelated date', '05/02/1980', { nik: '3390010107790001' }],
    ['a transposed NIK, if the month is named', '5 Februari 1980', { nik: '3390010205800001' }],
  ])('is read day first beside %s', async (_case, birthDate, identifiers) => {
    await importBirthDate(birthDate, identifiers);
    expect(await listStaff()).toMatchObject([{ birthDate: '1980-02-05' }]);
  });

  test.each([
    ["a man's NIK", { nik: '3390010502800001' }],
    ["a woman's NIK", { nik: '3390014502800001' }],
    ['a NIP', { nip: '19800205 200906 2 001' }],
  ])('is reported where %s shows that the month is first', async (_case, identifiers) => {
    const { problems } = await importBirthDate('2/5/80', identifiers);
    expect(problems).toMatchObject([{ row: 2, message: expect.stringContaining('month first') }]);
  });
});

describe('staff who have an account', () => {
  test('updates a changed phone number', async () => {
    await importStaff(['Agus;Staf;081111111111']);
    await importStaff(['Agus;Staf;082222222222']);
    expect(await listStaff()).toMatchObject([{ phone: '082222222222' }]);
  });

  test('erases nothing for an empty cell or an omitted title', async () => {
    await importStaff(['H. Agus Salim, S.Sos.;Staf;081111111111']);
    expect(await importStaff(['AGUS SALIM;;'])).toMatchObject({
      created: 0,
      updated: 0,
      unchanged: 1,
    });
  });

  test('corrects the name of the person with the NIK', async () => {
    await importStaff(['Agus Salin;Staf;;3390010101800001']);
    await importStaff(['Agus Salim;Staf;;3390010101800001']);
    expect(await listStaff()).toMatchObject([{ name: 'Agus Salim' }]);
  });

  test('tells namesakes apart when both phone numbers change', async () => {
    await importStaff(['Agus;Kadus I;081111111111', 'Agus;Kadus II;082222222222']);
    await importStaff(['Agus;Kadus II;084444444444', 'Agus;Kadus I;083333333333']);
    expect(await listStaff()).toMatchObject([{ phone: '083333333333' }, { phone: '084444444444' }]);
  });

  test('reports a row that fits either of two namesakes', async () => {
    await importStaff(['Agus;Kadus;081111111111', 'Agus;Kadus;082222222222']);
    const { problems } = await importStaff(['Agus;Kadus;083333333333']);
    expect(problems).toMatchObject([{ message: expect.stringContaining('does not say which') }]);
  });

  test('reports another NIK for the same name and position', async () => {
    await importStaff(['Agus;Staf;;3390010101800001']);
    const { problems } = await importStaff(['Agus;Staf;;3390010101800007']);
    expect(problems).toMatchObject([{ message: expect.stringContaining('another NIK') }]);
  });

  test('does not give an account to a successor who is listed under its NIK', async () => {
    await importStaff(['Agus;Staf;;3390010101800001']);
    const { problems } = await importStaff(['Budi;Staf;;3390010101800001']);
    expect(problems).toMatchObject([{ message: expect.stringContaining('another person') }]);
  });

  test('changes a position within the same role', async () => {
    await importStaff(['Agus;Staf']);
    await importStaff(['Agus;Kaur Keuangan']);
    expect(await listStaff()).toMatchObject([{ position: 'Kaur Keuangan' }]);
  });

  test('changes no role', async () => {
    await importStaff(['Agus;Staf']);
    await importStaff(['Agus;Kepala Desa']);
    expect(await listStaff()).toMatchObject([{ role: 'official', position: 'Staf' }]);
  });

  test('transfers nobody', async () => {
    await importStaff(['Agus;Staf;;3390010101800001']);
    await importStaff(['Agus;Staf;;3390010101800001'], '33.90.02.2001');
    expect(await listStaff()).toMatchObject([{ villageId: regency.getRegionId('33.90.01.2001') }]);
  });

  test('makes no second account for someone who has transferred since the list was made', async () => {
    await importStaff(['Agus;Staf']);
    const [person] = await listStaff();
    await regency.admin
      .patch(`/admin/users/${person?.id}`, { villageId: regency.getRegionId('33.90.02.2001') })
      .expect(200);
    server.setTime('2027-02-03 08:00');
    expect(await importStaff(['Agus;Staf'])).toMatchObject({ created: 0, skipped: 1 });
  });

  test('reactivates nobody', async () => {
    await importStaff(['Agus;Staf']);
    const [person] = await listStaff();
    await regency.admin.post(`/admin/users/${person?.id}/deactivate`, {}).expect(200);
    await importStaff(['Agus;Staf']);
    expect(await listStaff()).toMatchObject([{ active: false }]);
  });

  test('deactivates nobody', async () => {
    await importStaff(['Agus;Staf']);
    await importFile(regency.admin, 'staff', [
      'Kode;Nama;Jabatan;Status',
      '33.90.01.2001;Agus;Staf;Tidak aktif',
    ]);
    expect(await listStaff()).toMatchObject([{ active: true }]);
  });
});
