import { groupByKey } from '@tapak/core/grouping';
import type { RegionTotals } from '@tapak/core/rules/region-totals';
import type { OfficialChange } from '@tapak/core/rules/report-changes';
import { countFinalVillages, type ReportState } from '@tapak/core/rules/report-state';
import { getDayOfMonth } from '@tapak/core/time';
import type { RecapData, VillageContent } from '../data/report-data';
import { createTable, ORDINAL_COLUMN, type Column, type Table } from './document';
import { formatCellValue, NO_VALUE } from './format';
import {
  createTotalRow,
  DEDUCTION_COLUMN,
  FIGURE_COLUMNS,
  NAME_COLUMN,
  POSITION_COLUMN,
  sumVillages,
  type FieldColumn,
} from './recap-columns';

// The tables that the PDF and the workbook share.

const STATE_LABELS: Record<ReportState, string> = {
  not_started: 'Belum mulai',
  draft: 'Draf',
  reopened: 'Dibuka kembali',
  final: 'Disahkan',
};
const MEMBERSHIP_LABELS = { added: 'Ditambahkan ke laporan', removed: 'Dikeluarkan dari laporan' };
const COMPARED_COLUMNS = [NAME_COLUMN, POSITION_COLUMN, ...FIGURE_COLUMNS, DEDUCTION_COLUMN];
const OFFICIAL_COUNT_COLUMN: FieldColumn<RegionTotals> = {
  field: 'officialCount',
  title: 'Orang',
  type: 'count',
  width: 10,
  getValue: (totals) => totals.officialCount,
};

export function describeVillageState({ state, revision }: VillageContent): string {
  return state === 'final' && revision
    ? `${STATE_LABELS.final}, revisi ${revision}`
    : STATE_LABELS[state];
}

export function createVillageSummaryTable({ issuer, villages }: RecapData): Table {
  const subdistrictColumn: Column<VillageContent> = {
    title: issuer.terms.subdistrict,
    type: 'text',
    width: 28,
    getValue: (village) => village.subdistrictName,
  };
  const columns: Column<VillageContent & RegionTotals>[] = [
    ORDINAL_COLUMN,
    { title: issuer.terms.village, type: 'text', width: 36, getValue: (village) => village.name },
    ...(issuer.type === 'regency' ? [subdistrictColumn] : []),
    { title: 'Status', type: 'text', width: 24, getValue: describeVillageState },
    OFFICIAL_COUNT_COLUMN,
    ...FIGURE_COLUMNS,
  ];
  const rows = villages.map((village) => ({ ...village, ...village.totals }));
  return { ...createTable(columns, rows), totalRow: createTotalRow(columns, villages) };
}

export function createSubdistrictSummaryTable({ issuer, villages }: RecapData): Table {
  const rows = [...groupByKey(villages, (village) => village.subdistrictId).values()].map(
    (group) => ({
      name: group[0].subdistrictName,
      ...countFinalVillages(group),
      ...sumVillages(group),
    }),
  );
  const columns: Column<(typeof rows)[number]>[] = [
    ORDINAL_COLUMN,
    { title: issuer.terms.subdistrict, type: 'text', width: 36, getValue: (row) => row.name },
    {
      title: 'Sudah Disahkan',
      type: 'text',
      width: 24,
      getValue: (row) => `${row.finalCount} dari ${row.startedCount}`,
    },
    OFFICIAL_COUNT_COLUMN,
    ...FIGURE_COLUMNS,
  ];
  return { ...createTable(columns, rows), totalRow: createTotalRow(columns, villages) };
}

function describeFieldChanges({ kind, fields }: OfficialChange): string | null {
  if (kind !== 'changed') return MEMBERSHIP_LABELS[kind];
  const descriptions = COMPARED_COLUMNS.flatMap(({ field, title, caption, type }) => {
    const change = fields.find((candidate) => candidate.field === field);
    if (!change) return [];
    return `${caption ?? title}: ${formatCellValue(change.before, type)} → ${formatCellValue(change.after, type)}`;
  });
  return descriptions.join('; ') || null;
}

function describeDayChanges({ days }: OfficialChange): string | null {
  const descriptions = days.map(
    ({ date, before, after }) =>
      `Tgl. ${getDayOfMonth(date)}: ${before || NO_VALUE} → ${after || NO_VALUE}`,
  );
  return descriptions.join('; ') || null;
}

export function createChangesTable(changes: OfficialChange[]): Table {
  return createTable<OfficialChange>(
    [
      ORDINAL_COLUMN,
      NAME_COLUMN,
      { title: 'Hari yang Berubah', type: 'text', width: 64, getValue: describeDayChanges },
      { title: 'Data yang Berubah', type: 'text', width: 110, getValue: describeFieldChanges },
    ],
    changes,
  );
}
