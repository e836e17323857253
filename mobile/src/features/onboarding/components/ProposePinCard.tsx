import type { ReactElement } from 'react';

/** In Profile, and on Home while the village has no office. Renders nothing for a user who cannot propose a pin. */
export function ProposePinCard(): ReactElement | null {
  return null;
}
