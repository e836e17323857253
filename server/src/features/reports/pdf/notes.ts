import type { Canvas, TextStyle } from '../../../print/canvas';
import { shrinkToFit, wrapText } from '../../../print/wrap-text';
import type { Note } from '../documents/document';
import type { Block } from './pagination';

const LABEL_WIDTH = 76;
const LINE_HEIGHT = 11.5;
const TABLE_GAP = 10;
const NOTE_GAP = 2.5;
const TEXT_STYLE: TextStyle = { size: 8 };
const LABEL_STYLE: TextStyle = { size: 8, weight: 'bold' };

function createLineBlocks(canvas: Canvas, { label, paragraphs }: Note, marginTop: number): Block[] {
  const labelStyle = shrinkToFit(canvas, label, LABEL_WIDTH - 6, LABEL_STYLE);
  return paragraphs
    .flatMap((paragraph) => wrapText(canvas, paragraph, canvas.width - LABEL_WIDTH, TEXT_STYLE))
    .map((line, index) => ({
      height: LINE_HEIGHT,
      marginTop: index === 0 ? marginTop : 0,
      keepWithPrevious: true,
      draw(y) {
        const middleY = y + LINE_HEIGHT / 2;
        if (index === 0) canvas.drawText(label, canvas.left, middleY, labelStyle);
        canvas.drawText(line, canvas.left + LABEL_WIDTH, middleY, TEXT_STYLE);
      },
    }));
}

/** One block for each line, so that a list longer than a page can continue on the next. */
export function createNoteBlocks(canvas: Canvas, notes: Note[]): Block[] {
  return notes.flatMap((note, index) =>
    createLineBlocks(canvas, note, index === 0 ? TABLE_GAP : NOTE_GAP),
  );
}
