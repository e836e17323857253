import type { DayMark } from '@tapak/core/rules/day-mark';
import { useTranslation } from 'react-i18next';

export function useMarkLabels(): Record<DayMark, string> {
  const { t } = useTranslation();
  return {
    H: t('dayStatus.present'),
    TL: t('dayStatus.late'),
    PC: t('dayStatus.early'),
    'TL/PC': t('dayStatus.late_early'),
    TK: t('dayStatus.absent'),
    I: t('leaveType.permission'),
    S: t('leaveType.sick'),
    DL: t('leaveType.duty'),
    L: t('dayStatus.off'),
  };
}
