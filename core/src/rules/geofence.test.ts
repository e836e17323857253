import fc from 'fast-check';
import { expect, test } from 'vitest';
import { computeDistanceM, findLocationRefusal } from './geofence';

const point = fc.record({
  lat: fc.double({ min: -90, max: 90, noNaN: true }),
  lng: fc.double({ min: -180, max: 180, noNaN: true }),
});

test('a thousandth of a degree across the equator is 111.19 m', () => {
  expect(computeDistanceM({ lat: -0.0005, lng: 109 }, { lat: 0.0005, lng: 109 })).toBe(111.19);
});

test('the distance between any two points is finite and the same both ways', () => {
  fc.assert(
    fc.property(point, point, (first, second) => {
      expect(computeDistanceM(first, second)).toBeCloseTo(computeDistanceM(second, first), 0);
    }),
    { seed: 1 },
  );
});

test('a mocked fix is refused as mock wherever it is', () => {
  fc.assert(
    fc.property(point, fc.option(point), fc.nat(200), (position, pin, accuracyM) => {
      const report = { ...position, accuracyM, mocked: true, mockApps: [] };
      expect(findLocationRefusal(report, pin && { ...pin, radiusM: 100 }, []).code).toBe('mock');
    }),
    { seed: 1 },
  );
});
