import type { Coordinates } from '@tapak/core/rules/geofence';

const METERS_PER_DEGREE = 111_194.927;

export function moveCoordinates(origin: Coordinates, northM: number, eastM = 0): Coordinates {
  return {
    lat: origin.lat + northM / METERS_PER_DEGREE,
    lng: origin.lng + eastM / (METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180)),
  };
}
