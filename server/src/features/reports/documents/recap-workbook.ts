import type { RecapData, ReportOfficial, VillageContent } from '../data/report-data';
import {
  createTable,
  ORDINAL_COLUMN,
  type Column,
  type Note,
  type Workbook,
  type Worksheet,
} from './document';
import { createVillageColumns } from './document-frame';
import {
  createDayColumns,
  createTotalRow,
  DEDUCTION_COLUMN,
  FIGURE_COLUMNS,
  NAME_COLUMN,
  POSITION_COLUMN,
} from './recap-columns';
import { createRecapIdentity } from './recap-identity';
import {
  createDispensationNotes,
  createHolidayNotes,
  createNotStartedNotes,
  createPeriodNotes,
  createRateNotes,
  createRevisionNotes,
  createVillageStateNotes,
  FORMULA_NOTE,
  LEGEND_NOTE,
} from './recap-notes';
import {
  createChangesTable,
  createSubdistrictSummaryTable,
  createVillageSummaryTable,
  describeVillageState,
} from './recap-tables';
import { createTapLogTable } from './tap-log';

type OfficialRow = ReportOfficial & { village: VillageContent };

function createFiguresSheet({ issuer, villages }: RecapData, rows: OfficialRow[]): Worksheet {
  const columns: Column<OfficialRow>[] = [
    ORDINAL_COLUMN,
    { ...NAME_COLUMN, width: 30 },
    { ...POSITION_COLUMN, width: 27 },
    ...createVillageColumns(issuer),
    ...FIGURE_COLUMNS,
    DEDUCTION_COLUMN,
    { title: 'ID Pegawai', type: 'identifier', width: 15, getValue: (row) => row.employeeId },
    { title: 'NIP', type: 'identifier', width: 21, getValue: (row) => row.nip },
    { title: 'NIPD', type: 'identifier', width: 21, getValue: (row) => row.nipd },
    {
      title: 'Status',
      type: 'label',
      width: 18,
      getValue: (row) => (row.hasStarted ? describeVillageState(row.village) : 'Belum mulai'),
    },
  ];
  return {
    name: 'Rekap',
    table: { ...createTable(columns, rows), totalRow: createTotalRow(columns, villages) },
  };
}

function createMatrixSheet({ issuer, month }: RecapData, rows: OfficialRow[]): Worksheet {
  const columns: Column<OfficialRow>[] = [
    ORDINAL_COLUMN,
    NAME_COLUMN,
    ...createVillageColumns(issuer),
    ...createDayColumns(month),
  ];
  return { name: 'Harian', table: createTable(columns, rows) };
}

// Sheet names are fixed, because a regency's own terms may hold characters that Excel refuses.
function createLevelSheets(data: RecapData): Worksheet[] {
  if (data.issuer.type === 'village') {
    const tapLog = { name: 'Log Absen', table: createTapLogTable(data) };
    const changes = data.revisionDetails?.changes ?? [];
    return changes.length > 0
      ? [tapLog, { name: 'Perubahan', table: createChangesTable(changes) }]
      : [tapLog];
  }
  const villageSummary = { name: 'Per Desa', table: createVillageSummaryTable(data) };
  if (data.issuer.type === 'subdistrict') return [villageSummary];
  return [villageSummary, { name: 'Per Kecamatan', table: createSubdistrictSummaryTable(data) }];
}

function createCertificationNotes({ certification, signers }: RecapData): Note[] {
  if (!certification) return [];
  return [
    { label: 'Disahkan oleh', paragraphs: [`${signers.head.name}, ${signers.head.title}`] },
    { label: 'Periksa keaslian', paragraphs: [certification.verificationUrl] },
    { label: 'Ujung rantai catatan', paragraphs: [certification.chainHead] },
  ];
}

export function createRecapWorkbook(data: RecapData): Workbook {
  const rows = data.villages.flatMap((village) =>
    village.officials.map((official) => ({ ...official, village })),
  );
  return {
    ...createRecapIdentity(data),
    paper: data.issuer.paper,
    sheets: [
      createFiguresSheet(data, rows),
      createMatrixSheet(data, rows),
      ...createLevelSheets(data),
    ],
    notes: [
      ...createPeriodNotes(data),
      LEGEND_NOTE,
      FORMULA_NOTE,
      ...createRateNotes(data),
      ...createHolidayNotes(data),
      ...createDispensationNotes(data),
      ...createNotStartedNotes(data),
      ...createVillageStateNotes(data),
      ...createRevisionNotes(data),
      ...createCertificationNotes(data),
    ],
  };
}
