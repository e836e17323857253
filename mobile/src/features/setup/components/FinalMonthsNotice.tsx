import type { SkippedMonths } from '@tapak/core/api/regions';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Column, DetailRow, Notice } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';

export function FinalMonthsNotice({ finalMonths }: SkippedMonths): ReactElement | null {
  const { t } = useTranslation('setup');
  const { formatMonth } = useFormatters();
  if (finalMonths.length === 0) return null;

  const months = [...new Set(finalMonths.map(({ month }) => month))];
  return (
    <Column gap="xs">
      <Notice
        tone="warning"
        icon="lock-outline"
        title={t('finalMonths.title')}
        message={t('finalMonths.message')}
      />
      {months.map((month) => {
        const villages = finalMonths.filter((finalMonth) => finalMonth.month === month);
        return (
          <DetailRow
            key={month}
            stacked
            label={`${formatMonth(month)} · ${t('villageCount', { count: villages.length })}`}
            value={villages.map(({ villageName }) => villageName).join(', ')}
          />
        );
      })}
    </Column>
  );
}
