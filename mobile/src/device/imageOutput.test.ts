import { fitImageSize, toJpegName } from './imageOutput';

describe('fitImageSize', () => {
  it('scales the longer side down to the limit', () => {
    expect(fitImageSize({ width: 3000, height: 4000 }, 640)).toEqual({ width: 480, height: 640 });
  });

  it('does not scale a small image up', () => {
    expect(fitImageSize({ width: 320, height: 240 }, 640)).toEqual({ width: 320, height: 240 });
  });
});

describe('toJpegName', () => {
  it.each([
    ['surat.dokter.png', 'surat.dokter.jpg'],
    ['scan', 'scan.jpg'],
  ])('renames %s to %s', (fileName, expectedName) => {
    expect(toJpegName(fileName)).toBe(expectedName);
  });
});
