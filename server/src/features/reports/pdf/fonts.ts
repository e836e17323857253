import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

export type FontWeight = 'regular' | 'bold';

// Tabular digits line up in columns. Ligatures and alternates are off, so that text prints as typed.
const FONT_FEATURES = { tnum: true, liga: false, calt: false };
const SPACE_CODE_POINT = 0x20;
// In thousandths of an em. At the font's own 170, words run together in small print.
const SPACE_WIDTH = 250;

function resolveFontPath(variant: string): string {
  return createRequire(import.meta.url).resolve(
    `@expo-google-fonts/plus-jakarta-sans/${variant}/PlusJakartaSans_${variant}.ttf`,
  );
}

export const FONT_PATHS: Record<FontWeight, string> = {
  regular: resolveFontPath('400Regular'),
  bold: resolveFontPath('700Bold'),
};

function loadFont(path: string): PDFKit.Mixins.PDFFontSource {
  const font = create(readFileSync(path)) as Font;
  // Passing `features` to each text call would bypass pdfkit's cache of laid-out words.
  const layoutText = font.layout.bind(font);
  font.layout = (text) => {
    const run = layoutText(text, { ...FONT_FEATURES });
    run.positions.forEach((position, index) => {
      if (run.glyphs[index]?.codePoints[0] === SPACE_CODE_POINT) position.xAdvance = SPACE_WIDTH;
    });
    return run;
  };
  // pdfkit accepts a parsed fontkit font, but its type definitions do not list one.
  return font as unknown as PDFKit.Mixins.PDFFontSource;
}

/** Parsed once for each thread instead of once for each document. */
export const FONTS: Record<FontWeight, PDFKit.Mixins.PDFFontSource> = {
  regular: loadFont(FONT_PATHS.regular),
  bold: loadFont(FONT_PATHS.bold),
};
