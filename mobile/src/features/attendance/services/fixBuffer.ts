import type { LocationFix } from '../../../ports';

const MAX_FIX_AGE_MS = 10_000;
const FIX_TIMEOUT_MS = 15_000;

export interface FixBuffer {
  addFix(fix: LocationFix): void;
  /** Resolves to a fix no older than `MAX_FIX_AGE_MS`, or to null after `FIX_TIMEOUT_MS`. */
  readFreshFix(): Promise<LocationFix | null>;
}

export function createFixBuffer(): FixBuffer {
  let latest: { fix: LocationFix; receivedAt: number } | null = null;
  let onNextFix: ((fix: LocationFix) => void) | null = null;

  return {
    addFix(fix) {
      latest = { fix, receivedAt: Date.now() };
      onNextFix?.(fix);
      onNextFix = null;
    },
    async readFreshFix() {
      // The absolute difference also rejects an old fix after the device's clock was set back.
      if (latest && Math.abs(Date.now() - latest.receivedAt) <= MAX_FIX_AGE_MS) return latest.fix;
      return new Promise((resolve) => {
        const timer = setTimeout(() => resolve(null), FIX_TIMEOUT_MS);
        onNextFix = (fix) => {
          clearTimeout(timer);
          resolve(fix);
        };
      });
    },
  };
}
