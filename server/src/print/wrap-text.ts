import type { Canvas, TextStyle } from './canvas';

// Every kind of white space except the no-break space.
const BREAKING_SPACE = /[^\S\u00a0]+/;

function fillLines(
  parts: string[],
  separator: string,
  fitsLine: (text: string) => boolean,
): string[] {
  const lines: string[] = [];
  let line = '';
  for (const part of parts) {
    const extendedLine = line === '' ? part : `${line}${separator}${part}`;
    if (line === '' || fitsLine(extendedLine)) {
      line = extendedLine;
    } else {
      lines.push(line);
      line = part;
    }
  }
  return [...lines, line];
}

/** Breaks after a slash or a hyphen where there is one, and otherwise between characters. */
function splitLongWord(word: string, fitsLine: (text: string) => boolean): string[] {
  const segments = word
    .split(/(?<=[/-])/)
    .flatMap((segment) => (fitsLine(segment) ? segment : [...segment]));
  return fillLines(segments, '', fitsLine);
}

/** Never truncates: a word that is wider than `maxWidth` is split. */
export function wrapText(
  canvas: Canvas,
  text: string,
  maxWidth: number,
  style: TextStyle,
): string[] {
  const fitsLine = (line: string): boolean => canvas.measureText(line, style) <= maxWidth;
  const words = text.trim().split(BREAKING_SPACE);
  const singleLine = words.join(' ');
  if (fitsLine(singleLine)) return [singleLine];

  const parts = words.flatMap((word) => (fitsLine(word) ? word : splitLongWord(word, fitsLine)));
  return fillLines(parts, ' ', fitsLine);
}

/** `style`, at a smaller size if `text` would otherwise be wider than `maxWidth`. */
export function shrinkToFit(
  canvas: Canvas,
  text: string,
  maxWidth: number,
  style: TextStyle,
): TextStyle {
  const width = canvas.measureText(text, style);
  return width <= maxWidth ? style : { ...style, size: (style.size * maxWidth) / width };
}
