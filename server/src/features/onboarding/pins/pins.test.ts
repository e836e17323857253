import { createImportedRegency, type ImportedRegency } from '@tapak/dev/testing/imports';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { createTestUser, type TestUser } from '@tapak/dev/testing/test-user';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const FIX = { lat: -7.25, lng: 112.5, accuracyM: 8, mocked: false };

let secretary: TestUser;
const server = await startTestServer();
let regency: ImportedRegency;

afterAll(() => server.stop());
beforeEach(async () => {
  regency = await createImportedRegency(server);
  secretary = await createTestUser(server, 'secretary', regency.getRegionId('33.90.01.2001'));
});

const proposePin = (user: TestUser, overrides = {}) =>
  user.post('/pin-proposals', { ...FIX, ...overrides });
const approvePins = (admin: TestUser, proposalIds: string[], startsOn?: string) =>
  admin.post('/admin/pin-proposals/approve', { proposalIds, startsOn });
const listItems = async (user: TestUser, path: string) =>
  (await user.get(path).expect(200)).body.items;

describe('proposing a pin', () => {
  test('creates no office before approval', async () => {
    await proposePin(secretary).expect(200);
    expect(await listItems(regency.admin, '/admin/offices')).toEqual([]);
  });

  test('supersedes the village’s pending proposal', async () => {
    await proposePin(secretary);
    await proposePin(secretary, { lat: -7.26 });
    expect(await listItems(regency.admin, '/admin/pin-proposals')).toMatchObject([{ lat: -7.26 }]);
  });

  test('notifies the Administrator once while a proposal is pending', async () => {
    await proposePin(secretary);
    await proposePin(secretary);
    expect(await listItems(regency.admin, '/notifications')).toHaveLength(1);
  });

  test.each([
    [{ mocked: true }, 'mock'],
    [{ mockApps: ['com.example.fakegps'] }, 'mock'],
    [{ accuracyM: 51 }, 'weak_gps'],
  ])('refuses %o', async (overrides, expectedCode) => {
    expect((await proposePin(secretary, overrides)).body.error.code).toBe(expectedCode);
  });

  test('stores a mock attempt as a security event', async () => {
    await proposePin(secretary, { mocked: true });
    const events = await server.db.query('SELECT source FROM security_events WHERE user_id = $1', [
      secretary.id,
    ]);
    expect(events).toEqual([{ source: 'pin_proposal' }]);
  });

  test('refuses an Official', async () => {
    const official = await createTestUser(server, 'official', regency.getRegionId('33.90.01.2001'));
    expect((await proposePin(official)).status).toBe(403);
  });
});

describe('deciding pins', () => {
  test('approves several at once, with a start date', async () => {
    const head = await createTestUser(server, 'head', regency.getRegionId('33.90.02.2001'));
    const proposalIds = [(await proposePin(secretary)).body.id, (await proposePin(head)).body.id];
    await approvePins(regency.admin, proposalIds, '2027-02-08').expect(200);
    const expected = { lat: -7.25, lng: 112.5, radiusM: 100, startsOn: '2027-02-08' };
    expect(await listItems(regency.admin, '/admin/offices')).toMatchObject([expected, expected]);
  });

  test('keeps the start date of a village that has started', async () => {
    const { admin, head } = await createTestRegency(server);
    await server.advanceTo('2027-02-03 09:00');
    await approvePins(admin, [(await proposePin(head)).body.id], '2027-02-08').expect(200);
    expect(await listItems(admin, '/admin/offices')).toMatchObject([
      { lat: -7.25, startsOn: '2027-02-01' },
    ]);
  });

  test('refuses a start date in the past', async () => {
    const { body } = await approvePins(
      regency.admin,
      [(await proposePin(secretary)).body.id],
      '2027-01-30',
    );
    expect(body.error.fields).toMatchObject([{ field: 'startsOn', code: 'date_in_past' }]);
  });

  test('refuses a superseded proposal', async () => {
    const { body: superseded } = await proposePin(secretary);
    await proposePin(secretary);
    expect((await approvePins(regency.admin, [superseded.id])).body.error.code).toBe('conflict');
  });

  test('does not find a proposal of another regency', async () => {
    const { admin } = await createImportedRegency(server);
    expect((await approvePins(admin, [(await proposePin(secretary)).body.id])).status).toBe(404);
  });

  test('shows the proposer the reason for a rejection', async () => {
    const proposalIds = [(await proposePin(secretary)).body.id];
    await regency.admin.post('/admin/pin-proposals/reject', {
      proposalIds,
      comment: 'Bukan di kantor',
    });
    const { body } = await secretary.get('/pin-proposals/latest');
    expect(body.proposal).toMatchObject({ status: 'rejected', comment: 'Bukan di kantor' });
  });
});
