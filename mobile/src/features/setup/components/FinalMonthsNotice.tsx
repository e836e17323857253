import type { SkippedMonths } from '@tapak/core/api/regions';
import type { IsoMonth } from '@tapak/core/time';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Button, DetailRow, FlexColumn, Notice } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';

// A regency-wide change can name hundreds of villages.
const COLLAPSED_VILLAGE_COUNT = 8;

interface MonthVillagesProps {
  month: IsoMonth;
  villages: SkippedMonths['finalMonths'];
}

function MonthVillages({ month, villages }: MonthVillagesProps): ReactElement {
  const { t } = useTranslation('setup');
  const { formatMonth } = useFormatters();
  const [isExpanded, setIsExpanded] = useState(false);
  const visibleVillages = isExpanded ? villages : villages.slice(0, COLLAPSED_VILLAGE_COUNT);
  return (
    <>
      <DetailRow
        stacked
        label={`${formatMonth(month)} · ${t('villageCount', { count: villages.length })}`}
        value={visibleVillages
          .map(({ villageName, subdistrictName }) => `${villageName}, ${subdistrictName}`)
          .join('\n')}
      />
      {visibleVillages.length < villages.length && (
        <Button
          variant="text"
          size="small"
          label={t('finalMonths.showAll')}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </>
  );
}

export function FinalMonthsNotice({ finalMonths }: SkippedMonths): ReactElement | null {
  const { t } = useTranslation('setup');
  if (finalMonths.length === 0) return null;

  const months = [...new Set(finalMonths.map(({ month }) => month))];
  return (
    <FlexColumn gap="xs">
      <Notice
        tone="warning"
        icon="lock-outline"
        title={t('finalMonths.title')}
        message={t('finalMonths.message')}
      />
      {months.map((month) => (
        <MonthVillages
          key={month}
          month={month}
          villages={finalMonths.filter((finalMonth) => finalMonth.month === month)}
        />
      ))}
    </FlexColumn>
  );
}
