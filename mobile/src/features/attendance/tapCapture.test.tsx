import { act, screen } from '@testing-library/react-native';
import { AppState } from 'react-native';
import {
  delayReply,
  replyWithError,
  replyWithJson,
  replyWithNetworkError,
} from '../../../../dev/app/testing/fakeApi';
import {
  advanceTime,
  createSignedInPlatform,
  pressButton,
  renderApp,
} from '../../../../dev/app/testing/renderApp';
import { createOverview, createTap, FIX_AT_OFFICE } from '../../../../dev/app/testing/responses';

const tapReply = replyWithJson(createTap(), 201);
const MOCK_APP = { packageName: 'com.example.fakegps', label: 'Fake GPS' };

let platform;
beforeEach(() => {
  platform = createSignedInPlatform();
  AppState.addEventListener.mockClear();
});

async function openTapCapture() {
  await renderApp(platform);
  await pressButton('Tap In');
}

async function openConfirmation(...tapReplies) {
  platform.api.setReplies('POST /taps', ...tapReplies);
  await openTapCapture();
  await pressButton('Continue to selfie');
  await pressButton('Take selfie');
}

function getSentValues(fieldName) {
  return platform.api.getRequests('POST /taps').map((request) => request.body.get(fieldName));
}

async function returnToForeground() {
  const listeners = AppState.addEventListener.mock.calls.map(([, listener]) => listener);
  act(() => listeners.forEach((listener) => listener('active')));
  await advanceTime();
}

describe('the location step', () => {
  test.each([
    ['denied', 'Location access is needed'],
    ['approximate', 'Precise location is needed'],
    ['services_off', 'GPS is off'],
  ])('explains the access state %s', async (access, expectedTitle) => {
    platform.device.locationAccess = access;

    await openTapCapture();

    expect(screen.getByText(expectedTitle)).toBeVisible();
  });

  test('continues after permission is granted in Settings', async () => {
    platform.device.locationAccess = 'denied';
    await openTapCapture();
    await pressButton('Open Settings');
    platform.device.locationAccess = 'granted';

    await returnToForeground();

    expect(platform.device.openSettingsCount).toBe(1);
    expect(screen.getByText('You are at the office')).toBeVisible();
  });

  test('follows a weak fix as it improves', async () => {
    platform.device.fix = { ...FIX_AT_OFFICE, accuracyM: 51 };
    await openTapCapture();
    expect(screen.getByText('Weak GPS, move outdoors')).toBeVisible();
    expect(screen.getByRole('button', { name: 'Continue to selfie' })).toBeDisabled();

    act(() => platform.emitFix({ ...FIX_AT_OFFICE, accuracyM: 50 }));

    expect(screen.getByRole('button', { name: 'Continue to selfie' })).toBeEnabled();
  });

  test('reports a simulated location once, without a selfie', async () => {
    platform.device.signals.simulated = true;
    await openTapCapture();

    act(() => platform.emitFix({ ...FIX_AT_OFFICE, accuracyM: 5 }));
    await advanceTime();

    expect(getSentValues('mocked')).toEqual(['true']);
    expect(getSentValues('selfie')).toEqual([null]);
  });

  test('names an installed mock app', async () => {
    platform.device.signals.mockApps = [MOCK_APP];

    await openTapCapture();

    expect(screen.getByText(/Uninstall Fake GPS/)).toBeVisible();
  });

  test('accepts a mock-capable app that the regency allows', async () => {
    platform.device.signals.mockApps = [MOCK_APP];
    platform.api.setReplies(
      'GET /schedule',
      replyWithJson({ ...createOverview(), allowedMockApps: [MOCK_APP.packageName] }),
    );

    await openTapCapture();

    expect(screen.getByText('You are at the office')).toBeVisible();
  });

  test('watches the position only while Tap Capture is open', async () => {
    const stopWatching = jest.fn();
    platform.ports.location.watchPosition = jest.fn(() => stopWatching);
    await renderApp(platform);
    expect(platform.ports.location.watchPosition).not.toHaveBeenCalled();

    await pressButton('Tap In');
    await pressButton('Back');

    expect(stopWatching).toHaveBeenCalledTimes(1);
  });
});

