import type { TapKind } from '@tapak/core/rules/tap';
import { useEffect, useRef } from 'react';
import { usePorts } from '../../../shared/hooks';
import { useIsOnline } from '../../../store/hooks';
import { useReportMockAttemptMutation } from '../services/tapEndpoints';
import type { LocationReading } from './useLocationReading';

/** Reports a fake location to the server, once for each visit to Tap Capture. */
export function useMockReport(kind: TapKind, reading: LocationReading, isMock: boolean): void {
  const ports = usePorts();
  const isOnline = useIsOnline();
  const [reportMockAttempt] = useReportMockAttemptMutation();
  const hasReportedRef = useRef(false);

  useEffect(() => {
    if (!isMock || !isOnline || reading.status !== 'located' || hasReportedRef.current) return;
    hasReportedRef.current = true;
    const { fix, signals } = reading;
    void reportMockAttempt({ kind, fix, signals, deviceTime: ports.getDeviceTime() });
  }, [kind, reading, isMock, isOnline, ports, reportMockAttempt]);
}
