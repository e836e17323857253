import { useNavigation } from '@react-navigation/native';
import type { VillageReport } from '@tapak/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, Panel } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { useOfficialColumns } from '../../../dashboard/hooks/useOfficialColumns';

export function ReportFigures({ report }: { report: VillageReport }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatPercent } = useFormatters();
  const navigation = useNavigation();
  const columns = useOfficialColumns({ includesCounts: false });

  return (
    <Panel
      title={t('village.figures')}
      trailing={t('region.attendance', { percent: formatPercent(report.attendancePct) })}
    >
      <DataTable
        items={report.officials}
        columns={columns}
        getKey={(official) => official.userId}
        onPressRow={({ userId }) =>
          navigation.navigate('PersonHistory', { userId, month: report.month })
        }
      />
    </Panel>
  );
}
