import { randomBytes } from 'node:crypto';
import sharp from 'sharp';
import { createSeededRandom } from './random';

type Color = [red: number, green: number, blue: number];
type Ellipse = [centerX: number, centerY: number, radiusX: number, radiusY: number, color: Color];

const WIDTH = 240;
const HEIGHT = 320;
const WALL_COLORS: Color[] = [
  [207, 224, 240],
  [214, 234, 218],
  [240, 228, 206],
  [226, 220, 238],
];
const SKIN_COLORS: Color[] = [
  [226, 178, 138],
  [204, 152, 110],
  [178, 126, 88],
];
const UNIFORM_COLORS: Color[] = [
  [176, 146, 96],
  [244, 244, 240],
  [46, 84, 140],
];
const HAIR_COLOR: Color = [42, 34, 32];

/** A drawn portrait as a JPEG. The same `seed` gives the same person. */
export function drawPortrait(seed: string): Promise<Buffer> {
  const random = createSeededRandom(seed);
  const skinColor = random.pickItem(SKIN_COLORS);
  const wallColor = random.pickItem(WALL_COLORS);
  const frontToBack: Ellipse[] = [
    [98, 142, 5, 6, HAIR_COLOR],
    [142, 142, 5, 6, HAIR_COLOR],
    [120, 170, 22, 8, skinColor],
    [120, 175, 19, 10, [150, 78, 70]],
    [120, 148, 54, 62, skinColor],
    [120, 222, 22, 32, skinColor],
    [120, 326, 110, 96, random.pickItem(UNIFORM_COLORS)],
    [120, 126, 62, random.nextInteger(58, 68), HAIR_COLOR],
  ];

  const pixels = Buffer.alloc(WIDTH * HEIGHT * 3);
  for (let index = 0; index < WIDTH * HEIGHT; index += 1) {
    const [x, y] = [index % WIDTH, Math.floor(index / WIDTH)];
    const shape = frontToBack.find(
      ([centerX, centerY, radiusX, radiusY]) =>
        ((x - centerX) / radiusX) ** 2 + ((y - centerY) / radiusY) ** 2 <= 1,
    );
    pixels.set(shape?.[4] ?? wallColor, index * 3);
  }
  return sharp(pixels, { raw: { width: WIDTH, height: HEIGHT, channels: 3 } })
    .blur(0.7)
    .jpeg()
    .toBuffer();
}

/** The same picture with a different digest: a decoder ignores bytes after a JPEG's end marker. */
export function createUniqueCopy(jpeg: Buffer): Buffer {
  return Buffer.concat([jpeg, randomBytes(8)]);
}
