import type { DailyStatus } from '@tapak/core/rules/day';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StatusPill } from '../../../shared/components';
import { DAY_STATUS_TONES } from '../../../shared/theme';

/** `status` is null for an open work day without an in-tap. */
export function DayStatusPill({ status }: { status: DailyStatus | null }): ReactElement {
  const { t } = useTranslation();
  return status === null ? (
    <StatusPill label={t('tapState.not_in')} />
  ) : (
    <StatusPill label={t(`dayStatus.${status}`)} tone={DAY_STATUS_TONES[status]} />
  );
}
