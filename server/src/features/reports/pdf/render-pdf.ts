import { buffer } from 'node:stream/consumers';
import { Canvas, HAIRLINE, PAGE_SIZES } from '../../../print/canvas';
import { createPdf } from '../../../print/create-pdf';
import type { PrintDocument } from '../documents/document';
import {
  createChapterHeadingBlocks,
  createLetterheadBlock,
  createTitleBlock,
  drawFooter,
} from './headings';
import { createNoteBlocks } from './notes';
import { paginateBlocks, type Block, type PlacedBlock } from './pagination';
import { createSignatureBlock } from './signatures';
import { createTableBlocks } from './table';

function createBlocks(canvas: Canvas, document: PrintDocument): Block[] {
  return [
    createLetterheadBlock(canvas, document),
    createTitleBlock(canvas, document),
    ...document.chapters.flatMap((chapter) => [
      ...createChapterHeadingBlocks(canvas, chapter, document.subject),
      ...createTableBlocks(canvas, chapter),
      ...createNoteBlocks(canvas, chapter.notes),
    ]),
    createSignatureBlock(canvas, document),
  ];
}

/** Draws one line for each column and run of rows, instead of one for each cell. */
function drawColumnRules(canvas: Canvas, page: PlacedBlock[]): void {
  let runTop = canvas.top;
  page.forEach(({ block: { columnRules, height }, y }, index) => {
    if (columnRules !== page[index - 1]?.block.columnRules) runTop = y;
    if (columnRules && columnRules !== page[index + 1]?.block.columnRules) {
      canvas.drawVerticalLines(columnRules, runTop, y + height, HAIRLINE);
    }
  });
}

/** `onProgress` receives the drawn fraction of the pages. */
export function renderPdf(
  document: PrintDocument,
  onProgress?: (fraction: number) => void,
): Promise<Buffer> {
  const pdf = createPdf({
    size: PAGE_SIZES[document.paper],
    title: `${document.title} – ${document.subject}`,
    createdAt: document.createdAt,
    fontLayoutCache: !document.hasManyDistinctWords,
  });
  const canvas = new Canvas(pdf, document.paper);
  const pages = paginateBlocks(createBlocks(canvas, document), canvas.top, canvas.bottom);
  pages.forEach((page, index) => {
    canvas.addPage();
    for (const { block, y } of page) block.draw(y);
    drawColumnRules(canvas, page);
    drawFooter(canvas, document, index + 1, pages.length);
    onProgress?.((index + 1) / pages.length);
  });
  pdf.end();
  return buffer(pdf);
}
