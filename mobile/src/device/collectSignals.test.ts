import { collectSignals } from './collectSignals';

const MOCK_APPS = [{ packageName: 'com.example.fakegps', label: 'Fake GPS' }];
const rejectRead = () => Promise.reject(new Error('native call failed'));

function collectWith(readerOverrides) {
  const readers = {
    deviceId: async () => 'device-1',
    simulated: async () => false,
    mockApps: async () => [],
    rooted: async () => false,
    emulator: async () => false,
  };
  return collectSignals({ ...readers, ...readerOverrides }, 'fallback-id');
}

describe('collectSignals', () => {
  beforeEach(() => jest.useFakeTimers());

  it('sets no flag when every signal is read', async () => {
    expect(await collectWith({})).toMatchObject({ deviceId: 'device-1', signalUnreadable: false });
  });

  it('marks a failed read as unreadable, not as a mock', async () => {
    const signals = await collectWith({ simulated: rejectRead });
    expect(signals).toMatchObject({ simulated: false, signalUnreadable: true });
  });

  it('keeps the other signals when one read fails', async () => {
    const signals = await collectWith({ rooted: rejectRead, mockApps: async () => MOCK_APPS });
    expect(signals.mockApps).toEqual(MOCK_APPS);
  });

  it('uses the fallback id when the device id is unreadable', async () => {
    expect((await collectWith({ deviceId: rejectRead })).deviceId).toBe('fallback-id');
  });

  it('times out a read that never settles', async () => {
    const signalsPromise = collectWith({ simulated: () => new Promise(() => undefined) });
    await jest.advanceTimersByTimeAsync(15_000);
    expect((await signalsPromise).signalUnreadable).toBe(true);
  });
});
