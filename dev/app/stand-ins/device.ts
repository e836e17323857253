import type { Ports } from '@tapak/mobile/src/ports';
import { fetchCurrentUser } from '../devServerClient';
import { MOCK_APP } from './settings';
import { settingsStore } from './stores';

/** The signed-in user's phone. Its clock follows the dev clock, or every tap would be flagged. */
export function createStandInDevice(): Pick<Ports, 'integrity' | 'getDeviceTime'> {
  let clockOffsetMs = 0;

  return {
    getDeviceTime: () => Date.now() + clockOffsetMs,
    integrity: {
      async readSignals() {
        const user = await fetchCurrentUser().catch(() => null);
        if (user) clockOffsetMs = Date.parse(user.serverTime) - Date.now();
        const { position, device } = settingsStore.getValue();
        return {
          deviceId: user && device !== 'shared' ? `phone-${user.id}` : 'phone-shared',
          simulated: false,
          mockApps: position === 'mock_app' ? [MOCK_APP] : [],
          rooted: device === 'rooted',
          emulator: false,
          signalUnreadable: user === null,
        };
      },
    },
  };
}
