import type { LocationReport } from '@tapak/core/rules/geofence';
import { randomUUID } from 'node:crypto';
import type { Transaction } from '../context';
import { appendRecord, defineChainedTable } from './chain';

export const SECURITY_EVENTS = defineChainedTable({
  name: 'security_events',
  columns: [
    'id',
    'user_id',
    'village_id',
    'kind',
    'source',
    'lat',
    'lng',
    'accuracy_m',
    'mocked',
    'mock_apps',
    'device_id',
    'at',
  ],
});

export interface MockAttempt {
  userId: string;
  villageId: string;
  source: 'tap' | 'pin_proposal';
  report: LocationReport & { deviceId?: string };
}

/** The caller must commit before it throws the `mock` refusal, or the event is rolled back. */
export async function recordMockAttempt(tx: Transaction, attempt: MockAttempt): Promise<void> {
  const { report } = attempt;
  await appendRecord(tx, attempt.villageId, SECURITY_EVENTS, {
    id: randomUUID(),
    user_id: attempt.userId,
    village_id: attempt.villageId,
    kind: 'mock',
    source: attempt.source,
    lat: report.lat,
    lng: report.lng,
    accuracy_m: report.accuracyM,
    mocked: report.mocked,
    mock_apps: report.mockApps,
    device_id: report.deviceId,
    at: tx.now(),
  });
}
