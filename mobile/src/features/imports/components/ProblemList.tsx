import type { ImportResult } from '@tapak/core/api/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Notice } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { formatRowRanges, groupProblems } from '../services/groupProblems';
import { RowList } from './RowList';

export function ProblemList({ result }: { result: ImportResult }): ReactElement {
  const { t } = useTranslation('imports');
  const { formatNumber } = useFormatters();
  const count = result.problemCount;
  // Choosing the village solves this without a change to the file.
  const lacksOnlyVillage = result.needsVillage && count === 1;
  if (lacksOnlyVillage) return <Notice tone="warning" message={result.problems[0]?.message} />;
  return (
    <>
      <Notice
        tone="danger"
        title={t('problems', { count, total: formatNumber(count) })}
        message={t('problemsHint')}
      />
      <RowList
        items={groupProblems(result.problems)}
        listedCount={result.problems.length}
        totalCount={count}
        tone="danger"
        renderItem={({ message, otherRows }) => (
          <>
            <AppText variant="small">{message}</AppText>
            {otherRows.length > 0 && (
              <AppText variant="small" weight="bold" color="danger">
                {t('otherRows', { count: otherRows.length, rows: formatRowRanges(otherRows) })}
              </AppText>
            )}
          </>
        )}
      />
    </>
  );
}
