import { startIdleTimeout } from './idleTimeout';

describe('startIdleTimeout', () => {
  beforeEach(() => jest.useFakeTimers());

  it('aborts after 15 s without progress', () => {
    const { signal } = startIdleTimeout();
    jest.advanceTimersByTime(15_000);
    expect(signal.aborted).toBe(true);
  });

  it('does not abort a slow download that makes progress', () => {
    const { signal, restartTimer } = startIdleTimeout();
    jest.advanceTimersByTime(14_000);
    restartTimer();
    jest.advanceTimersByTime(14_000);
    expect(signal.aborted).toBe(false);
  });
});
