import type { ScheduleOverview } from '@tapak/core/api/attendance';
import type { Tap } from '@tapak/core/api/taps';
import { ERRORS } from '@tapak/core/errors/catalog';
import type { TapKind } from '@tapak/core/rules/tap';
import { useRef, useState } from 'react';
import type { LocalFile } from '../../../ports';
import { usePorts } from '../../../shared/hooks';
import { toApiFailure, type ApiFailure } from '../../../store/apiFailure';
import { useIsOnline } from '../../../store/hooks';
import { attendanceEndpoints } from '../services/attendanceEndpoints';
import { useSubmitTapMutation } from '../services/tapEndpoints';
import type { LocationReader } from './useLocationReading';

export type TapFailure =
  | ApiFailure
  | { kind: 'no_fix' }
  /** A request got no reply, and the server could not be asked whether it stored the tap. */
  | { kind: 'unconfirmed' };

export type TapOutcome =
  { status: 'recorded'; tap: Tap } | { status: 'failed'; failure: TapFailure };

function isRefusal(failure: ApiFailure): boolean {
  return failure.kind === 'rejected' && ERRORS[failure.code].status < 500;
}

/** Whether the day needs no such tap, so that no retry can succeed. */
export function isFinalRefusal(failure: TapFailure): boolean {
  return (
    failure.kind === 'rejected' &&
    ['duplicate', 'leave_or_holiday', 'no_in_tap'].includes(failure.code)
  );
}

function findTap(overview: ScheduleOverview | null, clientId: string): Tap | null {
  return overview?.lastTap?.clientId === clientId ? overview.lastTap : null;
}

/** Returns a function that sends the tap with a fresh fix. Every call sends the same `clientId`. */
export function useTapSubmission(
  kind: TapKind,
  { reading, readFreshFix }: LocationReader,
): (selfie: LocalFile) => Promise<TapOutcome> {
  const ports = usePorts();
  const [clientId] = useState(() => ports.createId());
  const isOnline = useIsOnline();
  const isUnconfirmedRef = useRef(false);
  const [submitTap] = useSubmitTapMutation();
  const [loadOverview] = attendanceEndpoints.useLazyGetScheduleOverviewQuery();

  /** While an earlier attempt may be stored, no failure is reported as "not recorded". */
  function toFailedOutcome(failure: TapFailure): TapOutcome {
    return {
      status: 'failed',
      failure: isUnconfirmedRef.current ? { kind: 'unconfirmed' } : failure,
    };
  }

  /** Without a refusal, the tap may be stored although its reply was lost. */
  async function resolveFailure(failure: ApiFailure): Promise<TapOutcome> {
    if (isRefusal(failure)) return { status: 'failed', failure };
    const overview = await loadOverview()
      .unwrap()
      .catch(() => null);
    const tap = findTap(overview, clientId);
    if (tap) return { status: 'recorded', tap };
    isUnconfirmedRef.current = overview === null;
    return toFailedOutcome(failure);
  }

  return async (selfie) => {
    if (!isOnline) return toFailedOutcome({ kind: 'offline' });
    const fix = reading.status === 'located' && (await readFreshFix());
    if (!fix) return toFailedOutcome({ kind: 'no_fix' });
    const { data: tap, error } = await submitTap({
      kind,
      fix,
      signals: reading.signals,
      deviceTime: ports.getDeviceTime(),
      clientId,
      selfie,
    });
    return tap ? { status: 'recorded', tap } : resolveFailure(toApiFailure(error));
  };
}
