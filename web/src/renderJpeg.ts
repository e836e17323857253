import type { ImageSize } from '@tapak/mobile/src/device/imageOutput';

/** Encodes what `draw` paints over a white background. `quality` is 0 to 1. */
export function renderJpeg(
  size: ImageSize,
  quality: number,
  draw: (context: OffscreenCanvasRenderingContext2D) => void,
): Promise<Blob> {
  const canvas = new OffscreenCanvas(size.width, size.height);
  const context = canvas.getContext('2d');
  if (!context) throw new Error('OffscreenCanvas has no 2d context');
  // JPEG has no alpha channel: transparent pixels would otherwise turn black.
  context.fillStyle = 'white';
  context.fillRect(0, 0, size.width, size.height);
  draw(context);
  return canvas.convertToBlob({ type: 'image/jpeg', quality });
}
