import { seedVillage, STANDARD_SCHEDULE } from '@tapak/dev/sample/builders';
import {
  AFTER_REPORT_MONTH,
  createReportedRegency,
  fetchVillageReport,
  finaliseReport,
  REPORT_MONTH,
  sendReopen,
} from '@tapak/dev/testing/reports';
import { seedAttendance } from '@tapak/dev/testing/taps';
import {
  createTestRegency,
  createTestVillage,
  TEST_OFFICE_PIN,
} from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function fetchDashboard(user, regionId) {
  const response = await user
    .get(`/dashboard?regionId=${regionId}&month=${REPORT_MONTH}`)
    .expect(200);
  return response.body;
}

function setLastDay(admin, user, lastDay) {
  return admin.post(`/admin/users/${user.id}/deactivate`, { lastDay }).expect(200);
}

describe('a last day backdated to before a transfer out of a final village', () => {
  async function createBackdatedTransfer() {
    const regency = await createTestRegency(server);
    const { admin, head, official, villageId, subdistrictId } = regency;
    const newVillage = await createTestVillage(server, subdistrictId, { name: 'Mekarsari' });
    await seedAttendance(server, official, '2027-02-12');
    await server.advanceTo('2027-02-14 10:00');
    await admin
      .patch(`/admin/users/${official.id}`, { villageId: newVillage.villageId })
      .expect(200);
    await server.advanceTo(AFTER_REPORT_MONTH);
    await finaliseReport(head, villageId);
    const signedDashboard = await fetchDashboard(admin, villageId);
    await setLastDay(admin, official, '2027-02-12');
    return { ...regency, newVillage, signedDashboard };
  }

  test("leaves the final village's figures as they were signed", async () => {
    const { admin, villageId, signedDashboard } = await createBackdatedTransfer();

    expect(await fetchDashboard(admin, villageId)).toEqual(signedDashboard);
  });

  test("keeps the person in the new village's report, with the corrected days", async () => {
    const { admin, official, newVillage } = await createBackdatedTransfer();

    const report = await fetchVillageReport(admin, newVillage.villageId);

    expect(report.officials).toContainEqual(
      expect.objectContaining({ userId: official.id, workDays: 10, deductionPct: 0 }),
    );
  });
});

describe('a last day corrected into a final month', () => {
  async function createCorrectedLastDay() {
    const regency = await createTestRegency(server);
    const { admin, head, official, villageId } = regency;
    await setLastDay(admin, official, '2027-01-31');
    await server.advanceTo(AFTER_REPORT_MONTH);
    await finaliseReport(head, villageId);
    const signedDashboard = await fetchDashboard(admin, villageId);
    await setLastDay(admin, official, '2027-02-05');
    return { ...regency, signedDashboard };
  }

  test('adds nobody to the signed figures', async () => {
    const { admin, villageId, signedDashboard } = await createCorrectedLastDay();

    expect(await fetchDashboard(admin, villageId)).toEqual(signedDashboard);
  });

  test('adds the person to the next revision', async () => {
    const { admin, head, official, villageId } = await createCorrectedLastDay();
    await sendReopen(admin, { villageId }).expect(200);

    const revision = await finaliseReport(head, villageId);

    expect(revision.changes).toMatchObject([{ userId: official.id, kind: 'added' }]);
  });
});

test('a last day backdated to before a final month removes the person from the next revision', async () => {
  const { admin, head, official, villageId } = await createReportedRegency(server);
  await finaliseReport(head, villageId);
  await setLastDay(admin, official, '2027-01-31');
  await sendReopen(admin, { villageId }).expect(200);

  const revision = await finaliseReport(head, villageId);

  expect(revision.changes).toMatchObject([{ userId: official.id, kind: 'removed' }]);
});

test('the Dashboard, like the report, does not wait for a village with no staff', async () => {
  const { head, monitor, villageId, subdistrictId } = await createReportedRegency(server);
  await server.transact((tx) =>
    seedVillage(tx, {
      name: 'Mekarsari',
      parentId: subdistrictId,
      office: { ...TEST_OFFICE_PIN, radiusM: 100, timezone: 'Asia/Jakarta' },
      schedule: STANDARD_SCHEDULE,
      startsOn: '2027-02-01',
    }),
  );
  await finaliseReport(head, villageId);

  const { region } = await fetchDashboard(monitor, subdistrictId);

  expect(region).toMatchObject({ startedVillageCount: 1, finalVillageCount: 1 });
});
