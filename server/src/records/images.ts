import sharp from 'sharp';
import { ApiError } from '../api-error';

export type ImageContentType = 'image/jpeg' | 'image/png';

const MAX_MEGAPIXELS = 52;
const THUMBNAIL_SIDE_PX = 144;
const THUMBNAIL_QUALITY = 60;
const JPEG_FIRST_BYTE = 0xff;

// Uploads reach only these two decoders, whatever else libvips could parse.
sharp.block({ operation: ['VipsForeignLoad'] });
sharp.unblock({ operation: ['VipsForeignLoadJpegBuffer', 'VipsForeignLoadPngBuffer'] });
// No picture is decoded twice, so libvips's cache would only hold memory.
sharp.cache(false);

const DECODER_OPTIONS = { limitInputPixels: MAX_MEGAPIXELS * 1_000_000, failOn: 'error' } as const;

/**
 * Decodes the whole picture, since a header check would accept a truncated file.
 * Throws `invalid_image` or `image_too_large`.
 */
export async function validateImage(bytes: Buffer): Promise<ImageContentType> {
  try {
    // This crops a pixel from the last row, which depends on all others. Scaling could skip rows,
    // and applying a phone's color profile would double the time.
    await sharp(bytes, { ...DECODER_OPTIONS, ignoreIcc: true })
      .resize(1, 1, { position: 'bottom', withoutReduction: true })
      .raw()
      .toBuffer();
  } catch (error) {
    const isTooLarge = error instanceof Error && error.message.includes('pixel limit');
    throw isTooLarge
      ? new ApiError('image_too_large', { maxMegapixels: MAX_MEGAPIXELS })
      : new ApiError('invalid_image');
  }
  return bytes[0] === JPEG_FIRST_BYTE ? 'image/jpeg' : 'image/png';
}

export function createThumbnail(bytes: Buffer): Promise<Buffer> {
  return sharp(bytes, DECODER_OPTIONS)
    .autoOrient()
    .resize(THUMBNAIL_SIDE_PX, THUMBNAIL_SIDE_PX)
    .flatten({ background: 'white' })
    .jpeg({ quality: THUMBNAIL_QUALITY, mozjpeg: true })
    .toBuffer();
}
