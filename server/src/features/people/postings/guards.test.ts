import { sendUserChange } from '@tapak/dev/testing/accounts';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createTestUser } from '@tapak/dev/testing/test-user';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

describe('one Head and one Secretary', () => {
  test.each(['head', 'secretary'])('a second %s is refused, naming the holder', async (role) => {
    const regency = await createTestRegency(server);
    const { admin, villageId } = regency;

    const response = await admin
      .post('/admin/users', { fullName: 'Joko', position: 'Pj.', role, villageId })
      .expect(409);

    expect(response.body.error).toMatchObject({
      code: 'post_occupied',
      message: expect.stringContaining(regency[role].fullName),
    });
  });

  test.each([
    ['2027-02-14', 409],
    ['2027-02-15', 200],
  ])(
    'a successor from %s to a Head who leaves on the 14th gets %i',
    async (effectiveFrom, status) => {
      const { admin, head, official } = await createTestRegency(server);
      await admin.post(`/admin/users/${head.id}/deactivate`, { lastDay: '2027-02-14' });

      await sendUserChange(admin, official, { role: 'head', effectiveFrom }).expect(status);
    },
  );

  test('a last day cannot be cancelled once a successor is planned', async () => {
    const { admin, head, official } = await createTestRegency(server);
    await admin.post(`/admin/users/${head.id}/deactivate`, { lastDay: '2027-02-14' });
    await sendUserChange(admin, official, { role: 'head', effectiveFrom: '2027-02-15' });

    const response = await admin.post(`/admin/users/${head.id}/reactivate`);

    expect(response.body.error).toMatchObject({ code: 'post_occupied', holderId: official.id });
  });

  test('of two simultaneous promotions to a vacant post, one succeeds', async () => {
    const { admin, head, official, secretary } = await createTestRegency(server);
    await admin.post(`/admin/users/${head.id}/deactivate`);

    const responses = await Promise.all(
      [official, secretary].map((user) => sendUserChange(admin, user, { role: 'head' })),
    );

    expect(responses.map((response) => response.status).sort()).toEqual([200, 409]);
  });
});

describe('the last Administrator', () => {
  test.each([undefined, '2027-06-30'])('cannot be deactivated with lastDay %s', async (lastDay) => {
    const { admin } = await createTestRegency(server);

    const response = await admin.post(`/admin/users/${admin.id}/deactivate`, { lastDay });

    expect(response.body.error.code).toBe('last_admin');
  });

  test('cannot be demoted', async () => {
    const { admin, subdistrictId } = await createTestRegency(server);

    const response = await sendUserChange(admin, admin, { role: 'monitor', subdistrictId });

    expect(response.body.error.code).toBe('last_admin');
  });

  test('cannot leave when the only other one has a last day', async () => {
    const { admin, regencyId } = await createTestRegency(server);
    const otherAdmin = await createTestUser(server, 'admin', regencyId);
    await admin
      .post(`/admin/users/${otherAdmin.id}/deactivate`, { lastDay: '2027-06-30' })
      .expect(200);

    await admin.post(`/admin/users/${admin.id}/deactivate`).expect(409);
  });

  test.each([
    ['2027-02-13', 409],
    ['2027-02-14', 200],
  ])('leaving on %s, with a successor from the 15th, gets %i', async (lastDay, status) => {
    const { admin, monitor } = await createTestRegency(server);
    await sendUserChange(admin, monitor, { role: 'admin', effectiveFrom: '2027-02-15' });

    await admin.post(`/admin/users/${admin.id}/deactivate`, { lastDay }).expect(status);
  });

  test('cannot withdraw the successor on whom their own last day depends', async () => {
    const { admin, monitor } = await createTestRegency(server);
    await sendUserChange(admin, monitor, { role: 'admin', effectiveFrom: '2027-02-15' });
    await admin.post(`/admin/users/${admin.id}/deactivate`, { lastDay: '2027-02-14' });

    await admin.post(`/admin/users/${monitor.id}/withdraw-changes`).expect(409);
  });

  test('remains when two deactivate each other simultaneously', async () => {
    const { admin, regencyId } = await createTestRegency(server);
    const otherAdmin = await createTestUser(server, 'admin', regencyId);

    await Promise.all([
      admin.post(`/admin/users/${otherAdmin.id}/deactivate`),
      otherAdmin.post(`/admin/users/${admin.id}/deactivate`),
    ]);

    const responses = await Promise.all([admin.get('/me'), otherAdmin.get('/me')]);
    expect(responses.map((response) => response.status).sort()).toEqual([200, 401]);
  });
});
