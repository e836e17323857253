import { findAccuracyRefusal } from '@tapak/core/rules/geofence';
import { toLocationAccess, toLocationFix } from './locationResults';

describe('toLocationAccess', () => {
  it.each([
    [{ granted: true, android: { accuracy: 'fine' } }, 'granted'],
    [{ granted: true, ios: { accuracy: 'full' } }, 'granted'],
    [{ granted: true, android: { accuracy: 'coarse' } }, 'approximate'],
    [{ granted: true, ios: { accuracy: 'reduced' } }, 'approximate'],
    [{ granted: false }, 'denied'],
  ])('maps the permission %j to %s', (permission, expectedAccess) => {
    expect(toLocationAccess(permission, true)).toBe(expectedAccess);
  });

  it('reports disabled services before a denied permission', () => {
    expect(toLocationAccess({ granted: false }, false)).toBe('services_off');
  });
});

describe('toLocationFix', () => {
  const coords = { latitude: -7.5, longitude: 110.2, accuracy: 12 };

  it("keeps Android's mock flag", () => {
    expect(toLocationFix({ coords, mocked: true })).toEqual({
      lat: -7.5,
      lng: 110.2,
      accuracyM: 12,
      mocked: true,
    });
  });

  it('treats a fix without a mock flag as not mocked', () => {
    expect(toLocationFix({ coords }).mocked).toBe(false);
  });

  it.each([null, 0, -1])('treats the accuracy %s as a weak fix', (accuracy) => {
    const fix = toLocationFix({ coords: { ...coords, accuracy } });
    expect(findAccuracyRefusal(fix.accuracyM)).toEqual({ code: 'weak_gps' });
  });
});
