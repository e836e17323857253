import { act, fireEvent, screen } from '@testing-library/react-native';
import { DeviceEventEmitter, Platform } from 'react-native';
import { delayReply, replyWithError, replyWithJson } from '../../../../dev/app/testing/fakeApi';
import {
  advanceTime,
  createSignedInPlatform,
  pressButton,
  renderApp,
} from '../../../../dev/app/testing/renderApp';

const IMPORT_ROUTE = 'POST /admin/imports/regions';
const PREVIEW = {
  committed: false,
  created: 2,
  updated: 0,
  unchanged: 0,
  skipped: 0,
  problemCount: 0,
  problems: [],
  entries: [],
  notices: [],
  needsVillage: false,
};

async function chooseFile(replies, byteCount = 100) {
  const platform = createSignedInPlatform({ role: 'admin', villageId: null, villageName: null });
  const file = { uri: 'file:///wilayah.csv', name: 'wilayah.csv', mimeType: 'text/csv', byteCount };
  const files = { ...platform.ports.files, pickFiles: async () => [file] };
  platform.api.setReplies(IMPORT_ROUTE, ...replies);
  await renderApp({ ...platform, ports: { ...platform.ports, files } });
  fireEvent.press(screen.getByRole('tab', { name: 'Manage' }));
  await advanceTime();
  await pressButton(/^Import/);
  await pressButton('Choose a file');
  return platform;
}

test('a file with a problem cannot be confirmed', async () => {
  const problems = [{ sheet: null, row: 3, message: 'Name is empty.' }];
  await chooseFile([replyWithJson({ ...PREVIEW, problemCount: 1, problems })]);

  expect(screen.getByText('Name is empty.')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Import 2 records' })).toBeNull();
});

test('rows with the same problem share one message', async () => {
  const problems = [2, 3, 4, 5, 9].map((row) => ({ sheet: null, row, message: 'Name is empty.' }));
  await chooseFile([replyWithJson({ ...PREVIEW, problemCount: 5, problems })]);

  expect(screen.getByText('Also in rows 3–5, 9')).toBeOnTheScreen();
});

test('a commit that takes 30 seconds does not time out', async () => {
  await chooseFile([
    replyWithJson(PREVIEW),
    delayReply(replyWithJson({ ...PREVIEW, committed: true }), 30_000),
  ]);
  await pressButton('Import 2 records');
  await advanceTime(31_000);

  expect(screen.getByText('Import finished')).toBeOnTheScreen();
});

test('a failed commit can be repeated without choosing the file again', async () => {
  await chooseFile([
    replyWithJson(PREVIEW),
    replyWithError('server_error'),
    replyWithJson({ ...PREVIEW, committed: true }),
  ]);
  await pressButton('Import 2 records');
  await pressButton('Import 2 records');

  expect(screen.getByText('Import finished')).toBeOnTheScreen();
});

test('a file over 10 MB is refused without an upload', async () => {
  const { api } = await chooseFile([replyWithJson(PREVIEW)], 11 * 2 ** 20);

  expect(screen.getByText('The file is larger than 10 MB.')).toBeOnTheScreen();
  expect(api.getRequests(IMPORT_ROUTE)).toEqual([]);
});

if (Platform.OS === 'android') {
  test('the hardware back button returns from the preview to the choice of file', async () => {
    await chooseFile([replyWithJson(PREVIEW)]);

    act(() => DeviceEventEmitter.emit('hardwareBackPress'));
    await advanceTime();

    expect(screen.getByRole('button', { name: 'Choose a file' })).toBeOnTheScreen();
  });
}
