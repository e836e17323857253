export interface Coordinates {
  lat: number;
  lng: number;
}

export interface Geofence extends Coordinates {
  radiusM: number;
}

/** A position and the integrity signals that the phone read with it. */
export interface LocationReport extends Coordinates {
  accuracyM: number;
  mocked: boolean;
  /** Package names of installed apps that can supply a mock location. */
  mockApps: readonly string[];
}

export type LocationRefusal =
  | { code: 'mock'; mockApps: string[] }
  | { code: 'no_office' }
  | { code: 'weak_gps' }
  | { code: 'outside_radius'; distanceM: number; radiusM: number };

export const MIN_RADIUS_M = 20;
export const MAX_RADIUS_M = 500;
const MAX_ACCURACY_M = 50;
const MAX_ACCURACY_ALLOWANCE_M = 30;
const MEAN_EARTH_RADIUS_M = 6_371_000;

function toRadians(degrees: number): number {
  return (degrees * Math.PI) / 180;
}

/** The haversine distance, rounded to 1 cm so that floating-point error decides no boundary. */
export function computeDistanceM(from: Coordinates, to: Coordinates): number {
  const haversine =
    Math.sin(toRadians(to.lat - from.lat) / 2) ** 2 +
    Math.cos(toRadians(from.lat)) *
      Math.cos(toRadians(to.lat)) *
      Math.sin(toRadians(to.lng - from.lng) / 2) ** 2;
  const distanceM = 2 * MEAN_EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
  return Math.round(distanceM * 100) / 100;
}

/** An allowed app is ignored as an installed app, but never excuses a mocked fix. */
export function findMockRefusal(
  report: Pick<LocationReport, 'mocked' | 'mockApps'>,
  allowedMockApps: readonly string[],
): LocationRefusal | null {
  const mockApps = report.mockApps.filter((name) => !allowedMockApps.includes(name));
  return report.mocked || mockApps.length > 0 ? { code: 'mock', mockApps } : null;
}

export function findAccuracyRefusal(accuracyM: number): LocationRefusal | null {
  return accuracyM > MAX_ACCURACY_M ? { code: 'weak_gps' } : null;
}

function findRadiusRefusal(report: LocationReport, office: Geofence): LocationRefusal | null {
  const distanceM = computeDistanceM(report, office);
  const allowanceM = Math.min(report.accuracyM, MAX_ACCURACY_ALLOWANCE_M);
  if (distanceM <= office.radiusM + allowanceM) return null;
  return { code: 'outside_radius', distanceM: Math.round(distanceM), radiusM: office.radiusM };
}

/** The first reason to refuse a tap from this location, or null if there is none. */
export function findLocationRefusal(
  report: LocationReport,
  office: Geofence | null,
  allowedMockApps: readonly string[],
): LocationRefusal | null {
  const mockRefusal = findMockRefusal(report, allowedMockApps);
  if (mockRefusal) return mockRefusal;
  if (!office) return { code: 'no_office' };
  return findAccuracyRefusal(report.accuracyM) ?? findRadiusRefusal(report, office);
}
