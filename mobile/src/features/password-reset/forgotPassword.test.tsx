import { screen } from '@testing-library/react-native';
import { replyWithJson, replyWithNetworkError } from '../../../../dev/app/testing/fakeApi';
import { createMemoryPlatform } from '../../../../dev/app/testing/memoryPorts';
import { pressButton, renderApp } from '../../../../dev/app/testing/renderApp';

test.each([
  ['without SMTP', replyWithJson({ available: false })],
  ['with the server unreachable', replyWithNetworkError()],
])('%s, the screen says whom to ask and offers no code', async (_name, reply) => {
  const platform = createMemoryPlatform();
  platform.api.setReplies('GET /auth/password-reset', reply);
  await renderApp(platform);

  await pressButton('Forgot your password?');

  expect(screen.getByText('Village Secretary or Village Head')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Send code' })).toBeNull();
});
