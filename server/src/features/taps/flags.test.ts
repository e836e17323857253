import { createUniqueCopy } from '@tapak/dev/sample/selfies';
import { fetchDay, sendTap, TEST_JPEG } from '@tapak/dev/testing/taps';
import { createTestRegency } from '@tapak/dev/testing/test-regency';
import { startTestServer } from '@tapak/dev/testing/test-server';
import { afterAll, beforeEach, expect, test } from 'vitest';

const server = await startTestServer();
afterAll(() => server.stop());

let official, secretary;
beforeEach(async () => {
  ({ official, secretary } = await createTestRegency(server));
  server.setTime('2027-02-01 08:25');
});

test("a phone's slow clock is flagged and does not hide lateness", async () => {
  const response = await sendTap(server, official, 'in', {
    fields: { deviceTime: '2027-02-01T07:55:00+07:00' },
  });

  expect(response.body).toMatchObject({ lateMin: 15, flags: ['clock_skew'] });
});

test.each([
  [{ deviceTime: '2027-02-01T08:20:00+07:00' }, []],
  [{ rooted: true }, ['rooted']],
  [{ emulator: true }, ['emulator']],
  [{ signalUnreadable: true }, ['signal_unreadable']],
])('%j gives the flags %j', async (fields, expectedFlags) => {
  const response = await sendTap(server, official, 'in', { fields });

  expect(response.body.flags).toEqual(expectedFlags);
});

test.each([
  ['04:59', ['outside_shift']],
  ['05:00', []],
  ['16:01', ['outside_shift']],
])('an in-tap at %s gives the flags %j', async (time, expectedFlags) => {
  server.setTime(`2027-02-01 ${time}`);

  const response = await sendTap(server, official, 'in');

  expect(response.body.flags).toEqual(expectedFlags);
});

test('two people on one phone are both accepted and flagged', async () => {
  const fields = { deviceId: 'one-phone' };
  await sendTap(server, official, 'in', { fields });
  await sendTap(server, secretary, 'in', { fields });

  for (const user of [official, secretary]) {
    const day = await fetchDay(user, '2027-02-01');
    expect(day.inTap.flags).toEqual(['shared_device']);
  }
});

test('a selfie file seen before is flagged', async () => {
  const selfie = createUniqueCopy(TEST_JPEG);
  await sendTap(server, official, 'in', { selfie });

  const response = await sendTap(server, official, 'out', { selfie });

  expect(response.body.flags).toEqual(['selfie_reused']);
});

test("the exact coordinates of an earlier day's tap are flagged, but not those of the same day's", async () => {
  await sendTap(server, official, 'in', { distanceM: 12 });
  const sameDay = await sendTap(server, official, 'out', { distanceM: 12 });
  server.setTime('2027-02-02 08:00');
  const nextDay = await sendTap(server, official, 'in', { distanceM: 12 });

  expect(sameDay.body.flags).toEqual([]);
  expect(nextDay.body.flags).toEqual(['coordinates_reused']);
});
