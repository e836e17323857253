import { HAIRLINE, STRONG_LINE, type Canvas, type TextStyle } from '../../../print/canvas';
import { COLORS } from '../../../print/print-colors';
import { shrinkToFit } from '../../../print/wrap-text';
import type { PrintChapter, Table, TableSection } from '../documents/document';
import type { Block } from './pagination';
import { createHeaderBlock, createRowBlock, type TableLayout } from './table-rows';

const MIN_ROWS_AT_BREAK = 3;
const DENSITIES = {
  regular: { fontSize: 9, lineHeight: 11.5, paddingX: 6, paddingY: 4 },
  medium: { fontSize: 8.5, lineHeight: 10.5, paddingX: 5, paddingY: 3.75 },
  compact: { fontSize: 7.5, lineHeight: 9.5, paddingX: 4, paddingY: 3 },
  narrow: { fontSize: 7, lineHeight: 9, paddingX: 3, paddingY: 3 },
};

function createLayout(canvas: Canvas, table: Table, density: PrintChapter['density']): TableLayout {
  const scale = canvas.width / table.columns.reduce((total, column) => total + column.width, 0);
  let nextX = canvas.left;
  const columns = table.columns.map((column) => {
    const box = { ...column, x: nextX, width: column.width * scale };
    nextX += box.width;
    return box;
  });
  const columnRules = [...columns.map((column) => column.x), canvas.right];
  return { canvas, columns, columnRules, ...DENSITIES[density] };
}

function createHeadingBlock(layout: TableLayout, title: string, detail: string): Block {
  const { canvas, fontSize, paddingX } = layout;
  const height = layout.lineHeight + 2 * layout.paddingY + 2;
  const inset = STRONG_LINE.width / 2;
  const detailStyle: TextStyle = { size: fontSize, color: COLORS.secondary, align: 'right' };
  return {
    height,
    columnRules: [canvas.left, canvas.right],
    draw(y) {
      const titleWidth = canvas.width - canvas.measureText(detail, detailStyle) - 4 * paddingX;
      const titleStyle = shrinkToFit(canvas, title, titleWidth, { size: fontSize, weight: 'bold' });
      canvas.fillRectangle(
        canvas.left,
        y + inset,
        canvas.width,
        height - inset,
        COLORS.sectionFill,
      );
      canvas.drawText(title, canvas.left + paddingX, y + height / 2, titleStyle);
      canvas.drawText(detail, canvas.right - paddingX, y + height / 2, detailStyle);
      canvas.drawHorizontalLine(y + height, HAIRLINE);
    },
  };
}

/** A page break leaves at least `MIN_ROWS_AT_BREAK` of the rows on each side. */
function createRowBlocks(
  layout: TableLayout,
  rows: TableSection['rows'],
  pageHeader: Block[],
): Block[] {
  return rows.map((row, index) => ({
    ...createRowBlock(layout, row),
    pageHeader,
    keepWithPrevious: index < MIN_ROWS_AT_BREAK || rows.length - index < MIN_ROWS_AT_BREAK,
  }));
}

function createSectionBlocks(
  layout: TableLayout,
  header: Block,
  { heading, rows }: TableSection,
): Block[] {
  if (!heading) return createRowBlocks(layout, rows, [header]);

  const continuedHeading = createHeadingBlock(
    layout,
    `${heading.title} (lanjutan)`,
    heading.detail,
  );
  return [
    { ...createHeadingBlock(layout, heading.title, heading.detail), pageHeader: [header] },
    ...createRowBlocks(layout, rows, [header, continuedHeading]),
  ];
}

/** The header row stays with what precedes and follows it, and repeats on each further page. */
export function createTableBlocks(canvas: Canvas, { table, density }: PrintChapter): Block[] {
  const layout = createLayout(canvas, table, density);
  const header = { ...createHeaderBlock(layout), keepWithPrevious: true };
  const body = table.sections
    .flatMap((section) => createSectionBlocks(layout, header, section))
    .map((block, index) => (index === 0 ? { ...block, keepWithPrevious: true } : block));
  if (!table.totalRow) return [header, ...body];
  return [
    header,
    ...body,
    {
      ...createRowBlock(layout, table.totalRow, true),
      keepWithPrevious: true,
      pageHeader: [header],
    },
  ];
}
