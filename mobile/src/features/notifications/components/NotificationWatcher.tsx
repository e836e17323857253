import type { ReactElement } from 'react';

/** Mounted while a user is signed in. */
export function NotificationWatcher(): ReactElement | null {
  return null;
}