describe('the selfie', () => {
  test('needs camera access', async () => {
    platform.device.cameraAccess = 'denied';
    await openTapCapture();

    await pressButton('Continue to selfie');

    expect(screen.getByText('Camera access is needed')).toBeVisible();
  });

  test('cannot be submitted after more than 5 minutes', async () => {
    await openConfirmation(tapReply);

    await advanceTime(7 * 60_000);

    expect(screen.getByText(/no longer recent/)).toBeVisible();
    expect(screen.queryByRole('button', { name: 'Submit' })).toBeNull();
  });
});

describe('submitting', () => {
  test('waits for a new fix if the last one is stale', async () => {
    await openConfirmation(tapReply);
    await advanceTime(60_000);
    await pressButton('Submit');

    act(() => platform.emitFix({ ...FIX_AT_OFFICE, accuracyM: 21 }));
    await advanceTime();

    expect(getSentValues('accuracyM')).toEqual(['21']);
  });

  test('offers Tap Out on Home before the overview has reloaded', async () => {
    await openConfirmation(tapReply);
    platform.api.setReplies('GET /schedule', delayReply(replyWithJson(createOverview()), 5000));

    await pressButton('Submit');

    expect(screen.getByRole('button', { name: 'Tap Out' })).toBeVisible();
  });

  test('sends the same clientId when retried after a 5xx', async () => {
    await openConfirmation(replyWithError('server_error'), tapReply);
    await pressButton('Submit');

    await pressButton('Retry');

    const [firstId, secondId] = getSentValues('clientId');
    expect(firstId).toEqual(expect.any(String));
    expect(secondId).toBe(firstId);
  });

  test("shows the server's refusal", async () => {
    await openConfirmation(replyWithError('outside_radius', { distanceM: 140, radiusM: 100 }));

    await pressButton('Submit');

    expect(screen.getByText('You are 140 m from the office; allowed 100 m')).toBeVisible();
  });

  test('queues nothing while offline', async () => {
    await openConfirmation(tapReply);
    act(() => platform.setOnline(false));
    await pressButton('Submit');

    act(() => platform.setOnline(true));
    await advanceTime(30_000);

    expect(screen.getByText('No connection, attendance not recorded')).toBeVisible();
    expect(platform.api.getRequests('POST /taps')).toHaveLength(0);
  });
});

describe('after a timeout', () => {
  beforeEach(async () => {
    await openConfirmation(delayReply(tapReply, 60_000));
    await pressButton('Submit');
  });

  test('a tap that the server stored is shown as recorded', async () => {
    const inTap = createTap({ clientId: getSentValues('clientId')[0] });
    platform.api.setReplies('GET /schedule', replyWithJson(createOverview({ state: 'in', inTap })));

    await advanceTime(15_000);

    expect(screen.getByText('Tapped in at 08:05 WIB')).toBeVisible();
  });

  test('a tap that the server lacks is shown as not recorded', async () => {
    await advanceTime(15_000);

    expect(screen.getByText('Attendance not recorded')).toBeVisible();
  });

  test('a tap is shown as not confirmed if the server cannot be asked', async () => {
    platform.api.setReplies('GET /schedule', replyWithNetworkError());

    await advanceTime(15_000);

    expect(screen.getByText('Attendance not confirmed')).toBeVisible();
  });
});

describe('after the connection drops during the request', () => {
  beforeEach(async () => {
    await openConfirmation(delayReply(replyWithNetworkError(), 1000), tapReply);
    await pressButton('Submit');
    act(() => platform.setOnline(false));
    await advanceTime(1000);
  });

  test('the tap is shown as not confirmed', () => {
    expect(screen.getByText('Attendance not confirmed')).toBeVisible();
  });

  test('a retry while offline leaves it not confirmed', async () => {
    await pressButton('Retry');

    expect(screen.getByText('Attendance not confirmed')).toBeVisible();
  });
});

test('a tap that another phone has already made returns to an updated Home', async () => {
  await openConfirmation(replyWithError('duplicate'));
  platform.api.setReplies(
    'GET /schedule',
    replyWithJson(createOverview({ state: 'in', inTap: createTap() })),
  );

  await pressButton('Submit');

  expect(screen.getByText('This tap is already recorded for today.')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Tap Out' })).toBeVisible();
});
