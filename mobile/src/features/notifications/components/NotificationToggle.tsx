import type { ReactElement } from 'react';

/** In Profile: a `SwitchRow`. */
export function NotificationToggle(): ReactElement | null {
  return null;
}
