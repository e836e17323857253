import { act, fireEvent, screen } from '@testing-library/react-native';
import { replyWithError, replyWithJson } from '../../../../dev/app/testing/fakeApi';
import {
  advanceTime,
  createSignedInPlatform,
  pressButton,
  renderApp,
} from '../../../../dev/app/testing/renderApp';

let platform;
beforeEach(() => {
  platform = createSignedInPlatform();
  platform.api.setReplies('POST /auth/logout', replyWithJson({}));
});

async function signOutWhileOffline() {
  await renderApp(platform);
  act(() => platform.setOnline(false));
  fireEvent.press(screen.getByRole('tab', { name: /Profile/ }));
  await advanceTime();
  await pressButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTime();
}

function listRevokedTokens() {
  return platform.api.getRequests('POST /auth/logout').map(({ headers }) => headers.Authorization);
}

test('signing out while offline clears the local session at once', async () => {
  await signOutWhileOffline();

  expect(screen.getByRole('button', { name: 'Sign in' })).toBeVisible();
  expect(platform.device.token).toBeNull();
});

test('a sign-out made offline ends the server session on reconnect', async () => {
  await signOutWhileOffline();

  act(() => platform.setOnline(true));
  await advanceTime();

  expect(listRevokedTokens()).toEqual(['Bearer stored-token']);
  expect(platform.device.pendingSignOutToken).toBeNull();
});

test('a launch revokes the pending token, not the current one', async () => {
  platform.device.pendingSignOutToken = 'previous-token';

  await renderApp(platform);

  expect(listRevokedTokens()).toEqual(['Bearer previous-token']);
});

test('the pending token stays stored after a server error', async () => {
  platform.device.pendingSignOutToken = 'previous-token';
  platform.api.setReplies('POST /auth/logout', replyWithError('server_error'));

  await renderApp(platform);

  expect(platform.device.pendingSignOutToken).toBe('previous-token');
});
