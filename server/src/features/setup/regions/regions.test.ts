import { fetchFieldIssues } from '@tapak/dev/testing/field-issues';
import { createImportedRegency } from '@tapak/dev/testing/imports';
import { createEmptyRegency, createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

test('a sub-district belongs to the regency by default, and its code gets dots', async () => {
  const { admin, regencyId } = await createEmptyRegency(server, '35.24');

  const response = await admin.post('/admin/regions', {
    type: 'subdistrict',
    name: ' Modo ',
    code: '352403',
  });

  expect(response.body).toMatchObject({ name: 'Modo', code: '35.24.03', parentId: regencyId });
});

test.each([
  ['3524030', 'invalid_region_code'],
  ['35.24.03.2001', 'invalid_region_code'],
  ['32.05.01', 'region_code_outside_parent'],
  ['352401', 'region_code_taken'],
])('the sub-district code %s is refused as %s', async (code, expectedIssue) => {
  const { admin } = await createEmptyRegency(server, '35.24');
  await admin.post('/admin/regions', { type: 'subdistrict', name: 'Sukorame', code: '35.24.01' });

  const request = admin.post('/admin/regions', { type: 'subdistrict', name: 'Modo', code });

  expect(await fetchFieldIssues(request)).toEqual({ code: expectedIssue });
});

test.each([
  ['33.90.01', '33.90.07', ['33.90.02.2001', '33.90.07.2001', '33.90.07.2002']],
  ['33.90', '34.05', ['34.05.01.2001', '34.05.01.2002', '34.05.02.2001']],
])('changing %s to %s changes the codes of its villages', async (oldCode, code, expectedCodes) => {
  const { admin, getRegionId } = await createImportedRegency(server);

  await admin.patch(`/admin/regions/${getRegionId(oldCode)}`, { code }).expect(200);

  const { body } = await admin.get('/admin/regions?type=village');
  expect(body.items.map((village) => village.code).sort()).toEqual(expectedCodes);
});

test("the audit trail keeps a village's code from before its sub-district's changed", async () => {
  const { admin, getRegionId } = await createImportedRegency(server);

  await admin.patch(`/admin/regions/${getRegionId('33.90.02')}`, { code: '33.90.07' }).expect(200);

  expect((await admin.get('/admin/audit')).body.items[0]).toMatchObject({
    before: { records: [{ code: '33.90.02.2001' }] },
    after: { records: [{ code: '33.90.07.2001' }] },
  });
});

test("a sub-district's first code must agree with the codes of its villages", async () => {
  const { admin, subdistrictId, villageId } = await createTestRegency(server);
  await admin.patch(`/admin/regions/${villageId}`, { code: '35.24.01.2001' }).expect(200);

  const request = admin.patch(`/admin/regions/${subdistrictId}`, { code: '35.24.02' });

  expect(await fetchFieldIssues(request)).toEqual({ code: 'region_code_not_prefix' });
});

test('a village cannot be placed directly under the regency', async () => {
  const { admin, regencyId } = await createEmptyRegency(server);

  const request = admin.post('/admin/regions', {
    type: 'village',
    name: 'Sembung',
    parentId: regencyId,
  });

  expect(await fetchFieldIssues(request)).toEqual({ parentId: 'invalid_parent_region' });
});

test('a village can move to another sub-district before any day has counted', async () => {
  const { admin, official, villageId } = await createTestRegency(server);
  const subdistrict = await admin.post('/admin/regions', { type: 'subdistrict', name: 'Modo' });

  await admin.patch(`/admin/regions/${villageId}`, { parentId: subdistrict.body.id }).expect(200);

  expect((await official.get('/me')).body.subdistrictName).toBe('Modo');
});

test('a village with counted days stays in its sub-district', async () => {
  const { admin, villageId } = await createTestRegency(server);
  const subdistrict = await admin.post('/admin/regions', { type: 'subdistrict', name: 'Modo' });
  await server.advanceTo('2027-02-02 09:00');

  const request = admin.patch(`/admin/regions/${villageId}`, { parentId: subdistrict.body.id });

  expect(await fetchFieldIssues(request)).toEqual({ parentId: 'attendance_already_counted' });
});

test("a signer's NIP is accepted in its printed groups", async () => {
  const { admin, regencyId } = await createEmptyRegency(server);

  const response = await admin.patch(`/admin/regions/${regencyId}`, {
    signerNip: '19750101 200003 1 004',
  });

  expect(response.body.signerNip).toBe('197501012000031004');
});

test('paging returns each of several villages with one name exactly once', async () => {
  const { admin, subdistrictId } = await createTestRegency(server);
  for (let index = 0; index < 5; index += 1) {
    await admin.post('/admin/regions', {
      type: 'village',
      name: 'Mekarsari',
      parentId: subdistrictId,
    });
  }

  const path = '/admin/regions?search=mekar&limit=3';
  const firstPage = (await admin.get(path)).body;
  const lastPage = (await admin.get(`${path}&cursor=${firstPage.next}`)).body;

  const ids = [...firstPage.items, ...lastPage.items].map((village) => village.id);
  expect([ids.length, new Set(ids).size, lastPage.next]).toEqual([5, 5, null]);
});

test.each(['sukamaju', 'Desa Sukamaju, Tanjung', '35.24.01.2001', '3524012001'])(
  'the search %j finds the village',
  async (search) => {
    const { admin, villageId } = await createTestRegency(server);
    await admin.patch(`/admin/regions/${villageId}`, { code: '3524012001' });

    const response = await admin.get('/admin/regions').query({ search });

    expect(response.body.items.map((region) => region.id)).toEqual([villageId]);
  },
);
