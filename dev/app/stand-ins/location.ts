import type { Coordinates } from '@tapak/core/rules/geofence';
import type { LocationAccess, LocationSource } from '@tapak/mobile/src/ports';
import { fetchSchedule } from '../devServerClient';
import { simulateFix } from './simulateFix';
import { settingsStore } from './stores';

const FIX_INTERVAL_MS = 500;
/** Where a user without an office stands: Central Java. */
const DEFAULT_ORIGIN: Coordinates = { lat: -7.4726, lng: 110.2198 };

async function getAccess(): Promise<LocationAccess> {
  const { position } = settingsStore.getValue();
  const isBlocked =
    position === 'denied' || position === 'approximate' || position === 'services_off';
  return isBlocked ? position : 'granted';
}

async function fetchOrigin(): Promise<Coordinates> {
  // The server refuses GET /schedule to a user outside a village.
  const schedule = await fetchSchedule().catch(() => null);
  return schedule?.office ?? DEFAULT_ORIGIN;
}

export const standInLocation: LocationSource = {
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
      onFix(simulateFix(origin, settingsStore.getValue().position, fixIndex));
      fixIndex += 1;
      setTimeout(emitFix, FIX_INTERVAL_MS);
    }

    void emitFix();
    return () => {
      isWatching = false;
    };
  },
};
