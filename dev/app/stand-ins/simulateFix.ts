import type { Coordinates } from '@tapak/core/rules/geofence';
import type { LocationFix } from '@tapak/mobile/src/ports';
import { getRandomNumber } from './random';
import type { StandInSettings } from './settings';

const METERS_PER_DEGREE = 111_195;
const AWAY_DISTANCE_M = 250;
const NORTHEAST_RAD = Math.PI / 4;
/** The accuracy of a receiver's first fixes, before it has found enough satellites. */
const WARM_UP_ACCURACIES_M = [70, 28, 14];
const STEADY_ACCURACY_M = 8;
const WEAK_ACCURACY_M = 85;

function moveCoordinates(origin: Coordinates, distanceM: number, bearingRad: number): Coordinates {
  const distanceDeg = distanceM / METERS_PER_DEGREE;
  const longitudeScale = Math.cos((origin.lat * Math.PI) / 180);
  return {
    lat: origin.lat + distanceDeg * Math.cos(bearingRad),
    lng: origin.lng + (distanceDeg * Math.sin(bearingRad)) / longitudeScale,
  };
}

/** Fix number `fixIndex` of a watch. When away, only the bearing jitters, not the distance. */
export function simulateFix(
  office: Coordinates,
  position: StandInSettings['position'],
  fixIndex: number,
): LocationFix {
  const coordinates =
    position === 'away'
      ? moveCoordinates(office, AWAY_DISTANCE_M, NORTHEAST_RAD + getRandomNumber(-0.01, 0.01))
      : moveCoordinates(
          office,
          getRandomNumber(10, 15),
          NORTHEAST_RAD + getRandomNumber(-0.2, 0.2),
        );
  const accuracyM =
    position === 'weak' ? WEAK_ACCURACY_M : (WARM_UP_ACCURACIES_M[fixIndex] ?? STEADY_ACCURACY_M);
  return {
    ...coordinates,
    accuracyM: accuracyM * getRandomNumber(0.85, 1.15),
    mocked: position === 'mocked',
  };
}
