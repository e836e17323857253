import { fireEvent, screen } from '@testing-library/react-native';
import { replyWithError, replyWithJson } from '../../../../dev/app/testing/fakeApi';
import {
  advanceTime,
  createSignedInPlatform,
  pressButton,
  renderApp,
} from '../../../../dev/app/testing/renderApp';
import { INBOX_POLL_INTERVAL_MS } from './components/NotificationWatcher';

const ABSENCE = {
  id: 'notification-1',
  title: 'Marked absent',
  body: 'No attendance was recorded.',
  read: false,
  at: '2027-02-01T00:01:00+07:00',
  event: { kind: 'absence', date: '2027-01-31' },
};

/** Each request for the summary gets the next of `unreadCounts`. */
function createInboxPlatform(unreadCounts, user = {}) {
  const platform = createSignedInPlatform(user);
  const summaries = unreadCounts.map((count) =>
    replyWithJson({ unreadCount: count, totalCount: count, latest: count > 0 ? ABSENCE : null }),
  );
  platform.api.setReplies('GET /notifications/summary', ...summaries);
  platform.api.setReplies('GET /notifications', replyWithJson({ items: [ABSENCE], next: null }));
  return platform;
}

function installGateway(platform, token) {
  platform.ports.pushGateway = { register: async () => token, onNotification: () => jest.fn() };
}

describe('the watcher', () => {
  test('shows no toast for what was unread at launch', async () => {
    await renderApp(createInboxPlatform([2]));

    expect(screen.getByRole('button', { name: 'Notifications, 2 unread' })).toBeVisible();
    expect(screen.queryByText(ABSENCE.title)).toBeNull();
  });

  test.each([
    [1, ABSENCE.body],
    [3, '3 new notifications'],
  ])('shows one toast for a poll with %i arrivals', async (arrivalCount, expectedText) => {
    await renderApp(createInboxPlatform([0, arrivalCount]));

    await advanceTime(INBOX_POLL_INTERVAL_MS);

    expect(screen.getByText(expectedText)).toBeOnTheScreen();
  });

  test('reloads the data that an arrival concerns', async () => {
    const platform = createInboxPlatform([0, 1]);
    await renderApp(platform);
    const initialRequestCount = platform.api.getRequests('GET /schedule').length;

    await advanceTime(INBOX_POLL_INTERVAL_MS);

    expect(platform.api.getRequests('GET /schedule')).toHaveLength(initialRequestCount + 1);
  });

  test('updates the badge without a toast while the toggle is off', async () => {
    await renderApp(createInboxPlatform([0, 1], { notificationsEnabled: false }));

    await advanceTime(INBOX_POLL_INTERVAL_MS);

    expect(screen.getByRole('button', { name: 'Notifications, 1 unread' })).toBeVisible();
    expect(screen.queryByText(ABSENCE.title)).toBeNull();
  });
});

describe('with a gateway', () => {
  test('its token is stored as pushToken', async () => {
    const platform = createInboxPlatform([0]);
    installGateway(platform, 'gateway-token');

    await renderApp(platform);

    expect(platform.api.getRequests('PATCH /me')).toMatchObject([
      { body: { pushToken: 'gateway-token' } },
    ]);
  });

  test.each([
    ['a token replaces polling', 'gateway-token', 1],
    ['a refused permission falls back to polling', null, 2],
  ])('%s', async (_name, token, expectedRequestCount) => {
    const platform = createInboxPlatform([0]);
    installGateway(platform, token);
    await renderApp(platform);

    await advanceTime(INBOX_POLL_INTERVAL_MS);

    expect(platform.api.getRequests('GET /notifications/summary')).toHaveLength(
      expectedRequestCount,
    );
  });
});

test('a notification is unread again after the server fails to mark it', async () => {
  const platform = createInboxPlatform([1]);
  const route = `POST /notifications/${ABSENCE.id}/read`;
  platform.api.setReplies(route, replyWithError('server_error'));
  await renderApp(platform);
  await pressButton('Notifications, 1 unread');

  fireEvent(screen.getByRole('button', { name: /Marked absent/ }), 'accessibilityAction');
  await advanceTime();

  expect(platform.api.getRequests(route)).toHaveLength(1);
  expect(screen.getByText('Unread')).toBeVisible();
});

test('the toggle returns to its stored value after a failed save', async () => {
  const platform = createInboxPlatform([0]);
  platform.api.setReplies('PATCH /me', replyWithError('server_error'));
  await renderApp(platform);
  fireEvent.press(screen.getByRole('tab', { name: 'Profile' }));
  await advanceTime();

  fireEvent(screen.getByLabelText('Notifications'), 'valueChange', false);
  await advanceTime();

  expect(platform.api.getRequests('PATCH /me')).toHaveLength(1);
  expect(screen.getByText('E-mails, alerts and tap reminders')).toBeVisible();
});
