import { useNavigation } from '@react-navigation/native';
import type { OfficialFigures, VillageReport } from '@tapak/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { DataTable, Panel, TwoLineCell, type TableColumn } from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';
import { AttendanceCell, DeductionCell } from '../../../dashboard/components/PercentCell';

export function ReportFigures({ report }: { report: VillageReport }): ReactElement {
  const { t } = useTranslation('reports');
  const { formatPercent } = useFormatters();
  const navigation = useNavigation();

  const columns: TableColumn<OfficialFigures>[] = [
    {
      key: 'official',
      title: t('village.official'),
      flex: 1.5,
      renderCell: (official) => (
        <TwoLineCell title={official.fullName} subtitle={official.position} />
      ),
    },
    {
      key: 'attendance',
      title: t('field.attendancePct'),
      align: 'right',
      renderCell: (official) => <AttendanceCell attendancePct={official.attendancePct} />,
    },
    {
      key: 'deduction',
      title: t('field.deductionPct'),
      align: 'right',
      renderCell: ({ deductionPct }) => <DeductionCell deductionPct={deductionPct} />,
    },
  ];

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
