import type { LocationObject, LocationPermissionResponse } from 'expo-location';
import type { LocationAccess, LocationFix } from '../ports';

/** Stands in for a missing accuracy, and is far too weak for a tap. */
const UNKNOWN_ACCURACY_M = 1000;

export function toLocationAccess(
  permission: Pick<LocationPermissionResponse, 'granted' | 'android' | 'ios'>,
  servicesEnabled: boolean,
): LocationAccess {
  // Checked first, because iOS reports the permission as denied while location services are off.
  if (!servicesEnabled) return 'services_off';
  if (!permission.granted) return 'denied';
  const isApproximate =
    permission.android?.accuracy === 'coarse' || permission.ios?.accuracy === 'reduced';
  return isApproximate ? 'approximate' : 'granted';
}

export function toLocationFix({ coords, mocked }: LocationObject): LocationFix {
  // A fix without an accuracy has 0 on Android and a negative value on iOS.
  const accuracyM = coords.accuracy ?? 0;
  return {
    lat: coords.latitude,
    lng: coords.longitude,
    accuracyM: accuracyM > 0 ? accuracyM : UNKNOWN_ACCURACY_M,
    mocked: mocked === true,
  };
}
