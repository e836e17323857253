import type { ReportProgress } from '@tapak/core/api/reports';
import { getLastDate } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { useRegionLabels } from '../../../dashboard/hooks/useRegionLabels';

/** Says whether the file will be a draft or final, before it is made. */
export function EditionNotice({ progress }: { progress: ReportProgress }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatDate, formatMonth } = useFormatters();
  const { villageNoun } = useRegionLabels();
  const { month, throughDate } = progress;
  const isVillage = progress.region.type === 'village';

  if (progress.officialCount === 0) {
    return (
      <Notice
        tone="warning"
        title={t('empty.title', { month: formatMonth(month) })}
        message={t('empty.message')}
      />
    );
  }
  if (progress.isFinal) {
    return (
      <Notice
        tone="success"
        title={t('state.final')}
        message={isVillage ? t('export.finalVillage') : t('export.finalRegion', { villageNoun })}
      />
    );
  }

  const awaitedCount = isVillage ? 0 : progress.startedCount - progress.finalCount;
  const sentences: string[] = [
    awaitedCount > 0
      ? t('export.draftRegion', { count: awaitedCount, villageNoun })
      : t('export.draftVillage'),
  ];
  if (throughDate && throughDate < getLastDate(month)) {
    sentences.push(t('export.throughDate', { date: formatDate(throughDate, 'long') }));
  }
  return <Notice tone="primary" title={t('state.draft')} message={sentences.join(' ')} />;
}
