import type { ErrorBody } from '@tapak/core/errors/catalog';
import { isAxiosError } from 'axios';
import { useEffect, useState, useSyncExternalStore } from 'react';
import type { TabStore } from '../stand-ins/createTabStore';

const POLL_INTERVAL_MS = 3000;

export function useTabStore<Value>(store: TabStore<Value>): Value {
  return useSyncExternalStore(store.subscribe, store.getValue);
}

/** The latest result of `fetchValue`; null before the first one and while it fails. */
export function usePolledValue<Value>(fetchValue: () => Promise<Value>): Value | null {
  const [value, setValue] = useState<Value | null>(null);

  useEffect(() => {
    const refreshValue = (): void => void fetchValue().then(setValue, () => setValue(null));
    refreshValue();
    const timer = setInterval(refreshValue, POLL_INTERVAL_MS);
    return () => clearInterval(timer);
  }, [fetchValue]);

  return value;
}

export type RunCommand = (command: () => Promise<void>) => void;

type CommandState = { kind: 'idle' } | { kind: 'running' } | { kind: 'failed'; message: string };

function describeError(error: unknown): string {
  const serverMessage = isAxiosError<ErrorBody>(error) && error.response?.data.error?.message;
  return serverMessage || String(error);
}

/** Runs a command on the dev server, then reloads the page so that the app shows its effect. */
export function useServerCommand(): { state: CommandState; runCommand: RunCommand } {
  const [state, setState] = useState<CommandState>({ kind: 'idle' });

  const runCommand: RunCommand = (command) => {
    setState({ kind: 'running' });
    command().then(
      () => window.location.reload(),
      (error: unknown) => setState({ kind: 'failed', message: describeError(error) }),
    );
  };

  return { state, runCommand };
}
