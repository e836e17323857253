import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  formatCoordinateText,
  isWithinIndonesia,
  parseCoordinateText,
  parseDegrees,
} from './coordinate-text';

test.each([
  '-7.1203, 112.4156',
  '-7.1203,112.4156',
  '(-7.1203, 112.4156)',
  '-7.1203\t112.4156',
  '−7.1203 112.4156',
  '-7,1203, 112,4156',
  '-7,1203; 112,4156',
  '7.1203° S, 112.4156° E',
  'S7.1203 E112.4156',
  `7°07'13.08"S 112°24'56.16"E`,
  '7° 7′ 13,08″ LS, 112° 24′ 56,16″ BT',
  'https://www.google.com/maps?q=-7.1203,112.4156',
  'https://www.google.com/maps/place/Balai+Desa/@-7.2,112.3,17z/data=!8m2!3d-7.1203!4d112.4156',
])('parseCoordinateText reads %s', (text) => {
  expect(parseCoordinateText(text)).toEqual({ lat: -7.1203, lng: 112.4156 });
});

test.each(['', '-7.1203', '-7,1203', 'Balai Desa', 'https://maps.app.goo.gl/a1B2'])(
  'parseCoordinateText rejects %j',
  (text) => {
    expect(parseCoordinateText(text)).toBeNull();
  },
);

test.each([
  ['−7,5', -7.5],
  ['7.5 S', -7.5],
  ['112°30\'36"E', 112.51],
  ["7°75'", null],
  ['1.120.831', null],
])('parseDegrees(%s) is %s', (text, expected) => {
  expect(parseDegrees(text)).toBe(expected);
});

test('formatted coordinates are parsed back to the same point', () => {
  const degrees = (min, max) =>
    fc.oneof(
      fc.integer({ min, max }),
      fc.integer({ min: min * 1e6, max: max * 1e6 }).map((value) => value / 1e6),
    );
  const points = fc.record({ lat: degrees(-11, 6), lng: degrees(95, 141) });

  fc.assert(
    fc.property(points, (point) => {
      expect(parseCoordinateText(formatCoordinateText(point))).toEqual(point);
    }),
    { seed: 1 },
  );
});

test.each([
  [{ lat: 5.89, lng: 95.32 }, true],
  [{ lat: -8.49, lng: 140.4 }, true],
  [{ lat: 7.1203, lng: 112.4156 }, false],
  [{ lat: 112.4156, lng: -7.1203 }, false],
])('isWithinIndonesia(%j) is %s', (point, expected) => {
  expect(isWithinIndonesia(point)).toBe(expected);
});
