import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Notice, QueryView, ScreenFrame } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import type { ScreenProps } from '../../../shared/navigation/routeTypes';
import { FinalReportDetails } from '../components/FinalReportDetails';
import { ReopeningNotice } from '../components/ReopeningNotice';
import { useGetFinalReportQuery } from '../services/reportEndpoints';

export function FinalReportScreen({ route, navigation }: ScreenProps<'FinalReport'>): ReactElement {
  const { t } = useTranslation('reports');
  const { formatMonth } = useFormatters();
  const query = useGetFinalReportQuery(route.params.id);
  const subtitle =
    query.currentData &&
    `${query.currentData.villageName} · ${formatMonth(query.currentData.month)}`;
  return (
    <ScreenFrame title={t('final.title')} subtitle={subtitle} onRefresh={query.refetch}>
      <QueryView query={query}>
        {(report) => (
          <>
            {report.status === 'superseded' && (
              <Notice
                tone="primary"
                message={t('final.superseded')}
                action={{
                  label: t('final.openLatest'),
                  onPress: () =>
                    navigation.navigate(
                      'VillageReport',
                      { villageId: report.villageId, month: report.month },
                      { pop: true },
                    ),
                }}
              />
            )}
            <ReopeningNotice reopening={report.reopening} />
            <FinalReportDetails report={report} />
          </>
        )}
      </QueryView>
    </ScreenFrame>
  );
}
