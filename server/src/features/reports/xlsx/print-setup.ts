import type { Feature, FileContent } from 'write-excel-file/node';
import {
  appendMarkupInsideElement,
  findElement,
  insertElementMarkupAccordingToOrderOfSiblings,
} from 'write-excel-file/utility';
import type { Paper } from '../documents/document';

/** ECMA-376 paper codes. Folio, 8.5 × 13 in, is the size sold as F4. */
const PAPER_SIZE_CODES: Record<Paper, number> = { F4: 14, A4: 9 };
const SHEET_FILE = 'xl/worksheets/sheet{id}.xml';
const FIT_TO_PAGE_XML = '<sheetPr><pageSetUpPr fitToPage="1"/></sheetPr>';

/** Prints each sheet one page wide on `paper`, with its first `titleRowCount` rows on every page. */
export function createPrintSetup(
  paper: Paper,
  titleRowCount: number,
): Feature<string | FileContent> {
  const pageSetup = { paperSize: PAPER_SIZE_CODES[paper], fitToWidth: 1, fitToHeight: 0 };
  return {
    files: {
      transform: {
        [SHEET_FILE]: {
          transformElementAttributes: (tagName, attributes) =>
            tagName === 'pageSetup' ? { ...attributes, ...pageSetup } : attributes,
          transform: (xml) =>
            insertElementMarkupAccordingToOrderOfSiblings(
              xml,
              SHEET_FILE,
              'worksheet',
              FIT_TO_PAGE_XML,
            ),
        },
        'xl/workbook.xml': {
          transform(xml, sheets) {
            const printTitles = sheets.map(
              ({ sheet }, index) =>
                `<definedName name="_xlnm.Print_Titles" localSheetId="${index}">'${sheet}'!$1:$${titleRowCount}</definedName>`,
            );
            const definedNames = findElement(xml, 'definedNames');
            if (!definedNames) throw new Error('xl/workbook.xml has no definedNames element');
            return appendMarkupInsideElement(xml, definedNames, printTitles.join(''));
          },
        },
      },
    },
  };
}
