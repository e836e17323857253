import type { CurrentUser } from '@tapak/core/api/auth';
import { createApp } from '@tapak/mobile/src/app/createApp';
import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { replyWithJson } from './fakeApi';
import { createMemoryPlatform, type MemoryPlatform } from './memoryPorts';
import { createCurrentUser, createOverview, FIX_AT_OFFICE } from './responses';

declare const jest: { advanceTimersByTimeAsync(durationMs: number): Promise<void> };

/** Long enough for an immediate reply, the store's batched notification and the next request. */
const SETTLE_STEP_MS = 20;
const SETTLE_STEP_COUNT = 4;

/** A phone at the office with a stored token, and replies for `GET /me` and `GET /schedule`. */
export function createSignedInPlatform(user: Partial<CurrentUser> = {}): MemoryPlatform {
  const platform = createMemoryPlatform({ token: 'stored-token', fix: FIX_AT_OFFICE });
  platform.api.setReplies('GET /me', replyWithJson(createCurrentUser(user)));
  platform.api.setReplies('GET /schedule', replyWithJson(createOverview()));
  return platform;
}

/** Advances Jest's fake timers, then lets the app render and finish the requests that follow. */
export async function advanceTime(durationMs = 0): Promise<void> {
  await act(() => jest.advanceTimersByTimeAsync(durationMs));
  for (let step = 0; step < SETTLE_STEP_COUNT; step += 1) {
    await act(() => jest.advanceTimersByTimeAsync(SETTLE_STEP_MS));
  }
}

export async function renderApp({ ports }: MemoryPlatform): Promise<void> {
  const TapakApp = createApp(ports);
  render(<TapakApp />);
  await advanceTime();
}

export async function pressButton(name: string | RegExp): Promise<void> {
  fireEvent.press(screen.getByRole('button', { name }));
  await advanceTime();
}
