import {
  createImportedRegency,
  importFile,
  type ImportedRegency,
} from '@tapak/dev/testing/imports';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
let regency: ImportedRegency;

afterAll(() => server.stop());
beforeEach(async () => {
  regency = await createImportedRegency(server);
});

const OFFICE_LINES = ['kode,lat,lng', '33.90.01.2001,-7.25,112.5', '33.90.02.2001,-7.35,112.5'];
const STAFF_LINES = [
  'Kode;Nama;Jabatan',
  '33.90.01.2001;Agus;Kepala Desa',
  '33.90.01.2001;Budi;Staf',
];

const startOffices = (body: object) => regency.admin.post('/admin/offices/start', body);

describe('readiness', () => {
  test('counts what the imports leave to do', async () => {
    await importFile(regency.admin, 'offices', OFFICE_LINES);
    await importFile(regency.admin, 'staff', STAFF_LINES);
    const { body } = await regency.admin.get('/admin/readiness');
    expect(body.gapCounts).toEqual({
      pin: 1,
      schedule: 3,
      start_date: 3,
      head: 2,
      secretary: 3,
      monitor: 2,
      staff_schedule: 2,
      sign_in: 2,
    });
  });

  test('finds no gap in a regency that is set up', async () => {
    const { admin } = await createTestRegency(server);
    const { body } = await admin.get('/admin/readiness');
    expect(body.readyVillageCount).toBe(1);
    expect(new Set(Object.values(body.gapCounts))).toEqual(new Set([0]));
  });

  test('lists a village whose Head was deactivated', async () => {
    const { admin, head, villageId } = await createTestRegency(server);
    await admin.post(`/admin/users/${head.id}/deactivate`, {});
    expect((await admin.get('/admin/readiness/head')).body.items).toMatchObject([
      { id: villageId },
    ]);
  });

  test('counts the holidays of this year and the next', async () => {
    await importFile(regency.admin, 'holidays', ['tanggal,nama', '2027-08-17,Proklamasi']);
    const { body } = await regency.admin.get('/admin/readiness');
    expect(body.holidayYears).toEqual([
      { year: 2027, holidayCount: 1 },
      { year: 2028, holidayCount: 0 },
    ]);
  });

  test('continues a list of gaps from its cursor', async () => {
    const { body: firstPage } = await regency.admin.get('/admin/readiness/pin?limit=2');
    const { body: secondPage } = await regency.admin.get(
      `/admin/readiness/pin?cursor=${firstPage.next}`,
    );
    expect(secondPage).toMatchObject({
      items: [{ name: 'Sukamaju', subdistrictName: 'Tanjung' }],
      next: null,
    });
  });
});

describe('starting offices', () => {
  beforeEach(() => importFile(regency.admin, 'offices', OFFICE_LINES));

  test('sets the date only where there is none', async () => {
    await startOffices({ regionId: regency.getRegionId('33.90.01'), startsOn: '2027-02-01' });
    await startOffices({ startsOn: '2027-03-01' });
    const { body } = await regency.admin.get('/admin/offices');
    expect(body.items).toEqual(
      expect.arrayContaining([
        expect.objectContaining({ subdistrictName: 'Tanjung', startsOn: '2027-02-01' }),
        expect.objectContaining({ subdistrictName: 'Lembah', startsOn: '2027-03-01' }),
      ]),
    );
  });

  test('refuses a date in the past', async () => {
    expect((await startOffices({ startsOn: '2027-01-30' })).status).toBe(400);
  });
});
