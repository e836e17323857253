import {
  createImportedRegency,
  importFile,
  type ImportedRegency,
} from '@tapak/dev/testing/imports';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let regency: ImportedRegency;

afterAll(() => server.stop());
beforeEach(async () => {
  regency = await createImportedRegency(server);
});

const importOffices = (lines: string[]) => importFile(regency.admin, 'offices', lines);
const listOffices = async () => (await regency.admin.get('/admin/offices')).body.items;

describe('importing offices', () => {
  test('creates an office with the default radius and no start date', async () => {
    await importOffices(['kode,nama,lat,lng', '33.90.01.2001,Sukamaju,-7.1203,112.4156']);
    expect(await listOffices()).toMatchObject([
      { lat: -7.1203, lng: 112.4156, radiusM: 100, startsOn: null },
    ]);
  });

  test.each([
    ['decimal commas', ['Bujur;Lintang;Desa;Kecamatan', '112,5;-7,25;SUKAMAJU;Kec. Lembah']],
    ['one coordinate column', ['Kode Desa;Koordinat', '3390022001;-7.25, 112.5']],
    [
      'a Google Maps link',
      ['Kode;Koordinat', '3390022001;https://www.google.com/maps?q=-7.25,112.5'],
    ],
    ['degrees and minutes', ['kode;lat;lng', "33.90.02.2001;7°15' LS;112°30' BT"]],
    ['no header', ['3390022001,339002,SUKAMAJU,-7.2500,112.5000,62276']],
  ])('reads %s', async (_case, lines) => {
    await importOffices(lines);
    expect(await listOffices()).toMatchObject([
      { subdistrictName: 'Lembah', lat: -7.25, lng: 112.5 },
    ]);
  });

  test('keeps the radius and the start date when it moves a pin', async () => {
    const office = {
      villageId: regency.getRegionId('33.90.01.2001'),
      radiusM: 60,
      startsOn: '2027-02-01',
    };
    await regency.admin.post('/admin/offices', { ...office, lat: -7.25, lng: 112.5 });
    await importOffices(['kode,lat,lng,radius', '33.90.01.2001,-7.251,112.5,']);
    expect(await listOffices()).toMatchObject([{ ...office, lat: -7.251 }]);
  });

  test('does not count a rounded coordinate as a change', async () => {
    await importOffices(['kode,lat,lng', '33.90.01.2001,-7.1234567891,112.1234567891']);
    expect(
      await importOffices(['kode,lat,lng', '33.90.01.2001,-7.123457,112.123457']),
    ).toMatchObject({ updated: 0, unchanged: 1 });
  });

  test('reports a latitude that has lost its minus sign', async () => {
    const { problems } = await importOffices([
      'kode,lat,lng',
      '33.90.01.2001,-3.51,104.1',
      '33.90.01.2002,3.52,104.2',
      '33.90.02.2001,-3.53,104.1',
    ]);
    expect(problems).toMatchObject([{ row: 3, message: expect.stringContaining('minus') }]);
  });

  test.each([
    ['swapped coordinates', '33.90.01.2001,,112.5,-7.25,', 'swapped'],
    ['thousands separators', '33.90.01.2001,,-7.250.001,112.5,', 'not a coordinate'],
    ['a radius past the limit', '33.90.01.2001,,-7.25,112.5,501', '500'],
    ['a name that two villages share', ',Sukamaju,-7.25,112.5,', 'Tanjung, Lembah'],
    [
      'a code beside another village’s name',
      '33.90.01.2001,Karang Anyar,-7.25,112.5,',
      'belongs to Sukamaju',
    ],
  ])('reports %s', async (_case, line, expectedText) => {
    const { problems } = await importOffices(['kode,desa,lat,lng,radius', line]);
    expect(problems).toMatchObject([{ row: 2, message: expect.stringContaining(expectedText) }]);
  });
});
