import type { Tap, TapRequest } from '@tapak/core/api/taps';
import type { FlagEvidence } from '@tapak/core/rules/tap';
import type { Transaction } from '../../context';
import { prepareStatement, queryOne } from '../../db/database';
import { appendRecord } from '../../records/chain';
import { createTapJsonSql, TAPS } from '../../records/taps';

/** The stored fields of a tap that the API does not return. */
export interface TapOrigin {
  villageId: string;
  deviceId: string | null;
  selfieSha256: Buffer;
}

export type ReuseEvidence = Pick<
  FlagEvidence,
  'isDeviceShared' | 'isSelfieReused' | 'areCoordinatesReused'
>;

// A phone that was sold or handed on stops raising the flag after this many days.
const SHARED_DEVICE_WINDOW_DAYS = 30;

/** The stored taps of those attempts that are retries. */
export async function listTapsByClientIds(
  tx: Transaction,
  attempts: { userId: string; request: TapRequest }[],
): Promise<Tap[]> {
  const rows = await tx.query<{ tap: Tap }>(
    // LIMIT keeps the subquery an index lookup, even in a plan made while `taps` was small.
    prepareStatement(`SELECT ${createTapJsonSql('tap.id = t.id')} AS tap
        FROM json_to_recordset($1) AS attempt("userId" uuid, "clientId" text), LATERAL (
          SELECT id FROM taps WHERE user_id = "userId" AND client_id = "clientId" LIMIT 1
        ) t`),
    [
      JSON.stringify(
        attempts.map(({ userId, request }) => ({ userId, clientId: request.clientId })),
      ),
    ],
  );
  return rows.map((row) => row.tap);
}

export function findReuseEvidence(
  tx: Transaction,
  tap: Pick<Tap, 'userId' | 'date' | 'lat' | 'lng'>,
  origin: TapOrigin,
): Promise<ReuseEvidence> {
  const deviceTapsSql = `SELECT FROM taps
    WHERE device_id = $5 AND date >= $2::date - ${SHARED_DEVICE_WINDOW_DAYS}`;
  // The index serves `<` and `>`. With `<>`, each of the user's own taps would be read.
  return queryOne<ReuseEvidence>(
    tx,
    prepareStatement(`SELECT
        EXISTS (${deviceTapsSql} AND user_id < $1) OR EXISTS (${deviceTapsSql} AND user_id > $1)
          AS is_device_shared,
        EXISTS (SELECT FROM taps WHERE selfie_sha256 = $6) AS is_selfie_reused,
        EXISTS (SELECT FROM taps WHERE lat = $3 AND lng = $4 AND user_id = $1 AND date < $2)
          AS are_coordinates_reused`),
    [tap.userId, tap.date, tap.lat, tap.lng, origin.deviceId, origin.selfieSha256],
  );
}

/** Stores the tap's flags. `shared_device` also goes on that day's other taps from the phone. */
async function insertFlags(tx: Transaction, tap: Tap, origin: TapOrigin): Promise<void> {
  await tx.query(
    `INSERT INTO tap_flags (tap_id, flag, village_id, date)
     SELECT $1::uuid, unnest($2::text[]), $3::uuid, $4::date
     UNION ALL
     SELECT id, 'shared_device', village_id, date FROM taps
     WHERE 'shared_device' = ANY($2) AND device_id = $5 AND date = $4
     ON CONFLICT DO NOTHING`,
    [tap.id, tap.flags, origin.villageId, tap.date, origin.deviceId],
  );
}

export async function insertTap(tx: Transaction, tap: Tap, origin: TapOrigin): Promise<void> {
  await appendRecord(tx, origin.villageId, TAPS, {
    id: tap.id,
    user_id: tap.userId,
    village_id: origin.villageId,
    client_id: tap.clientId,
    date: tap.date,
    kind: tap.kind,
    server_time: tap.serverTime,
    device_time: tap.deviceTime,
    timezone: tap.timezone,
    lat: tap.lat,
    lng: tap.lng,
    accuracy_m: tap.accuracyM,
    distance_m: tap.distanceM,
    mocked: tap.mocked,
    device_id: origin.deviceId,
    selfie_key: tap.selfieKey,
    selfie_sha256: origin.selfieSha256,
    late_min: tap.lateMin,
    early_min: tap.earlyMin,
  });
  if (tap.flags.length > 0) await insertFlags(tx, tap, origin);
}
