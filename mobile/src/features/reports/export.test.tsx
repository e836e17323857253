import { fireEvent, screen, within } from '@testing-library/react-native';
import { Modal, Text } from 'react-native';
import { replyWithError, replyWithJson } from '../../../../dev/app/testing/fakeApi';
import {
  advanceTime,
  createSignedInPlatform,
  pressButton,
  renderApp,
} from '../../../../dev/app/testing/renderApp';

const PENDING_EXPORT = {
  id: 'export-1',
  url: '/exports/export-1/file',
  fileName: 'Rekap.pdf',
  ready: false,
  progress: 0.4,
};
const READY_EXPORT = { ...PENDING_EXPORT, ready: true, progress: 1 };
const PROGRESS = {
  region: { id: 'subdistrict-1', type: 'subdistrict', name: 'Tanjung', subdistrictName: null },
  month: '2027-01',
  startedCount: 3,
  finalCount: 1,
  isFinal: false,
  officialCount: 33,
  throughDate: '2027-01-31',
  subdistricts: [],
  villages: [],
};

async function openExportScreen(portOverrides = {}) {
  const platform = createSignedInPlatform({ role: 'monitor', villageId: null, villageName: null });
  platform.api.setReplies('GET /reports', replyWithJson(PROGRESS));
  platform.api.setReplies('POST /exports', replyWithJson(PENDING_EXPORT));
  platform.api.setReplies('GET /exports/export-1', replyWithJson(READY_EXPORT));
  await renderApp({ ...platform, ports: { ...platform.ports, ...portOverrides } });
  fireEvent.press(screen.getByRole('tab', { name: 'Reports' }));
  await advanceTime();
  await pressButton('Export the recap');
  return platform;
}

test('a draft says how many villages it waits for', async () => {
  await openExportScreen();

  expect(screen.getByText(/2 villages have yet to finalise/)).toBeVisible();
});

test('a large file shows its progress', async () => {
  await openExportScreen();

  await pressButton('Export PDF');

  expect(screen.getByText('40%')).toBeVisible();
});

test('the share sheet opens by itself once a large file is ready', async () => {
  const { device } = await openExportScreen();

  await pressButton('Export PDF');
  await advanceTime(1000);

  expect(device.sharedFiles).toMatchObject([{ name: 'Rekap.pdf', mimeType: 'application/pdf' }]);
});

test('leaving the screen keeps the share sheet closed', async () => {
  const { device } = await openExportScreen();
  await pressButton('Export PDF');

  await pressButton('Back');
  await advanceTime(5000);

  expect(device.sharedFiles).toEqual([]);
});

test('a failed export can be retried', async () => {
  const { api, device } = await openExportScreen();
  api.setReplies('POST /exports', replyWithError('server_error'), replyWithJson(READY_EXPORT));
  await pressButton('Export PDF');

  await pressButton('Retry');

  expect(device.sharedFiles).toHaveLength(1);
});

test('a phone previews the downloaded PDF', async () => {
  await openExportScreen({ PdfPreview: ({ file }) => <Text>{`Preview of ${file.name}`}</Text> });
  await pressButton('Export PDF');
  await advanceTime(1000);

  await pressButton('View');

  expect(screen.getByText('Preview of Rekap.pdf')).toBeVisible();
});

test('a failed share is reported inside the preview', async () => {
  const { ports } = await openExportScreen({ PdfPreview: () => null });
  await pressButton('Export PDF');
  await advanceTime(1000);
  await pressButton('View');
  ports.files.shareFile = () => Promise.reject(new Error('No app accepts the file'));
  const preview = within(screen.UNSAFE_getByType(Modal));

  fireEvent.press(preview.getByRole('button', { name: 'Share' }));
  await advanceTime();

  expect(preview.getByText('Something went wrong. Try again.')).toBeVisible();
});
