import type { Tap, TapRequest } from '@tapak/core/api/taps';
import type { DayFacts } from '@tapak/core/rules/day';
import { computeDistanceM, type Geofence } from '@tapak/core/rules/geofence';
import { computeEarlyMin, computeLateMin } from '@tapak/core/rules/shift';
import { computeTapFlags } from '@tapak/core/rules/tap';
import type { Transaction } from '../../context';
import { createTimeOrderedId } from '../../records/ids';
import type { ImageContentType } from '../../records/images';
import { storeMedia } from '../../records/media';
import { findReuseEvidence, insertTap } from './queries';

export interface TapAttempt {
  userId: string;
  request: TapRequest;
  arrivedAt: Date;
}

export interface Selfie {
  bytes: Buffer;
  contentType: ImageContentType;
}

/** Stores an accepted tap with its selfie, flags and chain link. The caller settles its day. */
export async function storeTap(
  tx: Transaction,
  { userId, request, arrivedAt }: TapAttempt,
  selfie: Selfie,
  { date, villageId, timezone, shift }: DayFacts,
  office: Geofence,
): Promise<Tap> {
  const { kind, lat, lng } = request;
  const serverTime = arrivedAt.getTime();
  const deviceTime = Date.parse(request.deviceTime);
  const media = await storeMedia(tx, {
    ...selfie,
    purpose: 'selfie',
    ownerId: userId,
    regionId: villageId,
    fileName: `${date}-${kind}.${selfie.contentType === 'image/png' ? 'png' : 'jpg'}`,
  });
  const origin = { villageId, deviceId: request.deviceId ?? null, selfieSha256: media.sha256 };
  const reuseEvidence = await findReuseEvidence(tx, { userId, date, lat, lng }, origin);

  const tap: Tap = {
    id: createTimeOrderedId(arrivedAt),
    userId,
    clientId: request.clientId ?? null,
    date,
    kind,
    serverTime: arrivedAt.toISOString(),
    deviceTime: new Date(deviceTime).toISOString(),
    timezone,
    lat,
    lng,
    accuracyM: request.accuracyM,
    distanceM: computeDistanceM(request, office),
    mocked: request.mocked,
    selfieKey: media.key,
    lateMin: shift && kind === 'in' ? computeLateMin(shift, serverTime) : 0,
    earlyMin: shift && kind === 'out' ? computeEarlyMin(shift, serverTime) : 0,
    flags: computeTapFlags({ ...request, ...reuseEvidence, shift, serverTime, deviceTime }).sort(),
    disallowed: false,
    disallowedReason: null,
  };
  await insertTap(tx, tap, origin);
  return tap;
}
