import type { ScheduleOverview } from '@tapak/core/api/attendance';
import {
  findLocationRefusal,
  type LocationRefusal,
  type LocationReport,
} from '@tapak/core/rules/geofence';
import type { IntegritySignals, LocationFix } from '../../../ports';

export function toLocationReport(fix: LocationFix, signals: IntegritySignals): LocationReport {
  return {
    ...fix,
    mocked: fix.mocked || signals.simulated,
    mockApps: signals.mockApps.map((app) => app.packageName),
  };
}

/** Applies the server's rule on the phone, only to spare a selfie that would be refused. */
export function predictLocationRefusal(
  { fix, signals }: { fix: LocationFix; signals: IntegritySignals },
  { office, allowedMockApps }: ScheduleOverview,
): LocationRefusal | null {
  return findLocationRefusal(toLocationReport(fix, signals), office, allowedMockApps);
}
