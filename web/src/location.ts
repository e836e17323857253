import type { LocationAccess, LocationSource } from '@tapak/mobile/src/ports';

/** A browser prompts only when asked for a position. `timeout: 0` skips the wait for a fix. */
function requestAccess(): Promise<LocationAccess> {
  return new Promise((resolve) => {
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { timeout: 0, maximumAge: Infinity },
    );
  });
}

async function checkAccess(): Promise<LocationAccess> {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  return state === 'granted' ? 'granted' : 'denied';
}

/** Positions an office pin. It never serves a tap, because a browser has no mock flag. */
export const browserLocation: LocationSource = {
  requestAccess,
  checkAccess,
  watchPosition(onFix, onError) {
    const watchId = navigator.geolocation.watchPosition(
      ({ coords }) =>
        onFix({
          lat: coords.latitude,
          lng: coords.longitude,
          accuracyM: coords.accuracy,
          mocked: false,
        }),
      () => onError(),
      { enableHighAccuracy: true },
    );
    return () => navigator.geolocation.clearWatch(watchId);
  },
};
