import * as Location from 'expo-location';
import { Platform } from 'react-native';
import type { LocationAccess, LocationSource } from '../ports';
import { toLocationAccess, toLocationFix } from './locationResults';

const MAX_FIX_AGE_MS = 15_000;
const FIRST_FIX_TIMEOUT_MS = 45_000;

const WATCH_OPTIONS: Location.LocationOptions = {
  accuracy: Location.Accuracy.Highest,
  timeInterval: 1000,
  // Android's default of 25 m would report no better fix to a user who stands still.
  distanceInterval: 0,
  // Declining that dialog would end the watch, although GPS alone is sufficient.
  mayShowUserSettingsDialog: false,
};

async function checkAccess(): Promise<LocationAccess> {
  const [permission, servicesEnabled] = await Promise.all([
    Location.getForegroundPermissionsAsync(),
    Location.hasServicesEnabledAsync(),
  ]);
  return toLocationAccess(permission, servicesEnabled);
}

async function requestAccess(): Promise<LocationAccess> {
  if ((await checkAccess()) === 'granted') return 'granted';

  const { granted } = await Location.requestForegroundPermissionsAsync();
  if (granted && !(await Location.hasServicesEnabledAsync())) {
    // Shows Android's "turn on location" dialog, and rejects if the user declines.
    await Location.enableNetworkProviderAsync().catch(() => undefined);
  }
  return checkAccess();
}

/**
 * iOS starts a watch with its cached fix, however old. Android's timestamps can come from the
 * satellites, so they are not comparable with the device's clock.
 */
function isStaleFix(location: Location.LocationObject): boolean {
  return Platform.OS === 'ios' && Date.now() - location.timestamp > MAX_FIX_AGE_MS;
}

export const deviceLocation: LocationSource = {
  requestAccess,
  checkAccess,
  watchPosition(onFix, onError) {
    // The subscription arrives asynchronously, possibly after the caller has unsubscribed.
    let isWatching = true;
    // Android never calls the error handler of a running watch. A later fix is still delivered.
    const firstFixTimer = setTimeout(handleError, FIRST_FIX_TIMEOUT_MS);

    function handleLocation(location: Location.LocationObject): void {
      if (!isWatching || isStaleFix(location)) return;
      clearTimeout(firstFixTimer);
      onFix(toLocationFix(location));
    }

    function handleError(): undefined {
      if (isWatching) onError();
    }

    const subscriptionPromise = Location.watchPositionAsync(
      WATCH_OPTIONS,
      handleLocation,
      handleError,
    ).catch(handleError);

    return () => {
      isWatching = false;
      clearTimeout(firstFixTimer);
      void subscriptionPromise.then((subscription) => subscription?.remove());
    };
  },
};
