import type { DayCounts } from '@tapak/core/rules/recap';
import { sumRegionTotals, type RegionTotals } from '@tapak/core/rules/region-totals';
import { listMonthDates, type IsoMonth } from '@tapak/core/time';
import { formatDate } from '../../../date-format';
import type { ReportOfficial, VillageContent } from '../data/report-data';
import type { CellValue, Column, ColumnHeader } from './document';

type Figures = DayCounts & { attendancePct: number | null };

export interface FieldColumn<Item> extends Column<Item> {
  field: string;
}

function createFieldColumn<Field extends string>(
  field: Field,
  header: ColumnHeader,
): FieldColumn<Record<Field, CellValue>> {
  return { ...header, field, getValue: (item) => item[field] };
}

export const NAME_COLUMN = createFieldColumn('fullName', {
  title: 'Nama',
  type: 'text',
  width: 38,
});
export const POSITION_COLUMN = createFieldColumn('position', {
  title: 'Jabatan',
  type: 'text',
  width: 36,
});
export const DEDUCTION_COLUMN = createFieldColumn('deductionPct', {
  title: '% Potongan',
  type: 'deductionPct',
  width: 15,
});

/** The figures that both a person and a region have. A deduction is only ever a person's. */
export const FIGURE_COLUMNS: FieldColumn<Figures>[] = [
  createFieldColumn('workDays', { title: 'Hari Kerja', type: 'count', width: 12 }),
  createFieldColumn('presentDays', { title: 'H', caption: 'Hadir', type: 'count', width: 10 }),
  createFieldColumn('permissionDays', { title: 'I', caption: 'Izin', type: 'count', width: 10 }),
  createFieldColumn('sickDays', { title: 'S', caption: 'Sakit', type: 'count', width: 10 }),
  createFieldColumn('dutyDays', { title: 'DL', caption: 'Dinas luar', type: 'count', width: 10 }),
  createFieldColumn('absentDays', { title: 'TK', caption: 'Tanpa ket.', type: 'count', width: 10 }),
  createFieldColumn('lateCount', { title: 'TL', caption: 'Terlambat', type: 'count', width: 10 }),
  createFieldColumn('earlyCount', {
    title: 'PC',
    caption: 'Pulang cepat',
    type: 'count',
    width: 12,
  }),
  createFieldColumn('excusedDays', { title: 'Koreksi', type: 'count', width: 10 }),
  createFieldColumn('attendancePct', { title: '% Kehadiran', type: 'attendancePct', width: 15 }),
];

export function createDayColumns(month: IsoMonth): Column<ReportOfficial>[] {
  return listMonthDates(month).map((date, index) => ({
    title: String(index + 1),
    caption: formatDate(date, 'id', 'shortWeekday'),
    type: 'dayMark',
    width: 6,
    getValue: (official) => official.marks[index] ?? '',
  }));
}

export function sumVillages(villages: VillageContent[]): RegionTotals {
  return sumRegionTotals(villages.map((village) => village.totals));
}

/** The totals stand under the columns that have their field, and the label under the first text. */
export function createTotalRow(
  columns: (ColumnHeader & { field?: string })[],
  villages: VillageContent[],
): CellValue[] {
  const totals = new Map<string | undefined, CellValue>(Object.entries(sumVillages(villages)));
  const labelColumn = columns.find((column) => column.type === 'text');
  return columns.map((column) => {
    if (column === labelColumn) return 'Jumlah';
    const total = totals.get(column.field);
    return total === undefined ? '' : total;
  });
}
