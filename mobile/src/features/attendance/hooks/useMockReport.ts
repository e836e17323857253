import { useEffect, useEffectEvent, useRef } from 'react';
import { useIsOnline } from '../../../store/hooks';

/**
 * Calls `sendAttempt` once for each mount, as soon as `isMock` is true and the app is online.
 * The server refuses the attempt and stores it as a security event.
 */
export function useMockReport(isMock: boolean, sendAttempt: () => void): void {
  const isOnline = useIsOnline();
  const hasReportedRef = useRef(false);
  const reportAttempt = useEffectEvent(sendAttempt);

  useEffect(() => {
    if (!isMock || !isOnline || hasReportedRef.current) return;
    hasReportedRef.current = true;
    reportAttempt();
  }, [isMock, isOnline]);
}
