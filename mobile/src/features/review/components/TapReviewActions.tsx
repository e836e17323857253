import type { Tap } from '@tapak/core/api/taps';
import type { ReactElement } from 'react';

/** In Day Detail, at the foot of a tap's card: its flags, and the actions that the viewer may take. */
export function TapReviewActions(_props: { tap: Tap; isMonthFinal: boolean }): ReactElement | null {
  return null;
}
