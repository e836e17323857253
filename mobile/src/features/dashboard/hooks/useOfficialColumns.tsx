import type { OfficialFigures } from '@tapak/core/api/reports';
import type { Language } from '@tapak/core/language';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions } from 'react-native';
import { AppText, TwoLineCell, type TableColumn } from '../../../shared/components';
import { useLanguage } from '../../../shared/hooks';
import { AttendanceCell, DeductionCell } from '../components/PercentCell';
import { useEffectiveTextScale } from './useEffectiveTextScale';

type OfficialColumn = TableColumn<OfficialFigures>;

const COUNT_FIELDS = [
  'workDays',
  'presentDays',
  'leaveDays',
  'absentDays',
  'lateCount',
  'earlyCount',
  'excusedDays',
] as const;

// Widths at text scale 1. A percentage column fits its title and the sort arrow.
const MIN_WINDOW_WIDTHS = { threeColumns: 340, allColumns: 1200 };
const PERCENT_COLUMN_WIDTHS: Record<Language, { attendance: number; deduction: number }> = {
  en: { attendance: 92, deduction: 84 },
  id: { attendance: 68, deduction: 80 },
};

/** As many columns as fit. On the narrowest screens, the deduction moves below the name. */
export function useOfficialColumns({ includesCounts = true } = {}): OfficialColumn[] {
  const { t } = useTranslation('dashboard');
  const textScale = useEffectiveTextScale();
  const scaledWindowWidth = useWindowDimensions().width / textScale;
  const widths = PERCENT_COLUMN_WIDTHS[useLanguage()];
  const hasDeductionColumn = scaledWindowWidth >= MIN_WINDOW_WIDTHS.threeColumns;

  const nameColumn: OfficialColumn = {
    key: 'name',
    title: t('column.name'),
    flex: 1.7,
    getSortValue: (official) => official.fullName,
    renderCell: ({ fullName, position, hasStarted, deductionPct }) => (
      <>
        <TwoLineCell
          title={fullName}
          subtitle={hasStarted ? position : `${position} · ${t('notStarted')}`}
        />
        {!hasDeductionColumn && (
          <AppText variant="caption" color="secondary">
            {t('column.deduction')} <DeductionCell deductionPct={deductionPct} />
          </AppText>
        )}
      </>
    ),
  };
  const attendanceColumn: OfficialColumn = {
    key: 'attendance',
    title: t('column.attendance'),
    width: widths.attendance * textScale,
    align: 'right',
    getSortValue: (official) => official.attendancePct,
    renderCell: (official) => <AttendanceCell attendancePct={official.attendancePct} />,
  };
  const deductionColumn: OfficialColumn = {
    key: 'deduction',
    title: t('column.deduction'),
    width: widths.deduction * textScale,
    align: 'right',
    getSortValue: (official) => official.deductionPct,
    renderCell: (official) => <DeductionCell deductionPct={official.deductionPct} />,
  };
  const countColumns = COUNT_FIELDS.map((field): OfficialColumn => ({
    key: field,
    title: t(`column.${field}`),
    // "Terlambat" is the longest title that cannot wrap.
    flex: field === 'lateCount' ? 1.3 : 1,
    align: 'right',
    getSortValue: (official) => official[field],
    renderCell: (official) => official[field],
  }));

  if (!hasDeductionColumn) return [nameColumn, attendanceColumn];
  if (!includesCounts || scaledWindowWidth < MIN_WINDOW_WIDTHS.allColumns)
    return [nameColumn, attendanceColumn, deductionColumn];
  return [nameColumn, ...countColumns, attendanceColumn, deductionColumn];
}
