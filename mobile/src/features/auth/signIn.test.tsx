import { fireEvent, screen } from '@testing-library/react-native';
import { delayReply, replyWithError, replyWithJson } from '../../../../dev/app/testing/fakeApi';
import {
  advanceTime,
  createSignedInPlatform,
  pressButton,
  renderApp,
} from '../../../../dev/app/testing/renderApp';
import {
  createCurrentUser,
  createOverview,
  createTap,
} from '../../../../dev/app/testing/responses';

const sessionReply = replyWithJson({ token: 'new-token', user: createCurrentUser() });

function typeText(label, text) {
  fireEvent.changeText(screen.getByLabelText(label), text);
}

async function openSignIn(loginReply) {
  const platform = createSignedInPlatform();
  platform.device.token = null;
  platform.api.setReplies('POST /auth/login', loginReply);
  await renderApp(platform);
  return platform;
}

async function submitSignIn(identifier = 'siti') {
  typeText('Employee ID or e-mail', identifier);
  typeText('Password', 'a password');
  await pressButton('Sign in');
}

async function submitFirstPassword(newPassword, repeatedPassword = newPassword) {
  typeText('Temporary password', 'temporary');
  typeText('New password', newPassword);
  typeText('Type it again', repeatedPassword);
  await pressButton('Save password');
}

async function signOut() {
  fireEvent.press(screen.getByRole('tab', { name: /Profile/ }));
  await advanceTime();
  await pressButton('Sign out');
  fireEvent.press(screen.getAllByRole('button', { name: 'Sign out' }).at(-1));
  await advanceTime();
}

describe('Sign In', () => {
  test('stores the token and opens Home', async () => {
    const { device } = await openSignIn(sessionReply);

    await submitSignIn();

    expect(device.token).toBe('new-token');
    expect(screen.getByRole('button', { name: 'Tap In' })).toBeVisible();
  });

  test('sends an identifier that contains "@" as the e-mail address', async () => {
    const { api } = await openSignIn(sessionReply);

    await submitSignIn(' siti@desa.example ');

    expect(api.getRequests('POST /auth/login')[0].body).toMatchObject({
      email: 'siti@desa.example',
    });
  });

  test('tells a disabled user whom to contact', async () => {
    await openSignIn(replyWithError('account_disabled'));

    await submitSignIn();

    expect(screen.getByText('Account disabled, contact your administrator')).toBeVisible();
  });

  test('translates field errors when the language changes', async () => {
    await openSignIn(sessionReply);
    await pressButton('Sign in');

    await pressButton('Indonesia');

    expect(screen.getAllByText('Wajib diisi')).toHaveLength(2);
  });
});

describe('a temporary password', () => {
  const newUser = { mustChangePassword: true, privacyAcknowledged: false };

  test('leads through a new password and the privacy notice to Home', async () => {
    const platform = createSignedInPlatform(newUser);
    platform.api.setReplies(
      'POST /auth/password',
      replyWithJson(createCurrentUser({ privacyAcknowledged: false })),
    );
    platform.api.setReplies('PATCH /me', replyWithJson(createCurrentUser()));
    await renderApp(platform);

    await submitFirstPassword('kopi pagi di balai');
    await pressButton('I understand');

    expect(screen.getByRole('button', { name: 'Tap In' })).toBeVisible();
  });

  test('is not changed if the two new passwords differ', async () => {
    const platform = createSignedInPlatform(newUser);
    await renderApp(platform);

    await submitFirstPassword('kopi pagi di balai', 'kopi sore di balai');

    expect(screen.getByText('The passwords differ')).toBeVisible();
    expect(platform.api.getRequests('POST /auth/password')).toHaveLength(0);
  });

  test("shows the server's field issue and keeps the input", async () => {
    const platform = createSignedInPlatform(newUser);
    const fields = [{ field: 'newPassword', code: 'common_password' }];
    platform.api.setReplies('POST /auth/password', replyWithError('invalid_input', { fields }));
    await renderApp(platform);

    await submitFirstPassword('password123');

    expect(screen.getByHintText('This password is too common')).toHaveDisplayValue('password123');
  });
});

describe('signing out', () => {
  test('clears the token even if the server fails', async () => {
    const platform = createSignedInPlatform();
    platform.api.setReplies('POST /auth/logout', replyWithError('server_error'));
    await renderApp(platform);

    await signOut();

    expect(platform.device.token).toBeNull();
  });

  test('leaves no cached data for the next user', async () => {
    const platform = createSignedInPlatform();
    platform.api.setReplies('POST /auth/login', sessionReply);
    platform.api.setReplies(
      'GET /schedule',
      replyWithJson(createOverview({ state: 'in', inTap: createTap() })),
    );
    await renderApp(platform);
    await signOut();
    platform.api.setReplies('GET /schedule', delayReply(replyWithJson(createOverview()), 5000));

    await submitSignIn();

    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Tap Out' })).toBeNull();
  });
});
