import { HAIRLINE, STRONG_LINE, type Canvas, type TextStyle } from '../../../print/canvas';
import { COLORS } from '../../../print/print-colors';
import { shrinkToFit, wrapText } from '../../../print/wrap-text';
import {
  LINE_SEPARATOR,
  type CellValue,
  type ColumnHeader,
  type ValueType,
} from '../documents/document';
import { formatCellValue } from '../documents/format';
import { getMarkStyle } from '../documents/mark-styles';
import type { Block } from './pagination';

export interface ColumnBox extends ColumnHeader {
  x: number;
  /** In points. */
  width: number;
}

export interface TableLayout {
  canvas: Canvas;
  columns: ColumnBox[];
  columnRules: number[];
  fontSize: number;
  lineHeight: number;
  paddingX: number;
  paddingY: number;
}

const CAPTION_STYLE: TextStyle = { size: 6, color: COLORS.secondary, align: 'center' };
const HEADER_FONT_SCALE = 0.9;
const CAPTION_HEIGHT = 8;
const MIN_PADDING_X = 1.5;
// Right-aligned percentages end this far past their column's center, in em, so they look centered.
const PERCENTAGE_OFFSET_EM = 1.3;

function isPercentage(type: ValueType): boolean {
  return type === 'attendancePct' || type === 'deductionPct';
}

function getAlignment(type: ValueType): TextStyle['align'] {
  if (type === 'text' || type === 'identifier') return 'left';
  return isPercentage(type) ? 'right' : 'center';
}

function getAnchorX(layout: TableLayout, column: ColumnBox, align: TextStyle['align']): number {
  if (align === 'left') return column.x + layout.paddingX;
  const offset = align === 'right' ? layout.fontSize * PERCENTAGE_OFFSET_EM : 0;
  return column.x + column.width / 2 + offset;
}

/** Zeros recede and deductions stand out, so that the eye finds the rows that affect pay. */
function getCellStyle(
  layout: TableLayout,
  type: ValueType,
  value: CellValue,
  isTotal: boolean,
): TextStyle {
  const align = getAlignment(type);
  if (type === 'dayMark') {
    const { color, isBold } = getMarkStyle(String(value));
    return { size: layout.fontSize - 0.5, align, color, weight: isBold ? 'bold' : 'regular' };
  }
  const isMuted = value === 0 || value === null || type === 'ordinal';
  const isBold = isTotal || (type === 'deductionPct' && !isMuted);
  const color = isMuted ? COLORS.secondary : COLORS.text;
  return { size: layout.fontSize, align, color, weight: isBold ? 'bold' : 'regular' };
}

function wrapCell(
  layout: TableLayout,
  column: ColumnBox,
  text: string,
  style: TextStyle,
): string[] {
  const paddingX = style.align === 'left' ? layout.paddingX : MIN_PADDING_X;
  return text
    .split(LINE_SEPARATOR)
    .flatMap((line) => wrapText(layout.canvas, line, column.width - 2 * paddingX, style));
}

function drawLines(
  layout: TableLayout,
  column: ColumnBox,
  lines: string[],
  middleY: number,
  style: TextStyle,
): void {
  const x = getAnchorX(layout, column, style.align);
  const firstY = middleY - ((lines.length - 1) * layout.lineHeight) / 2;
  lines.forEach((line, index) =>
    layout.canvas.drawText(line, x, firstY + index * layout.lineHeight, style),
  );
}

/** Text wraps. A number, an identifier or a mark stays on one line, and shrinks if it must. */
function drawCell(
  layout: TableLayout,
  column: ColumnBox,
  value: CellValue,
  middleY: number,
  isTotal: boolean,
): void {
  const text = formatCellValue(value, column.type);
  const style = getCellStyle(layout, column.type, value, isTotal);
  if (column.type === 'text') {
    return drawLines(layout, column, wrapCell(layout, column, text, style), middleY, style);
  }
  const paddingX = style.align === 'left' ? layout.paddingX : MIN_PADDING_X;
  const fittedStyle = shrinkToFit(layout.canvas, text, column.width - 2 * paddingX, style);
  drawLines(layout, column, [text], middleY, fittedStyle);
}

function countRowLines(layout: TableLayout, values: CellValue[], isTotal: boolean): number {
  const lineCounts = layout.columns.map((column, index) => {
    if (column.type !== 'text') return 1;
    const value = values[index] ?? null;
    const style = getCellStyle(layout, column.type, value, isTotal);
    return wrapCell(layout, column, formatCellValue(value, column.type), style).length;
  });
  return Math.max(...lineCounts);
}

export function createRowBlock(layout: TableLayout, values: CellValue[], isTotal = false): Block {
  const { canvas, columns, columnRules } = layout;
  const height = countRowLines(layout, values, isTotal) * layout.lineHeight + 2 * layout.paddingY;
  // A fill starts below the previous row's rule, which it would otherwise cover by half.
  const inset = STRONG_LINE.width / 2;
  return {
    height,
    columnRules,
    draw(y) {
      if (isTotal) {
        canvas.fillRectangle(canvas.left, y, canvas.width, height, COLORS.sectionFill);
        canvas.drawHorizontalLine(y, STRONG_LINE);
      }
      columns.forEach((column, index) => {
        const value = values[index] ?? null;
        const fill = column.type === 'dayMark' && getMarkStyle(String(value)).fill;
        if (fill) canvas.fillRectangle(column.x, y + inset, column.width, height - inset, fill);
        drawCell(layout, column, value, y + height / 2, isTotal);
      });
      canvas.drawHorizontalLine(y + height, isTotal ? STRONG_LINE : HAIRLINE);
    },
  };
}

export function createHeaderBlock(layout: TableLayout): Block {
  const { canvas, columnRules, lineHeight } = layout;
  const cells = layout.columns.map((column) => {
    const align = getAlignment(column.type) === 'left' ? 'left' : 'center';
    const style: TextStyle = { size: layout.fontSize * HEADER_FONT_SCALE, weight: 'bold', align };
    const lines = wrapCell(layout, column, column.title, style);
    const captionHeight = column.caption ? CAPTION_HEIGHT : 0;
    return { column, style, lines, captionHeight, titleHeight: lines.length * lineHeight };
  });
  const contentHeight = Math.max(...cells.map((cell) => cell.titleHeight + cell.captionHeight));
  const height = contentHeight + 2 * layout.paddingY + 2;

  return {
    height,
    columnRules,
    draw(y) {
      const middleY = y + height / 2;
      canvas.fillRectangle(canvas.left, y, canvas.width, height, COLORS.headerFill);
      for (const { column, style, lines, captionHeight, titleHeight } of cells) {
        drawLines(layout, column, lines, middleY - captionHeight / 2, style);
        if (!column.caption) continue;
        const captionStyle = shrinkToFit(
          canvas,
          column.caption,
          column.width - 2 * MIN_PADDING_X,
          CAPTION_STYLE,
        );
        drawLines(layout, column, [column.caption], middleY + titleHeight / 2, captionStyle);
      }
      canvas.drawHorizontalLine(y, STRONG_LINE);
      canvas.drawHorizontalLine(y + height, STRONG_LINE);
    },
  };
}
