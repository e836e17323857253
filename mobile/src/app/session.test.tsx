import { act, screen } from '@testing-library/react-native';
import { delayReply, replyWithError, replyWithJson } from '../../../dev/app/testing/fakeApi';
import {
  advanceTime,
  createSignedInPlatform,
  pressButton,
  renderApp,
} from '../../../dev/app/testing/renderApp';
import { createCurrentUser, createOverview } from '../../../dev/app/testing/responses';

const overviewReply = replyWithJson(createOverview());

describe('launch with a stored token', () => {
  test('sends the token, the language and the app version', async () => {
    const platform = createSignedInPlatform();

    await renderApp(platform);

    expect(platform.api.getRequests('GET /me')[0].headers).toMatchObject({
      Authorization: 'Bearer stored-token',
      'Accept-Language': 'en',
      'X-App-Version': '1.0.0',
    });
  });

  test("shows Home after one round trip if the device's last user was village staff", async () => {
    const platform = createSignedInPlatform();
    platform.ports.preferenceStorage.writeValue('lastRole', 'official');
    platform.api.setReplies('GET /me', delayReply(replyWithJson(createCurrentUser()), 1000));
    platform.api.setReplies('GET /schedule', delayReply(overviewReply, 1000));
    await renderApp(platform);

    await advanceTime(1000);

    expect(screen.getByRole('button', { name: 'Tap In' })).toBeVisible();
    expect(platform.api.getRequests('GET /schedule')).toHaveLength(1);
  });

  test('keeps the session while offline, and continues on reconnect', async () => {
    const platform = createSignedInPlatform();
    platform.setOnline(false);
    await renderApp(platform);
    expect(screen.getByText('No connection')).toBeVisible();

    act(() => platform.setOnline(true));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Tap In' })).toBeVisible();
  });

  test('asks for an update if the server refuses the version', async () => {
    const platform = createSignedInPlatform();
    platform.api.setReplies('GET /me', replyWithError('app_outdated', { minVersion: '2.0.0' }));

    await renderApp(platform);

    expect(screen.getByText(/Update to version 2\.0\.0/)).toBeVisible();
    expect(platform.device.token).toBe('stored-token');
  });
});

describe('failed and slow replies', () => {
  test('a 401 clears the token and returns to Sign In', async () => {
    const platform = createSignedInPlatform();
    platform.api.setReplies('GET /schedule', replyWithError('session_ended'));

    await renderApp(platform);

    expect(screen.getByText('Your session has ended. Sign in again.')).toBeVisible();
    expect(platform.device.token).toBeNull();
  });

  test('a 5xx shows Retry, which loads the data', async () => {
    const platform = createSignedInPlatform();
    platform.api.setReplies('GET /schedule', replyWithError('server_error'), overviewReply);
    await renderApp(platform);
    expect(screen.getByText('The server had a problem. Try again.')).toBeVisible();

    await pressButton('Retry');

    expect(screen.getByRole('button', { name: 'Tap In' })).toBeVisible();
  });

  test("a proxy's HTML error page is shown as a server error", async () => {
    const platform = createSignedInPlatform();
    platform.api.setReplies('GET /schedule', replyWithJson('<h1>Bad Gateway</h1>', 502));

    await renderApp(platform);

    expect(screen.getByText('The server had a problem. Try again.')).toBeVisible();
  });

  test('a slow reply shows a skeleton until it arrives', async () => {
    const platform = createSignedInPlatform();
    platform.api.setReplies('GET /schedule', delayReply(overviewReply, 14_000));
    await renderApp(platform);
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();

    await advanceTime(14_000);

    expect(screen.getByRole('button', { name: 'Tap In' })).toBeVisible();
  });

  test('a request times out after 15 s and shows Retry', async () => {
    const platform = createSignedInPlatform();
    platform.api.setReplies('GET /schedule', delayReply(overviewReply, 60_000));
    await renderApp(platform);

    await advanceTime(15_000);

    expect(screen.getByText(/took too long/)).toBeVisible();
    expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  });
});

test.each([
  [{ role: 'official' }, 'Home History Leave Profile'],
  [{ role: 'official', actingTiers: ['head'] }, 'Home History Leave Approvals Dashboard Profile'],
  [{ role: 'secretary' }, 'Home History Leave Approvals Dashboard Profile'],
  [{ role: 'monitor' }, 'Dashboard Review Reports Profile'],
  [{ role: 'admin' }, 'Dashboard Review Reports Manage Profile'],
])('%j has the tabs %s', async (user, expectedNames) => {
  await renderApp(createSignedInPlatform(user));

  const tabs = screen.getAllByRole('tab');
  const names = expectedNames.split(' ');
  expect(tabs).toHaveLength(names.length);
  names.forEach((name, index) => expect(tabs[index]).toHaveTextContent(name, { exact: false }));
});
