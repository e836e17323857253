import { act, fireEvent, screen } from '@testing-library/react-native';
import { MINUTE_MS } from '@tapak/core/time';
import { AppState } from 'react-native';
import { replyWithJson, replyWithNetworkError } from '../../../../dev/app/testing/fakeApi';
import {
  advanceTime,
  createSignedInPlatform,
  pressButton,
  renderApp,
} from '../../../../dev/app/testing/renderApp';
import { createCurrentUser } from '../../../../dev/app/testing/responses';

const SERVER_NOW = Date.parse(createCurrentUser().serverTime);
const SHIFT_END = '2027-02-01T16:00:00+07:00';
const OUT_REMINDER = {
  kind: 'out',
  date: '2027-02-01',
  at: SHIFT_END,
  dueAt: SHIFT_END,
  timezone: 'Asia/Jakarta',
};
const PREVIOUS_REMINDERS = [{ at: SERVER_NOW, title: 'From the previous launch', body: '' }];

function createReminderPlatform(user = {}) {
  const platform = createSignedInPlatform(user);
  platform.device.reminders = PREVIOUS_REMINDERS;
  platform.api.setReplies('GET /reminders', replyWithJson({ items: [OUT_REMINDER], next: null }));
  return platform;
}

test("the server's reminders replace those on the device", async () => {
  const platform = createReminderPlatform();

  await renderApp(platform);

  expect(platform.device.reminders).toMatchObject([
    { title: 'Time to tap out', body: expect.stringContaining('16:00 WIB') },
  ]);
});

test.each([7, -7])(
  'a device clock that is %i minutes ahead reminds at the real time, never earlier',
  async (skewMin) => {
    const platform = createReminderPlatform();
    jest.setSystemTime(SERVER_NOW + skewMin * MINUTE_MS);

    await renderApp(platform);

    const delayMs = platform.device.reminders[0].at - skewMin * MINUTE_MS - Date.parse(SHIFT_END);
    expect(delayMs).toBeGreaterThanOrEqual(0);
    expect(delayMs).toBeLessThanOrEqual(10_000);
  },
);

test('a failed request keeps the reminders on the device', async () => {
  const platform = createReminderPlatform();
  platform.api.setReplies('GET /reminders', replyWithNetworkError());

  await renderApp(platform);

  expect(platform.device.reminders).toEqual(PREVIOUS_REMINDERS);
});

test.each([{ notificationsEnabled: false }, { role: 'monitor' }])(
  'a user with %j has no reminders',
  async (user) => {
    const platform = createReminderPlatform(user);

    await renderApp(platform);

    expect(platform.device.reminders).toEqual([]);
  },
);

test('Profile reports a denied notification permission', async () => {
  const platform = createReminderPlatform();
  platform.device.reminderAccess = 'denied';
  await renderApp(platform);

  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await advanceTime();

  expect(screen.getByText('Reminders are blocked')).toBeVisible();
});

test('only the in-tap reminder allows early delivery', async () => {
  const platform = createReminderPlatform();
  const items = [{ ...OUT_REMINDER, kind: 'in' }, OUT_REMINDER];
  platform.api.setReplies('GET /reminders', replyWithJson({ items, next: null }));

  await renderApp(platform);

  expect(platform.device.reminders).toMatchObject([
    { title: 'Time to tap in', allowsEarlyDelivery: true },
    { title: 'Time to tap out', allowsEarlyDelivery: false },
  ]);
});

describe('with inexact timing', () => {
  async function renderWithInexactTiming() {
    const platform = createReminderPlatform();
    platform.device.reminderAccess = 'inexact';
    platform.ports.reminders.openTimingSettings = jest.fn(async () => undefined);
    await renderApp(platform);
    return platform;
  }

  test('reminders are still scheduled', async () => {
    const { device } = await renderWithInexactTiming();

    expect(device.reminders).toMatchObject([{ title: 'Time to tap out' }]);
  });

  test('Profile opens the timing settings', async () => {
    const { ports } = await renderWithInexactTiming();
    fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
    await advanceTime();

    await pressButton('Open Settings');

    expect(ports.reminders.openTimingSettings).toHaveBeenCalledTimes(1);
  });

  test('reminders are scheduled again once timing is exact', async () => {
    AppState.addEventListener.mockClear();
    const { device } = await renderWithInexactTiming();
    device.reminders = [];

    device.reminderAccess = 'granted';
    act(() => {
      for (const [, listener] of AppState.addEventListener.mock.calls) listener('active');
    });
    await advanceTime();

    expect(device.reminders).toMatchObject([{ title: 'Time to tap out' }]);
  });
});
