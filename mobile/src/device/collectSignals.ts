import type { IntegritySignals } from '../ports';

/** iOS can take about 10 s to deliver the fix that carries its simulated flag. */
const READ_TIMEOUT_MS = 15_000;

type SignalName = Exclude<keyof IntegritySignals, 'signalUnreadable'>;

export type SignalReaders = { [Name in SignalName]: () => Promise<IntegritySignals[Name]> };

/** Resolves to null if `readSignal` rejects or times out. */
function tryReadSignal<Value>(readSignal: () => Promise<Value>): Promise<Value | null> {
  return new Promise((resolve) => {
    const timer = setTimeout(() => resolve(null), READ_TIMEOUT_MS);
    void readSignal()
      .then(resolve, () => resolve(null))
      .finally(() => clearTimeout(timer));
  });
}

/** Reads all signals in parallel. An unreadable one flags the tap, but never refuses it. */
export async function collectSignals(
  readers: SignalReaders,
  fallbackDeviceId: string,
): Promise<IntegritySignals> {
  const values = await Promise.all([
    tryReadSignal(readers.deviceId),
    tryReadSignal(readers.simulated),
    tryReadSignal(readers.mockApps),
    tryReadSignal(readers.rooted),
    tryReadSignal(readers.emulator),
  ]);
  const [deviceId, simulated, mockApps, rooted, emulator] = values;

  return {
    deviceId: deviceId ?? fallbackDeviceId,
    simulated: simulated ?? false,
    mockApps: mockApps ?? [],
    rooted: rooted ?? false,
    emulator: emulator ?? false,
    signalUnreadable: values.includes(null),
  };
}
