import {
  createImportedRegency,
  importFile,
  readSlipPages,
  type ImportedRegency,
} from '@tapak/dev/testing/imports';
import { createApiClient, createTestUser } from '@tapak/dev/testing/test-user';
import { PassThrough } from 'node:stream';
import { prepareSlipOrder, printSlips } from './service';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const STAFF_LINES = [
  'Kode;Nama;Jabatan',
  '33.90.01.2001;Agus;Staf',
  '33.90.01.2001;Budi;Kepala Desa',
  '33.90.01.2002;Citra;Staf',
  '33.90.02.2001;Dedi;Staf',
];

let villageId: string;
const server = await startTestServer();
let regency: ImportedRegency;

afterAll(() => server.stop());
beforeEach(async () => {
  regency = await createImportedRegency(server);
  villageId = regency.getRegionId('33.90.01.2002');
  await importFile(regency.admin, 'staff', STAFF_LINES);
});

const requestSlips = (body: object) => regency.admin.post('/admin/slips', body);
const signIn = (credentials?: object) => createApiClient(server).post('/auth/login', credentials);

async function downloadSlips(regionId: string, userIds?: string[]) {
  return readSlipPages(
    (await requestSlips({ regionId, userIds }).responseType('blob').expect(200)).body,
  );
}

describe('sign-in slips', () => {
  test('gives each village of the sub-district a page, with the Head first', async () => {
    const pages = await downloadSlips(regency.getRegionId('33.90.01'));
    const idPrefixes = pages.map((slips) =>
      slips.map(({ employeeId }) => employeeId.replace(/\d/g, '')),
    );
    expect(idPrefixes).toEqual([['citra'], ['budi', 'agus']]);
  });

  test('prints a temporary password that signs in', async () => {
    const [slip] = (await downloadSlips(villageId)).flat();
    expect((await signIn(slip)).body.user).toMatchObject({
      fullName: 'Citra',
      mustChangePassword: true,
    });
  });

  test('is never cached', async () => {
    expect((await requestSlips({ regionId: villageId })).headers['cache-control']).toContain(
      'no-store',
    );
  });

  test('skips a person who holds a valid slip', async () => {
    await downloadSlips(villageId);
    expect((await requestSlips({ regionId: villageId })).body.error.code).toBe('no_slips_due');
  });

  test('prints again once a slip has expired', async () => {
    await downloadSlips(villageId);
    server.setTime('2027-02-14 12:00');
    expect((await downloadSlips(villageId)).flat()).toHaveLength(1);
  });

  test('skips a person who has signed in', async () => {
    await createTestUser(server, 'official', villageId);
    expect((await downloadSlips(villageId)).flat()).toHaveLength(1);
  });

  test('ends the sessions of a person who is named', async () => {
    const official = await createTestUser(server, 'official', villageId);
    await downloadSlips(villageId, [official.id]);
    expect((await official.get('/me')).status).toBe(401);
  });

  test('changes no account if the download is interrupted', async () => {
    const { body: actor } = await regency.admin.get('/me');
    const order = await prepareSlipOrder(server.context, actor, {
      regionId: villageId,
      userIds: [],
    });
    await printSlips(server.context, actor, order, new PassThrough().destroy());
    const { body } = await regency.admin.get(`/admin/slips?regionId=${villageId}`);
    expect(body.items).toMatchObject([{ fullName: 'Citra', state: 'needs_slip' }]);
  });

  test('lists no password hash', async () => {
    await downloadSlips(villageId);
    expect(
      (await regency.admin.get(`/admin/slips?regionId=${villageId}`).expect(200)).text,
    ).not.toContain('argon2');
  });

  test('does not find a named person outside the region', async () => {
    expect((await requestSlips({ regionId: villageId, userIds: [regency.admin.id] })).status).toBe(
      404,
    );
  });

  test('does not find a village of another regency', async () => {
    const other = await createImportedRegency(server);
    expect((await other.admin.post('/admin/slips', { regionId: villageId })).status).toBe(404);
  });

  test('refuses a whole regency', async () => {
    expect((await requestSlips({ regionId: regency.regencyId })).status).toBe(400);
  });
});
