import type { ScheduleOverview } from '@tapak/core/api/attendance';
import type { Coordinates } from '@tapak/core/rules/geofence';
import type { LocationAccess, LocationSource } from '@tapak/mobile/src/ports';
import type { AxiosInstance } from 'axios';
import type { StandInSettings } from './settings';
import { simulateFix } from './simulateFix';

const FIX_INTERVAL_MS = 500;
/** Where a user without an office stands: Central Java. */
const DEFAULT_ORIGIN: Coordinates = { lat: -7.4726, lng: 110.2198 };

/** A GPS receiver whose position is relative to the signed-in user's office. */
export function createStandInLocation(
  client: AxiosInstance,
  getPosition: () => StandInSettings['position'],
): LocationSource {
  async function getAccess(): Promise<LocationAccess> {
    const position = getPosition();
    const isBlocked =
      position === 'denied' || position === 'approximate' || position === 'services_off';
    return isBlocked ? position : 'granted';
  }

  async function fetchOrigin(): Promise<Coordinates> {
    // The server refuses GET /schedule to a user outside a village.
    const response = await client.get<ScheduleOverview>('/schedule').catch(() => null);
    return response?.data.office ?? DEFAULT_ORIGIN;
  }

  return {
    requestAccess: getAccess,
    checkAccess: getAccess,
    watchPosition(onFix, onError) {
      const originPromise = fetchOrigin();
      let isWatching = true;
      let fixIndex = 0;

      async function emitFix(): Promise<void> {
        const [origin, access] = await Promise.all([originPromise, getAccess()]);
        if (!isWatching) return;
        if (access !== 'granted') return onError();
        onFix(simulateFix(origin, getPosition(), fixIndex));
        fixIndex += 1;
        setTimeout(emitFix, FIX_INTERVAL_MS);
      }

      void emitFix();
      return () => {
        isWatching = false;
      };
    },
  };
}
