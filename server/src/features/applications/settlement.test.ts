import { seedHoliday } from '@tapak/dev/sample/builders';
import {
  approveAtBothTiers,
  createLeave,
  sendCorrection,
  sendLeave,
  TEST_PDF,
} from '@tapak/dev/testing/applications';
import { fetchDay, fetchHistory, seedAttendance, sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, beforeEach, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

let regency, official, head;
beforeEach(async () => {
  regency = await createTestRegency(server);
  ({ official, head } = regency);
});

async function createApprovedLeave(fields = {}, files = []) {
  const { id } = await createLeave(official, fields, files);
  await approveAtBothTiers(regency, id);
  return id;
}

async function fetchRecap(month = '2027-02') {
  return (await fetchHistory(official, month)).recap;
}

describe('approved leave', () => {
  test('8 to 14 February with a holiday on the 10th is 4 of 19 work days', async () => {
    await seedHoliday(server.db, regency.regencyId, '2027-02-10', 'Hari Jadi');
    await createApprovedLeave({ endDate: '2027-02-14' });
    await seedAttendance(server, official, '2027-02-28');
    await server.advanceTo('2027-03-01 08:00');

    expect(await fetchRecap()).toMatchObject({ workDays: 19, leaveDays: 4, attendancePct: 100 });
  });

  test('replaces past absences at once', async () => {
    await seedAttendance(server, official, '2027-02-10', {
      '2027-02-08': null,
      '2027-02-09': null,
    });
    await server.advanceTo('2027-02-11 09:00');
    expect(await fetchRecap()).toMatchObject({ attendancePct: 75, deductionPct: 4 });

    await createApprovedLeave({ type: 'sick' }, [TEST_PDF]);

    expect(await fetchRecap()).toMatchObject({ attendancePct: 100, deductionPct: 0, sickDays: 2 });
  });

  test('counts each day in its own month', async () => {
    await createApprovedLeave({ startDate: '2027-02-26', endDate: '2027-03-02' });
    await server.advanceTo('2027-03-03 08:00');

    expect((await fetchRecap('2027-02')).leaveDays).toBe(1);
    expect((await fetchRecap('2027-03')).leaveDays).toBe(2);
  });

  test('refuses a tap', async () => {
    await createApprovedLeave();
    server.setTime('2027-02-08 08:00');

    expect((await sendTap(server, official, 'in')).body.error.code).toBe('leave_or_holiday');
  });
});

describe('pending leave', () => {
  beforeEach(() => createLeave(official));

  test('blocks no tap', async () => {
    server.setTime('2027-02-08 08:00');

    expect((await sendTap(server, official, 'in')).status).toBe(200);
  });

  test('excuses no absence', async () => {
    await server.advanceTo('2027-02-09 08:00');

    expect(await fetchDay(official, '2027-02-08')).toMatchObject({ status: 'absent' });
  });
});

describe('ending leave of 8 to 12 February on the 10th', () => {
  let path;
  beforeEach(async () => {
    path = `/leave/${await createApprovedLeave({ endDate: '2027-02-12' })}/end`;
    await server.advanceTo('2027-02-10 07:30');
  });

  test('the request stays approved, with its dates', async () => {
    const response = await head.post(path, { resumesOn: '2027-02-10' });

    expect(response.body).toMatchObject({
      status: 'approved',
      endDate: '2027-02-12',
      resumesOn: '2027-02-10',
      workDays: 2,
    });
  });

  test('the official can tap in that day', async () => {
    await head.post(path, { resumesOn: '2027-02-10' }).expect(200);

    expect((await sendTap(server, official, 'in')).status).toBe(200);
  });

  test('earlier days stay leave', async () => {
    await head.post(path, { resumesOn: '2027-02-10' }).expect(200);

    expect((await fetchRecap()).leaveDays).toBe(2);
  });

  test('the remaining dates are free for other leave', async () => {
    await head.post(path, { resumesOn: '2027-02-11' }).expect(200);

    const response = await sendLeave(official, { startDate: '2027-02-11', endDate: '2027-02-12' });

    expect(response.status).toBe(200);
  });

  test.each(['2027-02-09', '2027-02-13'])('work cannot resume on %s', async (resumesOn) => {
    expect((await head.post(path, { resumesOn })).body.error.code).toBe('invalid_resume_date');
  });

  test.each(['official', 'secretary', 'admin'])('the %s cannot end it', async (role) => {
    expect((await regency[role].post(path, { resumesOn: '2027-02-11' })).status).toBe(403);
  });
});

describe('an approved correction of a day that was on time', () => {
  beforeEach(async () => {
    await seedAttendance(server, official, '2027-02-01');
    await server.advanceTo('2027-02-02 07:00');
    const { body } = await sendCorrection(official, '2027-02-01', 'out').expect(200);
    await approveAtBothTiers(regency, body.id);
  });

  test('is not counted as an excused day', async () => {
    expect(await fetchRecap()).toMatchObject({ presentDays: 1, excusedDays: 0 });
  });

  test('covers its part once the tap is disallowed', async () => {
    const { outTap } = await fetchDay(official, '2027-02-01');

    await head
      .post(`/taps/${outTap.id}/reviews`, { action: 'disallowed', note: 'No face' })
      .expect(200);

    expect(await fetchDay(official, '2027-02-01')).toMatchObject({
      status: 'present',
      excused: 'out',
    });
  });
});

describe('a correction of one of 3 late arrivals, with 2 early departures and 1 absence', () => {
  async function approveCorrection() {
    const response = await sendCorrection(official, '2027-02-01', 'in').expect(200);
    for (const approver of [regency.secretary, head]) {
      await approver
        .post(`/corrections/${response.body.id}/decision`, { decision: 'approved' })
        .expect(200);
    }
  }

  beforeEach(async () => {
    await seedAttendance(server, official, '2027-02-08', {
      '2027-02-01': { in: '08:25' },
      '2027-02-02': { in: '08:25' },
      '2027-02-03': { in: '08:25' },
      '2027-02-04': { out: '15:00' },
      '2027-02-05': { out: '15:00' },
      '2027-02-08': null,
    });
    await server.advanceTo('2027-02-09 07:00');
  });

  test('lowers the deduction from 4.5 to 4.0', async () => {
    expect((await fetchRecap()).deductionPct).toBe(4.5);

    await approveCorrection();

    expect((await fetchRecap()).deductionPct).toBe(4);
  });

  test('leaves the tap unchanged', async () => {
    const { inTap } = await fetchDay(official, '2027-02-01');

    await approveCorrection();

    expect(await fetchDay(official, '2027-02-01')).toMatchObject({ excused: 'in', inTap });
  });
});
