import type { ReactElement } from 'react';

/** Mounted while a user is signed in. */
export function ReminderSync(): ReactElement | null {
  return null;
}
