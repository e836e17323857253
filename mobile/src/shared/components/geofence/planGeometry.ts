import { computeDistanceM, type Coordinates, type Geofence } from '@tapak/core/rules/geofence';

interface Point {
  x: number;
  y: number;
}

interface PlanGeometry {
  officePoint: Point;
  positionPoint: Point | null;
  radiusPx: number;
}

const MARGIN_PX = 28;
/** A farther position is drawn at this many radii, so that the circle stays readable. */
const MAX_DRAWN_RADII = 3.5;

/** The position relative to the office, in radii, with north up. */
function computeOffset(office: Geofence, position: Coordinates): Point {
  const length = Math.min(computeDistanceM(office, position) / office.radiusM, MAX_DRAWN_RADII);
  const east = (position.lng - office.lng) * Math.cos((office.lat * Math.PI) / 180);
  const bearing = Math.atan2(east, position.lat - office.lat);
  return { x: length * Math.sin(bearing), y: -length * Math.cos(bearing) };
}

/** Fits the office's circle and the position into `size`. */
export function computePlanGeometry(
  office: Geofence,
  position: Coordinates | null,
  size: { width: number; height: number },
): PlanGeometry {
  const offset = position ? computeOffset(office, position) : { x: 0, y: 0 };
  const left = Math.min(-1, offset.x);
  const right = Math.max(1, offset.x);
  const top = Math.min(-1, offset.y);
  const bottom = Math.max(1, offset.y);
  const radiusPx = Math.min(
    (size.width - 2 * MARGIN_PX) / (right - left),
    (size.height - 2 * MARGIN_PX) / (bottom - top),
  );
  const officePoint = {
    x: (size.width - (left + right) * radiusPx) / 2,
    y: (size.height - (top + bottom) * radiusPx) / 2,
  };
  const positionPoint = position && {
    x: officePoint.x + offset.x * radiusPx,
    y: officePoint.y + offset.y * radiusPx,
  };
  return { officePoint, positionPoint, radiusPx };
}
