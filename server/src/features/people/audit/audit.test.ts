import { importFile } from '@tapak/dev/testing/imports';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function fetchEntries(admin, query = '') {
  return (await admin.get(`/admin/audit?${query}`).expect(200)).body.items;
}

/** A Secretary's edit just before midnight on 1 February, and a deactivation just after. */
async function createAuditedRegency() {
  const regency = await createTestRegency(server);
  server.setTime('2027-02-01 23:59');
  await regency.secretary.patch(`/people/${regency.official.id}`, { phone: '0812 3456 7890' });
  server.setTime('2027-02-02 00:00');
  await regency.admin.post(`/admin/users/${regency.head.id}/deactivate`);
  return regency;
}

test('an entry says who changed what and when, with before and after', async () => {
  const { admin, secretary, official } = await createAuditedRegency();

  expect(await fetchEntries(admin, `entityId=${official.id}`)).toMatchObject([
    {
      actorName: secretary.fullName,
      entityName: official.fullName,
      at: '2027-02-01T16:59:00.000Z',
      before: { phone: null },
      after: { phone: '0812 3456 7890' },
    },
  ]);
});

test.each([
  ['', ['deactivate', 'update']],
  ['entityType=personnel_record', ['update']],
  ['action=deactivate', ['deactivate']],
  ['endDate=2027-02-01', ['update']],
  ['startDate=2027-02-02', ['deactivate']],
])('the filter "%s" gives %j', async (query, expectedActions) => {
  const { admin } = await createAuditedRegency();

  expect((await fetchEntries(admin, query)).map((entry) => entry.action)).toEqual(expectedActions);
});

test("a search matches the actor's name", async () => {
  const { admin, secretary } = await createAuditedRegency();

  expect(await fetchEntries(admin, `search=${secretary.fullName}`)).toMatchObject([
    { action: 'update' },
  ]);
});

test('the cursor continues with older entries', async () => {
  const { admin } = await createAuditedRegency();
  const { next } = (await admin.get('/admin/audit?limit=1')).body;

  expect(await fetchEntries(admin, `cursor=${next}`)).toMatchObject([{ action: 'update' }]);
});

test('a transfer names both villages', async () => {
  const { admin, official, subdistrictId } = await createTestRegency(server);
  const { villageId } = await createTestVillage(server, subdistrictId, { name: 'Mekarsari' });
  await admin.patch(`/admin/users/${official.id}`, { villageId });

  const [{ before, after, names }] = await fetchEntries(admin, 'action=transfer');

  expect([names[before.villageId], names[after.villageId]]).toEqual([
    'Sukamaju (Tanjung)',
    'Mekarsari (Tanjung)',
  ]);
});

test('a search finds the import that added a person', async () => {
  const { admin, villageId } = await createTestRegency(server);
  await importFile(admin, 'staff', ['nama,jabatan', 'Rina Lestari,Staf Desa'], { villageId });

  expect(await fetchEntries(admin, 'search=lestari')).toMatchObject([{ action: 'import' }]);
});

test("another regency's entries are not listed", async () => {
  await createAuditedRegency();
  const { admin } = await createTestRegency(server);

  expect(await fetchEntries(admin)).toEqual([]);
});
