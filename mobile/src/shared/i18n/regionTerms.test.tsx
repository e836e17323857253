import { screen } from '@testing-library/react-native';
import { replyWithJson } from '../../../../dev/app/testing/fakeApi';
import { createSignedInPlatform, renderApp } from '../../../../dev/app/testing/renderApp';
import { createCurrentUser } from '../../../../dev/app/testing/responses';

test.each([
  ['Kepala Desa', 'Sakit · di Kades'],
  ['Keuchik', 'Sakit · di Keuchik'],
])('a regency whose word for the Head is %s reads "%s"', async (head, expectedText) => {
  const terms = { ...createCurrentUser().terms, head };
  const platform = createSignedInPlatform({ terms, language: 'id' });
  platform.ports.deviceLanguage = 'id';
  const application = { id: 'a-1', type: 'sick', status: 'pending_head' };
  platform.api.setReplies(
    'GET /leave',
    replyWithJson({ items: [application], next: null, totalCount: 1 }),
  );

  await renderApp(platform);

  expect(screen.getByText(expectedText)).toBeVisible();
});
