import { seedRegion } from '@tapak/dev/sample/builders';
import { fetchFieldIssues } from '@tapak/dev/testing/field-issues';
import { fetchDay, fetchHistory, seedAttendance } from '@tapak/dev/testing/taps';
import { createTestRegency, createTestVillage } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

const OUTAGE = {
  startDate: '2027-02-02',
  endDate: '2027-02-03',
  part: 'in',
  reason: 'Menara seluler mati',
};

/** On 5 February. The Official was late on the 2nd and absent on the 3rd; the others never tapped. */
async function createRegencyAfterOutage() {
  const regency = await createTestRegency(server);
  const otherVillage = await createTestVillage(server, regency.subdistrictId, { name: 'Banggle' });
  await seedAttendance(server, regency.official, '2027-02-04', {
    '2027-02-02': { in: '08:25' },
    '2027-02-03': null,
  });
  await server.advanceTo('2027-02-05 07:00');
  const outage = { ...OUTAGE, regionId: regency.villageId };
  return {
    ...regency,
    otherVillage,
    postDispensation: (fields = {}) =>
      regency.admin.post('/admin/dispensations', { ...outage, ...fields }),
    async fetchPreview(fields = {}) {
      const response = await regency.admin
        .get('/admin/dispensations/preview')
        .query({ ...outage, ...fields });
      return response.body;
    },
  };
}

describe('granting', () => {
  test('a dispensation excuses its days and lowers the deduction', async () => {
    const { official, postDispensation } = await createRegencyAfterOutage();

    await postDispensation().expect(200);

    expect((await fetchHistory(official)).recap).toMatchObject({
      lateCount: 0,
      absentDays: 0,
      excusedDays: 2,
      deductionPct: 0,
    });
  });

  test('a dispensation leaves other villages alone', async () => {
    const { otherVillage, postDispensation } = await createRegencyAfterOutage();

    await postDispensation().expect(200);

    expect(await fetchDay(otherVillage.official, '2027-02-03')).toMatchObject({ status: 'absent' });
  });

  test('a large dispensation is settled by a job', async () => {
    const { official, subdistrictId, postDispensation } = await createRegencyAfterOutage();
    await server.transact(async (tx) => {
      for (let index = 0; index < 100; index += 1) {
        await seedRegion(tx, { type: 'village', name: `Desa ${index}`, parentId: subdistrictId });
      }
    });

    await postDispensation({
      regionId: subdistrictId,
      startDate: '2027-02-01',
      endDate: '2027-02-28',
    });
    expect((await fetchHistory(official)).recap.deductionPct).toBe(2.5);

    await server.runPendingWork();
    expect((await fetchHistory(official)).recap.deductionPct).toBe(0);
  });

  test('a region-wide dispensation leaves a final month as it is and names it', async () => {
    const { head, official, otherVillage, regencyId, villageId, postDispensation } =
      await createRegencyAfterOutage();
    await server.advanceTo('2027-03-01 09:00');
    await head.post('/reports/finalise', { villageId, month: '2027-02' }).expect(200);

    const response = await postDispensation({ regionId: regencyId });

    expect(response.body.finalMonths).toEqual([
      { villageId, villageName: 'Sukamaju', subdistrictName: 'Tanjung', month: '2027-02' },
    ]);
    expect(await fetchDay(official, '2027-02-03')).toMatchObject({ status: 'absent' });
    expect(await fetchDay(otherVillage.official, '2027-02-03')).toMatchObject({
      status: 'present',
    });
  });
});

describe('changing', () => {
  test('withdrawal restores the deduction', async () => {
    const { admin, official, postDispensation } = await createRegencyAfterOutage();
    const dispensation = await postDispensation();

    await admin
      .patch(`/admin/dispensations/${dispensation.body.id}`, { withdrawn: true })
      .expect(200);

    expect((await fetchHistory(official)).recap).toMatchObject({
      excusedDays: 0,
      deductionPct: 2.5,
    });
  });

  test('a shortened dispensation no longer excuses the days that it lost', async () => {
    const { admin, official, postDispensation } = await createRegencyAfterOutage();
    const dispensation = await postDispensation();

    await admin.patch(`/admin/dispensations/${dispensation.body.id}`, { endDate: '2027-02-02' });

    expect((await fetchHistory(official)).recap).toMatchObject({ lateCount: 0, absentDays: 1 });
  });

  test('a change cannot put the end before the start', async () => {
    const { admin, postDispensation } = await createRegencyAfterOutage();
    const dispensation = await postDispensation();

    const request = admin.patch(`/admin/dispensations/${dispensation.body.id}`, {
      endDate: '2027-02-01',
    });

    expect(await fetchFieldIssues(request)).toEqual({ endDate: 'end_before_start' });
  });
});

describe('preview', () => {
  test('it counts people, their past and coming work days, and the days that would change', async () => {
    const { fetchPreview } = await createRegencyAfterOutage();

    const preview = await fetchPreview({ startDate: '2027-02-01', endDate: '2027-02-08' });

    expect(preview).toEqual({
      personCount: 3,
      dayCount: 3 * 6,
      excusedDayCount: 2 + 4 + 4,
      finalMonths: [],
    });
  });

  test('an excuse for the out-tap alone changes no absence', async () => {
    const { fetchPreview } = await createRegencyAfterOutage();

    expect(await fetchPreview({ part: 'out' })).toMatchObject({ dayCount: 6, excusedDayCount: 0 });
  });
});
