import type { ScheduleOverview } from '@tapak/core/api/attendance';
import type { Tap } from '@tapak/core/api/taps';
import { ERRORS } from '@tapak/core/errors/catalog';
import type { TapKind } from '@tapak/core/rules/tap';
import { useState } from 'react';
import type { LocalFile } from '../../../ports';
import { usePorts } from '../../../shared/hooks';
import { toApiFailure, type ApiFailure } from '../../../store/apiFailure';
import { attendanceEndpoints } from '../services/attendanceEndpoints';
import { useSubmitTapMutation } from '../services/tapEndpoints';
import type { LocationReader } from './useLocationReading';

export type TapFailure =
  | ApiFailure
  | { kind: 'no_fix' }
  /** The request timed out, and the server could not be asked whether it stored the tap. */
  | { kind: 'unconfirmed' };

export type TapOutcome =
  { status: 'recorded'; tap: Tap } | { status: 'failed'; failure: TapFailure };

function isRefusal(failure: ApiFailure): boolean {
  return failure.kind === 'rejected' && ERRORS[failure.code].status < 500;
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
  const [submitTap] = useSubmitTapMutation();
  const [loadOverview] = attendanceEndpoints.useLazyGetScheduleOverviewQuery();

  /** Without a refusal, the tap may be stored although its reply was lost. */
  async function resolveFailure(failure: ApiFailure): Promise<TapOutcome> {
    if (isRefusal(failure)) return { status: 'failed', failure };
    const overview = await loadOverview()
      .unwrap()
      .catch(() => null);
    const tap = findTap(overview, clientId);
    if (tap) return { status: 'recorded', tap };
    const isUnconfirmed = overview === null && failure.kind === 'timeout';
    return { status: 'failed', failure: isUnconfirmed ? { kind: 'unconfirmed' } : failure };
  }

  return async (selfie) => {
    const fix = reading.status === 'located' && (await readFreshFix());
    if (!fix) return { status: 'failed', failure: { kind: 'no_fix' } };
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
