import type { Clock } from '@tapak/server/context';

export interface AdjustableClock extends Clock {
  /** A clock that is not frozen runs on from `time`. */
  setTime(time: Date | number, isFrozen?: boolean): void;
  isFrozen(): boolean;
}

export function createAdjustableClock(): AdjustableClock {
  let offsetMs = 0;
  let frozenAt: number | null = null;
  return {
    now: () => new Date(frozenAt ?? Date.now() + offsetMs),
    isFrozen: () => frozenAt !== null,
    setTime(time, isFrozen = false) {
      offsetMs = Number(time) - Date.now();
      frozenAt = isFrozen ? Number(time) : null;
    },
  };
}
