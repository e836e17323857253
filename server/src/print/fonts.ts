import { create, type Font, type GlyphRun } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

export type FontWeight = 'regular' | 'bold';

// Tabular digits line up in columns. Ligatures and alternates are off, so that text prints as typed.
const FONT_FEATURES = { tnum: true, liga: false, calt: false };
const SPACE_CODE_POINT = 0x20;
// In thousandths of an em. At the font's own 170, words run together in small print.
const SPACE_WIDTH = 250;
const MAX_CACHED_WORD_COUNT = 2000;

function resolveFontPath(variant: string): string {
  return createRequire(import.meta.url).resolve(
    `@expo-google-fonts/plus-jakarta-sans/${variant}/PlusJakartaSans_${variant}.ttf`,
  );
}

export const FONT_PATHS: Record<FontWeight, string> = {
  regular: resolveFontPath('400Regular'),
  bold: resolveFontPath('700Bold'),
};

function widenSpaces(run: GlyphRun): GlyphRun {
  run.positions.forEach((position, index) => {
    if (run.glyphs[index]?.codePoints[0] === SPACE_CODE_POINT) position.xAdvance = SPACE_WIDTH;
  });
  return run;
}

/**
 * pdfkit caches laid-out words for one document only, and not at all if a call passes `features`.
 * It scales each run in place to 1000 units per em, which this font already has, so runs can be shared.
 */
function createCachedLayout(layoutText: Font['layout']): (word: string) => GlyphRun {
  const runsByWord = new Map<string, GlyphRun>();
  return (word) => {
    if (runsByWord.size >= MAX_CACHED_WORD_COUNT) runsByWord.clear();
    const run = runsByWord.get(word) ?? widenSpaces(layoutText(word, { ...FONT_FEATURES }));
    runsByWord.set(word, run);
    return run;
  };
}

function loadFont(path: string): PDFKit.Mixins.PDFFontSource {
  const font = create(readFileSync(path)) as Font;
  font.layout = createCachedLayout(font.layout.bind(font));
  // pdfkit accepts a parsed fontkit font, but its type definitions do not list one.
  return font as unknown as PDFKit.Mixins.PDFFontSource;
}

/** Parsed once for each thread instead of once for each document. */
export const FONTS: Record<FontWeight, PDFKit.Mixins.PDFFontSource> = {
  regular: loadFont(FONT_PATHS.regular),
  bold: loadFont(FONT_PATHS.bold),
};
