import { screen } from '@testing-library/react-native';
import { replyWithError, replyWithJson } from '../../../../dev/app/testing/fakeApi';
import {
  advanceTime,
  createSignedInPlatform,
  pressButton,
  renderApp,
} from '../../../../dev/app/testing/renderApp';
import { createOverview, createTap } from '../../../../dev/app/testing/responses';

test("the clock follows the server's time, not the device's", async () => {
  jest.setSystemTime(Date.parse('2020-06-15T12:34:00Z'));
  await renderApp(createSignedInPlatform());

  await advanceTime(61_000);

  expect(screen.getByText('08:06')).toBeVisible();
  expect(screen.getByText('Monday, 1 February 2027')).toBeVisible();
});

test('Home reloads once the day that it shows has ended', async () => {
  const platform = createSignedInPlatform();
  const endingDay = {
    ...createOverview({ state: 'in', inTap: createTap() }),
    validUntil: '2027-02-01T08:06:00+07:00',
  };
  platform.api.setReplies(
    'GET /schedule',
    replyWithJson(endingDay),
    replyWithJson(createOverview()),
  );
  await renderApp(platform);
  expect(screen.getByRole('button', { name: 'Tap Out' })).toBeVisible();

  await advanceTime(61_000);

  expect(screen.getByRole('button', { name: 'Tap In' })).toBeVisible();
});

test.each([{ holidayName: 'Tahun Baru Imlek' }, { leaveType: 'sick' }])(
  'Home offers no tap on a day with %j',
  async (today) => {
    const platform = createSignedInPlatform();
    platform.api.setReplies('GET /schedule', replyWithJson(createOverview(today)));

    await renderApp(platform);

    expect(screen.getByText(/No tap is needed/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Tap In' })).toBeNull();
  },
);

test('Home offers no tap where a fake location cannot be detected', async () => {
  const platform = createSignedInPlatform();
  platform.ports.integrity = null;

  await renderApp(platform);

  expect(screen.getByText('Tap from your phone')).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Tap In' })).toBeNull();
});

test('Home keeps its tap button and offers Retry when a reload fails', async () => {
  const platform = createSignedInPlatform();
  const overview = { ...createOverview(), validUntil: '2027-02-01T08:06:00+07:00' };
  platform.api.setReplies('GET /schedule', replyWithJson(overview), replyWithError('server_error'));
  await renderApp(platform);

  await advanceTime(61_000);

  expect(screen.getByRole('button', { name: 'Retry' })).toBeVisible();
  expect(screen.getByRole('button', { name: 'Tap In' })).toBeVisible();
});

test('a week without any shift says whom to ask for a schedule', async () => {
  const platform = createSignedInPlatform();
  const overview = createOverview({ shift: null });
  platform.api.setReplies('GET /schedule', replyWithJson({ ...overview, week: [overview.today] }));
  await renderApp(platform);

  await pressButton(/No schedule yet/);

  expect(screen.getByText('Ask your administrator to set your working hours.')).toBeVisible();
});
