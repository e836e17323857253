import { useNavigation } from '@react-navigation/native';
import type { OfficialFigures, VillageReport } from '@tapak/core/api/reports';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  AppText,
  DataTable,
  Panel,
  TwoLineCell,
  type TableColumn,
} from '../../../../shared/components';
import { useFormatters } from '../../../../shared/hooks';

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
      renderCell: (official) => (
        <AppText weight="bold">{formatPercent(official.attendancePct)}</AppText>
      ),
    },
    {
      key: 'deduction',
      title: t('field.deductionPct'),
      align: 'right',
      renderCell: ({ deductionPct }) => (
        <AppText weight="bold" color={deductionPct > 0 ? 'danger' : 'secondary'}>
          {formatPercent(deductionPct)}
        </AppText>
      ),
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
