import type { PlannedDay } from '@tapak/core/api/attendance';
import type { TapKind } from '@tapak/core/rules/tap';
import type { Instant } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, FlexColumn, FlexRow, Panel, StatusPill } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { formatShift } from '../../services/formatShift';
import { PunctualityPill } from '../PunctualityPill';

interface TapSummaryProps {
  kind: TapKind;
  day: PlannedDay;
  now: Instant;
  /** The minutes late for an in-tap, or early for an out-tap. */
  deviationMin: number;
}

export function TapSummary({ kind, day, now, deviationMin }: TapSummaryProps): ReactElement {
  const { t } = useTranslation(['attendance', 'common']);
  const formatters = useFormatters();
  const shift = formatShift(day, formatters);
  return (
    <Panel>
      <FlexColumn gap="xs">
        <FlexRow wrap gap="xs" justify="space-between">
          <AppText variant="title">{formatters.formatZonedTime(now, day.timezone)}</AppText>
          {shift ? (
            <PunctualityPill kind={kind} deviationMin={deviationMin} />
          ) : (
            <StatusPill label={t('common:dayStatus.off')} />
          )}
        </FlexRow>
        <AppText variant="small" color="secondary">
          {shift ? `${t('shift')} ${shift}` : t('today.dayOffHint')}
        </AppText>
      </FlexColumn>
    </Panel>
  );
}
