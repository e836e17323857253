import { useEffect, useState } from 'react';
import type {
  IntegritySignals,
  IntegritySource,
  LocationAccess,
  LocationFix,
} from '../../../ports';
import { useOnForeground, usePermission, usePorts } from '../../../shared/hooks';
import { createFixBuffer, type FixBuffer } from '../services/fixBuffer';

export type LocationProblem = Exclude<LocationAccess, 'granted'> | 'unavailable';

export type LocationReading =
  | { status: 'locating' }
  | { status: 'blocked'; problem: LocationProblem }
  | { status: 'located'; fix: LocationFix; signals: IntegritySignals };

export interface LocationReader {
  reading: LocationReading;
  readFreshFix: FixBuffer['readFreshFix'];
  /** Discards the reading, asks for permission again and starts over. */
  restartReading(): void;
}

function toReading(
  access: LocationAccess | null,
  fix: LocationFix | 'unavailable' | null,
  signals: IntegritySignals | null,
): LocationReading {
  if (access !== null && access !== 'granted') return { status: 'blocked', problem: access };
  if (fix === 'unavailable') return { status: 'blocked', problem: fix };
  return fix && signals ? { status: 'located', fix, signals } : { status: 'locating' };
}

/** Asks for permission and watches the position, only while the calling component is mounted. */
export function useLocationReading(integrity: IntegritySource): LocationReader {
  const { location } = usePorts();
  const { access, requestAccess } = usePermission(location);
  const [fixBuffer] = useState(createFixBuffer);
  const [fix, setFix] = useState<LocationFix | 'unavailable' | null>(null);
  const [signals, setSignals] = useState<IntegritySignals | null>(null);
  const [restartCount, setRestartCount] = useState(0);

  useEffect(() => {
    if (access !== 'granted') return undefined;
    let isCurrent = true;
    void integrity.readSignals().then((newSignals) => {
      if (isCurrent) setSignals(newSignals);
    });
    const stopWatching = location.watchPosition(
      (newFix) => {
        fixBuffer.addFix(newFix);
        setFix(newFix);
      },
      () => setFix('unavailable'),
    );
    return () => {
      isCurrent = false;
      stopWatching();
    };
  }, [access, restartCount, location, integrity, fixBuffer]);

  // While the app was in the background, the user may have installed or removed a mock app.
  useOnForeground(() => setRestartCount((count) => count + 1));

  return {
    reading: toReading(access, fix, signals),
    readFreshFix: fixBuffer.readFreshFix,
    restartReading() {
      setFix(null);
      setSignals(null);
      setRestartCount((count) => count + 1);
      requestAccess();
    },
  };
}
