import { personSchema } from '@tapak/core/api/people';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';

const NIK = '3599014509850001';

const server = await startTestServer();
afterAll(() => server.stop());

describe('reading a record', () => {
  test.each([
    ['official', NIK],
    ['secretary', NIK],
    ['head', NIK],
    ['admin', NIK],
    ['monitor', undefined],
  ])("the %s reads the Official's NIK as %s", async (role, expectedNik) => {
    const regency = await createTestRegency(server);
    const path = `/people/${regency.official.id}`;
    await regency.admin.patch(path, { nik: NIK, education: 'S1' });

    const { personnel } = personSchema.parse((await regency[role].get(path)).body);

    expect([personnel.nik, personnel.education]).toEqual([expectedNik, 'S1']);
  });

  test("an Official does not find a colleague's record", async () => {
    const { official, head } = await createTestRegency(server);

    await official.get(`/people/${head.id}`).expect(404);
  });
});

describe('editing a record', () => {
  test('an omitted field is kept and null clears one', async () => {
    const { secretary, official } = await createTestRegency(server);
    await secretary.patch(`/people/${official.id}`, { birthDate: '1985-09-05', rank: 'II/a' });

    const response = await secretary.patch(`/people/${official.id}`, { rank: null }).expect(200);

    expect(response.body.personnel).toMatchObject({ birthDate: '1985-09-05', rank: null });
  });

  test('a Head corrects a name and a position', async () => {
    const { head, official } = await createTestRegency(server);
    const change = { fullName: "Siti Nur'aini, S.E.", position: 'Kepala Desa' };

    await head.patch(`/people/${official.id}`, change).expect(200);

    expect((await official.get('/me')).body).toMatchObject({ ...change, role: 'official' });
  });

  test('a NIP typed with spaces is stored as digits', async () => {
    const { secretary, official } = await createTestRegency(server);

    const response = await secretary.patch(`/people/${official.id}`, {
      nip: '19850905 201001 2 003',
    });

    expect(response.body.personnel.nip).toBe('198509052010012003');
  });

  test.each(['359901450985000', '3,524E+15'])('the NIK %s is refused', async (nik) => {
    const { secretary, official } = await createTestRegency(server);

    const response = await secretary.patch(`/people/${official.id}`, { nik });

    expect(response.body.error.fields).toMatchObject([
      { field: 'nik', message: 'Enter exactly 16 digits' },
    ]);
  });

  test.each(['role', 'villageId', 'scheduleId', 'email', 'employeeId'])(
    'a Head cannot change %s',
    async (field) => {
      const { head, official } = await createTestRegency(server);

      const response = await head.patch(`/people/${official.id}`, { [field]: 'admin' });

      expect(response.body.error.fields).toMatchObject([{ field, code: 'account_field' }]);
    },
  );

  test("a sibling village's Secretary does not find the record", async () => {
    const { official, subdistrictId } = await createTestRegency(server);
    const { secretary } = await createTestVillage(server, subdistrictId);

    await secretary.patch(`/people/${official.id}`, { nik: NIK }).expect(404);
  });

  test('an Official cannot edit their own record', async () => {
    const { official } = await createTestRegency(server);

    await official.patch(`/people/${official.id}`, { nik: NIK }).expect(403);
  });
});

describe('the directory', () => {
  test("lists an Official's own village in report order, with no private field", async () => {
    const { official, head, secretary, subdistrictId } = await createTestRegency(server);
    await createTestVillage(server, subdistrictId);

    const { items } = (await official.get('/people').expect(200)).body;

    expect(items.map((entry) => entry.id)).toEqual([head.id, secretary.id, official.id]);
    expect(Object.keys(items[0]).sort()).toEqual([
      'fullName',
      'id',
      'position',
      'subdistrictName',
      'villageName',
    ]);
  });

  test('does not match an employee ID', async () => {
    const { official, head } = await createTestRegency(server);

    expect((await official.get(`/people?search=${head.employeeId}`)).body.items).toEqual([]);
  });

  test("lists the active staff of every village in a Monitor's sub-district", async () => {
    const { admin, monitor, official, subdistrictId } = await createTestRegency(server);
    await createTestVillage(server, subdistrictId);
    await admin.post(`/admin/users/${official.id}/deactivate`);

    expect((await monitor.get('/people')).body.items).toHaveLength(5);
  });
});
