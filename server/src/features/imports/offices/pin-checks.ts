import { computeDistanceM, type Coordinates } from '@tapak/core/rules/geofence';
import type { ImportReport } from '../report';

const OUTLIER_DISTANCE_M = 200_000;

function findMedian(values: number[]): number {
  return (
    values.toSorted((first, second) => first - second)[Math.floor((values.length - 1) / 2)] ?? 0
  );
}

export function findMedianPin(pins: Coordinates[]): Coordinates {
  return {
    lat: findMedian(pins.map((pin) => pin.lat)),
    lng: findMedian(pins.map((pin) => pin.lng)),
  };
}

/** An outlier whose mirror image is near the other offices has lost its sign. */
export function isAcrossEquator(pin: Coordinates, medianPin: Coordinates): boolean {
  const mirroredDistanceM = computeDistanceM({ lat: -pin.lat, lng: pin.lng }, medianPin);
  return (
    computeDistanceM(pin, medianPin) > OUTLIER_DISTANCE_M &&
    mirroredDistanceM < OUTLIER_DISTANCE_M / 3
  );
}

/** These are notices, not problems: a regency can span distant islands, and villages can share an office. */
export function reportUnlikelyPins(
  offices: { villageName: string; pin: Coordinates }[],
  medianPin: Coordinates,
  report: ImportReport,
): void {
  const seenPins = new Set<string>();
  for (const { villageName, pin } of offices) {
    const key = `${pin.lat} ${pin.lng}`;
    if (seenPins.has(key)) report.addNoticeItem('shared_pins', villageName);
    seenPins.add(key);
    if (computeDistanceM(pin, medianPin) > OUTLIER_DISTANCE_M)
      report.addNoticeItem('distant_pins', villageName);
  }
}
