import type { Coordinates } from '@tapak/core/rules/geofence';
import type { LocationFix } from '@tapak/mobile/src/ports';
import { moveCoordinates } from '../../sample/coordinates';
import { getRandomNumber } from './random';
import type { StandInSettings } from './settings';

const AWAY_DISTANCE_M = 250;
const JITTER_M = 2.5;
const NORTHEAST_RAD = Math.PI / 4;
/** The accuracy of a receiver's first fixes, before it has found enough satellites. */
const WARM_UP_ACCURACIES_M = [70, 28, 14];
const STEADY_ACCURACY_M = 8;
const WEAK_ACCURACY_M = 85;

/** Fix number `fixIndex` of a watch. When away, only the bearing jitters, not the distance. */
export function simulateFix(
  office: Coordinates,
  position: StandInSettings['position'],
  fixIndex: number,
): LocationFix {
  const distanceM = position === 'away' ? AWAY_DISTANCE_M : getRandomNumber(10, 15);
  const bearingRad = NORTHEAST_RAD + getRandomNumber(-JITTER_M, JITTER_M) / distanceM;
  const accuracyM =
    position === 'weak' ? WEAK_ACCURACY_M : (WARM_UP_ACCURACIES_M[fixIndex] ?? STEADY_ACCURACY_M);
  return {
    ...moveCoordinates(office, distanceM * Math.cos(bearingRad), distanceM * Math.sin(bearingRad)),
    accuracyM: accuracyM * getRandomNumber(0.85, 1.15),
    mocked: position === 'mocked',
  };
}
