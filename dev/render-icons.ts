// Renders Tapak's mark, a map pin with a check, to the PNG files in mobile/assets.
// Run `npx tsx dev/render-icons.ts` after changing it.
import path from 'node:path';
import sharp from 'sharp';

const OUTPUT_DIRECTORY = path.join(import.meta.dirname, '../mobile/assets');
const PRIMARY_COLOR = '#1B62C4';
const WHITE = '#FFFFFF';

/** Both paths are centered on the origin, and the pin is 100 units tall. */
const PIN_PATH = 'M0 50C-9 41-39 14-39-11a39 39 0 0 1 78 0C39 14 9 41 0 50Z';
const CHECK_PATH = 'M-17-10L-5 2L18-22';

interface IconDefinition {
  sizePx: number;
  /** The pin's height as a fraction of the icon's. */
  pinScale: number;
  pinColor: string;
  /** The corner radius of a white background, in percent. No background if omitted. */
  cornerRadiusPct?: number;
}

const ICONS: Record<string, IconDefinition> = {
  'icon.png': { sizePx: 1024, pinScale: 0.68, pinColor: PRIMARY_COLOR, cornerRadiusPct: 0 },
  // Android's launcher masks may crop all but the central 61 %.
  'adaptive-icon.png': { sizePx: 1024, pinScale: 0.46, pinColor: PRIMARY_COLOR },
  'notification-icon.png': { sizePx: 96, pinScale: 0.9, pinColor: WHITE },
  'splash-icon.png': { sizePx: 1024, pinScale: 0.62, pinColor: WHITE },
  'favicon.png': { sizePx: 96, pinScale: 0.82, pinColor: PRIMARY_COLOR, cornerRadiusPct: 22 },
};

function createSvg({ sizePx, pinScale, pinColor, cornerRadiusPct }: IconDefinition): string {
  const background =
    cornerRadiusPct === undefined
      ? ''
      : `<rect x="-50" y="-50" width="100" height="100" rx="${cornerRadiusPct}" fill="${WHITE}"/>`;
  return `
    <svg xmlns="http://www.w3.org/2000/svg" width="${sizePx}" height="${sizePx}" viewBox="-50 -50 100 100">
      <mask id="check">
        <rect x="-50" y="-50" width="100" height="100" fill="white"/>
        <path d="${CHECK_PATH}" fill="none" stroke="black" stroke-width="11"
          stroke-linecap="round" stroke-linejoin="round"/>
      </mask>
      ${background}
      <path d="${PIN_PATH}" fill="${pinColor}" mask="url(#check)" transform="scale(${pinScale})"/>
    </svg>`;
}

async function renderIcons(): Promise<void> {
  for (const [fileName, icon] of Object.entries(ICONS)) {
    await sharp(Buffer.from(createSvg(icon)))
      .png({ compressionLevel: 9 })
      .toFile(path.join(OUTPUT_DIRECTORY, fileName));
  }
}

void renderIcons();
