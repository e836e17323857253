import type { RegionSummary } from '@tapak/core/api/dashboard';
import { countScheduled } from '@tapak/core/rules/today-counts';
import type { IsoMonth } from '@tapak/core/time';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { FlexColumn, FlexRow, TwoLineCell, type TableColumn } from '../../../shared/components';
import { useFormatters } from '../../../shared/hooks';
import { useIsDesk } from '../../../shared/theme';
import { AttendanceCell } from '../components/PercentCell';
import { AttentionPill, FinalisationPill } from '../components/regions/RegionPills';

type RegionColumn = TableColumn<RegionSummary>;

const COUNT_FIELDS = ['absentDays', 'lateCount'] as const;
const FIGURE_COLUMN_WIDTH = 92;

export function useRegionColumns(month: IsoMonth): RegionColumn[] {
  const { t } = useTranslation('dashboard');
  const { formatNumber } = useFormatters();
  const isDesk = useIsDesk();

  function renderName({ name, today }: RegionSummary): ReactElement {
    const scheduled = countScheduled(today);
    const subtitle =
      scheduled > 0 ? t('regions.presentToday', { present: today.present, scheduled }) : null;
    return (
      <View>
        <TwoLineCell title={name} subtitle={subtitle} />
      </View>
    );
  }

  function renderPills(region: RegionSummary): ReactElement {
    return (
      <FlexRow wrap gap="xs">
        <AttentionPill region={region} />
        <FinalisationPill region={region} month={month} />
      </FlexRow>
    );
  }

  function renderNameAbovePills(region: RegionSummary): ReactElement {
    return (
      <FlexColumn gap="xs">
        {renderName(region)}
        {renderPills(region)}
      </FlexColumn>
    );
  }

  const nameColumn: RegionColumn = {
    key: 'name',
    title: t('column.name'),
    getSortValue: (region) => region.name,
    renderCell: isDesk ? renderName : renderNameAbovePills,
  };
  const statusColumn: RegionColumn = {
    key: 'status',
    title: t('column.status'),
    renderCell: renderPills,
  };
  const countColumns = COUNT_FIELDS.map((field): RegionColumn => ({
    key: field,
    title: t(`column.${field}`),
    width: FIGURE_COLUMN_WIDTH,
    align: 'right',
    getSortValue: (region) => region[field],
    renderCell: (region) => formatNumber(region[field]),
  }));
  const attendanceColumn: RegionColumn = {
    key: 'attendance',
    title: t('column.attendance'),
    width: FIGURE_COLUMN_WIDTH,
    align: 'right',
    getSortValue: (region) => region.attendancePct,
    renderCell: (region) => <AttendanceCell attendancePct={region.attendancePct} />,
  };
  return isDesk
    ? [nameColumn, statusColumn, ...countColumns, attendanceColumn]
    : [nameColumn, attendanceColumn];
}
