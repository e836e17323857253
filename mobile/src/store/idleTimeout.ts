const IDLE_TIMEOUT_MS = 15_000;

interface IdleTimeout {
  /** Aborts once `timeoutMs` passes without a call to `restartTimer`. */
  signal: AbortSignal;
  restartTimer(): void;
  clearTimer(): void;
}

/** Limits the pauses of a transfer, not its total time, so that a slow connection can finish. */
export function startIdleTimeout(timeoutMs = IDLE_TIMEOUT_MS): IdleTimeout {
  const controller = new AbortController();
  let timer: ReturnType<typeof setTimeout> | undefined;

  function clearTimer(): void {
    clearTimeout(timer);
  }

  function restartTimer(): void {
    clearTimer();
    timer = setTimeout(() => controller.abort(), timeoutMs);
  }

  restartTimer();
  return { signal: controller.signal, restartTimer, clearTimer };
}
