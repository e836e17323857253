import { useCallback, useEffect, useState } from 'react';
import { useOnForeground } from './useOnForeground';

interface PermissionSource<Access> {
  requestAccess(): Promise<Access>;
  checkAccess(): Promise<Access>;
}

interface Permission<Access> {
  /** Null until the user has answered the prompt. */
  access: Access | 'denied' | null;
  requestAccess(): void;
}

/** Prompts on mount, and checks again on return to the foreground, such as from Settings. */
export function usePermission<Access extends string>(
  source: PermissionSource<Access>,
): Permission<Access> {
  const [access, setAccess] = useState<Access | 'denied' | null>(null);

  const requestAccess = useCallback(() => {
    source.requestAccess().then(setAccess, () => setAccess('denied'));
  }, [source]);

  useEffect(requestAccess, [requestAccess]);
  useOnForeground(() => {
    if (access !== null) source.checkAccess().then(setAccess, () => setAccess('denied'));
  });
  return { access, requestAccess };
}
