import type { DayRecord } from '@tapak/core/api/attendance';
import type { ReactElement } from 'react';

/** In the user's own Day Detail: starts a correction of `day`, or shows the one that exists. */
export function CorrectionAction(_props: {
  day: DayRecord;
  isMonthFinal: boolean;
}): ReactElement | null {
  return null;
}
