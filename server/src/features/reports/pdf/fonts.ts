import { create, type Font } from 'fontkit';
import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';

export type FontWeight = 'regular' | 'bold';

// Tabular digits line up in columns. Ligatures and alternates are off, so that text prints as typed.
const FONT_FEATURES = { tnum: true, liga: false, calt: false };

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
  font.layout = (text) => layoutText(text, { ...FONT_FEATURES });
  // pdfkit accepts a parsed fontkit font, but its type definitions do not list one.
  return font as unknown as PDFKit.Mixins.PDFFontSource;
}

/** Parsed once for each thread instead of once for each document. */
export const FONTS: Record<FontWeight, PDFKit.Mixins.PDFFontSource> = {
  regular: loadFont(FONT_PATHS.regular),
  bold: loadFont(FONT_PATHS.bold),
};
