import type { ShiftTimes } from '@tapak/core/api/attendance';
import { computeEarlyMin } from '@tapak/core/rules/shift';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, FlexColumn, ProgressMeter } from '../../../../shared/components';
import { useFormatters, useServerMinute } from '../../../../shared/hooks';

export function ShiftProgress({ shift }: { shift: ShiftTimes }): ReactElement {
  const { t } = useTranslation('attendance');
  const { formatDuration } = useFormatters();
  const now = useServerMinute();
  const startsAt = Date.parse(shift.startsAt);
  const endsAt = Date.parse(shift.endsAt);
  const remainingMin = computeEarlyMin({ endsAt }, now);
  const label =
    remainingMin > 0
      ? t('today.remaining', { duration: formatDuration(remainingMin) })
      : t('today.shiftEnded');
  return (
    <FlexColumn gap="xs">
      <ProgressMeter
        label={label}
        fraction={(now - startsAt) / (endsAt - startsAt)}
        tone={remainingMin > 0 ? 'primary' : 'success'}
      />
      <AppText aria-hidden variant="caption" color="secondary">
        {label}
      </AppText>
    </FlexColumn>
  );
}
