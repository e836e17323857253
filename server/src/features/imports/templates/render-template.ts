import type { ImportKind } from '@tapak/core/api/imports';
import type { Language } from '@tapak/core/language';
import writeExcelFile, { type Feature, type FileContent, type Row } from 'write-excel-file/node';
import { COLORS } from '../../../print/print-colors';
import { BOLD_FONT } from '../../reports/xlsx/cells';
import type { StoredRegion } from '../plan';
import { GUIDE_NAME, GUIDE_TITLES, TEMPLATE_COLUMNS, TEMPLATE_NAMES } from './contents';

interface TemplateRequest {
  kind: ImportKind;
  language: Language;
  regions: StoredRegion[];
}

const MIN_COLUMN_WIDTH = 20;

/** The library styles only cells, so each column takes the Text style of the first data cell. */
function formatColumnsAsText(sheetXml: string): string {
  const styleIndex = /<c r="A2"[^>]* s="(\d+)"/.exec(sheetXml)?.[1];
  if (!styleIndex) throw new Error('sheetXml has no styled cell A2');
  return sheetXml.replaceAll('<col ', `<col style="${styleIndex}" `);
}

/** Keeps Excel from turning typed codes and NIKs into numbers, in every row. */
const TEXT_COLUMNS: Feature<string | FileContent> = {
  files: { transform: { 'xl/worksheets/sheet{id}.xml': { transform: formatColumnsAsText } } },
};

function createHeaderRow(titles: string[]): Row {
  return titles.map((value) => ({
    value,
    ...BOLD_FONT,
    backgroundColor: COLORS.primaryTint,
    height: 22,
    alignVertical: 'center',
  }));
}

function createTextRow(values: string[]): Row {
  return values.map((value) => ({ value, type: String, format: '@' }));
}

function listVillageCells(regions: StoredRegion[]): string[][] {
  const namesById = new Map(regions.map((region) => [region.id, region.name]));
  return regions
    .filter((region) => region.type === 'village')
    .map((village) => [
      village.code ?? '',
      namesById.get(village.parentId ?? '') ?? '',
      village.name,
    ]);
}

/** Examples are on the guide sheet only, so that none is imported by accident. */
export function renderImportTemplate({
  kind,
  language,
  regions,
}: TemplateRequest): Promise<Buffer> {
  const columns = TEMPLATE_COLUMNS[kind];
  const filledRows = kind === 'offices' ? listVillageCells(regions) : [];
  const dataRows = Array.from({ length: Math.max(1, filledRows.length) }, (_, rowIndex) =>
    createTextRow(columns.map((_column, columnIndex) => filledRows[rowIndex]?.[columnIndex] ?? '')),
  );
  const sheets = [
    {
      sheet: TEMPLATE_NAMES[kind][language],
      stickyRowsCount: 1,
      columns: columns.map(([column, example]) => ({
        width: Math.max(MIN_COLUMN_WIDTH, column[language].length + 4, example.length + 6),
      })),
      data: [createHeaderRow(columns.map(([column]) => column[language])), ...dataRows],
    },
    {
      sheet: GUIDE_NAME[language],
      columns: [{ width: 28 }, { width: 28 }, { width: 90 }],
      data: [
        createHeaderRow(GUIDE_TITLES.map((title) => title[language])),
        ...columns.map(([column, example, advice]) =>
          createTextRow([column[language], example, advice[language]]),
        ),
      ],
    },
  ];
  return writeExcelFile(sheets, { features: [TEXT_COLUMNS] }).toBuffer();
}
