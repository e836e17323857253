// The personnel register: form A.4 of Permendagri 47/2016.
import type { ExportFormat } from '@tapak/core/api/reports';
import type { IsoDate } from '@tapak/core/time';
import { formatDate } from '../../../date-format';
import { createFileName } from '../../../print/file-name';
import { getRegionTitle, getVillageTitle } from '../../../print/region-titles';
import { formatLocalDate } from '../../../print/timestamps';
import type { Issuer, RegisterData, RegisterEntry, VillageIdentity } from '../data/report-data';
import {
  createRows,
  createTable,
  LINE_SEPARATOR,
  ORDINAL_COLUMN,
  type Column,
  type PrintDocument,
  type ValueType,
  type Workbook,
} from './document';
import { createDocumentFrame, createFooter, createVillageColumns } from './document-frame';
import { getIssuerTitle } from './issuer-titles';

const GENDER_LABELS = { male: 'Laki-laki', female: 'Perempuan' };
const STATUS_LABELS = { active: null, transferred: 'Pindah tugas', deactivated: 'Tidak aktif' };

function createColumn(
  title: string,
  width: number,
  getValue: Column<RegisterEntry>['getValue'],
  type: ValueType = 'text',
): Column<RegisterEntry> {
  return { title, width, type, getValue };
}

function joinParts(parts: (string | null)[], separator: string): string | null {
  return parts.filter((part) => part !== null).join(separator) || null;
}

function appendDate(text: string | null, date: IsoDate | null): string | null {
  return joinParts([text, date && formatDate(date, 'id')], LINE_SEPARATOR);
}

const getGender = (entry: RegisterEntry): string | null =>
  entry.gender && GENDER_LABELS[entry.gender];
const getRemarks = (entry: RegisterEntry): string | null =>
  joinParts([STATUS_LABELS[entry.status], entry.notes], '. ');

const PRINT_COLUMNS: Column<RegisterEntry>[] = [
  { ...ORDINAL_COLUMN, width: 4.5 },
  createColumn('Nama', 21, (entry) => entry.fullName),
  createColumn('NIAP / NIPD', 17, (entry) => entry.nipd),
  createColumn('NIP', 20, (entry) => entry.nip, 'identifier'),
  createColumn('Jenis Kelamin', 14, getGender),
  createColumn('Tempat dan Tanggal Lahir', 19, (entry) =>
    appendDate(entry.birthPlace, entry.birthDate),
  ),
  createColumn('Agama', 12, (entry) => entry.religion),
  createColumn('Pangkat / Golongan', 12, (entry) => entry.rank),
  createColumn('Jabatan', 17, (entry) => entry.position),
  createColumn('Pendidikan Terakhir', 13, (entry) => entry.education),
  createColumn('Nomor dan Tanggal Keputusan Pengangkatan', 21, (entry) =>
    appendDate(entry.appointmentNumber, entry.appointmentDate),
  ),
  createColumn('Nomor dan Tanggal Keputusan Pemberhentian', 20, (entry) =>
    appendDate(entry.dismissalNumber, entry.dismissalDate),
  ),
  createColumn('Keterangan', 15, getRemarks),
];

/** Each date has a column of its own, so that the sheet can be sorted by it. */
const SHEET_COLUMNS: Column<RegisterEntry>[] = [
  createColumn('NIAP / NIPD', 21, (entry) => entry.nipd, 'identifier'),
  createColumn('NIP', 21, (entry) => entry.nip, 'identifier'),
  createColumn('Jenis Kelamin', 13, getGender, 'label'),
  createColumn('Tempat Lahir', 16, (entry) => entry.birthPlace),
  createColumn('Tanggal Lahir', 12, (entry) => entry.birthDate, 'date'),
  createColumn('Agama', 12, (entry) => entry.religion),
  createColumn('Pangkat / Golongan', 16, (entry) => entry.rank),
  createColumn('Jabatan', 28, (entry) => entry.position),
  createColumn('Pendidikan Terakhir', 14, (entry) => entry.education),
  createColumn('Nomor Keputusan Pengangkatan', 24, (entry) => entry.appointmentNumber),
  createColumn('Tanggal Keputusan Pengangkatan', 19, (entry) => entry.appointmentDate, 'date'),
  createColumn('Nomor Keputusan Pemberhentian', 24, (entry) => entry.dismissalNumber),
  createColumn('Tanggal Keputusan Pemberhentian', 19, (entry) => entry.dismissalDate, 'date'),
  createColumn('Keterangan', 28, getRemarks),
];

export function getRegisterFileName(issuer: Issuer, format: ExportFormat): string {
  return createFileName(
    ['Buku Aparat', getRegionTitle(issuer.type, issuer.name, issuer.terms)],
    format,
  );
}

function createIdentity(data: RegisterData): Pick<PrintDocument, 'title' | 'subject' | 'footer'> {
  const { issuer } = data;
  return {
    title: `Buku Aparat Pemerintah ${issuer.terms.village}`.toUpperCase(),
    subject: getIssuerTitle(issuer),
    footer: createFooter(data, 'Model A.4 · Permendagri 47/2016'),
  };
}

export function createRegisterPrint(data: RegisterData): PrintDocument {
  const { issuer, createdAt } = data;
  const sections = data.villages.map((village) => ({
    heading:
      issuer.type === 'village'
        ? undefined
        : { title: getVillageTitle(village, issuer.terms), detail: village.code ?? '' },
    rows: createRows(PRINT_COLUMNS, village.entries),
  }));
  return {
    ...createDocumentFrame(data),
    ...createIdentity(data),
    subtitle: `Keadaan per ${formatLocalDate(createdAt, issuer.timezone)}`.toUpperCase(),
    stamp: null,
    chapters: [
      {
        startsPage: false,
        density: 'narrow',
        table: { columns: PRINT_COLUMNS, sections },
        notes: [],
      },
    ],
    verification: null,
    hasManyDistinctWords: data.issuer.type === 'regency',
  };
}

export function createRegisterWorkbook(data: RegisterData): Workbook {
  const columns: Column<RegisterEntry & { village: VillageIdentity }>[] = [
    ORDINAL_COLUMN,
    createColumn('Nama', 32, (entry) => entry.fullName),
    ...createVillageColumns(data.issuer),
    ...SHEET_COLUMNS,
  ];
  const rows = data.villages.flatMap((village) =>
    village.entries.map((entry) => ({ ...entry, village })),
  );
  return {
    ...createIdentity(data),
    paper: data.issuer.paper,
    sheets: [{ name: 'Buku Aparat', table: createTable(columns, rows) }],
    notes: [],
  };
}
