import type { ReportProgress } from '@tapak/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { DraftNotice } from './DraftNotice';

/** Says whether the file will be a draft or final, before it is made. */
export function EditionNotice({ progress }: { progress: ReportProgress }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatMonth } = useFormatters();
  const isVillage = progress.region.type === 'village';

  if (progress.officialCount === 0) {
    return (
      <Notice
        tone="warning"
        title={t('empty.title', { month: formatMonth(progress.month) })}
        message={t('empty.message')}
      />
    );
  }
  if (progress.isFinal) {
    return (
      <Notice
        tone="success"
        title={t('state.final')}
        message={isVillage ? t('export.finalVillage') : t('export.finalRegion')}
      />
    );
  }
  return <DraftNotice progress={progress} />;
}
