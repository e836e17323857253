import { getLocalDate, truncateToMinute, type Instant, type IsoDate } from '@tapak/core/time';
import { useSyncExternalStore } from 'react';
import { selectClockOffsetMs } from '../../store/environmentSlice';
import { useCurrentUser, useStoreSelector } from '../../store/hooks';

const POLL_INTERVAL_MS = 1000;

function subscribeToClock(onTick: () => void): () => void {
  const timer = setInterval(onTick, POLL_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The server's time, truncated to the minute. Re-renders once a minute. */
export function useServerMinute(): Instant {
  const offsetMs = useStoreSelector(selectClockOffsetMs);
  return useSyncExternalStore(subscribeToClock, () => truncateToMinute(Date.now() + offsetMs));
}

/** The date at the user's office, by the server's clock. */
export function useOfficeToday(): IsoDate {
  const offsetMs = useStoreSelector(selectClockOffsetMs);
  const { timezone } = useCurrentUser();
  return useSyncExternalStore(subscribeToClock, () =>
    getLocalDate(Date.now() + offsetMs, timezone),
  );
}
