import type { Paper } from '@tapak/core/api/regency-settings';
import { FONTS, type FontWeight } from './fonts';
import { COLORS } from './print-colors';

export interface TextStyle {
  size: number;
  weight?: FontWeight;
  color?: string;
  /** Which point of the text lies at `x`. */
  align?: 'left' | 'center' | 'right';
}

export interface Stroke {
  width: number;
  color: string;
}

/** Landscape, in points. F4 is 330 × 215 mm. */
export const PAGE_SIZES: Record<Paper, [width: number, height: number]> = {
  F4: [935.43, 609.45],
  A4: [841.89, 595.28],
};
export const HAIRLINE: Stroke = { width: 0.4, color: COLORS.rule };
export const STRONG_LINE: Stroke = { width: 0.7, color: COLORS.text };

const MARGINS = { side: 40, top: 34, bottom: 50 };
const ALIGNMENT_OFFSETS = { left: 0, center: 0.5, right: 1 };
const CAP_HEIGHT_RATIO = 0.745;

/** Draws at explicit positions. pdfkit's flowing text and tables are several times slower. */
export class Canvas {
  readonly left = MARGINS.side;
  readonly top = MARGINS.top;
  readonly right: number;
  readonly bottom: number;
  readonly width: number;
  readonly center: number;
  private fillColor: string | null = null;

  constructor(
    readonly pdf: PDFKit.PDFDocument,
    paper: Paper,
  ) {
    const [pageWidth, pageHeight] = PAGE_SIZES[paper];
    this.right = pageWidth - MARGINS.side;
    this.bottom = pageHeight - MARGINS.bottom;
    this.width = this.right - this.left;
    this.center = pageWidth / 2;
  }

  addPage(): void {
    this.pdf.addPage();
    this.fillColor = null;
  }

  setFillColor(color: string): void {
    if (color !== this.fillColor) this.pdf.fillColor(color);
    this.fillColor = color;
  }

  private setFont(style: TextStyle): void {
    this.pdf.font(FONTS[style.weight ?? 'regular'], style.size);
  }

  measureText(text: string, style: TextStyle): number {
    this.setFont(style);
    return this.pdf.widthOfString(text);
  }

  /** Draws one line, with its capitals centered vertically on `middleY`. */
  drawText(text: string, x: number, middleY: number, style: TextStyle): void {
    if (text === '') return;
    this.setFont(style);
    const offset = ALIGNMENT_OFFSETS[style.align ?? 'left'];
    const startX = offset === 0 ? x : x - this.pdf.widthOfString(text) * offset;
    const baselineY = middleY + (style.size * CAP_HEIGHT_RATIO) / 2;
    this.setFillColor(style.color ?? COLORS.text);
    this.pdf.text(text, startX, baselineY, { lineBreak: false, baseline: 'alphabetic' });
  }

  fillRectangle(x: number, y: number, width: number, height: number, color: string): void {
    this.setFillColor(color);
    this.pdf.rect(x, y, width, height).fill();
  }

  drawHorizontalLine(y: number, stroke: Stroke, startX = this.left, endX = this.right): void {
    this.pdf.lineWidth(stroke.width).strokeColor(stroke.color);
    this.pdf.moveTo(startX, y).lineTo(endX, y).stroke();
  }

  drawVerticalLines(xPositions: number[], startY: number, endY: number, stroke: Stroke): void {
    this.pdf.lineWidth(stroke.width).strokeColor(stroke.color);
    for (const x of xPositions) this.pdf.moveTo(x, startY).lineTo(x, endY);
    this.pdf.stroke();
  }
}
