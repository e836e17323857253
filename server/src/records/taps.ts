import { toIsoSql } from '../db/sql-fragments';
import { defineChainedTable } from './chain';

export const TAPS = defineChainedTable({
  name: 'taps',
  columns: [
    'id',
    'user_id',
    'village_id',
    'client_id',
    'date',
    'kind',
    'server_time',
    'device_time',
    'timezone',
    'lat',
    'lng',
    'accuracy_m',
    'distance_m',
    'mocked',
    'device_id',
    'selfie_key',
    'selfie_sha256',
    'late_min',
    'early_min',
  ],
});

/** A SQL subquery that gives the one row `tap` that meets `condition` as the API's `Tap`, or NULL. */
export function createTapJsonSql(condition: string): string {
  return `(
    SELECT json_build_object(
      'id', tap.id, 'userId', tap.user_id, 'clientId', tap.client_id, 'date', tap.date,
      'kind', tap.kind, 'serverTime', ${toIsoSql('tap.server_time')},
      'deviceTime', ${toIsoSql('tap.device_time')}, 'timezone', tap.timezone,
      'lat', tap.lat, 'lng', tap.lng, 'accuracyM', tap.accuracy_m, 'distanceM', tap.distance_m,
      'mocked', tap.mocked, 'selfieKey', tap.selfie_key,
      'lateMin', tap.late_min, 'earlyMin', tap.early_min,
      'flags', ARRAY(SELECT flag FROM tap_flags WHERE tap_id = tap.id ORDER BY flag),
      'disallowed', disallowal.id IS NOT NULL, 'disallowedReason', disallowal.note)
    FROM taps tap LEFT JOIN disallowed_taps disallowal ON disallowal.tap_id = tap.id
    WHERE ${condition})`;
}
