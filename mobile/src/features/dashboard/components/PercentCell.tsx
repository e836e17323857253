import { isLowAttendance } from '@tapak/core/rules/attention';
import type { ReactElement } from 'react';
import { AppText } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';

export function AttendanceCell({ attendancePct }: { attendancePct: number | null }): ReactElement {
  const { formatPercent } = useFormatters();
  return (
    <AppText
      variant="small"
      weight="bold"
      color={isLowAttendance(attendancePct) ? 'warning' : 'text'}
    >
      {formatPercent(attendancePct)}
    </AppText>
  );
}

export function DeductionCell({ deductionPct }: { deductionPct: number }): ReactElement {
  const { formatPercent } = useFormatters();
  return (
    <AppText variant="small" weight="bold" color={deductionPct > 0 ? 'danger' : 'secondary'}>
      {formatPercent(deductionPct)}
    </AppText>
  );
}
