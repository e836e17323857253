import fc from 'fast-check';
import { createHash } from 'node:crypto';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { validateImage } from './images';

function createNoiseImage(width, height, format) {
  const pixels = createHash('shake128', { outputLength: width * height * 3 }).digest();
  return sharp(pixels, { raw: { width, height, channels: 3 } })
    .toFormat(format)
    .toBuffer();
}

const sideArbitrary = fc.integer({ min: 16, max: 600 });

test.each(['jpeg', 'png'])('a %s of any size is refused without its last 30 bytes', (format) =>
  fc.assert(
    fc.asyncProperty(sideArbitrary, sideArbitrary, async (width, height) => {
      const bytes = await createNoiseImage(width, height, format);

      expect(await validateImage(bytes)).toBe(`image/${format}`);
      await expect(validateImage(bytes.subarray(0, -30))).rejects.toMatchObject({
        code: 'invalid_image',
      });
    }),
    { seed: 1, numRuns: 25 },
  ),
);
