import QRCode from 'qrcode';
import { STRONG_LINE, type Canvas, type TextStyle } from '../../../print/canvas';
import { COLORS } from '../../../print/print-colors';
import { shrinkToFit, wrapText } from '../../../print/wrap-text';
import type { PrintDocument, Signature } from '../documents/document';
import type { Block } from './pagination';

interface SignatureLines {
  centerX: number;
  titleLines: string[];
  nameLines: string[];
  identifier: string | null;
}

const COLUMN_WIDTH = 250;
const LINE_HEIGHT = 13;
/** About 19 mm, for a signature and the office's stamp. */
const SIGNING_HEIGHT = 54;
const BLANK_NAME_WIDTH = 160;
const QR_CODE_SIZE = 70;
const QR_BLOCK_HEIGHT = QR_CODE_SIZE + 32;
const TEXT_STYLE: TextStyle = { size: 9.5, align: 'center' };
const NAME_STYLE: TextStyle = { ...TEXT_STYLE, weight: 'bold' };

function wrapSignature(canvas: Canvas, signature: Signature, centerX: number): SignatureLines {
  return {
    centerX,
    titleLines: signature.lines.flatMap((line) => wrapText(canvas, line, COLUMN_WIDTH, TEXT_STYLE)),
    nameLines: wrapText(canvas, signature.name ?? '', COLUMN_WIDTH, NAME_STYLE),
    identifier: signature.identifier,
  };
}

function drawSignature(
  canvas: Canvas,
  signature: SignatureLines,
  top: number,
  nameTop: number,
): void {
  const { centerX, titleLines, nameLines, identifier } = signature;
  titleLines.forEach((line, index) =>
    canvas.drawText(line, centerX, top + (index + 0.5) * LINE_HEIGHT, TEXT_STYLE),
  );
  nameLines.forEach((line, index) => {
    const middleY = nameTop + (index + 0.5) * LINE_HEIGHT;
    const width = line === '' ? BLANK_NAME_WIDTH : canvas.measureText(line, NAME_STYLE);
    canvas.drawText(line, centerX, middleY, NAME_STYLE);
    canvas.drawHorizontalLine(middleY + 6.6, STRONG_LINE, centerX - width / 2, centerX + width / 2);
  });
  if (identifier) {
    const style = shrinkToFit(canvas, identifier, COLUMN_WIDTH, { ...TEXT_STYLE, size: 8.5 });
    canvas.drawText(identifier, centerX, nameTop + (nameLines.length + 0.6) * LINE_HEIGHT, style);
  }
}

/** Drawn as vectors, so that it stays sharp on any printer. */
function drawQrCode(canvas: Canvas, url: string, top: number): void {
  const { modules } = QRCode.create(url, { errorCorrectionLevel: 'M' });
  const left = canvas.center - QR_CODE_SIZE / 2;
  canvas.setFillColor(COLORS.text);
  canvas.pdf
    .save()
    .translate(left, top)
    .scale(QR_CODE_SIZE / modules.size);
  for (let row = 0; row < modules.size; row += 1) {
    for (let column = 0; column < modules.size; column += 1) {
      if (modules.get(row, column)) canvas.pdf.rect(column, row, 1, 1);
    }
  }
  canvas.pdf.fill().restore().link(left, top, QR_CODE_SIZE, QR_CODE_SIZE, url);

  const captionY = top + QR_CODE_SIZE + 12;
  const urlStyle = shrinkToFit(canvas, url, canvas.width - 2 * COLUMN_WIDTH, {
    size: 6,
    color: COLORS.secondary,
    align: 'center',
  });
  canvas.drawText('Pindai untuk memeriksa keaslian laporan', canvas.center, captionY, {
    size: 7,
    weight: 'bold',
    align: 'center',
  });
  canvas.drawText(url, canvas.center, captionY + 10, urlStyle);
}

/** Kept with the notes and the table row before it, so that it never stands alone on a page. */
export function createSignatureBlock(
  canvas: Canvas,
  { signatures, verification }: PrintDocument,
): Block {
  const columns = [
    ...(signatures.left
      ? [wrapSignature(canvas, signatures.left, canvas.left + COLUMN_WIDTH / 2)]
      : []),
    wrapSignature(canvas, signatures.right, canvas.right - COLUMN_WIDTH / 2),
  ];
  const titleLineCount = Math.max(...columns.map((column) => column.titleLines.length));
  const nameLineCount = Math.max(...columns.map((column) => column.nameLines.length));
  const nameOffset = titleLineCount * LINE_HEIGHT + SIGNING_HEIGHT;
  return {
    height: Math.max(nameOffset + (nameLineCount + 1) * LINE_HEIGHT, QR_BLOCK_HEIGHT),
    marginTop: 22,
    keepWithPrevious: true,
    draw(y) {
      for (const column of columns) drawSignature(canvas, column, y, y + nameOffset);
      if (verification) drawQrCode(canvas, verification.url, y + 3);
    },
  };
}
