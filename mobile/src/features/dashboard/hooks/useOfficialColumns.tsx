import type { OfficialFigures } from '@tapak/core/api/reports';
import type { Language } from '@tapak/core/language';
import { useTranslation } from 'react-i18next';
import { TwoLineCell, type TableColumn } from '../../../shared/components';
import { useLanguage } from '../../../shared/hooks';
import { useScaledWidth } from '../../../shared/theme';
import { AttendanceCell, DeductionCell } from '../components/PercentCell';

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
const ALL_COLUMNS_MIN_WINDOW_WIDTH = 1200;
const PERCENT_COLUMN_WIDTHS: Record<Language, { attendance: number; deduction: number }> = {
  en: { attendance: 92, deduction: 84 },
  id: { attendance: 68, deduction: 80 },
};

/** The name and both percentages, with the day counts between them where those fit. */
export function useOfficialColumns({ includesCounts = true } = {}): OfficialColumn[] {
  const { t } = useTranslation('dashboard');
  const scaledWindowWidth = useScaledWidth();
  const widths = PERCENT_COLUMN_WIDTHS[useLanguage()];

  const nameColumn: OfficialColumn = {
    key: 'name',
    title: t('column.name'),
    flex: 2.4,
    getSortValue: (official) => official.fullName,
    renderCell: ({ fullName, position, hasStarted }) => (
      <TwoLineCell
        title={fullName}
        subtitle={hasStarted ? position : `${position} · ${t('notStarted')}`}
      />
    ),
  };
  const attendanceColumn: OfficialColumn = {
    key: 'attendance',
    title: t('column.attendance'),
    width: widths.attendance,
    align: 'right',
    getSortValue: (official) => official.attendancePct,
    renderCell: (official) => <AttendanceCell attendancePct={official.attendancePct} />,
  };
  const deductionColumn: OfficialColumn = {
    key: 'deduction',
    title: t('column.deduction'),
    width: widths.deduction,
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

  if (!includesCounts || scaledWindowWidth < ALL_COLUMNS_MIN_WINDOW_WIDTH)
    return [nameColumn, attendanceColumn, deductionColumn];
  return [nameColumn, ...countColumns, attendanceColumn, deductionColumn];
}
