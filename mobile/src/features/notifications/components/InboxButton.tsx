import type { ReactElement } from 'react';

/** The bell on the hero of a user's first screen. */
export function InboxButton(): ReactElement | null {
  return null;
}
