import { getFirstDate } from '@tapak/core/time';
import { formatDate } from '../../../date-format';
import { getVillageTitle } from '../../../print/region-titles';
import type { RecapData, ReportOfficial } from '../data/report-data';
import {
  createRows,
  ORDINAL_COLUMN,
  type Column,
  type Note,
  type PrintChapter,
  type PrintDocument,
  type Table,
} from './document';
import { createDocumentFrame } from './document-frame';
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

const OFFICIAL_COLUMNS: Column<ReportOfficial>[] = [
  ORDINAL_COLUMN,
  {
    ...NAME_COLUMN,
    getValue: ({ fullName, hasStarted }) => (hasStarted ? fullName : `${fullName} (belum mulai)`),
  },
  POSITION_COLUMN,
  ...FIGURE_COLUMNS,
  DEDUCTION_COLUMN,
];

/** Above the village level, each village's officials stand under a heading. */
function createOfficialTable(
  { issuer, villages }: RecapData,
  columns: Column<ReportOfficial>[],
): Table {
  const sections = villages
    .filter((village) => village.officials.length > 0)
    .map((village) => ({
      heading:
        issuer.type === 'village'
          ? undefined
          : {
              title: getVillageTitle(village, issuer.terms),
              detail: describeVillageState(village),
            },
      rows: createRows(columns, village.officials),
    }));
  return { columns, sections };
}

function createFiguresTable(data: RecapData): Table {
  return {
    ...createOfficialTable(data, OFFICIAL_COLUMNS),
    totalRow: createTotalRow(OFFICIAL_COLUMNS, data.villages),
  };
}

function createSummaryChapter(data: RecapData, table: Table): PrintChapter {
  const notes = [
    ...createPeriodNotes(data),
    FORMULA_NOTE,
    ...createRateNotes(data),
    ...createNotStartedNotes(data),
    ...createVillageStateNotes(data),
  ];
  return { startsPage: false, density: 'regular', table, notes };
}

function createDetailChapter(heading: string, table: Table, notes: Note[] = []): PrintChapter {
  return { heading, startsPage: true, density: 'compact', table, notes };
}

function createMatrixChapter(data: RecapData, closingNotes: Note[] = []): PrintChapter {
  const table = createOfficialTable(data, [
    ORDINAL_COLUMN,
    NAME_COLUMN,
    ...createDayColumns(data.month),
  ]);
  const notes = [
    LEGEND_NOTE,
    ...createHolidayNotes(data),
    ...createDispensationNotes(data),
    ...closingNotes,
  ];
  const density = data.issuer.type === 'village' ? 'medium' : 'compact';
  return { ...createDetailChapter('Daftar Hadir Harian', table, notes), density };
}

function createVillageChapters(data: RecapData): PrintChapter[] {
  const summary = createSummaryChapter(data, createFiguresTable(data));
  const changes = data.revisionDetails?.changes ?? [];
  const revisionNotes = createRevisionNotes(data);
  if (changes.length === 0) return [summary, createMatrixChapter(data, revisionNotes)];

  const changeList = createDetailChapter(
    'Perubahan dari Laporan Sebelumnya',
    createChangesTable(changes),
    revisionNotes,
  );
  return [
    summary,
    createMatrixChapter(data),
    { ...changeList, startsPage: false, density: 'medium' },
  ];
}

function createSubdistrictChapters(data: RecapData): PrintChapter[] {
  return [
    createSummaryChapter(data, createVillageSummaryTable(data)),
    createDetailChapter('Rincian per Orang', createFiguresTable(data)),
    createMatrixChapter(data),
  ];
}

/** A regency's day matrix would add hundreds of pages, so only its workbook has one. */
function createRegencyChapters(data: RecapData): PrintChapter[] {
  const matrixNote = {
    label: 'Daftar harian',
    paragraphs: [
      `Tersedia pada berkas Excel laporan ini dan pada laporan tiap ${data.issuer.terms.subdistrict.toLowerCase()}.`,
    ],
  };
  return [
    createSummaryChapter(data, createSubdistrictSummaryTable(data)),
    createDetailChapter(
      `Rincian per ${data.issuer.terms.village}`,
      createVillageSummaryTable(data),
    ),
    createDetailChapter('Rincian per Orang', createFiguresTable(data), [
      LEGEND_NOTE,
      matrixNote,
      ...createDispensationNotes(data),
    ]),
  ];
}

const CHAPTER_FACTORIES = {
  village: createVillageChapters,
  subdistrict: createSubdistrictChapters,
  regency: createRegencyChapters,
};

export function createRecapPrint(data: RecapData): PrintDocument {
  const { month, certification } = data;
  const monthName = formatDate(getFirstDate(month), 'id', 'monthName');
  return {
    ...createDocumentFrame(data),
    ...createRecapIdentity(data),
    subtitle: `Bulan ${monthName} Tahun ${month.slice(0, 4)}`.toUpperCase(),
    chapters: CHAPTER_FACTORIES[data.issuer.type](data),
    verification: certification && {
      url: certification.verificationUrl,
      chainHead: certification.chainHead,
    },
  };
}
