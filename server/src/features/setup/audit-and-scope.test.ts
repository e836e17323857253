import { STANDARD_RATES, STANDARD_SCHEDULE } from '@tapak/dev/sample/builders';
import { createEmptyRegency, createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const DATES = { startDate: '2027-02-08', endDate: '2027-02-09' };

/** For each collection, a valid body for a village and a valid change. */
const COLLECTIONS = [
  ['regions', (parentId) => ({ type: 'village', name: 'Sembung', parentId }), { name: 'Banggle' }],
  ['offices', (villageId) => ({ villageId, lat: -7, lng: 112 }), { radiusM: 50 }],
  [
    'schedules',
    (villageId) => ({ villageId, name: 'Piket', ...STANDARD_SCHEDULE }),
    { graceMin: 0 },
  ],
  [
    'special-hours',
    (regionId) => ({ regionId, name: 'Ramadan', ...DATES, ...STANDARD_SCHEDULE }),
    { withdrawn: true },
  ],
  [
    'holidays',
    (regionId) => ({ regionId, name: 'Pilkades', date: '2027-02-08' }),
    { withdrawn: true },
  ],
  ['deduction-rules', (regionId) => ({ regionId, ...STANDARD_RATES }), { maxPctPerMonth: 5 }],
  [
    'dispensations',
    (regionId) => ({ regionId, ...DATES, part: 'day', reason: 'Banjir' }),
    { withdrawn: true },
  ],
] as const;

async function createSetting(collection, createBody) {
  const { admin, regencyId, subdistrictId } = await createTestRegency(server);
  const village = await admin.post('/admin/regions', {
    type: 'village',
    name: 'Mragel',
    parentId: subdistrictId,
  });
  const body = createBody(collection === 'regions' ? subdistrictId : village.body.id);
  const record = await admin.post(`/admin/${collection}`, body).expect(200);
  return {
    admin,
    regencyId,
    body,
    id: record.body.id,
    path: `/admin/${collection}/${record.body.id}`,
  };
}

function fetchAuditEntries(entityId) {
  return server.db.query<{ before: object | null; after: object }>(
    'SELECT actor_id, before, after FROM audit_entries WHERE entity_id = $1 ORDER BY sequence',
    [entityId],
  );
}

test.each(COLLECTIONS)(
  'each write to %s is audited with its actor, before and after',
  async (collection, createBody, change) => {
    const { admin, id, path } = await createSetting(collection, createBody);

    await admin.patch(path, change).expect(200);

    const [creation, update] = await fetchAuditEntries(id);
    expect(creation).toMatchObject({ actorId: admin.id, before: null });
    expect(update).toMatchObject({ actorId: admin.id, before: creation.after });
    expect(update.after).not.toEqual(update.before);
  },
);

test('a save that changes nothing is not audited', async () => {
  const { admin, villageId } = await createTestRegency(server);

  await admin.patch(`/admin/regions/${villageId}`, { name: 'Sukamaju' }).expect(200);

  expect(await fetchAuditEntries(villageId)).toEqual([]);
});

test.each(COLLECTIONS)(
  "another regency's %s do not exist for an Administrator",
  async (collection, createBody, change) => {
    const { body, id, path } = await createSetting(collection, createBody);
    const { admin: otherAdmin } = await createEmptyRegency(server);

    await otherAdmin.post(`/admin/${collection}`, body).expect(404);
    await otherAdmin.patch(path, change).expect(404);
    const list = await otherAdmin.get(`/admin/${collection}`).expect(200);
    expect(list.body.items.map((item) => item.id)).not.toContain(id);
  },
);

test.each(COLLECTIONS)(
  'a changed or withdrawn record stays in the list of %s',
  async (collection, createBody, change) => {
    const { admin, id, path } = await createSetting(collection, createBody);

    await admin.patch(path, change).expect(200);

    const list = await admin.get(`/admin/${collection}`);
    expect(list.body.items.map((item) => item.id)).toContain(id);
  },
);

test("a schedule cannot be applied to another regency's villages", async () => {
  const { villageId } = await createTestRegency(server);
  const { admin, regencyId } = await createTestRegency(server);

  const response = await admin.post('/admin/schedules/apply', {
    ...STANDARD_SCHEDULE,
    name: 'Pagi',
    regionIds: [regencyId, villageId],
  });

  expect(response.status).toBe(404);
});

test("a schedule applied to many villages is audited with each village's earlier hours", async () => {
  const { admin, regencyId, villageId } = await createTestRegency(server);

  await admin.post('/admin/schedules/apply', {
    ...STANDARD_SCHEDULE,
    name: 'Pagi',
    startTime: '07:30',
    regionIds: [regencyId],
  });

  const entries = await server.db.query(
    'SELECT before, after FROM audit_entries WHERE regency_id = $1',
    [regencyId],
  );
  expect(entries).toMatchObject([
    {
      before: { records: [{ villageId, startTime: '08:00' }] },
      after: { effectiveFrom: '2027-02-01', records: [{ villageId, startTime: '07:30' }] },
    },
  ]);
});
