import type { ReactElement } from 'react';

/** On Home: the count of the user's pending applications. */
export function PendingApplicationsCard(): ReactElement | null {
  return null;
}
