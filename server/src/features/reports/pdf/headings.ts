import { HAIRLINE, type Canvas, type TextStyle } from '../../../print/canvas';
import { COLORS } from '../../../print/print-colors';
import { shrinkToFit } from '../../../print/wrap-text';
import type { PrintChapter, PrintDocument } from '../documents/document';
import type { Block } from './pagination';

const LOGO_SIZE = 54;
const LETTERHEAD_LINE_HEIGHT = 16;
const ADDRESS_HEIGHT = 13;
// Centered text leaves this much room on each side, for the logo and the stamp.
const SIDE_CLEARANCE = 84;

function drawCenteredLine(canvas: Canvas, text: string, middleY: number, style: TextStyle): void {
  const fittedStyle = shrinkToFit(canvas, text, canvas.width - 2 * SIDE_CLEARANCE, style);
  canvas.drawText(text, canvas.center, middleY, { ...fittedStyle, align: 'center' });
}

export function createLetterheadBlock(canvas: Canvas, { letterhead }: PrintDocument): Block {
  const { lines, address, logoJpeg } = letterhead;
  const linesHeight = lines.length * LETTERHEAD_LINE_HEIGHT;
  const textHeight = linesHeight + (address ? ADDRESS_HEIGHT : 0);
  const contentHeight = Math.max(textHeight, logoJpeg ? LOGO_SIZE : 0);
  return {
    height: contentHeight + 10,
    draw(y) {
      if (logoJpeg) {
        const logoY = y + (contentHeight - LOGO_SIZE) / 2;
        canvas.pdf.image(Buffer.from(logoJpeg), canvas.left, logoY, {
          fit: [LOGO_SIZE, LOGO_SIZE],
          valign: 'center',
        });
      }
      const textY = y + (contentHeight - textHeight) / 2;
      lines.forEach((line, index) => {
        const isIssuer = index === lines.length - 1;
        const style: TextStyle = isIssuer ? { size: 14, weight: 'bold' } : { size: 11 };
        drawCenteredLine(canvas, line, textY + (index + 0.5) * LETTERHEAD_LINE_HEIGHT, style);
      });
      if (address) {
        drawCenteredLine(canvas, address, textY + linesHeight + ADDRESS_HEIGHT / 2 + 1, {
          size: 8,
          color: COLORS.secondary,
        });
      }
      canvas.drawHorizontalLine(y + contentHeight + 7, { width: 1.6, color: COLORS.text });
      canvas.drawHorizontalLine(y + contentHeight + 9.6, { width: 0.5, color: COLORS.text });
    },
  };
}

function drawStamp(canvas: Canvas, text: string, middleY: number): void {
  const style: TextStyle = { size: 10, weight: 'bold', color: COLORS.warning, align: 'center' };
  const width = canvas.measureText(text, style) + 20;
  const height = 22;
  canvas.pdf.lineWidth(1).strokeColor(COLORS.warning);
  canvas.pdf.roundedRect(canvas.right - width, middleY - height / 2, width, height, 3).stroke();
  canvas.drawText(text, canvas.right - width / 2, middleY, style);
}

export function createTitleBlock(canvas: Canvas, { title, subtitle, stamp }: PrintDocument): Block {
  return {
    height: 52,
    keepWithPrevious: true,
    draw(y) {
      drawCenteredLine(canvas, title, y + 19, { size: 11.5, weight: 'bold' });
      drawCenteredLine(canvas, subtitle, y + 34, { size: 10 });
      if (stamp) drawStamp(canvas, stamp, y + 26);
    },
  };
}

export function createChapterHeadingBlocks(
  canvas: Canvas,
  { heading, startsPage }: PrintChapter,
  subject: string,
): Block[] {
  if (!heading) return [];
  const subjectStyle: TextStyle = { size: 9, color: COLORS.secondary, align: 'right' };
  const headingStyle: TextStyle = { size: 11, weight: 'bold' };
  const maxWidth = canvas.width / 2 - 8;
  const draw = (y: number): void => {
    canvas.drawText(
      heading,
      canvas.left,
      y + 7,
      shrinkToFit(canvas, heading, maxWidth, headingStyle),
    );
    if (startsPage)
      canvas.drawText(
        subject,
        canvas.right,
        y + 7.7,
        shrinkToFit(canvas, subject, maxWidth, subjectStyle),
      );
  };
  return [{ height: 21, marginTop: 14, startsPage, draw }];
}

export function drawFooter(
  canvas: Canvas,
  { footer, subject, verification }: PrintDocument,
  pageNumber: number,
  pageCount: number,
): void {
  const style: TextStyle = { size: 7, color: COLORS.secondary };
  const [firstY, secondY] = [canvas.bottom + 18, canvas.bottom + 28];
  const subjectStyle = shrinkToFit(canvas, subject, canvas.width * 0.4, style);
  canvas.drawHorizontalLine(canvas.bottom + 10, HAIRLINE);
  canvas.drawText(footer.edition, canvas.left, firstY, { size: 7, weight: 'bold' });
  canvas.drawText(subject, canvas.center, firstY, { ...subjectStyle, align: 'center' });
  canvas.drawText(`Halaman ${pageNumber} dari ${pageCount}`, canvas.right, firstY, {
    size: 7,
    weight: 'bold',
    align: 'right',
  });
  canvas.drawText(footer.timestamp, canvas.left, secondY, style);
  if (verification) {
    canvas.drawText(`Ujung rantai catatan ${verification.chainHead}`, canvas.right, secondY, {
      ...style,
      align: 'right',
    });
  }
}
