import { TEST_JPEG } from '@tapak/dev/testing/taps';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { validateImage } from './images';

test.each([
  ['jpeg', {}],
  ['jpeg', { progressive: true }],
  ['png', {}],
])('a tall %s %j without its last 40 bytes is refused', async (format, options) => {
  const bytes = await sharp(TEST_JPEG).resize(600, 4000).toFormat(format, options).toBuffer();

  await expect(validateImage(bytes)).resolves.toBe(`image/${format}`);
  await expect(validateImage(bytes.subarray(0, -40))).rejects.toMatchObject({
    code: 'invalid_image',
  });
});
