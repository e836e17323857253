import type { DispensationCoverage } from '@tapak/core/api/dispensations';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { AppText, CountTile, Panel, QueryView, TileRow } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { usePreviewDispensationQuery } from '../../services/dispensationEndpoints';
import { FinalMonthsNotice } from '../FinalMonthsNotice';

export function CoveragePreview({ coverage }: { coverage: DispensationCoverage }): ReactElement {
  const { t } = useTranslation('setup');
  const { formatNumber } = useFormatters();
  const query = usePreviewDispensationQuery(coverage);
  return (
    <QueryView query={query} skeletonHeights={[190]}>
      {({ personCount, dayCount, excusedDayCount, finalMonths }) => (
        <Panel title={t('dispensation.preview.title')}>
          <TileRow>
            <CountTile
              tone="primary"
              value={formatNumber(personCount)}
              label={t('dispensation.preview.people')}
            />
            <CountTile
              tone="primary"
              value={formatNumber(dayCount)}
              label={t('dispensation.preview.workDays')}
            />
          </TileRow>
          <AppText variant="small" color="secondary">
            {excusedDayCount === 0
              ? t('dispensation.preview.nothingExcused')
              : t('dispensation.preview.excused', {
                  count: excusedDayCount,
                  dayCount: formatNumber(excusedDayCount),
                })}
          </AppText>
          <FinalMonthsNotice finalMonths={finalMonths} />
        </Panel>
      )}
    </QueryView>
  );
}
