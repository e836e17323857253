export interface ImageSize {
  width: number;
  height: number;
}

/** Scales `size` down so that neither side exceeds `maxSidePx`. Never scales up. */
export function fitImageSize(size: ImageSize, maxSidePx: number): ImageSize {
  const scale = Math.min(1, maxSidePx / Math.max(size.width, size.height));
  return {
    width: Math.max(1, Math.round(size.width * scale)),
    height: Math.max(1, Math.round(size.height * scale)),
  };
}

export function toJpegName(fileName: string): string {
  return `${fileName.replace(/\.[^.]+$/, '')}.jpg`;
}
