import { seedHoliday, seedRegion } from '@tapak/dev/sample/builders';
import { fetchDay, sendTap } from '@tapak/dev/testing/taps';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { createTestUser } from '@tapak/dev/testing/test-user';
import { afterAll, describe, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

async function countRows(table, userId) {
  const rows = await server.db.query(`SELECT FROM ${table} WHERE user_id = $1`, [userId]);
  return rows.length;
}

describe('late and early minutes', () => {
  test.each([
    ['08:05:00', 0, 'present'],
    ['08:10:59', 0, 'present'],
    ['08:11:00', 1, 'late'],
    ['08:25:00', 15, 'late'],
  ])('an in-tap at %s is %i minutes late', async (time, lateMin, status) => {
    const { official } = await createTestRegency(server);
    server.setTime(`2027-02-01 ${time}`);

    const response = await sendTap(server, official, 'in').expect(200);

    expect(response.body).toMatchObject({ lateMin, flags: [] });
    expect(await fetchDay(official, '2027-02-01')).toMatchObject({ status, lateMin });
  });

  test('an out-tap at 15:59:30 is 1 minute early', async () => {
    const { official } = await createTestRegency(server);
    server.setTime('2027-02-01 08:00');
    await sendTap(server, official, 'in');
    server.setTime('2027-02-01 15:59:30');

    const response = await sendTap(server, official, 'out');

    expect(response.body.earlyMin).toBe(1);
  });
});

describe('the day of a tap', () => {
  test.each(['Asia/Jakarta', 'Asia/Makassar', 'Asia/Jayapura'])(
    '06:50 on 1 February in %s belongs to February, though UTC is still in January',
    async (timezone) => {
      const { official } = await createTestRegency(server, { timezone });
      server.setTime('2027-02-01 06:50', timezone);

      await sendTap(server, official, 'in');

      expect(await fetchDay(official, '2027-02-01')).toMatchObject({ status: 'present' });
    },
  );

  test('an overnight shift makes one record, on the date on which it starts', async () => {
    const { official } = await createTestRegency(server, {
      schedule: { startTime: '22:00', endTime: '06:00' },
    });
    server.setTime('2027-02-01 22:05');
    await sendTap(server, official, 'in');
    server.setTime('2027-02-02 05:50');

    await sendTap(server, official, 'out');

    expect(await fetchDay(official, '2027-02-01')).toMatchObject({
      status: 'early',
      lateMin: 0,
      earlyMin: 10,
    });
  });

  test('an in-tap after midnight belongs to the overnight shift that is still running', async () => {
    const { official } = await createTestRegency(server, {
      schedule: { startTime: '22:00', endTime: '06:00' },
    });
    server.setTime('2027-02-02 00:30');

    const response = await sendTap(server, official, 'in');

    expect(response.body).toMatchObject({ date: '2027-02-01', lateMin: 140 });
  });

  test('a tap on a Saturday is kept and the day stays off', async () => {
    const { official } = await createTestRegency(server);
    server.setTime('2027-02-06 09:00');

    const { body: tap } = await sendTap(server, official, 'in');

    expect(await fetchDay(official, '2027-02-06')).toMatchObject({
      status: 'off',
      lateMin: 0,
      inTap: tap,
    });
  });
});

describe('refusals', () => {
  test.each([
    [25, 44, undefined],
    [25, 46, 'outside_radius'],
    [50, 49, undefined],
    [50, 51, 'outside_radius'],
    [51, 0, 'weak_gps'],
  ])(
    'with a 20 m radius, accuracy %i at %i m gives refusal %s',
    async (accuracyM, distanceM, expectedCode) => {
      const { official } = await createTestRegency(server, { radiusM: 20 });

      const response = await sendTap(server, official, 'in', { distanceM, fields: { accuracyM } });

      expect(response.body.error?.code).toBe(expectedCode);
    },
  );

  test('a tap outside the radius names the distance and stores nothing', async () => {
    const { official } = await createTestRegency(server);

    const response = await sendTap(server, official, 'in', { distanceM: 250 });

    expect(response.body.error).toEqual({
      code: 'outside_radius',
      message: 'You are 250 m from the office; allowed 100 m',
      distanceM: 250,
      radiusM: 100,
    });
    expect(await countRows('taps', official.id)).toBe(0);
  });

  test('a mock report needs no selfie, precedes other refusals and stores a security event', async () => {
    const { official } = await createTestRegency(server);

    const response = await sendTap(server, official, 'in', {
      selfie: null,
      distanceM: 900,
      fields: { mocked: true, accuracyM: 80 },
    });

    expect(response.body.error).toMatchObject({ code: 'mock', message: 'Fake location detected' });
    expect(await countRows('security_events', official.id)).toBe(1);
    expect(await countRows('taps', official.id)).toBe(0);
  });

  test('an installed mock app is refused by name', async () => {
    const { official } = await createTestRegency(server);

    const response = await sendTap(server, official, 'in', {
      fields: { mockApps: '["org.example.fakegps"]' },
    });

    expect(response.body.error).toMatchObject({ code: 'mock', mockApps: ['org.example.fakegps'] });
  });

  test.each([
    [false, 200],
    [true, 422],
  ])('with an allowed mock app, mocked=%s answers %i', async (mocked, expectedStatus) => {
    const { official, regencyId } = await createTestRegency(server);
    await server.db.query(
      `UPDATE regency_settings SET allowed_mock_apps = '{org.example.survey}' WHERE regency_id = $1`,
      [regencyId],
    );

    const response = await sendTap(server, official, 'in', {
      fields: { mocked, mockApps: 'org.example.survey' },
    });

    expect(response.status).toBe(expectedStatus);
  });

  test('a village with no office takes no tap', async () => {
    const { subdistrictId } = await createTestRegency(server);
    const villageId = await server.transact((tx) =>
      seedRegion(tx, { type: 'village', name: 'Baru', parentId: subdistrictId }),
    );
    const official = await createTestUser(server, 'official', villageId);

    const response = await sendTap(server, official, 'in');

    expect(response.body.error.code).toBe('no_office');
  });

  test.each(['2027-02-03', '2027-02-06'])(
    'a holiday on %s takes no tap, work day or not',
    async (date) => {
      const { official, regencyId } = await createTestRegency(server);
      await seedHoliday(server.db, regencyId, date, 'Hari Jadi');
      server.setTime(`${date} 08:00`);

      const response = await sendTap(server, official, 'in');

      expect(response.body.error.code).toBe('leave_or_holiday');
    },
  );

  test('an out-tap needs an in-tap', async () => {
    const { official } = await createTestRegency(server);

    const response = await sendTap(server, official, 'out');

    expect(response.body.error.code).toBe('no_in_tap');
  });
});

describe('concurrent taps', () => {
  function sendFiveTaps(user, getClientId) {
    return Promise.all(
      [1, 2, 3, 4, 5].map((index) =>
        sendTap(server, user, 'in', { fields: { clientId: getClientId(index) } }),
      ),
    );
  }

  test('five in-taps with different ids store one and refuse four', async () => {
    const { official } = await createTestRegency(server);

    const responses = await sendFiveTaps(official, (index) => `tap-${index}`);

    expect(responses.filter((response) => response.body.error?.code === 'duplicate')).toHaveLength(
      4,
    );
    expect(await countRows('taps', official.id)).toBe(1);
  });

  test('five in-taps with one id all return the one stored tap', async () => {
    const { official } = await createTestRegency(server);

    const responses = await sendFiveTaps(official, () => 'tap-1');

    expect(responses[0].status).toBe(200);
    for (const response of responses) expect(response.body).toEqual(responses[0].body);
    expect(await countRows('taps', official.id)).toBe(1);
  });
});
