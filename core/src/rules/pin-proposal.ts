import {
  findAccuracyRefusal,
  findMockRefusal,
  type LocationRefusal,
  type LocationReport,
} from './geofence';

/** The checks of a tap that need no office: a proposed pin must be a real and accurate fix. */
export function findFixRefusal(
  report: LocationReport,
  allowedMockApps: readonly string[],
): LocationRefusal | null {
  return findMockRefusal(report, allowedMockApps) ?? findAccuracyRefusal(report.accuracyM);
}
