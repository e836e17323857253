import type { Paper } from '@tapak/core/api/regency-settings';
import type { Feature, FileContent } from 'write-excel-file/node';
import { appendMarkupInsideElement, findElement } from 'write-excel-file/utility';

/** ECMA-376 paper codes. Folio, 8.5 × 13 in, is the size sold as F4. */
const PAPER_SIZE_CODES: Record<Paper, number> = { F4: 14, A4: 9 };

function createPageSetupXml(paper: Paper): string {
  return [
    '<pageMargins left="0.5" right="0.5" top="0.5" bottom="0.7" header="0.3" footer="0.3"/>',
    `<pageSetup paperSize="${PAPER_SIZE_CODES[paper]}" orientation="landscape" fitToWidth="1" fitToHeight="0"/>`,
    '<headerFooter><oddFooter>&amp;L&amp;A&amp;RHalaman &amp;P dari &amp;N</oddFooter></headerFooter>',
  ].join('');
}

/** The schema makes `sheetPr` the first child of `worksheet`. */
function addFitToPage(sheetXml: string): string {
  return sheetXml.replace(/<worksheet[^>]*>/, '$&<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>');
}

function addPrintTitles(
  workbookXml: string,
  sheets: { sheet?: string }[],
  titleRowCount: number,
): string {
  const printTitles = sheets.map(
    ({ sheet }, index) =>
      `<definedName name="_xlnm.Print_Titles" localSheetId="${index}">'${sheet}'!$1:$${titleRowCount}</definedName>`,
  );
  const definedNames = findElement(workbookXml, 'definedNames');
  if (!definedNames) throw new Error('workbookXml has no definedNames element');
  return appendMarkupInsideElement(workbookXml, definedNames, printTitles.join(''));
}

/** Prints each sheet one page wide on `paper`, with its first `titleRowCount` rows on every page. */
export function createPrintSetup(
  paper: Paper,
  titleRowCount: number,
): Feature<string | FileContent> {
  return {
    files: {
      transform: {
        'xl/worksheets/sheet{id}.xml': {
          insert: () => createPageSetupXml(paper),
          transform: addFitToPage,
        },
        'xl/workbook.xml': {
          transform: (xml, sheets) => addPrintTitles(xml, sheets, titleRowCount),
        },
      },
    },
  };
}
