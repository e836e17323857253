import { monthHistorySchema, scheduleOverviewSchema } from '@tapak/core/api/attendance';
import { fetchHistory, seedAttendance, sendTap, TEST_JPEG } from '@tapak/dev/testing/taps';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import sharp from 'sharp';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function fetchOverview(user) {
  return scheduleOverviewSchema.parse((await user.get('/schedule')).body);
}

describe('the schedule overview', () => {
  test('follows the taps from not_in to in to out', async () => {
    const { official } = await createTestRegency(server);
    server.setTime('2027-02-01 08:00');

    const states = [(await fetchOverview(official)).today.state];
    for (const kind of ['in', 'out']) {
      await sendTap(server, official, kind);
      states.push((await fetchOverview(official)).today.state);
    }

    expect(states).toEqual(['not_in', 'in', 'out']);
  });

  test('says not_in on the morning after a forgotten out-tap', async () => {
    const { official } = await createTestRegency(server);
    await seedAttendance(server, official, '2027-02-01', { '2027-02-01': { out: null } });
    server.setTime('2027-02-02 07:00');

    const { today, lastTap } = await fetchOverview(official);

    expect(today).toMatchObject({ date: '2027-02-02', state: 'not_in' });
    expect(lastTap.date).toBe('2027-02-01');
  });

  test('keeps an overnight shift that awaits its out-tap until the day closes', async () => {
    const { official } = await createTestRegency(server, {
      schedule: { startTime: '22:00', endTime: '06:00' },
    });
    await seedAttendance(server, official, '2027-02-01', { '2027-02-01': { out: null } });
    server.setTime('2027-02-02 07:00');

    const { today, validUntil } = await fetchOverview(official);

    expect(today).toMatchObject({ date: '2027-02-01', state: 'in' });
    expect(validUntil).toBe('2027-02-02T03:00:00.000Z');
  });
});

describe('history', () => {
  test('lists the days up to today', async () => {
    const { official } = await createTestRegency(server);
    await seedAttendance(server, official, '2027-02-02', { '2027-02-02': { in: '08:25' } });
    await server.advanceTo('2027-02-03 07:00');

    const { days } = monthHistorySchema.parse(await fetchHistory(official));

    expect(days.map((day) => day.status)).toEqual(['present', 'late', null]);
  });

  test("shows an Official a colleague's statuses without taps or deduction", async () => {
    const { official, head } = await createTestRegency(server);
    await seedAttendance(server, head, '2027-02-01', { '2027-02-01': { in: '08:25' } });
    await server.advanceTo('2027-02-02 07:00');

    const { body } = await official.get(`/history?month=2027-02&userId=${head.id}`);

    expect(body.days[0]).toMatchObject({ status: 'late', inTap: null, outTap: null });
    expect(body.recap).not.toHaveProperty('deductionPct');
  });
});

describe('a selfie', () => {
  test('downloads byte for byte, as an attachment that is not cached', async () => {
    const { official } = await createTestRegency(server);
    const { body: tap } = await sendTap(server, official, 'in', { selfie: TEST_JPEG });

    const response = await official
      .get(`/media/${tap.selfieKey}`)
      .expect('Cache-Control', 'no-store')
      .expect('Content-Disposition', /^attachment/);

    expect(response.body).toEqual(TEST_JPEG);
  });

  test('has a square thumbnail', async () => {
    const { official } = await createTestRegency(server);
    const { body: tap } = await sendTap(server, official, 'in');

    const response = await official.get(`/media/${tap.selfieKey}?size=thumbnail`);

    expect(await sharp(response.body).metadata()).toMatchObject({ width: 144, height: 144 });
  });

  test('is hidden from a colleague who is a plain Official', async () => {
    const { official, head } = await createTestRegency(server);
    const { body: tap } = await sendTap(server, head, 'in');

    await official.get(`/media/${tap.selfieKey}`).expect(404);
  });
});
