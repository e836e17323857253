import type { ImportResult } from '@tapak/core/api/imports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, Notice } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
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
        items={result.problems}
        totalCount={count}
        tone="danger"
        renderItem={({ message }) => <AppText variant="small">{message}</AppText>}
      />
    </>
  );
}
