import type { ReactElement } from 'react';

/** In Profile: the user's personnel record and the way to the directory. */
export function PersonnelSection(): ReactElement | null {
  return null;
}
